"""Weekly unavailability. It needs no approval, since it only ever causes a warning."""

from collections.abc import Sequence

from sqlalchemy import delete, select

from shiftbell.core.events import Topic
from shiftbell.roster.models import Unavailability
from shiftbell.roster.schemas import UnavailablePeriod
from shiftbell.roster.time_off import build_absence_filter
from shiftbell.roster.validation import lock_roster
from shiftbell.venues.context import VenueContext


async def list_unavailability(context: VenueContext) -> Sequence[Unavailability]:
    periods = await context.session.scalars(
        select(Unavailability)
        .where(
            Unavailability.venue_id == context.venue.id,
            build_absence_filter(context, Unavailability.member_id),
        )
        .order_by(Unavailability.weekday, Unavailability.start_time, Unavailability.member_id)
    )
    return periods.all()


async def replace_unavailability(
    context: VenueContext, periods: Sequence[UnavailablePeriod]
) -> None:
    await lock_roster(context)
    member_columns = {"venue_id": context.venue.id, "member_id": context.member.id}
    await context.session.execute(delete(Unavailability).filter_by(**member_columns))
    context.session.add_all(Unavailability(**member_columns, **dict(period)) for period in periods)
    context.publish_event(Topic.ROSTER)
