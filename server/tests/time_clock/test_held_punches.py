from shiftbell.venues.models import Member
from tests.helpers import get_refusal, parse_time
from tests.time_clock.helpers import build_insertion


async def test_clock_out_on_another_device_needs_one_approval(driver):
    clock_out = await driver.post_punch("out", "17:00", clockedInElsewhere=True)
    await driver.post_punch("in", "09:00", synced="18:00")
    hours_before = (await driver.get_timesheet())["hours"]

    await driver.post_decision()

    assert (clock_out.status_code, clock_out.json()["reviewStatus"]) == (202, "pending")
    assert (hours_before, (await driver.get_timesheet())["hours"]) == (0, 8.0)


async def test_approval_before_the_clock_in_syncs_leaves_the_request_pending(driver):
    await driver.post_punch("out", "17:00", clockedInElsewhere=True)

    response = await driver.post_decision()

    assert response.json()["message"] == (
        "The clock-out at 17:00 on Tue 12 Jan has no clock-in before it. "
        "Check the times on the timesheet."
    )
    assert len(await driver.list_requests()) == 1


async def test_second_session_after_a_held_clock_out_does_not_pay_the_gap(driver):
    await driver.post_punch("out", "12:00", clockedInElsewhere=True)
    await driver.post_punch("in", "09:00", synced="13:00")
    await driver.record_session("18:00", "22:00")

    await driver.post_decision()

    assert (await driver.get_timesheet())["hours"] == 7.0


async def test_late_session_out_of_sequence_becomes_one_request(driver):
    await driver.record_session("13:00", "17:00")
    await driver.post_punch("in", "09:00", synced="18:00")
    await driver.post_punch("out", "12:00", synced="18:00")
    (request,) = await driver.list_requests()

    await driver.post_decision()

    assert request["summary"] == "Tue 12 Jan: clock-in 09:00, clock-out 12:00"
    assert (await driver.get_timesheet())["hours"] == 7.0


async def test_declined_punch_counts_toward_nothing(driver):
    await driver.record_session("13:00", "17:00")
    await driver.post_punch("in", "09:00", synced="18:00")

    await driver.post_decision(is_approved=False)

    timesheet = await driver.get_timesheet()
    assert (timesheet["hours"], timesheet["isReadyToApprove"]) == (4.0, True)


async def test_late_repeat_of_the_state_is_a_plain_refusal(driver):
    await driver.post_punch("in", "09:00")

    response = await driver.post_punch("in", "09:05", synced="18:00")

    assert get_refusal(response) == (409, "ALREADY_CLOCKED_IN")


async def test_late_session_in_an_approved_week_applies_after_reopening(driver):
    await driver.record_session("09:00", "17:00")
    await driver.approve_week(8)
    await driver.post_punch("in", "2027-01-11T09:00", synced="18:00")
    await driver.post_punch("out", "2027-01-11T11:00", synced="18:00")
    locked_response = await driver.post_decision()

    await driver.reopen_week()
    await driver.post_decision()

    assert get_refusal(locked_response) == (409, "WEEK_APPROVED")
    assert (await driver.get_timesheet())["hours"] == 10.0


async def test_wrong_pin_online_is_refused(driver, venue):
    member = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=member.member_id, pin="0000")

    assert get_refusal(await driver.post_punch("in", "09:00", client=kiosk)) == (403, "WRONG_PIN")


async def test_wrong_pin_synced_late_is_held_with_the_rest_of_its_session(driver, venue):
    member = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=member.member_id, pin="0000")
    clock_in = await driver.post_punch("in", "09:00", synced="10:00", client=kiosk)
    await driver.post_punch("out", "17:00", client=member)

    await driver.post_decision()

    assert clock_in.status_code == 202
    assert (await driver.get_timesheet(member=member))["hours"] == 8.0


async def test_wrong_pin_does_not_disclose_the_clock_state(driver, venue):
    member = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=member.member_id, pin="0000")
    await driver.post_punch("in", "08:00", client=member)

    response = await driver.post_punch("in", "09:00", synced="10:00", client=kiosk)

    assert get_refusal(response) == (403, "WRONG_PIN")


async def test_only_a_punch_from_before_the_deactivation_is_held(driver, venue):
    await venue.update_record(
        Member, venue.staff.member_id, active=False, deactivated_at=parse_time("12:00")
    )

    earlier = await driver.post_punch("in", "09:00", synced="18:00")
    later = await driver.post_punch("out", "17:00", synced="18:00")

    assert earlier.status_code == 202
    assert get_refusal(later) == (403, "MEMBER_DEACTIVATED")


async def test_missing_clock_out_does_not_merge_two_days(driver):
    await driver.post_punch("in", "2027-01-11T09:00")
    await driver.record_session("09:00", "17:00")

    monday, tuesday = (await driver.get_timesheet())["workSessions"]

    assert (monday["hours"], tuesday["hours"]) == (None, 8.0)
    assert "missing_clock_out" in monday["flags"]


async def test_clock_out_at_sixteen_hours_is_applied(driver):
    await driver.record_session("06:00", "22:00")

    assert (await driver.get_timesheet())["hours"] == 16.0


async def test_clock_out_after_sixteen_hours_needs_review(driver):
    _, clock_out = await driver.record_session("06:00", "23:00")
    flags_before = (await driver.get_timesheet())["flags"]

    await driver.post_decision()

    assert clock_out["reviewStatus"] == "pending"
    assert "missing_clock_out" in flags_before
    assert (await driver.get_timesheet())["hours"] == 17.0


async def test_clock_out_after_more_than_a_day_cannot_be_approved(driver):
    await driver.record_session("2027-01-11T09:00", "17:00")

    assert get_refusal(await driver.post_decision()) == (409, "INVALID_SEQUENCE")


async def test_inserted_clock_out_may_share_the_instant_of_the_next_clock_in(driver):
    await driver.post_punch("in", "2027-01-11T17:00")
    await driver.record_session("09:00", "17:00")

    await driver.correct_punches(build_insertion("out", "09:00"))

    assert (await driver.get_timesheet())["hours"] == 24.0
