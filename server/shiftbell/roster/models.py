from datetime import date, datetime, time, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftbell.approvals.models import ApprovalRequest
from shiftbell.core.models import VenueRecord

MAX_SHIFT_DURATION = timedelta(hours=16)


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
        Index("ix_shifts_unreminded", "start", postgresql_where=text("reminded_at IS NULL")),
    )

    # None for an open shift.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id", ondelete="CASCADE"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    role_label: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.DRAFT)
    reminded_at: Mapped[datetime | None]


class ShiftOffer(VenueRecord):
    """A shift that its member offers to give away or swap. It is deleted once it is settled."""

    __tablename__ = "shift_offers"
    __table_args__ = (Index(None, "venue_id"),)

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id", ondelete="CASCADE"), unique=True)
    # The shift asked for in exchange. None when anyone in the department may take the shift.
    swap_shift_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("shifts.id", ondelete="CASCADE"), index=True
    )


class TimeOff(VenueRecord):
    """Whole days away. The status and the note are those of `request`."""

    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="dates"),
        Index(None, "venue_id", "end_date"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    start_date: Mapped[date]
    end_date: Mapped[date]
    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("approval_requests.id", ondelete="CASCADE"), unique=True
    )
    request: Mapped[ApprovalRequest] = relationship(lazy="joined", innerjoin=True)


class Unavailability(VenueRecord):
    """A weekly period in which a member cannot work."""

    __tablename__ = "unavailability"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
        Index(None, "venue_id"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    # 0 is Monday, as in `date.weekday`.
    weekday: Mapped[int]
    start_time: Mapped[time]
    # A time that is not after `start_time` is on the next day, so 00:00 to 00:00 is all day.
    end_time: Mapped[time]
