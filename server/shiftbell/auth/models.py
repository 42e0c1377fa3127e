from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import Base, Record, VenueRecord


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def must_set_password(self) -> bool:
        return self.password_hash is None


class AuthSession(Record):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Until then, a session opened by a magic link may set a password without the current one.
    password_reset_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class MagicLink(Record):
    """A user's latest mailed link and code. Redeeming either deletes the row."""

    __tablename__ = "magic_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class ThrottleCounter(Base):
    """The number of attempts at one action by one subject in the current window."""

    __tablename__ = "throttle_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Kiosk(VenueRecord):
    """A shared device. Its token is valid for one venue until `revoked_at` is set."""

    __tablename__ = "kiosks"

    name: Mapped[str]
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
