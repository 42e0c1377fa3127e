from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select

from shiftbell.team.models import MemberRate
from shiftbell.venues.context import VenueContext

RATE_PERIODS = (
    select(
        MemberRate.member_id,
        MemberRate.effective_date,
        MemberRate.hourly_rate,
        func.lead(MemberRate.effective_date)
        .over(partition_by=MemberRate.member_id, order_by=MemberRate.effective_date)
        .label("replaced_date"),
    )
    .where(MemberRate.venue_id == bindparam("venue_id"))
    .subquery()
)
RATES_STATEMENT = (
    select(RATE_PERIODS.c.member_id, RATE_PERIODS.c.effective_date, RATE_PERIODS.c.hourly_rate)
    .where(
        or_(
            RATE_PERIODS.c.replaced_date.is_(None),
            RATE_PERIODS.c.replaced_date > bindparam("since"),
        )
    )
    .order_by(RATE_PERIODS.c.effective_date)
)


@dataclass(frozen=True)
class RateHistory:
    """Each member's (effective date, hourly rate) pairs, in ascending date order."""

    rates_by_member_id: dict[UUID, list[tuple[date, Decimal]]]

    def get_rate(self, member_id: UUID, work_date: date) -> Decimal | None:
        """Return the rate on `work_date`, or None if the member has no rate."""
        rates = self.rates_by_member_id.get(member_id)
        return find_rate(rates, work_date) if rates else None

    def list_rates(self, member_id: UUID, dates: list[date]) -> list[Decimal]:
        """Return the rate on each of `dates`, or an empty list if the member has no rate."""
        rates = self.rates_by_member_id.get(member_id)
        return [find_rate(rates, work_date) for work_date in dates] if rates else []


def find_rate(rates: list[tuple[date, Decimal]], work_date: date) -> Decimal:
    """Return the rate in force on `work_date`. The first of `rates` also covers earlier dates."""
    for effective_date, hourly_rate in reversed(rates):
        if effective_date <= work_date:
            return hourly_rate
    return rates[0][1]


async def load_rate_history(
    context: VenueContext, *, since: date, member_id: UUID | None = None
) -> RateHistory:
    """Load the rates for dates from `since` on: those of `member_id`, or of the whole venue."""
    statement = RATES_STATEMENT.filter_by(member_id=member_id) if member_id else RATES_STATEMENT
    rows = await context.fetch_rows(statement, {"venue_id": context.venue.id, "since": since})
    rates_by_member_id = defaultdict(list)
    for rate_member_id, effective_date, hourly_rate in rows:
        rates_by_member_id[rate_member_id].append((effective_date, hourly_rate))
    return RateHistory(rates_by_member_id)
