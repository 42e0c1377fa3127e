from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import Base, VenueRecord
from shiftbell.core.queued_writes import QueuedWriteColumns

QUANTITY_TYPE = Numeric(20, 3)
UNIT_COST_TYPE = Numeric(15, 6)


class Unit(StrEnum):
    KG = "kg"
    G = "g"
    L = "l"
    ML = "ml"
    EACH = "each"
    CASE = "case"


class MovementKind(StrEnum):
    RECEIVE = "receive"
    WASTE = "waste"
    COUNT_ADJUST = "count_adjust"


class WasteReason(StrEnum):
    SPOILED = "spoiled"
    OVERPRODUCED = "overproduced"
    DROPPED = "dropped"
    EXPIRED = "expired"
    RETURNED = "returned"
    OTHER = "other"


class Item(VenueRecord):
    __tablename__ = "items"
    __table_args__ = (
        UniqueConstraint("venue_id", "name_key"),
        CheckConstraint("cost_per_unit >= 0 AND par >= 0", name="non_negative"),
    )

    name: Mapped[str]
    # The case-folded name, which identifies the item in an import.
    name_key: Mapped[str]
    unit: Mapped[Unit]
    cost_per_unit: Mapped[Decimal] = mapped_column(UNIT_COST_TYPE)
    par: Mapped[Decimal] = mapped_column(QUANTITY_TYPE)
    # The sum of the item's movements. It changes only while this row is locked.
    on_hand: Mapped[Decimal] = mapped_column(QUANTITY_TYPE, default=Decimal(0))
    area: Mapped[str] = mapped_column(default="")
    supplier: Mapped[str] = mapped_column(default="")
    archived: Mapped[bool] = mapped_column(default=False)
    # A movement dated after both of these needs no look-up of past costs or counts.
    cost_changed_at: Mapped[datetime | None]
    last_counted_at: Mapped[datetime | None]

    @property
    def is_low_stock(self) -> bool:
        return self.on_hand < self.par


class PastItemCost(Base):
    """A unit cost that applied until `replaced_at`."""

    __tablename__ = "past_item_costs"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True
    )
    replaced_at: Mapped[datetime] = mapped_column(primary_key=True)
    cost_per_unit: Mapped[Decimal] = mapped_column(UNIT_COST_TYPE)


class StockCount(VenueRecord):
    __tablename__ = "stock_counts"
    __table_args__ = (Index(None, "venue_id", "completed_at"),)

    area: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    started_at: Mapped[datetime]
    completed_at: Mapped[datetime]


class StockCountLine(Base):
    __tablename__ = "stock_count_lines"
    __table_args__ = (Index(None, "item_id", "counted_at"),)

    count_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_counts.id", ondelete="CASCADE"), primary_key=True
    )
    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True
    )
    # The stock at `counted_at`, including movements that synced after the count.
    expected: Mapped[Decimal] = mapped_column(QUANTITY_TYPE)
    counted: Mapped[Decimal] = mapped_column(QUANTITY_TYPE)
    cost_at_time: Mapped[Decimal] = mapped_column(UNIT_COST_TYPE)
    counted_at: Mapped[datetime]
    # These order the line among its device's entries. Both are null before revision 0006.
    device_id: Mapped[UUID | None]
    device_at: Mapped[datetime | None]


class StockMovement(QueuedWriteColumns, VenueRecord):
    """An entry of the stock ledger. A mistake is undone by a second, opposite movement."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        CheckConstraint("qty <> 0", name="non_zero_qty"),
        CheckConstraint("(kind = 'waste') = (reason IS NOT NULL)", name="waste_reason"),
        Index(None, "item_id", "effective_at"),
        Index(None, "venue_id", "kind", "effective_at"),
        Index(None, "count_id", postgresql_where=text("count_id IS NOT NULL")),
        Index(None, "answer_id", postgresql_where=text("answer_id IS NOT NULL")),
    )

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[MovementKind]
    # Signed: waste is negative.
    qty: Mapped[Decimal] = mapped_column(QUANTITY_TYPE)
    # The item's unit cost at `effective_at`.
    cost_at_time: Mapped[Decimal] = mapped_column(UNIT_COST_TYPE)
    # abs(qty) × cost_at_time, rounded to the currency's minor unit.
    cost: Mapped[Decimal]
    reason: Mapped[WasteReason | None]
    note: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None]
    # The out-of-range checklist answer that led to this waste.
    answer_id: Mapped[UUID | None]
    count_id: Mapped[UUID | None] = mapped_column(ForeignKey("stock_counts.id", ondelete="CASCADE"))
    is_opening_stock: Mapped[bool] = mapped_column(default=False)
    # The movement that this one undoes.
    reverses_id: Mapped[UUID | None]
    # True on both a reversed movement and its reversal. Totals exclude the pair.
    is_reversed: Mapped[bool] = mapped_column(default=False)

    @property
    def is_synced_late(self) -> bool:
        """A reversal has its original's `effective_at`, so its delay changes no figure."""
        return self.reverses_id is None and super().is_synced_late
