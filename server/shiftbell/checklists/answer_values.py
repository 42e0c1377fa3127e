"""Validation of an answer's value against the kind of its item."""

from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from shiftbell.checklists.items import ChecklistItem, ChecklistItemKind
from shiftbell.checklists.run_schemas import ChecklistAnswerCreate
from shiftbell.core.errors import InvalidFieldError
from shiftbell.core.schemas import Quantity

QUANTITY_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(Quantity)
NUMBER_SYMBOLS = str.maketrans({",": ".", "−": "-"})


def build_value_columns(item: ChecklistItem, body: ChecklistAnswerCreate) -> dict[str, Any]:
    """Return the `ChecklistAnswer` columns that hold `body.value`, or raise InvalidFieldError."""
    if body.value in (None, "") or item.kind is ChecklistItemKind.PHOTO:
        return {}
    if item.kind is ChecklistItemKind.NUMBER:
        number = parse_number(str(body.value))
        return {"number": number, "out_of_range": item.is_out_of_range(number)}
    if item.kind is ChecklistItemKind.TICK and isinstance(body.value, bool):
        return {"is_ticked": body.value}
    if item.kind is ChecklistItemKind.TEXT and isinstance(body.value, str):
        return {"text": body.value}
    raise InvalidFieldError("value", "That answer doesn't fit this item.")


def parse_number(text: str) -> Decimal:
    try:
        return QUANTITY_ADAPTER.validate_python(text.translate(NUMBER_SYMBOLS))
    except ValidationError as error:
        message = "Enter a number with at most 9 digits and 3 decimals."
        raise InvalidFieldError("value", message) from error
