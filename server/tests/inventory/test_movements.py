import asyncio
from uuid import uuid4

import pytest

from shiftbell.venues.models import Venue
from tests.helpers import format_instant, get_refusal
from tests.inventory.helpers import (
    add_item,
    get_item,
    get_on_hand,
    get_report,
    post_count,
    post_delivery,
    post_movement,
    post_reversal,
    post_waste,
)


async def test_server_signs_and_prices_waste(venue):
    item_id = await add_item(venue)

    movement = (await post_waste(venue.staff, item_id, 2)).json()

    assert (movement["qty"], movement["costAtTime"], movement["cost"]) == (-2, 4, 8)
    assert await get_on_hand(venue, item_id) == 8


async def test_cost_rounds_half_up(venue):
    item_id = await add_item(venue, costPerUnit=0.25)

    assert (await post_waste(venue.staff, item_id, 0.5)).json()["cost"] == 0.13


async def test_repeated_id_returns_the_first_result(venue):
    item_id, movement_id = await add_item(venue), str(uuid4())
    first_response = await post_waste(venue.staff, item_id, 2, id=movement_id)

    second_response = await post_waste(venue.staff, item_id, 2, id=movement_id)

    assert second_response.json() == first_response.json()
    assert await get_on_hand(venue, item_id) == 8


async def test_concurrent_retries_record_one_movement(venue):
    item_id, movement_id = await add_item(venue), str(uuid4())

    responses = await asyncio.gather(
        *(post_waste(venue.staff, item_id, 6, id=movement_id) for _ in range(4))
    )

    assert {response.status_code for response in responses} == {201}
    assert await get_on_hand(venue, item_id) == 4


async def test_movement_id_of_another_venue_is_not_found(venue, other_venue):
    movement = (await post_waste(other_venue.staff, await add_item(other_venue), 1)).json()

    response = await post_waste(venue.staff, await add_item(venue), 1, id=movement["id"])

    assert response.status_code == 404


async def test_item_of_another_venue_is_not_found(venue, other_venue):
    assert (await post_waste(venue.staff, await add_item(other_venue), 1)).status_code == 404


async def test_waste_is_kept_when_its_checklist_answer_was_refused(venue):
    response = await post_waste(venue.staff, await add_item(venue), 1, answerId=str(uuid4()))

    assert (response.status_code, response.json().get("answerId")) == (201, None)


@pytest.mark.parametrize("qty", [0, -1, 0.0001, 1e12, "NaN"])
async def test_invalid_waste_quantity_is_refused(venue, qty):
    response = await post_waste(venue.staff, await add_item(venue), qty)

    assert list(response.json()["fieldErrors"]) == ["qty"]


async def test_waste_needs_a_reason(venue):
    response = await post_movement(venue.staff, await add_item(venue), "waste", 1)

    assert response.json()["fieldErrors"] == {"reason": "Choose a reason."}


async def test_adjustment_keeps_its_sign(venue):
    item_id = await add_item(venue)

    await post_movement(venue.supervisor, item_id, "count_adjust", -1.5)

    assert await get_on_hand(venue, item_id) == 8.5


async def test_offline_waste_is_priced_at_the_cost_when_it_was_logged(venue, clock):
    item_id = await add_item(venue)
    for time, cost in (("11:00", 4.5), ("12:00", 5)):
        clock.set_time(format_instant(time))
        await venue.manager.patch(f"/items/{item_id}", json={"costPerUnit": cost})

    movement = (await post_waste(venue.staff, item_id, 2, time="10:00")).json()

    assert (movement["cost"], movement["isSyncedLate"]) == (8, True)


async def test_device_clock_error_is_corrected(venue, clock):
    item_id = await add_item(venue)
    clock.set_time(format_instant("09:20"))

    response = await post_waste(venue.staff, item_id, 1, sentAt=format_instant("09:00"))

    assert response.json()["effectiveAt"] == "2027-01-12T09:20:00Z"


async def test_clock_correction_keeps_the_order_of_one_device(venue, clock):
    item_id, device_id = await add_item(venue), str(uuid4())
    clock.set_time(format_instant("12:00"))
    await post_waste(venue.staff, item_id, 1, deviceId=device_id, sentAt=format_instant("11:00"))

    response = await post_waste(
        venue.staff, item_id, 1, time="09:01", deviceId=device_id, sentAt=format_instant("11:02")
    )

    assert response.json()["effectiveAt"] == "2027-01-12T10:00:00Z"


async def test_waste_is_logged_for_the_member_at_a_kiosk(venue):
    member = await venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk(member_id=member.member_id, pin="1234")

    response = await post_waste(kiosk, await add_item(venue), 1)

    assert response.json()["memberId"] == member.member_id


async def test_waste_uses_a_fixed_number_of_queries(venue, record_queries):
    item_id = await add_item(venue)

    with record_queries() as queries:
        await post_waste(venue.staff, item_id, 1)

    assert len(queries) <= 6


@pytest.mark.parametrize(("is_allowed", "expected_status"), [(False, 403), (True, 201)])
async def test_staff_receive_and_count_only_if_the_venue_allows(venue, is_allowed, expected_status):
    item_id = await add_item(venue)
    await venue.update_record(Venue, venue.id, staff_can_manage_stock=is_allowed)

    responses = [
        await post_movement(venue.staff, item_id, "receive", 1),
        await post_movement(venue.staff, item_id, "count_adjust", 1),
        await post_delivery(venue.staff, {"itemId": item_id}),
        await post_count(venue.staff, {item_id: 1}),
    ]

    assert {response.status_code for response in responses} == {expected_status}


async def test_delivery_adds_every_line(venue):
    item_ids = [await add_item(venue, name=name) for name in ("Basil", "Mint")]

    await post_delivery(venue.supervisor, *({"itemId": item_id} for item_id in item_ids))

    assert [await get_on_hand(venue, item_id) for item_id in item_ids] == [15, 15]


async def test_repeated_delivery_adds_nothing(venue):
    line = {"id": str(uuid4()), "itemId": await add_item(venue)}

    await asyncio.gather(post_delivery(venue.manager, line), post_delivery(venue.manager, line))

    assert await get_on_hand(venue, line["itemId"]) == 15


@pytest.mark.parametrize("changes", [{"qty": 6}, {"costPerUnit": 5}])
async def test_repeated_delivery_with_another_quantity_or_cost_is_refused(venue, changes):
    line = {"id": str(uuid4()), "itemId": await add_item(venue)}
    await post_delivery(venue.manager, line)

    response = await post_delivery(venue.manager, line | changes)

    assert response.status_code == 409


async def test_refusal_of_an_edited_delivery_names_the_stored_quantity(venue):
    line = {"id": str(uuid4()), "itemId": await add_item(venue)}
    await post_delivery(venue.manager, line | {"qty": 5})

    response = await post_delivery(venue.manager, line | {"qty": 6})

    assert "was saved as 5 kg" in response.json()["message"]


async def test_manager_receives_at_a_new_cost(venue):
    item_id = await add_item(venue)

    (movement,) = (await post_delivery(venue.manager, {"itemId": item_id, "costPerUnit": 5})).json()

    assert movement["cost"] == 25
    assert (await get_item(venue, item_id))["costPerUnit"] == 5


async def test_supervisor_delivery_with_a_new_cost_is_refused_whole(venue):
    item_id = await add_item(venue)

    response = await post_delivery(
        venue.supervisor, {"itemId": item_id}, {"itemId": item_id, "costPerUnit": 5}
    )

    assert response.status_code == 403
    assert await get_on_hand(venue, item_id) == 10


async def test_reversal_restores_stock(venue):
    item_id = await add_item(venue)
    movement = (await post_waste(venue.staff, item_id, 2)).json()

    await post_reversal(venue.staff, movement["id"])

    assert await get_on_hand(venue, item_id) == 10


async def test_reversed_waste_leaves_the_wastage_totals(venue):
    movement = (await post_waste(venue.staff, await add_item(venue), 2)).json()

    await post_reversal(venue.staff, movement["id"])

    assert (await get_report(venue))["totalCost"] == 0


async def test_repeated_reversal_id_returns_the_first_result(venue):
    movement = (await post_waste(venue.staff, await add_item(venue), 2)).json()
    reversal = (await post_reversal(venue.staff, movement["id"])).json()

    response = await post_reversal(venue.staff, movement["id"], id=reversal["id"])

    assert response.json() == reversal


async def test_reversal_of_an_old_movement_is_not_synced_late(venue, clock):
    movement = (await post_waste(venue.staff, await add_item(venue), 2)).json()
    clock.advance_time(hours=1)

    response = await post_reversal(venue.staff, movement["id"])

    assert response.json()["isSyncedLate"] is False


async def test_history_marks_the_movements_that_precede_a_count(venue, clock):
    item_id = await add_item(venue)
    clock.advance_time(hours=1)
    await post_count(venue.manager, {item_id: 10}, time="09:30")
    await post_waste(venue.staff, item_id, 2, time="09:45")

    history = (await venue.manager.get(f"/items/{item_id}/movements")).json()["items"]

    assert [(entry["qty"], entry["isCountedAfter"]) for entry in history] == [
        (-2, False),
        (10, True),
    ]


async def test_history_marks_opening_stock_as_preceding_a_count_on_a_slow_clock(venue):
    item_id = await add_item(venue)
    await post_count(venue.manager, {item_id: 10}, time="08:59")

    (opening_stock,) = (await venue.manager.get(f"/items/{item_id}/movements")).json()["items"]

    assert opening_stock["isCountedAfter"] is True


async def test_concurrent_reversals_undo_a_movement_once(venue):
    item_id = await add_item(venue)
    movement = (await post_waste(venue.staff, item_id, 2)).json()

    responses = await asyncio.gather(
        post_reversal(venue.staff, movement["id"]), post_reversal(venue.manager, movement["id"])
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert await get_on_hand(venue, item_id) == 10


async def test_staff_cannot_reverse_the_entry_of_another_member(venue):
    movement = (await post_waste(venue.supervisor, await add_item(venue), 2)).json()

    assert get_refusal(await post_reversal(venue.staff, movement["id"])) == (403, "FORBIDDEN")


@pytest.mark.parametrize(("staff_can_manage_stock", "expected_status"), [(False, 403), (True, 201)])
async def test_reversing_a_delivery_under_a_pin_needs_the_staff_setting(
    venue, staff_can_manage_stock, expected_status
):
    await venue.manager.patch("/venue", json={"staffCanManageStock": staff_can_manage_stock})
    manager = await venue.add_member("manager", pin="1234")
    kiosk = await venue.add_kiosk(member_id=manager.member_id, pin="1234")
    delivery = (await post_movement(manager, await add_item(venue), "receive", 5)).json()

    assert (await post_reversal(kiosk, delivery["id"])).status_code == expected_status
