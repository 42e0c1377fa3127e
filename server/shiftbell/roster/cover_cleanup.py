"""Ending the offers and claims of shifts that changed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, or_, select

from shiftbell.approvals.models import ApprovalKind, ApprovalRequest, ReviewStatus
from shiftbell.approvals.service import close_request
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.roster.models import Shift, ShiftOffer
from shiftbell.venues.context import VenueContext

COVER_KINDS = (ApprovalKind.SHIFT_CLAIM, ApprovalKind.SHIFT_SWAP)


def select_pending_claims(context: VenueContext) -> Select[ApprovalRequest]:
    """A claim's `subject_id` is the shift, and its `member_id` is the member who would take it."""
    return select(ApprovalRequest).where(
        ApprovalRequest.venue_id == context.venue.id,
        ApprovalRequest.status == ReviewStatus.PENDING,
        ApprovalRequest.kind.in_(COVER_KINDS),
    )


async def find_claim(context: VenueContext, shift: Shift) -> ApprovalRequest | None:
    return await context.session.scalar(
        select_pending_claims(context).where(ApprovalRequest.subject_id == shift.id)
    )


async def withdraw_cover(context: VenueContext, shift_ids: Collection[UUID]) -> None:
    """Delete the offers that involve `shift_ids` and withdraw the claims on them."""
    offered_shift_ids = await context.session.scalars(
        delete(ShiftOffer)
        .where(or_(ShiftOffer.shift_id.in_(shift_ids), ShiftOffer.swap_shift_id.in_(shift_ids)))
        .returning(ShiftOffer.shift_id)
    )
    await withdraw_claims(
        context,
        ApprovalRequest.subject_id.in_({*shift_ids, *offered_shift_ids}),
        reason="The shift has changed or is no longer on offer.",
    )


async def withdraw_claims(
    context: VenueContext, condition: ColumnElement[bool], *, reason: str
) -> None:
    """Withdraw the pending claims that match `condition`, and send `reason` to both members."""
    claims = await context.session.scalars(select_pending_claims(context).where(condition))
    for claim in claims.all():
        close_request(context, claim, ReviewStatus.WITHDRAWN)
        member_ids = {claim.member_id, claim.other_member_id} - {context.member.id}
        await notify_members(
            context,
            member_ids=[member_id for member_id in member_ids if member_id],
            kind=NotificationKind.SHIFT_COVER,
            title="Shift request closed",
            body=reason,
            path=f"/shifts/{claim.subject_id}",
        )
