from shiftbell.core.errors import RuleError
from shiftbell.inventory.formatting import format_quantity, format_unit
from shiftbell.inventory.models import Item, Unit


class WasteExceedsStockError(RuleError):
    code = "WASTE_EXCEEDS_STOCK"

    def __init__(self, item: Item) -> None:
        on_hand = format_quantity(item.on_hand, item.unit)
        super().__init__(
            f"That's more than the {on_hand} in stock. If it's right, log it again and confirm."
        )


class AlreadyReversedError(RuleError):
    code = "ALREADY_REVERSED"
    message = "That has already been undone."


class CountNotReversibleError(RuleError):
    code = "COUNT_NOT_REVERSIBLE"
    message = "A count can't be undone. Count the item again instead."


class DuplicateItemError(RuleError):
    code = "DUPLICATE_ITEM"

    def __init__(self, item: Item) -> None:
        message = (
            f"{item.name} is archived. Restore it, or use another name."
            if item.archived
            else f"There's already an item called {item.name}."
        )
        super().__init__(message, field_errors={"name": message})


class UnitChangedError(RuleError):
    code = "UNIT_CHANGED"

    def __init__(self, item: Item, entered_unit: Unit) -> None:
        super().__init__(
            f"The unit of {item.name} changed from {format_unit(entered_unit)} "
            f"to {format_unit(item.unit)}. Enter the quantity again."
        )


class UnitFixedError(RuleError):
    code = "UNIT_FIXED"
    message = "The unit can't change, because this item's stock history is recorded in it."


class WastePendingError(UnitFixedError):
    message = (
        "The unit can't change while waste of this item is waiting for a decision. "
        "Decide it under Requests first."
    )
