"""The text of answers and outcomes in an inspection record."""

from decimal import Decimal

from shiftbell.checklists.formatting import format_measurement
from shiftbell.checklists.items import ChecklistItem, ChecklistItemKind
from shiftbell.checklists.run_schemas import ChecklistAnswerRead, ChecklistRunRead


def describe_value(item: ChecklistItem, answer: ChecklistAnswerRead | None) -> str:
    if answer is None:
        return "Not answered" if item.required else "Not answered (optional)"
    if item.kind is ChecklistItemKind.PHOTO:
        return "Photo taken" if answer.photo_id else "Photo removed"
    if isinstance(answer.value, bool):
        return "Done" if answer.value else "Unticked"
    if isinstance(answer.value, Decimal):
        return format_measurement(answer.value, item)
    return answer.value or "Cleared"


def describe_outcome(run: ChecklistRunRead) -> str:
    if run.completed_at:
        return "Done late" if run.is_completed_late else "Done"
    return "Missed" if run.is_missed else "Not finished"
