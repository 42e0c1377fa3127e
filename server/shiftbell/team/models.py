from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord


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
