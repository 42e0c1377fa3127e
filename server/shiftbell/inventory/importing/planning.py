"""Comparing an import's rows with the venue's catalogue. Nothing here writes."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select

from shiftbell.core.errors import ApiError
from shiftbell.inventory import catalogue
from shiftbell.inventory.formatting import format_unit
from shiftbell.inventory.importing.columns import Column, Header
from shiftbell.inventory.importing.rows import ParsedRow, build_row_error
from shiftbell.inventory.importing.schemas import ImportAction, ImportedRow, RowError
from shiftbell.inventory.importing.values import is_multiple_of_unit
from shiftbell.inventory.models import Item, Unit
from shiftbell.venues.context import VenueContext

DEFAULT_VALUES: dict[str, Any] = {
    "unit": None,
    "cost_per_unit": Decimal(0),
    "par": Decimal(0),
    "area": "",
    "supplier": "",
}


@dataclass(frozen=True, slots=True)
class PlannedRow:
    outcome: ImportedRow
    # None for a new item.
    item_id: UUID | None


async def plan_rows(
    context: VenueContext, header: Header, rows_by_name_key: dict[str, ParsedRow]
) -> tuple[list[PlannedRow], list[RowError]]:
    statement = select(Item).where(
        Item.venue_id == context.venue.id, Item.name_key.in_(rows_by_name_key)
    )
    items = {item.name_key: item for item in await context.session.scalars(statement)}
    ids_with_movements = await catalogue.filter_ids_with_movements(
        context, [item.id for item in items.values()]
    )
    unit_errors = await catalogue.find_unit_change_errors(
        context,
        [
            item.id
            for key, item in items.items()
            if rows_by_name_key[key].unit not in (None, item.unit)
        ],
    )

    plan, errors = [], []
    for name_key, row in rows_by_name_key.items():
        item = items.get(name_key)
        # Stock that is already tracked changes by a count, never by an import.
        is_tracked = item and (item.id in ids_with_movements or item.last_counted_at)
        opening_stock = None if is_tracked else row.on_hand or None
        problems = list_problems(row, item, opening_stock, unit_errors)
        unit = row.unit or (item.unit if item else None)
        if unit and Column.UNIT not in row.invalid_columns:
            problems += list_unit_problems(header, row, unit, opening_stock)
        if problems:
            errors.append(build_row_error(row.number, problems))
        elif not row.invalid_columns:
            plan.append(PlannedRow(plan_row(row, item, opening_stock), item.id if item else None))
    return plan, errors


def list_problems(
    row: ParsedRow,
    item: Item | None,
    opening_stock: Decimal | None,
    unit_errors: Mapping[UUID, ApiError],
) -> list[str]:
    problems = []
    if item is None and row.unit is None and Column.UNIT not in row.invalid_columns:
        problems.append(f"{row.name} needs a unit: kg, g, L, ml, each or case.")
        if resembles_section_row(row):
            problems.append("If this row is a heading or a total, delete it.")
    if item and (unit_error := unit_errors.get(item.id)):
        problems.append(f"{item.name} is kept in {format_unit(item.unit)}. {unit_error.message}")
    if opening_stock and opening_stock < 0:
        problems.append("Opening stock can't be negative.")
    return problems


def list_unit_problems(
    header: Header, row: ParsedRow, unit: Unit, opening_stock: Decimal | None
) -> list[str]:
    """Report each number that, by its heading, suffix or pack size, may not be in `unit`."""
    numbers = {
        Column.COST_PER_UNIT: row.cost_per_unit,
        Column.PAR: row.par,
        Column.ON_HAND: opening_stock,
    }
    problems = [
        f"“{token}” in “{header.get_heading(column)}” isn't a unit we know. Give the number in "
        f"this item's unit, {format_unit(unit)}, under the heading “{column}”."
        for column, token in header.unknown_tokens.items()
        if numbers[column]
    ]
    problems += [
        f"“{header.get_heading(column)}” isn't in this item's unit, {format_unit(unit)}."
        for column, heading_units in header.units.items()
        if numbers[column] and unit not in heading_units and column not in header.unknown_tokens
    ]
    problems += [
        f"{column} is in {format_unit(suffix_unit)}, not this item's unit, {format_unit(unit)}."
        for column, suffix_unit in row.suffix_units
        if numbers[column] and suffix_unit != unit
    ]
    if row.cost_per_unit and is_multiple_of_unit(row.pack_size, unit):
        problems.append(
            f"“{header.get_heading(Column.COST_PER_UNIT)}” may be for the whole pack "
            f"({row.pack_size}). Give the cost of one unit, in a column headed “Cost per unit”."
        )
    return problems


def resembles_section_row(row: ParsedRow) -> bool:
    """Such a row is not skipped, because "Total Greek yoghurt" or a bare name can be an item."""
    has_numbers = any((row.cost_per_unit, row.par, row.on_hand, row.invalid_columns))
    return not has_numbers or "total" in row.name.casefold()


def plan_row(row: ParsedRow, item: Item | None, opening_stock: Decimal | None) -> ImportedRow:
    current_values = (
        {name: getattr(item, name) for name in DEFAULT_VALUES} if item else DEFAULT_VALUES
    )
    values = current_values | {
        name: value for name in DEFAULT_VALUES if (value := getattr(row, name)) is not None
    }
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
