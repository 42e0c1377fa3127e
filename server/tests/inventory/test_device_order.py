"""One device's entries keep their order when network latency varies the measured clock error."""

from uuid import uuid4

import pytest

from tests.helpers import format_instant
from tests.inventory.helpers import add_item, get_on_hand, post_count, post_reversal, post_waste

DEVICE_ID = str(uuid4())
# The device's clock is an hour slow, and both requests arrive at 10:00:25. The first takes 25 s,
# so it is corrected to 10:00:25. The second is immediate, so it is corrected to 10:00:20.
FIRST_ENTRY = {"time": "09:00:00", "sentAt": format_instant("09:00:00"), "deviceId": DEVICE_ID}
SECOND_ENTRY = {"time": "09:00:20", "sentAt": format_instant("09:00:25"), "deviceId": DEVICE_ID}


@pytest.fixture
async def item_id(venue, clock):
    item_id = await add_item(venue, onHand=10)
    clock.set_time(format_instant("10:00:25"))
    return item_id


async def test_reversing_waste_keeps_the_count_that_followed_it(venue, item_id):
    waste = (await post_waste(venue.manager, item_id, 2, **FIRST_ENTRY)).json()
    await post_count(venue.manager, {item_id: 8}, **SECOND_ENTRY)

    (await post_reversal(venue.manager, waste["id"])).raise_for_status()

    assert await get_on_hand(venue, item_id) == 8


async def test_waste_follows_a_count_with_no_variance(venue, item_id):
    (await post_count(venue.manager, {item_id: 10}, **FIRST_ENTRY)).raise_for_status()

    await post_waste(venue.manager, item_id, 2, **SECOND_ENTRY)

    assert await get_on_hand(venue, item_id) == 8


async def test_recount_follows_a_count_with_no_variance(venue, item_id):
    (await post_count(venue.manager, {item_id: 10}, **FIRST_ENTRY)).raise_for_status()

    await post_count(venue.manager, {item_id: 8}, **SECOND_ENTRY)

    assert await get_on_hand(venue, item_id) == 8


async def test_count_of_another_device_does_not_move_waste(venue, item_id):
    await post_count(venue.manager, {item_id: 10}, **FIRST_ENTRY | {"deviceId": str(uuid4())})

    response = await post_waste(venue.manager, item_id, 2, **SECOND_ENTRY)

    assert response.json()["effectiveAt"] == "2027-01-12T10:00:20Z"
