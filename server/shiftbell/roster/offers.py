"""Offering a shift to its department, or proposing to swap it for a colleague's."""

from uuid import UUID

from sqlalchemy import or_, select

from shiftbell.approvals.models import (
    OTHER_SUMMARY_KEY,
    ApprovalKind,
    ApprovalRequest,
    ReviewStatus,
)
from shiftbell.approvals.service import close_request
from shiftbell.core.errors import ForbiddenError, InvalidFieldError
from shiftbell.core.events import Topic
from shiftbell.notifications.models import NotificationKind
from shiftbell.roster.cover_cleanup import find_claim, withdraw_cover
from shiftbell.roster.cover_queries import FIRST_START, SWAP_SHIFT
from shiftbell.roster.errors import (
    AlreadyOfferedError,
    OutsideDepartmentError,
    ShiftUnavailableError,
)
from shiftbell.roster.formatting import build_claim_summary, build_offer_summary, format_shift_time
from shiftbell.roster.models import Shift, ShiftOffer, ShiftStatus
from shiftbell.roster.notifications import notify_about_shift
from shiftbell.roster.queries import get_visible_shift
from shiftbell.roster.validation import get_active_member, lock_roster, validate_no_overlap
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import list_department_member_ids


async def get_upcoming_shift(context: VenueContext, shift_id: UUID) -> Shift:
    shift = await get_visible_shift(context, shift_id)
    if shift.status is not ShiftStatus.PUBLISHED:
        raise ShiftUnavailableError
    if shift.start <= context.now:
        raise ShiftUnavailableError("That shift has already started.")
    return shift


async def find_offer(context: VenueContext, shift: Shift) -> ShiftOffer | None:
    return await context.session.scalar(select(ShiftOffer).filter_by(shift_id=shift.id))


async def find_swap_shift(context: VenueContext, offer: ShiftOffer | None) -> Shift | None:
    if offer is None or offer.swap_shift_id is None:
        return None
    return await context.get_record(Shift, offer.swap_shift_id)


async def validate_assignee(
    context: VenueContext, member_id: UUID, shift: Shift, released_shift: Shift | None
) -> None:
    member = await get_active_member(context, member_id)
    if shift.department_id not in member.department_ids:
        subject = "You aren't" if member is context.member else f"{member.display_name} isn't"
        raise OutsideDepartmentError(f"{subject} in that shift's department.")
    ignored_shift_ids = [released_shift.id] if released_shift else []
    await validate_no_overlap(context, member, shift, ignored_shift_ids=ignored_shift_ids)


async def validate_transfer(
    context: VenueContext, assignee_id: UUID, shift: Shift, swap_shift: Shift | None
) -> None:
    """Check that `assignee_id` can work `shift`, and that its member can work `swap_shift`."""
    await validate_assignee(context, assignee_id, shift, swap_shift)
    if swap_shift and shift.member_id:
        await get_upcoming_shift(context, swap_shift.id)
        await validate_assignee(context, shift.member_id, swap_shift, shift)


async def validate_not_offered(context: VenueContext, shift_ids: list[UUID]) -> None:
    """A shift is in one offer at most. An expired offer does not count."""
    is_involved = or_(ShiftOffer.shift_id.in_(shift_ids), ShiftOffer.swap_shift_id.in_(shift_ids))
    offer_ids = (
        select(ShiftOffer.id)
        .join(Shift, Shift.id == ShiftOffer.shift_id)
        .outerjoin(SWAP_SHIFT, SWAP_SHIFT.id == ShiftOffer.swap_shift_id)
        .where(is_involved, context.now < FIRST_START)
    )
    if await context.session.scalar(select(offer_ids.exists())):
        raise AlreadyOfferedError


async def offer_shift(context: VenueContext, shift_id: UUID, swap_shift_id: UUID | None) -> None:
    await lock_roster(context)
    shift = await get_upcoming_shift(context, shift_id)
    if shift.member_id != context.member.id:
        raise ForbiddenError("You can only offer your own shifts.")
    swap_shift = await get_upcoming_shift(context, swap_shift_id) if swap_shift_id else None
    offer = await find_offer(context, shift)
    if offer and offer.swap_shift_id == swap_shift_id:
        # A retry after a lost response.
        return
    await validate_not_offered(context, [shift.id, swap_shift_id or shift.id])
    if offer:
        # That offer has expired, and `ShiftOffer.shift_id` is unique.
        await withdraw_cover(context, [shift.id])

    shift_time = format_shift_time(shift, context.venue.zone)
    if swap_shift:
        if swap_shift.member_id is None or swap_shift.member_id == context.member.id:
            raise InvalidFieldError("swapShiftId", "Choose a colleague's shift.")
        await validate_transfer(context, swap_shift.member_id, shift, swap_shift)
        recipient_ids = {swap_shift.member_id}
        title = "{name} would like to swap"
        body = f"Their {shift_time} for your {format_shift_time(swap_shift, context.venue.zone)}"
    else:
        recipient_ids = await list_department_member_ids(
            context, context.venue.id, shift.department_id
        )
        title, body = "{name} is offering a shift", shift_time

    context.session.add(
        ShiftOffer(venue_id=context.venue.id, shift_id=shift.id, swap_shift_id=swap_shift_id)
    )
    await notify_about_shift(
        context, shift, recipient_ids, title=title, body=body, kind=NotificationKind.SHIFT_COVER
    )
    context.publish_event(Topic.ROSTER)


def record_declined_swap(context: VenueContext, shift: Shift, swap_shift: Shift) -> None:
    """Store a request that the caller declined, so that the member of `shift` sees the outcome."""
    request = ApprovalRequest(
        venue_id=context.venue.id,
        kind=ApprovalKind.SHIFT_SWAP,
        member_id=shift.member_id,
        other_member_id=context.member.id,
        subject_id=swap_shift.id,
        summary=build_claim_summary(swap_shift, shift, context.venue.zone),
        payload={OTHER_SUMMARY_KEY: build_offer_summary(swap_shift, shift, context.venue.zone)},
        created_at=context.now,
    )
    close_request(context, request, ReviewStatus.DECLINED)
    context.session.add(request)


async def end_offer(context: VenueContext, shift_id: UUID) -> None:
    """The shift's member takes the offer back, or the colleague turns the swap down."""
    await lock_roster(context)
    shift = await get_visible_shift(context, shift_id)
    offer = await find_offer(context, shift)
    if offer is None:
        raise ShiftUnavailableError("This shift is no longer on offer.")
    swap_shift = await find_swap_shift(context, offer)
    is_recipient = swap_shift is not None and swap_shift.member_id == context.member.id
    if shift.member_id != context.member.id and not is_recipient:
        raise ForbiddenError("You can only take back your own offers.")

    if swap_shift and is_recipient:
        if claim := await find_claim(context, shift):
            # `withdraw_cover` would send a second notification for a pending claim.
            close_request(context, claim, ReviewStatus.WITHDRAWN)
        else:
            record_declined_swap(context, shift, swap_shift)
    await withdraw_cover(context, [shift.id])
    await notify_about_shift(
        context,
        shift,
        [shift.member_id],
        title="{name} can't swap with you",
        kind=NotificationKind.SHIFT_COVER,
    )
    context.publish_event(Topic.ROSTER)
