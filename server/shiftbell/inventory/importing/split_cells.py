"""Detecting a value that an unquoted delimiter has split into two cells."""

from statistics import multimode

from shiftbell.inventory.importing.columns import Column, Header
from shiftbell.inventory.importing.tables import Table
from shiftbell.inventory.importing.values import BLANK_MARKERS, is_number


def describe_split_cells(table: Table) -> dict[int, str]:
    """Return a message for each row that has evidence of a split, by row number."""
    if table.delimiter is None or not table.rows:
        return {}
    header = table.header
    rows = {row_number: [str(cell) for cell in cells] for row_number, cells in table.rows.items()}
    messages = {}
    if table.delimiter == ",":
        expected_cell_count = infer_cell_count(header, list(rows.values()))
        messages = {
            row_number: message
            for row_number, cells in rows.items()
            if (message := describe_split_number(header, cells, expected_cell_count))
        }
    return messages | {
        row_number: "This row has more values than there are headings. "
        f"Put quotation marks around a value that contains “{table.delimiter}”."
        for row_number, cells in rows.items()
        if any(cells[len(header.cells) :])
    }


def infer_cell_count(header: Header, rows: list[list[str]]) -> int:
    """Return the cell count of an unsplit row. Some programs add or omit trailing commas."""
    modal_count = min(multimode(len(cells) for cells in rows))
    has_unsplit_row = any(
        len(cells) == modal_count
        and not any(join_number(header, cells, index) for index in header.number_indexes)
        for cells in rows
    )
    return modal_count if has_unsplit_row else min(modal_count, len(header.cells))


def describe_split_number(header: Header, cells: list[str], expected_cell_count: int) -> str | None:
    for index in header.number_indexes:
        remedy = find_remedy(header, cells, index, expected_cell_count)
        if remedy and (number := join_number(header, cells, index)):
            return (
                f"“{number}” could be one number or two. If it's one, put quotation marks around "
                f"it. If it's two, {remedy}."
            )
    return None


def find_remedy(
    header: Header, cells: list[str], index: int, expected_cell_count: int
) -> str | None:
    """Return how to remove the evidence of a split after `index`, or None if there is none."""
    unheaded_index = find_unheaded_index(header, index)
    if unheaded_index < len(cells) and cells[unheaded_index]:
        return "give every column a heading"
    # Whole quantities side by side are common, so only a cost is suspect within the header's width.
    is_cost = index == header.indexes.get(Column.COST_PER_UNIT)
    if len(cells) > expected_cell_count and (is_cost or len(cells) > len(header.cells)):
        return "give every row as many commas as the row of headings"
    if is_cost and index + 1 in header.text_indexes:
        return "write the cost with a decimal point, as in 4.00"
    return None


def join_number(header: Header, cells: list[str], index: int) -> str | None:
    """Return the cell at `index` and the next as one number, such as "4,50", if they can be one."""
    parts = cells[index : index + 2]
    number = ",".join(parts)
    if len(parts) < 2 or not parts[1][:1].isdigit() or not parts[0] or not is_number(number):
        return None
    # If the number was split, each later number is one cell to the right of its column.
    end_index = min(find_unheaded_index(header, index), len(cells) - 1)
    later_cells = [cells[later + 1] for later in header.number_indexes if index < later < end_index]
    is_plausible = all(is_number(cell) or cell.casefold() in BLANK_MARKERS for cell in later_cells)
    return number if is_plausible else None


def find_unheaded_index(header: Header, start_index: int) -> int:
    return [*header.cells, ""].index("", start_index)
