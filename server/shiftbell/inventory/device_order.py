"""Keeps one device's stock entries in order when latency varies the measured clock error."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from shiftbell.core.queued_writes import CLOCK_ERROR_TOLERANCE
from shiftbell.inventory import ledger
from shiftbell.inventory.models import Item, StockCountLine, StockMovement
from shiftbell.venues.context import VenueContext

# Two corrections of one clock differ by up to the tolerance plus a request's latency.
MAX_CORRECTION_DIFFERENCE = CLOCK_ERROR_TOLERANCE + timedelta(seconds=60)
# Exceeds `timedelta.resolution`, so that a count line can be dated between two entries.
ENTRY_INTERVAL = timedelta(milliseconds=1)


def keep_device_order(
    effective_at: datetime,
    entries: Iterable[StockMovement | StockCountLine],
    *,
    device_id: UUID | None,
    device_at: datetime,
) -> datetime:
    """Return `effective_at`, moved to its position by `device_at` among the device's `entries`.

    An entry more than `MAX_CORRECTION_DIFFERENCE` after `device_at` is ignored: the clock may have
    been set back since.
    """
    lower_bounds, upper_bounds = [], []
    for entry in entries:
        if device_id is None or entry.device_id != device_id or entry.device_at is None:
            continue
        instant = entry.counted_at if isinstance(entry, StockCountLine) else entry.effective_at
        if entry.device_at <= device_at and instant > effective_at:
            lower_bounds.append(instant + ENTRY_INTERVAL)
        elif device_at < entry.device_at <= device_at + MAX_CORRECTION_DIFFERENCE:
            upper_bounds.append(instant - timedelta.resolution)
    return min([max([effective_at, *lower_bounds]), *upper_bounds])


async def resolve_ordered_time(
    context: VenueContext,
    item: Item,
    effective_at: datetime,
    *,
    device_id: UUID | None,
    device_at: datetime,
) -> datetime:
    """Apply `keep_device_order` to a movement of the locked `item`, with its stored entries."""
    window_start = effective_at - MAX_CORRECTION_DIFFERENCE
    movements = await ledger.list_movements_after(context, [item.id], window_start)
    lines = await ledger.list_count_lines_after(context, [item], window_start)
    entries: list[StockMovement | StockCountLine] = [*movements[item.id], *lines[item.id]]
    return keep_device_order(effective_at, entries, device_id=device_id, device_at=device_at)
