import pytest

from shiftbell.venues.models import Member
from tests.helpers import get_refusal

VENUE = {"name": "Blue Door", "type": "cafe", "timezone": "Asia/Kolkata", "currency": "INR"}


async def test_creator_becomes_the_owner(venue):
    response = await venue.staff.post("/venues", json=VENUE)

    membership = response.json()
    assert (membership["venue"]["name"], membership["member"]["role"]) == ("Blue Door", "owner")


async def test_owner_can_create_a_second_venue(venue):
    response = await venue.owner.post("/venues", json=VENUE)

    assert response.json()["venue"]["name"] == "Blue Door"


async def test_id_of_a_venue_that_the_member_does_not_own_is_refused(venue):
    response = await venue.staff.post("/venues", json=VENUE | {"id": venue.id})

    assert get_refusal(response) == (409, "DUPLICATE_RECORD")


async def test_memberships_list_each_venue_with_its_role(venue):
    await venue.staff.post("/venues", json=VENUE)

    memberships = (await venue.staff.get("/venues/mine")).json()

    assert [(entry["venue"]["name"], entry["member"]["role"]) for entry in memberships] == [
        ("Blue Door", "owner"),
        ("Test Hotel", "staff"),
    ]


async def test_memberships_omit_a_deactivated_one(venue):
    await venue.update_record(Member, venue.staff.member_id, active=False)

    assert (await venue.staff.get("/venues/mine")).json() == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("timezone", "Mars/Olympus"), ("timezone", "../zone.tab"), ("currency", "ABC"), ("type", "")],
)
async def test_create_venue_rejects_an_unknown_value(venue, field_name, value):
    response = await venue.staff.post("/venues", json=VENUE | {field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_create_venue_accepts_a_former_zone_name(venue):
    response = await venue.staff.post("/venues", json=VENUE | {"timezone": "Asia/Calcutta"})

    assert response.status_code == 201


async def test_time_zones_name_their_country_and_currency(venue):
    time_zones = (await venue.staff.get("/time-zones")).json()

    assert {"name": "Europe/London", "country": "United Kingdom", "currency": "GBP"} in time_zones


async def test_currencies_are_named(venue):
    assert {"code": "EUR", "name": "Euro"} in (await venue.staff.get("/currencies")).json()
