"""Claiming an open or offered shift, accepting a swap, and applying the decision."""

from uuid import UUID

from shiftbell.approvals.models import (
    OTHER_SUMMARY_KEY,
    ApprovalKind,
    ApprovalRequest,
    ReviewStatus,
)
from shiftbell.approvals.schemas import ApprovalDecision
from shiftbell.approvals.service import close_request, decide_request, submit_request
from shiftbell.core.errors import ForbiddenError
from shiftbell.core.events import Topic
from shiftbell.notifications.models import NotificationKind
from shiftbell.roster.cover_cleanup import COVER_KINDS, find_claim, withdraw_cover
from shiftbell.roster.cover_queries import is_offered_to_caller
from shiftbell.roster.errors import AlreadyClaimedError, ShiftUnavailableError
from shiftbell.roster.formatting import build_claim_summary, build_offer_summary
from shiftbell.roster.models import Shift
from shiftbell.roster.notifications import notify_about_shift
from shiftbell.roster.offers import (
    find_offer,
    find_swap_shift,
    get_upcoming_shift,
    validate_transfer,
)
from shiftbell.roster.queries import get_visible_shift
from shiftbell.roster.validation import lock_roster
from shiftbell.venues.context import VenueContext


async def claim_shift(context: VenueContext, shift_id: UUID) -> ApprovalRequest:
    """The first claim holds the shift until it is decided or withdrawn."""
    await lock_roster(context)
    shift = await get_upcoming_shift(context, shift_id)
    offer = await find_offer(context, shift)
    if shift.member_id and offer is None:
        raise ShiftUnavailableError
    swap_shift = await find_swap_shift(context, offer)
    if not is_offered_to_caller(context, shift, swap_shift):
        raise ForbiddenError("This shift isn't open to you.")
    if claim := await find_claim(context, shift):
        if claim.member_id != context.member.id:
            raise AlreadyClaimedError
        return claim
    await validate_transfer(context, context.member.id, shift, swap_shift)

    claim = ApprovalRequest(
        kind=ApprovalKind.SHIFT_SWAP if swap_shift else ApprovalKind.SHIFT_CLAIM,
        member_id=context.member.id,
        other_member_id=shift.member_id,
        department_id=get_deciding_department_id(shift, swap_shift),
        subject_id=shift.id,
        summary=build_claim_summary(shift, swap_shift, context.venue.zone),
        payload={OTHER_SUMMARY_KEY: build_offer_summary(shift, swap_shift, context.venue.zone)},
    )
    await submit_request(context, claim)
    await notify_about_shift(
        context,
        shift,
        [shift.member_id],
        title="{name} accepted your swap" if swap_shift else "{name} can take your shift",
        body="It stays yours until the change is approved.",
        kind=NotificationKind.SHIFT_COVER,
    )
    context.publish_event(Topic.ROSTER)
    return claim


def get_deciding_department_id(shift: Shift, swap_shift: Shift | None) -> UUID | None:
    """Return None for a swap across two departments, which only a manager may decide."""
    if swap_shift and swap_shift.department_id != shift.department_id:
        return None
    return shift.department_id


async def withdraw_claim(context: VenueContext, shift_id: UUID) -> None:
    await lock_roster(context)
    shift = await get_visible_shift(context, shift_id)
    claim = await find_claim(context, shift)
    if claim is None or claim.member_id != context.member.id:
        raise ShiftUnavailableError("You have no request waiting for this shift.")
    close_request(context, claim, ReviewStatus.WITHDRAWN)
    await notify_about_shift(
        context,
        shift,
        [shift.member_id],
        title="{name} can no longer take your shift",
        kind=NotificationKind.SHIFT_COVER,
    )
    context.publish_event(Topic.ROSTER)


async def decide_roster_request(
    context: VenueContext, request_id: UUID, decision: ApprovalDecision
) -> ApprovalRequest:
    await lock_roster(context)
    kinds = (ApprovalKind.TIME_OFF, *COVER_KINDS)
    request = await decide_request(context, request_id, decision, kinds=kinds)
    if request.kind in COVER_KINDS and decision.is_approved:
        await transfer_shift(context, request)
    elif request.kind in COVER_KINDS:
        await apply_declined_claim(context, request)
    context.publish_event(Topic.ROSTER)
    return request


async def transfer_shift(context: VenueContext, claim: ApprovalRequest) -> None:
    shift = await context.get_record(Shift, claim.subject_id)
    if shift.end <= context.now:
        raise ShiftUnavailableError("That shift is over. Decline this request to clear it.")
    swap_shift = await find_swap_shift(context, await find_offer(context, shift))
    await validate_transfer(context, claim.member_id, shift, swap_shift)

    previous_member_id = shift.member_id
    if swap_shift:
        # The exclusion constraint is checked row by row, and the two shifts may overlap.
        shift.member_id = None
        await context.session.flush()
        swap_shift.member_id, swap_shift.reminded_at = previous_member_id, None
        await withdraw_cover(context, [swap_shift.id])
        await context.session.flush()
    shift.member_id, shift.reminded_at = claim.member_id, None
    await withdraw_cover(context, [shift.id])
    title = "Swap approved: your new shift" if swap_shift else "Your shift is covered"
    await notify_about_shift(context, swap_shift or shift, [previous_member_id], title=title)


async def apply_declined_claim(context: VenueContext, claim: ApprovalRequest) -> None:
    """A declined swap ends. An open or offered shift stays available to claim."""
    shift = await context.get_record(Shift, claim.subject_id)
    is_swap = claim.kind is ApprovalKind.SHIFT_SWAP
    if is_swap:
        await withdraw_cover(context, [shift.id])
    await notify_about_shift(
        context,
        shift,
        [shift.member_id],
        title=f"{'Swap' if is_swap else 'Cover'} declined: this shift stays yours",
        kind=NotificationKind.SHIFT_COVER,
    )
