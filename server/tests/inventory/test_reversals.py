import asyncio

import pytest

from tests.helpers import get_refusal
from tests.inventory.helpers import (
    add_item,
    get_on_hand,
    get_report,
    post_count,
    post_movement,
    post_reversal,
    post_waste,
)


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
