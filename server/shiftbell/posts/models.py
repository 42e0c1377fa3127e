from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import Base, VenueRecord


class PostKind(StrEnum):
    ANNOUNCEMENT = "announcement"
    HANDOVER = "handover"
    FAULT = "fault"


class Post(VenueRecord):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint("kind = 'announcement' OR NOT is_pinned", name="pinned_kind"),
        CheckConstraint("kind = 'fault' OR fixed_at IS NULL", name="fixed_kind"),
        CheckConstraint("kind <> 'handover' OR department_id IS NOT NULL", name="handover"),
        Index(None, "venue_id", "created_at"),
        Index("ix_posts_pinned", "venue_id", postgresql_where=text("is_pinned")),
        Index(None, "venue_id", "kind", "fixed_at", "created_at"),
    )

    kind: Mapped[PostKind]
    # None addresses the whole venue.
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="CASCADE")
    )
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]
    photo_id: Mapped[UUID | None]
    is_pinned: Mapped[bool] = mapped_column(default=False)
    fixed_at: Mapped[datetime | None]
    fixed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]

    @property
    def app_path(self) -> str:
        return f"/noticeboard/{self.id}"


class PostComment(VenueRecord):
    __tablename__ = "post_comments"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    body: Mapped[str]
    created_at: Mapped[datetime]


class PostReadReceipt(Base):
    __tablename__ = "post_read_receipts"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    read_at: Mapped[datetime]
