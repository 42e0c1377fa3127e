from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord


class ShiftStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class Shift(VenueRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint(
            """"end" > start AND "end" - start <= interval '16 hours'""", name="duration"
        ),
        ExcludeConstraint(
            ("member_id", "="),
            (text('tstzrange(start, "end")'), "&&"),
            where=text("status != 'cancelled'"),
            name="ex_shifts_overlap",
        ),
        Index(None, "venue_id", "start"),
        Index(None, "member_id", "start"),
    )

    # None for an open shift.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id", ondelete="CASCADE"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    role_label: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.DRAFT)
