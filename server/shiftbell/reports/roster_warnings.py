"""What to check before publishing a roster. A warning never blocks publishing."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from shiftbell.checklists.templates import list_venue_occurrences
from shiftbell.core.local_time import ONE_DAY, get_range_bounds, get_week_end, get_week_start
from shiftbell.reports import roster_warning_rules as rules
from shiftbell.reports.schemas import RosterWarning, RosterWarningKind
from shiftbell.roster.models import Shift
from shiftbell.roster.queries import build_visibility_filter, select_shifts_between
from shiftbell.roster.schemas import RosterRange
from shiftbell.roster.time_off import list_time_off
from shiftbell.roster.unavailability import list_unavailability
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department

# These depend on several shifts of a member, which can be in different departments.
WORKLOAD_KINDS = (RosterWarningKind.SHORT_REST, RosterWarningKind.OVERTIME)


async def list_surrounding_shifts(
    context: VenueContext, roster_range: RosterRange
) -> Sequence[Shift]:
    """Return assigned shifts: whole weeks for overtime, and two days on each side for rest."""
    first_week_start = get_week_start(roster_range.start_date, context.venue.week_start_day)
    last_week_start = get_week_start(roster_range.end_date, context.venue.week_start_day)
    statement = select_shifts_between(
        context, first_week_start - 2 * ONE_DAY, get_week_end(last_week_start) + 2 * ONE_DAY
    )
    shifts = await context.session.scalars(
        statement.where(Shift.member_id.is_not(None), build_visibility_filter(context))
    )
    return shifts.all()


async def list_member_warnings(
    context: VenueContext, roster_range: RosterRange, shifts: Sequence[Shift]
) -> list[RosterWarning]:
    time_off = await list_time_off(
        context, roster_range.start_date, roster_range.end_date + ONE_DAY
    )
    unavailability = await list_unavailability(context)
    shifts_by_member_id = defaultdict[UUID | None, list[Shift]](list)
    for shift in shifts:
        shifts_by_member_id[shift.member_id].append(shift)

    zone = context.venue.zone
    warnings: list[RosterWarning] = []
    for member_id, member_shifts in shifts_by_member_id.items():
        time_off_periods = [period for period in time_off if period.member_id == member_id]
        weekly_periods = [period for period in unavailability if period.member_id == member_id]
        warnings += rules.find_time_off_conflicts(member_shifts, time_off_periods, zone)
        warnings += rules.find_unavailability_conflicts(member_shifts, weekly_periods, zone)
        warnings += rules.find_short_rests(member_shifts, zone)
        warnings += rules.find_overtime(member_shifts, context.venue)
    return warnings


def filter_by_time(
    warnings: Sequence[RosterWarning], shifts: Sequence[Shift], start: datetime, end: datetime
) -> list[RosterWarning]:
    """Keep the warnings from `start` to `end`, and a short rest before each member's next shift."""
    next_shift_ids: dict[UUID | None, UUID] = {}
    for shift in shifts:
        if shift.start >= end:
            next_shift_ids.setdefault(shift.member_id, shift.id)

    def is_rest_before_next_shift(warning: RosterWarning) -> bool:
        is_next_shift = warning.shift_id == next_shift_ids.get(warning.member_id)
        return warning.kind is RosterWarningKind.SHORT_REST and is_next_shift

    return [
        warning
        for warning in warnings
        if start <= warning.at and (warning.at < end or is_rest_before_next_shift(warning))
    ]


def filter_by_department(
    context: VenueContext,
    department_id: UUID | None,
    warnings: Sequence[RosterWarning],
    shifts: Sequence[Shift],
) -> list[RosterWarning]:
    """Keep the warnings of the caller's departments, narrowed to `department_id` if it is given."""

    def is_in_scope(record: RosterWarning | Shift) -> bool:
        is_selected = department_id in (None, record.department_id)
        return is_selected and context.can_supervise(record.department_id)

    member_ids = {shift.member_id for shift in shifts if is_in_scope(shift)}
    return [
        warning
        for warning in warnings
        if is_in_scope(warning)
        or (warning.kind in WORKLOAD_KINDS and warning.member_id in member_ids)
    ]


async def list_roster_warnings(
    context: VenueContext, roster_range: RosterRange
) -> list[RosterWarning]:
    """Return the warnings still ahead in the caller's departments, most important first."""
    if roster_range.department_id:
        await context.get_record(Department, roster_range.department_id)
    shifts = await list_surrounding_shifts(context, roster_range)
    occurrences = await list_venue_occurrences(
        context, roster_range.start_date, roster_range.end_date
    )
    warnings = await list_member_warnings(context, roster_range, shifts)
    warnings += rules.find_unstaffed_checklists(occurrences, shifts)

    range_start, range_end = get_range_bounds(
        roster_range.start_date, roster_range.end_date, context.venue.zone
    )
    warnings = filter_by_time(warnings, shifts, max(range_start, context.now), range_end)
    earlier_shifts = [shift for shift in shifts if shift.start < range_end]
    warnings = filter_by_department(context, roster_range.department_id, warnings, earlier_shifts)
    kinds = list(RosterWarningKind)
    return sorted(warnings, key=lambda warning: (kinds.index(warning.kind), warning.at))
