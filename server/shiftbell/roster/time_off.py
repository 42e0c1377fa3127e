"""Time off: requesting, listing and cancelling it."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, true
from sqlalchemy.orm import QueryableAttribute, contains_eager

from shiftbell.approvals.models import ApprovalKind, ApprovalRequest, ReviewStatus
from shiftbell.approvals.service import close_request, submit_request
from shiftbell.core.errors import (
    DuplicateRecordError,
    ForbiddenError,
    InvalidFieldError,
    NotFoundError,
)
from shiftbell.core.events import Topic
from shiftbell.core.formatting import format_day_range
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.roster.errors import TimeOffClosedError, TimeOffOverlapError
from shiftbell.roster.models import Shift, ShiftStatus, TimeOff
from shiftbell.roster.queries import select_shifts_between
from shiftbell.roster.schemas import TimeOffCreate, TimeOffRead
from shiftbell.roster.validation import get_active_member, lock_roster
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import select_department_member_ids

ACTIVE_STATUSES = (ReviewStatus.PENDING, ReviewStatus.APPROVED)


def build_absence_filter(
    context: VenueContext, member_id_column: QueryableAttribute[UUID]
) -> ColumnElement[bool]:
    """Match the members whose absences the caller may see: themselves and those they roster."""
    if context.is_manager:
        return true()
    is_caller = member_id_column == context.member.id
    if not context.is_supervisor_or_above:
        return is_caller
    supervised_ids = select_department_member_ids(context.venue.id, *context.member.department_ids)
    return or_(is_caller, member_id_column.in_(supervised_ids))


def select_time_off(
    context: VenueContext, start_date: date, end_date: date, statuses: Sequence[ReviewStatus]
) -> Select[TimeOff]:
    """Select the time off with one of `statuses` that includes a day of the range."""
    return (
        select(TimeOff)
        .join(TimeOff.request)
        .options(contains_eager(TimeOff.request))
        .where(
            TimeOff.venue_id == context.venue.id,
            TimeOff.end_date >= start_date,
            TimeOff.start_date <= end_date,
            ApprovalRequest.status.in_(statuses),
        )
        .order_by(TimeOff.start_date, TimeOff.id)
    )


async def list_time_off(
    context: VenueContext, start_date: date, end_date: date
) -> Sequence[TimeOff]:
    statement = select_time_off(context, start_date, end_date, ACTIVE_STATUSES)
    periods = await context.session.scalars(
        statement.where(build_absence_filter(context, TimeOff.member_id))
    )
    return periods.all()


async def list_upcoming_time_off(context: VenueContext) -> Sequence[TimeOff]:
    """Return what has not ended, declined included: the caller's own, or all for a manager."""
    statuses = (*ACTIVE_STATUSES, ReviewStatus.DECLINED)
    statement = select_time_off(context, context.today, date.max, statuses)
    if not context.is_manager:
        statement = statement.where(TimeOff.member_id == context.member.id)
    return (await context.session.scalars(statement)).all()


def can_manage_absence(context: VenueContext, member_id: UUID) -> bool:
    return context.is_manager or member_id == context.member.id


def describe_time_off(context: VenueContext, time_off: TimeOff) -> TimeOffRead:
    can_read_notes = can_manage_absence(context, time_off.member_id)
    return TimeOffRead(
        id=time_off.id,
        member_id=time_off.member_id,
        start_date=time_off.start_date,
        end_date=time_off.end_date,
        review_status=time_off.request.status,
        note=time_off.request.note if can_read_notes else "",
        decision_note=time_off.request.decision_note if can_read_notes else "",
    )


async def validate_time_off(context: VenueContext, member_id: UUID, body: TimeOffCreate) -> None:
    await get_active_member(context, member_id)
    if not can_manage_absence(context, member_id):
        raise ForbiddenError
    if body.start_date < context.today and not context.is_manager:
        raise InvalidFieldError("startDate", "Choose today or a later day.")
    statement = select_time_off(context, body.start_date, body.end_date, ACTIVE_STATUSES)
    overlapping_period = await context.session.scalar(
        statement.where(TimeOff.member_id == member_id)
    )
    if overlapping_period:
        days = format_day_range(overlapping_period.start_date, overlapping_period.end_date)
        raise TimeOffOverlapError(f"That overlaps time off already booked for {days}.")


async def summarize_time_off(context: VenueContext, time_off: TimeOff) -> str:
    """Return the days, and the number of published shifts that an approval leaves uncovered."""
    days = format_day_range(time_off.start_date, time_off.end_date)
    statement = select_shifts_between(context, time_off.start_date, time_off.end_date).where(
        Shift.member_id == time_off.member_id, Shift.status == ShiftStatus.PUBLISHED
    )
    shift_count = len((await context.session.scalars(statement)).all())
    if shift_count == 0:
        return days
    return f"{days}, with {shift_count} {'shift' if shift_count == 1 else 'shifts'} to cover"


async def create_time_off(context: VenueContext, body: TimeOffCreate) -> TimeOff:
    """A manager's entry is approved at once; anyone else's waits for a manager."""
    member_id = body.member_id or context.member.id
    await lock_roster(context)
    if existing_time_off := await context.find_record(TimeOff, body.id):
        if not can_manage_absence(context, existing_time_off.member_id):
            raise DuplicateRecordError
        return existing_time_off
    await validate_time_off(context, member_id, body)

    time_off = TimeOff(
        id=body.id,
        venue_id=context.venue.id,
        member_id=member_id,
        start_date=body.start_date,
        end_date=body.end_date,
    )
    request = ApprovalRequest(
        venue_id=context.venue.id,
        kind=ApprovalKind.TIME_OFF,
        member_id=member_id,
        subject_id=time_off.id,
        summary=await summarize_time_off(context, time_off),
        note=body.note,
        created_at=context.now,
    )
    if context.is_manager:
        close_request(context, request, ReviewStatus.APPROVED)
        await notify_absent_member(context, time_off, title="Time off added")
    else:
        await submit_request(context, request)
    time_off.request = request
    context.session.add(time_off)
    await context.session.flush()
    context.publish_event(Topic.ROSTER)
    return time_off


async def cancel_time_off(context: VenueContext, time_off_id: UUID) -> None:
    await lock_roster(context)
    time_off = await context.get_record(TimeOff, time_off_id)
    if not can_manage_absence(context, time_off.member_id):
        raise NotFoundError
    if time_off.request.status is ReviewStatus.WITHDRAWN:
        # A retry after a lost response.
        return
    is_locked = time_off.end_date < context.today and not context.is_manager
    if is_locked or time_off.request.status not in ACTIVE_STATUSES:
        raise TimeOffClosedError
    close_request(context, time_off.request, ReviewStatus.WITHDRAWN)
    # The note belongs to the approval, whose author `decided_by` no longer names.
    time_off.request.decision_note = ""
    await notify_absent_member(context, time_off, title="Time off cancelled")
    context.publish_event(Topic.ROSTER)


async def notify_absent_member(context: VenueContext, time_off: TimeOff, *, title: str) -> None:
    await notify_members(
        context,
        member_ids={time_off.member_id} - {context.member.id},
        kind=NotificationKind.REQUEST,
        title=title,
        body=format_day_range(time_off.start_date, time_off.end_date),
        path="/time-off",
    )
