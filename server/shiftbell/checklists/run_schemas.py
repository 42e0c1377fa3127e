import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import StrictBool, StrictFloat

from shiftbell.checklists.items import ChecklistItem
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.core.schemas import ApiModel, DateRange, Note, Number
from shiftbell.photos.schemas import PhotoReference


class ChecklistRunStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    OVERDUE = "overdue"


class ChecklistRunStart(QueuedWrite):
    """`id` becomes the id of the run, so that queued answers can refer to it."""

    template_id: UUID


class ChecklistAnswerCreate(QueuedWrite):
    """A photo item uses `photo_id` and ignores `value`. A null `value` clears any other item."""

    item_id: UUID
    value: StrictBool | StrictFloat | Note | None = None
    note: Note | None = None
    photo_id: UUID | None = None


class ChecklistAnswerRead(PhotoReference):
    id: UUID
    item_id: UUID
    # `str` precedes `Number`, whose serializer would also accept a text answer such as "007".
    value: bool | str | Number | None
    note: str
    out_of_range: bool
    member_id: UUID
    member_name: str
    effective_at: dt.datetime
    is_synced_late: bool


class ChecklistRunSummary(ApiModel):
    id: UUID
    template_id: UUID
    department_id: UUID
    name: str
    # The answer to a leading text item, such as a room number. Otherwise empty.
    subject: str
    date: dt.date
    due_at: dt.datetime
    status: ChecklistRunStatus
    # Overdue, and past the end of the local day after `date`.
    is_missed: bool
    item_count: int
    completed_item_count: int
    has_out_of_range_answer: bool
    completed_by: UUID | None
    completed_by_name: str | None
    completed_at: dt.datetime | None
    is_completed_late: bool


class ChecklistRunRead(ChecklistRunSummary):
    sop_id: UUID | None
    # None until the run is first opened.
    sop_version: int | None
    items: list[ChecklistItem]
    # The current answer of each answered item.
    answers: list[ChecklistAnswerRead]
    # Answers that a later one replaced, oldest first.
    earlier_answers: list[ChecklistAnswerRead]


class ChecklistOutcome(StrEnum):
    DONE = "done"
    LATE = "late"
    NOT_DONE = "not_done"
    FLAGGED = "flagged"


class ChecklistHistoryRange(DateRange):
    template_id: UUID | None = None


class ChecklistHistoryQuery(ChecklistHistoryRange):
    outcome: ChecklistOutcome | None = None
    cursor: str | None = None


class ChecklistHistoryTotals(ApiModel):
    run_count: int
    done_count: int
    late_count: int
    not_done_count: int
    flagged_count: int


class ChecklistReading(ApiModel):
    """The answer to a number item, with the item as its run recorded it."""

    id: UUID
    run_id: UUID
    run_name: str
    item_id: UUID
    label: str
    unit: str
    min: Number | None
    max: Number | None
    value: Number
    out_of_range: bool
    note: str
    member_name: str
    effective_at: dt.datetime
