import pytest
from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from shiftbell.core.context import Context, open_request_context
from tests.access.sample_records import create_sample_records


async def open_uncommitted_context(request: Request):
    state = request.app.state
    async with AsyncSession(state.engine) as session:
        yield Context(session=session, now=state.time_provider(), settings=state.settings)
        await session.flush()


@pytest.fixture
async def other_ids(other_venue, clock):
    return await create_sample_records(other_venue, clock)


@pytest.fixture
async def ids(app, venue, clock, other_ids):
    """The ids of the sample records. Later requests roll back, so each sees the same data."""
    record_ids = await create_sample_records(venue, clock)
    app.dependency_overrides[open_request_context] = open_uncommitted_context
    yield record_ids
    app.dependency_overrides.clear()
