"""The item lists that edits of a template replaced, each with its department, name and SOP.

An offline device goes on showing such a list, and the answers given to it must not be lost.
"""

from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4

from shiftbell.checklists.errors import NotAssignedError, UnknownItemError
from shiftbell.checklists.items import ChecklistItem, parse_items, serialize_items
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.checklists.template_schemas import ChecklistTemplateWrite
from shiftbell.core.local_time import ONE_DAY, get_instant
from shiftbell.core.schemas import ApiModel
from shiftbell.venues.context import VenueContext

RETENTION = timedelta(days=30)


class EarlierItemList(ApiModel):
    replaced_at: datetime
    items: list[ChecklistItem]
    # A list that 0.2.0 stored has none of these.
    department_id: UUID | None = None
    name: str = ""
    sop_id: UUID | None = None


def parse_earlier_lists(template: ChecklistTemplate, now: datetime) -> list[EarlierItemList]:
    earlier_lists = map(EarlierItemList.model_validate, template.earlier_item_lists)
    return [earlier for earlier in earlier_lists if now - earlier.replaced_at <= RETENTION]


def keep_earlier_list(
    template: ChecklistTemplate, body: ChecklistTemplateWrite, now: datetime
) -> None:
    """Store the current list of `template` if `body` changes its items or its department."""
    items = parse_items(template.items)
    if (items, template.department_id) == (body.items, body.department_id):
        return
    replaced = EarlierItemList(
        replaced_at=now,
        items=items,
        department_id=template.department_id,
        name=template.name,
        sop_id=template.sop_id,
    )
    template.earlier_item_lists = [
        earlier.model_dump(mode="json")
        for earlier in (replaced, *parse_earlier_lists(template, now))
    ]


def renew_item_ids(template: ChecklistTemplate, items: list[ChecklistItem], now: datetime) -> None:
    """Give a new id to each of `items` that the answers to its earlier versions do not fit."""
    items_by_id = {item.id: item for item in items}
    for earlier in parse_earlier_lists(template, now):
        for version in earlier.items:
            item = items_by_id.get(version.id)
            if item and not item.accepts_answers_to(version):
                item.id = uuid4()


def get_earlier_run_columns(context: VenueContext, template: ChecklistTemplate) -> dict[str, Any]:
    """Return the snapshot that the caller's departments last had, or raise NotAssignedError."""
    for earlier in parse_earlier_lists(template, context.now):
        if earlier.department_id in context.member.department_ids:
            return {
                "department_id": earlier.department_id,
                "name": earlier.name,
                "sop_id": earlier.sop_id,
                "items": serialize_items(earlier.items),
                "item_count": len(earlier.items),
            }
    raise NotAssignedError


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
