from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select

from shiftbell.core.context import Context
from shiftbell.core.events import Topic, publish_event
from shiftbell.core.outbox import enqueue_message
from shiftbell.core.outbox_models import OutboxKind
from shiftbell.notifications.models import Notification, NotificationKind
from shiftbell.venues.models import Member


async def notify_members(
    context: Context,
    *,
    member_ids: Collection[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    path: str,
    subject_member_id: UUID | None = None,
) -> None:
    """Add an inbox entry and a push for each active member in `member_ids` who has an account.

    Write "{name}" for the name of `subject_member_id`, so that no copy outlives their data.
    Pushes cross a third party: `title` and `body` must hold no pay, notes or readings.
    """
    recipients = await context.session.execute(
        select(Member.id, Member.venue_id, Member.user_id).where(
            Member.id.in_(member_ids), Member.active, Member.user_id.is_not(None)
        )
    )
    for recipient in recipients:
        notification = Notification(
            id=uuid4(),
            venue_id=recipient.venue_id,
            member_id=recipient.id,
            kind=kind,
            title=title,
            body=body,
            subject_member_id=subject_member_id,
            path=path,
            created_at=context.now,
        )
        context.session.add(notification)
        payload = {"notification_id": str(notification.id)}
        enqueue_message(context, kind=OutboxKind.PUSH, user_id=recipient.user_id, payload=payload)
        publish_event(context.session, recipient.venue_id, Topic.NOTIFICATIONS)
