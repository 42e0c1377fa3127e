from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from shiftbell.team.models import MemberRate
from shiftbell.venues.context import VenueContext


@dataclass(frozen=True)
class RateHistory:
    """Each member's (effective date, hourly rate) pairs, in ascending date order."""

    rates_by_member_id: dict[UUID, list[tuple[date, Decimal]]]

    def get_rate(self, member_id: UUID, work_date: date) -> Decimal | None:
        """Return the rate on `work_date`, or None. The first rate also covers earlier dates."""
        rates = self.rates_by_member_id.get(member_id)
        if not rates:
            return None
        for effective_date, hourly_rate in reversed(rates):
            if effective_date <= work_date:
                return hourly_rate
        return rates[0][1]


async def load_rate_history(context: VenueContext) -> RateHistory:
    rows = await context.session.execute(
        select(MemberRate.member_id, MemberRate.effective_date, MemberRate.hourly_rate)
        .where(MemberRate.venue_id == context.venue.id)
        .order_by(MemberRate.effective_date)
    )
    rates_by_member_id = defaultdict(list)
    for member_id, effective_date, hourly_rate in rows:
        rates_by_member_id[member_id].append((effective_date, hourly_rate))
    return RateHistory(rates_by_member_id)
