"""Previewing and applying an import."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal

from anyio import CapacityLimiter, to_thread
from sqlalchemy import select

from shiftbell.core.errors import InvalidInputError
from shiftbell.core.events import Topic
from shiftbell.inventory import catalogue
from shiftbell.inventory.errors import UnitFixedError
from shiftbell.inventory.importing.rows import InvalidRowError, ParsedRow, parse_table
from shiftbell.inventory.importing.schemas import ImportAction, ImportedRow, ImportResult, RowError
from shiftbell.inventory.importing.tables import Table
from shiftbell.inventory.models import Item
from shiftbell.inventory.names import unify_spellings
from shiftbell.inventory.schemas import ItemCreate, ItemUpdate
from shiftbell.venues.context import VenueContext

# Other requests are served between batches.
BATCH_SIZE = 500

PARSING_LIMITER = CapacityLimiter(1)


@dataclass(frozen=True)
class PlannedRow:
    outcome: ImportedRow
    # None for a new item.
    item: Item | None


async def import_items(
    context: VenueContext, read_table: Callable[[], Table], *, dry_run: bool
) -> ImportResult:
    parsed = await to_thread.run_sync(lambda: parse_table(read_table()), limiter=PARSING_LIMITER)
    if not parsed.rows_by_name_key and not parsed.errors:
        raise InvalidInputError("There are no items below the column headings.")

    plan, plan_errors = await plan_rows(context, parsed.rows_by_name_key, lock=not dry_run)
    errors = sorted(parsed.errors + plan_errors, key=lambda error: error.row)
    if errors and not dry_run:
        plan = []
    is_applied = not dry_run and not errors
    if is_applied:
        for start_index in range(0, len(plan), BATCH_SIZE):
            await apply_rows(context, plan[start_index : start_index + BATCH_SIZE])
        context.publish_event(Topic.INVENTORY)

    actions = [row.outcome.action for row in plan]
    return ImportResult(
        is_applied=is_applied,
        created_count=actions.count(ImportAction.CREATE),
        updated_count=actions.count(ImportAction.UPDATE),
        rows=[row.outcome for row in plan],
        row_errors=errors,
        ignored_columns=parsed.ignored_columns,
    )


async def plan_rows(
    context: VenueContext, rows_by_name_key: dict[str, ParsedRow], *, lock: bool
) -> tuple[list[PlannedRow], list[RowError]]:
    statement = select(Item).where(
        Item.venue_id == context.venue.id, Item.name_key.in_(rows_by_name_key)
    )
    if lock:
        await context.lock_venue()
        statement = statement.order_by(Item.id).with_for_update(key_share=True)
    await unify_spellings(context, [row.values for row in rows_by_name_key.values()])
    items = {item.name_key: item for item in await context.session.scalars(statement)}
    ids_with_movements = await catalogue.filter_ids_with_movements(
        context, [item.id for item in items.values()]
    )

    plan, errors = [], []
    for name_key, row in rows_by_name_key.items():
        item = items.get(name_key)
        has_movements = item is not None and item.id in ids_with_movements
        try:
            plan.append(PlannedRow(plan_row(row, item, has_movements=has_movements), item))
        except InvalidRowError as error:
            errors.append(RowError(row=row.number, message=str(error)))
    return plan, errors


def plan_row(row: ParsedRow, item: Item | None, *, has_movements: bool) -> ImportedRow:
    if item is None and row.values.unit is None:
        raise InvalidRowError(f"{row.name} needs a unit: kg, g, l, ml, each or case.")
    if item and has_movements and row.values.unit not in (None, item.unit):
        raise InvalidRowError(f"{item.name} is kept in {item.unit}. {UnitFixedError.message}")
    # Stock that is already tracked changes by a count, never by an import.
    is_tracked = has_movements or (item is not None and item.last_counted_at is not None)
    opening_stock = None if is_tracked else row.on_hand or None
    if opening_stock and opening_stock < 0:
        raise InvalidRowError("Opening stock can't be negative.")

    defaults = {"unit": None, "cost_per_unit": Decimal(0), "par": 0, "area": "", "supplier": ""}
    current_values = {name: getattr(item, name) for name in defaults} if item else defaults
    values = current_values | row.values.model_dump(by_alias=False, exclude_none=True)
    if item is None:
        action = ImportAction.CREATE
    elif values != current_values or opening_stock or item.archived:
        action = ImportAction.UPDATE
    else:
        action = ImportAction.UNCHANGED
    name = item.name if item else row.name
    return ImportedRow(
        row=row.number, action=action, name=name, opening_stock=opening_stock, **values
    )


async def apply_rows(context: VenueContext, rows: list[PlannedRow]) -> None:
    items = [apply_row(context, row) for row in rows]
    await context.session.flush()
    for row, item in zip(rows, items, strict=True):
        if row.outcome.opening_stock:
            catalogue.record_opening_stock(context, item, row.outcome.opening_stock)
    await context.session.flush()


def apply_row(context: VenueContext, row: PlannedRow) -> Item:
    values = dict(row.outcome)
    if row.item is None:
        item = catalogue.build_item(context, ItemCreate(**values))
        context.session.add(item)
        return item
    if row.outcome.action is ImportAction.UPDATE:
        catalogue.apply_changes(context, row.item, ItemUpdate(**values, archived=False))
    return row.item
