"""Today's hours and cost so far, against the roster."""

from collections.abc import Sequence
from datetime import time, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from shiftbell.core.local_time import get_instant, get_week_start
from shiftbell.core.money import round_hours, round_money
from shiftbell.dashboard.schemas import Labour, LabourCost
from shiftbell.dashboard.scope import Scope
from shiftbell.dashboard.shifts import AssignedShift
from shiftbell.roster.models import Shift
from shiftbell.team.rates import load_rate_history
from shiftbell.time_clock.models import ApprovedWeek, WorkSession
from shiftbell.time_clock.queries import HAS_HELD_CLOCK_OUT
from shiftbell.time_clock.sequence import has_timed_out
from shiftbell.venues.context import VenueContext

SESSIONS_STATEMENT = (
    select(
        WorkSession.member_id,
        WorkSession.hours,
        WorkSession.clock_in_at,
        WorkSession.break_started_at,
        WorkSession.break_minutes,
        Shift.department_id,
        ApprovedWeek.hourly_rates.label("approved_rates"),
    )
    .outerjoin(Shift, Shift.id == WorkSession.shift_id)
    .outerjoin(
        ApprovedWeek,
        and_(
            ApprovedWeek.member_id == WorkSession.member_id,
            ApprovedWeek.venue_id == bindparam("venue_id"),
            ApprovedWeek.week_start == bindparam("week_start"),
        ),
    )
    .where(
        WorkSession.venue_id == bindparam("venue_id"),
        WorkSession.work_date == bindparam("work_date"),
        ~WorkSession.is_awaiting_override,
        or_(WorkSession.clock_out_at.is_not(None), ~HAS_HELD_CLOCK_OUT),
    )
)


class MemberHours(NamedTuple):
    member_id: UUID
    hours: Decimal
    # `ApprovedWeek.hourly_rates`, for work in an approved week.
    approved_rates: list[Decimal] | None = None


async def get_labour(
    context: VenueContext, scope: Scope, shifts: Sequence[AssignedShift]
) -> Labour:
    worked = await list_worked_hours(context, scope)
    day_start = get_instant(context.today, time.min, context.venue.zone)
    rostered = [
        MemberHours(shift.member_id, round_hours(shift.end - shift.start))
        for shift in shifts
        if shift.start >= day_start
    ]
    return Labour(
        worked_hours=sum((entry.hours for entry in worked), Decimal(0)),
        rostered_hours=sum((entry.hours for entry in rostered), Decimal(0)),
        cost=await price_labour(context, worked, rostered) if context.is_manager else None,
    )


async def list_worked_hours(context: VenueContext, scope: Scope) -> list[MemberHours]:
    """Return the hours of today's work sessions. One still open counts up to now."""
    parameters = {
        "venue_id": context.venue.id,
        "work_date": context.today,
        "week_start": get_week_start(context.today, context.venue.week_start_day),
    }
    worked = []
    for row in await context.session.execute(SESSIONS_STATEMENT, parameters):
        if not scope.includes_work(row.member_id, row.department_id):
            continue
        if row.hours is not None:
            worked.append(MemberHours(row.member_id, row.hours, row.approved_rates))
        elif not has_timed_out(row.clock_in_at, context.now):
            elapsed = (row.break_started_at or context.now) - row.clock_in_at
            duration = max(elapsed - timedelta(minutes=row.break_minutes), timedelta(0))
            worked.append(MemberHours(row.member_id, round_hours(duration)))
    return worked


async def price_labour(
    context: VenueContext, worked: list[MemberHours], rostered: list[MemberHours]
) -> LabourCost:
    history = await load_rate_history(context, since=context.today)
    today, currency = context.today, context.venue.currency
    day_index = (today - get_week_start(today, context.venue.week_start_day)).days

    def get_rate(entry: MemberHours) -> Decimal | None:
        if entry.approved_rates is None:
            return history.get_rate(entry.member_id, today)
        return entry.approved_rates[day_index] if entry.approved_rates else None

    def sum_costs(entries: list[MemberHours]) -> Decimal:
        costs = (entry.hours * (get_rate(entry) or 0) for entry in entries)
        return sum((round_money(cost, currency) for cost in costs), Decimal(0))

    return LabourCost(
        worked=sum_costs(worked),
        rostered=sum_costs(rostered),
        is_rate_missing=None in map(get_rate, worked + rostered),
    )
