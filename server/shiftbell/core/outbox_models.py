from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import Record


class OutboxKind(StrEnum):
    MAIL = "mail"
    PUSH = "push"


class OutboxMessage(Record):
    """A mail or push that waits to be sent. The row is deleted once it is."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "kind", "next_attempt_at"),)

    kind: Mapped[OutboxKind]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    payload: Mapped[dict[str, Any]]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
