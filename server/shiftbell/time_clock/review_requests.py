"""Raises the approval requests that punches wait on."""

from collections.abc import Sequence

from shiftbell.approvals.models import ApprovalKind, ApprovalRequest, ReviewStatus
from shiftbell.approvals.service import submit_request
from shiftbell.core.events import Topic
from shiftbell.time_clock.admission import HoldReason
from shiftbell.time_clock.formatting import describe_early_clock_in, describe_punches
from shiftbell.time_clock.models import Punch
from shiftbell.time_clock.sequence import CLOCK_OUT_TIMEOUT
from shiftbell.time_clock.shift_matching import ShiftMatch
from shiftbell.time_clock.timeline import Timeline, publish_punch_event
from shiftbell.venues.context import VenueContext


async def request_override(context: VenueContext, clock_in: Punch, shift: ShiftMatch) -> None:
    """Mark `clock_in` as early and pending. The caller stores it with its work session."""
    request = ApprovalRequest(
        kind=ApprovalKind.EARLY_CLOCK_IN,
        member_id=clock_in.member_id,
        subject_id=clock_in.id,
        work_date=clock_in.work_date,
        summary=describe_early_clock_in(clock_in, shift.start, context.venue.zone),
        payload={"shift_start": shift.start.isoformat()},
    )
    await submit_request(context, request)
    clock_in.is_early = True
    mark_punch_pending(clock_in, request)


async def hold_punch(
    context: VenueContext, timeline: Timeline, punch: Punch, reason: HoldReason
) -> None:
    """Store `punch` outside the sequence. Held punches that are close in time share a request."""
    nearby_request_ids = [
        held_punch.request_id
        for held_punch in timeline.held_punches
        if held_punch.request_id
        and abs(held_punch.effective_at - punch.effective_at) < CLOCK_OUT_TIMEOUT
    ]
    if nearby_request_ids:
        request = await context.get_record(ApprovalRequest, nearby_request_ids[-1])
        siblings = [held for held in timeline.held_punches if held.request_id == request.id]
        request.summary = describe_punches([*siblings, punch], context.venue.zone)
        if reason is not HoldReason.OUT_OF_SEQUENCE and reason not in request.note:
            request.note = f"{request.note} {reason}"
        context.publish_event(Topic.APPROVALS)
    else:
        request = ApprovalRequest(
            kind=ApprovalKind.LATE_PUNCH,
            member_id=punch.member_id,
            subject_id=punch.id,
            work_date=punch.work_date,
            summary=describe_punches([punch], context.venue.zone),
            note=reason.value,
        )
        await submit_request(context, request)
    add_pending_punches(context, request, [punch])


def add_pending_punches(
    context: VenueContext, request: ApprovalRequest, punches: Sequence[Punch]
) -> None:
    for punch in punches:
        mark_punch_pending(punch, request)
    context.session.add_all(punches)
    publish_punch_event(context)


def mark_punch_pending(punch: Punch, request: ApprovalRequest) -> None:
    punch.review_status = ReviewStatus.PENDING
    punch.request_id = request.id
