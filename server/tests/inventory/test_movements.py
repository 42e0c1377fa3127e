import asyncio
from uuid import uuid4

import pytest

from shiftbell.venues.models import Venue
from tests.helpers import format_instant
from tests.inventory.helpers import (
    add_item,
    get_on_hand,
    post_count,
    post_delivery,
    post_movement,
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

    assert response.json()["effectiveAt"] == "2027-01-12T10:00:00.001000Z"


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
