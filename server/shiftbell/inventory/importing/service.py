"""Previewing and applying an import."""

from collections.abc import Callable, Collection
from itertools import groupby
from operator import attrgetter
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from sqlalchemy import select

from shiftbell.core.errors import InvalidInputError
from shiftbell.core.events import Topic
from shiftbell.inventory import catalogue
from shiftbell.inventory.importing.planning import PlannedRow, plan_rows
from shiftbell.inventory.importing.rows import ParsedTable, build_row_error
from shiftbell.inventory.importing.schemas import ImportAction, ImportedRow, ImportResult, RowError
from shiftbell.inventory.models import Item
from shiftbell.inventory.names import unify_spellings
from shiftbell.inventory.schemas import ItemCreate, ItemUpdate
from shiftbell.venues.context import VenueContext

# Only one batch's items are in memory at a time, and other requests are served between batches.
BATCH_SIZE = 500

PARSING_LIMITER = CapacityLimiter(1)

EntryT = TypeVar("EntryT")


async def import_items(
    context: VenueContext, parse_source: Callable[[], ParsedTable], *, dry_run: bool
) -> ImportResult:
    parsed = await to_thread.run_sync(parse_source, limiter=PARSING_LIMITER)
    if not parsed.rows_by_name_key and not parsed.errors:
        raise InvalidInputError("There are no items below the column headings.")

    if not dry_run:
        await lock_named_items(context, parsed.rows_by_name_key)
    await unify_spellings(context, parsed.rows_by_name_key.values())
    plan, errors = [], list(parsed.errors)
    for rows in split_batches(list(parsed.rows_by_name_key.items())):
        planned_rows, plan_errors = await plan_rows(context, parsed.header, dict(rows))
        plan += planned_rows
        errors += plan_errors

    if errors and not dry_run:
        plan = []
    is_applied = not dry_run and not errors
    if is_applied:
        changes = [row for row in plan if row.outcome.action is not ImportAction.UNCHANGED]
        for batch in split_batches(changes):
            await apply_rows(context, batch)
        context.publish_event(Topic.INVENTORY)

    actions = [row.outcome.action for row in plan]
    return ImportResult(
        is_applied=is_applied,
        created_count=actions.count(ImportAction.CREATE),
        updated_count=actions.count(ImportAction.UPDATE),
        rows=[row.outcome for row in plan],
        row_errors=merge_row_errors(errors),
        ignored_columns=parsed.ignored_columns,
        sheet_name=parsed.sheet_name,
        ignored_sheets=parsed.ignored_sheets,
    )


def merge_row_errors(errors: list[RowError]) -> list[RowError]:
    """Return one error per row, in row order."""
    get_row_number = attrgetter("row")
    return [
        build_row_error(row_number, [error.message for error in row_errors])
        for row_number, row_errors in groupby(sorted(errors, key=get_row_number), get_row_number)
    ]


def split_batches(entries: list[EntryT]) -> list[list[EntryT]]:
    return [entries[index : index + BATCH_SIZE] for index in range(0, len(entries), BATCH_SIZE)]


async def lock_named_items(context: VenueContext, name_keys: Collection[str]) -> None:
    """Lock every item in one statement and in id order, as `ledger.lock_items` does."""
    await context.lock_venue()
    await context.session.execute(
        select(Item.id)
        .where(Item.venue_id == context.venue.id, Item.name_key.in_(name_keys))
        .order_by(Item.id)
        .with_for_update(key_share=True)
    )


async def apply_rows(context: VenueContext, rows: list[PlannedRow]) -> None:
    item_ids = {row.item_id for row in rows if row.item_id}
    stored_items = await context.get_records(Item, item_ids) if item_ids else {}
    items = [
        apply_row(context, row.outcome, stored_items[row.item_id] if row.item_id else None)
        for row in rows
    ]
    await context.session.flush()
    for row, item in zip(rows, items, strict=True):
        if row.outcome.opening_stock:
            catalogue.record_opening_stock(context, item, row.outcome.opening_stock)
    await context.session.flush()


def apply_row(context: VenueContext, outcome: ImportedRow, item: Item | None) -> Item:
    if item is None:
        item = catalogue.build_item(context, ItemCreate.model_validate(outcome))
        context.session.add(item)
    else:
        catalogue.apply_changes(context, item, ItemUpdate.model_validate(outcome))
        item.archived = False
    return item
