"""Reading items and their movements."""

from datetime import date, time, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Float,
    Select,
    bindparam,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from shiftbell.core.local_time import get_instant, list_dates
from shiftbell.core.pagination import Page, fetch_page
from shiftbell.inventory.catalogue import filter_ids_with_movements
from shiftbell.inventory.ledger import get_ledger_instant, is_counted_after
from shiftbell.inventory.models import Item, StockMovement
from shiftbell.inventory.reversals import can_reverse
from shiftbell.inventory.schemas import (
    DailyStockLevel,
    ItemDetail,
    ItemRead,
    MovementEntry,
    MovementRead,
)
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import get_member_names

STOCK_CHART_DAYS = 30

IS_LOW_STOCK = Item.on_hand < Item.par
# A list has thousands of rows, so it reads plain columns rather than ORM objects and Decimals.
# The columns are in the order of the fields of `ItemRead`.
ITEM_LIST_STATEMENT = (
    select(
        Item.id,
        Item.venue_id,
        Item.name,
        Item.unit,
        cast(Item.cost_per_unit, Float),
        cast(Item.par, Float),
        cast(Item.on_hand, Float),
        Item.area,
        Item.supplier,
        Item.archived,
        IS_LOW_STOCK,
    )
    .where(Item.venue_id == bindparam("venue_id"), Item.archived == bindparam("archived"))
    .order_by(Item.name_key)
)


async def list_items(context: VenueContext, *, archived: bool = False) -> list[ItemRead]:
    rows = await context.fetch_rows(
        ITEM_LIST_STATEMENT, {"venue_id": context.venue.id, "archived": archived}
    )
    return [ItemRead(*row) for row in rows]


def build_item_read(item: Item) -> ItemRead:
    return ItemRead(
        id=item.id,
        venue_id=item.venue_id,
        name=item.name,
        unit=item.unit,
        cost_per_unit=float(item.cost_per_unit),
        par=float(item.par),
        on_hand=float(item.on_hand),
        area=item.area,
        supplier=item.supplier,
        archived=item.archived,
        is_low_stock=item.is_low_stock,
    )


def build_day_index(context: VenueContext, dates: list[date]) -> ColumnElement[int]:
    """Return the index in consecutive `dates` of a movement's local date, or -1 before them."""
    day_starts = [get_instant(local_date, time.min, context.venue.zone) for local_date in dates]
    thresholds = literal(day_starts, ARRAY(DateTime(timezone=True)))
    return (func.width_bucket(StockMovement.effective_at, thresholds) - 1).label("day_index")


async def list_stock_levels(context: VenueContext, item: Item) -> list[DailyStockLevel]:
    """Return the stock at the end of each recent day, oldest first."""
    dates = list_dates(context.today - timedelta(days=STOCK_CHART_DAYS - 1), context.today)
    day_index = build_day_index(context, dates)
    rows = await context.session.execute(
        select(day_index, func.sum(StockMovement.qty))
        .where(
            StockMovement.item_id == item.id,
            StockMovement.effective_at >= get_instant(dates[0], time.min, context.venue.zone),
        )
        .group_by(day_index)
    )
    changes = {dates[index]: change for index, change in rows}
    on_hand = item.on_hand - sum(changes.values())
    levels = []
    for local_date in dates:
        on_hand += changes.get(local_date, Decimal(0))
        levels.append(DailyStockLevel(date=local_date, on_hand=on_hand))
    return levels


async def get_item_detail(context: VenueContext, item_id: UUID) -> ItemDetail:
    item = await context.get_record(Item, item_id)
    return ItemDetail(
        **vars(build_item_read(item)),
        has_movements=bool(await filter_ids_with_movements(context, [item.id])),
        stock_levels=await list_stock_levels(context, item),
    )


async def fetch_movement_page(
    context: VenueContext, statement: Select[StockMovement], cursor: str | None
) -> Page[MovementEntry]:
    movements, next_cursor = await fetch_page(
        context.session, statement, time_column=StockMovement.effective_at, cursor=cursor
    )
    items = await context.get_records(Item, {movement.item_id for movement in movements})
    names = await get_member_names(context, context.venue.id)
    entries = [
        MovementEntry(
            **dict(MovementRead.model_validate(movement)),
            item_name=items[movement.item_id].name,
            unit=items[movement.item_id].unit,
            member_name=names[movement.member_id],
            can_reverse=can_reverse(context, movement),
            is_counted_after=is_counted_after(
                items[movement.item_id], get_ledger_instant(movement)
            ),
        )
        for movement in movements
    ]
    return Page(items=entries, next_cursor=next_cursor)


async def list_item_movements(
    context: VenueContext, item_id: UUID, cursor: str | None
) -> Page[MovementEntry]:
    item = await context.get_record(Item, item_id)
    statement = select(StockMovement).where(StockMovement.item_id == item.id)
    return await fetch_movement_page(context, statement, cursor)
