from datetime import date
from uuid import UUID

from pydantic import Field

from shiftbell.core.csv_export import CsvFormat
from shiftbell.core.schemas import ApiModel, DateRange, Number
from shiftbell.inventory.models import Unit, WasteReason


class DayTotal(ApiModel):
    date: date
    cost: Number


class ReasonTotal(ApiModel):
    reason: WasteReason
    cost: Number
    entry_count: int


class ItemTotal(ApiModel):
    item_id: UUID
    name: str
    unit: Unit
    qty: Number
    cost: Number


class WasteReport(ApiModel):
    total_cost: Number
    previous_total_cost: Number = Field(description="For as many days, just before the range.")
    by_day: list[DayTotal] = Field(description="Every date of the range, in order.")
    by_reason: list[ReasonTotal] = Field(description="By descending cost.")
    by_item: list[ItemTotal] = Field(description="By descending cost.")


class WasteEntryQuery(DateRange):
    reason: WasteReason | None = None
    item_id: UUID | None = None
    cursor: str | None = None


class WasteExportQuery(DateRange):
    csv_format: CsvFormat = CsvFormat.COMMA
