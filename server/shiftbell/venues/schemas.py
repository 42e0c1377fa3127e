from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from shiftbell.core.schemas import ApiModel, Name, Number, RecordCreate
from shiftbell.venues.locales import CurrencyCode, TimeZoneName
from shiftbell.venues.models import Role, VenueType

Color = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")]


class VenueCreate(RecordCreate):
    name: Name
    type: VenueType
    timezone: TimeZoneName
    currency: CurrencyCode


class VenueRead(ApiModel):
    id: UUID
    name: str
    type: VenueType
    timezone: str
    currency: str
    week_start_day: int
    overtime_threshold_hours: Number | None
    staff_can_manage_stock: bool
    created_at: datetime


class MemberRead(ApiModel):
    """What every colleague may see of a member."""

    id: UUID
    venue_id: UUID
    user_id: UUID | None
    display_name: str
    role: Role
    department_ids: list[UUID]
    has_pin: bool
    active: bool


class MembershipRead(ApiModel):
    venue: VenueRead
    member: MemberRead


class DepartmentCreate(RecordCreate):
    name: Name
    color: Color


class DepartmentUpdate(ApiModel):
    name: Name | None = None
    color: Color | None = None
    archived: bool | None = None


class DepartmentRead(ApiModel):
    id: UUID
    venue_id: UUID
    name: str
    color: str
    archived: bool
