from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.approvals.models import ReviewStatus
from shiftbell.core.models import VenueRecord, inline_value
from shiftbell.core.queued_writes import QueuedWriteColumns


class PunchType(StrEnum):
    IN = "in"
    BREAK_START = "break_start"
    BREAK_END = "break_end"
    OUT = "out"


class PunchSource(StrEnum):
    SELF = "self"
    KIOSK = "kiosk"
    EDIT = "edit"


def build_partial_index(*column_names: str, where: str) -> Index:
    return Index(None, *column_names, postgresql_where=text(where))


class Punch(QueuedWriteColumns, VenueRecord):
    """Append-only: a review sets `review_status`, and removing the member erases `edit_reason`.

    A punch counts while a work session lists it.
    """

    __tablename__ = "punches"
    __table_args__ = (
        CheckConstraint("(source = 'edit') = (edit_reason IS NOT NULL)", name="edit_reason"),
        CheckConstraint("NOT is_void OR replaced_punch_id IS NOT NULL", name="is_void"),
        Index(None, "member_id", "work_date"),
        build_partial_index("venue_id", "member_id", where="review_status = 'pending'"),
        build_partial_index("shift_id", where="shift_id IS NOT NULL"),
        build_partial_index("request_id", where="request_id IS NOT NULL"),
        build_partial_index("replaced_punch_id", where="replaced_punch_id IS NOT NULL"),
        build_partial_index("edited_by", where="edited_by IS NOT NULL"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    type: Mapped[PunchType]
    source: Mapped[PunchSource]
    # Orders punches with equal `effective_at`.
    arrival_index: Mapped[int] = mapped_column(BigInteger, Identity())
    # The local date of the clock-in. It is stored so that a change of time zone moves nothing.
    work_date: Mapped[date]
    # Set on a clock-in only.
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id", ondelete="SET NULL"))
    is_early: Mapped[bool] = mapped_column(default=False)

    review_status: Mapped[ReviewStatus | None]
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("approval_requests.id", ondelete="SET NULL")
    )

    replaced_punch_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("punches.id", ondelete="CASCADE")
    )
    # True for an edit that removes `replaced_punch_id` and adds nothing.
    is_void: Mapped[bool] = mapped_column(default=False)
    edited_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    edit_reason: Mapped[str | None]

    @property
    def is_pending(self) -> bool:
        return self.review_status is ReviewStatus.PENDING

    @property
    def is_held(self) -> bool:
        """True while the punch waits outside the sequence. An early clock-in waits inside it."""
        return self.is_pending and not self.is_early

    @property
    def is_unscheduled(self) -> bool:
        return self.type is PunchType.IN and self.shift_id is None


IS_PENDING = Punch.review_status == inline_value(ReviewStatus.PENDING)
IS_HELD = IS_PENDING & ~Punch.is_early & (Punch.source != PunchSource.EDIT)


class WorkSession(VenueRecord):
    """One clock-in to its clock-out, derived from `punch_ids`. `id` is that of the clock-in."""

    __tablename__ = "work_sessions"
    __table_args__ = (
        CheckConstraint("clock_out_at >= clock_in_at", name="duration"),
        Index(None, "venue_id", "work_date"),
        Index(None, "member_id", "clock_in_at"),
        build_partial_index("venue_id", where="clock_out_at IS NULL"),
        build_partial_index("shift_id", where="shift_id IS NOT NULL"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id", ondelete="SET NULL"))
    work_date: Mapped[date]
    punch_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    clock_in_at: Mapped[datetime]
    clock_out_at: Mapped[datetime | None]
    # The start of the break under way.
    break_started_at: Mapped[datetime | None]
    break_minutes: Mapped[int]
    # None until the clock-out, and while an early clock-in waits for its decision.
    hours: Mapped[Decimal | None] = mapped_column(Numeric(4, 2))
    is_awaiting_override: Mapped[bool]
    is_synced_late: Mapped[bool]
    # The reason for the latest correction.
    edit_reason: Mapped[str | None]


class ApprovedWeek(VenueRecord):
    """Locks a member's punches for one week and freezes the terms that price them."""

    __tablename__ = "approved_weeks"
    __table_args__ = (
        UniqueConstraint("member_id", "week_start"),
        Index(None, "venue_id", "week_start"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    week_start: Mapped[date]
    # One rate for each day from `week_start`. Empty if the member had no rate.
    hourly_rates: Mapped[list[Decimal]] = mapped_column(ARRAY(Numeric(12, 4)))
    overtime_threshold_hours: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    approved_at: Mapped[datetime]
    approved_by: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
