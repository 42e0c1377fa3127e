"""CSV downloads that open correctly in spreadsheet programs."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from enum import StrEnum

CsvValue = str | int | Decimal | date | None

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


class CsvFormat(StrEnum):
    COMMA = "comma"
    # For locales whose decimal separator is a comma.
    SEMICOLON = "semicolon"


def encode_csv(
    header: Sequence[str],
    rows: Iterable[Sequence[CsvValue]],
    csv_format: CsvFormat = CsvFormat.COMMA,
) -> bytes:
    """Return UTF-8 with a byte order mark, which Excel needs to read accents."""
    buffer = io.StringIO()
    writer = csv.writer(buffer, delimiter=";" if csv_format is CsvFormat.SEMICOLON else ",")
    writer.writerow(header)
    writer.writerows([format_cell(value, csv_format) for value in row] for row in rows)
    return buffer.getvalue().encode("utf-8-sig")


def format_cell(value: CsvValue, csv_format: CsvFormat) -> str:
    if value is None:
        return ""
    if isinstance(value, Decimal):
        text = f"{value:f}"
        return text.replace(".", ",") if csv_format is CsvFormat.SEMICOLON else text
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return str(value)
