from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftbell.approvals.queries import describe_request
from shiftbell.approvals.schemas import ApprovalDecision, ApprovalRequestRead
from shiftbell.core.csv_export import CsvResponse
from shiftbell.core.pagination import Page
from shiftbell.core.schemas import DateRangeQuery
from shiftbell.inventory import waste_requests
from shiftbell.inventory.schemas import MovementEntry
from shiftbell.venues.access import ManagerContext, StaffContext, SupervisorContext
from shiftbell.waste import entries, report
from shiftbell.waste.schemas import WasteEntryFilter, WasteExportOptions, WasteReport

router = APIRouter(tags=["waste"])


@router.get("/waste/recent-items")
async def list_recent_waste_items(context: StaffContext) -> list[UUID]:
    """The ids of the items that were last wasted in the venue, most recent first."""
    return await entries.list_recent_item_ids(context)


@router.get("/reports/waste")
async def get_waste_report(context: SupervisorContext, date_range: DateRangeQuery) -> WasteReport:
    return await report.get_waste_report(context, date_range)


@router.get("/reports/waste/entries")
async def list_waste_entries(
    context: SupervisorContext, filters: Annotated[WasteEntryFilter, Query()]
) -> Page[MovementEntry]:
    return await entries.list_entries(context, filters)


@router.get("/reports/waste/export", response_class=CsvResponse)
async def export_waste_entries(
    context: SupervisorContext, options: Annotated[WasteExportOptions, Query()]
) -> CsvResponse:
    file_name = f"wastage-{options.start_date}-to-{options.end_date}.csv"
    return CsvResponse(await entries.export_entries(context, options), file_name=file_name)


@router.post("/waste-requests/{request_id}/decision")
async def decide_waste_request(
    context: ManagerContext, request_id: UUID, decision: ApprovalDecision
) -> ApprovalRequestRead:
    request = await waste_requests.decide_waste_request(context, request_id, decision)
    return await describe_request(context, request)
