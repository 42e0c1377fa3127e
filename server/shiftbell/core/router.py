from fastapi import APIRouter
from sqlalchemy import select

from shiftbell.core.context import PublicContext
from shiftbell.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
async def get_health(context: PublicContext) -> Health:
    await context.session.execute(select(1))
    return Health(status="ok")
