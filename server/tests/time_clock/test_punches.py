import asyncio
from uuid import uuid4

import pytest

from tests.helpers import get_refusal
from tests.time_clock.helpers import build_punch_body

FULL_DAY = [("in", "09:00"), ("break_start", "12:00"), ("break_end", "12:30"), ("out", "17:30")]


async def test_punch_is_stamped_and_synced(driver):
    response = await driver.post_punch("in", "09:00", synced="09:02")

    assert response.status_code == 201
    assert (
        response.json().items()
        >= {
            "at": "2027-01-12T09:02:00Z",
            "deviceAt": "2027-01-12T09:00:00Z",
            "effectiveAt": "2027-01-12T09:00:00Z",
            "source": "self",
            "syncState": "synced",
            "isSyncedLate": False,
        }.items()
    )


@pytest.mark.parametrize("synced", [None, "18:00"])
async def test_day_with_a_break_gives_eight_hours(driver, synced):
    for punch_type, time in FULL_DAY:
        await driver.post_punch(punch_type, time, synced=synced)

    timesheet = await driver.get_timesheet()

    assert (timesheet["hours"], timesheet["breakMinutes"]) == (8.0, 30)


@pytest.mark.parametrize(("synced", "is_flagged"), [("09:05:00", False), ("09:05:01", True)])
async def test_timesheet_flags_a_punch_synced_after_five_minutes(driver, synced, is_flagged):
    await driver.post_punch("in", "09:00", synced=synced)

    assert ("synced_late" in (await driver.get_timesheet())["flags"]) is is_flagged


async def test_clock_out_on_a_break_ends_the_break_at_the_same_instant(driver):
    punches = [("in", "09:00"), ("break_start", "13:00"), ("break_end", "13:20"), ("out", "13:20")]
    for punch_type, time in punches:
        await driver.post_punch(punch_type, time)

    timesheet = await driver.get_timesheet()

    assert (timesheet["hours"], timesheet["breakMinutes"]) == (4.0, 20)


async def test_wrong_device_clock_is_corrected(driver):
    response = await driver.post_punch("in", "09:00", synced="09:20", sentAt="2027-01-12T09:00:00Z")

    assert response.json()["effectiveAt"] == "2027-01-12T09:20:00Z"


async def test_punch_is_never_later_than_its_receipt(driver):
    response = await driver.post_punch("in", "11:00", synced="09:00", sentAt=None)

    assert response.json()["effectiveAt"] == "2027-01-12T09:00:00Z"


async def test_clock_correction_does_not_reorder_one_device(driver):
    await driver.post_punch("in", "08:00", synced="10:00:09", sentAt="2027-01-12T09:00:00Z")

    response = await driver.post_punch(
        "break_start", "08:00:02", synced="10:00:10", sentAt="2027-01-12T09:00:10Z"
    )

    assert (response.status_code, response.json()["effectiveAt"]) == (201, "2027-01-12T09:00:09Z")


@pytest.mark.parametrize(
    ("earlier_types", "punch_type", "expected_message"),
    [
        (["in"], "in", "Already clocked in"),
        (["in", "break_start"], "in", "Already clocked in"),
        (["in", "break_start"], "break_start", "Already on a break"),
        (["in", "break_start"], "out", "End your break first"),
        (["in"], "break_end", "You're not on a break"),
        (["in", "out"], "out", "You're not clocked in"),
        ([], "out", "You're not clocked in"),
        ([], "break_start", "You're not clocked in"),
    ],
)
async def test_illegal_punch_is_refused_and_not_stored(
    driver, earlier_types, punch_type, expected_message
):
    for earlier_type in earlier_types:
        await driver.post_punch(earlier_type, "09:00")

    response = await driver.post_punch(punch_type, "09:00")

    assert (response.status_code, response.json()["message"]) == (409, expected_message)
    assert len((await driver.get_timesheet())["punches"]) == len(earlier_types)


async def test_repeated_id_returns_the_first_result(driver):
    first = await driver.post_punch("in", "09:00")

    retry = await driver.post_punch("in", "09:00", synced="09:30", id=first.json()["id"])

    assert (retry.status_code, retry.json()) == (201, first.json())


async def test_id_of_another_members_punch_is_refused(driver, other_venue):
    punch = (await driver.post_punch("in", "09:00")).json()

    response = await driver.post_punch("in", "09:00", client=other_venue.staff, id=punch["id"])

    assert get_refusal(response) == (409, "DUPLICATE_RECORD")


async def test_concurrent_clock_ins_store_one_punch(driver):
    responses = await asyncio.gather(*(driver.post_punch("in", "09:00") for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_concurrent_retries_store_one_punch(driver, venue):
    body = build_punch_body("in", "09:00")

    responses = await asyncio.gather(*(venue.staff.post("/punches", json=body) for _ in range(4)))

    assert {response.status_code for response in responses} == {201}
    assert len((await driver.get_timesheet())["punches"]) == 1


async def test_late_session_before_a_finished_one_is_applied(driver):
    await driver.record_session("09:00", "17:00")

    await driver.post_punch("in", "2027-01-11T09:00", synced="18:00", deviceId=str(uuid4()))
    await driver.post_punch("out", "2027-01-11T13:00", synced="18:00", deviceId=str(uuid4()))

    assert (await driver.get_timesheet())["hours"] == 12.0


async def test_kiosk_punch_records_its_source(driver, venue):
    member = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=member.member_id, pin="1234")

    punch = (await driver.post_punch("in", "09:00", client=kiosk)).json()

    assert (punch["source"], punch["memberId"]) == ("kiosk", member.member_id)


async def test_punch_runs_a_fixed_number_of_queries(driver, record_queries):
    await driver.record_session("2027-01-11T09:00", "2027-01-11T17:00")

    with record_queries() as queries:
        await driver.record_session("09:00", "17:00")

    assert len(queries) <= 12
