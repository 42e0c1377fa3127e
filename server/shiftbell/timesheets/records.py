"""Loads what timesheets are calculated from, as columns, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from shiftbell.core.local_time import get_range_bounds, get_week_end, get_week_start, list_dates
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.team.rates import RateHistory, load_rate_history
from shiftbell.time_clock.models import IS_PENDING, ApprovedWeek, Punch, WorkSession
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

MemberWeek = tuple[UUID, date]


class MemberRow(NamedTuple):
    id: UUID
    display_name: str
    payroll_id: str | None
    department_ids: list[UUID]
    rostered_duration: timedelta | None
    pending_dates: list[date]


class SessionRow(NamedTuple):
    id: UUID
    member_id: UUID
    work_date: date
    clock_in_at: datetime
    clock_out_at: datetime | None
    break_minutes: int
    hours: Decimal | None
    is_awaiting_override: bool
    is_synced_late: bool
    edit_reason: str | None
    shift_start: datetime | None
    shift_end: datetime | None
    department_id: UUID | None


class PayTerms(NamedTuple):
    """`hourly_rates` has one rate for each day of the week, or none if the rate is missing."""

    hourly_rates: list[Decimal]
    overtime_threshold_hours: Decimal | None


@dataclass(frozen=True)
class TimesheetRecords:
    members: list[MemberRow]
    sessions_by_week: dict[MemberWeek, list[SessionRow]]
    approved_terms_by_week: dict[MemberWeek, PayTerms]
    # None below manager, so that no later step can disclose pay.
    rate_history: RateHistory | None


ROSTERED_DURATIONS = (
    select(Shift.member_id, func.sum(Shift.end - Shift.start).label("duration"))
    .where(
        Shift.venue_id == bindparam("venue_id"),
        Shift.status == ShiftStatus.PUBLISHED,
        Shift.start >= bindparam("start"),
        Shift.start < bindparam("end"),
    )
    .group_by(Shift.member_id)
    .subquery()
)
PENDING_DATES = select(Punch.work_date).where(
    Punch.venue_id == Member.venue_id, Punch.member_id == Member.id, IS_PENDING
)
MEMBERS_STATEMENT = (
    select(
        Member.id,
        Member.display_name,
        Member.payroll_id,
        Member.department_ids,
        ROSTERED_DURATIONS.c.duration,
        func.array(PENDING_DATES.scalar_subquery()),
    )
    .outerjoin(ROSTERED_DURATIONS, ROSTERED_DURATIONS.c.member_id == Member.id)
    .where(Member.venue_id == bindparam("venue_id"))
    .order_by(Member.display_name, Member.id)
)
# The limit forces a primary key look-up. With a plain join the planner may scan every shift.
SESSION_SHIFT = (
    select(Shift.start, Shift.end, Shift.department_id)
    .where(Shift.id == WorkSession.shift_id)
    .limit(1)
    .lateral()
)
SESSIONS_STATEMENT = (
    select(
        WorkSession.id,
        WorkSession.member_id,
        WorkSession.work_date,
        WorkSession.clock_in_at,
        WorkSession.clock_out_at,
        WorkSession.break_minutes,
        WorkSession.hours,
        WorkSession.is_awaiting_override,
        WorkSession.is_synced_late,
        WorkSession.edit_reason,
        SESSION_SHIFT,
    )
    .outerjoin_from(WorkSession, SESSION_SHIFT, true())
    .where(
        WorkSession.venue_id == bindparam("venue_id"),
        WorkSession.work_date.between(bindparam("start_date"), bindparam("end_date")),
    )
    .order_by(WorkSession.clock_in_at)
)
APPROVED_WEEKS_STATEMENT = select(
    ApprovedWeek.member_id,
    ApprovedWeek.week_start,
    ApprovedWeek.hourly_rates,
    ApprovedWeek.overtime_threshold_hours,
).where(
    ApprovedWeek.venue_id == bindparam("venue_id"),
    ApprovedWeek.week_start.between(bindparam("start_date"), bindparam("end_date")),
)


def can_read_timesheet(
    context: VenueContext, member_id: UUID, department_ids: Collection[UUID]
) -> bool:
    return member_id == context.member.id or context.can_supervise(*department_ids)


async def load_records(
    context: VenueContext, start_date: date, end_date: date, *, member_id: UUID | None = None
) -> TimesheetRecords:
    """Load the whole weeks from `start_date` to `end_date`, for the members the caller may see."""
    members_statement, sessions_statement = MEMBERS_STATEMENT, SESSIONS_STATEMENT
    if member_id:
        members_statement = members_statement.where(Member.id == member_id)
        sessions_statement = sessions_statement.where(WorkSession.member_id == member_id)
    week_start_day = context.venue.week_start_day
    start_date = get_week_start(start_date, week_start_day)
    end_date = get_week_end(get_week_start(end_date, week_start_day))
    start, end = get_range_bounds(start_date, end_date, context.venue.zone)
    venue_parameters = {"venue_id": context.venue.id}
    date_parameters = venue_parameters | {"start_date": start_date, "end_date": end_date}
    connection = await context.session.connection()

    member_rows = await connection.execute(
        members_statement, venue_parameters | {"start": start, "end": end}
    )
    session_rows = await connection.execute(sessions_statement, date_parameters)
    week_starts_by_date = {
        day: get_week_start(day, week_start_day) for day in list_dates(start_date, end_date)
    }
    sessions_by_week = defaultdict(list)
    for session in map(SessionRow._make, session_rows.all()):
        sessions_by_week[session.member_id, week_starts_by_date[session.work_date]].append(session)
    approved_weeks = await connection.execute(APPROVED_WEEKS_STATEMENT, date_parameters)

    return TimesheetRecords(
        members=[
            member
            for member in map(MemberRow._make, member_rows.all())
            if can_read_timesheet(context, member.id, member.department_ids)
        ],
        sessions_by_week=dict(sessions_by_week),
        approved_terms_by_week={
            (week.member_id, week.week_start): PayTerms(
                week.hourly_rates, week.overtime_threshold_hours
            )
            for week in approved_weeks.all()
        },
        rate_history=(
            await load_rate_history(context, member_id=member_id) if context.is_manager else None
        ),
    )
