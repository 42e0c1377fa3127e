from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord


class NotificationKind(StrEnum):
    ROSTER_CHANGE = "roster_change"
    SHIFT_REMINDER = "shift_reminder"
    SHIFT_COVER = "shift_cover"
    REQUEST = "request"
    CHECKLIST_OVERDUE = "checklist_overdue"
    READING_OUT_OF_RANGE = "reading_out_of_range"
    LOW_STOCK = "low_stock"
    SOP_UPDATE = "sop_update"
    POST = "post"


class Notification(VenueRecord):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "member_id", "created_at"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # "{name}" in `title` or `body` stands for the current name of `subject_member_id`.
    title: Mapped[str]
    body: Mapped[str]
    subject_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE")
    )
    # The app route that a tap opens.
    path: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
