"""Attempt limits, shared by all API processes through the database.

Counters are keyed by email address or user, never by IP address, which a whole venue shares.
"""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from shiftbell.auth.hashing import compute_keyed_hash
from shiftbell.auth.models import ThrottleCounter
from shiftbell.core.context import Context
from shiftbell.core.errors import ThrottledError

THROTTLE_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class Throttle:
    action: str
    max_attempts: int

    async def count_attempt(self, context: Context, subject: str) -> None:
        """Count one attempt by `subject`, or raise ThrottledError past `max_attempts`.

        The row stays locked until the commit, so parallel attempts are counted one by one.
        The error that refuses a failed attempt must set `commits_transaction`.
        """
        window_end = context.now + THROTTLE_WINDOW
        is_expired = ThrottleCounter.expires_at <= context.now
        result = await context.session.execute(
            insert(ThrottleCounter)
            .values(
                key_hash=self.hash_key(context, subject), attempt_count=1, expires_at=window_end
            )
            .on_conflict_do_update(
                index_elements=[ThrottleCounter.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=ThrottleCounter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=ThrottleCounter.expires_at),
                },
            )
            .returning(ThrottleCounter.attempt_count, ThrottleCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > self.max_attempts:
            remaining_seconds = (expires_at - context.now).total_seconds()
            raise ThrottledError(retry_after_seconds=math.ceil(remaining_seconds))

    async def clear_attempts(self, context: Context, subject: str) -> None:
        key_hash = self.hash_key(context, subject)
        await context.session.execute(
            delete(ThrottleCounter).where(ThrottleCounter.key_hash == key_hash)
        )

    def hash_key(self, context: Context, subject: str) -> str:
        return compute_keyed_hash(context.settings, f"throttle:{self.action}:{subject}")


PASSWORD_THROTTLE = Throttle("password", max_attempts=10)
MAIL_THROTTLE = Throttle("mail", max_attempts=5)
CODE_THROTTLE = Throttle("code", max_attempts=5)
INVITE_THROTTLE = Throttle("invite", max_attempts=10)


async def delete_expired_counters(context: Context) -> None:
    await context.session.execute(
        delete(ThrottleCounter).where(ThrottleCounter.expires_at <= context.now)
    )
