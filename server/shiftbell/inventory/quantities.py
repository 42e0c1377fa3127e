from decimal import Decimal

from shiftbell.inventory.models import Unit


def format_quantity(qty: Decimal, unit: Unit) -> str:
    """Return `qty` as users read it: "2.5 kg", "3 cases"."""
    unit_label = "cases" if unit is Unit.CASE and qty != 1 else unit
    return f"{qty.normalize():f} {unit_label}"
