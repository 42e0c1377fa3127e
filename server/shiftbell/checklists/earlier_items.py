"""The item lists that edits of a template replaced.

An offline device goes on showing such a list, and the answers given to it must not be lost.
"""

from datetime import datetime, time, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from shiftbell.checklists.errors import UnknownItemError
from shiftbell.checklists.items import ChecklistItem, parse_items, serialize_items
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.core.local_time import ONE_DAY, get_instant
from shiftbell.core.schemas import ApiModel
from shiftbell.venues.context import VenueContext

RETENTION = timedelta(days=30)


class EarlierItemList(ApiModel):
    replaced_at: datetime
    items: list[ChecklistItem]


def parse_earlier_lists(template: ChecklistTemplate, now: datetime) -> list[EarlierItemList]:
    earlier_lists = map(EarlierItemList.model_validate, template.earlier_item_lists)
    return [earlier for earlier in earlier_lists if now - earlier.replaced_at <= RETENTION]


def replace_items(template: ChecklistTemplate, items: list[ChecklistItem], now: datetime) -> None:
    """Set the items of `template`, and keep the list that they replace."""
    previous_items = parse_items(template.items)
    if previous_items == items:
        return
    earlier_lists = parse_earlier_lists(template, now)
    if previous_items:
        earlier_lists.insert(0, EarlierItemList(replaced_at=now, items=previous_items))
    template.earlier_item_lists = [earlier.model_dump(mode="json") for earlier in earlier_lists]

    # An item whose kind changed gets a new id, because the old one's answers do not fit it.
    kinds_by_id = {item.id: item.kind for earlier in earlier_lists for item in earlier.items}
    for item in items:
        if item.id in kinds_by_id and kinds_by_id[item.id] is not item.kind:
            item.id = uuid4()
    template.items = serialize_items(items)


async def load_earlier_lists(context: VenueContext, run: ChecklistRun) -> list[EarlierItemList]:
    """Return the earlier lists that a device can have shown for `run`, newest first."""
    template = await context.get_record(ChecklistTemplate, run.template_id)
    earlier_lists = parse_earlier_lists(template, context.now)
    if run.due_time is None:
        # A device builds an on-demand run from a cached template of any age.
        return earlier_lists
    generation_time = get_instant(run.date - ONE_DAY, time.min, context.venue.zone)
    return [earlier for earlier in earlier_lists if earlier.replaced_at >= generation_time]


async def list_earlier_versions(
    context: VenueContext, run: ChecklistRun, item_id: UUID
) -> list[ChecklistItem]:
    """Return the item with `item_id` from each earlier list that has it, newest first."""
    earlier_lists = await load_earlier_lists(context, run)
    return [item for earlier in earlier_lists for item in earlier.items if item.id == item_id]


async def restore_item(context: VenueContext, run: ChecklistRun, item_id: UUID) -> ChecklistItem:
    """Append an item that an edit removed to `run`, as optional, or raise UnknownItemError."""
    versions = await list_earlier_versions(context, run, item_id)
    if not versions:
        raise UnknownItemError
    item = versions[0].model_copy(update={"required": False})
    run.items = [*run.items, *serialize_items([item])]
    run.item_count = len(run.items)
    return item


async def was_in_range(
    context: VenueContext, run: ChecklistRun, item_id: UUID, number: Decimal
) -> bool:
    versions = await list_earlier_versions(context, run, item_id)
    return any(not version.is_out_of_range(number) for version in versions)
