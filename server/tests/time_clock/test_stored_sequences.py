"""Work sessions that release 0.4.0 could store but not load. The API cannot create all of them."""

from uuid import UUID, uuid4

import pytest

from shiftbell.time_clock.models import Punch, PunchSource, PunchType, WorkSession
from shiftbell.time_clock.work_sessions import derive_work_session
from tests.helpers import get_refusal, parse_time
from tests.time_clock.helpers import build_insertion, build_replacement, build_void


def build_punch(venue, punch_type, time):
    instant = parse_time(time)
    return Punch(
        id=uuid4(),
        venue_id=UUID(venue.id),
        member_id=UUID(venue.staff.member_id),
        type=PunchType(punch_type),
        source=PunchSource.SELF,
        at=instant,
        device_at=instant,
        effective_at=instant,
        work_date=instant.date(),
    )


async def insert_sessions(venue, *, punches, session_indexes):
    """`punches` are (type, time) pairs in order of arrival, which `session_indexes` refers to."""
    records = [build_punch(venue, punch_type, time) for punch_type, time in punches]
    sessions = [
        WorkSession(**vars(derive_work_session([records[index] for index in indexes])))
        for indexes in session_indexes
    ]
    await venue.insert_records(*records, *sessions)
    return [{"id": str(record.id), "type": record.type} for record in records]


async def get_clock_state(venue):
    return (await venue.staff.get("/clock")).json()["state"]


class TestClockInWithinTheTimeoutOfAnOpenSession:
    """Declining an early clock-in moved it to 15 hours before the next one."""

    @pytest.fixture(autouse=True)
    async def punches(self, driver, venue):
        driver.set_time("2027-01-13T21:00")
        return await insert_sessions(
            venue,
            punches=[("in", "2027-01-13T13:00"), ("out", "2027-01-13T20:00"), ("in", "22:00")],
            session_indexes=[[2], [0, 1]],
        )

    async def test_clock_loads(self, venue):
        assert await get_clock_state(venue) == "off"

    async def test_new_session_leaves_the_stored_hours(self, driver):
        await driver.record_session("2027-01-13T21:00", "2027-01-13T23:00")

        assert await driver.list_session_hours() == [None, 7.0, 2.0]

    async def test_week_can_be_approved_after_inserting_the_clock_out(self, driver):
        await driver.correct_punches(build_insertion("out", "2027-01-13T06:00"))

        assert (await driver.approve_week(15)).is_success

    async def test_open_session_can_be_removed(self, driver, punches):
        await driver.correct_punches(build_void(punches[2]))

        assert await driver.list_session_hours() == [7.0]

    async def test_correction_that_stays_illegal_is_refused(self, driver, punches):
        response = await driver.correct_punches(build_replacement(punches[2], "23:00"))

        assert get_refusal(response) == (409, "INVALID_SEQUENCE")


class TestClockOutThatArrivedBeforeABreakOfTheSameInstant:
    """A held clock-out was approved after a correction had inserted the break."""

    @pytest.fixture(autouse=True)
    async def punches(self, driver, venue):
        driver.set_time("18:00")
        return await insert_sessions(
            venue,
            punches=[
                ("in", "09:00"),
                ("out", "17:00"),
                ("break_start", "17:00"),
                ("break_end", "17:00"),
            ],
            session_indexes=[[0, 2, 3, 1]],
        )

    async def test_clock_loads(self, venue):
        assert await get_clock_state(venue) == "off"

    async def test_new_session_leaves_the_stored_hours(self, driver):
        await driver.record_session("19:00", "21:00")

        assert await driver.list_session_hours() == [8.0, 2.0]

    @pytest.mark.parametrize(("is_approved", "expected_hours"), [(True, 10.0), (False, 8.0)])
    async def test_next_early_clock_in_can_be_decided(self, driver, is_approved, expected_hours):
        await driver.add_shift("2027-01-13T09:00", "2027-01-13T17:00")
        await driver.record_session("2027-01-13T07:00", "2027-01-13T17:00")

        await driver.post_decision(is_approved=is_approved)

        assert await driver.list_session_hours() == [8.0, expected_hours]

    async def test_break_can_be_removed(self, driver, punches):
        await driver.correct_punches(build_void(punches[2]), build_void(punches[3]))

        clock_punches = (await driver.venue.staff.get("/clock")).json()["punches"]
        assert [punch["type"] for punch in clock_punches] == ["in", "out"]

    async def test_clock_out_can_be_moved(self, driver, punches):
        await driver.correct_punches(build_replacement(punches[1], "17:30"))

        assert await driver.list_session_hours() == [8.5]

    async def test_refusal_says_that_the_break_must_precede_the_clock_out(self, driver, punches):
        response = await driver.correct_punches(build_replacement(punches[0], "08:30"))

        assert response.json()["message"] == (
            "The break start at 17:00 on Tue 12 Jan must be after a clock-in and before its "
            "clock-out. Check the times on the timesheet."
        )


class TestOpenSessionBeforeAZeroLengthSession:
    """A late clock-in arrived for 27 hours before the zero-length work session."""

    @pytest.fixture(autouse=True)
    async def punches(self, driver, venue):
        driver.set_time("2027-01-13T10:00")
        return await insert_sessions(
            venue,
            punches=[("in", "2027-01-13T09:00"), ("out", "2027-01-13T09:00"), ("in", "06:00")],
            session_indexes=[[2], [0, 1]],
        )

    async def test_new_session_leaves_the_stored_hours(self, driver):
        await driver.record_session("2027-01-13T11:00", "2027-01-13T13:00")

        assert await driver.list_session_hours() == [None, 0.0, 2.0]

    async def test_week_can_be_approved_after_inserting_the_clock_out(self, driver):
        await driver.correct_punches(build_insertion("out", "14:00"))

        assert (await driver.approve_week(8)).is_success
