"""What a user changes about themselves."""

from sqlalchemy import update

from shiftbell.auth.access import UserContext
from shiftbell.team.events import publish_member_change
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member
from shiftbell.venues.pins import set_pin


async def rename_user(context: UserContext, display_name: str) -> None:
    context.user.display_name = display_name
    venue_ids = await context.session.scalars(
        update(Member)
        .where(Member.user_id == context.user.id)
        .values(display_name=display_name)
        .returning(Member.venue_id)
    )
    for venue_id in venue_ids:
        publish_member_change(context, venue_id)


def set_own_pin(context: VenueContext, pin: str | None) -> None:
    set_pin(context.settings, context.member, pin)
    publish_member_change(context, context.venue.id)
