from uuid import UUID

from fastapi import APIRouter, status

from shiftbell.roster import planned_cost, queries, service, week_copy
from shiftbell.roster.schemas import (
    PlannedCost,
    RosterRange,
    RosterRangeQuery,
    ShiftBatchCreate,
    ShiftCreate,
    ShiftPreset,
    ShiftRead,
    ShiftUpdate,
    WeekCopy,
    WeekCopyReport,
)
from shiftbell.venues.access import ManagerContext, StaffContext, SupervisorContext

router = APIRouter()


@router.get("/shifts")
async def list_shifts(context: StaffContext, query: RosterRangeQuery) -> list[ShiftRead]:
    shifts = await queries.list_shifts(context, query)
    return queries.describe_shifts(shifts, context.venue.zone)


@router.post("/shifts", status_code=status.HTTP_201_CREATED)
async def create_shift(context: SupervisorContext, body: ShiftCreate) -> ShiftRead:
    (shift,) = await service.create_shifts(context, [body])
    return queries.describe_shift(shift, context.venue.zone)


@router.post("/shifts/batch", status_code=status.HTTP_201_CREATED)
async def create_shifts(context: SupervisorContext, body: ShiftBatchCreate) -> list[ShiftRead]:
    shifts = await service.create_shifts(context, body.shifts)
    return queries.describe_shifts(shifts, context.venue.zone)


@router.post("/shifts/publish")
async def publish_shifts(context: SupervisorContext, body: RosterRange) -> list[ShiftRead]:
    shifts = await service.publish_shifts(context, body)
    return queries.describe_shifts(shifts, context.venue.zone)


@router.delete("/roster/drafts", status_code=status.HTTP_204_NO_CONTENT)
async def delete_draft_shifts(context: SupervisorContext, query: RosterRangeQuery) -> None:
    await service.delete_drafts(context, query)


@router.post("/roster/copy")
async def copy_week(context: SupervisorContext, body: WeekCopy) -> WeekCopyReport:
    return await week_copy.copy_week(context, body)


@router.get("/roster/cost")
async def get_planned_cost(context: ManagerContext, query: RosterRangeQuery) -> PlannedCost:
    return await planned_cost.get_planned_cost(context, query)


@router.get("/roster/presets")
async def list_shift_presets(context: SupervisorContext) -> list[ShiftPreset]:
    return await queries.list_shift_presets(context)


@router.get("/shifts/{shift_id}")
async def get_shift(context: StaffContext, shift_id: UUID) -> ShiftRead:
    shift = await queries.get_visible_shift(context, shift_id)
    return queries.describe_shift(shift, context.venue.zone)


@router.patch("/shifts/{shift_id}")
async def update_shift(context: SupervisorContext, shift_id: UUID, body: ShiftUpdate) -> ShiftRead:
    shift = await service.update_shift(context, shift_id, body)
    return queries.describe_shift(shift, context.venue.zone)


@router.delete("/shifts/{shift_id}", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_shift(context: SupervisorContext, shift_id: UUID) -> None:
    await service.cancel_shift(context, shift_id)
