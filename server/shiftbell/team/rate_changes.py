from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from shiftbell.core.errors import NotFoundError
from shiftbell.team.events import publish_member_change
from shiftbell.team.models import MemberRate
from shiftbell.team.permissions import lock_current_member, require_authority
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member


async def list_rates(context: VenueContext, member: Member) -> list[MemberRate]:
    """Return the rates of `member`, latest effective date first."""
    rates = await context.session.scalars(
        select(MemberRate)
        .where(MemberRate.member_id == member.id)
        .order_by(MemberRate.effective_date.desc())
    )
    return list(rates)


async def set_rate(
    context: VenueContext, member: Member, *, hourly_rate: Decimal, effective_date: date
) -> None:
    """Apply `hourly_rate` to the locked row `member` from `effective_date`."""
    rates = await list_rates(context, member)
    if any(
        (rate.effective_date, rate.hourly_rate) == (effective_date, hourly_rate) for rate in rates
    ):
        # A retry of the first rate would otherwise move it back one day and add a copy.
        return
    if rates and effective_date <= rates[-1].effective_date:
        # The first rate covers all earlier work, so it must stay the earliest.
        rates[-1].effective_date = effective_date - timedelta(days=1)
        await context.session.flush()

    rate = next((rate for rate in rates if rate.effective_date == effective_date), None)
    if rate is None:
        rate = MemberRate(
            venue_id=context.venue.id, member_id=member.id, effective_date=effective_date
        )
    rate.hourly_rate = hourly_rate
    context.session.add(rate)


async def delete_rate(context: VenueContext, member_id: UUID, rate_id: UUID) -> None:
    member = await lock_current_member(context, member_id)
    require_authority(context, member.role)
    rate = await context.get_record(MemberRate, rate_id)
    if rate.member_id != member.id:
        raise NotFoundError
    await context.session.delete(rate)
    publish_member_change(context, context.venue.id)
