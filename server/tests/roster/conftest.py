import pytest


@pytest.fixture
async def colleague(venue):
    return await venue.add_member("staff", "Casey Cook")
