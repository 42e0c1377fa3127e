"""Punches in users' words, for requests and refusals."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftbell.core.formatting import format_day, format_time
from shiftbell.core.local_time import get_local_date
from shiftbell.time_clock.models import Punch, PunchType
from shiftbell.time_clock.sequence import ClockState, SequenceError, sort_punches
from shiftbell.time_clock.work_sessions import DerivedSession

PUNCH_LABELS = {
    PunchType.IN: "clock-in",
    PunchType.BREAK_START: "break start",
    PunchType.BREAK_END: "break end",
    PunchType.OUT: "clock-out",
}
STATE_PHRASES = {
    ClockState.OFF: "has no clock-in before it",
    ClockState.ON_SHIFT: "falls in the middle of a shift",
    ClockState.ON_BREAK: "falls in the middle of a break",
}


def describe_early_clock_in(clock_in: Punch, shift_start: datetime, zone: ZoneInfo) -> str:
    return f"{describe_punches([clock_in], zone)} for a shift at {format_time(shift_start, zone)}"


def describe_punches(
    punches: Iterable[Punch], zone: ZoneInfo, replaced_punches: Mapping[UUID, Punch] | None = None
) -> str:
    """Return, for example, "Tue 12 Jan: clock-in 09:00, clock-out 17:00 → 16:00"."""
    phrases_by_day: dict[str, list[str]] = {}
    for punch in sort_punches(punches):
        day = format_day(get_local_date(punch.effective_at, zone))
        phrases = phrases_by_day.setdefault(day, [])
        phrases.append(describe_punch(punch, zone, replaced_punches or {}))
    return "; ".join(f"{day}: {', '.join(phrases)}" for day, phrases in phrases_by_day.items())


def describe_punch(punch: Punch, zone: ZoneInfo, replaced_punches: Mapping[UUID, Punch]) -> str:
    label, time = PUNCH_LABELS[punch.type], format_time(punch.effective_at, zone)
    if punch.replaced_punch_id is None:
        return f"{label} {time}"
    if punch.is_void:
        return f"remove {label} {time}"
    old_instant = replaced_punches[punch.replaced_punch_id].effective_at
    old_date, old_time = get_local_date(old_instant, zone), format_time(old_instant, zone)
    if old_date != get_local_date(punch.effective_at, zone):
        return f"{label} {time} (was {format_day(old_date)}, {old_time})"
    return f"{label} {old_time} → {time}"


def describe_sequence_error(error: SequenceError, zone: ZoneInfo) -> str:
    instant = error.punch.effective_at
    day = format_day(get_local_date(instant, zone))
    problem = STATE_PHRASES[error.state]
    if error.is_too_late:
        problem = "makes the shift longer than 24 hours"
    elif error.punch.type is PunchType.BREAK_END:
        problem = "has no break start before it"
    elif error.punch.type is PunchType.BREAK_START and error.state is ClockState.OFF:
        problem = "must be after a clock-in and before its clock-out"
    return (
        f"The {PUNCH_LABELS[error.punch.type]} at {format_time(instant, zone)} "
        f"on {day} {problem}. Check the times on the timesheet."
    )


def describe_session_conflict(session: DerivedSession, zone: ZoneInfo) -> str:
    day = format_day(get_local_date(session.clock_in_at, zone))
    return (
        f"That would change the shift that starts at {format_time(session.clock_in_at, zone)} "
        f"on {day}. Check the times on the timesheet."
    )
