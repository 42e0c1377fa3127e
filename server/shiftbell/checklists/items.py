"""A checklist's items, and the rules that relate answers to them."""

from collections.abc import Iterable
from decimal import Decimal
from enum import StrEnum
from typing import Any, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from shiftbell.checklists.models import ChecklistAnswer
from shiftbell.core.schemas import ApiModel, Name, Quantity, ShortText

MAX_SUBJECT_LENGTH = 120


class ChecklistItemKind(StrEnum):
    TICK = "tick"
    NUMBER = "number"
    TEXT = "text"
    PHOTO = "photo"


class ChecklistItem(ApiModel):
    """`min`, `max` and `unit` apply to a number item only."""

    id: UUID = Field(default_factory=uuid4)
    label: Name
    kind: ChecklistItemKind
    min: Quantity | None = None
    max: Quantity | None = None
    unit: ShortText = ""
    required: bool = True

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.kind is not ChecklistItemKind.NUMBER:
            self.min, self.max, self.unit = None, None, ""
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError("The lowest value can't be above the highest.")
        return self

    def is_out_of_range(self, number: Decimal) -> bool:
        is_below = self.min is not None and number < self.min
        return is_below or (self.max is not None and number > self.max)

    def accepts_answers_to(self, version: Self) -> bool:
        """True if `kind` and `unit` match those of `version`. A blank `unit` matches any."""
        is_same_unit = self.unit == version.unit or not (self.unit and version.unit)
        return self.kind is version.kind and is_same_unit


def parse_items(stored_items: list[dict[str, Any]]) -> list[ChecklistItem]:
    return [ChecklistItem.model_validate(item) for item in stored_items]


def serialize_items(items: Iterable[ChecklistItem]) -> list[dict[str, Any]]:
    return [item.model_dump(mode="json") for item in items]


def find_item(stored_items: list[dict[str, Any]], item_id: UUID) -> ChecklistItem | None:
    stored_id = str(item_id)
    matches = (item for item in stored_items if item["id"] == stored_id)
    return next((ChecklistItem.model_validate(item) for item in matches), None)


def sort_answers(answers: Iterable[ChecklistAnswer]) -> list[ChecklistAnswer]:
    return sorted(answers, key=lambda answer: (answer.effective_at, answer.arrival_index))


def get_current_answers(answers: Iterable[ChecklistAnswer]) -> dict[UUID, ChecklistAnswer]:
    """Return the latest answer by item id: the last write wins."""
    return {answer.item_id: answer for answer in sort_answers(answers)}


def list_incomplete_items(
    items: list[ChecklistItem], answers: Iterable[ChecklistAnswer]
) -> list[ChecklistItem]:
    current_answers = get_current_answers(answers)
    return [item for item in items if not is_item_complete(item, current_answers.get(item.id))]


def list_missing_items(
    items: list[ChecklistItem], answers: Iterable[ChecklistAnswer]
) -> list[ChecklistItem]:
    """Return the incomplete items that block a submission."""
    return [item for item in list_incomplete_items(items, answers) if item.required]


def get_subject(items: list[ChecklistItem], answers: Iterable[ChecklistAnswer]) -> str:
    """Return the answer to a leading text item, such as a room number, which identifies a run."""
    answer = get_current_answers(answers).get(items[0].id)
    return answer.text[:MAX_SUBJECT_LENGTH] if answer and answer.text else ""


def is_item_complete(item: ChecklistItem, answer: ChecklistAnswer | None) -> bool:
    if answer is None:
        return False
    if item.kind is ChecklistItemKind.PHOTO:
        return answer.photo_id is not None
    return answer.value is not None and answer.value is not False
