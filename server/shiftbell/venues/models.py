from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import Record, VenueRecord

FORMER_MEMBER_NAME = "Former member"


class VenueType(StrEnum):
    HOTEL = "hotel"
    RESTAURANT = "restaurant"
    BAR = "bar"
    CAFE = "cafe"
    OTHER = "other"


class Role(StrEnum):
    """Declared in ascending order of rights."""

    STAFF = "staff"
    SUPERVISOR = "supervisor"
    MANAGER = "manager"
    OWNER = "owner"

    def is_at_least(self, minimum_role: "Role") -> bool:
        return ROLE_RANKS[self] >= ROLE_RANKS[minimum_role]


ROLE_RANKS = {role: rank for rank, role in enumerate(Role)}


class Venue(Record):
    __tablename__ = "venues"
    __table_args__ = (CheckConstraint("week_start_day BETWEEN 0 AND 6", name="week_start_day"),)

    name: Mapped[str]
    type: Mapped[VenueType]
    timezone: Mapped[str]
    currency: Mapped[str]
    # 0 is Monday, as in `date.weekday`.
    week_start_day: Mapped[int] = mapped_column(default=0)
    overtime_threshold_hours: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    staff_can_manage_stock: Mapped[bool] = mapped_column(default=False)
    # The first approval of a timesheet fixes `week_start_day`, even if that week is reopened.
    first_approval_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class Department(VenueRecord):
    __tablename__ = "departments"
    __table_args__ = (Index(None, "venue_id"),)

    name: Mapped[str]
    color: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)


class Member(VenueRecord):
    """A person in one venue. The row outlives the account, so pay and safety records keep it."""

    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("venue_id", "user_id"),
        Index("uq_members_owner", "venue_id", unique=True, postgresql_where=text("role = 'owner'")),
    )

    # None for a member without an account, and after removal.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    department_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    payroll_id: Mapped[str | None]
    pin_hash: Mapped[str | None]
    replaced_pin_hash: Mapped[str | None]
    pin_failure_count: Mapped[int] = mapped_column(default=0)
    pin_locked_until: Mapped[datetime | None]
    active: Mapped[bool] = mapped_column(default=True)
    deactivated_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def has_pin(self) -> bool:
        return self.pin_hash is not None

    def is_pin_locked(self, now: datetime) -> bool:
        return self.pin_locked_until is not None and self.pin_locked_until > now
