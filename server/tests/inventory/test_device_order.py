"""One device's entries keep their order when network latency varies the measured clock error."""

from uuid import uuid4

import pytest

from tests.helpers import format_instant
from tests.inventory.helpers import (
    add_item,
    get_on_hand,
    post_count,
    post_decision,
    post_reversal,
    post_waste,
)

DEVICE_ID = str(uuid4())


def build_entry(time, *, sent_at):
    return {"time": time, "sentAt": format_instant(sent_at), "deviceId": DEVICE_ID}


# The device's clock is an hour slow, and both requests arrive at 10:00:25. The first takes 25 s,
# so it is corrected to 10:00:25. The second is immediate, so it is corrected to 10:00:20.
FIRST_ENTRY = build_entry("09:00:00", sent_at="09:00:00")
SECOND_ENTRY = build_entry("09:00:20", sent_at="09:00:25")
# The count's request takes 10 s, so its line is corrected to 10:00:10, and the waste to 10:00:05.
DELAYED_COUNT = build_entry("09:00:00", sent_at="09:00:15")
LATER_WASTE = build_entry("09:00:05", sent_at="09:00:25")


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


async def test_delayed_count_precedes_waste_logged_after_its_line(venue, item_id):
    await post_waste(venue.manager, item_id, 2, **LATER_WASTE)

    await post_count(venue.manager, {item_id: 9}, **DELAYED_COUNT)

    assert await get_on_hand(venue, item_id) == 7


async def test_waste_of_another_device_does_not_move_a_count(venue, item_id):
    await post_waste(venue.manager, item_id, 2, **LATER_WASTE | {"deviceId": str(uuid4())})

    await post_count(venue.manager, {item_id: 9}, **DELAYED_COUNT)

    assert await get_on_hand(venue, item_id) == 9


async def test_count_stays_between_two_waste_entries(venue, item_id):
    await post_waste(venue.manager, item_id, 1, **build_entry("08:59:58", sent_at="09:00:15"))
    await post_waste(venue.manager, item_id, 2, **LATER_WASTE)

    await post_count(venue.manager, {item_id: 9}, **DELAYED_COUNT)

    assert await get_on_hand(venue, item_id) == 7


async def test_count_follows_waste_logged_before_the_device_clock_was_set_back(venue, item_id):
    await post_waste(venue.manager, item_id, 2, **build_entry("10:00:00", sent_at="10:00:25"))

    await post_count(venue.manager, {item_id: 8}, **DELAYED_COUNT)

    assert await get_on_hand(venue, item_id) == 8


async def test_uncorrected_waste_follows_a_corrected_count(venue, item_id):
    """The clock is 55 s slow, and only the count's 10 s of latency exceeds the tolerance."""
    await post_count(venue.manager, {item_id: 10}, **build_entry("09:59:00", sent_at="09:59:20"))

    await post_waste(venue.manager, item_id, 2, **build_entry("09:59:30", sent_at="09:59:30"))

    assert await get_on_hand(venue, item_id) == 8


async def test_approved_waste_precedes_a_count_made_after_it(venue, item_id):
    waste = (await post_waste(venue.supervisor, item_id, 12, **FIRST_ENTRY)).json()
    await post_count(venue.supervisor, {item_id: 3}, **SECOND_ENTRY)

    (await post_decision(venue.manager, waste["id"])).raise_for_status()

    assert await get_on_hand(venue, item_id) == 3


async def test_approved_waste_follows_a_delayed_count_made_before_it(venue, item_id):
    waste = (await post_waste(venue.supervisor, item_id, 12, **LATER_WASTE)).json()
    await post_count(venue.supervisor, {item_id: 15}, **DELAYED_COUNT)

    (await post_decision(venue.manager, waste["id"])).raise_for_status()

    assert await get_on_hand(venue, item_id) == 3
