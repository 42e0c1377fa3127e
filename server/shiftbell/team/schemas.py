import re
from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints, model_validator

from shiftbell.core.schemas import (
    ApiModel,
    EnteredNumber,
    LocalDate,
    Name,
    Number,
    RecordCreate,
    ShortText,
    reject_nul,
)
from shiftbell.venues.models import Role
from shiftbell.venues.schemas import MemberRead

MAX_INVITE_BATCH_SIZE = 50


def validate_pin(value: str) -> str:
    if not re.fullmatch("[0-9]{4}", value):
        raise ValueError("Enter 4 digits.")
    return value


def normalize_invite_code(value: str) -> str:
    return re.sub(r"[\s-]", "", reject_nul(value)).upper()


Pin = Annotated[str, AfterValidator(validate_pin)]
HourlyRate = Annotated[EnteredNumber, Field(ge=0, lt=10**8, decimal_places=4)]
DepartmentIds = Annotated[list[UUID], Field(max_length=200)]
InviteCode = Annotated[
    str, StringConstraints(min_length=1, max_length=64), AfterValidator(normalize_invite_code)
]


class TeamMemberRead(MemberRead):
    """The optional fields are present only in replies to managers."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    hourly_rate: Number | None = None
    payroll_id: str | None = None
    email: str | None = None
    is_pin_locked: bool | None = None


class MemberCreate(RecordCreate):
    """A member without an account, who clocks in on a kiosk."""

    display_name: Name
    role: Role = Role.STAFF
    department_ids: DepartmentIds = Field(default_factory=list)
    hourly_rate: HourlyRate | None = None
    payroll_id: ShortText | None = None
    pin: Pin | None = None


class MemberUpdate(ApiModel):
    """An omitted field is unchanged. Null clears `pin` and `payrollId`."""

    display_name: Name | None = None
    role: Role | None = None
    department_ids: DepartmentIds | None = None
    hourly_rate: HourlyRate | None = None
    rate_effective_date: LocalDate | None = None
    payroll_id: ShortText | None = None
    pin: Pin | None = None
    active: bool | None = None

    @model_validator(mode="after")
    def require_rate_with_date(self) -> Self:
        if self.rate_effective_date and self.hourly_rate is None:
            raise ValueError("Enter the rate that starts on that date.")
        return self


class MemberRateRead(ApiModel):
    id: UUID
    effective_date: date
    hourly_rate: Number


class ProfileUpdate(ApiModel):
    display_name: Name


class PinUpdate(ApiModel):
    pin: Pin | None


class InviteCreate(RecordCreate):
    role: Role
    department_ids: DepartmentIds = Field(default_factory=list)


class InviteBatchCreate(InviteCreate):
    count: int = Field(ge=1, le=MAX_INVITE_BATCH_SIZE)


class InviteRead(ApiModel):
    id: UUID
    venue_id: UUID
    code: str
    role: Role
    department_ids: list[UUID]
    member_id: UUID | None
    expires_at: datetime
    used_by: UUID | None


class InviteRedemption(ApiModel):
    code: InviteCode
