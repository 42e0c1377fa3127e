from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import asyncpg
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from shiftbell.core.errors import ApiError
from shiftbell.core.events import send_pending_events
from shiftbell.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 10
# Connection exception, transaction rollback (deadlock), insufficient resources, and operator
# intervention (shutdown, start-up).
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


class DatabaseUnreachableError(Exception):
    """No connection could be opened."""


async def open_connection(database_url: str) -> asyncpg.Connection:
    try:
        # asyncpg parses the URL itself, so libpq parameters such as sslmode keep working.
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except OSError as error:
        raise DatabaseUnreachableError(error) from error


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, settings.database_url),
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
                await send_pending_events(session)
                await session.commit()
            raise
        await send_pending_events(session)
        await session.commit()


def is_transient_error(error: BaseException) -> bool:
    """Return whether `error` is a database failure after which the same work may succeed."""
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or has_transient_sql_state(error.orig)
    is_unreachable = isinstance(
        error, DatabaseUnreachableError | ConnectionError | PoolTimeoutError
    )
    return is_unreachable or has_transient_sql_state(error)


def has_transient_sql_state(error: BaseException | None) -> bool:
    sql_state = getattr(error, "sqlstate", None) or ""
    return sql_state.startswith(TRANSIENT_SQLSTATE_CLASSES)
