"""The text of a reading and of an item's range."""

from decimal import Decimal

from shiftbell.checklists.items import ChecklistItem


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
