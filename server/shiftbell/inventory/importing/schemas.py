from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, with_config

from shiftbell.core.schemas import ApiModel, Number
from shiftbell.inventory.models import Unit


def reject_surrogates(text: str) -> str:
    """JSON can escape an unpaired surrogate, which UTF-8 cannot encode."""
    try:
        text.encode()
    except UnicodeEncodeError as error:
        raise ValueError("This contains a character that can't be saved.") from error
    return text


class PastedRows(ApiModel):
    text: Annotated[str, AfterValidator(reject_surrogates)]


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


# A result has up to 10,000 rows, and a dataclass takes a tenth of a model's memory.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class ImportedRow:
    """An item as it is after the import."""

    row: int
    action: ImportAction
    name: str
    unit: Unit
    cost_per_unit: Number
    par: Number
    area: str
    supplier: str
    opening_stock: Number | None


class RowError(ApiModel):
    row: int
    message: str


class ImportResult(ApiModel):
    """A dry run counts what the valid rows would do. Any row error makes a real run do nothing."""

    is_applied: bool
    created_count: int
    updated_count: int
    rows: list[ImportedRow]
    row_errors: list[RowError]
    ignored_columns: list[str]
    sheet_name: str | None
    ignored_sheets: list[str]
