"""Reading CSV text and xlsx workbooks into one table form."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from itertools import chain, islice
from zipfile import ZipFile

from charset_normalizer import from_bytes

from shiftbell.core.body_limit import MEGABYTE
from shiftbell.core.errors import ApiError, InvalidInputError, TooLargeError
from shiftbell.inventory.importing.columns import (
    Column,
    Header,
    is_known_heading,
    parse_header,
    replace_code_column,
)
from shiftbell.inventory.importing.errors import (
    MissingHeaderError,
    UnreadableFileError,
    UnreadableLineError,
)
from shiftbell.inventory.importing.sheet_selection import select_item_sheet
from shiftbell.inventory.importing.sheets import iterate_sheets

MAX_FILE_MEGABYTES = 5
MAX_UNZIPPED_MEGABYTES = 20
# openpyxl holds a whole row, or a whole style sheet, in memory at about 350 bytes an element.
MAX_XML_ELEMENT_COUNT = 400_000
MAX_ROW_COUNT = 10_000
MAX_ROW_COUNT_WITH_BLANKS = 100_000
MAX_COLUMN_COUNT = 100
MAX_ROWS_ABOVE_HEADER = 50
TOO_MANY_ROWS_MESSAGE = f"Import at most {MAX_ROW_COUNT:,} rows at a time."

DELIMITERS = ",;\t|"
SPREADSHEET_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
# Excel 97 or encrypted workbooks, PDF, and the HTML or XML that some programs save as ".xls".
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%pdf", b"<html", b"<!doctype", b"<?xml")

# A workbook's numeric cell is a Decimal, which has no separators to interpret.
Cell = str | Decimal
NumberedRow = tuple[int, list[Cell]]


@dataclass(frozen=True)
class Table:
    header: Header
    # The non-empty rows below the header, by their row number in a spreadsheet.
    rows: dict[int, list[Cell]]
    # None for a workbook.
    delimiter: str | None
    # None for text.
    sheet_name: str | None = None
    # The workbook's other sheets that are hidden or have content.
    ignored_sheets: list[str] = field(default_factory=list)


def read_file(content: bytes) -> Table:
    if len(content) > MAX_FILE_MEGABYTES * MEGABYTE:
        raise TooLargeError(f"That file is too large. The limit is {MAX_FILE_MEGABYTES} MB.")
    if content.lower().startswith(UNSUPPORTED_SIGNATURES):
        raise UnreadableFileError
    return read_workbook(content) if is_workbook(content) else read_text(decode_text(content))


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def decode_text(content: bytes) -> str:
    # With a one-byte sample that no score can reject, validity decides the encoding. The default
    # scoring of the text takes some short UTF-8 files for Windows-1252.
    text = from_bytes(
        content, cp_isolation=SPREADSHEET_ENCODINGS, steps=1, chunk_size=1, threshold=10
    ).best()
    if text is None:
        raise UnreadableFileError
    return str(text)


def read_text(text: str) -> Table:
    """The delimiter is the one under which a header row is found."""
    for delimiter in DELIMITERS:
        if table := find_table(iterate_filled_rows(split_rows(text, delimiter)), delimiter):
            require_closed_quotes(text, delimiter)
            return table
    raise MissingHeaderError


def split_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        yield from reader
    except csv.Error as error:
        raise UnreadableLineError(reader.line_num) from error


def require_closed_quotes(text: str, delimiter: str) -> None:
    """Refuse an unclosed quote, after which `csv.reader` puts the following rows in one cell.

    Only a row that spans lines is parsed strictly, because strict mode refuses `"Extra" virgin`.
    """
    # The added line makes an unclosed quote in the last row span lines too.
    lines = [*io.StringIO(strip_quote_padding(text, delimiter), newline=""), "\n"]
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    start_index = 0
    try:
        for _ in reader:
            row_lines = lines[start_index : reader.line_num]
            if len(row_lines) > 1:
                next(csv.reader(row_lines, reader.dialect, strict=True))
            start_index = reader.line_num
    except csv.Error as error:
        raise UnreadableLineError(start_index + 1) from error


def strip_quote_padding(text: str, delimiter: str) -> str:
    """Remove whitespace between a quote and the end of its cell, which strict mode refuses."""
    terminators = re.escape(f"{delimiter}\r\n")
    return re.sub(rf'"[^\S{terminators}]+(?=[{terminators}]|\Z)', '"', text)


def read_workbook(content: bytes) -> Table:
    try:
        require_workbook_size(content)
        if table := read_item_sheet(content):
            return table
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no error class of its own for a damaged workbook.
        raise UnreadableFileError from error
    raise MissingHeaderError


def read_item_sheet(content: bytes) -> Table | None:
    rows_by_sheet, top_rows_by_sheet, sheet_names = {}, {}, []
    for name, raw_rows in iterate_sheets(content, MAX_COLUMN_COUNT):
        rows = iterate_filled_rows(raw_rows or ())
        # The rows above the header, the header and one item.
        top_rows = list(islice(rows, MAX_ROWS_ABOVE_HEADER + 2))
        top_rows_by_sheet[name] = [[str(cell) for cell in cells] for _, cells in top_rows]
        rows_by_sheet[name] = chain(top_rows, rows)
        if top_rows or raw_rows is None:
            sheet_names.append(name)
    sheet_name = select_item_sheet(top_rows_by_sheet)
    table = find_table(rows_by_sheet[sheet_name], None)
    ignored_sheets = [name for name in sheet_names if name != sheet_name]
    return table and replace(table, sheet_name=sheet_name, ignored_sheets=ignored_sheets)


def require_workbook_size(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        entries = archive.infolist()
        if sum(entry.file_size for entry in entries) > MAX_UNZIPPED_MEGABYTES * MEGABYTE:
            raise TooLargeError(
                f"That workbook holds more than {MAX_UNZIPPED_MEGABYTES} MB. Save the items as CSV."
            )
        element_count = 0
        for entry in entries:
            with archive.open(entry) as file:
                part = file.read(entry.file_size)
            element_count += part.count(b"<") - part.count(b"</")
    if element_count > MAX_XML_ELEMENT_COUNT:
        raise TooLargeError("That workbook has too many cells. Save the items as CSV.")


def find_table(filled_rows: Iterator[NumberedRow], delimiter: str | None) -> Table | None:
    for _, header_cells in islice(filled_rows, MAX_ROWS_ABOVE_HEADER + 1):
        if header := parse_header([str(cell) for cell in header_cells]):
            data_rows = skip_repeated_headers(filled_rows, header)
            rows = dict(islice(data_rows, MAX_ROW_COUNT + 1))
            if len(rows) > MAX_ROW_COUNT:
                raise InvalidInputError(TOO_MANY_ROWS_MESSAGE)
            names = (get_name(cells, header) for cells in rows.values())
            return Table(replace_code_column(header, names), rows, delimiter)
    return None


def get_name(cells: list[Cell], header: Header) -> str:
    index = header.indexes[Column.NAME]
    return str(cells[index]) if index < len(cells) else ""


def skip_repeated_headers(rows: Iterable[NumberedRow], header: Header) -> Iterator[NumberedRow]:
    """Refuse a later header row with other columns, since its rows would be read by `header`."""
    for row_number, cells in rows:
        is_candidate = is_known_heading(get_name(cells, header))
        later_header = parse_header([str(cell) for cell in cells]) if is_candidate else None
        if later_header is None:
            yield row_number, cells
        elif (later_header.indexes, later_header.units) != (header.indexes, header.units):
            raise InvalidInputError(
                f"Row {row_number} has different column headings. "
                "Use one row of headings for the whole list."
            )


def iterate_filled_rows(raw_rows: Iterable[Sequence[object]]) -> Iterator[NumberedRow]:
    for row_number, values in enumerate(raw_rows, start=1):
        if row_number > MAX_ROW_COUNT_WITH_BLANKS:
            raise InvalidInputError(TOO_MANY_ROWS_MESSAGE)
        if not any(values):
            continue
        cells = [convert_cell(value) for value in values[:MAX_COLUMN_COUNT]]
        if any(cells):
            yield row_number, cells


def convert_cell(value: object) -> Cell:
    if value is None:
        return ""
    if type(value) in (int, float):
        return Decimal(str(value))
    if isinstance(value, date):
        return f"{value.day} {value:%b %Y}"
    return str(value).strip()
