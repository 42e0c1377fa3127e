from uuid import uuid4

import pytest

from tests.time_clock.helpers import build_punch_body


@pytest.fixture
async def retired_kiosk_headers(venue, kiosk, cook):
    """The headers of a write that `cook` left on a kiosk before it was revoked."""
    await venue.manager.delete(f"/kiosks/{kiosk.kiosk_id}")
    return {"X-Kiosk-Id": kiosk.kiosk_id, "X-Member-Id": cook.member_id, "X-Member-Pin": "1234"}


@pytest.mark.parametrize("pin", ["1234", "0000"])
async def test_punches_left_on_a_kiosk_count_after_one_approval(
    venue, cook, driver, retired_kiosk_headers, pin
):
    driver.set_time("18:00")
    for punch_type, time in [("in", "09:00"), ("out", "17:00")]:
        body = build_punch_body(punch_type, time)
        await venue.manager.post(
            "/punches", json=body, headers=retired_kiosk_headers | {"X-Member-Pin": pin}
        )
    hours_before = (await driver.get_timesheet(member=cook))["hours"]

    await driver.post_decision()

    timesheet = await driver.get_timesheet(member=cook)
    assert (hours_before, timesheet["hours"]) == (0, 8.0)
    assert timesheet["punches"][0]["source"] == "kiosk"


async def test_other_writes_need_the_members_pin(venue, cook, retired_kiosk_headers):
    wrong_pin_headers = retired_kiosk_headers | {"X-Member-Pin": "0"}

    accepted = await venue.manager.post("/kiosk/pin-check", headers=retired_kiosk_headers)
    refused = await venue.manager.post("/kiosk/pin-check", headers=wrong_pin_headers)

    assert (accepted.json()["id"], refused.json()["code"]) == (cook.member_id, "WRONG_PIN")


async def test_only_a_manager_of_the_kiosks_venue_sends_its_writes(
    venue, other_venue, retired_kiosk_headers
):
    body = build_punch_body("in", "09:00")
    unknown_kiosk_headers = retired_kiosk_headers | {"X-Kiosk-Id": str(uuid4())}

    responses = [
        await venue.supervisor.post("/punches", json=body, headers=retired_kiosk_headers),
        await other_venue.manager.post("/punches", json=body, headers=retired_kiosk_headers),
        await venue.manager.post("/punches", json=body, headers=unknown_kiosk_headers),
    ]

    assert [response.status_code for response in responses] == [403, 404, 404]
