"""Applies the decision on a punch request."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from shiftbell.approvals.models import ApprovalKind, ApprovalRequest, ReviewStatus
from shiftbell.approvals.schemas import ApprovalDecision
from shiftbell.approvals.service import decide_request
from shiftbell.core.errors import NotFoundError
from shiftbell.core.local_time import get_local_date
from shiftbell.time_clock.corrections import apply_punches, build_edit
from shiftbell.time_clock.models import Punch
from shiftbell.time_clock.shift_matching import match_shift
from shiftbell.time_clock.timeline import (
    Timeline,
    load_timeline,
    publish_punch_event,
    recompute_session,
    save_changes,
)
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

PUNCH_REQUEST_KINDS = (
    ApprovalKind.EARLY_CLOCK_IN,
    ApprovalKind.PUNCH_CORRECTION,
    ApprovalKind.LATE_PUNCH,
)
DECLINED_OVERRIDE_REASON = "Early clock-in declined"


async def decide_punch_request(
    context: VenueContext, request_id: UUID, decision: ApprovalDecision
) -> ApprovalRequest:
    # A punch locks the member and then the request, so the same order avoids a deadlock.
    member_id = (await context.get_record(ApprovalRequest, request_id)).member_id
    await context.get_record(Member, member_id, lock=True)
    request = await decide_request(context, request_id, decision, kinds=PUNCH_REQUEST_KINDS)

    statement = select(Punch).where(Punch.request_id == request.id).order_by(Punch.arrival_index)
    punches = (
        await context.session.scalars(statement.execution_options(populate_existing=True))
    ).all()
    replaced_ids = {punch.replaced_punch_id for punch in punches if punch.replaced_punch_id}
    originals = await context.get_records(Punch, replaced_ids)
    instants = [punch.effective_at for punch in [*punches, *originals.values()]]
    timeline = await load_timeline(context, member_id, instants)

    for punch in punches:
        punch.review_status = request.status
    publish_punch_event(context)

    if request.kind is not ApprovalKind.EARLY_CLOCK_IN:
        if decision.is_approved:
            await apply_punches(context, timeline, punches)
    elif decision.is_approved:
        await save_changes(context, recompute_session(timeline, punches[0]))
    else:
        shift_start = await resolve_shift_start(context, request, punches[0])
        # At `shift_start`, the clock-in can conflict with work sessions beyond `timeline`.
        timeline = await load_timeline(context, member_id, [*instants, shift_start])
        edits = build_shift_start_edits(context, timeline, punches[0], shift_start)
        await apply_punches(context, timeline, edits)
    return request


async def approve_early_clock_in(context: VenueContext, *, punch_id: UUID, manager: Member) -> None:
    """Approve the early clock-in `punch_id` as `manager`, whose PIN the caller has verified."""
    punch = await context.get_record(Punch, punch_id)
    if not punch.is_early or punch.request_id is None:
        raise NotFoundError
    if punch.review_status is ReviewStatus.APPROVED:
        # A retry after a lost response.
        return
    manager_context = replace(context, member=manager, kiosk_id=None)
    await decide_punch_request(
        manager_context, punch.request_id, ApprovalDecision(is_approved=True)
    )


async def resolve_shift_start(
    context: VenueContext, request: ApprovalRequest, clock_in: Punch
) -> datetime:
    """Return the current start of the shift of `clock_in`, but no instant before `clock_in`.

    If that shift no longer matches `clock_in`, return the start that `request` stored.
    """
    shift = await match_shift(context, clock_in)
    if shift and shift.shift_id == clock_in.shift_id:
        return max(shift.start, clock_in.effective_at)
    return datetime.fromisoformat(request.payload["shift_start"])


def build_shift_start_edits(
    context: VenueContext, timeline: Timeline, clock_in: Punch, shift_start: datetime
) -> list[Punch]:
    """Move the session's early punches to `shift_start`, or void them if it ended before then."""
    index = [session.id for session in timeline.sessions].index(clock_in.id)
    session, later_sessions = timeline.sessions[index], timeline.sessions[index + 1 :]
    ended_at = session.clock_out_at or (later_sessions[0].clock_in_at if later_sessions else None)
    has_ended_before_shift = ended_at is not None and ended_at <= shift_start
    edits = [
        build_edit(
            context,
            edit_id=uuid4(),
            member_id=punch.member_id,
            punch_type=punch.type,
            effective_at=None if has_ended_before_shift else shift_start,
            original=punch,
            reason=DECLINED_OVERRIDE_REASON,
        )
        for punch in timeline.counted_punches
        if punch.id in session.punch_ids and punch.effective_at <= shift_start
    ]
    if not has_ended_before_shift:
        for edit in edits:
            edit.work_date = get_local_date(shift_start, context.venue.zone)
    return edits
