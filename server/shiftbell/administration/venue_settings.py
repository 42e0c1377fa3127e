"""Venue settings. Some are fixed once recorded data depends on them."""

from sqlalchemy import exists, func, or_, select

from shiftbell.administration.errors import CurrencyFixedError, WeekStartFixedError
from shiftbell.administration.schemas import VenueUpdate
from shiftbell.checklists.templates import reschedule_runs
from shiftbell.core.events import Topic
from shiftbell.inventory.models import Item, PastItemCost, StockMovement
from shiftbell.team.models import MemberRate
from shiftbell.time_clock.models import ApprovedWeek
from shiftbell.venues.context import VenueContext


async def update_venue(context: VenueContext, body: VenueUpdate) -> None:
    await context.lock_venue()
    venue = context.venue
    values = body.model_dump(by_alias=False, exclude_none=True)
    if "overtime_threshold_hours" in body.model_fields_set:
        values["overtime_threshold_hours"] = body.overtime_threshold_hours
    changes = {name: value for name, value in values.items() if value != getattr(venue, name)}

    if "currency" in changes and await has_recorded_money(context):
        raise CurrencyFixedError
    if "week_start_day" in changes and venue.first_approval_at:
        raise WeekStartFixedError

    for name, value in changes.items():
        setattr(venue, name, value)
    if "timezone" in changes:
        await reschedule_runs(context)
    # Dates, totals and rights in every feature depend on these settings.
    context.publish_event(*Topic)


async def has_recorded_money(context: VenueContext) -> bool:
    venue_id = context.venue.id
    has_money = or_(
        exists().where(MemberRate.venue_id == venue_id),
        exists().where(
            ApprovedWeek.venue_id == venue_id, func.cardinality(ApprovedWeek.hourly_rates) > 0
        ),
        exists().where(Item.venue_id == venue_id, Item.cost_per_unit > 0),
        # A replaced cost still prices pending waste and movements that sync late.
        exists().where(
            Item.venue_id == venue_id,
            PastItemCost.item_id == Item.id,
            PastItemCost.cost_per_unit > 0,
        ),
        exists().where(StockMovement.venue_id == venue_id, StockMovement.cost > 0),
    )
    return bool(await context.session.scalar(select(has_money)))
