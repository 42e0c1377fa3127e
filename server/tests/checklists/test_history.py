import pytest

from shiftbell.checklists.readings import list_out_of_range_readings
from tests.checklists.helpers import (
    FRIDGE,
    TEXT,
    TICK,
    add_run,
    add_template,
    complete_run,
    list_runs,
    post_answer,
)

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}


@pytest.fixture
async def runs_of_each_outcome(venue, clock):
    """Runs done at 10:00, late and flagged at 11:00, not done at 12:00 and not yet due at 20:00."""
    await add_template(venue, extraDueTimes=["11:00", "12:00", "20:00"])
    runs = await list_runs(venue.staff)
    clock.set_time("2027-01-12T13:00Z")
    await complete_run(venue.staff, runs[0], time="09:30")
    await complete_run(venue.staff, runs[1], time="11:30", value=8, note="Moved food")


async def get_history(venue, **query):
    return (await venue.manager.get("/checklist-history", params=JANUARY | query)).json()


@pytest.mark.usefixtures("runs_of_each_outcome")
@pytest.mark.parametrize(
    ("query", "expected_times"),
    [
        ({}, ["12:00", "11:00", "10:00"]),
        ({"outcome": "done"}, ["11:00", "10:00"]),
        ({"outcome": "late"}, ["11:00"]),
        ({"outcome": "not_done"}, ["12:00"]),
        ({"outcome": "flagged"}, ["11:00"]),
    ],
)
async def test_history_filters_by_outcome(venue, query, expected_times):
    page = await get_history(venue, **query)

    assert [run["dueAt"][11:16] for run in page["items"]] == expected_times


@pytest.mark.usefixtures("runs_of_each_outcome")
async def test_totals_count_each_outcome(venue):
    totals = (await venue.manager.get("/checklist-history/totals", params=JANUARY)).json()

    assert totals == {
        "runCount": 3,
        "doneCount": 2,
        "lateCount": 1,
        "notDoneCount": 1,
        "flaggedCount": 1,
    }


async def test_history_of_a_template_includes_runs_missed_during_an_outage(venue, clock):
    template = await add_template(venue)
    await add_template(venue, name="Closing")
    clock.advance_time(days=3)

    page = await get_history(venue, templateId=template["id"])

    assert [(run["date"], run["isMissed"]) for run in page["items"]] == [
        ("2027-01-14", False),
        ("2027-01-13", True),
        ("2027-01-12", True),
    ]


async def test_history_continues_from_its_cursor(venue, clock):
    await add_template(venue, extraDueTimes=[f"{hour}:00" for hour in range(11, 20)])
    clock.advance_time(days=6)

    first_page = await get_history(venue)
    second_page = await get_history(venue, cursor=first_page["nextCursor"])

    assert (len(first_page["items"]), len(second_page["items"])) == (50, 10)


@pytest.mark.parametrize(("items", "expected"), [([TEXT, TICK], "214"), ([TICK, TEXT], "")])
async def test_subject_is_the_latest_answer_to_a_leading_text_item(venue, clock, items, expected):
    run = await add_run(venue, items=items)
    for room_number in ("241", "214"):
        await post_answer(venue.staff, run, room_number, item_index=items.index(TEXT))
    clock.advance_time(hours=2)

    assert (await get_history(venue))["items"][0]["subject"] == expected


async def test_supervisor_cannot_read_the_history(venue):
    assert (await venue.supervisor.get("/checklist-history", params=JANUARY)).status_code == 403


async def test_trend_has_every_reading_of_one_item(venue):
    run = await add_run(venue, items=[FRIDGE | {"label": "Prep fridge", "max": 9}, FRIDGE])
    await post_answer(venue.staff, run, 2)
    await post_answer(venue.staff, run, 8, item_index=1, note="Shut the door")
    await post_answer(venue.staff, run, 4.5, item_index=1)

    url = f"/checklist-templates/{run['templateId']}/items/{run['items'][1]['id']}/readings"
    readings = (await venue.manager.get(url, params=JANUARY)).json()

    assert [(row["value"], row["max"], row["outOfRange"]) for row in readings] == [
        (8, 5, True),
        (4.5, 5, False),
    ]


async def test_recent_out_of_range_readings_name_their_item(venue, clock, open_member_context):
    run = await add_run(venue, items=[TICK, FRIDGE])
    await post_answer(venue.staff, run, 8, item_index=1, note="Shut the door")
    await post_answer(venue.staff, run, 4, item_index=1)

    async with open_member_context(venue.manager) as context:
        (reading,) = await list_out_of_range_readings(context, since=clock.now)

    assert (reading.label, reading.value, reading.member_name) == ("Walk-in fridge", 8, "Sam Staff")
