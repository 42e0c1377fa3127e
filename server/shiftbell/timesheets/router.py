from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from shiftbell.core.downloads import CsvResponse, build_file_name
from shiftbell.core.schemas import LocalDate
from shiftbell.timesheets import queries, service
from shiftbell.timesheets.payroll_export import export_payroll
from shiftbell.timesheets.schemas import (
    ExportGrouping,
    MemberTimesheet,
    TimesheetApproval,
    TimesheetExportQuery,
    TimesheetReopening,
    TimesheetWeek,
)
from shiftbell.venues.access import ManagerContext, StaffContext, SupervisorContext

router = APIRouter(tags=["timesheets"])

WeekStartQuery = Annotated[LocalDate, Query(alias="weekStart", description="Any date in the week")]


@router.get("/timesheets")
async def list_timesheets(
    context: SupervisorContext, week_start: WeekStartQuery
) -> list[TimesheetWeek]:
    return await queries.list_timesheets(context, week_start)


@router.get("/timesheets/export", response_class=CsvResponse)
async def export_timesheets(
    context: SupervisorContext, query: Annotated[TimesheetExportQuery, Query()]
) -> CsvResponse:
    prefix = "timesheet-totals" if query.group_by is ExportGrouping.MEMBER else "timesheets"
    file_name = build_file_name(prefix, query, "csv")
    return CsvResponse(await export_payroll(context, query), file_name=file_name)


@router.post("/timesheets/approve")
async def approve_timesheets(
    context: ManagerContext, body: TimesheetApproval
) -> list[TimesheetWeek]:
    return await service.approve_timesheets(context, body)


@router.post("/timesheets/reopen", status_code=status.HTTP_204_NO_CONTENT)
async def reopen_timesheet(context: ManagerContext, body: TimesheetReopening) -> None:
    await service.reopen_timesheet(context, body)


@router.get("/members/{member_id}/timesheet")
async def get_member_timesheet(
    context: StaffContext, member_id: UUID, week_start: WeekStartQuery
) -> MemberTimesheet:
    return await queries.get_member_timesheet(context, member_id, week_start)
