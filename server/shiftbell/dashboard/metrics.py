"""The dashboard's single values, read together in one statement."""

from datetime import time
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import ScalarSelect, bindparam, exists, func, or_, select

from shiftbell.checklists.generation import IS_GENERATION_DUE
from shiftbell.checklists.models import ChecklistTemplate
from shiftbell.core.local_time import ONE_DAY, get_instant, get_range_bounds, get_week_start
from shiftbell.dashboard.schemas import SetupProgress, StockSummary
from shiftbell.inventory.models import Item, StockMovement
from shiftbell.inventory.queries import IS_LOW_STOCK
from shiftbell.roster.models import Shift
from shiftbell.team.models import Invite
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department, Member, Role
from shiftbell.waste.report import IS_COUNTED_WASTE

LOW_STOCK_NAME_COUNT = 2

VENUE_ID = bindparam("venue_id", type_=Item.venue_id.type)
LOW_STOCK_CONDITIONS = (Item.venue_id == VENUE_ID, ~Item.archived, IS_LOW_STOCK)


def select_waste_cost(start_parameter: str) -> ScalarSelect[Decimal]:
    return (
        select(func.coalesce(func.sum(StockMovement.cost), 0))
        .where(
            StockMovement.venue_id == VENUE_ID,
            IS_COUNTED_WASTE,
            StockMovement.effective_at >= bindparam(start_parameter),
            # Without an upper bound, a cached plan expects a third of the history.
            StockMovement.effective_at < bindparam("day_end"),
        )
        .scalar_subquery()
    )


METRICS_STATEMENT = select(
    exists().where(Department.venue_id == VENUE_ID).label("has_departments"),
    or_(
        exists().where(Member.venue_id == VENUE_ID, Member.role != Role.OWNER),
        exists().where(Invite.venue_id == VENUE_ID),
    ).label("has_team"),
    exists().where(Item.venue_id == VENUE_ID).label("has_items"),
    exists().where(ChecklistTemplate.venue_id == VENUE_ID).label("has_checklists"),
    exists()
    .where(ChecklistTemplate.venue_id == VENUE_ID, IS_GENERATION_DUE)
    .label("is_run_generation_due"),
    exists().where(Shift.venue_id == VENUE_ID).label("has_shifts"),
    select(func.count()).where(*LOW_STOCK_CONDITIONS).label("low_stock_count"),
    func.array(
        select(Item.name)
        .where(*LOW_STOCK_CONDITIONS)
        .order_by(Item.on_hand / func.nullif(Item.par, 0), Item.name_key)
        .limit(LOW_STOCK_NAME_COUNT)
        .scalar_subquery()
    ).label("low_stock_names"),
    select_waste_cost("day_start").label("waste_cost_today"),
    select_waste_cost("week_start").label("waste_cost_this_week"),
)


class Metrics(NamedTuple):
    setup: SetupProgress
    stock: StockSummary
    is_run_generation_due: bool


async def get_metrics(context: VenueContext) -> Metrics:
    venue = context.venue
    week_start = get_week_start(context.today, venue.week_start_day)
    day_start, day_end = get_range_bounds(context.today, context.today, venue.zone)
    parameters = {
        "venue_id": venue.id,
        "tomorrow": context.today + ONE_DAY,
        "day_start": day_start,
        "day_end": day_end,
        "week_start": get_instant(week_start, time.min, venue.zone),
    }
    (row,) = await context.fetch_rows(METRICS_STATEMENT, parameters)
    return Metrics(
        SetupProgress.model_validate(row),
        StockSummary.model_validate(row),
        row.is_run_generation_due,
    )
