"""Creating, editing, cancelling and publishing shifts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from shiftbell.core.events import Topic
from shiftbell.roster import notifications, queries
from shiftbell.roster.cover_cleanup import withdraw_cover
from shiftbell.roster.errors import ShiftCancelledError
from shiftbell.roster.intervals import Interval
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.roster.schemas import RosterRange, ShiftCreate, ShiftUpdate
from shiftbell.roster.validation import (
    get_active_member,
    lock_roster,
    validate_department,
    validate_duration,
    validate_no_overlap,
)
from shiftbell.venues.context import VenueContext

# A colleague agreed to these values, so changing one ends an offer, a swap or a claim.
AGREED_FIELDS = {"member_id", "department_id", "start", "end"}


async def create_shifts(context: VenueContext, drafts: Sequence[ShiftCreate]) -> list[Shift]:
    """Create all of `drafts`, or none if one is refused."""
    await lock_roster(context)
    shifts = []
    for draft in drafts:
        if existing_shift := await context.find_record(Shift, draft.id):
            context.require_supervision(existing_shift.department_id)
            shifts.append(existing_shift)
            continue
        validate_duration(draft)
        await validate_department(context, draft.department_id)
        if draft.member_id:
            member = await get_active_member(context, draft.member_id)
            await validate_no_overlap(context, member, draft)
        shift = Shift(venue_id=context.venue.id, **dict(draft))
        context.session.add(shift)
        await context.session.flush()
        shifts.append(shift)
    context.publish_event(Topic.ROSTER)
    return shifts


async def get_editable_shift(context: VenueContext, shift_id: UUID) -> Shift:
    await lock_roster(context)
    shift = await queries.get_visible_shift(context, shift_id)
    context.require_supervision(shift.department_id)
    if shift.status is ShiftStatus.CANCELLED:
        raise ShiftCancelledError
    return shift


async def update_shift(context: VenueContext, shift_id: UUID, body: ShiftUpdate) -> Shift:
    shift = await get_editable_shift(context, shift_id)
    changes = {
        name: value
        for name, value in body.model_dump(exclude_unset=True, by_alias=False).items()
        if value != getattr(shift, name) and (value is not None or name == "member_id")
    }
    if not changes:
        return shift

    interval = Interval(body.start or shift.start, body.end or shift.end)
    validate_duration(interval)
    if "department_id" in changes:
        await validate_department(context, changes["department_id"])
    if member_id := changes.get("member_id", shift.member_id):
        member = await get_active_member(context, member_id)
        await validate_no_overlap(context, member, interval, ignored_shift_ids=[shift.id])

    previous_member_id, previous_time = shift.member_id, Interval(shift.start, shift.end)
    for name, value in changes.items():
        setattr(shift, name, value)
    if shift.status is ShiftStatus.PUBLISHED:
        if "member_id" in changes or "start" in changes:
            shift.reminded_at = None
        if AGREED_FIELDS & changes.keys():
            await withdraw_cover(context, [shift.id])
        await notifications.notify_shift_edited(context, shift, previous_member_id, previous_time)
    context.publish_event(Topic.ROSTER)
    return shift


async def cancel_shift(context: VenueContext, shift_id: UUID) -> None:
    """Delete a draft. A published shift stays as a cancelled record, since punches refer to it."""
    shift = await get_editable_shift(context, shift_id)
    if shift.status is ShiftStatus.DRAFT:
        await context.session.delete(shift)
    else:
        shift.status = ShiftStatus.CANCELLED
        await withdraw_cover(context, [shift.id])
        await notifications.notify_about_shift(
            context, shift, [shift.member_id], title="Your shift has been cancelled"
        )
    context.publish_event(Topic.ROSTER)


async def list_drafts(context: VenueContext, roster_range: RosterRange) -> Sequence[Shift]:
    return await queries.list_shifts(context, roster_range, Shift.status == ShiftStatus.DRAFT)


async def publish_shifts(context: VenueContext, roster_range: RosterRange) -> Sequence[Shift]:
    await lock_roster(context)
    shifts = await list_drafts(context, roster_range)
    for shift in shifts:
        shift.status = ShiftStatus.PUBLISHED
    if shifts:
        await notifications.notify_shifts_published(context, shifts)
        context.publish_event(Topic.ROSTER)
    return shifts


async def delete_drafts(context: VenueContext, roster_range: RosterRange) -> None:
    await lock_roster(context)
    draft_ids = [shift.id for shift in await list_drafts(context, roster_range)]
    await context.session.execute(delete(Shift).where(Shift.id.in_(draft_ids)))
    context.publish_event(Topic.ROSTER)
