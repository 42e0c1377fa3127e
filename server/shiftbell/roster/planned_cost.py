from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from shiftbell.core.local_time import get_local_date
from shiftbell.core.money import compute_labour_cost, round_hours
from shiftbell.roster.models import Shift
from shiftbell.roster.queries import list_shifts
from shiftbell.roster.schemas import DailyCost, PlannedCost, RosterRange
from shiftbell.team.rates import RateHistory, load_rate_history
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Venue


def compute_planned_cost(shifts: Iterable[Shift], rates: RateHistory, venue: Venue) -> PlannedCost:
    """Price each assigned shift at its member's rate on the day that it starts."""
    costs_by_date = defaultdict[date, Decimal](Decimal)
    member_ids_without_rate = set()
    for shift in shifts:
        if shift.member_id is None:
            continue
        shift_date = get_local_date(shift.start, venue.zone)
        hourly_rate = rates.get_rate(shift.member_id, shift_date)
        if hourly_rate is None:
            member_ids_without_rate.add(shift.member_id)
            continue
        hours = round_hours(shift.end - shift.start)
        costs_by_date[shift_date] += compute_labour_cost(hours, hourly_rate, venue.currency)
    return PlannedCost(
        total_cost=sum(costs_by_date.values(), Decimal(0)),
        by_day=[DailyCost(date=day, cost=cost) for day, cost in costs_by_date.items()],
        member_ids_without_rate=sorted(member_ids_without_rate),
    )


async def get_planned_cost(context: VenueContext, roster_range: RosterRange) -> PlannedCost:
    shifts = await list_shifts(context, roster_range)
    rates = await load_rate_history(context, since=roster_range.start_date)
    return compute_planned_cost(shifts, rates, context.venue)
