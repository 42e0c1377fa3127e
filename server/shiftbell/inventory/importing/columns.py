"""Recognizing the header row of a catalogue."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from functools import cached_property

from shiftbell.core.errors import InvalidInputError
from shiftbell.inventory.importing.qualifiers import find_heading_units, find_unknown_token
from shiftbell.inventory.importing.values import BRACKETED_TEXT_PATTERN, CURRENCY_SIGN_PATTERN
from shiftbell.inventory.models import Unit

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
        "product description, description"
    ),
    Column.UNIT: "unit, units, unit of measure, uom, measure, stock unit, count unit",
    Column.COST_PER_UNIT: (
        "cost per unit, unit cost, cost/unit, default unit cost, cost price, cost, "
        "price per unit, unit price, price/unit, purchase price, price"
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
QUANTITY_COLUMNS = (Column.PAR, Column.ON_HAND)
NUMBER_COLUMNS = (Column.COST_PER_UNIT, *QUANTITY_COLUMNS)

# These hold normalized headings.
UNIT_PRICE_HEADINGS = ("priceperunit", "unitprice", "priceunit")
PACK_SIZE_HEADINGS = ("packsize", "pack", "packqty", "casesize", "caseqty", "unitspercase")
NAME_OR_CODE_HEADINGS = ("item", "product", "stockitem")
DESCRIPTION_HEADINGS = ("itemdescription", "productdescription", "description")
TEXT_HEADINGS = ("notes", "note", "comments", "comment", "category", *DESCRIPTION_HEADINGS)

# A qualifier that gives a known heading another meaning, as in "Cost %" or "Stock (value)".
# A rate, as in "Cost (inc 20% VAT)", does not.
OTHER_MEANING_PATTERN = re.compile(
    r"(?<!\d)(?<!\d )%|[(\[]\s*(in )?(p|pence|cents|value|code|sku|id)\s*[)\]]", re.IGNORECASE
)
# These change the meaning of "Cost (total)" and "Item (no.)", but not of a quantity's heading.
COUNT_QUALIFIER_PATTERN = re.compile(r"[(\[]\s*(total|no\.?|number)\s*[)\]]", re.IGNORECASE)
ITEM_CODE_PATTERN = re.compile(r"[A-Z]*[-_.]?\d{3}[\dA-Z_.-]*")


def normalize_heading(heading: str) -> str:
    """Keep only the letters outside brackets: "Cost_per unit (£)" becomes "costperunit"."""
    folded_heading = unicodedata.normalize("NFKC", heading).casefold()
    # "Item #" heads a column of codes, not of names.
    folded_heading = re.sub(r"(item|product)\s*#", r"\1 number", folded_heading)
    return re.sub(r"[\W_]", "", BRACKETED_TEXT_PATTERN.sub("", folded_heading))


COLUMNS_BY_HEADING = {
    normalize_heading(heading): column
    for column, headings in HEADINGS.items()
    for heading in headings.split(", ")
}


@dataclass(frozen=True)
class Header:
    cells: list[str]
    indexes: dict[Column, int]
    # The units that a number column's heading states, as in "Cost (per case)" or "Par (kg/L)".
    units: dict[Column, set[Unit]]
    # Set only if the cost column's heading does not say that it is per unit.
    pack_size_index: int | None

    @property
    def ignored_headings(self) -> list[str]:
        used_indexes = self.indexes.values()
        return [cell for index, cell in enumerate(self.cells) if cell and index not in used_indexes]

    @cached_property
    def number_indexes(self) -> list[int]:
        return [index for column, index in self.indexes.items() if column in NUMBER_COLUMNS]

    @cached_property
    def text_indexes(self) -> set[int]:
        """Includes ignored columns whose heading implies text, such as "Notes"."""
        return {index for column, index in self.indexes.items() if column not in NUMBER_COLUMNS} | {
            index for index, cell in enumerate(self.cells) if parse_heading(cell) in TEXT_HEADINGS
        }

    @cached_property
    def unknown_tokens(self) -> dict[Column, str]:
        """The unrecognized part of each number column's qualifier, such as "bags"."""
        return {
            column: token
            for column, index in self.indexes.items()
            if column in NUMBER_COLUMNS
            and (
                token := find_unknown_token(
                    self.cells[index], is_cost=column is Column.COST_PER_UNIT
                )
            )
        }

    def get_heading(self, column: Column) -> str:
        return self.cells[self.indexes[column]]


def is_known_heading(cell: str) -> bool:
    return normalize_heading(cell[:MAX_HEADING_LENGTH]) in COLUMNS_BY_HEADING


def parse_heading(cell: str) -> str:
    """Return the normalized heading, or "" if a qualifier rules out the column that it names."""
    heading = normalize_heading(cell)
    is_quantity = COLUMNS_BY_HEADING.get(heading) in QUANTITY_COLUMNS
    column_pattern = CURRENCY_SIGN_PATTERN if is_quantity else COUNT_QUALIFIER_PATTERN
    return "" if OTHER_MEANING_PATTERN.search(cell) or column_pattern.search(cell) else heading


def find_heading_index(headings: list[str], candidates: Iterable[str]) -> int | None:
    return next((headings.index(heading) for heading in candidates if heading in headings), None)


def find_column_indexes(cells: Sequence[str]) -> dict[Column, int]:
    headings = [parse_heading(cell[:MAX_HEADING_LENGTH]) for cell in cells]
    indexes: dict[Column, int] = {}
    for heading, column in COLUMNS_BY_HEADING.items():
        if heading in headings:
            indexes.setdefault(column, headings.index(heading))
    return indexes


def is_header(cells: Sequence[str]) -> bool:
    """Return whether `cells` name the item column and at least one other."""
    indexes = find_column_indexes(cells)
    return Column.NAME in indexes and len(indexes) > 1


def parse_header(cells: Sequence[str]) -> Header | None:
    if not is_header(cells):
        return None
    cells = [cell[:MAX_HEADING_LENGTH] for cell in cells]
    headings = [parse_heading(cell) for cell in cells]
    indexes = find_column_indexes(cells)
    require_unambiguous_columns(cells, headings, indexes)
    units = {
        column: heading_units
        for column, index in indexes.items()
        if column in NUMBER_COLUMNS
        and (heading_units := find_heading_units(cells[index])) is not None
    }
    cost_index = indexes.get(Column.COST_PER_UNIT)
    is_cost_per_unit = (
        cost_index is None
        or Column.COST_PER_UNIT in units
        or "unit" in cells[cost_index].casefold()
    )
    pack_size_index = None if is_cost_per_unit else find_heading_index(headings, PACK_SIZE_HEADINGS)
    return Header(cells, indexes, units, pack_size_index)


def require_unambiguous_columns(
    cells: list[str], headings: list[str], indexes: dict[Column, int]
) -> None:
    for index in indexes.values():
        if headings.count(headings[index]) > 1:
            raise InvalidInputError(
                f"More than one column is headed “{cells[index]}”. Rename or remove one."
            )
    # Beside a quantity and a unit price, "Cost" is the line total on an invoice, but the purchase
    # price in a till's export.
    price_index = find_heading_index(headings, UNIT_PRICE_HEADINGS)
    if price_index is not None and Column.ON_HAND in indexes:
        cost_index = indexes[Column.COST_PER_UNIT]
        if headings[cost_index] == "cost":
            raise InvalidInputError(
                f"Either “{cells[cost_index]}” or “{cells[price_index]}” could be what you pay "
                "for one unit. Rename the right one “Cost per unit”."
            )


def replace_code_column(header: Header, names: Iterable[str]) -> Header:
    """Take the names from a description column if most of `names` are item codes."""
    headings = [parse_heading(cell) for cell in header.cells]
    description_index = find_heading_index(headings, DESCRIPTION_HEADINGS)
    name_heading = headings[header.indexes[Column.NAME]]
    if description_index is None or name_heading not in NAME_OR_CODE_HEADINGS:
        return header
    code_flags = [bool(ITEM_CODE_PATTERN.fullmatch(name)) for name in names if name]
    if sum(code_flags) * 2 <= len(code_flags):
        return header
    return replace(header, indexes=header.indexes | {Column.NAME: description_index})
