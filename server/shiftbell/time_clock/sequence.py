"""The clock's state machine. Every function is pure and takes the punches of one member."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from itertools import groupby
from operator import attrgetter

from shiftbell.time_clock.models import Punch, PunchType

# A member who has not clocked out after this long is off the clock.
CLOCK_OUT_TIMEOUT = timedelta(hours=16)
# The upper bound for a work session that a manager confirms.
MAX_SESSION_DURATION = timedelta(hours=24)


class ClockState(StrEnum):
    OFF = "off"
    ON_SHIFT = "on_shift"
    ON_BREAK = "on_break"


@dataclass(frozen=True)
class ClockSummary:
    """What a member's clock shows. `clock_in_at` is None while `state` is OFF."""

    state: ClockState = ClockState.OFF
    clock_in_at: datetime | None = None


STATE_BEFORE = {
    PunchType.IN: ClockState.OFF,
    PunchType.BREAK_START: ClockState.ON_SHIFT,
    PunchType.BREAK_END: ClockState.ON_BREAK,
    PunchType.OUT: ClockState.ON_SHIFT,
}
STATE_AFTER = {
    PunchType.IN: ClockState.ON_SHIFT,
    PunchType.BREAK_START: ClockState.ON_BREAK,
    PunchType.BREAK_END: ClockState.ON_SHIFT,
    PunchType.OUT: ClockState.OFF,
}


class SequenceError(ValueError):
    """`punch` is illegal in `state`, or comes after `MAX_SESSION_DURATION` if `is_too_late`."""

    def __init__(self, punch: Punch, state: ClockState, *, is_too_late: bool = False) -> None:
        super().__init__(f"punch type {punch.type} at {punch.effective_at} is illegal in {state}")
        self.punch = punch
        self.state = state
        self.is_too_late = is_too_late


def has_timed_out(clock_in_at: datetime, instant: datetime) -> bool:
    return instant - clock_in_at >= CLOCK_OUT_TIMEOUT


def follows_missing_clock_out(
    sorted_punches: Sequence[Punch], tied_punches: Sequence[Punch]
) -> bool:
    """Return True if `tied_punches` start a work session and leave a timed-out one unclosed."""
    punch_types = {punch.type for punch in tied_punches}
    if PunchType.IN not in punch_types:
        return False
    instant = tied_punches[0].effective_at
    if PunchType.OUT in punch_types:
        clock_in = find_last_clock_in(sorted_punches)
        return clock_in is not None and instant - clock_in.effective_at > MAX_SESSION_DURATION
    return get_clock_state(sorted_punches, instant) is ClockState.OFF


def sort_punches(punches: Iterable[Punch]) -> list[Punch]:
    """Sort `punches`, given in order of arrival, by `effective_at`.

    Equal times keep their order wherever it is legal, so that a clock-out added later can still
    precede a clock-in of the same instant.
    """
    get_time = attrgetter("effective_at")
    sorted_punches: list[Punch] = []
    state = ClockState.OFF
    for _, group in groupby(sorted(punches, key=get_time), get_time):
        tied_punches = list(group)
        if len(tied_punches) > 1 and follows_missing_clock_out(sorted_punches, tied_punches):
            state = ClockState.OFF
        while tied_punches:
            legal_punches = [punch for punch in tied_punches if STATE_BEFORE[punch.type] is state]
            next_punch = (legal_punches or tied_punches)[0]
            tied_punches.remove(next_punch)
            sorted_punches.append(next_punch)
            state = STATE_AFTER[next_punch.type]
    return sorted_punches


def split_into_sessions(punches: Iterable[Punch]) -> list[list[Punch]]:
    """Return the sorted punches of each work session, or raise SequenceError."""
    sessions: list[list[Punch]] = []
    state = ClockState.OFF
    for punch in sort_punches(punches):
        clock_in_at = sessions[-1][0].effective_at if sessions else punch.effective_at
        if punch.type is PunchType.IN and has_timed_out(clock_in_at, punch.effective_at):
            state = ClockState.OFF
        if STATE_BEFORE[punch.type] is not state:
            raise SequenceError(punch, state)
        if punch.type is PunchType.IN:
            sessions.append([])
        elif punch.effective_at - clock_in_at > MAX_SESSION_DURATION:
            raise SequenceError(punch, state, is_too_late=True)
        sessions[-1].append(punch)
        state = STATE_AFTER[punch.type]
    return sessions


def find_last_clock_in(sorted_punches: Sequence[Punch]) -> Punch | None:
    return next((punch for punch in reversed(sorted_punches) if punch.type is PunchType.IN), None)


def get_clock_state(sorted_punches: Sequence[Punch], instant: datetime) -> ClockState:
    """Return the state that `sorted_punches` leave at `instant`."""
    clock_in = find_last_clock_in(sorted_punches)
    if clock_in is None or has_timed_out(clock_in.effective_at, instant):
        return ClockState.OFF
    return STATE_AFTER[sorted_punches[-1].type]


def get_clock_summary(sorted_punches: Sequence[Punch], instant: datetime) -> ClockSummary:
    """Return what to show at `instant`. It must agree with the app's `splitIntoSessions`.

    Unlike in `get_clock_state`, a held punch neither restarts a work session that is under way
    nor resumes one that a counted clock-out has ended.
    """
    session: list[Punch] = []
    for punch in sorted_punches:
        is_off = get_session_state(session, punch.effective_at) is ClockState.OFF
        if punch.type is PunchType.IN and (is_off or not punch.is_held):
            session = [punch]
        elif session and (session[-1].type is not PunchType.OUT or session[-1].is_held):
            session.append(punch)
    state = get_session_state(session, instant)
    return ClockSummary(state, None if state is ClockState.OFF else session[0].effective_at)


def get_session_state(session: Sequence[Punch], instant: datetime) -> ClockState:
    if not session or has_timed_out(session[0].effective_at, instant):
        return ClockState.OFF
    return STATE_AFTER[session[-1].type]
