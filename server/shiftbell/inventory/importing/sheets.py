"""Reading a workbook's sheets as rows of the values that a spreadsheet program shows."""

import io
import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.cell import coordinate_to_tuple
from openpyxl.xml.functions import iterparse

# The value of a formula cell that has no cached result. No workbook can contain NUL.
UNCALCULATED_FORMULA = "\x00formula"
# Most sheets have neither element, and parsing a sheet again adds half to its reading time.
LAYOUT_TAG_PATTERN = re.compile(rb"[<:](?:mergeCell|f)[\s/>]")

Row = Sequence[object]


@dataclass
class SheetLayout:
    """What openpyxl's read-only mode omits. The outer keys are row numbers."""

    # The last row number of each merged range that starts in the row, by column index.
    merge_ends: dict[int, dict[int, int]] = field(default_factory=lambda: defaultdict(dict))
    uncalculated_indexes: dict[int, set[int]] = field(default_factory=lambda: defaultdict(set))


def iterate_sheets(
    content: bytes, max_column_count: int
) -> Iterator[tuple[str, Iterator[Row] | None]]:
    """Yield each sheet's name and rows. The rows of a hidden sheet are None."""
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True)
    reader.read()
    paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    for sheet in reader.wb.worksheets:
        if sheet.sheet_state != "visible":
            yield sheet.title, None
            continue
        # Some programs record a sheet's size wrongly, which would truncate it.
        sheet.reset_dimensions()
        layout = read_layout(reader.archive.read(paths[sheet.title]))
        rows = sheet.iter_rows(max_col=max_column_count, values_only=True)
        yield sheet.title, apply_layout(rows, layout)


def read_layout(sheet_xml: bytes) -> SheetLayout:
    layout = SheetLayout()
    if not LAYOUT_TAG_PATTERN.search(sheet_xml):
        return layout
    for _, element in iterparse(io.BytesIO(sheet_xml)):
        tag = element.tag.rpartition("}")[2]
        if tag == "mergeCell":
            first_cell, _, last_cell = element.attrib["ref"].partition(":")
            row_number, column_number = coordinate_to_tuple(first_cell)
            last_row_number, _ = coordinate_to_tuple(last_cell or first_cell)
            layout.merge_ends[row_number][column_number - 1] = last_row_number
        elif tag == "c" and element.find("{*}f") is not None and "r" in element.attrib:
            # A formula whose result is the empty string has the type "str".
            if not element.findtext("{*}v") and element.get("t") != "str":
                row_number, column_number = coordinate_to_tuple(element.attrib["r"])
                layout.uncalculated_indexes[row_number].add(column_number - 1)
        elif tag == "row":
            element.clear()
    return layout


def apply_layout(rows: Iterator[Row], layout: SheetLayout) -> Iterator[Row]:
    """Mark uncalculated formulas and repeat each merged value downwards, except in empty rows."""
    merges_by_index: dict[int, tuple[int, object]] = {}
    for row_number, row in enumerate(rows, start=1):
        values = list(row)
        if any(values):
            for index in layout.uncalculated_indexes.get(row_number, ()):
                if index < len(values):
                    values[index] = UNCALCULATED_FORMULA
            for index, (last_row_number, value) in merges_by_index.items():
                if row_number <= last_row_number:
                    values[index] = value
            for index, last_row_number in layout.merge_ends.get(row_number, {}).items():
                if index < len(values):
                    merges_by_index[index] = (last_row_number, values[index])
        yield strip_padding(values)


def strip_padding(values: Row) -> Row:
    """Drop the trailing None values with which openpyxl fills each row to `max_col`."""
    filled_indexes = (index for index, value in enumerate(values) if value is not None)
    return values[: max(filled_indexes, default=-1) + 1]
