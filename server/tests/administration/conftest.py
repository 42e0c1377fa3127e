import pytest

from tests.time_clock.helpers import TimeClockDriver


@pytest.fixture
def driver(venue, clock):
    return TimeClockDriver(venue, clock)


@pytest.fixture
async def owner_proof(venue):
    """The body that proves the identity of the venue's owner."""
    await venue.set_password(venue.owner, "owner-password")
    return {"password": "owner-password"}
