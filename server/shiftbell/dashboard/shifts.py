"""The published shifts of today and those still under way, and who is late for one."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from shiftbell.core.local_time import get_range_bounds
from shiftbell.dashboard.schemas import LateShift
from shiftbell.roster.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from shiftbell.time_clock.shift_matching import HAS_CLOCKED_IN
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

LATE_GRACE_PERIOD = timedelta(minutes=5)

SHIFTS_STATEMENT = (
    select(
        Shift.id,
        Member.id.label("member_id"),
        Shift.department_id,
        Shift.start,
        Shift.end,
        Shift.role_label,
        Member.display_name,
        HAS_CLOCKED_IN.label("has_clocked_in"),
    )
    .join(Member, Member.id == Shift.member_id)
    .where(
        Shift.venue_id == bindparam("venue_id"),
        Shift.status == ShiftStatus.PUBLISHED,
        Shift.start >= bindparam("range_start"),
        Shift.start < bindparam("range_end"),
    )
    .order_by(Shift.start, Member.display_name)
)


class AssignedShift(NamedTuple):
    id: UUID
    member_id: UUID
    department_id: UUID
    start: datetime
    end: datetime
    role_label: str
    display_name: str
    has_clocked_in: bool


async def list_current_shifts(context: VenueContext) -> list[AssignedShift]:
    day_start, day_end = get_range_bounds(context.today, context.today, context.venue.zone)
    parameters = {
        "venue_id": context.venue.id,
        "range_start": min(day_start, context.now - MAX_SHIFT_DURATION),
        "range_end": day_end,
    }
    rows = await context.fetch_rows(SHIFTS_STATEMENT, parameters)
    return [AssignedShift(*row) for row in rows if context.can_supervise(row.department_id)]


def list_late_shifts(shifts: Sequence[AssignedShift], now: datetime) -> list[LateShift]:
    return [
        LateShift(
            shift_id=shift.id,
            member_id=shift.member_id,
            display_name=shift.display_name,
            role_label=shift.role_label,
            start=shift.start,
        )
        for shift in shifts
        if shift.start + LATE_GRACE_PERIOD <= now < shift.end and not shift.has_clocked_in
    ]
