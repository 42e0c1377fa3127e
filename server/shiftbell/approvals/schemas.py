from datetime import date, datetime
from uuid import UUID

from shiftbell.approvals.models import ApprovalKind, ReviewStatus
from shiftbell.core.schemas import ApiModel, Note


class ApprovalDecision(ApiModel):
    is_approved: bool
    note: Note = ""


class ApprovalRequestRead(ApiModel):
    id: UUID
    kind: ApprovalKind
    status: ReviewStatus
    member_id: UUID
    member_name: str
    subject_id: UUID
    work_date: date | None
    summary: str
    note: str
    created_at: datetime
    decided_at: datetime | None
    decided_by_name: str | None
    decision_note: str
    can_decide: bool
