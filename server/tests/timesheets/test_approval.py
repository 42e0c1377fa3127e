import asyncio
from decimal import Decimal

import pytest

from shiftbell.venues.models import Venue
from tests.helpers import get_refusal
from tests.time_clock.helpers import WEEK_START, build_replacement, build_void


@pytest.fixture
async def earlier_clock_out(driver, venue):
    """Records 8 hours at 12.00, and returns the change that would make them 7."""
    await venue.add_rate(venue.staff, "12.00")
    _, clock_out = await driver.record_session("09:00", "17:00")
    return build_replacement(clock_out, "16:00")


pytestmark = pytest.mark.usefixtures("earlier_clock_out")


async def test_approval_freezes_the_cost(driver, venue):
    await driver.approve_week(8)

    await venue.add_rate(venue.staff, "20.00", "2027-01-11")

    assert (await driver.get_timesheet())["cost"] == 96


async def test_approval_freezes_the_overtime(driver, venue):
    await driver.approve_week(8)

    await venue.update_record(Venue, venue.id, overtime_threshold_hours=Decimal(4))

    assert (await driver.get_timesheet())["overtimeHours"] == 0


async def test_reopened_week_follows_the_current_rate(driver, venue):
    await driver.approve_week(8)
    await venue.add_rate(venue.staff, "20.00", "2027-01-11")

    await driver.reopen_week()

    assert (await driver.get_timesheet())["cost"] == 160


async def test_approved_week_locks_its_punches(driver, earlier_clock_out):
    await driver.approve_week(8)

    assert get_refusal(await driver.correct_punches(earlier_clock_out)) == (409, "WEEK_APPROVED")


async def test_reopened_week_can_be_corrected(driver, earlier_clock_out):
    await driver.approve_week(8)

    await driver.reopen_week()
    await driver.correct_punches(earlier_clock_out)

    assert (await driver.get_timesheet())["hours"] == 7.0


async def test_supervisor_cannot_approve(driver, venue):
    assert (await driver.approve_week(8, client=venue.supervisor)).status_code == 403


async def test_supervisor_cannot_reopen(driver, venue):
    await driver.approve_week(8)

    assert (await driver.reopen_week(client=venue.supervisor)).status_code == 403


@pytest.mark.parametrize("time", ["19:00", "2027-01-14T09:00"])
async def test_open_session_blocks_approval(driver, time):
    await driver.post_punch("in", "18:00")
    driver.set_time(time)

    assert get_refusal(await driver.approve_week(8)) == (409, "TIMESHEET_INCOMPLETE")


async def test_undecided_request_blocks_approval(driver, venue, earlier_clock_out):
    await driver.correct_punches(earlier_clock_out, client=venue.staff)

    response = await driver.approve_week(8)

    assert response.json()["message"] == "Sam Staff has a request waiting. Decide it first."


async def test_request_to_move_a_session_to_the_next_week_blocks_approval(driver, venue):
    clock_in, _ = await driver.record_session("2027-01-17T23:45", "2027-01-18T05:45")
    change = build_replacement(clock_in, "2027-01-18T00:15")
    (await driver.correct_punches(change, client=venue.staff)).raise_for_status()

    assert (await driver.approve_week(14)).status_code == 409


@pytest.mark.parametrize("totals", [{"hours": 7.5}, {"hours": 8, "cost": 80}])
async def test_changed_totals_block_approval(driver, totals):
    assert get_refusal(await driver.approve_week(**totals)) == (409, "TIMESHEET_CHANGED")


async def test_one_refused_timesheet_approves_none(driver, venue):
    timesheets = [
        {"memberId": venue.staff.member_id, "hours": 8},
        {"memberId": venue.supervisor.member_id, "hours": 5},
    ]

    await venue.manager.post(
        "/timesheets/approve", json={"weekStart": WEEK_START, "timesheets": timesheets}
    )

    assert (await driver.get_timesheet())["status"] == "open"


async def test_member_of_another_venue_is_not_found(driver, other_venue):
    assert (await driver.approve_week(8, client=other_venue.owner)).status_code == 404


async def test_concurrent_approvals_both_succeed(driver, venue):
    responses = await asyncio.gather(
        driver.approve_week(8), driver.approve_week(8, client=venue.owner)
    )

    assert [response.json()[0]["status"] for response in responses] == ["approved", "approved"]


async def test_approval_and_concurrent_correction_exclude_each_other(driver, earlier_clock_out):
    responses = await asyncio.gather(
        driver.approve_week(8), driver.correct_punches(earlier_clock_out)
    )

    assert sorted(response.is_success for response in responses) == [False, True]


async def test_work_session_of_an_approved_week_cannot_be_voided(driver):
    await driver.approve_week(8)
    punches = (await driver.get_timesheet())["punches"]

    response = await driver.correct_punches(*map(build_void, punches))

    assert get_refusal(response) == (409, "WEEK_APPROVED")
