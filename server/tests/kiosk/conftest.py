import pytest

from tests.factories import ApiClient


@pytest.fixture
async def cook(venue):
    return await venue.add_member("staff", "Casey Cook", pin="1234")


@pytest.fixture
async def kiosk(app, venue):
    """A locked kiosk, enrolled by the owner. It also knows its `kiosk_id`."""
    enrolment = (await venue.owner.post("/kiosks", json={"name": "Staff entrance"})).json()
    client = ApiClient(app, token=enrolment["token"], venue_id=venue.id)
    client.kiosk_id = enrolment["kiosk"]["id"]
    return client
