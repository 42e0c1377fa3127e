"""Detecting a value that an unquoted delimiter has split into two cells."""

from shiftbell.inventory.importing.columns import NUMBER_COLUMNS
from shiftbell.inventory.importing.tables import Table
from shiftbell.inventory.importing.values import BLANK_MARKERS, is_number


def describe_split_cell(table: Table, row_number: int) -> str | None:
    if table.delimiter is None:
        return None
    cells = [str(cell) for cell in table.rows[row_number]]
    if any(cells[len(table.header.cells) :]):
        return (
            "This row has more values than there are headings. "
            f"Put quotation marks around a value that contains “{table.delimiter}”."
        )
    if table.delimiter == "," and (number := find_split_number(table, cells)):
        return (
            f"“{number}” could be one number or two. If it's one, put quotation marks around it. "
            "If it's two, give every column a heading."
        )
    return None


def find_split_number(table: Table, cells: list[str]) -> str | None:
    """Return a number such as "4,50" whose comma may have pushed a value under no heading."""
    headings = table.header.cells
    if "" not in headings:
        return None
    number_indexes = [
        index for column, index in table.header.indexes.items() if column in NUMBER_COLUMNS
    ]
    for index in number_indexes:
        unheaded_index = headings.index("", index) if "" in headings[index:] else len(cells)
        if unheaded_index >= len(cells) or not cells[unheaded_index]:
            continue
        number = f"{cells[index]},{cells[index + 1]}"
        # If the number was split, each later number is one cell to the right of its column.
        later_cells = [
            cells[later + 1] for later in number_indexes if index < later < unheaded_index
        ]
        is_plausible = all(
            is_number(cell) or cell.casefold() in BLANK_MARKERS for cell in later_cells
        )
        if cells[index] and cells[index + 1] and is_number(number) and is_plausible:
            return number
    return None
