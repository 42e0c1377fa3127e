from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from shiftbell.auth.models import User
from shiftbell.core.context import Context


async def find_user(context: Context, email: str) -> User | None:
    return await context.session.scalar(select(User).where(User.email == email))


async def insert_user(
    context: Context, *, email: str, display_name: str, password_hash: str | None = None
) -> User | None:
    """Return the new user, or None if `email` already has an account."""
    return await context.session.scalar(
        insert(User)
        .values(
            email=email,
            display_name=display_name,
            password_hash=password_hash,
            created_at=context.now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
