from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator, with_config

from shiftbell.approvals.models import ReviewStatus
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.core.schemas import (
    ApiModel,
    EnteredNumber,
    Instant,
    Name,
    Note,
    Number,
    Quantity,
    RecordCreate,
    RowId,
    ShortText,
)
from shiftbell.inventory.models import MovementKind, Unit, WasteReason
from shiftbell.photos.schemas import PhotoReference

MAX_LINE_COUNT = 10_000

StockLevel = Annotated[Quantity, Field(ge=0)]
UnitCost = Annotated[EnteredNumber, Field(ge=0, lt=10**9, decimal_places=6)]
EnteredUnit = Annotated[
    Unit | None,
    Field(description="The unit in which the quantity was entered. It must still be the item's."),
]


class ItemCreate(RecordCreate):
    name: Name
    unit: Unit
    cost_per_unit: UnitCost
    par: StockLevel
    area: ShortText = ""
    supplier: ShortText = ""
    on_hand: StockLevel | None = Field(None, description="Opening stock, recorded as a movement.")


class ItemUpdate(ApiModel):
    name: Name | None = None
    unit: Unit | None = None
    cost_per_unit: UnitCost | None = None
    par: StockLevel | None = None
    area: ShortText | None = None
    supplier: ShortText | None = None
    archived: bool | None = None


# A list has thousands of items from typed columns, so this is a dataclass, which skips validation.
@with_config(ApiModel.model_config)
@dataclass
class ItemRead:
    id: RowId
    venue_id: RowId
    name: str
    unit: Unit
    cost_per_unit: float
    par: float
    on_hand: float
    area: str
    supplier: str
    archived: bool
    is_low_stock: bool


class DailyStockLevel(ApiModel):
    date: date
    on_hand: Number


@dataclass
class ItemDetail(ItemRead):
    has_movements: bool
    stock_levels: list[DailyStockLevel]


class MovementCreate(QueuedWrite):
    item_id: UUID
    kind: MovementKind
    qty: Quantity = Field(description="Positive, or signed for `count_adjust`.")
    unit: EnteredUnit = None
    reason: WasteReason | None = Field(None, validate_default=True)
    note: Note = ""
    photo_id: UUID | None = None
    answer_id: UUID | None = Field(None, description="The checklist answer that led to the waste.")
    is_confirmed: bool = Field(False, description="A manager's confirmation of waste above stock.")

    @field_validator("qty")
    @classmethod
    def validate_qty(cls, qty: Quantity, info: ValidationInfo) -> Quantity:
        if info.data.get("kind") is not MovementKind.COUNT_ADJUST and qty <= 0:
            raise ValueError("Enter more than 0.")
        if qty == 0:
            raise ValueError("An adjustment can't be 0.")
        return qty

    @field_validator("reason")
    @classmethod
    def validate_reason(
        cls, reason: WasteReason | None, info: ValidationInfo
    ) -> WasteReason | None:
        if info.data.get("kind") is not MovementKind.WASTE:
            return None
        if reason is None:
            raise ValueError("Choose a reason.")
        return reason


class MovementRead(PhotoReference):
    id: UUID
    item_id: UUID
    member_id: UUID
    kind: MovementKind
    qty: Number
    cost_at_time: Number
    cost: Number
    reason: WasteReason | None
    note: str
    answer_id: UUID | None
    count_id: UUID | None
    reverses_id: UUID | None
    is_opening_stock: bool
    is_reversed: bool
    is_synced_late: bool
    at: datetime
    device_at: datetime
    effective_at: datetime
    review_status: ReviewStatus | None = None


class MovementEntry(MovementRead):
    item_name: str
    unit: Unit
    member_name: str
    can_reverse: bool
    is_counted_after: bool = Field(
        description="The item was counted later, so a reversal leaves its stock unchanged."
    )


class DeliveryLine(ApiModel):
    item_id: UUID
    id: UUID = Field(description="Becomes the movement's id, so that a retry adds nothing.")
    qty: Annotated[Quantity, Field(gt=0)]
    unit: EnteredUnit = None
    cost_per_unit: UnitCost | None = Field(None, description="A new unit cost. Managers only.")


class DeliveryCreate(ApiModel):
    note: Note = ""
    lines: list[DeliveryLine] = Field(min_length=1, max_length=500)

    @model_validator(mode="after")
    def validate_line_ids(self) -> Self:
        if len({line.id for line in self.lines}) < len(self.lines):
            raise ValueError("A delivery line appears more than once.")
        return self


class CountLineCreate(ApiModel):
    item_id: UUID
    counted: StockLevel | None = Field(None, description="Null leaves the item's stock unchanged.")
    unit: EnteredUnit = None
    device_at: Instant


class CountCreate(ApiModel):
    id: UUID
    area: ShortText
    lines: list[CountLineCreate] = Field(max_length=MAX_LINE_COUNT)
    device_at: Instant | None = None
    sent_at: Instant | None = None
    device_id: UUID | None = None

    @field_validator("lines")
    @classmethod
    def validate_lines(cls, lines: list[CountLineCreate]) -> list[CountLineCreate]:
        if len({line.item_id for line in lines}) < len(lines):
            raise ValueError("An item appears more than once.")
        if all(line.counted is None for line in lines):
            raise ValueError("Count at least one item.")
        return lines


class CountLineRead(ApiModel):
    item_id: UUID
    item_name: str
    unit: Unit
    expected: Number
    counted: Number
    variance: Number
    variance_cost: Number
    counted_at: datetime


class CountSummary(ApiModel):
    id: UUID
    venue_id: UUID
    area: str
    member_name: str
    started_at: datetime
    completed_at: datetime
    line_count: int
    variance_cost: Number


class CountRead(CountSummary):
    lines: list[CountLineRead]
