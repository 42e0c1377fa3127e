from datetime import datetime
from uuid import UUID

from shiftbell.auth.schemas import SessionRead
from shiftbell.core.schemas import ApiModel, Name
from shiftbell.time_clock.sequence import ClockState
from shiftbell.venues.schemas import MembershipRead, VenueRead


class KioskCreate(ApiModel):
    name: Name


class KioskRead(ApiModel):
    id: UUID
    name: str
    created_at: datetime


class KioskEnrolment(ApiModel):
    token: str
    kiosk: KioskRead


class KioskMember(ApiModel):
    """What anyone standing at the kiosk may see of a member."""

    id: UUID
    display_name: str
    department_color: str | None
    has_pin: bool
    is_manager: bool
    state: ClockState
    clock_in_at: datetime | None


class KioskStatus(ApiModel):
    venue: VenueRead
    members: list[KioskMember]


class KioskOverride(ApiModel):
    punch_id: UUID


class KioskExit(SessionRead):
    membership: MembershipRead
