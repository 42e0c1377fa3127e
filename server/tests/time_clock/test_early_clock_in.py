import asyncio
from uuid import UUID

import pytest

from shiftbell.roster.models import ShiftStatus
from shiftbell.time_clock.decisions import approve_early_clock_in
from shiftbell.venues.models import Member
from tests.helpers import format_instant, get_refusal
from tests.time_clock.helpers import build_insertion, build_replacement


@pytest.fixture
async def shift_id(driver):
    return await driver.add_shift("09:00", "17:00")


@pytest.mark.parametrize(
    ("time", "expected_status_code", "is_scheduled"),
    [
        ("08:00", 201, True),
        ("12:00", 201, True),
        ("07:59", 202, True),
        ("00:00", 202, True),
        ("2027-01-11T14:00", 201, False),
        ("17:00", 201, False),
    ],
)
async def test_clock_in_is_matched_to_the_shift(
    driver, shift_id, time, expected_status_code, is_scheduled
):
    response = await driver.post_punch("in", time)

    assert response.status_code == expected_status_code
    assert response.json()["shiftId"] == (shift_id if is_scheduled else None)
    assert response.json()["isUnscheduled"] is not is_scheduled


@pytest.mark.parametrize(("time", "expected_status"), [("21:00", "pending"), ("20:59", None)])
async def test_next_days_shift_needs_an_override_within_four_hours(driver, time, expected_status):
    await driver.add_shift("01:00", "09:00")

    response = await driver.post_punch("in", f"2027-01-11T{time}")

    assert response.json()["reviewStatus"] == expected_status


async def test_draft_shift_is_ignored(driver):
    await driver.add_shift("09:00", "17:00", status=ShiftStatus.DRAFT)

    assert (await driver.post_punch("in", "07:00")).json()["isUnscheduled"]


async def test_manager_needs_no_override(driver, venue):
    await driver.add_shift("09:00", "17:00", client=venue.manager)

    assert (await driver.post_punch("in", "07:00", client=venue.manager)).status_code == 201


async def test_declining_across_midnight_moves_the_session_to_the_next_week(driver):
    await driver.add_shift("2027-01-11T01:00", "2027-01-11T09:00")
    await driver.record_session("2027-01-10T23:00", "2027-01-11T09:00")

    await driver.post_decision(is_approved=False)

    sessions = (await driver.get_timesheet())["workSessions"]
    assert [(session["workDate"], session["hours"]) for session in sessions] == [("2027-01-11", 8)]


@pytest.mark.parametrize(
    ("start", "end", "expected_hours"),
    [
        ("08:00", "17:00", 9),
        ("10:00", "17:00", 7),
        ("06:00", "17:00", 10),
        ("2027-01-14T10:00", "2027-01-14T17:00", 8),
    ],
)
async def test_declining_follows_a_shift_that_moved_within_the_day(
    driver, venue, shift_id, start, end, expected_hours
):
    await driver.record_session("07:00", "17:00")
    body = {"start": format_instant(start), "end": format_instant(end)}
    (await venue.manager.patch(f"/shifts/{shift_id}", json=body)).raise_for_status()

    await driver.post_decision(is_approved=False)

    assert (await driver.get_timesheet())["hours"] == expected_hours


@pytest.mark.usefixtures("shift_id")
class TestOverride:
    async def test_request_names_both_times(self, driver):
        await driver.post_punch("in", "07:00")

        (request,) = await driver.list_requests()

        assert request["summary"] == "Tue 12 Jan: clock-in 07:00 for a shift at 09:00"

    async def test_session_has_no_hours_while_it_waits(self, driver):
        await driver.record_session("07:00", "17:00")

        (session,) = (await driver.get_timesheet())["workSessions"]

        assert (session["hours"], session["flags"]) == (None, ["pending_request"])

    @pytest.mark.parametrize(("is_approved", "expected_hours"), [(True, 10.0), (False, 8.0)])
    async def test_decision_sets_the_start(self, driver, is_approved, expected_hours):
        await driver.record_session("07:00", "17:00")

        await driver.post_decision(is_approved=is_approved)

        assert (await driver.get_timesheet())["hours"] == expected_hours

    async def test_declining_clips_a_break_to_the_shift(self, driver):
        punches = [("in", "07:00"), ("break_start", "08:45"), ("break_end", "09:15")]
        for punch_type, time in [*punches, ("out", "17:00")]:
            await driver.post_punch(punch_type, time)

        await driver.post_decision(is_approved=False)

        assert (await driver.get_timesheet())["hours"] == 7.75

    async def test_declining_voids_a_session_that_ended_before_the_shift(self, driver):
        await driver.record_session("06:00", "07:00")

        await driver.post_decision(is_approved=False)

        assert (await driver.get_timesheet())["workSessions"] == []

    async def test_declining_before_the_shift_starts_keeps_the_member_clocked_in(self, driver):
        await driver.post_punch("in", "07:00")
        await driver.post_decision(is_approved=False)

        await driver.post_punch("out", "17:00")

        assert (await driver.get_timesheet())["hours"] == 8.0

    async def test_punch_between_the_decline_and_the_shift_says_why_it_is_refused(self, driver):
        await driver.post_punch("in", "07:00")
        await driver.post_decision(is_approved=False)

        response = await driver.post_punch("break_start", "08:00")

        assert get_refusal(response) == (409, "SHIFT_NOT_STARTED")

    async def test_supervisor_cannot_override(self, driver, venue):
        await driver.post_punch("in", "07:00")

        assert (await driver.post_decision(client=venue.supervisor)).status_code == 403

    async def test_first_of_two_concurrent_decisions_wins(self, driver, venue):
        request_id = (await driver.post_punch("in", "07:00")).json()["requestId"]
        path = f"/punch-requests/{request_id}/decision"

        responses = await asyncio.gather(
            venue.manager.post(path, json={"isApproved": True}),
            venue.owner.post(path, json={"isApproved": False}),
        )

        (refusal,) = [response for response in responses if response.is_error]
        assert get_refusal(refusal) == (409, "ALREADY_DECIDED")

    async def test_correcting_the_clock_in_withdraws_the_request(self, driver):
        clock_in, _ = await driver.record_session("07:00", "17:00")

        await driver.correct_punches(build_replacement(clock_in, "08:30"))

        assert await driver.list_requests() == []

    async def test_corrected_clock_in_counts_without_a_decision(self, driver):
        clock_in, _ = await driver.record_session("07:00", "17:00")

        await driver.correct_punches(build_replacement(clock_in, "08:30"))

        timesheet = await driver.get_timesheet()
        assert (timesheet["hours"], timesheet["isReadyToApprove"]) == (8.5, True)

    async def test_manager_approves_from_the_members_context(
        self, driver, venue, open_member_context
    ):
        clock_in, _ = await driver.record_session("07:00", "17:00")

        async with open_member_context(venue.staff) as context:
            manager = await context.get_record(Member, UUID(venue.manager.member_id))
            await approve_early_clock_in(context, punch_id=UUID(clock_in["id"]), manager=manager)

        assert (await driver.get_timesheet())["hours"] == 10.0


@pytest.mark.usefixtures("shift_id")
@pytest.mark.parametrize("earlier_clock_in", ["2027-01-11T08:00", "2027-01-11T14:00"])
async def test_decline_moves_a_break_despite_an_earlier_missing_clock_out(driver, earlier_clock_in):
    await driver.post_punch("in", earlier_clock_in)
    await driver.post_punch("in", "07:00")
    await driver.post_punch("break_start", "08:30")
    await driver.post_punch("break_end", "09:30")
    await driver.post_punch("out", "17:00")

    await driver.post_decision(is_approved=False)

    sessions = (await driver.get_timesheet())["workSessions"]
    assert [session["hours"] for session in sessions] == [None, 7.5]


class TestDeclineWithinTheTimeoutOfTheNextClockIn:
    """The next clock-in is 30 hours after the early one, and 15 after the shift's start."""

    @pytest.fixture(autouse=True)
    async def clock_in_twice(self, driver):
        await driver.add_shift("22:00", "2027-01-13T06:00")
        await driver.post_punch("in", "07:00")
        await driver.post_punch("in", "2027-01-13T13:00")

    async def test_is_refused_while_the_clock_out_is_missing(self, driver):
        response = await driver.post_decision(is_approved=False)

        assert get_refusal(response) == (409, "INVALID_SEQUENCE")

    async def test_succeeds_once_the_clock_out_is_added(self, driver):
        await driver.correct_punches(build_insertion("out", "2027-01-13T06:00"))

        await driver.post_decision(is_approved=False)

        assert (await driver.get_timesheet())["hours"] == 8.0
