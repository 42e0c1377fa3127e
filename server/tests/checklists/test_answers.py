import asyncio
from uuid import uuid4

import pytest

from tests.checklists.helpers import (
    FRIDGE,
    PHOTO,
    TEXT,
    TICK,
    add_run,
    complete_run,
    get_run,
    post_answer,
    post_submission,
)

DEVICE_ID, OTHER_DEVICE_ID = str(uuid4()), str(uuid4())


def list_values(answers):
    return [answer["value"] for answer in answers]


@pytest.mark.parametrize("value", [0, 5])
async def test_bounds_are_inclusive(venue, value):
    run = (await post_answer(venue.staff, await add_run(venue), value)).json()

    assert (run["completedItemCount"], run["hasOutOfRangeAnswer"]) == (1, False)


@pytest.mark.parametrize(("value", "note"), [(-1, None), ("5,1", None), ("−1", None), (8, "  ")])
async def test_out_of_range_number_needs_a_note(venue, value, note):
    response = await post_answer(venue.staff, await add_run(venue), value, note=note)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["note"])


async def test_absent_bound_allows_any_number(venue):
    run = await add_run(venue, items=[FRIDGE | {"min": None}])

    assert (await post_answer(venue.staff, run, -40)).json()["hasOutOfRangeAnswer"] is False


@pytest.mark.parametrize(
    ("item", "value"),
    [(FRIDGE, "cold"), (FRIDGE, "NaN"), (FRIDGE, 1e30), (FRIDGE, True), (TICK, 1), (TEXT, True)],
)
async def test_value_of_the_wrong_kind_is_refused(venue, item, value):
    response = await post_answer(venue.staff, await add_run(venue, items=[item]), value)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["value"])


@pytest.mark.parametrize("text", ["14", "007", "1e3", "nan"])
async def test_text_that_reads_as_a_number_stays_text(venue, text):
    run = await add_run(venue, items=[TEXT])

    await post_answer(venue.staff, run, text)

    assert list_values((await get_run(venue.staff, run))["answers"]) == [text]


async def test_unknown_item_is_not_found(venue):
    response = await post_answer(venue.staff, await add_run(venue), 3, itemId=str(uuid4()))

    assert response.status_code == 404


async def test_out_of_range_run_is_submitted_done_and_flagged(venue):
    run = await complete_run(venue.staff, await add_run(venue), value=8, note="Moved food")

    assert (run["status"], run["hasOutOfRangeAnswer"]) == ("done", True)


async def test_late_earlier_answer_is_kept_in_history_and_flags_the_run(venue, clock):
    run = await add_run(venue)
    clock.set_time("2027-01-12T09:10Z")
    await post_answer(venue.supervisor, run, 4, time="09:10")
    clock.set_time("2027-01-12T09:20Z")

    run = (await post_answer(venue.staff, run, 8, time="09:00", note="Shut the door")).json()

    (earlier,) = run["earlierAnswers"]
    assert (list_values(run["answers"]), run["hasOutOfRangeAnswer"]) == ([4], True)
    assert (earlier["value"], earlier["memberName"]) == (8, "Sam Staff")
    assert (earlier["effectiveAt"], earlier["isSyncedLate"]) == ("2027-01-12T09:00:00Z", True)


async def test_answers_at_equal_times_keep_their_order_of_arrival(venue):
    run = await add_run(venue)
    for value in (1, 2, 3):
        await post_answer(venue.staff, run, value)

    assert list_values((await get_run(venue.staff, run))["answers"]) == [3]


async def test_answer_time_is_corrected_for_a_slow_device_clock(venue, clock):
    run = await add_run(venue)
    clock.set_time("2027-01-12T09:20Z")

    run = (await post_answer(venue.staff, run, 3, sentAt="2027-01-12T09:00:00Z")).json()

    assert run["answers"][0]["effectiveAt"] == "2027-01-12T09:20:00Z"


async def test_clock_correction_never_reorders_the_answers_of_one_device(venue, clock):
    run, device_id = await add_run(venue), str(uuid4())
    clock.set_time("2027-01-12T09:30Z")
    await post_answer(venue.staff, run, 1, deviceId=device_id, sentAt="2027-01-12T09:28:30Z")

    response = await post_answer(
        venue.staff, run, 2, time="09:01", deviceId=device_id, sentAt="2027-01-12T09:29:30Z"
    )

    assert list_values(response.json()["answers"]) == [2]


@pytest.mark.parametrize(
    ("role", "first_device_id", "second_device_id"),
    [
        pytest.param("supervisor", DEVICE_ID, DEVICE_ID, id="other-member"),
        pytest.param("staff", DEVICE_ID, OTHER_DEVICE_ID, id="other-device"),
        pytest.param("staff", None, None, id="no-device-id"),
    ],
)
async def test_older_answer_from_another_source_does_not_replace_a_newer_one(
    venue, clock, role, first_device_id, second_device_id
):
    run, sent_at = await add_run(venue), "2027-01-12T09:30:00Z"
    clock.set_time(sent_at)
    await post_answer(venue.staff, run, 1, time="09:20", deviceId=first_device_id, sentAt=sent_at)

    response = await post_answer(
        getattr(venue, role), run, 2, time="09:19", deviceId=second_device_id, sentAt=sent_at
    )

    assert list_values(response.json()["answers"]) == [1]


async def test_concurrent_retries_store_one_answer(venue):
    run, answer_id = await add_run(venue), str(uuid4())

    responses = await asyncio.gather(
        *(post_answer(venue.staff, run, 3, id=answer_id) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert (await get_run(venue.staff, run))["earlierAnswers"] == []


async def test_photo_item_is_complete_before_its_upload(venue):
    run = await add_run(venue, items=[PHOTO])

    response = await post_answer(venue.staff, run, None, photoId=str(uuid4()))

    assert response.json()["completedItemCount"] == 1


async def test_submission_names_the_required_items_left(venue):
    run = await add_run(venue, items=[TICK, FRIDGE, PHOTO, TEXT | {"required": False}])
    await post_answer(venue.staff, run, True)
    await post_answer(venue.staff, run, False)

    response = await post_submission(venue.staff, run)

    assert response.status_code == 409
    assert response.json()["message"] == "Still to do: Door seals clean, Walk-in fridge, Top shelf."


async def test_retried_submission_succeeds_again(venue):
    run, submission_id = await add_run(venue), str(uuid4())
    await post_answer(venue.staff, run, 3)
    await post_submission(venue.staff, run, id=submission_id)

    assert (await post_submission(venue.staff, run, id=submission_id)).status_code == 200


async def test_second_submission_is_refused(venue):
    run = await complete_run(venue.staff, await add_run(venue))

    assert (await post_submission(venue.supervisor, run)).json()["code"] == "RUN_SUBMITTED"


async def test_submitted_run_takes_no_new_answer(venue):
    run = await complete_run(venue.staff, await add_run(venue))

    assert (await post_answer(venue.staff, run, 4)).json()["code"] == "RUN_SUBMITTED"


async def test_submitted_run_takes_an_earlier_answer_that_syncs_late(venue, clock):
    run = await add_run(venue)
    clock.set_time("2027-01-12T09:30Z")
    await complete_run(venue.supervisor, run, time="09:30")

    run = (await post_answer(venue.staff, run, 8, time="09:10", note="Moved food")).json()

    assert (list_values(run["earlierAnswers"]), run["hasOutOfRangeAnswer"]) == ([8], True)


async def test_run_submitted_offline_before_its_due_time_is_on_time(venue, clock):
    run = await add_run(venue)
    clock.set_time("2027-01-12T12:00Z")

    run = await complete_run(venue.staff, run, time="09:50")

    assert (run["completedAt"], run["isCompletedLate"]) == ("2027-01-12T09:50:00Z", False)


async def test_earlier_offline_submission_replaces_a_later_one(venue, clock):
    run = await add_run(venue)
    clock.set_time("2027-01-12T10:30Z")
    await complete_run(venue.supervisor, run, time="10:30")

    run = await complete_run(venue.staff, run, time="09:50")

    assert (run["completedByName"], run["isCompletedLate"]) == ("Sam Staff", False)
