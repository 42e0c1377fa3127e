import pytest

from shiftbell.core.context import open_request_context
from tests.access.sample_records import create_sample_records
from tests.helpers import open_uncommitted_context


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
