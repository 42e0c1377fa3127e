"""The checks that every write to the roster shares."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from shiftbell.core.errors import InvalidFieldError
from shiftbell.roster.errors import (
    ArchivedDepartmentError,
    InactiveMemberError,
    ShiftOverlapError,
)
from shiftbell.roster.formatting import format_shift_time
from shiftbell.roster.intervals import HasInterval
from shiftbell.roster.models import MAX_SHIFT_DURATION, Shift
from shiftbell.roster.queries import build_overlap_filter, can_see_shift, select_active_shifts
from shiftbell.venues.context import VenueContext
from shiftbell.venues.errors import NotAMemberError
from shiftbell.venues.models import Department, Member


async def lock_roster(context: VenueContext) -> None:
    """Serialize the venue's roster writes until the commit. Call it before reading what to change.

    A copy or a swap spans several members, shifts and requests; one lock cannot deadlock.
    """
    lock_key = func.hashtextextended(f"roster:{context.venue.id}", 0)
    await context.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    # A removal of the caller or of the venue may have committed since the access check.
    statement = select(Member.id).where(Member.id == context.member.id, Member.removed_at.is_(None))
    if await context.session.scalar(statement) is None:
        raise NotAMemberError


def has_valid_duration(interval: HasInterval) -> bool:
    return timedelta(0) < interval.end - interval.start <= MAX_SHIFT_DURATION


def validate_duration(interval: HasInterval) -> None:
    if interval.end <= interval.start:
        raise InvalidFieldError("end", "The end must be after the start.")
    if not has_valid_duration(interval):
        raise InvalidFieldError("end", "A shift can be at most 16 hours long.")


async def validate_department(context: VenueContext, department_id: UUID) -> None:
    department = await context.get_record(Department, department_id)
    context.require_supervision(department_id)
    if department.archived:
        raise ArchivedDepartmentError


async def get_active_member(context: VenueContext, member_id: UUID) -> Member:
    member = await context.get_record(Member, member_id)
    if not member.active:
        raise InactiveMemberError(f"{member.display_name} is no longer on the team.")
    return member


async def validate_no_overlap(
    context: VenueContext,
    member: Member,
    interval: HasInterval,
    *,
    ignored_shift_ids: Collection[UUID] = (),
) -> None:
    overlapping_shift = await context.session.scalar(
        select_active_shifts(context)
        .where(
            Shift.member_id == member.id,
            Shift.id.not_in(ignored_shift_ids),
            build_overlap_filter(interval),
        )
        .limit(1)
    )
    if overlapping_shift is None:
        return
    subject = (
        "You already have" if member is context.member else f"{member.display_name} already has"
    )
    if not can_see_shift(context, overlapping_shift):
        raise ShiftOverlapError(f"{subject} a shift planned at that time.")
    shift_time = format_shift_time(overlapping_shift, context.venue.zone)
    raise ShiftOverlapError(f"{subject} a shift on {shift_time}.")
