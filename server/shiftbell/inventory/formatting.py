from decimal import Decimal

from shiftbell.inventory.models import Unit


def format_unit(unit: Unit) -> str:
    return "L" if unit is Unit.L else unit


def format_quantity(qty: Decimal, unit: Unit) -> str:
    """Return `qty` as users read it: "2.5 kg", "3 cases"."""
    unit_labels = {Unit.EACH: "", Unit.CASE: "case" if qty == 1 else "cases"}
    return f"{qty.normalize():f} {unit_labels.get(unit, format_unit(unit))}".rstrip()
