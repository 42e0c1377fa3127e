"""A queued write with a stored id returns nothing that its caller may not read."""

from uuid import uuid4

import pytest

from tests.checklists.helpers import add_run, add_template, post_answer
from tests.helpers import build_queued_write, get_refusal
from tests.inventory.helpers import add_item, post_count, post_reversal, post_waste


@pytest.fixture
async def unassigned_staff(venue):
    return await venue.add_member(department_ids=[])


async def test_id_of_another_departments_run_is_refused(venue, unassigned_staff):
    template = await add_template(venue, schedule={"kind": "on_demand"})
    body = build_queued_write("09:00", templateId=template["id"])
    await venue.staff.post("/checklist-runs", json=body)

    response = await unassigned_staff.post("/checklist-runs", json=body)

    assert get_refusal(response) == (403, "FORBIDDEN")


@pytest.mark.parametrize("action", ["answers", "submit"])
async def test_id_of_another_departments_run_entry_is_refused(venue, unassigned_staff, action):
    run = await add_run(venue)
    await post_answer(venue.staff, run, 3)
    path = f"/checklist-runs/{run['id']}/{action}"
    body = build_queued_write("09:00", itemId=run["items"][0]["id"], value=4)
    await venue.staff.post(path, json=body)

    response = await unassigned_staff.post(path, json=body)

    assert get_refusal(response) == (403, "FORBIDDEN")


async def test_retry_after_leaving_the_department_omits_other_members_answers(venue):
    run, answer_id = await add_run(venue), str(uuid4())
    await post_answer(venue.staff, run, 3, id=answer_id)
    await venue.manager.patch(f"/members/{venue.staff.member_id}", json={"departmentIds": []})
    await post_answer(venue.supervisor, run, 4)

    result = (await post_answer(venue.staff, run, 3, id=answer_id)).json()

    assert [answer["id"] for answer in result["answers"] + result["earlierAnswers"]] == [answer_id]


async def test_id_of_another_members_count_needs_stock_access(venue):
    item_id = await add_item(venue)
    count = (await post_count(venue.supervisor, {item_id: 7})).json()

    response = await post_count(venue.staff, {item_id: 1}, id=count["id"])

    assert get_refusal(response) == (403, "FORBIDDEN")


async def test_id_of_another_members_waste_request_is_refused(venue):
    item_id = await add_item(venue)
    request = (await post_waste(venue.supervisor, item_id, 20)).json()

    response = await post_waste(venue.staff, item_id, 1, id=request["id"])

    assert response.json().get("code") == "DUPLICATE_RECORD"


async def test_id_of_another_members_reversal_is_refused(venue):
    item_id = await add_item(venue)
    waste = (await post_waste(venue.supervisor, item_id, 1)).json()
    reversal = (await post_reversal(venue.supervisor, waste["id"])).json()

    response = await post_reversal(venue.staff, waste["id"], id=reversal["id"])

    assert get_refusal(response) == (409, "DUPLICATE_RECORD")


async def test_punch_id_with_a_wrong_pin_and_another_device_time_is_refused(venue, driver):
    cook = await venue.add_member(pin="1234")
    punch = (await driver.post_punch("in", "09:00", client=cook)).json()
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin="0000")

    response = await driver.post_punch("in", "09:30", client=kiosk, id=punch["id"])

    assert response.json().get("code") == "WRONG_PIN"
