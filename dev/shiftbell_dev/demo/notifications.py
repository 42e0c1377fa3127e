from datetime import timedelta

from sqlalchemy import update

from shiftbell.notifications.models import Notification
from shiftbell_dev.demo.hotel import DemoHotel

UNREAD_DURATION = timedelta(hours=24)


async def seed_notifications(hotel: DemoHotel) -> None:
    """Mark the other seeds' notifications as read, except those within UNREAD_DURATION."""
    context = hotel.context
    await context.session.execute(
        update(Notification)
        .where(
            Notification.venue_id == context.venue.id,
            Notification.created_at < context.now - UNREAD_DURATION,
        )
        .values(read_at=Notification.created_at + timedelta(hours=1))
    )
