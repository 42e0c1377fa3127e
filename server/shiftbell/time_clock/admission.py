"""Decides whether a new punch is applied, held for review or refused. Every function is pure."""

import operator
from enum import StrEnum

from shiftbell.core.errors import RuleError
from shiftbell.time_clock import errors
from shiftbell.time_clock.models import Punch, PunchType
from shiftbell.time_clock.sequence import (
    CLOCK_OUT_TIMEOUT,
    STATE_AFTER,
    STATE_BEFORE,
    ClockState,
    SequenceError,
    get_clock_state,
    has_timed_out,
)
from shiftbell.time_clock.timeline import Timeline, compute_changes


class HoldReason(StrEnum):
    """Why a punch needs a manager. The value is shown on the request."""

    OUT_OF_SEQUENCE = "Doesn't fit with the other clocked times."
    OTHER_DEVICE = "Says they clocked in on another device."
    TIMED_OUT = "More than 16 hours after clocking in."
    WEEK_APPROVED = "That week was already approved."
    UNVERIFIED_PIN = "Made on an offline kiosk, and the PIN wasn't accepted."
    DEACTIVATED = "Made before their access was turned off."
    KIOSK_REMOVED = "Left on a kiosk that was turned off."


REFUSALS_WHILE_CLOCKED_IN: dict[PunchType, type[RuleError]] = {
    PunchType.BREAK_START: errors.AlreadyOnBreakError,
    PunchType.BREAK_END: errors.NotOnBreakError,
    PunchType.OUT: errors.StillOnBreakError,
}


def find_hold_reason(
    timeline: Timeline, punch: Punch, *, clocked_in_elsewhere: bool
) -> HoldReason | None:
    """Return why `punch` must be held, or None if it can be applied. Raise if it is refused."""
    follows_held_punch = is_after_held_punch(timeline, punch)
    # Joining the counted clock-in instead would pay for the time between the held punches.
    if follows_held_punch and punch.type is not PunchType.IN:
        return HoldReason.OUT_OF_SEQUENCE

    is_overdue = punch.type is not PunchType.IN and is_after_timeout(timeline, punch)
    if not is_overdue and fits_sequence(timeline, punch):
        return None
    if punch.type is PunchType.OUT and clocked_in_elsewhere:
        return HoldReason.OTHER_DEVICE
    if repeats_state(timeline, punch):
        raise build_refusal(timeline, punch)
    if punch.type is PunchType.OUT and is_overdue:
        return HoldReason.TIMED_OUT
    if follows_held_punch or punch.is_synced_late:
        return HoldReason.OUT_OF_SEQUENCE
    raise build_refusal(timeline, punch)


def fits_sequence(timeline: Timeline, punch: Punch) -> bool:
    """Return True if `punch` gives a legal sequence and changes no closed work session."""
    try:
        changes = compute_changes(timeline, [punch])
    except SequenceError:
        return False
    return not any(session.clock_out_at for session in changes.old_sessions)


def find_recent_punch(timeline: Timeline, punch: Punch) -> Punch | None:
    """Return the punch before `punch`, unless it is older than the clock-out timeout."""
    earlier_punches = timeline.list_punches(until=punch.effective_at)
    if earlier_punches and not has_timed_out(earlier_punches[-1].effective_at, punch.effective_at):
        return earlier_punches[-1]
    return None


def is_after_held_punch(timeline: Timeline, punch: Punch) -> bool:
    previous = find_recent_punch(timeline, punch) if timeline.held_punches else None
    if previous is None or not previous.is_held:
        return False
    return STATE_AFTER[previous.type] is STATE_BEFORE[punch.type]


def is_after_timeout(timeline: Timeline, punch: Punch) -> bool:
    """Return True if `punch` would join an open work session that has timed out."""
    # A clock-out sorts before a clock-in of the same instant while an earlier session is open.
    precedes = operator.lt if punch.type is PunchType.OUT else operator.le
    started_sessions = [
        session
        for session in timeline.sessions
        if precedes(session.clock_in_at, punch.effective_at)
    ]
    if not started_sessions or started_sessions[-1].clock_out_at:
        return False
    return punch.effective_at - started_sessions[-1].clock_in_at > CLOCK_OUT_TIMEOUT


def get_state_before(timeline: Timeline, punch: Punch) -> ClockState:
    return get_clock_state(timeline.list_punches(until=punch.effective_at), punch.effective_at)


def repeats_state(timeline: Timeline, punch: Punch) -> bool:
    if punch.type is PunchType.IN:
        return get_state_before(timeline, punch) is not ClockState.OFF
    previous = find_recent_punch(timeline, punch)
    return previous is not None and previous.type is punch.type


def build_refusal(timeline: Timeline, punch: Punch) -> RuleError:
    if punch.type is PunchType.IN:
        return errors.AlreadyClockedInError()
    # Only a declined override puts a clock-in in the future.
    if any(session.clock_in_at > punch.at for session in timeline.sessions):
        return errors.ShiftNotStartedError()
    state = get_state_before(timeline, punch)
    # A punch that is legal in `state` is refused only because a later clock-out exists.
    if state in (ClockState.OFF, STATE_BEFORE[punch.type]):
        return errors.NotClockedInError()
    return REFUSALS_WHILE_CLOCKED_IN[punch.type]()
