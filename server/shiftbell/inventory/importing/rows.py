"""Converting a table's rows to item values. Nothing here depends on the venue's catalogue."""

import re
from dataclasses import dataclass, field
from decimal import Decimal

from shiftbell.core.csv_export import FORMULA_PREFIXES
from shiftbell.core.money import round_half_up
from shiftbell.inventory.importing.columns import QUANTITY_COLUMNS, Column, Header
from shiftbell.inventory.importing.schemas import RowError
from shiftbell.inventory.importing.sheets import UNCALCULATED_FORMULA
from shiftbell.inventory.importing.split_cells import describe_split_cells
from shiftbell.inventory.importing.tables import Cell, Table
from shiftbell.inventory.importing.values import (
    BLANK_MARKERS,
    CellError,
    UnitMismatchError,
    find_decimal_separators,
    find_suffix_unit,
    parse_number,
    parse_unit,
    strip_currency,
)
from shiftbell.inventory.models import Unit
from shiftbell.inventory.names import get_name_key

MAX_TEXT_LENGTH = 120
MAX_QUOTED_LENGTH = 40
NUMBER_LIMIT = 10**9
DECIMAL_PLACES = {Column.COST_PER_UNIT: 6, Column.PAR: 3, Column.ON_HAND: 3}
TOTAL_ROW_NAMES = {"total", "totals", "subtotal", "sub total", "sub-total", "grand total"}
FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")


@dataclass(slots=True)
class ParsedRow:
    """A blank or invalid cell is None, which leaves an existing item's value as it is."""

    number: int
    name: str
    unit: Unit | None
    cost_per_unit: Decimal | None
    par: Decimal | None
    on_hand: Decimal | None
    area: str | None
    supplier: str | None
    invalid_columns: tuple[Column, ...]
    # In a row with no unit, the unit written after each number, for planning to check.
    suffix_units: tuple[tuple[Column, Unit], ...]
    pack_size: str = ""


@dataclass
class ParsedTable:
    header: Header
    sheet_name: str | None
    ignored_sheets: list[str]
    # Includes rows with an invalid cell, so that planning can report their other problems.
    rows_by_name_key: dict[str, ParsedRow] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)

    @property
    def ignored_columns(self) -> list[str]:
        return self.header.ignored_headings


def parse_table(table: Table) -> ParsedTable:
    parsed = ParsedTable(table.header, table.sheet_name, table.ignored_sheets)
    decimal_separator = infer_decimal_separator(table)
    split_messages = describe_split_cells(table)
    for row_number in table.rows:
        cells = get_filled_cells(table, row_number)
        if is_total_row(cells):
            continue
        if split_message := split_messages.get(row_number):
            # Its cells may be in the wrong columns, so any other message would mislead.
            problems = [split_message]
        else:
            row, problems = parse_row(row_number, cells, decimal_separator)
            row.pack_size = get_pack_size(table, row_number)
            if row.name:
                first_row = parsed.rows_by_name_key.setdefault(get_name_key(row.name), row)
                if first_row is not row:
                    problems.append(f"{row.name} is also on row {first_row.number}.")
        if problems:
            parsed.errors.append(build_row_error(row_number, problems))
    return parsed


def build_row_error(row_number: int, problems: list[str]) -> RowError:
    return RowError(row=row_number, message="\n".join(problems))


def get_filled_cells(table: Table, row_number: int) -> dict[Column, Cell]:
    cells = table.rows[row_number]
    return {
        column: cells[index]
        for column, index in table.header.indexes.items()
        if index < len(cells) and str(cells[index]).casefold() not in BLANK_MARKERS
    }


def infer_decimal_separator(table: Table) -> str | None:
    """Return the separator that the table's unambiguous numbers agree on, if any."""
    texts = {
        cell
        for row_number in table.rows
        for column, cell in get_filled_cells(table, row_number).items()
        if column in DECIMAL_PLACES and isinstance(cell, str)
    }
    # A comma-separated file with no comma in any number can only have decimal points.
    if table.delimiter == "," and not any("," in text for text in texts):
        return "."
    separators = find_decimal_separators(texts)
    return separators.pop() if len(separators) == 1 else None


def is_total_row(cells: dict[Column, Cell]) -> bool:
    name = str(cells.get(Column.NAME, "")).casefold().rstrip(":")
    return name in TOTAL_ROW_NAMES and Column.UNIT not in cells


def get_pack_size(table: Table, row_number: int) -> str:
    index, cells = table.header.pack_size_index, table.rows[row_number]
    return "" if index is None or index >= len(cells) else quote_cell(cells[index])


def quote_cell(cell: Cell) -> str:
    return " ".join(str(cell)[:MAX_QUOTED_LENGTH].split())


def parse_row(
    row_number: int, cells: dict[Column, Cell], decimal_separator: str | None
) -> tuple[ParsedRow, list[str]]:
    """Return the row and a message for each problem. A missing or invalid name is empty."""
    problems = [] if Column.NAME in cells else ["The item's name is missing."]
    invalid_columns: list[Column] = []
    unit: Unit | None = None
    texts: dict[Column, str] = {}
    numbers: dict[Column, Decimal] = {}
    suffix_units = {} if Column.UNIT in cells else find_suffix_units(cells)
    # The unit precedes the numbers in `cells`, whatever the file's column order.
    for column, cell in cells.items():
        if cell == UNCALCULATED_FORMULA:
            invalid_columns.append(column)
            problems.append(
                f"{column} is a formula with no result. Open the file in Excel and save it again."
            )
            continue
        try:
            if cell in FORMULA_ERRORS:
                raise CellError("is a formula error.")
            if column is Column.UNIT:
                unit = parse_unit(str(cell))
            elif column in DECIMAL_PLACES:
                number_unit = suffix_units.get(column, unit)
                numbers[column] = parse_amount(column, cell, decimal_separator, number_unit)
            else:
                texts[column] = parse_text(str(cell))
        except CellError as error:
            invalid_columns.append(column)
            if not (isinstance(error, UnitMismatchError) and Column.UNIT in invalid_columns):
                problems.append(f"{column} “{quote_cell(cell)}” {error}")
    row = ParsedRow(
        number=row_number,
        name=texts.get(Column.NAME, ""),
        unit=unit,
        cost_per_unit=numbers.get(Column.COST_PER_UNIT),
        par=numbers.get(Column.PAR),
        on_hand=numbers.get(Column.ON_HAND),
        area=texts.get(Column.AREA),
        supplier=texts.get(Column.SUPPLIER),
        invalid_columns=tuple(invalid_columns),
        suffix_units=tuple(suffix_units.items()),
    )
    return row, problems


def find_suffix_units(cells: dict[Column, Cell]) -> dict[Column, Unit]:
    return {
        column: unit
        for column, cell in cells.items()
        if column in DECIMAL_PLACES and isinstance(cell, str) and (unit := find_suffix_unit(cell))
    }


def parse_text(cell: str) -> str:
    text = " ".join(cell.split())
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(f"is longer than {MAX_TEXT_LENGTH} characters.")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise CellError("contains a character that can't be saved.")
    # An export puts an apostrophe before text that a spreadsheet would run as a formula.
    return text[1:] if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES) else text


def parse_amount(
    column: Column, cell: Cell, decimal_separator: str | None, unit: Unit | None
) -> Decimal:
    value = (
        parse_number(cell, decimal_separator=decimal_separator, unit=unit)
        if isinstance(cell, str)
        else cell
    )
    if column in QUANTITY_COLUMNS and isinstance(cell, str) and strip_currency(cell) != cell:
        raise CellError("is money, not a quantity.")
    if abs(value) > NUMBER_LIMIT - 1:
        raise CellError("is too large.")
    # An export can show negative stock, which is ignored for an item that has movements.
    if value < 0 and column is not Column.ON_HAND:
        raise CellError("can't be negative.")
    return round_half_up(value, DECIMAL_PLACES[column])
