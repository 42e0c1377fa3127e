from uuid import UUID

from fastapi import APIRouter, Response, status

from shiftbell.approvals.responses import describe_pending_response, set_pending_status_code
from shiftbell.core.schemas import DateRangeQuery
from shiftbell.roster import time_off, unavailability
from shiftbell.roster.schemas import (
    TimeOffCreate,
    TimeOffRead,
    UnavailabilityRead,
    UnavailabilityUpdate,
)
from shiftbell.venues.access import StaffContext

router = APIRouter()


@router.get("/time-off")
async def list_time_off(context: StaffContext, query: DateRangeQuery) -> list[TimeOffRead]:
    periods = await time_off.list_time_off(context, query.start_date, query.end_date)
    return [time_off.describe_time_off(context, period) for period in periods]


@router.get("/time-off/upcoming")
async def list_upcoming_time_off(context: StaffContext) -> list[TimeOffRead]:
    periods = await time_off.list_upcoming_time_off(context)
    return [time_off.describe_time_off(context, period) for period in periods]


@router.post(
    "/time-off",
    status_code=status.HTTP_201_CREATED,
    responses=describe_pending_response(TimeOffRead),
)
async def create_time_off(
    context: StaffContext, body: TimeOffCreate, response: Response
) -> TimeOffRead:
    period = await time_off.create_time_off(context, body)
    set_pending_status_code(response, period.request.status)
    return time_off.describe_time_off(context, period)


@router.delete("/time-off/{time_off_id}", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_time_off(context: StaffContext, time_off_id: UUID) -> None:
    await time_off.cancel_time_off(context, time_off_id)


@router.get("/unavailability")
async def list_unavailability(context: StaffContext) -> list[UnavailabilityRead]:
    periods = await unavailability.list_unavailability(context)
    return [UnavailabilityRead.model_validate(period) for period in periods]


@router.put("/unavailability", status_code=status.HTTP_204_NO_CONTENT)
async def replace_unavailability(context: StaffContext, body: UnavailabilityUpdate) -> None:
    await unavailability.replace_unavailability(context, body.periods)
