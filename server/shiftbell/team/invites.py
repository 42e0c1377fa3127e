"""Creating, listing and revoking invites."""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4, uuid5

from sqlalchemy import delete, or_, select

from shiftbell.core.context import Context
from shiftbell.core.events import Topic
from shiftbell.team.errors import InviteUsedError, MemberNotInvitableError
from shiftbell.team.models import Invite
from shiftbell.team.permissions import (
    can_manage_role,
    lock_current_member,
    require_authority,
    require_grantable_role,
)
from shiftbell.team.schemas import InviteCreate
from shiftbell.venues.context import VenueContext
from shiftbell.venues.departments import validate_department_ids
from shiftbell.venues.models import Role

# Omits the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)


async def create_invites(context: VenueContext, body: InviteCreate, *, count: int) -> list[Invite]:
    """The invites' ids are derived from `body.id`, so a retry returns the same codes."""
    invite_ids = [body.id, *(uuid5(body.id, str(index)) for index in range(1, count))]
    if existing_invites := await find_invites(context, invite_ids):
        return existing_invites
    require_grantable_role(context, body.role)
    department_ids = await validate_department_ids(context, body.department_ids)
    return [add_invite(context, invite_id, body.role, department_ids) for invite_id in invite_ids]


async def find_invites(context: VenueContext, invite_ids: list[UUID]) -> list[Invite]:
    """Return those of `invite_ids` that exist, in order, if the caller may read their codes."""
    statement = select(Invite).where(Invite.venue_id == context.venue.id, Invite.id.in_(invite_ids))
    invites = (await context.session.scalars(statement)).all()
    for invite in invites:
        require_authority(context, invite.role)
    return sorted(invites, key=lambda invite: invite_ids.index(invite.id))


async def create_member_invite(context: VenueContext, member_id: UUID) -> Invite:
    """Return an invite that links an account to `member_id`, replacing any earlier one."""
    member = await lock_current_member(context, member_id)
    require_authority(context, member.role)
    if member.user_id or not member.active:
        raise MemberNotInvitableError
    await revoke_member_invites(context, member.id)
    invite = add_invite(context, uuid4(), member.role, member.department_ids)
    invite.member_id = member.id
    return invite


def add_invite(
    context: VenueContext, invite_id: UUID, role: Role, department_ids: list[UUID]
) -> Invite:
    invite = Invite(
        id=invite_id,
        venue_id=context.venue.id,
        code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
        role=role,
        department_ids=department_ids,
        created_by=context.member.id,
        expires_at=context.now + INVITE_LIFETIME,
    )
    context.session.add(invite)
    context.publish_event(Topic.TEAM)
    return invite


async def list_open_invites(context: VenueContext) -> list[Invite]:
    """Return the unused, unexpired invites. A code grants its role, so managers' are hidden."""
    invites = await context.session.scalars(
        select(Invite)
        .where(
            Invite.venue_id == context.venue.id,
            Invite.used_by.is_(None),
            Invite.expires_at > context.now,
        )
        .order_by(Invite.expires_at.desc(), Invite.code)
    )
    return [invite for invite in invites if can_manage_role(context, invite.role)]


async def revoke_invite(context: VenueContext, invite_id: UUID) -> None:
    invite = await context.get_record(Invite, invite_id, lock=True)
    require_authority(context, invite.role)
    if invite.used_by:
        raise InviteUsedError
    await context.session.delete(invite)
    context.publish_event(Topic.TEAM)


async def revoke_member_invites(context: Context, member_id: UUID) -> None:
    """Delete the unused invites made by or for `member_id`, whose rights are changing."""
    await context.session.execute(
        delete(Invite).where(
            Invite.used_by.is_(None),
            or_(Invite.member_id == member_id, Invite.created_by == member_id),
        )
    )
