from uuid import uuid4

import pytest

from tests.helpers import format_instant, get_refusal
from tests.inventory.helpers import (
    add_item,
    get_item,
    get_on_hand,
    get_report,
    list_movements,
    post_count,
    post_reversal,
    post_waste,
)


@pytest.fixture
async def item_id(venue, clock):
    """10 kg at 4.00 since 09:00. The time is then 15:00."""
    item_id = await add_item(venue, par=7.5)
    clock.set_time(format_instant("15:00"))
    return item_id


def get_variance(count):
    return [(line["expected"], line["variance"], line["varianceCost"]) for line in count["lines"]]


async def test_count_records_the_difference_as_an_adjustment(venue, item_id):
    await post_waste(venue.staff, item_id, 2, time="10:00")

    count = (await post_count(venue.supervisor, {item_id: 7}, time="15:00")).json()

    adjustment = (await list_movements(venue, item_id))[0]
    assert get_variance(count) == [(8, -1, -4)]
    assert (adjustment["kind"], adjustment["qty"]) == ("count_adjust", -1)


async def test_offline_count_is_priced_at_the_cost_when_it_was_counted(venue, item_id):
    (await venue.manager.patch(f"/items/{item_id}", json={"costPerUnit": 5})).raise_for_status()

    count = (await post_count(venue.supervisor, {item_id: 9}, time="14:00")).json()

    assert get_variance(count) == [(10, -1, -4)]


async def test_count_below_par_shows_low_stock(venue, item_id):
    await post_count(venue.supervisor, {item_id: 7}, time="15:00")

    assert (await get_item(venue, item_id))["isLowStock"] is True


async def test_expected_is_the_stock_when_the_line_was_counted(venue, item_id):
    await post_waste(venue.staff, item_id, 2, time="14:10")

    count = (await post_count(venue.supervisor, {item_id: 9}, time="14:05")).json()

    assert get_variance(count) == [(10, -1, -4)]
    assert await get_on_hand(venue, item_id) == 7


async def test_waste_dated_before_a_count_is_reported_and_leaves_the_stock(venue, item_id):
    await post_count(venue.supervisor, {item_id: 8}, time="14:00")

    await post_waste(venue.staff, item_id, 2, time="13:00")

    assert await get_on_hand(venue, item_id) == 8
    assert (await get_report(venue))["totalCost"] == 8


async def test_waste_dated_before_a_count_explains_its_variance(venue, item_id):
    count = (await post_count(venue.supervisor, {item_id: 8}, time="14:00")).json()

    await post_waste(venue.staff, item_id, 2, time="13:00")

    movements = await list_movements(venue, item_id)
    assert sorted(entry["qty"] for entry in movements if entry["countId"] == count["id"]) == [-2, 2]
    updated_count = (await venue.manager.get(f"/stock-counts/{count['id']}")).json()
    assert get_variance(updated_count) == [(8, 0, 0)]


async def test_waste_dated_before_a_count_skips_the_stock_check(venue, item_id):
    await post_count(venue.supervisor, {item_id: 1}, time="14:00")

    assert (await post_waste(venue.staff, item_id, 9, time="13:00")).status_code == 201


async def test_earlier_count_that_syncs_last_leaves_the_later_result(venue, item_id):
    await post_count(venue.supervisor, {item_id: 6}, time="14:00")

    await post_count(venue.manager, {item_id: 9}, time="13:00")

    assert await get_on_hand(venue, item_id) == 6


async def test_reversal_of_waste_from_before_a_count_leaves_the_stock(venue, item_id):
    movement = (await post_waste(venue.staff, item_id, 2, time="13:00")).json()
    await post_count(venue.supervisor, {item_id: 10}, time="14:00")

    await post_reversal(venue.staff, movement["id"])

    assert await get_on_hand(venue, item_id) == 10


async def test_count_on_a_slow_clock_includes_the_opening_stock(venue, item_id):
    await post_count(venue.supervisor, {item_id: 9}, time="08:59")

    assert await get_on_hand(venue, item_id) == 9


async def test_count_on_a_slow_clock_includes_reversed_opening_stock(venue, item_id):
    (opening_stock,) = await list_movements(venue, item_id)
    await post_reversal(venue.manager, opening_stock["id"])

    await post_count(venue.supervisor, {item_id: 9}, time="08:59")

    assert await get_on_hand(venue, item_id) == 9


async def test_reversing_opening_stock_keeps_a_count_on_a_slow_clock(venue, item_id):
    (opening_stock,) = await list_movements(venue, item_id)
    await post_count(venue.supervisor, {item_id: 9}, time="08:59")

    await post_reversal(venue.manager, opening_stock["id"])

    assert await get_on_hand(venue, item_id) == 9


async def test_clock_correction_keeps_a_count_after_earlier_waste_of_its_device(venue, item_id):
    device_id = str(uuid4())
    await post_waste(
        venue.manager, item_id, 2, time="13:00", deviceId=device_id, sentAt=format_instant("14:00")
    )

    response = await post_count(
        venue.manager,
        {item_id: 8},
        time="13:01",
        deviceId=device_id,
        sentAt=format_instant("14:02"),
    )

    assert get_variance(response.json()) == [(8, 0, 0)]


async def test_blank_line_is_not_zero(venue, item_id):
    blank_item_id = await add_item(venue, name="Basil")

    await post_count(venue.supervisor, {item_id: 0, blank_item_id: None}, time="15:00")

    assert await get_on_hand(venue, item_id) == 0
    assert await get_on_hand(venue, blank_item_id) == 10


async def test_count_with_only_blank_lines_is_refused(venue, item_id):
    response = await post_count(venue.supervisor, {item_id: None})

    assert response.json()["message"] == "Count at least one item."


async def test_repeated_count_id_changes_nothing(venue, item_id):
    count_id = str(uuid4())
    await post_count(venue.supervisor, {item_id: 9}, time="14:00", id=count_id)
    await post_waste(venue.staff, item_id, 2, time="14:30")

    response = await post_count(venue.supervisor, {item_id: 9}, time="15:00", id=count_id)

    assert get_variance(response.json()) == [(10, -1, -4)]
    assert await get_on_hand(venue, item_id) == 7


async def test_count_adjustment_cannot_be_reversed(venue, item_id):
    await post_count(venue.supervisor, {item_id: 9}, time="14:00")
    adjustment = (await list_movements(venue, item_id))[0]

    response = await post_reversal(venue.manager, adjustment["id"])

    assert get_refusal(response) == (409, "COUNT_NOT_REVERSIBLE")


async def test_past_counts_list_their_net_variance(venue, item_id):
    other_item_id = await add_item(venue, name="Basil", costPerUnit=1)
    await post_count(venue.supervisor, {item_id: 9, other_item_id: 11}, time="15:00")

    (count,) = (await venue.manager.get("/stock-counts")).json()["items"]

    assert (count["memberName"], count["lineCount"], count["varianceCost"]) == (
        "Sofia Supervisor",
        2,
        -3,
    )


async def test_count_of_another_venue_is_not_found(venue, other_venue, item_id):
    count = (await post_count(venue.supervisor, {item_id: 9})).json()

    assert (await other_venue.manager.get(f"/stock-counts/{count['id']}")).status_code == 404
