import asyncio
from uuid import uuid4

import pytest

from tests.inventory.helpers import (
    add_item,
    get_item,
    get_on_hand,
    list_movements,
    post_delivery,
)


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


@pytest.mark.parametrize(("role", "expected_note"), [("manager", "Invoice 42"), ("owner", "")])
async def test_repeated_delivery_updates_the_note_only_for_its_author(venue, role, expected_note):
    line = {"id": str(uuid4()), "itemId": await add_item(venue), "qty": 5}
    await post_delivery(venue.manager, line)

    await getattr(venue, role).post("/deliveries", json={"note": "Invoice 42", "lines": [line]})

    movements = await list_movements(venue, line["itemId"])
    notes_by_id = {movement["id"]: movement["note"] for movement in movements}
    assert notes_by_id[line["id"]] == expected_note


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
