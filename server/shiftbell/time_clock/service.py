"""Records the punches that members make."""

from collections.abc import Sequence

from shiftbell.core.errors import DuplicateRecordError
from shiftbell.time_clock.admission import (
    HoldReason,
    build_refusal,
    find_hold_reason,
    repeats_state,
)
from shiftbell.time_clock.models import Punch, PunchSource, PunchType
from shiftbell.time_clock.review_requests import hold_punch, request_override
from shiftbell.time_clock.schemas import PunchCreate
from shiftbell.time_clock.shift_matching import get_work_date, match_clock_in
from shiftbell.time_clock.timeline import (
    Timeline,
    build_timeline,
    compute_changes,
    load_punch_rows,
    save_changes,
)
from shiftbell.venues.context import VenueContext
from shiftbell.venues.errors import MemberDeactivatedError


async def record_punch(context: VenueContext, body: PunchCreate) -> Punch:
    """Apply the punch, hold it for review, or raise its refusal. A repeated id changes nothing.

    `context` must hold the member's lock, as a `PunchContext` does.
    """
    instants = [body.get_effective_at(context.now)]
    rows = await load_punch_rows(context, context.member.id, instants, punch_id=body.id)
    if existing_punch := find_existing_punch(context, [punch for punch, _ in rows], body):
        return existing_punch

    timeline = build_timeline(rows)
    source = PunchSource.KIOSK if context.kiosk_id else PunchSource.SELF
    punch = build_punch(context, body, timeline, source)

    hold_reason = check_access(context, punch)
    if hold_reason is None:
        hold_reason = find_hold_reason(
            timeline, punch, clocked_in_elsewhere=body.clocked_in_elsewhere
        )
    elif repeats_state(timeline, punch):
        raise context.access_error or build_refusal(timeline, punch)

    shift = None
    if punch.type is PunchType.IN:
        match = await match_clock_in(context, punch)
        shift = match.shift
        punch.shift_id = shift.shift_id if shift else None
        # Any other punch joins an open work session, and an approved week has none.
        if not hold_reason and match.is_week_locked:
            hold_reason = HoldReason.WEEK_APPROVED

    if hold_reason:
        await hold_punch(context, timeline, punch, hold_reason)
        return punch
    if shift and shift.is_early and not context.is_manager:
        await request_override(context, punch, shift)
    await save_changes(context, compute_changes(timeline, [punch]), new_punch=punch)
    return punch


def find_existing_punch(
    context: VenueContext, punches: Sequence[Punch], body: PunchCreate
) -> Punch | None:
    punch = next((punch for punch in punches if punch.id == body.id), None)
    if punch and punch.member_id != context.member.id:
        raise context.access_error or DuplicateRecordError()
    # A caller without access may repeat a write, but not read a punch by its id alone.
    if punch and context.access_error and punch.device_at != body.device_at:
        raise context.access_error
    return punch


def build_punch(
    context: VenueContext, body: PunchCreate, timeline: Timeline, source: PunchSource
) -> Punch:
    earlier_times_on_device = [
        punch.effective_at
        for punch in [*timeline.counted_punches, *timeline.held_punches]
        if (punch.source, punch.device_id) == (source, body.device_id)
        and punch.device_at <= body.device_at
    ]
    punch = Punch(
        id=body.id,
        venue_id=context.venue.id,
        member_id=context.member.id,
        type=body.type,
        source=source,
        at=context.now,
        device_at=body.device_at,
        device_id=body.device_id,
        effective_at=body.get_effective_at(
            context.now, not_before=max(earlier_times_on_device, default=None)
        ),
        is_early=False,
        is_void=False,
    )
    earlier_punches = timeline.list_punches(until=punch.effective_at)
    punch.work_date = get_work_date(punch, earlier_punches, context.venue.zone)
    return punch


def check_access(context: VenueContext, punch: Punch) -> HoldReason | None:
    """Return why an unverified `punch` is held, None for a verified one, or raise the refusal."""
    if context.is_kiosk_retired:
        return HoldReason.UNVERIFIED_PIN if context.access_error else HoldReason.KIOSK_REMOVED
    if context.access_error is None:
        return None
    member = context.member
    if member.active and punch.is_synced_late:
        return HoldReason.UNVERIFIED_PIN
    if not member.active and member.deactivated_at and punch.effective_at < member.deactivated_at:
        is_verified = isinstance(context.access_error, MemberDeactivatedError)
        return HoldReason.DEACTIVATED if is_verified else HoldReason.UNVERIFIED_PIN
    raise context.access_error
