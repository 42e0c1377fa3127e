"""Pure rules that find problems in a roster. Each takes shifts in start order."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftbell.approvals.models import ReviewStatus
from shiftbell.checklists.schedule import Occurrence
from shiftbell.core.local_time import get_local_date, get_week_start
from shiftbell.core.money import round_hours
from shiftbell.reports.schemas import RosterWarning, RosterWarningKind
from shiftbell.roster.intervals import has_time_off_overlap, has_unavailability_overlap
from shiftbell.roster.models import Shift, TimeOff, Unavailability
from shiftbell.venues.models import Venue

MIN_REST = timedelta(hours=11)


def build_warning(
    kind: RosterWarningKind, shift: Shift, hours: Decimal | None = None
) -> RosterWarning:
    return RosterWarning(
        kind=kind,
        at=shift.start,
        department_id=shift.department_id,
        member_id=shift.member_id,
        shift_id=shift.id,
        hours=hours,
    )


def find_time_off_conflicts(
    member_shifts: Sequence[Shift], periods: Sequence[TimeOff], zone: ZoneInfo
) -> Iterator[RosterWarning]:
    for period in periods:
        is_approved = period.request.status is ReviewStatus.APPROVED
        kind = RosterWarningKind.TIME_OFF if is_approved else RosterWarningKind.TIME_OFF_REQUESTED
        for shift in member_shifts:
            if has_time_off_overlap(shift, period, zone):
                yield build_warning(kind, shift)


def find_unavailability_conflicts(
    member_shifts: Sequence[Shift], periods: Sequence[Unavailability], zone: ZoneInfo
) -> Iterator[RosterWarning]:
    for shift in member_shifts:
        if any(has_unavailability_overlap(shift, period, zone) for period in periods):
            yield build_warning(RosterWarningKind.UNAVAILABLE, shift)


def find_short_rests(member_shifts: Sequence[Shift], zone: ZoneInfo) -> Iterator[RosterWarning]:
    """Shifts that start on the same date are one split shift, so their gap is not a rest."""
    for previous, shift in pairwise(member_shifts):
        rest = shift.start - previous.end
        is_split_shift = get_local_date(previous.start, zone) == get_local_date(shift.start, zone)
        if rest < MIN_REST and not is_split_shift:
            yield build_warning(RosterWarningKind.SHORT_REST, shift, round_hours(rest))


def find_overtime(member_shifts: Sequence[Shift], venue: Venue) -> Iterator[RosterWarning]:
    """Yield one warning per week over the threshold, on that week's last shift."""
    if venue.overtime_threshold_hours is None:
        return
    shifts_by_week = defaultdict[date, list[Shift]](list)
    for shift in member_shifts:
        week_start = get_week_start(get_local_date(shift.start, venue.zone), venue.week_start_day)
        shifts_by_week[week_start].append(shift)
    for shifts in shifts_by_week.values():
        hours = sum((round_hours(shift.end - shift.start) for shift in shifts), Decimal(0))
        if hours > venue.overtime_threshold_hours:
            yield build_warning(RosterWarningKind.OVERTIME, shifts[-1], hours)


def find_unstaffed_checklists(
    occurrences: Sequence[Occurrence], shifts: Sequence[Shift]
) -> Iterator[RosterWarning]:
    """A shift that ends exactly at the due time still covers the checklist."""
    intervals_by_department_id = defaultdict[UUID, set[tuple[datetime, datetime]]](set)
    for shift in shifts:
        intervals_by_department_id[shift.department_id].add((shift.start, shift.end))
    for occurrence in occurrences:
        intervals = intervals_by_department_id[occurrence.template.department_id]
        if not any(start <= occurrence.due_at <= end for start, end in intervals):
            yield RosterWarning(
                kind=RosterWarningKind.UNSTAFFED_CHECKLIST,
                at=occurrence.due_at,
                department_id=occurrence.template.department_id,
                checklist_name=occurrence.template.name,
            )
