import datetime as dt
from uuid import UUID

from shiftbell.approvals.schemas import ApprovalRequestRead
from shiftbell.checklists.run_schemas import ChecklistReading, ChecklistRunSummary
from shiftbell.core.schemas import ApiModel, Number
from shiftbell.posts.schemas import PostRead
from shiftbell.roster.schemas import ShiftRead
from shiftbell.time_clock.schemas import OpenSession


class SetupProgress(ApiModel):
    has_departments: bool
    has_team: bool
    has_items: bool
    has_checklists: bool
    has_shifts: bool


class ChecklistProgress(ApiModel):
    run_count: int
    done_count: int
    # None when no checklist is due today.
    completion_percent: int | None
    # When the next unfinished run becomes overdue.
    next_due_at: dt.datetime | None


class StockSummary(ApiModel):
    low_stock_count: int
    # The first few, furthest below par first.
    low_stock_names: list[str]
    waste_cost_today: Number
    waste_cost_this_week: Number


class LabourCost(ApiModel):
    worked: Number
    rostered: Number
    # True when someone rostered or working today has no rate, so both figures are too low.
    is_rate_missing: bool


class Labour(ApiModel):
    worked_hours: Number
    rostered_hours: Number
    # None for supervisors.
    cost: LabourCost | None


class LateShift(ApiModel):
    shift_id: UUID
    member_id: UUID
    display_name: str
    role_label: str
    start: dt.datetime


class Attention(ApiModel):
    """What needs someone to act, in descending order of urgency."""

    out_of_range_readings: list[ChecklistReading]
    overdue_runs: list[ChecklistRunSummary]
    late_shifts: list[LateShift]
    requests: list[ApprovalRequestRead]
    missing_clock_outs: list[OpenSession]
    open_faults: list[PostRead]


class Overview(ApiModel):
    """The whole venue for a manager, and their departments for a supervisor."""

    setup: SetupProgress
    on_shift: list[OpenSession]
    checklists: ChecklistProgress
    stock: StockSummary
    labour: Labour
    attention: Attention


class UnreadSop(ApiModel):
    id: UUID
    title: str
    version: int


class Updates(ApiModel):
    """What is new for the caller. Their shifts are in `GET /clock`."""

    unread_posts: list[PostRead]
    unread_sops: list[UnreadSop]
    open_shifts: list[ShiftRead]


class Dashboard(ApiModel):
    date: dt.date
    # None for staff.
    overview: Overview | None
    # None for managers.
    updates: Updates | None
