"""Writes from a device that holds a run from before an edit of its template."""

import pytest

from shiftbell.checklists.tasks import notify_overdue_runs
from tests.checklists.helpers import (
    FRIDGE,
    PHOTO,
    TICK,
    add_template,
    complete_run,
    edit_template,
    list_runs,
    post_answer,
    post_submission,
)
from tests.helpers import build_queued_write, list_notification_titles, list_notifications

LATER_RUN_TIME = "2027-01-14T09:00Z"


@pytest.fixture
async def fridge_template(venue):
    return await add_template(venue)


@pytest.fixture
async def cached_run(venue, fridge_template, clock):
    """The run as a device fetched it at 09:00. The server's time is then 09:30."""
    (run,) = await list_runs(venue.staff)
    clock.set_time("2027-01-12T09:30Z")
    return run


def edit_first_item(venue, template, **fields):
    return edit_template(venue, template, items=[template["items"][0] | fields])


async def test_answer_to_a_removed_item_restores_it_as_optional(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, items=[TICK])

    run = (await post_answer(venue.staff, cached_run, 3)).json()

    assert run["items"][1] == cached_run["items"][0] | {"required": False}
    assert (run["answers"][0]["value"], run["completedItemCount"], run["itemCount"]) == (3, 1, 2)


async def test_removed_item_is_found_after_a_second_edit(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, items=[TICK])
    await edit_template(venue, fridge_template, items=[PHOTO])

    assert (await post_answer(venue.staff, cached_run, 3)).status_code == 200


async def test_removed_item_is_not_found_after_30_days(venue, fridge_template, cached_run, clock):
    await edit_template(venue, fridge_template, items=[TICK])
    clock.advance_time(days=30, seconds=1)

    assert (await post_answer(venue.staff, cached_run, 3)).status_code == 404


@pytest.mark.parametrize("kind", ["tick", "text", "photo"])
async def test_reading_is_kept_when_its_item_changes_kind(venue, fridge_template, cached_run, kind):
    await edit_first_item(venue, fridge_template, kind=kind)

    run = (await post_answer(venue.staff, cached_run, 3)).json()

    assert run["answers"][0]["value"] == 3


async def test_reading_is_kept_when_a_change_of_kind_is_saved_twice(
    venue, fridge_template, cached_run
):
    await edit_first_item(venue, fridge_template, kind="tick")
    await edit_first_item(venue, fridge_template, kind="tick")

    response = await post_answer(venue.staff, cached_run, 3)

    assert response.raise_for_status().json()["answers"][0]["value"] == 3


async def test_reading_outside_a_narrowed_range_is_kept_and_flagged(
    venue, fridge_template, cached_run
):
    await edit_first_item(venue, fridge_template, max=3)

    (answer,) = (await post_answer(venue.staff, cached_run, 4)).json()["answers"]

    assert (answer["value"], answer["outOfRange"]) == (4, True)
    assert answer["note"] == "No note was asked for: the device still showed an earlier range."


async def test_reading_is_flagged_although_its_range_was_widened(
    venue, fridge_template, cached_run
):
    await edit_first_item(venue, fridge_template, max=10)

    (answer,) = (await post_answer(venue.staff, cached_run, 8, note="Moved food")).json()["answers"]

    assert answer["outOfRange"] is True
    assert answer["note"] == "Moved food (The allowed range was 0 to 5 °C.)"


async def test_reading_outside_the_earlier_range_notifies_managers(
    venue, fridge_template, cached_run
):
    await edit_first_item(venue, fridge_template, max=10)

    await post_answer(venue.staff, cached_run, 8, note="Moved food")

    assert await list_notification_titles(venue.manager) == ["Walk-in fridge is out of range"]


async def test_reading_taken_with_the_widened_range_is_not_flagged(
    venue, fridge_template, cached_run
):
    await edit_first_item(venue, fridge_template, max=10)

    run = (await post_answer(venue.staff, cached_run, 8, time="09:30")).json()

    assert run["hasOutOfRangeAnswer"] is False


async def test_noted_reading_inside_both_ranges_is_not_flagged(venue, fridge_template, cached_run):
    await edit_first_item(venue, fridge_template, max=10)

    run = (await post_answer(venue.staff, cached_run, 4, note="Door was open")).json()

    assert run["hasOutOfRangeAnswer"] is False


async def test_reading_keeps_its_unit_when_the_unit_changes(venue, fridge_template, cached_run):
    await edit_first_item(venue, fridge_template, min=32, max=41, unit="°F")

    run = (await post_answer(venue.staff, cached_run, 3)).json()

    units_by_item_id = {item["id"]: item["unit"] for item in run["items"]}
    assert units_by_item_id[run["answers"][0]["itemId"]] == "°C"


async def test_item_keeps_its_id_when_it_first_gets_a_unit(venue):
    template = await add_template(venue, items=[FRIDGE | {"unit": ""}])

    edited_template = await edit_first_item(venue, template, unit="°C")

    assert edited_template["items"][0]["id"] == template["items"][0]["id"]


async def test_reading_outside_both_ranges_needs_a_note(venue, fridge_template, cached_run):
    await edit_first_item(venue, fridge_template, max=3)

    assert (await post_answer(venue.staff, cached_run, 8)).status_code == 422


async def test_reading_needs_a_note_in_a_run_generated_after_the_edit(
    venue, fridge_template, clock
):
    await edit_first_item(venue, fridge_template, max=3)
    clock.set_time(LATER_RUN_TIME)
    *_, run = await list_runs(venue.staff, "2027-01-14")

    assert (await post_answer(venue.staff, run, 4, time=LATER_RUN_TIME)).status_code == 422


async def test_offline_submission_needs_an_item_added_before_the_run_was_generated(
    venue, fridge_template, clock
):
    await edit_template(venue, fridge_template, items=[*fridge_template["items"], TICK])
    clock.set_time("2027-01-14T09:30Z")
    *_, run = await list_runs(venue.staff, "2027-01-14")
    await post_answer(venue.staff, run, 3, time=LATER_RUN_TIME)

    assert (await post_submission(venue.staff, run, time=LATER_RUN_TIME)).status_code == 409


async def test_offline_submission_does_not_need_an_added_item(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, items=[*fridge_template["items"], TICK])

    assert (await complete_run(venue.staff, cached_run))["status"] == "done"


async def test_online_submission_needs_an_added_item(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, items=[*fridge_template["items"], TICK])
    await post_answer(venue.staff, cached_run, 3, time="09:30")

    response = await post_submission(venue.staff, cached_run, time="09:30")

    assert response.json()["code"] == "RUN_INCOMPLETE"


async def test_offline_submission_needs_the_items_that_it_had(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, items=[*fridge_template["items"], TICK])

    assert (await post_submission(venue.staff, cached_run)).json()["code"] == "RUN_INCOMPLETE"


async def test_answer_restores_a_withdrawn_run(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, active=False)

    await post_answer(venue.staff, cached_run, 3)

    assert [run["id"] for run in await list_runs(venue.manager)] == [cached_run["id"]]


async def test_withdrawn_run_does_not_open(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, active=False)

    assert (await venue.staff.get(f"/checklist-runs/{cached_run['id']}")).status_code == 404


async def test_withdrawn_run_is_not_in_the_history(venue, fridge_template, clock):
    await edit_template(venue, fridge_template, active=False)
    clock.advance_time(days=3)

    query = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
    assert (await venue.manager.get("/checklist-history", params=query)).json()["items"] == []


async def test_withdrawn_run_sends_no_overdue_notification(
    venue, fridge_template, clock, open_context
):
    await edit_template(venue, fridge_template, active=False)
    clock.advance_time(hours=2)

    async with open_context() as context:
        await notify_overdue_runs(context)

    assert (await venue.manager.get("/notifications")).json()["items"] == []


async def test_reactivation_schedules_the_time_of_a_withdrawn_run_again(venue, fridge_template):
    await edit_template(venue, fridge_template, active=False)

    await edit_template(venue, fridge_template, active=True)

    assert [run["dueAt"] for run in await list_runs(venue.staff)] == ["2027-01-12T10:00:00Z"]


async def test_answer_after_a_reactivation_adds_no_run(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, active=False)
    await edit_template(venue, fridge_template, active=True)

    await post_answer(venue.staff, cached_run, 3)

    assert [run["id"] for run in await list_runs(venue.staff)] == [cached_run["id"]]


async def test_reactivation_after_an_answer_adds_no_run(venue, fridge_template, cached_run):
    await edit_template(venue, fridge_template, active=False)
    await post_answer(venue.staff, cached_run, 3)

    await edit_template(venue, fridge_template, active=True)

    assert [run["id"] for run in await list_runs(venue.staff)] == [cached_run["id"]]


async def test_reactivated_run_sends_an_overdue_notification(
    venue, fridge_template, clock, open_context
):
    await edit_template(venue, fridge_template, active=False)
    await edit_template(venue, fridge_template, active=True)
    clock.advance_time(hours=2)

    async with open_context() as context:
        await notify_overdue_runs(context)

    (notification,) = await list_notifications(venue.manager)
    assert notification["title"] == "Overdue · Fridge check"


async def test_run_started_offline_survives_a_change_of_schedule(venue, clock):
    template = await add_template(venue, schedule={"kind": "on_demand"}, items=[FRIDGE])
    clock.advance_time(hours=1)
    await edit_template(venue, template, schedule={"kind": "daily"}, dueTime="15:00")

    body = build_queued_write("09:30", templateId=template["id"])

    assert (await venue.staff.post("/checklist-runs", json=body)).status_code == 201
