from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftbell.approvals.queries import describe_request
from shiftbell.approvals.schemas import ApprovalDecision, ApprovalRequestRead
from shiftbell.core.downloads import CsvResponse, build_file_name
from shiftbell.core.pagination import Page
from shiftbell.core.schemas import DateRangeQuery
from shiftbell.inventory import waste_requests
from shiftbell.inventory.schemas import MovementEntry
from shiftbell.venues.access import ManagerContext, StaffContext, SupervisorContext
from shiftbell.waste import entries, report
from shiftbell.waste.schemas import WasteEntryQuery, WasteExportQuery, WasteReport

router = APIRouter(tags=["waste"])


@router.get("/waste/recent-items")
async def list_recent_waste_items(context: StaffContext) -> list[UUID]:
    """The ids of the items that were last wasted in the venue, most recent first."""
    return await entries.list_recent_item_ids(context)


@router.get("/reports/waste")
async def get_waste_report(context: SupervisorContext, query: DateRangeQuery) -> WasteReport:
    return await report.get_waste_report(context, query)


@router.get("/reports/waste/entries")
async def list_waste_entries(
    context: SupervisorContext, query: Annotated[WasteEntryQuery, Query()]
) -> Page[MovementEntry]:
    return await entries.list_entries(context, query)


@router.get("/reports/waste/export", response_class=CsvResponse)
async def export_waste_entries(
    context: SupervisorContext, query: Annotated[WasteExportQuery, Query()]
) -> CsvResponse:
    file_name = build_file_name("wastage", query, "csv")
    return CsvResponse(await entries.export_entries(context, query), file_name=file_name)


@router.post("/waste-requests/{request_id}/decision")
async def decide_waste_request(
    context: ManagerContext, request_id: UUID, body: ApprovalDecision
) -> ApprovalRequestRead:
    request = await waste_requests.decide_waste_request(context, request_id, body)
    return await describe_request(context, request)
