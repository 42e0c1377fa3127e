"""Erases a person while the venue keeps its pay, safety and stock records."""

from uuid import UUID

from sqlalchemy import case, delete, select, update

from shiftbell.administration.errors import OwnsVenueError
from shiftbell.approvals.models import ApprovalKind, ApprovalRequest
from shiftbell.auth.access import UserContext
from shiftbell.auth.models import User
from shiftbell.core.events import Topic
from shiftbell.core.outbox_models import OutboxMessage
from shiftbell.notifications.models import PushTicket
from shiftbell.notifications.service import delete_member_notifications
from shiftbell.posts.service import delete_member_content
from shiftbell.roster.removal import remove_member_from_roster
from shiftbell.team.errors import OwnerRoleError
from shiftbell.team.invites import revoke_member_invites
from shiftbell.team.permissions import lock_current_member, require_authority
from shiftbell.time_clock.models import Punch, WorkSession
from shiftbell.venues.context import VenueContext, build_venue_context
from shiftbell.venues.models import FORMER_MEMBER_NAME, Member, Role, Venue
from shiftbell.venues.pins import set_pin

# A correction must have a reason, so the text is replaced instead of cleared.
ERASED_REASON = "Reason erased"


async def remove_member(context: VenueContext, member_id: UUID) -> None:
    require_authority(context, (await context.get_record(Member, member_id)).role)
    await anonymize_member(context, member_id)


async def delete_account(context: UserContext) -> None:
    session = context.session
    # Locking the user first would deadlock with a write that queues a push to them. If they join a
    # venue meanwhile, the foreign key of that member rolls the deletion back.
    result = await session.execute(
        select(Venue, Member)
        .join(Member)
        .where(Member.user_id == context.user.id)
        # Concurrent deletions must lock the rosters of their shared venues in the same order.
        .order_by(Venue.id)
    )
    memberships = result.all()
    if owned_names := [venue.name for venue, member in memberships if member.role is Role.OWNER]:
        raise OwnsVenueError(sorted(owned_names))

    for venue, member in memberships:
        venue_context = build_venue_context(context, venue=venue, member=member)
        await anonymize_member(venue_context, member.id)
    # A worker that holds a ticket or a message inserts the other kind of row, which references the
    # user. Waiting for it in the cascade, with the user locked, would deadlock.
    for model in (PushTicket, OutboxMessage):
        await session.execute(delete(model).where(model.user_id == context.user.id))
    # Sessions, push tokens and magic links cascade from the user.
    await session.execute(delete(User).where(User.id == context.user.id))


async def anonymize_member(context: VenueContext, member_id: UUID) -> None:
    member = await lock_current_member(context, member_id)
    if member.role is Role.OWNER:
        raise OwnerRoleError("The owner can't be removed. Transfer ownership first.")

    await remove_member_from_roster(context, member.id)
    await delete_member_content(context, member.id)
    await delete_member_notifications(context, member.id)
    await revoke_member_invites(context, member.id)
    await erase_personal_notes(context, member.id)

    set_pin(context.settings, member, None)
    member.user_id = None
    member.display_name = FORMER_MEMBER_NAME
    member.payroll_id = None
    member.active = False
    member.deactivated_at = member.deactivated_at or context.now
    member.removed_at = context.now
    # The name appears in the replies of every feature.
    context.publish_event(*Topic)


async def erase_personal_notes(context: VenueContext, member_id: UUID) -> None:
    """Erase the free text on the requests and punch corrections of `member_id`, by any author."""
    session = context.session
    # The note of a held punch is a `HoldReason`, which no person typed.
    note = case((ApprovalRequest.kind == ApprovalKind.LATE_PUNCH, ApprovalRequest.note), else_="")
    await session.execute(
        update(ApprovalRequest).filter_by(member_id=member_id).values(note=note, decision_note="")
    )
    # The payload of a waste request is the whole movement, with a copy of the note.
    await session.execute(
        update(ApprovalRequest)
        .filter_by(member_id=member_id, kind=ApprovalKind.WASTE_ABOVE_STOCK)
        .values(payload=ApprovalRequest.payload.concat({"note": ""}))
    )
    for model in (Punch, WorkSession):
        await session.execute(
            update(model)
            .where(model.member_id == member_id, model.edit_reason.is_not(None))
            .values(edit_reason=ERASED_REASON)
        )
