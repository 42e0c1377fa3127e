"""Ties a punch to its rostered shift and its work date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, exists, func, select

from shiftbell.core.local_time import get_local_date
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.time_clock.models import Punch, PunchType, WorkSession
from shiftbell.time_clock.sequence import (
    CLOCK_OUT_TIMEOUT,
    MAX_SESSION_DURATION,
    find_last_clock_in,
)
from shiftbell.venues.context import VenueContext

EARLY_CLOCK_IN_ALLOWANCE = timedelta(minutes=60)
# A shift that starts within this interval needs an override even if it starts after midnight.
OVERRIDE_HORIZON = timedelta(hours=4)
# Longer than any shift. It bounds the index scan for shifts under way.
SHIFT_LOOKBACK = timedelta(days=1)

# A work session with no clock-out covers a shift only if the shift starts before its timeout.
SESSION_END = func.coalesce(WorkSession.clock_out_at, WorkSession.clock_in_at + CLOCK_OUT_TIMEOUT)
# True for a shift that a work session of its member overlaps, whatever that session's `shift_id`.
HAS_CLOCKED_IN = exists().where(
    WorkSession.member_id == Shift.member_id,
    WorkSession.clock_in_at > Shift.start - MAX_SESSION_DURATION,
    WorkSession.clock_in_at < Shift.end,
    Shift.start < SESSION_END,
)
NEXT_SHIFT_STATEMENT = (
    select(Shift.id, Shift.start)
    .where(
        Shift.member_id == bindparam("member_id"),
        Shift.status == ShiftStatus.PUBLISHED,
        Shift.start > bindparam("earliest_start"),
        Shift.end > bindparam("instant"),
    )
    .order_by(Shift.start)
    .limit(1)
)


@dataclass(frozen=True)
class ShiftMatch:
    shift_id: UUID
    start: datetime
    is_early: bool


async def match_shift(context: VenueContext, clock_in: Punch) -> ShiftMatch | None:
    """Return the published shift that `clock_in` belongs to, or None if it is unscheduled."""
    instant = clock_in.effective_at
    parameters = {
        "member_id": clock_in.member_id,
        "earliest_start": instant - SHIFT_LOOKBACK,
        "instant": instant,
    }
    shift = (await context.session.execute(NEXT_SHIFT_STATEMENT, parameters)).first()
    if shift is None:
        return None
    lead_time = shift.start - instant
    zone = context.venue.zone
    is_same_day = get_local_date(shift.start, zone) == get_local_date(instant, zone)
    if lead_time > OVERRIDE_HORIZON and not is_same_day:
        return None
    return ShiftMatch(shift.id, shift.start, is_early=lead_time > EARLY_CLOCK_IN_ALLOWANCE)


def get_work_date(punch: Punch, earlier_punches: Sequence[Punch], zone: ZoneInfo) -> date:
    """Return the local date of the clock-in that `punch` follows, or else its own."""
    clock_in = None if punch.type is PunchType.IN else find_last_clock_in(earlier_punches)
    if clock_in and punch.effective_at - clock_in.effective_at <= MAX_SESSION_DURATION:
        return clock_in.work_date
    return get_local_date(punch.effective_at, zone)
