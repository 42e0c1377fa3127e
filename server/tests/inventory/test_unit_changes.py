import pytest

from tests.helpers import get_refusal, list_notifications
from tests.inventory.helpers import (
    add_item,
    get_on_hand,
    post_count,
    post_decision,
    post_delivery,
    post_waste,
)


@pytest.fixture
async def changed_item_id(venue):
    """An item with no stock whose unit changed from kg to g."""
    item_id = await add_item(venue, onHand=0)
    await venue.manager.patch(f"/items/{item_id}", json={"unit": "g"})
    return item_id


async def test_unit_is_fixed_once_the_item_has_movements(venue):
    response = await venue.manager.patch(f"/items/{await add_item(venue)}", json={"unit": "g"})

    assert get_refusal(response) == (409, "UNIT_FIXED")


async def test_unit_can_change_before_the_first_movement(venue):
    item_id = await add_item(venue, onHand=0)

    response = await venue.manager.patch(f"/items/{item_id}", json={"unit": "g"})

    assert response.json()["unit"] == "g"


async def test_unit_is_fixed_while_a_waste_request_is_pending(venue):
    item_id = await add_item(venue, onHand=0)
    await post_waste(venue.staff, item_id, 3)

    response = await venue.manager.patch(f"/items/{item_id}", json={"unit": "g"})

    assert get_refusal(response) == (409, "UNIT_FIXED")


async def test_unit_can_change_after_a_waste_request_is_declined(venue):
    item_id = await add_item(venue, onHand=0)
    request = (await post_waste(venue.staff, item_id, 3)).json()
    await post_decision(venue.manager, request["id"], is_approved=False)

    response = await venue.manager.patch(f"/items/{item_id}", json={"unit": "g"})

    assert response.json()["unit"] == "g"


async def test_waste_in_the_previous_unit_is_refused_with_both_units(venue, changed_item_id):
    response = await post_waste(venue.staff, changed_item_id, 2, unit="kg")

    assert get_refusal(response) == (409, "UNIT_CHANGED")
    assert response.json()["message"] == (
        "The unit of Tomatoes changed from kg to g. Enter the quantity again."
    )


@pytest.mark.parametrize("fields", [{"unit": "g"}, {}], ids=["current unit", "no unit"])
async def test_waste_is_accepted_without_a_unit_conflict(venue, changed_item_id, fields):
    assert (await post_waste(venue.staff, changed_item_id, 2, **fields)).status_code == 202


async def test_retry_of_declined_waste_returns_its_result_after_a_unit_change(venue):
    item_id = await add_item(venue, onHand=0)
    request_id = (await post_waste(venue.staff, item_id, 3, unit="kg")).json()["id"]
    await post_decision(venue.manager, request_id, is_approved=False)
    await venue.manager.patch(f"/items/{item_id}", json={"unit": "g"})

    response = await post_waste(venue.staff, item_id, 3, unit="kg", id=request_id)

    assert response.json()["reviewStatus"] == "declined"


async def test_count_skips_only_the_line_in_the_previous_unit(venue, changed_item_id):
    other_item_id = await add_item(venue, name="Basil")

    await post_count(venue.supervisor, {other_item_id: 7, changed_item_id: 2}, unit="kg")

    assert await get_on_hand(venue, other_item_id) == 7
    assert await get_on_hand(venue, changed_item_id) == 0


async def test_author_of_a_count_is_notified_of_a_skipped_line(venue, changed_item_id):
    await venue.manager.patch(f"/items/{changed_item_id}", json={"area": "Fruit & veg"})
    other_item_id = await add_item(venue, name="Basil")

    await post_count(venue.supervisor, {other_item_id: 7, changed_item_id: 2}, unit="kg")

    (notification,) = await list_notifications(venue.supervisor)
    assert [notification[name] for name in ("title", "privateDetail", "body", "path")] == [
        "Count Tomatoes again",
        "You entered 2 kg.",
        "Not saved: its unit is now g.",
        "/stock-counts/new?area=Fruit%20%26%20veg",
    ]


async def test_retry_of_a_count_repeats_no_notification(venue, changed_item_id):
    counted_by_item_id = {await add_item(venue, name="Basil"): 7, changed_item_id: 2}
    count_id = (await post_count(venue.supervisor, counted_by_item_id, unit="kg")).json()["id"]

    await post_count(venue.supervisor, counted_by_item_id, unit="kg", id=count_id)

    assert len(await list_notifications(venue.supervisor)) == 1


async def test_count_with_no_line_left_to_record_is_refused(venue, changed_item_id):
    blank_item_id = await add_item(venue, name="Basil")

    response = await post_count(
        venue.supervisor, {blank_item_id: None, changed_item_id: 2}, unit="kg"
    )

    assert get_refusal(response) == (409, "UNIT_CHANGED")


async def test_delivery_with_a_line_in_the_previous_unit_is_refused_whole(venue, changed_item_id):
    other_item_id = await add_item(venue, name="Basil")

    response = await post_delivery(
        venue.supervisor,
        {"itemId": other_item_id, "unit": "kg"},
        {"itemId": changed_item_id, "unit": "kg"},
    )

    assert get_refusal(response) == (409, "UNIT_CHANGED")
    assert await get_on_hand(venue, other_item_id) == 10
