"""The transactional outbox. A request only inserts rows, so a failing sender blocks no save."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from shiftbell.core.context import Context
from shiftbell.core.outbox_models import OutboxKind, OutboxMessage

FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 600


def enqueue_message(
    context: Context,
    *,
    kind: OutboxKind,
    user_id: UUID,
    payload: dict[str, Any],
    time_to_live: timedelta = timedelta(days=1),
) -> None:
    context.session.add(
        OutboxMessage(
            kind=kind,
            user_id=user_id,
            payload=payload,
            next_attempt_at=context.now,
            expires_at=context.now + time_to_live,
        )
    )


async def claim_due_messages(
    context: Context, *, kind: OutboxKind, limit: int
) -> list[OutboxMessage]:
    """Lock and return due messages that no other worker holds. The caller deletes sent ones."""
    messages = await context.session.scalars(
        select(OutboxMessage)
        .where(
            OutboxMessage.kind == kind,
            OutboxMessage.next_attempt_at <= context.now,
            OutboxMessage.expires_at > context.now,
        )
        .order_by(OutboxMessage.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    return list(messages)


def schedule_retry(context: Context, message: OutboxMessage) -> None:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**message.attempt_count
    message.attempt_count += 1
    message.next_attempt_at = context.now + timedelta(
        seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS)
    )


async def delete_expired_messages(context: Context) -> None:
    await context.session.execute(
        delete(OutboxMessage).where(OutboxMessage.expires_at <= context.now)
    )
