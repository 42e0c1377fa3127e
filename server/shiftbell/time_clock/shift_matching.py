"""Ties a punch to its rostered shift, its work date and the lock on that date's week."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, exists, func, select, true

from shiftbell.core.local_time import get_local_date
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.time_clock.models import Punch, PunchType, WorkSession
from shiftbell.time_clock.sequence import (
    CLOCK_OUT_TIMEOUT,
    MAX_SESSION_DURATION,
    find_last_clock_in,
)
from shiftbell.time_clock.week_locks import IS_LOCKED_STATEMENT, build_lock_parameters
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
NEXT_SHIFT = NEXT_SHIFT_STATEMENT.subquery()
WEEK_LOCK = IS_LOCKED_STATEMENT.subquery()
# Always one row, whose `id` and `start` are null if there is no next shift.
CLOCK_IN_STATEMENT = select(WEEK_LOCK, NEXT_SHIFT).outerjoin_from(WEEK_LOCK, NEXT_SHIFT, true())


@dataclass(frozen=True)
class ShiftMatch:
    shift_id: UUID
    start: datetime
    is_early: bool


@dataclass(frozen=True)
class ClockInMatch:
    # The published shift that the clock-in belongs to, or None if it is unscheduled.
    shift: ShiftMatch | None
    is_week_locked: bool


async def match_clock_in(context: VenueContext, clock_in: Punch) -> ClockInMatch:
    """Read the shift and the week lock of `clock_in` in one statement."""
    instant = clock_in.effective_at
    parameters = build_lock_parameters(context, clock_in.member_id, [clock_in.work_date]) | {
        "earliest_start": instant - SHIFT_LOOKBACK,
        "instant": instant,
    }
    (row,) = await context.fetch_rows(CLOCK_IN_STATEMENT, parameters)
    if row.id is None or not is_within_horizon(row.start, instant, context.venue.zone):
        return ClockInMatch(shift=None, is_week_locked=row.is_locked)
    shift = ShiftMatch(row.id, row.start, is_early=row.start - instant > EARLY_CLOCK_IN_ALLOWANCE)
    return ClockInMatch(shift=shift, is_week_locked=row.is_locked)


async def match_shift(context: VenueContext, clock_in: Punch) -> ShiftMatch | None:
    return (await match_clock_in(context, clock_in)).shift


def is_within_horizon(shift_start: datetime, instant: datetime, zone: ZoneInfo) -> bool:
    is_same_day = get_local_date(shift_start, zone) == get_local_date(instant, zone)
    return is_same_day or shift_start - instant <= OVERRIDE_HORIZON


def get_work_date(punch: Punch, earlier_punches: Sequence[Punch], zone: ZoneInfo) -> date:
    """Return the local date of the clock-in that `punch` follows, or else its own."""
    clock_in = None if punch.type is PunchType.IN else find_last_clock_in(earlier_punches)
    if clock_in and punch.effective_at - clock_in.effective_at <= MAX_SESSION_DURATION:
        return clock_in.work_date
    return get_local_date(punch.effective_at, zone)
