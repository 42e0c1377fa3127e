"""Joining a venue with an invite code."""

from sqlalchemy import select

from shiftbell.auth.access import UserContext
from shiftbell.auth.throttle import INVITE_THROTTLE
from shiftbell.team.errors import (
    AlreadyAMemberError,
    InviteExpiredError,
    InviteUsedError,
    UnknownInviteError,
)
from shiftbell.team.events import publish_member_change
from shiftbell.team.models import Invite
from shiftbell.venues.errors import MemberDeactivatedError
from shiftbell.venues.models import Member, Venue
from shiftbell.venues.schemas import MembershipRead
from shiftbell.venues.service import add_user_to_venue, build_membership


async def redeem_invite(context: UserContext, code: str) -> MembershipRead:
    await INVITE_THROTTLE.count_attempt(context, str(context.user.id))
    invite = await lock_invite(context, code)
    venue = await context.session.get_one(Venue, invite.venue_id)
    # Checked first, so that a retry after a lost reply does not advise asking for a new code.
    await reject_existing_member(context, venue)
    require_open_invite(context, invite)

    if invite.member_id:
        # The member keeps the name that the roster and past payroll exports show.
        member = await context.session.get_one(Member, invite.member_id)
        member.user_id = context.user.id
    else:
        member = await add_user_to_venue(context, venue, role=invite.role)
        member.department_ids = invite.department_ids
    invite.used_by = member.id
    publish_member_change(context, venue.id)
    return build_membership(venue, member)


async def lock_invite(context: UserContext, code: str) -> Invite:
    # A change to a member locks that member and then deletes their invites: use the same order.
    member_id = select(Invite.member_id).where(Invite.code == code).scalar_subquery()
    await context.session.execute(
        select(Member.id).where(Member.id == member_id).with_for_update(key_share=True)
    )
    invite = await context.session.scalar(
        select(Invite).where(Invite.code == code).with_for_update()
    )
    if invite is None:
        raise UnknownInviteError
    return invite


def require_open_invite(context: UserContext, invite: Invite) -> None:
    if invite.used_by:
        raise InviteUsedError("That code has already been used. Ask your manager for a new one.")
    if invite.expires_at <= context.now:
        raise InviteExpiredError


async def reject_existing_member(context: UserContext, venue: Venue) -> None:
    member = await context.session.scalar(
        select(Member).where(Member.venue_id == venue.id, Member.user_id == context.user.id)
    )
    if member:
        raise AlreadyAMemberError(None if member.active else MemberDeactivatedError.message)
