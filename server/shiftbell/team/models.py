from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord
from shiftbell.venues.models import Role


class MemberRate(VenueRecord):
    __tablename__ = "member_rates"
    __table_args__ = (
        UniqueConstraint("member_id", "effective_date"),
        CheckConstraint("hourly_rate >= 0", name="hourly_rate"),
        Index(None, "venue_id"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    effective_date: Mapped[date]
    hourly_rate: Mapped[Decimal] = mapped_column(Numeric(12, 4))


class Invite(VenueRecord):
    """A single-use code. Revoking it deletes the row."""

    __tablename__ = "invites"
    __table_args__ = (Index(None, "venue_id"),)

    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    department_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The existing member, without an account, whom the redeeming user becomes.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]
