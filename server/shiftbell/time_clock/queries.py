"""Reads of the clock. Their cost does not depend on the length of the history."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select
from sqlalchemy.orm import aliased

from shiftbell.core.context import Context
from shiftbell.core.local_time import get_week_start
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.time_clock.models import IS_HELD, Punch, PunchType, WorkSession
from shiftbell.time_clock.schemas import ClockStatus, OpenSession, PunchRead, UpcomingShift
from shiftbell.time_clock.sequence import (
    CLOCK_OUT_TIMEOUT,
    MAX_SESSION_DURATION,
    ClockState,
    ClockSummary,
    get_clock_summary,
    has_timed_out,
)
from shiftbell.time_clock.shift_matching import SHIFT_LOOKBACK
from shiftbell.time_clock.timeline import load_timeline
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department, Member

# Enough for a phone to show the next shift through a week offline.
UPCOMING_SHIFT_COUNT = 7

HAS_HELD_CLOCK_OUT = exists().where(
    Punch.venue_id == WorkSession.venue_id,
    Punch.member_id == WorkSession.member_id,
    IS_HELD,
    Punch.type == PunchType.OUT,
    Punch.effective_at >= WorkSession.clock_in_at,
)
OPEN_SESSIONS_STATEMENT = (
    select(
        WorkSession.id,
        WorkSession.member_id,
        WorkSession.work_date,
        WorkSession.clock_in_at,
        WorkSession.break_started_at,
        WorkSession.break_minutes,
        WorkSession.is_awaiting_override,
        Member.display_name,
        Shift.role_label,
        Shift.department_id,
        HAS_HELD_CLOCK_OUT.label("has_held_clock_out"),
    )
    .join(Member, Member.id == WorkSession.member_id)
    .outerjoin(Shift, Shift.id == WorkSession.shift_id)
    .where(WorkSession.venue_id == bindparam("venue_id"), WorkSession.clock_out_at.is_(None))
    .order_by(WorkSession.clock_in_at)
)
OTHER_SHIFT = aliased(Shift)
COWORKER_NAMES = (
    select(Member.display_name)
    .join(OTHER_SHIFT, OTHER_SHIFT.member_id == Member.id)
    .where(
        OTHER_SHIFT.venue_id == Shift.venue_id,
        OTHER_SHIFT.department_id == Shift.department_id,
        OTHER_SHIFT.member_id != Shift.member_id,
        OTHER_SHIFT.status == ShiftStatus.PUBLISHED,
        OTHER_SHIFT.start > Shift.start - SHIFT_LOOKBACK,
        OTHER_SHIFT.start < Shift.end,
        OTHER_SHIFT.end > Shift.start,
    )
    .distinct()
    .order_by(Member.display_name)
)
UPCOMING_SHIFTS_STATEMENT = (
    select(
        Shift.id,
        Shift.start,
        Shift.end,
        Shift.role_label,
        Department.name.label("department_name"),
        func.array(COWORKER_NAMES.scalar_subquery()).label("coworker_names"),
    )
    .join(Department, Department.id == Shift.department_id)
    .where(
        Shift.member_id == bindparam("member_id"),
        Shift.status == ShiftStatus.PUBLISHED,
        Shift.start > bindparam("earliest_start"),
    )
    .order_by(Shift.start)
    .limit(UPCOMING_SHIFT_COUNT)
)


async def list_open_sessions(context: Context, venue_id: UUID) -> list[OpenSession]:
    """Return who is on shift or on a break now, and each missing clock-out, whose state is OFF."""
    open_sessions = []
    for row in await context.fetch_rows(OPEN_SESSIONS_STATEMENT, {"venue_id": venue_id}):
        is_missing_clock_out = has_timed_out(row.clock_in_at, context.now)
        if is_missing_clock_out:
            state = ClockState.OFF
        elif row.has_held_clock_out or row.clock_in_at > context.now:
            continue
        else:
            state = ClockState.ON_BREAK if row.break_started_at else ClockState.ON_SHIFT
        open_sessions.append(
            OpenSession(**row._asdict(), state=state, is_missing_clock_out=is_missing_clock_out)
        )
    return open_sessions


async def summarize_open_sessions(context: Context, venue_id: UUID) -> dict[UUID, ClockSummary]:
    """Return the clock of each member with a work session under way, ignoring held punches."""
    rows = await context.session.execute(
        select(WorkSession.member_id, WorkSession.clock_in_at, WorkSession.break_started_at)
        .where(
            WorkSession.venue_id == venue_id,
            WorkSession.clock_out_at.is_(None),
            WorkSession.clock_in_at > context.now - CLOCK_OUT_TIMEOUT,
        )
        .order_by(WorkSession.clock_in_at)
    )
    return {
        member_id: ClockSummary(
            ClockState.ON_BREAK if break_started_at else ClockState.ON_SHIFT, clock_in_at
        )
        for member_id, clock_in_at, break_started_at in rows
    }


def build_held_punch_check(context: Context, venue_id: UUID) -> ColumnElement[bool]:
    """Return a condition on `Member`: has a held punch recent enough to change their state."""
    member_ids = select(Punch.member_id).where(
        Punch.venue_id == venue_id, IS_HELD, Punch.effective_at > context.now - CLOCK_OUT_TIMEOUT
    )
    return Member.id.in_(member_ids)


async def list_recent_punches(context: VenueContext) -> list[Punch]:
    instants = [context.now - MAX_SESSION_DURATION, context.now]
    return (await load_timeline(context, context.member.id, instants)).list_punches()


async def get_clock_status(context: VenueContext) -> ClockStatus:
    punches = await list_recent_punches(context)
    return ClockStatus(
        state=get_clock_summary(punches, context.now).state,
        punches=[PunchRead.model_validate(punch) for punch in punches],
        shifts=await list_upcoming_shifts(context),
        week_hours=await sum_week_hours(context),
    )


async def list_upcoming_shifts(context: VenueContext) -> list[UpcomingShift]:
    parameters = {
        "member_id": context.member.id,
        # A member who stays on past the end of a shift still sees it.
        "earliest_start": context.now - SHIFT_LOOKBACK,
    }
    rows = await context.fetch_rows(UPCOMING_SHIFTS_STATEMENT, parameters)
    return [UpcomingShift.model_validate(row) for row in rows]


async def sum_week_hours(context: VenueContext) -> Decimal:
    week_start = get_week_start(context.today, context.venue.week_start_day)
    hours = await context.session.scalar(
        select(func.sum(WorkSession.hours)).where(
            WorkSession.venue_id == context.venue.id,
            WorkSession.member_id == context.member.id,
            WorkSession.work_date >= week_start,
        )
    )
    return hours or Decimal(0)
