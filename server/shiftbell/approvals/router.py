from fastapi import APIRouter

from shiftbell.approvals import queries
from shiftbell.approvals.schemas import ApprovalRequestRead
from shiftbell.core.pagination import Page
from shiftbell.venues.access import StaffContext

router = APIRouter(tags=["approvals"])


@router.get("/approval-requests")
async def list_pending_requests(context: StaffContext) -> list[ApprovalRequestRead]:
    return await queries.list_pending_requests(context)


@router.get("/approval-requests/history")
async def list_closed_requests(
    context: StaffContext, cursor: str | None = None
) -> Page[ApprovalRequestRead]:
    return await queries.list_closed_requests(context, cursor)
