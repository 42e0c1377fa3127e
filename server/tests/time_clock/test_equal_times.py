"""A clock-in and a clock-out at the same instant, after another work session."""

import pytest

from tests.helpers import get_refusal
from tests.time_clock.helpers import build_insertion


class TestZeroLengthSession:
    @pytest.fixture(autouse=True)
    async def add_session(self, driver):
        await driver.record_session("2027-01-13T09:00", "2027-01-13T09:00")

    async def test_loads_after_an_older_missing_clock_out(self, driver, venue):
        await driver.post_punch("in", "06:00", synced="2027-01-13T10:00")

        assert (await venue.staff.get("/clock")).status_code == 200
        assert await driver.list_session_hours() == [None, 0.0]

    async def test_keeps_its_clock_out_after_a_late_clock_in(self, driver):
        response = await driver.post_punch("in", "12:00", synced="2027-01-13T10:00")

        assert response.status_code == 202
        assert await driver.list_session_hours() == [0.0]

    async def test_keeps_its_clock_out_after_an_inserted_clock_in(self, driver):
        response = await driver.correct_punches(build_insertion("in", "12:00"))

        assert get_refusal(response) == (409, "INVALID_SEQUENCE")
        assert "the shift that starts at 09:00" in response.json()["message"]

    async def test_allows_inserting_an_earlier_closed_session(self, driver):
        await driver.correct_punches(
            build_insertion("in", "12:00"), build_insertion("out", "20:00")
        )

        assert await driver.list_session_hours() == [8.0, 0.0]


async def test_clock_out_at_a_clock_in_does_not_close_a_timed_out_session(driver):
    await driver.post_punch("in", "09:00")
    await driver.post_punch("in", "2027-01-13T08:00")

    response = await driver.post_punch("out", "2027-01-13T08:00")

    assert response.status_code == 202
    assert await driver.list_session_hours() == [None, None]


async def test_late_clock_out_does_not_shorten_the_first_of_two_adjacent_sessions(driver):
    await driver.record_session("09:00", "17:00")
    await driver.post_punch("in", "17:00")

    response = await driver.post_punch("out", "10:00", synced="18:00")

    assert response.status_code == 202
    assert await driver.list_session_hours() == [8.0, None]


async def test_held_clock_out_does_not_reorder_a_counted_clock_out_and_clock_in(driver, venue):
    await driver.record_session("09:00", "17:00")
    await driver.post_punch("in", "17:00")

    await driver.post_punch("out", "10:00", synced="18:00")

    assert (await venue.staff.get("/clock")).json()["state"] == "on_shift"
