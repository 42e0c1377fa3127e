from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select

from shiftbell.core.local_time import get_week_start
from shiftbell.time_clock.models import ApprovedWeek
from shiftbell.venues.context import VenueContext

IS_LOCKED_STATEMENT = select(
    exists()
    .where(
        ApprovedWeek.member_id == bindparam("member_id"),
        ApprovedWeek.week_start == any_(bindparam("week_starts")),
    )
    .label("is_locked")
)


def build_lock_parameters(
    context: VenueContext, member_id: UUID, work_dates: Iterable[date]
) -> dict[str, object]:
    week_starts = [get_week_start(day, context.venue.week_start_day) for day in work_dates]
    return {"member_id": member_id, "week_starts": week_starts}


async def is_any_date_locked(
    context: VenueContext, member_id: UUID, work_dates: Iterable[date]
) -> bool:
    parameters = build_lock_parameters(context, member_id, work_dates)
    return bool(await context.session.scalar(IS_LOCKED_STATEMENT, parameters))
