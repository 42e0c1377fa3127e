from typing import Annotated
from uuid import UUID

from pydantic import Field

from shiftbell.auth.schemas import IdentityProof
from shiftbell.core.schemas import ApiModel, EnteredNumber, Name
from shiftbell.venues.locales import CurrencyCode, TimeZoneName
from shiftbell.venues.models import VenueType

HOURS_PER_WEEK = 168

WeeklyHours = Annotated[EnteredNumber, Field(gt=0, le=HOURS_PER_WEEK, decimal_places=2)]


class VenueUpdate(ApiModel):
    """An absent field keeps its value. A null `overtime_threshold_hours` turns overtime off."""

    name: Name | None = None
    type: VenueType | None = None
    timezone: TimeZoneName | None = None
    currency: CurrencyCode | None = None
    week_start_day: Annotated[int, Field(ge=0, le=6)] | None = None
    overtime_threshold_hours: WeeklyHours | None = None
    staff_can_manage_stock: bool | None = None


class OwnershipTransfer(IdentityProof):
    member_id: UUID
