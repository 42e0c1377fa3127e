"""Transferring and deleting a venue. Both need fresh proof of the owner's identity."""

from sqlalchemy import delete, select

from shiftbell.administration.schemas import OwnershipTransfer
from shiftbell.approvals.models import ApprovalRequest
from shiftbell.auth.identity import confirm_identity
from shiftbell.auth.schemas import IdentityProof
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.core.errors import ForbiddenError, InvalidFieldError
from shiftbell.core.events import Topic
from shiftbell.core.models import VenueRecord
from shiftbell.inventory.models import Item
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.photos.models import Photo
from shiftbell.posts.models import Post
from shiftbell.roster.models import Shift
from shiftbell.roster.validation import lock_roster
from shiftbell.sops.models import Sop
from shiftbell.team.events import publish_member_change
from shiftbell.team.invites import revoke_member_invites
from shiftbell.team.models import Invite
from shiftbell.team.permissions import lock_current_member
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member, Role, Venue

# The rows that writes and tasks lock after members and the roster, in their lock order.
LOCKED_MODELS = (
    Shift,
    ChecklistTemplate,
    ChecklistRun,
    Item,
    Post,
    Sop,
    Invite,
    ApprovalRequest,
    Photo,
)


async def lock_confirmed_owner(context: VenueContext, proof: IdentityProof) -> Member:
    await confirm_identity(context, context.member.user_id, proof)
    await context.lock_venue()
    owner = await lock_current_member(context, context.member.id)
    # A concurrent transfer may have committed since the role was checked.
    if owner.role is not Role.OWNER:
        raise ForbiddenError
    return owner


async def transfer_ownership(context: VenueContext, body: OwnershipTransfer) -> None:
    """Make the member the owner. The previous owner becomes a manager."""
    owner = await lock_confirmed_owner(context, body)
    successor = await lock_current_member(context, body.member_id)
    if successor is owner or not successor.active or successor.user_id is None:
        raise InvalidFieldError("memberId", "Choose another active member who has an account.")

    owner.role = Role.MANAGER
    # The unique index allows one owner per venue after each statement.
    await context.session.flush()
    successor.role = Role.OWNER
    await revoke_member_invites(context, owner.id)
    await notify_members(
        context,
        member_ids=[successor.id],
        kind=NotificationKind.REQUEST,
        title=f"You now own {context.venue.name}",
        body="{name} transferred ownership to you.",
        subject_member_id=owner.id,
        path="/settings",
    )
    publish_member_change(context, context.venue.id)


async def delete_venue(context: VenueContext, proof: IdentityProof) -> None:
    """Delete every row of the venue. The caller deletes its photo files after the commit."""
    await lock_confirmed_owner(context, proof)
    await wait_for_open_writes(context)
    await context.session.execute(delete(Venue).where(Venue.id == context.venue.id))
    context.publish_event(Topic.TEAM)


async def wait_for_open_writes(context: VenueContext) -> None:
    """Acquire the locks that the venue's writes hold, while those writes can still commit.

    DELETE blocks foreign key checks on the venue before it cascades, so it would deadlock with a
    write that has locked a row and then inserts one.
    """
    await lock_all_rows(context, Member)
    await lock_roster(context)
    for model in LOCKED_MODELS:
        await lock_all_rows(context, model)


async def lock_all_rows(context: VenueContext, model: type[VenueRecord]) -> None:
    statement = select(model.id).where(model.venue_id == context.venue.id).order_by(model.id)
    await context.session.execute(statement.with_for_update(key_share=True))
