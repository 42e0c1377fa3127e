"""Raising and deciding approval requests."""

from collections.abc import Collection
from uuid import UUID

from shiftbell.approvals.errors import AlreadyDecidedError
from shiftbell.approvals.models import ApprovalKind, ApprovalRequest, ReviewStatus
from shiftbell.approvals.schemas import ApprovalDecision
from shiftbell.core.errors import ForbiddenError, NotFoundError
from shiftbell.core.events import Topic
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import list_manager_ids

KIND_LABELS = {
    ApprovalKind.EARLY_CLOCK_IN: "Early clock-in",
    ApprovalKind.PUNCH_CORRECTION: "Time correction",
    ApprovalKind.LATE_PUNCH: "Clocked time",
    ApprovalKind.WASTE_ABOVE_STOCK: "Waste above stock",
    ApprovalKind.TIME_OFF: "Time off",
    ApprovalKind.SHIFT_CLAIM: "Shift claim",
    ApprovalKind.SHIFT_SWAP: "Shift swap",
}


async def submit_request(context: VenueContext, request: ApprovalRequest) -> None:
    """Store `request` as pending in the context's venue and notify those who can decide it."""
    decider_ids = await list_manager_ids(
        context, context.venue.id, department_id=request.department_id
    )
    await notify_members(
        context,
        member_ids=set(decider_ids) - {request.member_id, request.other_member_id},
        kind=NotificationKind.REQUEST,
        title=KIND_LABELS[request.kind],
        body="{name} sent a request.",
        subject_member_id=request.member_id,
        path="/requests",
    )
    # Added last, so that one flush stores the request and its notifications.
    request.venue_id = context.venue.id
    request.created_at = context.now
    context.session.add(request)
    await context.session.flush()
    context.publish_event(Topic.APPROVALS)


def can_decide(context: VenueContext, request: ApprovalRequest) -> bool:
    """Managers decide any request; supervisors decide their departments', except their own."""
    if context.is_manager:
        return True
    if request.department_id is None:
        return False
    is_own_request = context.member.id in (request.member_id, request.other_member_id)
    return context.can_supervise(request.department_id) and not is_own_request


async def decide_request(
    context: VenueContext,
    request_id: UUID,
    decision: ApprovalDecision,
    *,
    kinds: Collection[ApprovalKind],
) -> ApprovalRequest:
    """Record the first decision on a request of one of `kinds`. The caller then applies it."""
    request = await context.get_record(ApprovalRequest, request_id, lock=True)
    if request.kind not in kinds:
        raise NotFoundError
    if not can_decide(context, request):
        raise ForbiddenError("A manager needs to decide this one.")
    if request.status is not ReviewStatus.PENDING:
        raise AlreadyDecidedError

    status = ReviewStatus.APPROVED if decision.is_approved else ReviewStatus.DECLINED
    close_request(context, request, status)
    request.decision_note = decision.note
    await notify_members(
        context,
        member_ids={request.member_id} - {context.member.id},
        kind=NotificationKind.REQUEST,
        title=f"{KIND_LABELS[request.kind]} {status}",
        body=f"{{name}} {status} your request.",
        subject_member_id=context.member.id,
        path="/requests?tab=closed",
    )
    return request


def close_request(context: VenueContext, request: ApprovalRequest, status: ReviewStatus) -> None:
    """Set the final `status` with no check and no notification, as when a request is superseded."""
    request.status = status
    request.decided_at = context.now
    request.decided_by = context.member.id
    context.publish_event(Topic.APPROVALS)
