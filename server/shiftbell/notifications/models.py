from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import Base, Record, VenueRecord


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
    FAULT = "fault"


class Notification(VenueRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at"),
        Index(None, "venue_id", "path"),
        Index("ix_notifications_unread", "member_id", postgresql_where=text("read_at IS NULL")),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # "{name}" in `title` or `body` stands for the current name of `subject_member_id`.
    title: Mapped[str]
    body: Mapped[str]
    # Shown in the inbox and left out of the push.
    private_detail: Mapped[str | None]
    subject_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    # The app route that a tap opens.
    path: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class MutedKind(Base):
    """A kind of notification that a user gets no push for. It still reaches their inbox."""

    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)


class PushToken(Record):
    """The push address of one signed-in device. It is deleted with the device's session."""

    __tablename__ = "push_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)


class PushTicket(Record):
    """A push that Expo accepted and whose receipt has not been read yet."""

    __tablename__ = "push_tickets"

    expo_ticket_id: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # No foreign keys: either row may be deleted while the push is being sent.
    push_token_id: Mapped[UUID]
    notification_id: Mapped[UUID]
    next_check_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
