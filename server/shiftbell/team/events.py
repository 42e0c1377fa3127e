from uuid import UUID

from shiftbell.core.context import Context
from shiftbell.core.events import Topic, publish_event


def publish_member_change(context: Context, venue_id: UUID) -> None:
    """Announce a changed name, role, PIN state or rate. The app derives the dependent topics."""
    topics = (Topic.TEAM, Topic.VENUES, Topic.KIOSK, Topic.ROSTER, Topic.TIMESHEETS)
    publish_event(context.session, venue_id, *topics)
