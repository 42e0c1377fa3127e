"""How runs, ranges and answers read in an inspection record."""

from decimal import Decimal

from shiftbell.checklists.items import ChecklistItem, ChecklistItemKind
from shiftbell.checklists.run_schemas import ChecklistAnswerRead, ChecklistRunRead


def format_number(number: Decimal) -> str:
    return f"{number.normalize():f}".replace("-", "−")


def format_measurement(number: Decimal, item: ChecklistItem) -> str:
    return f"{format_number(number)} {item.unit}".strip()


def describe_range(item: ChecklistItem) -> str:
    if item.min is not None and item.max is not None:
        return f"{format_number(item.min)} to {format_measurement(item.max, item)}"
    if item.min is not None:
        return f"at least {format_measurement(item.min, item)}"
    if item.max is not None:
        return f"at most {format_measurement(item.max, item)}"
    return ""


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
