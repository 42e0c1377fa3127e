"""Writes from a device that cached a checklist before it moved from the kitchen to the bar."""

import pytest

from tests.checklists.helpers import (
    TICK,
    add_template,
    complete_run,
    edit_template,
    get_run,
    list_runs,
    post_answer,
)
from tests.helpers import build_queued_write
from tests.sops.helpers import add_sop

MOVE_TIME = "09:30"


@pytest.fixture
async def bar_id(venue):
    return await venue.add_department("Bar")


@pytest.fixture
def move_template(venue, clock, bar_id):
    async def move_to_bar(template, **fields):
        clock.set_time(f"2027-01-12T{MOVE_TIME}Z")
        await edit_template(venue, template, departmentId=bar_id, **fields)

    return move_to_bar


@pytest.fixture
async def daily_template(venue):
    return await add_template(venue)


@pytest.fixture
async def kitchen_run(venue, daily_template, move_template):
    """The run as a device fetched it at 09:00, before the move."""
    (run,) = await list_runs(venue.staff)
    await move_template(daily_template, name="Bar close", items=[TICK])
    return run


@pytest.fixture
async def bar_run(venue, kitchen_run):
    (run,) = await list_runs(venue.manager)
    return run


@pytest.fixture
async def on_demand_template(venue, move_template):
    """The template as a device fetched it at 09:00, before the move."""
    template = await add_template(venue, schedule={"kind": "on_demand"})
    sop = await add_sop(venue)
    await move_template(template, name="Bar close", items=[TICK], sopId=sop["id"])
    return template


async def post_start(client, template):
    body = build_queued_write("09:00", templateId=template["id"])
    return await client.post("/checklist-runs", json=body)


def get_snapshot(record):
    return {name: record[name] for name in ("departmentId", "name", "sopId", "items")}


async def test_move_gives_the_new_department_its_run(bar_run, bar_id):
    assert (bar_run["departmentId"], bar_run["dueAt"]) == (bar_id, "2027-01-12T10:00:00Z")


@pytest.mark.usefixtures("kitchen_run")
async def test_move_takes_the_run_off_the_list_of_the_earlier_department(venue):
    assert await list_runs(venue.staff) == []


async def test_run_completed_offline_is_kept(venue, kitchen_run):
    run = await complete_run(venue.staff, kitchen_run, value=8, note="Moved food")

    assert (run["status"], run["answers"][0]["value"]) == ("done", 8)


async def test_answer_given_after_the_move_is_kept(venue, kitchen_run):
    assert (await post_answer(venue.staff, kitchen_run, 3, time=MOVE_TIME)).status_code == 200


async def test_reply_to_an_answer_has_nothing_of_the_new_department(venue, kitchen_run):
    run = (await post_answer(venue.staff, kitchen_run, 3)).json()

    assert get_snapshot(run) == get_snapshot(kitchen_run)


async def test_offline_submission_leaves_the_run_of_the_new_department_open(
    venue, kitchen_run, bar_run
):
    await complete_run(venue.staff, kitchen_run)

    run = await get_run(venue.manager, bar_run)
    assert (run["status"], run["answers"]) == ("open", [])


async def test_earlier_department_cannot_answer_the_run_of_the_new_one(venue, bar_run):
    assert (await post_answer(venue.staff, bar_run, True)).status_code == 403


async def test_member_who_left_the_earlier_department_is_refused(venue, kitchen_run):
    await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"departmentIds": []})

    assert (await post_answer(venue.staff, kitchen_run, 3)).status_code == 403


async def test_moving_back_restores_the_earlier_run(venue, daily_template, kitchen_run):
    await edit_template(venue, daily_template)

    assert [run["id"] for run in await list_runs(venue.manager)] == [kitchen_run["id"]]


async def test_answered_run_stays_in_its_department(venue, daily_template, move_template):
    (run,) = await list_runs(venue.staff)
    await post_answer(venue.staff, run, 3)

    await move_template(daily_template)

    assert [run["departmentId"] for run in await list_runs(venue.manager)] == [venue.department_id]


async def test_run_started_offline_has_the_cached_snapshot(venue, on_demand_template):
    run = (await post_start(venue.staff, on_demand_template)).json()

    assert get_snapshot(run) == get_snapshot(on_demand_template)


async def test_start_by_a_member_of_neither_department_is_refused(venue, on_demand_template):
    await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"departmentIds": []})

    assert (await post_start(venue.staff, on_demand_template)).status_code == 403


async def test_start_is_refused_30_days_after_the_move(venue, on_demand_template, clock):
    clock.advance_time(days=30, seconds=1)

    assert (await post_start(venue.staff, on_demand_template)).status_code == 403
