"""What other features call to add and remove notifications."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, delete, exists, func, select

from shiftbell.auth.models import AuthSession
from shiftbell.core.context import Context
from shiftbell.core.events import Topic, publish_event
from shiftbell.core.outbox import enqueue_message
from shiftbell.core.outbox_models import OutboxKind
from shiftbell.notifications.models import MutedKind, Notification, NotificationKind, PushToken
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

RETENTION = timedelta(days=90)

IS_MUTED = exists().where(MutedKind.user_id == Member.user_id, MutedKind.kind == bindparam("kind"))
PUSH_TOKEN_IDS = (
    select(func.array_agg(PushToken.id))
    .join(AuthSession)
    .where(AuthSession.user_id == Member.user_id, ~IS_MUTED.correlate(Member))
    .scalar_subquery()
)
RECIPIENTS_STATEMENT = select(
    Member.id, Member.venue_id, Member.user_id, PUSH_TOKEN_IDS.label("token_ids")
).where(Member.id == any_(bindparam("member_ids")), Member.active, Member.user_id.is_not(None))


async def notify_members(
    context: Context,
    *,
    member_ids: Collection[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    path: str,
    subject_member_id: UUID | None = None,
    private_detail: str | None = None,
) -> None:
    """Add an inbox entry and a push for each active member in `member_ids` who has an account.

    Write "{name}" for the name of `subject_member_id`, so that no copy outlives their data.
    Pushes cross a third party: `title` and `body` must hold no pay, notes or readings.
    `private_detail` is shown in the inbox only.
    """
    parameters = {"member_ids": list(member_ids), "kind": kind}
    recipients = await context.fetch_rows(RECIPIENTS_STATEMENT, parameters)
    for recipient in recipients:
        notification = Notification(
            id=uuid4(),
            venue_id=recipient.venue_id,
            member_id=recipient.id,
            kind=kind,
            title=title,
            body=body,
            private_detail=private_detail,
            subject_member_id=subject_member_id,
            path=path,
            created_at=context.now,
        )
        context.session.add(notification)
        for push_token_id in recipient.token_ids or []:
            enqueue_push(
                context,
                user_id=recipient.user_id,
                notification_id=notification.id,
                push_token_id=push_token_id,
            )
        publish_event(context.session, recipient.venue_id, Topic.NOTIFICATIONS)


def enqueue_push(
    context: Context, *, user_id: UUID, notification_id: UUID, push_token_id: UUID
) -> None:
    """Queue one push to one device. The row holds ids only; the text is read when it is sent."""
    payload = {"notification_id": str(notification_id), "push_token_id": str(push_token_id)}
    enqueue_message(context, kind=OutboxKind.PUSH, user_id=user_id, payload=payload)


async def delete_path_notifications(context: VenueContext, paths: Collection[str]) -> None:
    """Delete the notifications that open one of `paths`, once those records are gone."""
    await context.session.execute(
        delete(Notification).where(
            Notification.venue_id == context.venue.id, Notification.path.in_(paths)
        )
    )
    context.publish_event(Topic.NOTIFICATIONS)


async def delete_member_notifications(context: Context, member_id: UUID) -> None:
    await context.session.execute(delete(Notification).where(Notification.member_id == member_id))


async def delete_expired_notifications(context: Context) -> None:
    expired_ids = (
        select(Notification.id)
        .where(Notification.created_at < context.now - RETENTION)
        # Waiting for a locked row could deadlock with the deletion of its venue.
        .with_for_update(skip_locked=True)
    )
    await context.session.execute(delete(Notification).where(Notification.id.in_(expired_ids)))
