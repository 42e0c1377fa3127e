from uuid import UUID

from shiftbell.core.context import Context
from shiftbell.core.events import Topic, publish_event


def publish_member_change(context: Context, venue_id: UUID) -> None:
    """Announce every topic whose replies include a member's name, role, PIN state or rate."""
    topics = (Topic.TEAM, Topic.VENUES, Topic.KIOSK, Topic.ROSTER, Topic.TIMESHEETS)
    publish_event(context.session, venue_id, *topics)
