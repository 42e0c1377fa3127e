from collections.abc import AsyncIterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, TypeVarTuple

from fastapi import Depends, Request
from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from shiftbell.core.database import open_transaction
from shiftbell.core.settings import Settings

ColumnTs = TypeVarTuple("ColumnTs")


@dataclass(frozen=True, kw_only=True)
class Context:
    """One unit of work, a request or a task run: its transaction, its time and the settings."""

    session: AsyncSession
    now: datetime
    settings: Settings

    async def fetch_rows(
        self, statement: Select[*ColumnTs], parameters: Mapping[str, object]
    ) -> Sequence[Row[*ColumnTs]]:
        """Run a statement that selects columns only, without the ORM's cost for each row."""

        def execute_statement(session: Session) -> Sequence[Row[*ColumnTs]]:
            session.flush()
            return session.connection().execute(statement, parameters).all()

        return await self.session.run_sync(execute_statement)


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    state = request.app.state
    async with open_transaction(state.engine) as session:
        yield Context(session=session, now=state.time_provider(), settings=state.settings)


# The function scope commits before the reply is sent, so a failed commit is never a 200.
PublicContext = Annotated[Context, Depends(open_request_context, scope="function")]
