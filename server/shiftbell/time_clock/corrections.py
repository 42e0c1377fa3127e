"""Corrections: new punches that replace, void or insert, and leave the originals in place."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import select

from shiftbell.approvals.models import ApprovalKind, ApprovalRequest, ReviewStatus
from shiftbell.approvals.service import close_request, submit_request
from shiftbell.core.errors import DuplicateRecordError, InvalidFieldError, NotFoundError
from shiftbell.roster.models import Shift
from shiftbell.time_clock.errors import InvalidSequenceError, PunchChangedError, WeekApprovedError
from shiftbell.time_clock.formatting import (
    describe_punches,
    describe_sequence_error,
    describe_session_conflict,
)
from shiftbell.time_clock.models import Punch, PunchSource, PunchType
from shiftbell.time_clock.review_requests import add_pending_punches
from shiftbell.time_clock.schemas import PunchCorrection
from shiftbell.time_clock.sequence import SequenceError, sort_punches
from shiftbell.time_clock.shift_matching import get_work_date, match_shift
from shiftbell.time_clock.timeline import (
    SessionChanges,
    Timeline,
    compute_changes,
    load_timeline,
    save_changes,
)
from shiftbell.time_clock.week_locks import is_any_date_locked
from shiftbell.time_clock.work_sessions import DerivedSession
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member


def can_correct_punches(context: VenueContext, member: Member) -> bool:
    """Managers correct anyone's punches; supervisors their departments', except their own."""
    if member.id == context.member.id:
        return context.is_manager
    return context.can_supervise(*member.department_ids)


async def correct_punches(context: VenueContext, body: PunchCorrection) -> list[Punch]:
    """Apply the changes, or store them as a request if members ask about their own punches."""
    member = await context.get_record(Member, body.member_id, lock=True)
    if member.id != context.member.id:
        context.require_supervision(*member.department_ids)
    elif member.removed_at:
        # The removal committed after the access check, and would not erase `body.reason`.
        raise NotFoundError
    edit_ids = [uuid5(body.id, str(index)) for index in range(len(body.changes))]
    if first_edit := await context.find_record(Punch, edit_ids[0]):
        if first_edit.edited_by != context.member.id or first_edit.member_id != member.id:
            raise DuplicateRecordError
        return [await context.get_record(Punch, edit_id) for edit_id in edit_ids]
    if any(change.effective_at and change.effective_at > context.now for change in body.changes):
        raise InvalidFieldError("changes", "That time is in the future. Enter an earlier one.")
    originals = await context.get_records(Punch, set(body.list_punch_ids()))
    if any(original.member_id != member.id for original in originals.values()):
        raise NotFoundError

    edits = [
        build_edit(
            context,
            edit_id=edit_id,
            member_id=member.id,
            punch_type=change.type,
            effective_at=change.effective_at,
            original=originals[change.punch_id] if change.punch_id else None,
            reason=body.reason,
        )
        for edit_id, change in zip(edit_ids, body.changes, strict=True)
    ]
    instants = [punch.effective_at for punch in [*edits, *originals.values()]]
    timeline = await load_timeline(context, member.id, instants)
    await assign_shifts_and_dates(context, timeline, edits)

    if can_correct_punches(context, member):
        await apply_punches(context, timeline, edits)
        return edits
    changes = validate_changes(context, timeline, edits)
    request = ApprovalRequest(
        kind=ApprovalKind.PUNCH_CORRECTION,
        member_id=member.id,
        department_id=await find_reviewing_department_id(context, member, changes),
        subject_id=edits[0].id,
        work_date=edits[0].work_date,
        summary=describe_punches(edits, context.venue.zone, originals),
        note=body.reason,
    )
    await submit_request(context, request)
    add_pending_punches(context, request, edits)
    return edits


async def find_reviewing_department_id(
    context: VenueContext, member: Member, changes: SessionChanges
) -> UUID | None:
    """Return the corrected shift's department if `member` is in it, or else their first one."""
    shift_ids = [session.shift_id for session in [*changes.new_sessions, *changes.old_sessions]]
    shift_department_id = await context.session.scalar(
        select(Shift.department_id)
        .where(Shift.id.in_(shift_ids), Shift.department_id.in_(member.department_ids))
        .order_by(Shift.start)
    )
    return shift_department_id or next(iter(member.department_ids), None)


def build_edit(
    context: VenueContext,
    *,
    edit_id: UUID,
    member_id: UUID,
    punch_type: PunchType,
    effective_at: datetime | None,
    original: Punch | None,
    reason: str,
) -> Punch:
    """Return an edit that inserts, replaces `original`, or voids it if `effective_at` is None."""
    edit = Punch(
        id=edit_id,
        venue_id=context.venue.id,
        member_id=member_id,
        type=punch_type,
        source=PunchSource.EDIT,
        at=context.now,
        device_at=context.now,
        effective_at=effective_at,
        is_early=False,
        is_void=effective_at is None,
        edited_by=context.member.id,
        edit_reason=reason,
    )
    if original:
        edit.replaced_punch_id = original.id
        edit.effective_at = effective_at or original.effective_at
        edit.shift_id = original.shift_id
        edit.work_date = original.work_date
    return edit


async def assign_shifts_and_dates(
    context: VenueContext, timeline: Timeline, edits: Sequence[Punch]
) -> None:
    punches = sort_punches(timeline.merge_punches(edits))
    for index, punch in enumerate(punches):
        if punch not in edits:
            continue
        punch.work_date = get_work_date(punch, punches[:index], context.venue.zone)
        shift = await match_shift(context, punch) if punch.type is PunchType.IN else None
        punch.shift_id = shift.shift_id if shift else None


def validate_changes(
    context: VenueContext, timeline: Timeline, new_punches: Sequence[Punch]
) -> SessionChanges:
    replaced_ids = {punch.replaced_punch_id for punch in new_punches if punch.replaced_punch_id}
    if not replaced_ids <= {punch.id for punch in timeline.counted_punches}:
        raise PunchChangedError
    try:
        changes = compute_changes(timeline, new_punches)
    except SequenceError as error:
        raise InvalidSequenceError(describe_sequence_error(error, context.venue.zone)) from error
    originals = timeline.list_replaced_punches(new_punches)
    last_instant = max(punch.effective_at for punch in [*new_punches, *originals])
    if session := find_changed_session(changes, after=last_instant):
        raise InvalidSequenceError(describe_session_conflict(session, context.venue.zone))
    return changes


def find_changed_session(changes: SessionChanges, *, after: datetime) -> DerivedSession | None:
    """Return a work session that starts later than `after` and gains or loses its clock-out.

    A clock-out at the instant of a clock-in can end either of two work sessions, so an earlier
    punch can reassign it and still give a legal sequence.
    """
    clock_outs = {session.id: session.clock_out_at for session in changes.new_sessions}
    for session in changes.old_sessions:
        if session.clock_in_at > after and clock_outs.get(session.id) != session.clock_out_at:
            return session
    return None


async def apply_punches(
    context: VenueContext, timeline: Timeline, new_punches: Sequence[Punch]
) -> None:
    """Make `new_punches` count, or raise if the sequence is illegal or a week is locked."""
    changes = validate_changes(context, timeline, new_punches)
    if await is_any_date_locked(context, new_punches[0].member_id, changes.work_dates):
        raise WeekApprovedError
    context.session.add_all(new_punches)
    await save_changes(context, changes, edit_reason=new_punches[0].edit_reason)

    # A correction of an early clock-in settles its override request.
    replaced_ids = {punch.replaced_punch_id for punch in new_punches}
    for punch in timeline.counted_punches:
        if punch.id in replaced_ids and punch.is_pending and punch.request_id:
            request = await context.get_record(ApprovalRequest, punch.request_id)
            close_request(context, request, ReviewStatus.WITHDRAWN)
            punch.review_status = ReviewStatus.WITHDRAWN
