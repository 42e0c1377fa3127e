from datetime import datetime
from enum import StrEnum
from uuid import UUID

from shiftbell.checklists.run_schemas import ChecklistHistoryRange
from shiftbell.core.csv_export import CsvFormat
from shiftbell.core.schemas import ApiModel, Number


class RosterWarningKind(StrEnum):
    """Declared in descending order of importance."""

    TIME_OFF = "time_off"
    TIME_OFF_REQUESTED = "time_off_requested"
    UNAVAILABLE = "unavailable"
    SHORT_REST = "short_rest"
    OVERTIME = "overtime"
    UNSTAFFED_CHECKLIST = "unstaffed_checklist"


class RosterWarning(ApiModel):
    kind: RosterWarningKind
    # The start of the shift concerned, or the checklist's due time.
    at: datetime
    department_id: UUID
    member_id: UUID | None = None
    shift_id: UUID | None = None
    # The rest before the shift, or the week's total.
    hours: Number | None = None
    checklist_name: str | None = None


class InspectionCsvQuery(ChecklistHistoryRange):
    csv_format: CsvFormat = CsvFormat.COMMA
