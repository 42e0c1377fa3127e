"""Choosing the sheet of a workbook that lists the items, by each sheet's headings."""

from collections.abc import Callable

from shiftbell.core.errors import InvalidInputError
from shiftbell.inventory.importing.columns import (
    NUMBER_COLUMNS,
    Column,
    find_column_indexes,
    is_header,
    normalize_heading,
)
from shiftbell.inventory.importing.errors import MissingHeaderError

# After a Unit column, these head a look-up list's explanation of each unit.
GENERIC_NAME_HEADINGS = ("name", "description")

# The first non-empty rows of each sheet, by the sheet's name.
TopRows = dict[str, list[list[str]]]


def select_item_sheet(top_rows: TopRows) -> str:
    """Return the sheet's name. Several are refused, because a row number names no sheet."""
    row_counts = count_data_rows(top_rows, is_item_header) or count_data_rows(top_rows, is_header)
    if not row_counts:
        raise MissingHeaderError
    filled_names = [name for name, row_count in row_counts.items() if row_count]
    if len(filled_names) > 1:
        quoted_names = ", ".join(f"“{name}”" for name in filled_names)
        raise InvalidInputError(
            f"More than one sheet lists items: {quoted_names}. "
            "Put them on one sheet, or hide the others and import one sheet at a time."
        )
    return (filled_names or list(row_counts))[0]


def count_data_rows(top_rows: TopRows, is_match: Callable[[list[str]], bool]) -> dict[str, int]:
    """Count the rows below each sheet's first matching row. A sheet with none is omitted."""
    row_counts: dict[str, int] = {}
    for name, rows in top_rows.items():
        for row_number, cells in enumerate(rows, start=1):
            if is_match(cells):
                row_counts.setdefault(name, len(rows) - row_number)
    return row_counts


def is_item_header(cells: list[str]) -> bool:
    """Return False for the headings of a look-up list, such as "Name, Location"."""
    indexes = find_column_indexes(cells)
    if Column.NAME not in indexes:
        # "Wine, Unit, Cost" heads items too, which must not be skipped.
        return Column.COST_PER_UNIT in indexes and len(indexes) > 1
    if any(column in indexes for column in NUMBER_COLUMNS):
        return True
    name_index = indexes[Column.NAME]
    is_generic = normalize_heading(cells[name_index]) in GENERIC_NAME_HEADINGS
    return Column.UNIT in indexes and not (is_generic and indexes[Column.UNIT] < name_index)
