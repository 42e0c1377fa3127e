"""Copying one week's shifts into another week as drafts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from shiftbell.approvals.models import ReviewStatus
from shiftbell.core.errors import InvalidFieldError
from shiftbell.core.events import Topic
from shiftbell.core.local_time import get_week_end
from shiftbell.roster import queries
from shiftbell.roster.intervals import has_overlap, has_time_off_overlap, move_interval
from shiftbell.roster.models import Shift, TimeOff
from shiftbell.roster.schemas import RosterRange, SkippedShift, SkipReason, WeekCopy, WeekCopyReport
from shiftbell.roster.time_off import select_time_off
from shiftbell.roster.validation import has_valid_duration, lock_roster
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department, Member


@dataclass(frozen=True)
class TargetWeek:
    zone: ZoneInfo
    shifts_by_member_id: defaultdict[UUID | None, list[Shift]]
    approved_time_off: Sequence[TimeOff]
    inactive_member_ids: set[UUID]
    archived_department_ids: set[UUID]


async def load_target_week(context: VenueContext, week_start: date) -> TargetWeek:
    # One day on each side, for overnight shifts.
    start_date, end_date = week_start - timedelta(days=1), week_start + timedelta(days=7)
    session, venue_id = context.session, context.venue.id
    shifts_by_member_id = defaultdict[UUID | None, list[Shift]](list)
    for shift in await session.scalars(
        queries.select_shifts_between(context, start_date, end_date)
    ):
        shifts_by_member_id[shift.member_id].append(shift)
    time_off = await session.scalars(
        select_time_off(context, start_date, end_date, [ReviewStatus.APPROVED])
    )
    inactive_member_ids = await session.scalars(
        select(Member.id).filter_by(venue_id=venue_id, active=False)
    )
    archived_department_ids = await session.scalars(
        select(Department.id).filter_by(venue_id=venue_id, archived=True)
    )
    return TargetWeek(
        zone=context.venue.zone,
        shifts_by_member_id=shifts_by_member_id,
        approved_time_off=time_off.all(),
        inactive_member_ids=set(inactive_member_ids),
        archived_department_ids=set(archived_department_ids),
    )


def build_draft(source: Shift, day_count: int, zone: ZoneInfo) -> Shift:
    start, end = move_interval(source, day_count, zone)
    return Shift(
        venue_id=source.venue_id,
        member_id=source.member_id,
        department_id=source.department_id,
        start=start,
        end=end,
        role_label=source.role_label,
        note=source.note,
    )


def find_duplicate(draft: Shift, shifts: Sequence[Shift]) -> Shift | None:
    key = (draft.department_id, draft.start, draft.end)
    return next(
        (shift for shift in shifts if (shift.department_id, shift.start, shift.end) == key), None
    )


def get_skip_reason(draft: Shift, week: TargetWeek) -> SkipReason | None:
    if draft.department_id in week.archived_department_ids:
        return SkipReason.ARCHIVED_DEPARTMENT
    if draft.member_id in week.inactive_member_ids:
        return SkipReason.INACTIVE_MEMBER
    if not has_valid_duration(draft):
        return SkipReason.CLOCK_CHANGE
    member_shifts = week.shifts_by_member_id[draft.member_id]
    if duplicate := find_duplicate(draft, member_shifts):
        if draft.member_id is None:
            # Identical open shifts are legitimate, so each existing one matches one copy only.
            member_shifts.remove(duplicate)
        return SkipReason.ALREADY_COPIED
    if draft.member_id and any(has_overlap(draft, shift) for shift in member_shifts):
        return SkipReason.OVERLAP
    if any(
        period.member_id == draft.member_id and has_time_off_overlap(draft, period, week.zone)
        for period in week.approved_time_off
    ):
        return SkipReason.TIME_OFF
    return None


async def copy_week(context: VenueContext, body: WeekCopy) -> WeekCopyReport:
    day_count = (body.target_week_start - body.source_week_start).days
    if day_count == 0 or day_count % 7:
        raise InvalidFieldError("targetWeekStart", "Choose the same day of a different week.")

    await lock_roster(context)
    source_range = RosterRange.model_construct(
        start_date=body.source_week_start,
        end_date=get_week_end(body.source_week_start),
        department_id=body.department_id,
    )
    sources = await queries.list_shifts(
        context, source_range, queries.build_supervision_filter(context)
    )
    week = await load_target_week(context, body.target_week_start)

    skipped = []
    for source in sources:
        draft = build_draft(source, day_count, week.zone)
        if reason := get_skip_reason(draft, week):
            skipped.append(
                SkippedShift(
                    member_id=draft.member_id, start=draft.start, end=draft.end, reason=reason
                )
            )
            continue
        context.session.add(draft)
        if draft.member_id:
            week.shifts_by_member_id[draft.member_id].append(draft)
    context.publish_event(Topic.ROSTER)
    return WeekCopyReport(created_count=len(sources) - len(skipped), skipped=skipped)
