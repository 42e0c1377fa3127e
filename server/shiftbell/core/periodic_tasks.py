from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import text

from shiftbell.core.context import Context
from shiftbell.core.outbox import delete_expired_messages


@dataclass(frozen=True)
class PeriodicTask:
    """An idempotent `function` that the worker runs in one transaction every `interval`."""

    function: Callable[[Context], Awaitable[None]]
    interval: timedelta


async def delete_consumed_broker_messages(context: Context) -> None:
    """Celery's PostgreSQL transport marks consumed messages and never deletes them."""
    if await context.session.scalar(text("SELECT to_regclass('kombu_message')")):
        await context.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


TASKS = [
    PeriodicTask(delete_expired_messages, timedelta(minutes=10)),
    PeriodicTask(delete_consumed_broker_messages, timedelta(minutes=10)),
]
