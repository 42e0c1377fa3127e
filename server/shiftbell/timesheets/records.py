"""Loads the members and pay terms of timesheets, as columns, in a fixed number of queries."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from shiftbell.core.local_time import get_range_bounds, get_week_end, get_week_start
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.team.rates import RateHistory, load_rate_history
from shiftbell.time_clock.models import IS_PENDING, ApprovedWeek, Punch
from shiftbell.time_clock.shift_matching import HAS_CLOCKED_IN
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

MemberWeek = tuple[UUID, date]


class MemberRow(NamedTuple):
    id: UUID
    display_name: str
    payroll_id: str | None
    department_ids: list[UUID]
    rostered_duration: timedelta | None
    missed_shift_count: int
    pending_dates: list[date]


class PayTerms(NamedTuple):
    """`hourly_rates` has one rate for each day of the week, or none if the rate is missing."""

    hourly_rates: list[Decimal]
    overtime_threshold_hours: Decimal | None


@dataclass(frozen=True)
class TimesheetRecords:
    members: list[MemberRow]
    approved_terms_by_week: dict[MemberWeek, PayTerms]
    # None below manager, so that no later step can disclose pay.
    rate_history: RateHistory | None


IS_MISSED_SHIFT = (Shift.end <= bindparam("now")) & ~HAS_CLOCKED_IN
ROSTER_TOTALS = (
    select(
        Shift.member_id,
        func.sum(Shift.end - Shift.start).label("duration"),
        func.count().filter(IS_MISSED_SHIFT).label("missed_shift_count"),
    )
    .where(
        Shift.venue_id == bindparam("venue_id"),
        Shift.status == ShiftStatus.PUBLISHED,
        Shift.start >= bindparam("start"),
        Shift.start < bindparam("end"),
    )
    .group_by(Shift.member_id)
    .subquery()
)
REPLACED_PUNCH = aliased(Punch)
REPLACED_DATE = (
    select(REPLACED_PUNCH.work_date)
    .where(REPLACED_PUNCH.id == Punch.replaced_punch_id)
    .scalar_subquery()
)
# A correction can move a punch to another week, which changes the week that it leaves as well.
PENDING_DATES = select(
    func.unnest(array([Punch.work_date, func.coalesce(REPLACED_DATE, Punch.work_date)]))
).where(Punch.venue_id == Member.venue_id, Punch.member_id == Member.id, IS_PENDING)
MEMBERS_STATEMENT = (
    select(
        Member.id,
        Member.display_name,
        Member.payroll_id,
        Member.department_ids,
        ROSTER_TOTALS.c.duration,
        func.coalesce(ROSTER_TOTALS.c.missed_shift_count, 0),
        func.array(PENDING_DATES.scalar_subquery()),
    )
    .outerjoin(ROSTER_TOTALS, ROSTER_TOTALS.c.member_id == Member.id)
    .where(Member.venue_id == bindparam("venue_id"))
    .order_by(Member.display_name, Member.id)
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


def build_week_parameters(
    context: VenueContext, start_date: date, end_date: date
) -> dict[str, UUID | date]:
    """Return the statement parameters for the whole weeks from `start_date` to `end_date`."""
    venue = context.venue
    start_date = get_week_start(start_date, venue.week_start_day)
    end_date = get_week_end(get_week_start(end_date, venue.week_start_day))
    start, end = get_range_bounds(start_date, end_date, venue.zone)
    return {
        "venue_id": venue.id,
        "start_date": start_date,
        "end_date": end_date,
        "start": start,
        "end": end,
    }


async def load_records(
    context: VenueContext, start_date: date, end_date: date, *, member_id: UUID | None = None
) -> TimesheetRecords:
    """Load the whole weeks from `start_date` to `end_date`, for the members the caller may see."""
    statement = MEMBERS_STATEMENT.where(Member.id == member_id) if member_id else MEMBERS_STATEMENT
    parameters = build_week_parameters(context, start_date, end_date)
    member_rows = await context.fetch_rows(statement, {**parameters, "now": context.now})
    approved_weeks = await context.fetch_rows(APPROVED_WEEKS_STATEMENT, parameters)
    first_date = get_week_start(start_date, context.venue.week_start_day)
    return TimesheetRecords(
        members=[
            member
            for member in map(MemberRow._make, member_rows)
            if can_read_timesheet(context, member.id, member.department_ids)
        ],
        approved_terms_by_week={
            (week.member_id, week.week_start): PayTerms(
                week.hourly_rates, week.overtime_threshold_hours
            )
            for week in approved_weeks
        },
        rate_history=(
            await load_rate_history(context, since=first_date, member_id=member_id)
            if context.is_manager
            else None
        ),
    )
