"""Opening and revoking the sessions of signed-in devices."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import column, delete, select, table

from shiftbell.auth.access import UserContext
from shiftbell.auth.models import AuthSession, User
from shiftbell.auth.schemas import SessionRead, UserRead
from shiftbell.auth.tokens import TokenKind, encode_token
from shiftbell.core.context import Context
from shiftbell.core.events import Topic, publish_event

# `venues` imports this package, so its model cannot be imported here.
MEMBERS_TABLE = table("members", column("user_id"), column("venue_id"))


def open_session(
    context: Context, user: User, *, password_reset_expires_at: datetime | None = None
) -> SessionRead:
    auth_session = AuthSession(
        id=uuid4(),
        user_id=user.id,
        password_reset_expires_at=password_reset_expires_at,
        created_at=context.now,
    )
    context.session.add(auth_session)
    token = encode_token(context.settings, TokenKind.SESSION, auth_session.id)
    return SessionRead(token=token, user=UserRead.model_validate(user))


async def revoke_current_session(context: UserContext) -> None:
    await context.session.execute(
        delete(AuthSession).where(AuthSession.id == context.auth_session_id)
    )
    await publish_access_change(context, context.user.id)


async def revoke_user_sessions(
    context: Context, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    await context.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
    )
    await publish_access_change(context, user_id)


async def publish_access_change(context: Context, user_id: UUID) -> None:
    """Publish the team topic, on which the open sockets of the user's venues are re-authorized."""
    venue_ids = await context.session.scalars(
        select(MEMBERS_TABLE.c.venue_id).where(MEMBERS_TABLE.c.user_id == user_id)
    )
    for venue_id in venue_ids:
        publish_event(context.session, venue_id, Topic.TEAM)
