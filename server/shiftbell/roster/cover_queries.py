"""Reading open shifts, offers and swaps."""

from sqlalchemy import func, or_, select
from sqlalchemy.orm import aliased

from shiftbell.approvals.models import ApprovalRequest
from shiftbell.roster.cover_cleanup import select_pending_claims
from shiftbell.roster.intervals import has_overlap
from shiftbell.roster.models import MAX_SHIFT_DURATION, Shift, ShiftOffer, ShiftStatus
from shiftbell.roster.queries import describe_shift, select_active_shifts
from shiftbell.roster.schemas import ShiftCover, ShiftRead
from shiftbell.venues.context import VenueContext

SWAP_SHIFT = aliased(Shift)
# An offer expires when its shift, or the one that it asks for in exchange, starts.
FIRST_START = func.least(Shift.start, SWAP_SHIFT.start)


def is_offered_to_caller(context: VenueContext, shift: Shift, swap_shift: Shift | None) -> bool:
    if swap_shift:
        return swap_shift.member_id == context.member.id
    is_in_department = shift.department_id in context.member.department_ids
    return is_in_department and shift.member_id != context.member.id


async def list_shift_cover(context: VenueContext) -> list[ShiftCover]:
    """Return the open and offered shifts that concern the caller, in start order.

    A shift is listed until `FIRST_START` or, with a pending claim, until it ends.
    """
    claimed_shift_ids = select_pending_claims(context).with_only_columns(ApprovalRequest.subject_id)
    result = await context.session.execute(
        select(Shift, SWAP_SHIFT)
        .outerjoin(ShiftOffer, ShiftOffer.shift_id == Shift.id)
        .outerjoin(SWAP_SHIFT, SWAP_SHIFT.id == ShiftOffer.swap_shift_id)
        .where(
            Shift.venue_id == context.venue.id,
            Shift.status == ShiftStatus.PUBLISHED,
            Shift.start > context.now - MAX_SHIFT_DURATION,
            Shift.end > context.now,
            or_(context.now < FIRST_START, Shift.id.in_(claimed_shift_ids)),
            or_(Shift.member_id.is_(None), ShiftOffer.id.is_not(None)),
        )
        .order_by(Shift.start, Shift.id)
    )
    rows = [
        (shift, swap_shift)
        for shift, swap_shift in result
        if shift.member_id == context.member.id
        or context.can_supervise(shift.department_id)
        or is_offered_to_caller(context, shift, swap_shift)
    ]
    if not rows:
        return []

    claims = await context.session.scalars(select_pending_claims(context))
    claimant_ids = {claim.subject_id: claim.member_id for claim in claims}
    own_shifts = await list_own_upcoming_shifts(context)
    zone = context.venue.zone
    return [
        ShiftCover(
            shift=describe_shift(shift, zone),
            swap_shift=describe_shift(swap_shift, zone) if swap_shift else None,
            claimant_id=claimant_ids.get(shift.id),
            can_claim=shift.id not in claimant_ids
            and is_offered_to_caller(context, shift, swap_shift)
            and not any(own is not swap_shift and has_overlap(own, shift) for own in own_shifts),
        )
        for shift, swap_shift in rows
    ]


async def list_own_upcoming_shifts(context: VenueContext) -> list[Shift]:
    shifts = await context.session.scalars(
        select_active_shifts(context).where(
            Shift.member_id == context.member.id,
            Shift.status == ShiftStatus.PUBLISHED,
            Shift.start > context.now - MAX_SHIFT_DURATION,
        )
    )
    return list(shifts)


async def list_claimable_shifts(context: VenueContext) -> list[ShiftRead]:
    """Return the open and offered shifts that the caller can claim now. Swaps are left out."""
    entries = await list_shift_cover(context)
    return [entry.shift for entry in entries if entry.can_claim and not entry.swap_shift]
