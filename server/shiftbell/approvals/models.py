from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord

# The key in `payload` of the summary for `other_member_id`. Older requests have none.
OTHER_SUMMARY_KEY = "other_summary"


class ApprovalKind(StrEnum):
    EARLY_CLOCK_IN = "early_clock_in"
    PUNCH_CORRECTION = "punch_correction"
    LATE_PUNCH = "late_punch"
    WASTE_ABOVE_STOCK = "waste_above_stock"
    TIME_OFF = "time_off"
    SHIFT_CLAIM = "shift_claim"
    SHIFT_SWAP = "shift_swap"


class ReviewStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class ApprovalRequest(VenueRecord):
    """A write that waits for a decision. The feature that raised it applies the decision."""

    __tablename__ = "approval_requests"
    __table_args__ = (
        Index(None, "venue_id", "created_at"),
        Index(None, "member_id", "created_at"),
        Index(
            "ix_approval_requests_pending", "venue_id", postgresql_where=text("status = 'pending'")
        ),
    )

    kind: Mapped[ApprovalKind]
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.PENDING)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    # Supervisors of this department may decide as well as managers.
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="CASCADE")
    )
    # The punch, shift, item or time off that the request is about.
    subject_id: Mapped[UUID] = mapped_column(index=True)
    # For a punch request, a date in the timesheet that it would change.
    work_date: Mapped[date | None]
    # What is asked, in users' words, with no pay. "{name}" stands for `other_member_id`.
    summary: Mapped[str]
    other_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE")
    )
    note: Mapped[str] = mapped_column(default="")
    # What the raising feature needs to apply an approval. `ApprovalRequestRead` omits it.
    payload: Mapped[dict[str, Any]] = mapped_column(default=dict)
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    decision_note: Mapped[str] = mapped_column(default="")
