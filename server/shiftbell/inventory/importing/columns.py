"""Recognizing the header row of a catalogue."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from shiftbell.core.errors import InvalidInputError

MAX_HEADING_LENGTH = 120


class Column(StrEnum):
    """Each value is the column's heading in an export and in messages."""

    NAME = "Item"
    UNIT = "Unit"
    COST_PER_UNIT = "Cost per unit"
    PAR = "Par level"
    ON_HAND = "On hand"
    AREA = "Storage area"
    SUPPLIER = "Supplier"


# In order of preference, for a file that has more than one of a column's headings.
HEADINGS = {
    Column.NAME: (
        "item name, product name, name, item, product, ingredient, stock item, item description, "
        "description"
    ),
    Column.UNIT: "unit, units, unit of measure, uom, measure, stock unit, count unit",
    Column.COST_PER_UNIT: (
        "cost per unit, unit cost, cost/unit, cost price, cost, price per unit, unit price, "
        "price/unit, purchase price, price"
    ),
    Column.PAR: (
        "par level, par, par qty, par stock, minimum stock, min stock, reorder level, "
        "reorder point, minimum, min"
    ),
    Column.ON_HAND: (
        "on hand, opening stock, stock on hand, qty on hand, quantity on hand, current stock, "
        "in stock, stock, quantity, qty, count"
    ),
    Column.AREA: "storage area, area, storage location, location, storage",
    Column.SUPPLIER: "supplier, supplier name, vendor, vendor name",
}


def normalize_heading(heading: str) -> str:
    """Keep only the letters outside brackets: "Cost_per unit (£)" becomes "costperunit"."""
    folded_heading = unicodedata.normalize("NFKC", heading).casefold()
    # "Item #" heads a column of codes, not of names.
    folded_heading = re.sub(r"(item|product)\s*#", r"\1 number", folded_heading)
    return re.sub(r"\([^()]*\)|\[[^\[\]]*]|[\W_]", "", folded_heading)


COLUMNS_BY_HEADING = {
    normalize_heading(heading): column
    for column, headings in HEADINGS.items()
    for heading in headings.split(", ")
}


@dataclass(frozen=True)
class Header:
    indexes: dict[Column, int]
    ignored_headings: list[str]
    cell_count: int


def parse_header(cells: Sequence[str]) -> Header | None:
    """Return None unless `cells` name the item column and at least one other."""
    cells = [cell[:MAX_HEADING_LENGTH] for cell in cells]
    headings = [normalize_heading(cell) for cell in cells]
    indexes: dict[Column, int] = {}
    for heading, column in COLUMNS_BY_HEADING.items():
        if heading in headings:
            indexes.setdefault(column, headings.index(heading))
    if Column.NAME not in indexes or len(indexes) < 2:
        return None
    for index in indexes.values():
        if headings.count(headings[index]) > 1:
            raise InvalidInputError(
                f"More than one column is headed “{cells[index]}”. Rename or remove one."
            )
    ignored_headings = [
        cell for index, cell in enumerate(cells) if cell and index not in indexes.values()
    ]
    return Header(indexes, ignored_headings, len(cells))
