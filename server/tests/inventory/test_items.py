import asyncio

import pytest

from tests.helpers import format_instant, list_notifications
from tests.inventory.helpers import (
    add_item,
    get_item,
    list_movements,
    post_count,
    post_item,
    post_movement,
    post_waste,
)


async def list_notification_bodies(client):
    return [notification["body"] for notification in await list_notifications(client)]


async def test_staff_list_items_in_name_order(venue):
    await add_item(venue, name="Tomatoes")
    await add_item(venue, name="basil")

    items = (await venue.staff.get("/items")).json()

    assert [item["name"] for item in items] == ["basil", "Tomatoes"]


async def test_listed_item_has_every_field(venue):
    item_id = await add_item(venue, name="Basil", costPerUnit=0.004125, par=12.5, supplier="Rossi")

    (item,) = (await venue.staff.get("/items")).json()

    assert item == {
        "venueId": venue.id,
        "id": item_id,
        "name": "Basil",
        "unit": "kg",
        "costPerUnit": 0.004125,
        "par": 12.5,
        "onHand": 10,
        "area": "Walk-in",
        "supplier": "Rossi",
        "archived": False,
        "isLowStock": True,
    }


async def test_stock_at_par_is_not_low(venue):
    assert (await get_item(venue, await add_item(venue, par=10)))["isLowStock"] is False


async def test_opening_stock_is_a_movement(venue):
    (movement,) = await list_movements(venue, await add_item(venue))

    assert (movement["kind"], movement["qty"], movement["isOpeningStock"]) == ("receive", 10, True)


async def test_supervisor_cannot_edit_the_catalogue(venue):
    assert (await post_item(venue.supervisor)).status_code == 403


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"unit": "box"}, {"costPerUnit": -1}, {"par": 1.0005}, {"onHand": 1e12}],
)
async def test_invalid_value_is_reported_on_its_field(venue, fields):
    response = await post_item(venue.manager, **fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()


async def test_concurrent_creations_of_one_name_store_one_item(venue):
    responses = await asyncio.gather(
        post_item(venue.manager, name="Crème"), post_item(venue.owner, name="CRÈME")
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_rename_to_a_used_name_is_refused(venue):
    await add_item(venue, name="Basil")

    response = await venue.manager.patch(f"/items/{await add_item(venue)}", json={"name": "basil"})

    assert response.json()["fieldErrors"] == {"name": "There's already an item called Basil."}


async def test_archived_item_moves_to_the_archived_list(venue):
    await venue.manager.patch(f"/items/{await add_item(venue)}", json={"archived": True})

    assert (await venue.staff.get("/items")).json() == []
    assert len((await venue.staff.get("/items?archived=true")).json()) == 1


@pytest.mark.parametrize("path_suffix", ["", "/movements"])
async def test_item_of_another_venue_is_not_found(venue, other_venue, path_suffix):
    item_id = await add_item(other_venue)

    assert (await venue.manager.get(f"/items/{item_id}{path_suffix}")).status_code == 404


async def test_detail_has_the_closing_stock_of_each_day(venue, clock):
    item_id = await add_item(venue)
    clock.set_time(format_instant("2027-01-14T09:00"))
    await post_waste(venue.staff, item_id, 3, time="2027-01-14T09:00")

    levels = (await get_item(venue, item_id))["stockLevels"]

    assert [level["onHand"] for level in levels[-4:]] == [0, 10, 10, 7]


async def test_managers_are_notified_once_per_fall_below_par(venue):
    item_id = await add_item(venue, par=9)

    await post_waste(venue.staff, item_id, 2)
    await post_waste(venue.staff, item_id, 2)
    await post_movement(venue.manager, item_id, "receive", 4)
    await post_waste(venue.staff, item_id, 2)

    assert await list_notification_bodies(venue.manager) == ["Tomatoes fell below par."] * 2


async def test_count_sends_one_notification_for_all_low_items(venue):
    item_ids = [await add_item(venue, name=name, par=9) for name in ("Basil", "Mint")]

    await post_count(venue.supervisor, dict.fromkeys(item_ids, 1))

    assert await list_notification_bodies(venue.manager) == ["2 items fell below par."]


@pytest.mark.parametrize(
    ("path", "max_query_count"),
    [("/items", 2), ("/items/{}", 4), ("/items/{}/movements", 5), ("/stock-counts", 4)],
)
async def test_reads_use_a_fixed_number_of_queries(venue, record_queries, path, max_query_count):
    item_ids = [await add_item(venue, name=name) for name in ("Basil", "Mint", "Sage")]
    for counted in (9, 8, 7):
        await post_count(venue.supervisor, dict.fromkeys(item_ids, counted))

    with record_queries() as queries:
        await venue.manager.get(path.format(item_ids[0]))

    assert len(queries) <= max_query_count


async def test_new_item_takes_the_existing_spelling_of_its_area_and_supplier(venue):
    await add_item(venue, area="Walk-in", supplier="Coastal")

    item = (await post_item(venue.manager, name="Leeks", area="walk-in", supplier="COASTAL")).json()

    assert (item["area"], item["supplier"]) == ("Walk-in", "Coastal")


async def test_edit_takes_the_existing_spelling_of_an_area(venue):
    await add_item(venue, area="Walk-in")
    item_id = await add_item(venue, name="Rice", area="Dry store")

    response = await venue.manager.patch(f"/items/{item_id}", json={"area": "walk-in"})

    assert response.json()["area"] == "Walk-in"


async def test_only_item_of_an_area_can_change_its_spelling(venue):
    item_id = await add_item(venue, area="walk-in")

    response = await venue.manager.patch(f"/items/{item_id}", json={"area": "Walk-in"})

    assert response.json()["area"] == "Walk-in"
