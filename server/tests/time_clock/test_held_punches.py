import pytest

from shiftbell.venues.models import Member
from tests.helpers import get_refusal, parse_time
from tests.time_clock.helpers import build_insertion


class TestClockOutOnAnotherDevice:
    @pytest.fixture(autouse=True)
    async def clock_out(self, driver):
        response = await driver.post_punch("out", "17:00", clockedInElsewhere=True)
        await driver.post_punch("in", "09:00", synced="18:00")
        return response

    async def test_is_accepted_for_review(self, clock_out):
        assert (clock_out.status_code, clock_out.json()["reviewStatus"]) == (202, "pending")

    async def test_counts_toward_nothing_while_it_waits(self, driver):
        assert (await driver.get_timesheet())["hours"] == 0

    async def test_counts_after_one_approval(self, driver):
        await driver.post_decision()

        assert (await driver.get_timesheet())["hours"] == 8.0

    async def test_retry_returns_the_first_result(self, driver, clock_out):
        retry = await driver.post_punch(
            "out", "17:00", synced="18:30", id=clock_out.json()["id"], clockedInElsewhere=True
        )

        assert (retry.status_code, retry.json()) == (202, clock_out.json())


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


class TestLateSessionOutOfSequence:
    @pytest.fixture(autouse=True)
    async def record_punches(self, driver):
        await driver.record_session("13:00", "17:00")
        await driver.post_punch("in", "09:00", synced="18:00")
        await driver.post_punch("out", "12:00", synced="18:00")

    async def test_becomes_one_request(self, driver):
        (request,) = await driver.list_requests()

        assert request["summary"] == "Tue 12 Jan: clock-in 09:00, clock-out 12:00"

    async def test_counts_after_approval(self, driver):
        await driver.post_decision()

        assert (await driver.get_timesheet())["hours"] == 7.0

    async def test_blocks_the_weeks_approval(self, driver):
        assert get_refusal(await driver.approve_week(4)) == (409, "TIMESHEET_INCOMPLETE")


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


class TestLateSessionInAnApprovedWeek:
    @pytest.fixture(autouse=True)
    async def record_punches(self, driver):
        await driver.record_session("09:00", "17:00")
        await driver.approve_week(8)
        await driver.post_punch("in", "2027-01-11T09:00", synced="18:00")
        await driver.post_punch("out", "2027-01-11T11:00", synced="18:00")

    async def test_cannot_be_approved_while_the_week_is_locked(self, driver):
        assert get_refusal(await driver.post_decision()) == (409, "WEEK_APPROVED")

    async def test_counts_after_reopening_and_approval(self, driver):
        await driver.reopen_week()

        await driver.post_decision()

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


class TestDeactivatedMember:
    @pytest.fixture(autouse=True)
    async def deactivate_at_noon(self, venue):
        await venue.update_record(
            Member, venue.staff.member_id, active=False, deactivated_at=parse_time("12:00")
        )

    async def test_earlier_punch_is_held(self, driver):
        assert (await driver.post_punch("in", "09:00", synced="18:00")).status_code == 202

    @pytest.mark.parametrize(
        ("pin", "expected_note"),
        [
            ("1234", "Made before their access was turned off."),
            ("0000", "Made on an offline kiosk, and the PIN wasn't accepted."),
        ],
    )
    async def test_request_says_whether_the_pin_was_wrong(self, driver, venue, pin, expected_note):
        await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"pin": "1234"})
        kiosk = await venue.add_kiosk(member_id=venue.staff.member_id, pin=pin)

        await driver.post_punch("in", "09:00", synced="18:00", client=kiosk)

        (request,) = await driver.list_requests()
        assert request["note"] == expected_note

    async def test_later_punch_is_refused(self, driver):
        response = await driver.post_punch("in", "13:00", synced="18:00")

        assert get_refusal(response) == (403, "MEMBER_DEACTIVATED")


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
    _, clock_out = await driver.record_session("06:00", "22:01")

    assert clock_out["reviewStatus"] == "pending"


async def test_session_is_missing_its_clock_out_during_the_review(driver):
    await driver.record_session("06:00", "23:00")

    assert "missing_clock_out" in (await driver.get_timesheet())["flags"]


async def test_approved_clock_out_after_sixteen_hours_counts(driver):
    await driver.record_session("06:00", "23:00")

    await driver.post_decision()

    assert (await driver.get_timesheet())["hours"] == 17.0


async def test_clock_out_after_more_than_a_day_cannot_be_approved(driver):
    await driver.record_session("2027-01-11T09:00", "17:00")

    assert get_refusal(await driver.post_decision()) == (409, "INVALID_SEQUENCE")


async def test_inserted_clock_out_may_share_the_instant_of_the_next_clock_in(driver):
    await driver.post_punch("in", "2027-01-11T17:00")
    await driver.record_session("09:00", "17:00")

    await driver.correct_punches(build_insertion("out", "09:00"))

    assert (await driver.get_timesheet())["hours"] == 24.0


class TestLateClockInDuringAConfirmedLongSession:
    """The work session runs for 17 hours from Sunday, and the clock-in is in the next week."""

    @pytest.fixture(autouse=True)
    async def clock_in(self, driver):
        driver.set_time("2027-01-18T10:00")
        await driver.correct_punches(
            build_insertion("in", "2027-01-17T14:00"), build_insertion("out", "2027-01-18T07:00")
        )
        await driver.approve_week(17)
        return await driver.post_punch("in", "2027-01-18T06:30", synced="2027-01-18T11:00")

    async def test_is_held(self, clock_in):
        assert clock_in.status_code == 202

    async def test_leaves_the_approved_hours(self, driver):
        assert (await driver.get_timesheet())["hours"] == 17.0

    async def test_cannot_be_approved_while_the_week_is_locked(self, driver):
        assert get_refusal(await driver.post_decision()) == (409, "WEEK_APPROVED")


async def test_approval_validates_equal_times_in_order_of_arrival(driver, venue):
    await driver.post_punch("in", "06:00")
    await driver.post_punch("out", "23:00")
    await driver.correct_punches(
        build_insertion("break_start", "23:00"), build_insertion("break_end", "23:00")
    )

    response = await driver.post_decision()

    assert (await venue.staff.get("/clock")).status_code == 200
    assert get_refusal(response) == (409, "INVALID_SEQUENCE")
