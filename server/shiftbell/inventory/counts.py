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


async def create_count(context: VenueContext, body: CountCreate) -> None:
    """Store the count and adjust each counted item. A repeated `body.id` changes nothing."""
    items = await ledger.lock_items(context, {line.item_id for line in body.lines})
    if await context.session.get(StockCount, body.id):
        return
    require_stock_access(context)

    line_times = [correct_device_time(context, body, line.device_at) for line in body.lines]
    count = StockCount(
        id=body.id,
        venue_id=context.venue.id,
        area=body.area,
        member_id=context.member.id,
        started_at=min(line_times),
        completed_at=max(
            *line_times, correct_device_time(context, body, body.device_at or context.now)
        ),
    )
    context.session.add(count)
    await context.session.flush()

    later_movements = await ledger.list_movements_after(context, list(items), count.started_at)
    async with watch_stock_levels(context, items.values()):
        for line in body.lines:
            item_id = line.item_id
            await record_line(context, body, line, items[item_id], later_movements[item_id])
    context.publish_event(Topic.INVENTORY)


def correct_device_time(context: VenueContext, body: CountCreate, device_at: datetime) -> datetime:
    return compute_effective_at(device_at=device_at, sent_at=body.sent_at, at=context.now)


async def record_line(
    context: VenueContext,
    body: CountCreate,
    line: CountLineCreate,
    item: Item,
    later_movements: list[StockMovement],
) -> None:
    if line.counted is None:
        return
    ledger.require_current_unit(item, line.unit)
    counted_at = ledger.keep_device_order(
        correct_device_time(context, body, line.device_at),
        later_movements,
        device_id=body.device_id,
        device_at=line.device_at,
    )
    expected = item.on_hand - sum(
        movement.qty for movement in later_movements if movement.effective_at > counted_at
    )
    cost_at_time = await ledger.get_unit_cost(context, item, counted_at)
    context.session.add(
        StockCountLine(
            count_id=body.id,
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
            count_id=body.id,
            device_id=body.device_id,
            device_at=line.device_at,
            effective_at=counted_at,
        )
        await ledger.record_movement(context, item, adjustment)
    if not ledger.is_counted_after(item, counted_at):
        item.last_counted_at = counted_at
