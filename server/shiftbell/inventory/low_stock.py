from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager

from shiftbell.inventory.models import Item
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import list_manager_ids


@asynccontextmanager
async def watch_stock_levels(context: VenueContext, items: Iterable[Item]) -> AsyncIterator[None]:
    """Send the managers one notification for the `items` that fall below par inside the block."""
    stocked_items = [item for item in items if not item.is_low_stock and not item.archived]
    yield
    low_items = [item for item in stocked_items if item.is_low_stock]
    if not low_items:
        return
    is_single_item = len(low_items) == 1
    subject = low_items[0].name if is_single_item else f"{len(low_items)} items"
    await notify_members(
        context,
        member_ids=await list_manager_ids(context, context.venue.id),
        kind=NotificationKind.LOW_STOCK,
        title="Low stock",
        body=f"{subject} fell below par.",
        path=f"/items/{low_items[0].id}" if is_single_item else "/stock?filter=low",
    )
