"""Recording a stock count."""

from datetime import datetime

from shiftbell.core.events import Topic
from shiftbell.core.queued_writes import compute_effective_at
from shiftbell.inventory import ledger
from shiftbell.inventory.access import require_stock_access
from shiftbell.inventory.low_stock import watch_stock_levels
from shiftbell.inventory.models import Item, MovementKind, StockCount, StockCountLine, StockMovement
from shiftbell.inventory.schemas import CountCreate, CountLineCreate
from shiftbell.venues.context import VenueContext


async def create_count(context: VenueContext, write: CountCreate) -> None:
    """Store the count and adjust each counted item. A repeated `write.id` changes nothing."""
    items = await ledger.lock_items(context, {line.item_id for line in write.lines})
    if await context.session.get(StockCount, write.id):
        return
    require_stock_access(context)

    line_times = [correct_time(context, write, line.device_at) for line in write.lines]
    count = StockCount(
        id=write.id,
        venue_id=context.venue.id,
        area=write.area,
        member_id=context.member.id,
        started_at=min(line_times),
        completed_at=max(*line_times, correct_time(context, write, write.device_at or context.now)),
    )
    context.session.add(count)
    await context.session.flush()

    later_movements = await ledger.list_movements_after(context, list(items), count.started_at)
    async with watch_stock_levels(context, items.values()):
        for line in write.lines:
            item_id = line.item_id
            await record_line(context, write, line, items[item_id], later_movements[item_id])
    context.publish_event(Topic.INVENTORY)


def correct_time(context: VenueContext, write: CountCreate, device_at: datetime) -> datetime:
    return compute_effective_at(device_at=device_at, sent_at=write.sent_at, at=context.now)


async def record_line(
    context: VenueContext,
    write: CountCreate,
    line: CountLineCreate,
    item: Item,
    later_movements: list[StockMovement],
) -> None:
    if line.counted is None:
        return
    counted_at = ledger.keep_device_order(
        correct_time(context, write, line.device_at),
        later_movements,
        device_id=write.device_id,
        device_at=line.device_at,
    )
    expected = item.on_hand - sum(
        movement.qty for movement in later_movements if movement.effective_at > counted_at
    )
    cost_at_time = await ledger.get_unit_cost(context, item, counted_at)
    context.session.add(
        StockCountLine(
            count_id=write.id,
            item_id=item.id,
            expected=expected,
            counted=line.counted,
            cost_at_time=cost_at_time,
            counted_at=counted_at,
        )
    )
    if line.counted != expected:
        adjustment = ledger.build_movement(
            context,
            item,
            kind=MovementKind.COUNT_ADJUST,
            qty=line.counted - expected,
            cost_at_time=cost_at_time,
            count_id=write.id,
            device_id=write.device_id,
            device_at=line.device_at,
            effective_at=counted_at,
        )
        await ledger.record_movement(context, item, adjustment)
    if not ledger.is_counted_after(item, counted_at):
        item.last_counted_at = counted_at
