from uuid import UUID

import pytest

from shiftbell.roster.models import Shift
from shiftbell.time_clock.queries import list_open_sessions


@pytest.fixture
def list_states(venue, open_context):
    async def list_open_session_states():
        async with open_context() as context:
            sessions = await list_open_sessions(context, UUID(venue.id))
        return [(entry.display_name, entry.state, entry.is_missing_clock_out) for entry in sessions]

    return list_open_session_states


async def test_open_sessions_show_who_is_on_shift_and_on_a_break(driver, venue, list_states):
    await driver.record_session("06:00", "07:00", client=venue.manager)
    await driver.post_punch("in", "08:00", client=venue.supervisor)
    await driver.post_punch("in", "09:00")
    await driver.post_punch("break_start", "10:00")

    assert await list_states() == [
        ("Sofia Supervisor", "on_shift", False),
        ("Sam Staff", "on_break", False),
    ]


async def test_member_leaves_the_shift_after_sixteen_hours(driver, venue, list_states):
    await driver.post_punch("in", "06:00")

    driver.set_time("22:00")

    assert await list_states() == [("Sam Staff", "off", True)]
    assert (await venue.staff.get("/clock")).json()["state"] == "off"


async def test_member_with_a_held_clock_out_is_not_on_shift(driver, venue, list_states):
    await driver.post_punch("out", "17:00", clockedInElsewhere=True)
    await driver.post_punch("in", "09:00", synced="18:00")

    assert await list_states() == []
    assert (await venue.staff.get("/clock")).json()["state"] == "off"


async def test_status_has_only_the_recent_punches(driver, venue):
    await driver.record_session("2027-01-04T09:00", "2027-01-04T17:00")
    await driver.record_session("2027-01-11T06:00", "2027-01-11T08:30")
    await driver.post_punch("in", "09:00")

    punches = (await venue.staff.get("/clock")).json()["punches"]

    assert [punch["type"] for punch in punches] == ["in", "out", "in"]


async def test_status_adds_the_finished_sessions_of_this_week(driver, venue):
    await driver.record_session("2027-01-04T09:00", "2027-01-04T17:00")
    await driver.record_session("2027-01-11T06:00", "2027-01-11T08:30")
    await driver.post_punch("in", "09:00")
    driver.set_time("10:00")

    assert (await venue.staff.get("/clock")).json()["weekHours"] == 2.5


async def test_status_is_on_shift_after_a_clock_in(driver, venue):
    await driver.post_punch("in", "09:00")

    assert (await venue.staff.get("/clock")).json()["state"] == "on_shift"


async def test_status_names_the_coworkers_of_a_shift(driver, venue):
    await driver.add_shift("09:00", "17:00")
    await driver.add_shift("12:00", "20:00", client=venue.supervisor)
    await driver.add_shift("17:00", "23:00", client=venue.manager)

    (shift,) = (await venue.staff.get("/clock")).json()["shifts"]

    assert (shift["departmentName"], shift["coworkerNames"]) == ("Kitchen", ["Sofia Supervisor"])


async def test_coworker_names_omit_another_department(driver, venue):
    await driver.add_shift("09:00", "17:00")
    shift_id = await driver.add_shift("09:00", "17:00", client=venue.supervisor)
    await venue.update_record(
        Shift, shift_id, department_id=UUID(await venue.add_department("Bar"))
    )

    (shift,) = (await venue.staff.get("/clock")).json()["shifts"]

    assert shift["coworkerNames"] == []


async def test_status_runs_a_fixed_number_of_queries(driver, venue, record_queries):
    for day in (12, 13, 14):
        await driver.add_shift(f"2027-01-{day}T09:00", f"2027-01-{day}T17:00")

    with record_queries() as queries:
        await venue.staff.get("/clock")

    assert len(queries) <= 4
