from sqlalchemy import func, select

from shiftbell.auth.access import UserContext
from shiftbell.venues.models import Member, Role, Venue
from shiftbell.venues.schemas import MembershipRead, VenueCreate


def build_membership(venue: Venue, member: Member) -> MembershipRead:
    return MembershipRead.model_validate({"venue": venue, "member": member})


async def list_memberships(context: UserContext) -> list[MembershipRead]:
    rows = await context.session.execute(
        select(Venue, Member)
        .join(Member)
        .where(Member.user_id == context.user.id, Member.active)
        .order_by(func.lower(Venue.name), Venue.created_at)
    )
    return [build_membership(venue, member) for venue, member in rows]


async def create_venue(context: UserContext, body: VenueCreate) -> MembershipRead:
    for membership in await list_memberships(context):
        if membership.venue.id == body.id and membership.member.role is Role.OWNER:
            return membership
    venue = Venue(**body.model_dump(by_alias=False), created_at=context.now)
    context.session.add(venue)
    await context.session.flush()
    return build_membership(venue, await add_user_to_venue(context, venue, role=Role.OWNER))


async def add_user_to_venue(context: UserContext, venue: Venue, *, role: Role) -> Member:
    member = Member(
        venue_id=venue.id,
        user_id=context.user.id,
        display_name=context.user.display_name,
        role=role,
        created_at=context.now,
    )
    context.session.add(member)
    await context.session.flush()
    return member
