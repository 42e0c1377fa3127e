from decimal import Decimal

from shiftbell.core.csv_export import CsvFormat, encode_csv
from shiftbell.inventory.importing.columns import Column
from shiftbell.inventory.queries import list_items
from shiftbell.venues.context import VenueContext


def disambiguate_number(value: float) -> Decimal:
    """Avoid exactly 3 decimal places, which an import could not tell from a thousands group."""
    number = Decimal(str(value)).normalize()
    return number.quantize(Decimal("0.0001")) if number.as_tuple().exponent == -3 else number


async def export_items(context: VenueContext, csv_format: CsvFormat) -> bytes:
    rows = [
        (
            item.name,
            item.unit,
            disambiguate_number(item.cost_per_unit),
            disambiguate_number(item.par),
            disambiguate_number(item.on_hand),
            item.area,
            item.supplier,
        )
        for item in await list_items(context)
    ]
    return encode_csv(list(Column), rows, csv_format)
