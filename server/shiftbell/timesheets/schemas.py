from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, with_config

from shiftbell.core.csv_export import CsvFormat
from shiftbell.core.schemas import ApiModel, DateRange, EnteredNumber, LocalDate, Number, RowId
from shiftbell.time_clock.schemas import PunchRead

MAX_APPROVAL_COUNT = 1000


class TimesheetStatus(StrEnum):
    OPEN = "open"
    APPROVED = "approved"


class TimesheetFlag(StrEnum):
    """Declared from the most to the least urgent."""

    MISSING_CLOCK_OUT = "missing_clock_out"
    PENDING_REQUEST = "pending_request"
    ON_SHIFT = "on_shift"
    RATE_MISSING = "rate_missing"
    UNSCHEDULED = "unscheduled"
    EDITED = "edited"
    SYNCED_LATE = "synced_late"


# A list or export has thousands of calculated rows, so they are dataclasses, which skip validation.
@with_config(ApiModel.model_config)
@dataclass
class WorkSessionRead:
    """`hourly_rate` and `cost` are None below manager, and when the member has no rate."""

    id: RowId
    work_date: date
    clock_in_at: datetime
    clock_out_at: datetime | None
    break_minutes: int
    hours: Number | None
    overtime_hours: Number
    hourly_rate: Number | None
    cost: Number | None
    shift_start: datetime | None
    shift_end: datetime | None
    department_id: RowId | None
    edit_reason: str | None
    flags: list[TimesheetFlag]


@with_config(ApiModel.model_config)
@dataclass
class TimesheetWeek:
    id: UUID
    member_id: RowId
    display_name: str
    week_start: date
    status: TimesheetStatus
    hours: Number
    regular_hours: Number
    overtime_hours: Number
    rostered_hours: Number
    break_minutes: int
    cost: Number | None
    flags: list[TimesheetFlag]
    is_ready_to_approve: bool
    work_session_count: int
    missed_shift_count: int


class PunchHistoryEntry(PunchRead):
    # None for a punch that does not count: replaced, voided, pending or declined.
    work_session_id: UUID | None = None
    edited_by_name: str | None = None
    # The time of `replaced_punch_id`, which can belong to another week.
    replaced_effective_at: datetime | None = None


class RosteredShift(ApiModel):
    id: UUID
    start: datetime
    end: datetime
    role_label: str


@dataclass
class MemberTimesheet(TimesheetWeek):
    work_sessions: list[WorkSessionRead]
    punches: list[PunchHistoryEntry]
    # Published shifts that have ended with no work session.
    missed_shifts: list[RosteredShift]
    can_correct: bool


class ReviewedTotals(ApiModel):
    """The totals that the manager saw. `cost` is compared only if it is sent."""

    member_id: UUID
    hours: EnteredNumber = Field(ge=0, lt=1000)
    cost: EnteredNumber | None = Field(default=None, ge=0, lt=10**12)


class TimesheetApproval(ApiModel):
    week_start: LocalDate
    timesheets: list[ReviewedTotals] = Field(min_length=1, max_length=MAX_APPROVAL_COUNT)


class TimesheetReopening(ApiModel):
    week_start: LocalDate
    member_id: UUID


class ExportGrouping(StrEnum):
    WORK_SESSION = "work_session"
    MEMBER = "member"


class TimesheetExportQuery(DateRange):
    group_by: ExportGrouping = ExportGrouping.WORK_SESSION
    csv_format: CsvFormat = CsvFormat.COMMA
