"""Wastage totals. Reversed entries count toward none of them."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, func, select

from shiftbell.core.local_time import get_range_bounds, list_dates
from shiftbell.core.models import inline_value
from shiftbell.core.schemas import DateRange
from shiftbell.inventory.models import Item, MovementKind, StockMovement
from shiftbell.inventory.queries import build_day_index
from shiftbell.venues.context import VenueContext
from shiftbell.waste.schemas import DayTotal, ItemTotal, ReasonTotal, WasteReport

TOTAL_COST = func.sum(StockMovement.cost).label("cost")
IS_COUNTED_WASTE = and_(
    StockMovement.kind == inline_value(MovementKind.WASTE), ~StockMovement.is_reversed
)


def build_waste_filter(context: VenueContext) -> ColumnElement[bool]:
    return and_(StockMovement.venue_id == context.venue.id, IS_COUNTED_WASTE)


def build_range_filter(
    context: VenueContext, start_date: date, end_date: date
) -> ColumnElement[bool]:
    start, end = get_range_bounds(start_date, end_date, context.venue.zone)
    return and_(
        build_waste_filter(context),
        StockMovement.effective_at >= start,
        StockMovement.effective_at < end,
    )


async def list_day_totals(
    context: VenueContext, start_date: date, end_date: date
) -> list[DayTotal]:
    dates = list_dates(start_date, end_date)
    day_index = build_day_index(context, dates)
    rows = await context.session.execute(
        select(day_index, TOTAL_COST)
        .where(build_range_filter(context, start_date, end_date))
        .group_by(day_index)
    )
    costs = {dates[index]: cost for index, cost in rows}
    return [DayTotal(date=day, cost=costs.get(day, Decimal(0))) for day in dates]


def sum_costs(totals: list[DayTotal]) -> Decimal:
    return sum((total.cost for total in totals), Decimal(0))


async def get_waste_report(context: VenueContext, date_range: DateRange) -> WasteReport:
    start_date, end_date = date_range.start_date, date_range.end_date
    day_count = (end_date - start_date).days + 1
    day_totals = await list_day_totals(context, start_date - timedelta(days=day_count), end_date)

    is_in_range = build_range_filter(context, start_date, end_date)
    reason_rows = await context.session.execute(
        select(StockMovement.reason, TOTAL_COST, func.count().label("entry_count"))
        .where(is_in_range)
        .group_by(StockMovement.reason)
        .order_by(TOTAL_COST.desc(), StockMovement.reason)
    )
    total_qty = (-func.sum(StockMovement.qty)).label("qty")
    item_rows = await context.session.execute(
        select(Item.id.label("item_id"), Item.name, Item.unit, total_qty, TOTAL_COST)
        .join(StockMovement)
        .where(is_in_range)
        .group_by(Item.id)
        .order_by(TOTAL_COST.desc(), Item.name_key)
    )
    return WasteReport(
        total_cost=sum_costs(day_totals[day_count:]),
        previous_total_cost=sum_costs(day_totals[:day_count]),
        by_day=day_totals[day_count:],
        by_reason=[ReasonTotal.model_validate(row) for row in reason_rows.mappings()],
        by_item=[ItemTotal.model_validate(row) for row in item_rows.mappings()],
    )
