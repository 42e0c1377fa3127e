"""Sends the outbox's pushes through Expo."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from shiftbell.core.context import Context
from shiftbell.core.outbox import claim_due_messages, schedule_retry
from shiftbell.core.outbox_models import OutboxKind, OutboxMessage
from shiftbell.notifications import expo_client
from shiftbell.notifications.inbox import describe_notifications
from shiftbell.notifications.models import Notification, PushTicket, PushToken
from shiftbell.notifications.schemas import NotificationRead
from shiftbell.venues.models import Member

# Below Expo's limit of 600 a second.
MAX_MESSAGES_PER_RUN = 500
# At 4 bytes a character, these keep a message below Expo's limit of 4,096 bytes.
MAX_TITLE_LENGTH = 150
MAX_BODY_LENGTH = 500
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Push:
    outbox_message: OutboxMessage
    notification: NotificationRead
    push_token: PushToken


async def send_pending_pushes(context: Context) -> None:
    messages = await claim_due_messages(context, kind=OutboxKind.PUSH, limit=MAX_MESSAGES_PER_RUN)
    if not messages:
        return
    pushes = await load_pushes(context, messages)
    for start in range(0, len(pushes), expo_client.MAX_MESSAGES_PER_REQUEST):
        try:
            await send_batch(context, pushes[start : start + expo_client.MAX_MESSAGES_PER_REQUEST])
        except expo_client.ExpoUnavailableError as error:
            logger.warning("Expo push service unavailable (%s); backing off", error)
            for push in pushes[start:]:
                schedule_retry(context, push.outbox_message)
            return


async def load_pushes(context: Context, messages: list[OutboxMessage]) -> list[Push]:
    """Return the pushes that are still due, and delete the other `messages`."""
    notifications = await context.session.scalars(
        select(Notification)
        .join(Member, Member.id == Notification.member_id)
        .where(
            Notification.id.in_(UUID(message.payload["notification_id"]) for message in messages),
            Notification.read_at.is_(None),
            Member.active,
        )
    )
    descriptions = await describe_notifications(context, notifications.all())
    push_tokens = await context.session.scalars(
        select(PushToken).where(
            PushToken.id.in_(UUID(message.payload["push_token_id"]) for message in messages)
        )
    )
    notifications_by_id = {str(description.id): description for description in descriptions}
    push_tokens_by_id = {str(push_token.id): push_token for push_token in push_tokens}

    pushes = []
    for message in messages:
        notification = notifications_by_id.get(message.payload["notification_id"])
        push_token = push_tokens_by_id.get(message.payload["push_token_id"])
        if notification and push_token:
            pushes.append(Push(message, notification, push_token))
        else:
            await context.session.delete(message)
    return pushes


def build_expo_message(push: Push) -> dict[str, Any]:
    notification = push.notification
    return {
        "to": push.push_token.token,
        "title": notification.title[:MAX_TITLE_LENGTH],
        "body": notification.body[:MAX_BODY_LENGTH],
        "data": {
            "notificationId": str(notification.id),
            "venueId": str(notification.venue_id),
            "path": notification.path,
        },
        "sound": "default",
        "priority": "high",
        "channelId": "default",
    }


async def send_batch(context: Context, pushes: list[Push]) -> None:
    expo_messages = [build_expo_message(push) for push in pushes]
    try:
        tickets = await expo_client.send_messages(context.settings, expo_messages)
    except expo_client.ExpoRejectedError as error:
        if isinstance(error, expo_client.ExpoBadRequestError) and len(pushes) > 1:
            # One token, such as another Expo project's, fails the request: bisect to isolate it.
            await send_batch(context, pushes[: len(pushes) // 2])
            await send_batch(context, pushes[len(pushes) // 2 :])
            return
        logger.error("Expo rejected a batch of %d pushes: %s", len(pushes), error)
        for push in pushes:
            await context.session.delete(push.outbox_message)
        return
    for push, ticket in zip(pushes, tickets, strict=True):
        await apply_ticket(context, push, ticket)


async def apply_ticket(context: Context, push: Push, ticket: expo_client.PushResult) -> None:
    if ticket.error_code == expo_client.MESSAGE_RATE_EXCEEDED:
        schedule_retry(context, push.outbox_message)
        return
    await context.session.delete(push.outbox_message)
    if ticket.id is None:
        await handle_permanent_error(context, ticket, push_token_id=push.push_token.id)
        return
    context.session.add(
        PushTicket(
            expo_ticket_id=ticket.id,
            user_id=push.outbox_message.user_id,
            push_token_id=push.push_token.id,
            notification_id=push.notification.id,
            next_check_at=context.now + RECEIPT_DELAY,
            expires_at=context.now + RECEIPT_LIFETIME,
        )
    )


async def handle_permanent_error(
    context: Context, result: expo_client.PushResult, *, push_token_id: UUID
) -> None:
    if result.error_code == expo_client.DEVICE_NOT_REGISTERED:
        await context.session.execute(delete(PushToken).where(PushToken.id == push_token_id))
    else:
        logger.error("Push to token %s failed: %s", push_token_id, result.error_code)
