"""Today's hours and cost so far, against the roster."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from shiftbell.core.local_time import get_instant, get_week_start
from shiftbell.core.money import compute_labour_cost, round_hours
from shiftbell.dashboard.schemas import Labour, LabourCost
from shiftbell.dashboard.scope import Scope
from shiftbell.dashboard.shifts import AssignedShift
from shiftbell.roster.models import Shift
from shiftbell.team.rates import load_rate_history
from shiftbell.time_clock.models import ApprovedWeek, WorkSession
from shiftbell.time_clock.schemas import OpenSession
from shiftbell.venues.context import VenueContext

CLOSED_SESSIONS_STATEMENT = (
    select(
        WorkSession.member_id,
        WorkSession.hours,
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
        WorkSession.hours.is_not(None),
    )
)


class MemberHours(NamedTuple):
    member_id: UUID
    hours: Decimal
    # `ApprovedWeek.hourly_rates`, for work in an approved week.
    approved_rates: list[Decimal] | None = None


async def get_labour(
    context: VenueContext,
    scope: Scope,
    shifts: Sequence[AssignedShift],
    on_shift: Sequence[OpenSession],
) -> Labour:
    worked = await list_closed_hours(context, scope) + list_open_hours(context, on_shift)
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


async def list_closed_hours(context: VenueContext, scope: Scope) -> list[MemberHours]:
    parameters = {
        "venue_id": context.venue.id,
        "work_date": context.today,
        "week_start": get_week_start(context.today, context.venue.week_start_day),
    }
    return [
        MemberHours(row.member_id, row.hours, row.approved_rates)
        for row in await context.fetch_rows(CLOSED_SESSIONS_STATEMENT, parameters)
        if scope.includes_work(row.member_id, row.department_id)
    ]


def list_open_hours(context: VenueContext, on_shift: Sequence[OpenSession]) -> list[MemberHours]:
    """Return the hours up to now of today's open work sessions that await no override."""
    today = context.today
    return [
        MemberHours(session.member_id, compute_hours_until(session, context.now))
        for session in on_shift
        if session.work_date == today and not session.is_awaiting_override
    ]


def compute_hours_until(session: OpenSession, now: datetime) -> Decimal:
    elapsed = (session.break_started_at or now) - session.clock_in_at
    return round_hours(max(elapsed - timedelta(minutes=session.break_minutes), timedelta(0)))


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

    def compute_cost(entry: MemberHours) -> Decimal | None:
        rate = get_rate(entry)
        return None if rate is None else compute_labour_cost(entry.hours, rate, currency)

    worked_costs = [compute_cost(entry) for entry in worked]
    rostered_costs = [compute_cost(entry) for entry in rostered]
    return LabourCost(
        worked=sum(filter(None, worked_costs), Decimal(0)),
        rostered=sum(filter(None, rostered_costs), Decimal(0)),
        is_rate_missing=any(cost is None for cost in worked_costs + rostered_costs),
    )
