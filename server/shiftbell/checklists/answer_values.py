"""Validation of an answer's value against the kind and the range of its item."""

from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from shiftbell.checklists.earlier_items import list_earlier_versions
from shiftbell.checklists.errors import NoteRequiredError
from shiftbell.checklists.formatting import describe_range
from shiftbell.checklists.items import ChecklistItem, ChecklistItemKind
from shiftbell.checklists.models import ChecklistAnswer, ChecklistRun
from shiftbell.checklists.run_schemas import ChecklistAnswerCreate
from shiftbell.core.errors import InvalidFieldError
from shiftbell.core.schemas import Quantity
from shiftbell.venues.context import VenueContext

QUANTITY_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(Quantity)
NUMBER_SYMBOLS = str.maketrans({",": ".", "−": "-"})
NARROWED_RANGE_NOTE = "No note was asked for: the device still showed an earlier range."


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


async def apply_cached_range(
    context: VenueContext, run: ChecklistRun, answer: ChecklistAnswer
) -> None:
    """Flag a reading that is outside either the range in `run` or the one its device had cached.

    The app sends a note exactly when a reading is outside the range that it shows. So the ranges
    can differ only if `answer.note` and `answer.out_of_range` disagree.
    """
    number = answer.number
    if number is None or answer.out_of_range == bool(answer.note):
        return
    versions = await list_earlier_versions(context, run, answer.item_id)
    if answer.out_of_range:
        if all(version.is_out_of_range(number) for version in versions):
            raise NoteRequiredError
        answer.note = NARROWED_RANGE_NOTE
    elif exceeded_versions := [version for version in versions if version.is_out_of_range(number)]:
        answer.out_of_range = True
        answer.note += f" (The allowed range was {describe_range(exceeded_versions[0])}.)"
