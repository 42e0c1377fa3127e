from uuid import uuid4

import pytest

from tests.checklists.helpers import (
    FRIDGE,
    TICK,
    add_run,
    add_template,
    edit_template,
    get_run,
    list_due_times,
    list_runs,
    post_answer,
    post_template,
)


async def test_due_times_are_sorted_and_distinct(venue):
    template = await add_template(venue, dueTime="15:00", extraDueTimes=["21:00", "10:00", "15:00"])

    assert (template["dueTime"], template["extraDueTimes"]) == ("10:00", ["15:00", "21:00"])


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"dueTime": "24:00"},
        {"dueTime": None},
        {"schedule": {"kind": "weekly", "days": []}},
        {"schedule": {"kind": "weekly", "days": [7]}},
        {"schedule": {"kind": "once"}},
        {"items": []},
        {"items": [TICK] * 201},
        {"items": [FRIDGE | {"min": 6}]},
        {"items": [TICK | {"id": str(uuid4())}] * 2},
    ],
)
async def test_invalid_template_is_refused(venue, fields):
    assert (await post_template(venue, **fields)).status_code == 422


async def test_department_of_another_venue_is_not_found(venue, other_venue):
    response = await post_template(venue, departmentId=other_venue.department_id)

    assert response.status_code == 404


async def test_supervisor_cannot_edit_a_template(venue):
    template = await add_template(venue)

    response = await venue.supervisor.put(f"/checklist-templates/{template['id']}", json=template)

    assert response.status_code == 403


async def test_staff_list_only_active_templates_of_their_departments(venue):
    await add_template(venue, name="Fridges")
    await add_template(venue, name="Retired", active=False)
    await add_template(venue, name="Cellar", departmentId=await venue.add_department("Bar"))

    templates = (await venue.staff.get("/checklist-templates")).json()

    assert [template["name"] for template in templates] == ["Fridges"]


async def test_every_preset_saves_as_a_template(venue):
    presets = (await venue.manager.get("/checklist-presets")).json()

    responses = [await post_template(venue, **preset) for preset in presets]

    assert [response.status_code for response in responses] == [201] * 8


async def test_edit_refreshes_an_unanswered_future_run_and_keeps_its_id(venue):
    template = await add_template(venue)
    (run,) = await list_runs(venue.staff)

    await edit_template(venue, template, name="Fridges", dueTime="11:00", items=[FRIDGE, TICK])

    run = await get_run(venue.staff, run)
    assert (run["name"], run["dueAt"], run["itemCount"]) == ("Fridges", "2027-01-12T11:00:00Z", 2)


async def test_new_due_time_adds_no_second_run_beside_an_answered_one(venue):
    template = await add_template(venue)
    (run,) = await list_runs(venue.staff)
    await post_answer(venue.staff, run, 3)

    await edit_template(venue, template, dueTime="11:00")

    assert await list_due_times(venue.staff) == ["2027-01-12T10:00:00Z"]


async def test_further_due_time_adds_a_run_today(venue):
    template = await add_template(venue)

    await edit_template(venue, template, extraDueTimes=["15:00"])

    assert await list_due_times(venue.staff) == ["2027-01-12T10:00:00Z", "2027-01-12T15:00:00Z"]


async def test_deactivation_removes_future_runs_and_keeps_an_overdue_one(venue, clock):
    template = await add_template(venue, extraDueTimes=["15:00"])
    clock.advance_time(hours=2)

    await edit_template(venue, template, active=False)

    assert await list_due_times(venue.staff) == ["2027-01-12T10:00:00Z"]
    assert await list_due_times(venue.staff, "2027-01-13") == []


async def test_reactivation_adds_no_runs_for_the_inactive_days(venue, clock):
    template = await add_template(venue, active=False)
    clock.advance_time(days=3)

    await edit_template(venue, template, active=True)

    assert await list_due_times(venue.staff, "2027-01-14") == []


async def test_wider_range_leaves_yesterdays_reading_flagged(venue, clock):
    run = await add_run(venue)
    await post_answer(venue.staff, run, 8, note="Moved food")
    clock.advance_time(days=1)
    (template,) = (await venue.manager.get("/checklist-templates")).json()

    await edit_template(venue, template, items=[template["items"][0] | {"max": 10}])

    run = await get_run(venue.staff, run)
    assert (run["items"][0]["max"], run["answers"][0]["outOfRange"]) == (5, True)


async def test_moving_the_later_due_time_keeps_the_id_of_its_run(venue):
    template = await add_template(venue, dueTime="08:00", extraDueTimes=["15:00"])
    (run,) = await list_runs(venue.staff)

    await edit_template(venue, template, extraDueTimes=["16:00"])

    assert (await get_run(venue.staff, run))["dueAt"] == "2027-01-12T16:00:00Z"


async def test_removing_a_past_due_time_keeps_a_moved_later_run(venue, clock):
    template = await add_template(venue, extraDueTimes=["15:00"])
    clock.advance_time(hours=2)

    await edit_template(venue, template, dueTime="16:00", extraDueTimes=[])

    assert await list_due_times(venue.staff) == ["2027-01-12T10:00:00Z", "2027-01-12T16:00:00Z"]
