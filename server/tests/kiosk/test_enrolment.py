import pytest

from tests.factories import ApiClient
from tests.helpers import get_refusal

PASSWORD = "correct horse"


async def add_account(app, venue, role):
    """Return the credentials of a new member of `venue`."""
    credentials = {"email": f"{role}@example.com", "password": PASSWORD}
    signup = await ApiClient(app).post("/auth/signup", json=credentials | {"displayName": "Alex"})
    invite = await venue.owner.post("/invites", json={"role": role})
    client = ApiClient(app, token=signup.json()["token"])
    await client.post("/invites/redeem", json={"code": invite.json()["code"]})
    return credentials


async def test_enrolment_ends_the_session_that_made_it(venue, kiosk):
    assert (await venue.owner.get("/venues/mine")).status_code == 401


async def test_kiosk_token_reads_its_venue(kiosk):
    assert (await kiosk.get("/kiosk")).json()["venue"]["name"] == "Test Hotel"


async def test_manager_lists_the_kiosks_of_their_venue(venue, other_venue, kiosk):
    await other_venue.add_kiosk()

    response = await venue.manager.get("/kiosks")

    assert response.json() == [
        {"id": kiosk.kiosk_id, "name": "Staff entrance", "createdAt": "2027-01-12T09:00:00Z"}
    ]


async def test_supervisor_cannot_manage_kiosks(venue, kiosk):
    responses = [
        await venue.supervisor.get("/kiosks"),
        await venue.supervisor.post("/kiosks", json={"name": "Bar"}),
        await venue.supervisor.delete(f"/kiosks/{kiosk.kiosk_id}"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


async def test_blank_name_is_refused_and_keeps_the_session(venue):
    response = await venue.manager.post("/kiosks", json={"name": "  "})

    assert response.status_code == 422
    assert (await venue.manager.get("/kiosks")).json() == []


async def test_revoked_kiosk_is_signed_out(venue, kiosk):
    await venue.manager.delete(f"/kiosks/{kiosk.kiosk_id}")

    assert get_refusal(await kiosk.get("/kiosk")) == (401, "UNAUTHENTICATED")


async def test_revoked_kiosk_is_not_listed(venue, kiosk):
    await venue.manager.delete(f"/kiosks/{kiosk.kiosk_id}")

    assert (await venue.manager.get("/kiosks")).json() == []


async def test_kiosk_of_another_venue_is_not_found(other_venue, kiosk):
    response = await other_venue.manager.delete(f"/kiosks/{kiosk.kiosk_id}")

    assert response.status_code == 404


async def test_session_token_cannot_read_the_name_list(venue):
    assert get_refusal(await venue.manager.get("/kiosk")) == (403, "NOT_A_KIOSK")


async def test_exit_opens_the_managers_session(app, venue):
    credentials = await add_account(app, venue, "manager")
    kiosk = await venue.add_kiosk()

    reply = (await kiosk.post("/kiosk/exit", json=credentials)).json()

    manager = ApiClient(app, token=reply["token"], venue_id=reply["membership"]["venue"]["id"])
    assert (await manager.get("/kiosks")).status_code == 200


async def test_exit_revokes_the_kiosk_token(app, venue):
    credentials = await add_account(app, venue, "manager")
    kiosk = await venue.add_kiosk()

    await kiosk.post("/kiosk/exit", json=credentials)

    assert (await kiosk.get("/kiosk")).status_code == 401


@pytest.mark.parametrize(
    ("role", "password", "expected_code"),
    [("manager", "wrong password", "WRONG_PASSWORD"), ("supervisor", PASSWORD, "MANAGER_REQUIRED")],
)
async def test_refused_exit_leaves_the_kiosk_running(app, venue, role, password, expected_code):
    credentials = await add_account(app, venue, role)
    kiosk = await venue.add_kiosk()

    response = await kiosk.post("/kiosk/exit", json=credentials | {"password": password})

    assert get_refusal(response) == (403, expected_code)
    assert (await kiosk.get("/kiosk")).status_code == 200


async def test_manager_of_another_venue_cannot_exit(app, other_venue, kiosk):
    credentials = await add_account(app, other_venue, "manager")

    response = await kiosk.post("/kiosk/exit", json=credentials)

    assert get_refusal(response) == (403, "MANAGER_REQUIRED")
