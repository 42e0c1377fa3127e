"""Derives work sessions from punches. Every function is pure."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from uuid import UUID

from shiftbell.core.money import round_hours
from shiftbell.time_clock.models import Punch, PunchSource, PunchType
from shiftbell.time_clock.sequence import split_into_sessions

MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class DerivedSession:
    """The columns of a `WorkSession` row that follow from its punches."""

    id: UUID
    venue_id: UUID
    member_id: UUID
    shift_id: UUID | None
    work_date: date
    punch_ids: list[UUID]
    clock_in_at: datetime
    clock_out_at: datetime | None
    break_started_at: datetime | None
    break_minutes: int
    hours: Decimal | None
    is_awaiting_override: bool
    is_synced_late: bool


def derive_work_sessions(punches: Iterable[Punch]) -> list[DerivedSession]:
    """Return the work sessions of one member's `punches`, or raise SequenceError."""
    return [derive_work_session(session) for session in split_into_sessions(punches)]


def derive_work_session(punches: Sequence[Punch]) -> DerivedSession:
    clock_in, last_punch = punches[0], punches[-1]
    break_duration = sum_break_duration(punches)
    is_closed = last_punch.type is PunchType.OUT
    worked_duration = last_punch.effective_at - clock_in.effective_at - break_duration
    return DerivedSession(
        id=clock_in.id,
        venue_id=clock_in.venue_id,
        member_id=clock_in.member_id,
        shift_id=clock_in.shift_id,
        work_date=clock_in.work_date,
        punch_ids=[punch.id for punch in punches],
        clock_in_at=clock_in.effective_at,
        clock_out_at=last_punch.effective_at if is_closed else None,
        break_started_at=(
            last_punch.effective_at if last_punch.type is PunchType.BREAK_START else None
        ),
        break_minutes=(break_duration + MINUTE / 2) // MINUTE,
        hours=round_hours(worked_duration) if is_closed and not clock_in.is_pending else None,
        is_awaiting_override=clock_in.is_pending,
        is_synced_late=any(
            punch.is_synced_late for punch in punches if punch.source is not PunchSource.EDIT
        ),
    )


def sum_break_duration(punches: Sequence[Punch]) -> timedelta:
    durations = (
        end.effective_at - start.effective_at
        for start, end in pairwise(punches)
        if start.type is PunchType.BREAK_START
    )
    return sum(durations, timedelta(0))
