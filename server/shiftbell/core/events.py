"""Live events. An event names a topic to refetch and carries no data."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "shiftbell_events"
NOTIFY_STATEMENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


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


async def send_pending_events(session: AsyncSession) -> None:
    for venue_id, topics in session.info.pop(EVENT_CHANNEL, {}).items():
        payload = VenueEvent(venue_id=venue_id, topics=topics).model_dump_json()
        connection = await session.connection()
        await connection.execute(NOTIFY_STATEMENT, {"payload": payload})
