from uuid import UUID

import pytest

from shiftbell.auth.hashing import hash_password
from shiftbell.auth.models import User
from tests.time_clock.helpers import TimeClockDriver


@pytest.fixture
def driver(venue, clock):
    return TimeClockDriver(venue, clock)


@pytest.fixture
async def owner_proof(venue, open_context):
    """The body that proves the identity of the venue's owner."""
    async with open_context() as context:
        user = await context.session.get_one(User, UUID(venue.owner.user_id))
        user.password_hash = await hash_password(context.settings, "owner-password")
    return {"password": "owner-password"}
