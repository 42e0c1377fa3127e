"""Writes from a device that cached a checklist before it moved from the kitchen to the bar."""

import pytest

from tests.checklists.helpers import (
    add_template,
    complete_run,
    edit_template,
    list_runs,
    post_answer,
)
from tests.helpers import build_queued_write

MOVE_TIME = "09:30"


@pytest.fixture
def move_template(venue, clock):
    async def move_to_bar(template):
        clock.set_time(f"2027-01-12T{MOVE_TIME}Z")
        await edit_template(venue, template, departmentId=await venue.add_department("Bar"))

    return move_to_bar


@pytest.fixture
async def moved_run(venue, move_template):
    """The run as a device fetched it at 09:00."""
    template = await add_template(venue)
    (run,) = await list_runs(venue.staff)
    await move_template(template)
    return run


@pytest.fixture
async def on_demand_template(venue, move_template):
    """The template as a device fetched it at 09:00."""
    template = await add_template(venue, schedule={"kind": "on_demand"})
    await move_template(template)
    return template


async def post_start(client, template, time, **fields):
    body = build_queued_write(time, templateId=template["id"], **fields)
    return await client.post("/checklist-runs", json=body)


async def test_run_completed_offline_is_kept(venue, moved_run):
    run = await complete_run(venue.staff, moved_run, value=8, note="Moved food")

    assert (run["status"], run["answers"][0]["value"]) == ("done", 8)


async def test_recent_answer_that_names_the_cached_department_is_kept(venue, moved_run):
    response = await post_answer(
        venue.staff, moved_run, 3, time=MOVE_TIME, departmentId=venue.department_id
    )

    assert response.status_code == 200


async def test_recent_answer_without_the_cached_department_is_refused(venue, moved_run):
    assert (await post_answer(venue.staff, moved_run, 3, time=MOVE_TIME)).status_code == 403


async def test_member_of_neither_department_is_refused(venue, moved_run):
    await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"departmentIds": []})

    response = await post_answer(venue.staff, moved_run, 3, departmentId=venue.department_id)

    assert response.status_code == 403


@pytest.mark.usefixtures("moved_run")
async def test_run_generated_after_the_move_is_refused(venue, clock):
    clock.set_time("2027-01-14T09:30Z")
    *_, run = await list_runs(venue.manager, "2027-01-14")

    response = await post_answer(venue.staff, run, 3, departmentId=venue.department_id)

    assert response.status_code == 403


async def test_answer_does_not_let_its_author_open_the_run(venue, moved_run):
    (await post_answer(venue.staff, moved_run, 3)).raise_for_status()

    assert (await venue.staff.get(f"/checklist-runs/{moved_run['id']}")).status_code == 403


async def test_reply_omits_the_answers_of_other_members(venue, moved_run):
    await post_answer(venue.manager, moved_run, 4, time=MOVE_TIME)

    run = (await post_answer(venue.staff, moved_run, 3)).json()

    assert [answer["value"] for answer in run["answers"] + run["earlierAnswers"]] == [3]


async def test_run_started_offline_stays_in_the_cached_department(venue, on_demand_template):
    response = await post_start(venue.staff, on_demand_template, "09:00")

    assert response.json()["departmentId"] == venue.department_id


async def test_recent_start_without_the_cached_department_is_refused(venue, on_demand_template):
    assert (await post_start(venue.staff, on_demand_template, MOVE_TIME)).status_code == 403


async def test_start_is_refused_30_days_after_the_move(venue, on_demand_template, clock):
    clock.advance_time(days=30, seconds=1)

    assert (await post_start(venue.staff, on_demand_template, "09:00")).status_code == 403
