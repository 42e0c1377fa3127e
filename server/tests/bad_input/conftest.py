import pytest

from tests.access.conftest import ids, other_ids
from tests.access.sample_records import PIN
from tests.access.sample_requests import ALL_REQUESTS, KIOSK_REQUESTS, PIN_REQUESTS, STAFF_REQUESTS

__all__ = ["ids", "other_ids"]


@pytest.fixture
async def clients(venue, ids):
    """A client that passes the access check, by operation id."""
    kiosk = await venue.add_kiosk(member_id=venue.manager.member_id, pin=PIN)
    return (
        dict.fromkeys(ALL_REQUESTS, venue.owner)
        | dict.fromkeys(STAFF_REQUESTS, venue.staff)
        | dict.fromkeys(KIOSK_REQUESTS | PIN_REQUESTS, kiosk)
    )
