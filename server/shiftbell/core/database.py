from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from shiftbell.core.errors import ApiError
from shiftbell.core.events import send_pending_events
from shiftbell.core.settings import DatabaseSettings


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as sslmode keep working.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session; commit it with its events on success and roll it back on an exception."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        try:
            yield session
        except ApiError as error:
            if error.commits_transaction:
                await session.commit()
            raise
        await send_pending_events(session)
        await session.commit()
