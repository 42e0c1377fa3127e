"""Single-use sign-in links and codes, which also reset a forgotten password."""

import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, select

from shiftbell.auth.errors import InvalidLinkError, WrongCodeError
from shiftbell.auth.hashing import compute_keyed_hash
from shiftbell.auth.models import MagicLink, User
from shiftbell.auth.schemas import MagicLinkRedemption, MagicLinkRequest, SessionRead
from shiftbell.auth.sessions import open_session, revoke_user_sessions
from shiftbell.auth.throttle import CODE_THROTTLE, MAIL_THROTTLE, PASSWORD_THROTTLE
from shiftbell.auth.users import find_user, insert_user
from shiftbell.core.context import Context
from shiftbell.core.outbox import enqueue_message
from shiftbell.core.outbox_models import OutboxKind

MAGIC_LINK_LIFETIME = timedelta(minutes=10)
PASSWORD_RESET_WINDOW = timedelta(minutes=10)
CODE_LENGTH = 6


async def issue_magic_link(context: Context, body: MagicLinkRequest) -> None:
    """Replace the user's link and queue its mail. An unknown address raises no error."""
    await MAIL_THROTTLE.count_attempt(context, body.email)
    if body.display_name:
        await insert_user(context, email=body.email, display_name=body.display_name)
    user = await find_user(context, body.email)
    if user is None:
        return

    token = secrets.token_urlsafe(32)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    await context.session.execute(delete(MagicLink).where(MagicLink.user_id == user.id))
    context.session.add(
        MagicLink(
            user_id=user.id,
            token_hash=compute_keyed_hash(context.settings, token),
            code_hash=hash_code(context, user.email, code),
            expires_at=context.now + MAGIC_LINK_LIFETIME,
        )
    )
    enqueue_message(
        context,
        kind=OutboxKind.MAIL,
        user_id=user.id,
        payload={
            "recipient": user.email,
            "token": token,
            "code": code,
            "is_password_reset": body.is_password_reset,
        },
        time_to_live=MAGIC_LINK_LIFETIME,
    )


async def is_token_current(context: Context, token: str) -> bool:
    """Return False once the link of `token` has been replaced or consumed."""
    has_link = exists().where(MagicLink.token_hash == compute_keyed_hash(context.settings, token))
    return bool(await context.session.scalar(select(has_link)))


async def redeem_magic_link(context: Context, body: MagicLinkRedemption) -> SessionRead:
    if body.token:
        user = await consume_token(context, body.token)
    else:
        user = await consume_code(context, body.email or "", body.code or "")

    if user.email_verified_at is None:
        # Whoever signed up may not own the address, so their password and sessions end here.
        user.email_verified_at = context.now
        user.password_hash = None
        await revoke_user_sessions(context, user.id)
    await PASSWORD_THROTTLE.clear_attempts(context, user.email)
    return open_session(
        context, user, password_reset_expires_at=context.now + PASSWORD_RESET_WINDOW
    )


async def consume_token(context: Context, token: str) -> User:
    token_hash = compute_keyed_hash(context.settings, token)
    user = await consume_link(context, MagicLink.token_hash == token_hash)
    if user is None:
        raise InvalidLinkError
    return user


async def consume_code(context: Context, email: str, code: str) -> User:
    await CODE_THROTTLE.count_attempt(context, email)
    user = await consume_link(context, MagicLink.code_hash == hash_code(context, email, code))
    if user is None:
        raise WrongCodeError
    await CODE_THROTTLE.clear_attempts(context, email)
    return user


async def consume_link(context: Context, condition: ColumnElement[bool]) -> User | None:
    """Delete the unexpired link that matches `condition` and return its user."""
    user_id = await context.session.scalar(
        delete(MagicLink)
        .where(condition, MagicLink.expires_at > context.now)
        .returning(MagicLink.user_id)
    )
    return await context.session.get_one(User, user_id) if user_id else None


def hash_code(context: Context, email: str, code: str) -> str:
    return compute_keyed_hash(context.settings, f"code:{email}:{code}")


async def delete_expired_links(context: Context) -> None:
    await context.session.execute(delete(MagicLink).where(MagicLink.expires_at <= context.now))
