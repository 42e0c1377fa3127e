from fastapi import APIRouter

from shiftbell.dashboard import service
from shiftbell.dashboard.schemas import Dashboard
from shiftbell.venues.access import StaffContext

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(context: StaffContext) -> Dashboard:
    return await service.get_dashboard(context)
