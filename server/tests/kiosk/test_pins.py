import pytest

from shiftbell.venues.models import Member
from tests.helpers import get_refusal
from tests.time_clock.helpers import build_punch_body


def build_pin_headers(member, pin="1234"):
    return {"X-Member-Id": member.member_id, "X-Member-Pin": pin}


async def verify_pin(kiosk, member, pin="1234"):
    return await kiosk.post("/kiosk/pin-check", headers=build_pin_headers(member, pin))


async def send_wrong_pins(kiosk, member, attempt_count):
    for _ in range(attempt_count):
        await verify_pin(kiosk, member, "0000")


async def post_clock_in(kiosk, member, time="09:00"):
    body = build_punch_body("in", time)
    return await kiosk.post("/punches", json=body, headers=build_pin_headers(member))


async def test_name_list_omits_deactivated_members(venue, kiosk):
    await venue.update_record(Member, venue.supervisor.member_id, active=False)

    members = (await kiosk.get("/kiosk")).json()["members"]

    names = [member["displayName"] for member in members]
    assert names == ["Marco Manager", "Olivia Owner", "Sam Staff"]


async def test_name_list_describes_a_member_on_shift(kiosk, cook):
    await post_clock_in(kiosk, cook)

    members = (await kiosk.get("/kiosk")).json()["members"]

    assert members[0] == {
        "id": cook.member_id,
        "displayName": "Casey Cook",
        "departmentColor": "#ea580c",
        "hasPin": True,
        "isManager": False,
        "state": "on_shift",
        "clockInAt": "2027-01-12T09:00:00Z",
    }


async def test_name_list_takes_three_queries(kiosk, cook, record_queries):
    with record_queries() as queries:
        await kiosk.get("/kiosk")

    assert len(queries) == 3


async def test_two_members_may_share_a_pin(venue, kiosk, cook):
    porter = await venue.add_member("staff", "Pat Porter", pin="1234")

    responses = [await verify_pin(kiosk, member) for member in (cook, porter)]

    assert [reply.json()["displayName"] for reply in responses] == ["Casey Cook", "Pat Porter"]


async def test_wrong_pin_is_not_a_401(kiosk, cook):
    assert get_refusal(await verify_pin(kiosk, cook, "0000")) == (403, "WRONG_PIN")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 403)])
async def test_pin_locks_at_the_fifth_failure(kiosk, cook, failure_count, expected_status):
    await send_wrong_pins(kiosk, cook, failure_count)

    assert (await verify_pin(kiosk, cook)).status_code == expected_status


async def test_right_pin_clears_the_failure_count(kiosk, cook):
    await send_wrong_pins(kiosk, cook, 4)
    await verify_pin(kiosk, cook)
    await send_wrong_pins(kiosk, cook, 1)

    assert (await verify_pin(kiosk, cook)).status_code == 200


async def test_pin_stays_locked_within_15_minutes(kiosk, cook, clock):
    await send_wrong_pins(kiosk, cook, 5)

    clock.advance_time(minutes=14, seconds=59)

    assert get_refusal(await verify_pin(kiosk, cook)) == (403, "PIN_LOCKED")


async def test_manager_resets_a_locked_pin(venue, kiosk, cook):
    await send_wrong_pins(kiosk, cook, 5)

    await venue.manager.patch(f"/members/{cook.member_id}", json={"pin": "4321"})

    assert (await verify_pin(kiosk, cook, "4321")).status_code == 200


async def test_replaced_pin_is_refused(venue, kiosk, cook):
    await venue.manager.patch(f"/members/{cook.member_id}", json={"pin": "4321"})

    assert get_refusal(await verify_pin(kiosk, cook, "1234")) == (403, "WRONG_PIN")


async def test_replaced_pin_does_not_lock_the_new_pin(venue, kiosk, cook):
    await venue.manager.patch(f"/members/{cook.member_id}", json={"pin": "4321"})

    for _ in range(5):
        await verify_pin(kiosk, cook, "1234")

    assert (await verify_pin(kiosk, cook, "4321")).status_code == 200


async def test_replaced_pin_does_not_clear_the_failure_count(venue, kiosk, cook):
    await venue.manager.patch(f"/members/{cook.member_id}", json={"pin": "4321"})
    await send_wrong_pins(kiosk, cook, 4)

    await verify_pin(kiosk, cook, "1234")

    assert get_refusal(await verify_pin(kiosk, cook, "0000")) == (403, "PIN_LOCKED")


async def test_managers_pin_grants_staff_rights_only(venue, kiosk):
    manager = await venue.add_member("manager", "Morgan Manager", pin="1234")

    response = await kiosk.get("/kiosks", headers=build_pin_headers(manager))

    assert get_refusal(response) == (403, "FORBIDDEN")


async def test_managers_pin_approves_an_early_clock_in(venue, kiosk, cook, driver):
    manager = await venue.add_member("manager", "Morgan Manager", pin="1234")
    await driver.add_shift("11:00", "17:00", client=cook)
    punch = (await post_clock_in(kiosk, cook)).json()

    await kiosk.post(
        "/kiosk/overrides", json={"punchId": punch["id"]}, headers=build_pin_headers(manager)
    )

    (approved_punch,) = (await cook.get("/clock")).json()["punches"]
    assert (punch["reviewStatus"], approved_punch["reviewStatus"]) == ("pending", "approved")
    assert approved_punch["effectiveAt"] == "2027-01-12T09:00:00Z"


async def test_staff_pin_cannot_approve_an_early_clock_in(kiosk, cook, driver):
    await driver.add_shift("11:00", "17:00", client=cook)
    punch = (await post_clock_in(kiosk, cook)).json()

    response = await kiosk.post(
        "/kiosk/overrides", json={"punchId": punch["id"]}, headers=build_pin_headers(cook)
    )

    assert get_refusal(response) == (403, "MANAGER_REQUIRED")


async def test_retried_pin_change_does_not_let_the_replaced_pin_lock_it(venue, kiosk, cook):
    for _ in range(2):
        await venue.manager.patch(f"/members/{cook.member_id}", json={"pin": "4321"})

    for _ in range(5):
        await verify_pin(kiosk, cook, "1234")

    assert (await verify_pin(kiosk, cook, "4321")).status_code == 200


async def test_retried_early_clock_in_approval_succeeds(venue, kiosk, cook, driver):
    headers = build_pin_headers(await venue.add_member("manager", "Morgan Manager", pin="1234"))
    await driver.add_shift("11:00", "17:00", client=cook)
    body = {"punchId": (await post_clock_in(kiosk, cook)).json()["id"]}
    await kiosk.post("/kiosk/overrides", json=body, headers=headers)

    response = await kiosk.post("/kiosk/overrides", json=body, headers=headers)

    assert response.status_code == 204
