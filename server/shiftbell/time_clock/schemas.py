from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from shiftbell.approvals.models import ReviewStatus
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.core.schemas import ApiModel, Instant, Number, RecordCreate, RequiredNote
from shiftbell.time_clock.models import PunchSource, PunchType
from shiftbell.time_clock.sequence import ClockState

MAX_CHANGE_COUNT = 50


class PunchCreate(QueuedWrite):
    type: PunchType
    # Holds a clock-out for review instead of refusing it when the server has no clock-in.
    clocked_in_elsewhere: bool = False


class PunchChange(ApiModel):
    """Inserts a punch, replaces `punch_id`, or voids it if `effective_at` is absent."""

    type: PunchType
    punch_id: UUID | None = None
    effective_at: Instant | None = None

    @model_validator(mode="after")
    def validate_target(self) -> Self:
        if self.punch_id is None and self.effective_at is None:
            raise ValueError("Enter a time for the new punch.")
        return self


class PunchCorrection(RecordCreate):
    member_id: UUID
    reason: RequiredNote
    changes: list[PunchChange] = Field(min_length=1, max_length=MAX_CHANGE_COUNT)

    @model_validator(mode="after")
    def validate_distinct_punches(self) -> Self:
        punch_ids = self.list_punch_ids()
        if len(punch_ids) != len(set(punch_ids)):
            raise ValueError("Change each punch only once.")
        return self

    def list_punch_ids(self) -> list[UUID]:
        return [change.punch_id for change in self.changes if change.punch_id]


class PunchRead(ApiModel):
    id: UUID
    venue_id: UUID
    member_id: UUID
    shift_id: UUID | None
    type: PunchType
    source: PunchSource
    at: datetime
    device_at: datetime
    effective_at: datetime
    work_date: date
    sync_state: Literal["synced"] = "synced"
    is_unscheduled: bool
    is_early: bool
    is_synced_late: bool
    review_status: ReviewStatus | None
    request_id: UUID | None
    replaced_punch_id: UUID | None
    is_void: bool
    edited_by: UUID | None
    edit_reason: str | None


class UpcomingShift(ApiModel):
    id: UUID
    start: datetime
    end: datetime
    role_label: str
    department_name: str
    # Members of the same department whose shifts overlap this one.
    coworker_names: list[str]


class ClockStatus(ApiModel):
    state: ClockState
    # The last 24 hours and the work session before them, held punches included.
    punches: list[PunchRead]
    shifts: list[UpcomingShift]
    week_hours: Number


class OpenSession(ApiModel):
    """A work session with no clock-out."""

    id: UUID
    member_id: UUID
    display_name: str
    # Both are None when the member is unscheduled.
    role_label: str | None
    department_id: UUID | None
    work_date: date
    clock_in_at: datetime
    break_minutes: int
    break_started_at: datetime | None = Field(exclude=True)
    state: ClockState
    is_missing_clock_out: bool
    is_awaiting_override: bool
