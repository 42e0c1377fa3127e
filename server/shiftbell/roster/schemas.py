from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import AfterValidator, Field, PlainSerializer

from shiftbell.approvals.models import ReviewStatus
from shiftbell.core.schemas import (
    ApiModel,
    DateRange,
    Instant,
    LocalDate,
    Note,
    Number,
    RecordCreate,
    ShortText,
)
from shiftbell.roster.models import ShiftStatus

MAX_BATCH_SIZE = 100
MAX_UNAVAILABLE_PERIODS = 28


def truncate_to_minute(value: time) -> time:
    return time(value.hour, value.minute)


def format_clock_time(value: time) -> str:
    return f"{value:%H:%M}"


ClockTime = Annotated[
    time, AfterValidator(truncate_to_minute), PlainSerializer(format_clock_time, when_used="json")
]


class ShiftCreate(RecordCreate):
    # None creates an open shift.
    member_id: UUID | None
    department_id: UUID
    start: Instant
    end: Instant
    role_label: ShortText = ""
    note: Note = ""


class ShiftBatchCreate(ApiModel):
    shifts: list[ShiftCreate] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ShiftUpdate(ApiModel):
    """An omitted field keeps its value. A null `memberId` makes the shift an open one."""

    member_id: UUID | None = None
    department_id: UUID | None = None
    start: Instant | None = None
    end: Instant | None = None
    role_label: ShortText | None = None
    note: Note | None = None


class ShiftRead(ApiModel):
    id: UUID
    venue_id: UUID
    member_id: UUID | None
    department_id: UUID
    start: datetime
    end: datetime
    # The venue's date at `start`.
    date: date
    hours: Number
    role_label: str
    note: str
    status: ShiftStatus


class RosterRange(DateRange):
    department_id: UUID | None = None


RosterRangeQuery = Annotated[RosterRange, Query()]


class ShiftPreset(ApiModel):
    department_id: UUID
    start_time: ClockTime
    end_time: ClockTime
    role_label: str


class WeekCopy(ApiModel):
    source_week_start: LocalDate
    target_week_start: LocalDate
    department_id: UUID | None = None


class SkipReason(StrEnum):
    OVERLAP = "overlap"
    ALREADY_COPIED = "already_copied"
    TIME_OFF = "time_off"
    INACTIVE_MEMBER = "inactive_member"
    ARCHIVED_DEPARTMENT = "archived_department"
    CLOCK_CHANGE = "clock_change"


class SkippedShift(ApiModel):
    member_id: UUID | None
    start: datetime
    end: datetime
    reason: SkipReason


class WeekCopyReport(ApiModel):
    created_count: int
    skipped: list[SkippedShift]


class DailyCost(ApiModel):
    date: date
    cost: Number


class PlannedCost(ApiModel):
    total_cost: Number
    by_day: list[DailyCost]
    # Their shifts are left out of the costs.
    member_ids_without_rate: list[UUID]


class TimeOffCreate(DateRange, RecordCreate):
    # A manager may record time off for another member.
    member_id: UUID | None = None
    note: Note = ""


class TimeOffRead(ApiModel):
    id: UUID
    member_id: UUID
    start_date: date
    end_date: date
    review_status: ReviewStatus
    # Both notes are empty unless the reader is the member or a manager.
    note: str
    decision_note: str


class UnavailablePeriod(ApiModel):
    """`weekday` 0 is Monday. An `endTime` that is not after `startTime` is on the next day."""

    weekday: int = Field(ge=0, le=6)
    start_time: ClockTime
    end_time: ClockTime


class UnavailabilityUpdate(ApiModel):
    periods: list[UnavailablePeriod] = Field(max_length=MAX_UNAVAILABLE_PERIODS)


class UnavailabilityRead(UnavailablePeriod):
    member_id: UUID


class ShiftOfferCreate(ApiModel):
    """Without `swapShiftId` the shift is offered to its whole department."""

    swap_shift_id: UUID | None = None


class ShiftCover(ApiModel):
    """An upcoming shift that is open, offered or proposed for a swap."""

    shift: ShiftRead
    swap_shift: ShiftRead | None
    # The member whose claim waits for approval.
    claimant_id: UUID | None
    can_claim: bool


class ShiftClaimRead(ApiModel):
    request_id: UUID
    review_status: ReviewStatus
