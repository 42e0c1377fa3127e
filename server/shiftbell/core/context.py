from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from shiftbell.core.database import open_transaction
from shiftbell.core.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Context:
    """One unit of work, a request or a task run: its transaction, its time and the settings."""

    session: AsyncSession
    now: datetime
    settings: Settings


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    state = request.app.state
    async with open_transaction(state.engine) as session:
        yield Context(session=session, now=state.time_provider(), settings=state.settings)


# The function scope commits before the reply is sent, so a failed commit is never a 200.
PublicContext = Annotated[Context, Depends(open_request_context, scope="function")]
