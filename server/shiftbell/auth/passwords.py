"""Signing up, signing in and changing the password."""

import asyncio

from shiftbell.auth.access import UserContext
from shiftbell.auth.errors import EmailTakenError, InvalidCredentialsError, WrongPasswordError
from shiftbell.auth.hashing import hash_password, verify_password
from shiftbell.auth.models import AuthSession, User
from shiftbell.auth.schemas import LoginRequest, PasswordUpdate, SessionRead, SignupRequest
from shiftbell.auth.sessions import open_session, revoke_user_sessions
from shiftbell.auth.throttle import PASSWORD_THROTTLE
from shiftbell.auth.users import find_user, insert_user
from shiftbell.core.context import Context
from shiftbell.core.errors import InvalidFieldError

# A login holds a database connection while it hashes, so a burst must not drain the pool.
LOGIN_SEMAPHORE = asyncio.Semaphore(4)


async def sign_up(context: Context, body: SignupRequest) -> SessionRead:
    password_hash = await hash_password(context.settings, body.password)
    user = await insert_user(
        context, email=body.email, display_name=body.display_name, password_hash=password_hash
    )
    if user is None:
        raise EmailTakenError
    return open_session(context, user)


async def log_in(context: Context, body: LoginRequest) -> SessionRead:
    async with LOGIN_SEMAPHORE:
        await PASSWORD_THROTTLE.count_attempt(context, body.email)
        user = await find_user(context, body.email)
        password_hash = user.password_hash if user else None
        is_match = await verify_password(context.settings, body.password, password_hash)
    if user is None or not is_match:
        raise InvalidCredentialsError
    await PASSWORD_THROTTLE.clear_attempts(context, body.email)
    return open_session(context, user)


async def confirm_password(context: Context, user: User, password: str) -> None:
    await PASSWORD_THROTTLE.count_attempt(context, user.email)
    if not await verify_password(context.settings, password, user.password_hash):
        raise WrongPasswordError
    await PASSWORD_THROTTLE.clear_attempts(context, user.email)


async def update_password(context: UserContext, body: PasswordUpdate) -> None:
    """Set the password and revoke the user's other sessions."""
    user = context.user
    auth_session = await context.session.get_one(AuthSession, context.auth_session_id)
    reset_expires_at = auth_session.password_reset_expires_at
    is_reset_open = reset_expires_at is not None and context.now < reset_expires_at
    if body.current_password:
        await confirm_password(context, user, body.current_password)
    elif not (is_reset_open or user.must_set_password):
        raise InvalidFieldError(
            "currentPassword", "Enter your current password, or sign in with a new link."
        )

    user.password_hash = await hash_password(context.settings, body.new_password)
    auth_session.password_reset_expires_at = None
    await revoke_user_sessions(context, user.id, kept_session_id=auth_session.id)
