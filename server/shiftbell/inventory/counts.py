"""Recording a stock count."""

from datetime import datetime
from decimal import Decimal
from urllib.parse import quote
from uuid import UUID

from shiftbell.core.events import Topic
from shiftbell.core.queued_writes import compute_effective_at
from shiftbell.inventory import ledger
from shiftbell.inventory.access import require_stock_access
from shiftbell.inventory.device_order import MAX_CORRECTION_DIFFERENCE, keep_device_order
from shiftbell.inventory.formatting import format_quantity, format_unit
from shiftbell.inventory.low_stock import watch_stock_levels
from shiftbell.inventory.models import (
    Item,
    MovementKind,
    StockCount,
    StockCountLine,
    StockMovement,
    Unit,
)
from shiftbell.inventory.schemas import CountCreate, CountLineCreate
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.venues.context import VenueContext


async def create_count(context: VenueContext, body: CountCreate) -> None:
    """Store the count and adjust each counted item. A repeated `body.id` changes nothing."""
    items = await ledger.lock_items(context, {line.item_id for line in body.lines})
    if existing_count := await context.session.get(StockCount, body.id):
        if existing_count.member_id != context.member.id:
            require_stock_access(context)
        return
    require_stock_access(context)
    require_recordable_line(body, items)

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

    # Waste logged during the count arrives first, and can be dated before `started_at`.
    window_start = count.started_at - MAX_CORRECTION_DIFFERENCE
    movements = await ledger.list_movements_after(context, list(items), window_start)
    stored_lines = await ledger.list_count_lines_after(context, items.values(), window_start)
    async with watch_stock_levels(context, items.values()):
        for line in body.lines:
            item = items[line.item_id]
            await record_line(context, body, line, item, movements[item.id], stored_lines[item.id])
    context.publish_event(Topic.INVENTORY)


def require_recordable_line(body: CountCreate, items: dict[UUID, Item]) -> None:
    """Refuse a count only if the unit has changed for every one of its counted lines."""
    lines = [line for line in body.lines if line.counted is not None]
    if all(ledger.has_unit_changed(items[line.item_id], line.unit) for line in lines):
        ledger.require_current_unit(items[lines[0].item_id], lines[0].unit)


async def notify_skipped_line(
    context: VenueContext, item: Item, counted: Decimal, entered_unit: Unit
) -> None:
    """A queued count has no screen left to report to, so its author gets a notification."""
    await notify_members(
        context,
        member_ids=[context.member.id],
        # A new kind would be unknown to released apps.
        kind=NotificationKind.REQUEST,
        title=f"Count {item.name} again",
        body=f"Not saved: its unit is now {format_unit(item.unit)}.",
        private_detail=f"You entered {format_quantity(counted, entered_unit)}.",
        path=f"/stock-counts/new?area={quote(item.area)}",
    )


def correct_device_time(context: VenueContext, body: CountCreate, device_at: datetime) -> datetime:
    return compute_effective_at(device_at=device_at, sent_at=body.sent_at, at=context.now)


async def record_line(
    context: VenueContext,
    body: CountCreate,
    line: CountLineCreate,
    item: Item,
    movements: list[StockMovement],
    stored_lines: list[StockCountLine],
) -> None:
    if line.counted is None:
        return
    if line.unit and ledger.has_unit_changed(item, line.unit):
        await notify_skipped_line(context, item, line.counted, line.unit)
        return
    counted_at = keep_device_order(
        correct_device_time(context, body, line.device_at),
        [*movements, *stored_lines],
        device_id=body.device_id,
        device_at=line.device_at,
    )
    expected = item.on_hand - sum(
        movement.qty for movement in movements if movement.effective_at > counted_at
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
            device_id=body.device_id,
            device_at=line.device_at,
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
