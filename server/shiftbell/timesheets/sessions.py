"""Loads work sessions as columns: a few for totals, or all that a member's week shows."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, case, select, true

from shiftbell.core.local_time import get_week_start
from shiftbell.roster.models import Shift
from shiftbell.time_clock.models import WorkSession
from shiftbell.timesheets.records import MemberWeek, build_week_parameters
from shiftbell.venues.context import VenueContext


@dataclass
class SessionRow:
    """What a timesheet's totals and flags are calculated from."""

    member_id: UUID
    work_date: date
    hours: Decimal | None
    break_minutes: int
    # The clock-in of a work session that has no clock-out.
    open_since: datetime | None
    is_awaiting_override: bool
    is_synced_late: bool
    is_scheduled: bool
    is_edited: bool


@dataclass
class DetailedSessionRow(SessionRow):
    id: UUID
    clock_in_at: datetime
    clock_out_at: datetime | None
    edit_reason: str | None
    shift_start: datetime | None
    shift_end: datetime | None
    department_id: UUID | None


SessionsByWeek = defaultdict[MemberWeek, list[DetailedSessionRow]]

# Each statement selects its columns in the order of its row class's fields.
SESSIONS_STATEMENT = select(
    WorkSession.member_id,
    WorkSession.work_date,
    WorkSession.hours,
    WorkSession.break_minutes,
    case((WorkSession.clock_out_at.is_(None), WorkSession.clock_in_at)).label("open_since"),
    WorkSession.is_awaiting_override,
    WorkSession.is_synced_late,
    WorkSession.shift_id.is_not(None).label("is_scheduled"),
    WorkSession.edit_reason.is_not(None).label("is_edited"),
).where(
    WorkSession.venue_id == bindparam("venue_id"),
    WorkSession.work_date.between(bindparam("start_date"), bindparam("end_date")),
)
# The limit forces a primary key look-up. With a plain join the planner may scan every shift.
SESSION_SHIFT = (
    select(Shift.start, Shift.end, Shift.department_id)
    .where(Shift.id == WorkSession.shift_id)
    .limit(1)
    .lateral()
)
DETAILED_SESSIONS_STATEMENT = (
    SESSIONS_STATEMENT.add_columns(
        WorkSession.id,
        WorkSession.clock_in_at,
        WorkSession.clock_out_at,
        WorkSession.edit_reason,
        SESSION_SHIFT,
    )
    .outerjoin_from(WorkSession, SESSION_SHIFT, true())
    .order_by(WorkSession.clock_in_at)
)


async def load_week_sessions(
    context: VenueContext, week_start: date
) -> defaultdict[UUID, list[SessionRow]]:
    """Return the work sessions of one week by member id, in no particular order."""
    parameters = build_week_parameters(context, week_start, week_start)
    rows = await context.fetch_rows(SESSIONS_STATEMENT, parameters)
    sessions_by_member_id = defaultdict(list)
    for row in rows:
        session = SessionRow(*row)
        sessions_by_member_id[session.member_id].append(session)
    return sessions_by_member_id


async def load_detailed_sessions(
    context: VenueContext, start_date: date, end_date: date, *, member_id: UUID | None = None
) -> SessionsByWeek:
    """Return the work sessions of the whole weeks from `start_date` to `end_date`, in sequence."""
    statement = DETAILED_SESSIONS_STATEMENT
    if member_id:
        statement = statement.where(WorkSession.member_id == member_id)
    parameters = build_week_parameters(context, start_date, end_date)
    sessions_by_week: SessionsByWeek = defaultdict(list)
    for row in await context.fetch_rows(statement, parameters):
        session = DetailedSessionRow(*row)
        week_start = get_week_start(session.work_date, context.venue.week_start_day)
        sessions_by_week[session.member_id, week_start].append(session)
    return sessions_by_week
