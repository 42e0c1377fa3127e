"""Reading shifts."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, and_, or_, select, true

from shiftbell.core.errors import NotFoundError
from shiftbell.core.local_time import get_local_date, get_range_bounds
from shiftbell.core.money import round_hours
from shiftbell.roster.intervals import HasInterval
from shiftbell.roster.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from shiftbell.roster.schemas import RosterRange, ShiftPreset, ShiftRead
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department

PRESET_SAMPLE_SIZE = 300
PRESET_HORIZON = timedelta(weeks=8)


def describe_shift(shift: Shift, zone: ZoneInfo) -> ShiftRead:
    return ShiftRead(
        id=shift.id,
        venue_id=shift.venue_id,
        member_id=shift.member_id,
        department_id=shift.department_id,
        start=shift.start,
        end=shift.end,
        date=get_local_date(shift.start, zone),
        hours=round_hours(shift.end - shift.start),
        role_label=shift.role_label,
        note=shift.note,
        status=shift.status,
    )


def describe_shifts(shifts: Sequence[Shift], zone: ZoneInfo) -> list[ShiftRead]:
    return [describe_shift(shift, zone) for shift in shifts]


def build_supervision_filter(context: VenueContext) -> ColumnElement[bool]:
    if context.is_manager:
        return true()
    department_ids = context.member.department_ids if context.is_supervisor_or_above else []
    return Shift.department_id.in_(department_ids)


def build_visibility_filter(context: VenueContext) -> ColumnElement[bool]:
    return or_(Shift.status != ShiftStatus.DRAFT, build_supervision_filter(context))


def build_overlap_filter(interval: HasInterval) -> ColumnElement[bool]:
    # The lower bound on `start` is implied by the others; it keeps the index scan short.
    return and_(
        Shift.start > interval.start - MAX_SHIFT_DURATION,
        Shift.start < interval.end,
        Shift.end > interval.start,
    )


def select_active_shifts(context: VenueContext) -> Select[Shift]:
    """Select the venue's draft and published shifts in start order."""
    return (
        select(Shift)
        .where(Shift.venue_id == context.venue.id, Shift.status != ShiftStatus.CANCELLED)
        .order_by(Shift.start, Shift.id)
    )


def select_shifts_between(context: VenueContext, start_date: date, end_date: date) -> Select[Shift]:
    """Select the active shifts that start from `start_date` to `end_date` inclusive."""
    range_start, range_end = get_range_bounds(start_date, end_date, context.venue.zone)
    return select_active_shifts(context).where(Shift.start >= range_start, Shift.start < range_end)


async def list_shifts(
    context: VenueContext, roster_range: RosterRange, *filters: ColumnElement[bool]
) -> Sequence[Shift]:
    """Return the active shifts of `roster_range` that the caller may see and `filters` match."""
    statement = select_shifts_between(context, roster_range.start_date, roster_range.end_date)
    if roster_range.department_id:
        await context.get_record(Department, roster_range.department_id)
        statement = statement.where(Shift.department_id == roster_range.department_id)
    shifts = await context.session.scalars(
        statement.where(build_visibility_filter(context), *filters)
    )
    return shifts.all()


def can_see_shift(context: VenueContext, shift: Shift) -> bool:
    return shift.status is not ShiftStatus.DRAFT or context.can_supervise(shift.department_id)


async def get_visible_shift(context: VenueContext, shift_id: UUID) -> Shift:
    shift = await context.get_record(Shift, shift_id)
    if not can_see_shift(context, shift):
        raise NotFoundError
    return shift


async def list_shift_presets(context: VenueContext) -> list[ShiftPreset]:
    """Return the distinct times and roles of the latest shifts, most used first."""
    shifts = await context.session.scalars(
        select_active_shifts(context)
        .where(build_supervision_filter(context), Shift.start < context.now + PRESET_HORIZON)
        .order_by(None)
        .order_by(Shift.start.desc())
        .limit(PRESET_SAMPLE_SIZE)
    )
    zone = context.venue.zone
    use_counts = Counter(
        (
            shift.department_id,
            shift.start.astimezone(zone).time(),
            shift.end.astimezone(zone).time(),
            shift.role_label,
        )
        for shift in shifts
    )
    return [
        ShiftPreset(department_id=department_id, start_time=start, end_time=end, role_label=label)
        for (department_id, start, end, label), _ in use_counts.most_common()
    ]
