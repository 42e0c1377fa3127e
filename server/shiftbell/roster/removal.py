from uuid import UUID

from sqlalchemy import delete, select, update

from shiftbell.approvals.models import ApprovalKind, ApprovalRequest
from shiftbell.core.events import Topic
from shiftbell.roster.cover_cleanup import withdraw_claims, withdraw_cover
from shiftbell.roster.models import Shift, ShiftStatus, Unavailability
from shiftbell.roster.validation import lock_roster
from shiftbell.venues.context import VenueContext


async def remove_member_from_roster(context: VenueContext, member_id: UUID) -> None:
    """Open the member's future shifts and erase their time off, unavailability and offers.

    Call it after locking the member's row, the lock order of a kiosk request, and before clearing
    its `user_id`: roster writes wait for that update while they hold the roster lock.
    """
    session = context.session
    await lock_roster(context)
    is_own_shift = (Shift.member_id == member_id) & (Shift.status != ShiftStatus.CANCELLED)
    await withdraw_cover(context, list(await session.scalars(select(Shift.id).where(is_own_shift))))
    await withdraw_claims(
        context,
        ApprovalRequest.member_id == member_id,
        reason="The person who asked for your shift has left the team. It's still yours.",
    )

    await session.execute(
        update(Shift)
        .where(is_own_shift, Shift.start > context.now)
        .values(member_id=None, reminded_at=None)
    )
    await session.execute(delete(Unavailability).filter_by(member_id=member_id))
    # Deleting a request cascades to its time off.
    await session.execute(
        delete(ApprovalRequest).filter_by(member_id=member_id, kind=ApprovalKind.TIME_OFF)
    )
    context.publish_event(Topic.ROSTER, Topic.APPROVALS)
