"""Live events. An event names a topic to refetch and carries no data."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "shiftbell_events"
# A frequent write attaches itself to this statement as a CTE, which saves a round trip.
NOTIFY_STATEMENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("event_payload")))


class Topic(StrEnum):
    """Each value is the OpenAPI tag of the routes whose data changed."""

    APPROVALS = "approvals"
    CHECKLISTS = "checklists"
    INVENTORY = "inventory"
    KIOSK = "kiosk"
    NOTIFICATIONS = "notifications"
    POSTS = "posts"
    ROSTER = "roster"
    SOPS = "sops"
    TEAM = "team"
    TIME_CLOCK = "time_clock"
    TIMESHEETS = "timesheets"
    VENUES = "venues"
    WASTE = "waste"


class VenueEvent(BaseModel):
    venue_id: UUID
    topics: set[Topic]


def publish_event(session: AsyncSession, venue_id: UUID, *topics: Topic) -> None:
    """Announce `topics` to the sockets of `venue_id` if, and when, `session` commits."""
    topics_by_venue_id = session.info.setdefault(EVENT_CHANNEL, {})
    topics_by_venue_id.setdefault(venue_id, set()).update(topics)


def pop_event_parameters(session: AsyncSession, venue_id: UUID) -> dict[str, str]:
    """Remove the pending event of `venue_id`. The caller sends it with `NOTIFY_STATEMENT`."""
    event = VenueEvent(venue_id=venue_id, topics=session.info[EVENT_CHANNEL].pop(venue_id))
    return {"event_payload": event.model_dump_json()}


async def send_pending_events(session: AsyncSession) -> None:
    for venue_id in list(session.info.get(EVENT_CHANNEL, ())):
        connection = await session.connection()
        await connection.execute(NOTIFY_STATEMENT, pop_event_parameters(session, venue_id))
