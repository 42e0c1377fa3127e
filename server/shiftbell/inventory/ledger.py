"""The stock ledger: every change of `Item.on_hand` goes through `append_movement`."""

from collections.abc import Collection
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from shiftbell.core.errors import NotFoundError
from shiftbell.core.events import Topic
from shiftbell.core.money import round_money
from shiftbell.inventory.errors import UnitChangedError
from shiftbell.inventory.models import (
    Item,
    MovementKind,
    PastItemCost,
    StockCountLine,
    StockMovement,
    Unit,
)
from shiftbell.venues.context import VenueContext

EARLIEST_INSTANT = datetime.min.replace(tzinfo=UTC)
# Locking in id order prevents a deadlock between requests that share several items.
LOCK_ITEMS_STATEMENT = (
    select(Item)
    .where(Item.venue_id == bindparam("venue_id"), Item.id.in_(bindparam("item_ids")))
    .order_by(Item.id)
    .with_for_update(key_share=True)
)


async def lock_items(context: VenueContext, item_ids: set[UUID]) -> dict[UUID, Item]:
    """Lock and return the venue's items by id. Raise NotFoundError if any id is missing."""
    parameters = {"venue_id": context.venue.id, "item_ids": list(item_ids)}
    items = (await context.session.scalars(LOCK_ITEMS_STATEMENT, parameters)).all()
    if len(items) < len(item_ids):
        raise NotFoundError("We couldn't find that item.")
    return {item.id: item for item in items}


async def lock_item(context: VenueContext, item_id: UUID) -> Item:
    return (await lock_items(context, {item_id}))[item_id]


def has_unit_changed(item: Item, entered_unit: Unit | None) -> bool:
    """True for a quantity that was entered before the unit of the locked `item` changed."""
    return entered_unit not in (None, item.unit)


def require_current_unit(item: Item, entered_unit: Unit | None) -> None:
    if entered_unit and has_unit_changed(item, entered_unit):
        raise UnitChangedError(item, entered_unit)


async def get_unit_cost(context: VenueContext, item: Item, instant: datetime) -> Decimal:
    if item.cost_changed_at is None or instant >= item.cost_changed_at:
        return item.cost_per_unit
    past_costs = await context.session.scalars(
        select(PastItemCost.cost_per_unit)
        .where(PastItemCost.item_id == item.id, PastItemCost.replaced_at > instant)
        .order_by(PastItemCost.replaced_at)
        .limit(1)
    )
    return past_costs.one()


def change_unit_cost(context: VenueContext, item: Item, cost_per_unit: Decimal) -> None:
    """Apply `cost_per_unit` from now on, keeping the previous cost for late-synced movements."""
    if cost_per_unit == item.cost_per_unit:
        return
    if item.cost_changed_at is None or item.cost_changed_at < context.now:
        context.session.add(
            PastItemCost(item_id=item.id, replaced_at=context.now, cost_per_unit=item.cost_per_unit)
        )
        item.cost_changed_at = context.now
    item.cost_per_unit = cost_per_unit


def build_movement(
    context: VenueContext,
    item: Item,
    *,
    kind: MovementKind,
    qty: Decimal,
    cost_at_time: Decimal,
    **columns: Any,
) -> StockMovement:
    """Return an unsaved movement by the context's member, dated now unless `columns` differ."""
    defaults = {
        "member_id": context.member.id,
        "at": context.now,
        "device_at": context.now,
        "effective_at": context.now,
        "note": "",
        "is_opening_stock": False,
        "is_reversed": False,
    }
    return StockMovement(
        venue_id=item.venue_id,
        item_id=item.id,
        kind=kind,
        qty=qty,
        cost_at_time=cost_at_time,
        cost=round_money(abs(qty) * cost_at_time, context.venue.currency),
        **defaults | columns,
    )


def is_counted_after(item: Item, instant: datetime) -> bool:
    return item.last_counted_at is not None and item.last_counted_at > instant


def get_ledger_instant(movement: StockMovement) -> datetime:
    """Return the instant that orders `movement` among counts. Opening stock precedes them all."""
    return EARLIEST_INSTANT if movement.is_opening_stock else movement.effective_at


def append_movement(context: VenueContext, item: Item, movement: StockMovement) -> None:
    context.session.add(movement)
    item.on_hand += movement.qty
    context.publish_event(Topic.INVENTORY)
    if movement.kind is MovementKind.WASTE:
        context.publish_event(Topic.WASTE)


async def record_movement(context: VenueContext, item: Item, movement: StockMovement) -> None:
    """Add `movement` to the locked `item`.

    A count made after `movement.effective_at` already reflects the movement, so that count gets
    an opposite adjustment and `on_hand` stays as counted.
    """
    append_movement(context, item, movement)
    instant = get_ledger_instant(movement)
    if not is_counted_after(item, instant):
        return
    later_lines = await context.session.scalars(
        select(StockCountLine)
        .where(StockCountLine.item_id == item.id, StockCountLine.counted_at > instant)
        .order_by(StockCountLine.counted_at)
        .limit(1)
    )
    line = later_lines.one()
    line.expected += movement.qty
    adjustment = build_movement(
        context,
        item,
        kind=MovementKind.COUNT_ADJUST,
        qty=-movement.qty,
        cost_at_time=line.cost_at_time,
        count_id=line.count_id,
        member_id=movement.member_id,
        effective_at=line.counted_at,
    )
    append_movement(context, item, adjustment)


async def list_movements_after(
    context: VenueContext, item_ids: Collection[UUID], instant: datetime
) -> dict[UUID, list[StockMovement]]:
    """Return each item's movements dated after `instant`. Opening stock precedes any instant."""
    movements = await context.session.scalars(
        select(StockMovement).where(
            StockMovement.item_id.in_(item_ids),
            StockMovement.effective_at > instant,
            ~StockMovement.is_opening_stock,
        )
    )
    movements_by_item_id: dict[UUID, list[StockMovement]] = {item_id: [] for item_id in item_ids}
    for movement in movements:
        movements_by_item_id[movement.item_id].append(movement)
    return movements_by_item_id


async def list_count_lines_after(
    context: VenueContext, items: Collection[Item], instant: datetime
) -> dict[UUID, list[StockCountLine]]:
    """Return each item's count lines dated after `instant`. Run no query if there are none."""
    lines_by_item_id: dict[UUID, list[StockCountLine]] = {item.id: [] for item in items}
    if counted_item_ids := [item.id for item in items if is_counted_after(item, instant)]:
        lines = await context.session.scalars(
            select(StockCountLine).where(
                StockCountLine.item_id.in_(counted_item_ids), StockCountLine.counted_at > instant
            )
        )
        for line in lines:
            lines_by_item_id[line.item_id].append(line)
    return lines_by_item_id
