import asyncio
from datetime import date, time
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate, ScheduleKind
from shiftbell.checklists.schedule import list_occurrences
from shiftbell.checklists.tasks import generate_due_runs
from shiftbell.checklists.templates import reschedule_runs
from shiftbell.venues.models import Venue
from tests.checklists.helpers import add_template, edit_template, list_due_times, list_runs
from tests.factories import VenueFixture


async def run_generation_task(open_context):
    """Return the day of the month of every stored run."""
    async with open_context() as context:
        await generate_due_runs(context)
        dates = await context.session.scalars(select(ChecklistRun.date))
        return sorted(run_date.day for run_date in dates)


async def test_generation_goes_no_further_than_tomorrow(venue):
    await add_template(venue)

    assert await list_due_times(venue.staff, "2027-01-13") == ["2027-01-13T10:00:00Z"]
    assert await list_due_times(venue.staff, "2027-01-14") == []


async def test_due_time_that_has_passed_at_saving_gets_no_run(venue):
    await add_template(venue, dueTime="08:00", extraDueTimes=["15:00"])

    assert await list_due_times(venue.staff) == ["2027-01-12T15:00:00Z"]


@pytest.mark.parametrize(
    ("schedule", "expected_days"),
    [
        ({"kind": "weekly", "days": [0, 2]}, [13, 18, 20]),
        ({"kind": "once", "date": "2027-01-15"}, [15]),
        ({"kind": "on_demand"}, []),
    ],
)
async def test_runs_follow_the_schedule(venue, clock, open_context, schedule, expected_days):
    await add_template(venue, schedule=schedule)
    clock.advance_time(days=7)

    assert await run_generation_task(open_context) == expected_days


async def test_three_day_outage_is_filled_once(venue, clock, open_context):
    await add_template(venue)
    clock.advance_time(days=3)

    await run_generation_task(open_context)

    assert await run_generation_task(open_context) == [12, 13, 14, 15, 16]


async def test_edit_after_an_outage_leaves_the_skipped_days_as_they_were(venue, clock):
    template = await add_template(venue)
    clock.advance_time(days=3)

    await edit_template(venue, template, dueTime="12:00")

    assert await list_due_times(venue.staff, "2027-01-14") == ["2027-01-14T10:00:00Z"]


async def test_concurrent_reads_generate_each_run_once(venue, clock):
    await add_template(venue)
    clock.advance_time(days=2)

    run_lists = await asyncio.gather(*(list_runs(venue.staff, "2027-01-15") for _ in range(4)))

    assert [len(runs) for runs in run_lists] == [1, 1, 1, 1]


@pytest.mark.parametrize(
    ("timezone", "local_midnight"),
    [
        ("Pacific/Auckland", "2027-01-12T11:00Z"),
        ("Asia/Kolkata", "2027-01-12T18:30Z"),
        ("America/Los_Angeles", "2027-01-13T08:00Z"),
    ],
)
async def test_task_generates_at_local_midnight(app, clock, open_context, timezone, local_midnight):
    await add_template(await VenueFixture.create(app, timezone=timezone), dueTime="23:30")
    clock.set_time(local_midnight)
    clock.advance_time(seconds=-1)
    assert await run_generation_task(open_context) == [12, 13]

    clock.advance_time(seconds=1)

    assert await run_generation_task(open_context) == [12, 13, 14]


@pytest.mark.parametrize(
    ("run_date", "due_time", "expected_due_at"),
    [
        ("2027-03-28", "10:00", "2027-03-28T09:00:00Z"),
        ("2027-03-28", "01:30", "2027-03-28T01:30:00Z"),
        ("2027-10-31", "10:00", "2027-10-31T10:00:00Z"),
        ("2027-10-31", "01:30", "2027-10-31T00:30:00Z"),
    ],
)
async def test_daylight_saving_day_has_one_run(venue, clock, run_date, due_time, expected_due_at):
    clock.set_time(f"{run_date}T00:00Z")
    clock.advance_time(days=-3)
    await add_template(venue, dueTime=due_time)
    clock.advance_time(days=3)

    assert await list_due_times(venue.staff, run_date) == [expected_due_at]


async def test_new_time_zone_moves_future_runs(venue, open_member_context):
    await add_template(venue)
    await venue.update_record(Venue, venue.id, timezone="America/New_York")

    async with open_member_context(venue.owner) as context:
        await reschedule_runs(context)

    assert await list_due_times(venue.staff) == ["2027-01-12T15:00:00Z"]


async def test_time_zone_with_an_earlier_date_moves_the_last_generated_run(venue, clock):
    clock.set_time("2027-01-12T02:00Z")
    await add_template(venue)

    await venue.manager.patch("/venue", json={"timezone": "America/New_York"})

    clock.advance_time(days=1)
    assert await list_due_times(venue.staff, "2027-01-13") == ["2027-01-13T15:00:00Z"]


async def test_time_zone_with_a_later_date_withdraws_the_run_of_the_earlier_date(venue, clock):
    clock.set_time("2027-01-12T14:00Z")
    await add_template(venue, dueTime="22:00")

    await venue.manager.patch("/venue", json={"timezone": "Australia/Sydney"})

    runs = await list_runs(venue.staff, "2027-01-13")
    assert [(run["date"], run["dueAt"]) for run in runs] == [("2027-01-13", "2027-01-13T11:00:00Z")]


async def test_time_zone_with_a_later_date_keeps_an_overdue_run(venue, clock):
    await add_template(venue)
    clock.set_time("2027-01-12T14:00Z")

    await venue.manager.patch("/venue", json={"timezone": "Australia/Sydney"})

    assert await list_due_times(venue.staff) == ["2027-01-12T10:00:00Z"]


@given(
    zone_name=st.sampled_from(["Europe/London", "America/Santiago", "Australia/Lord_Howe"]),
    due_time=st.builds(time, st.integers(0, 23), st.integers(0, 59)),
)
def test_daily_template_is_due_on_every_day_of_a_year_in_order(zone_name, due_time):
    template = ChecklistTemplate(
        active=True, schedule_kind=ScheduleKind.DAILY, due_times=[due_time]
    )

    occurrences = list_occurrences(
        template, date(2027, 1, 1), date(2027, 12, 31), ZoneInfo(zone_name)
    )

    instants = [occurrence.due_at for occurrence in occurrences]
    assert len(set(instants)) == 365
    assert instants == sorted(instants)


async def test_generation_leaves_another_venues_runs_in_its_time_zone(app, venue, clock):
    other_venue = await VenueFixture.create(app, timezone="Asia/Kolkata")
    await add_template(other_venue)
    clock.advance_time(days=2)

    await list_runs(venue.staff, "2027-01-14")

    assert await list_due_times(other_venue.staff, "2027-01-14") == ["2027-01-14T04:30:00Z"]
