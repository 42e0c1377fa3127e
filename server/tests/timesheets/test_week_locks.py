"""A lock covers one member and one week."""

import pytest

from shiftbell.venues.models import Venue
from tests.time_clock.helpers import WEEK_START


@pytest.fixture(autouse=True)
async def add_session(driver):
    await driver.record_session("09:00", "17:00")


async def test_clock_in_for_a_rostered_shift_is_held(driver):
    await driver.add_shift("2027-01-13T09:00", "2027-01-13T17:00")
    await driver.approve_week(8)

    response = await driver.post_punch("in", "2027-01-13T09:00")

    assert response.status_code == 202


async def test_lock_follows_the_week_start_day(driver, venue):
    await venue.update_record(Venue, venue.id, week_start_day=6)
    await driver.approve_week(8)

    response = await driver.post_punch("in", "2027-01-13T09:00")

    assert response.status_code == 202


async def test_another_member_can_clock_in(driver, venue):
    await driver.approve_week(8)

    response = await driver.post_punch("in", "18:00", client=venue.supervisor)

    assert response.status_code == 201


async def test_reopening_another_member_keeps_the_lock(driver, venue):
    await driver.approve_week(8)
    body = {"weekStart": WEEK_START, "memberId": venue.supervisor.member_id}

    (await venue.manager.post("/timesheets/reopen", json=body)).raise_for_status()

    assert (await driver.get_timesheet())["status"] == "approved"


async def test_reopening_another_week_keeps_the_lock(driver, venue):
    await driver.approve_week(8)
    body = {"weekStart": "2027-01-04", "memberId": venue.staff.member_id}

    (await venue.manager.post("/timesheets/reopen", json=body)).raise_for_status()

    assert (await driver.get_timesheet())["status"] == "approved"
