"""What a member asks of a manager under their PIN."""

import pytest

from tests.time_clock.helpers import build_insertion

TIME_OFF_BODY = {"startDate": "2027-01-20", "endDate": "2027-01-21"}


@pytest.fixture(params=["staff", "manager"])
async def unlocked_kiosk(request, venue):
    """A kiosk under the PIN of a member who has no account, once for each role."""
    body = {"displayName": "Pat Porter", "role": request.param, "pin": "1234"}
    member = (await venue.owner.post("/members", json=body)).json()
    return await venue.add_kiosk(member_id=member["id"], pin="1234")


async def test_time_off_waits_for_a_manager(unlocked_kiosk):
    response = await unlocked_kiosk.post("/time-off", json=TIME_OFF_BODY)

    assert (response.status_code, response.json()["reviewStatus"]) == (202, "pending")


async def test_correction_counts_once_a_manager_approves_it(unlocked_kiosk, driver):
    changes = [build_insertion("in", "06:00"), build_insertion("out", "08:00")]
    await driver.correct_punches(*changes, client=unlocked_kiosk, member=unlocked_kiosk)

    await driver.post_decision()

    timesheet = await driver.get_timesheet(client=unlocked_kiosk, member=unlocked_kiosk)
    assert timesheet["hours"] == 2


async def test_own_timesheet_holds_no_pay(venue, unlocked_kiosk, driver):
    await venue.add_rate(unlocked_kiosk, "15.00")
    await driver.record_session("09:00", "17:00", client=unlocked_kiosk)

    timesheet = await driver.get_timesheet(client=unlocked_kiosk, member=unlocked_kiosk)

    assert (timesheet["hours"], timesheet["cost"]) == (8, None)


async def test_colleagues_requests_are_not_listed(venue, unlocked_kiosk):
    (await venue.staff.post("/time-off", json=TIME_OFF_BODY)).raise_for_status()

    assert (await unlocked_kiosk.get("/approval-requests")).json() == []
