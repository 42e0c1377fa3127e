"""Reading stock counts and their variance."""

from decimal import Decimal
from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement, func, select

from shiftbell.core.pagination import Page, fetch_page
from shiftbell.inventory.models import Item, StockCount, StockCountLine
from shiftbell.inventory.schemas import CountLineRead, CountRead, CountSummary
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import get_member_names

VARIANCE = StockCountLine.counted - StockCountLine.expected


def build_variance_cost(context: VenueContext) -> ColumnElement[Decimal]:
    decimal_places = get_currency_precision(context.venue.currency)
    return func.round(VARIANCE * StockCountLine.cost_at_time, decimal_places)


async def summarize_counts(context: VenueContext, counts: list[StockCount]) -> list[CountSummary]:
    rows = await context.session.execute(
        select(
            StockCountLine.count_id,
            func.count().label("line_count"),
            func.sum(build_variance_cost(context)).label("variance_cost"),
        )
        .where(StockCountLine.count_id.in_([count.id for count in counts]))
        .group_by(StockCountLine.count_id)
    )
    totals = {row.count_id: row for row in rows}
    names = await get_member_names(context, context.venue.id)
    return [
        CountSummary(
            id=count.id,
            venue_id=count.venue_id,
            area=count.area,
            member_name=names[count.member_id],
            started_at=count.started_at,
            completed_at=count.completed_at,
            line_count=totals[count.id].line_count,
            variance_cost=totals[count.id].variance_cost,
        )
        for count in counts
    ]


async def list_counts(context: VenueContext, cursor: str | None) -> Page[CountSummary]:
    counts, next_cursor = await fetch_page(
        context.session,
        select(StockCount).where(StockCount.venue_id == context.venue.id),
        time_column=StockCount.completed_at,
        cursor=cursor,
    )
    return Page(items=await summarize_counts(context, counts), next_cursor=next_cursor)


async def get_count(context: VenueContext, count_id: UUID) -> CountRead:
    (summary,) = await summarize_counts(context, [await context.get_record(StockCount, count_id)])
    rows = await context.session.execute(
        select(
            StockCountLine.item_id,
            Item.name.label("item_name"),
            Item.unit,
            StockCountLine.expected,
            StockCountLine.counted,
            VARIANCE.label("variance"),
            build_variance_cost(context).label("variance_cost"),
            StockCountLine.counted_at,
        )
        .join(Item)
        .where(StockCountLine.count_id == count_id)
        .order_by(Item.name_key)
    )
    lines = [CountLineRead.model_validate(row) for row in rows.mappings()]
    return CountRead(**dict(summary), lines=lines)
