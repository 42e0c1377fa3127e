import asyncio
import csv

import pytest

from tests.helpers import format_instant, get_refusal
from tests.inventory.helpers import (
    add_item,
    get_on_hand,
    get_report,
    post_decision,
    post_movement,
    post_reversal,
    post_waste,
)


@pytest.fixture
async def item_id(venue):
    return await add_item(venue, onHand=2)


@pytest.fixture
async def request_id(venue, item_id):
    return (await post_waste(venue.staff, item_id, 3)).json()["id"]


async def test_waste_within_the_tolerance_is_recorded(venue, item_id):
    assert (await post_waste(venue.staff, item_id, 2.001)).status_code == 201


async def test_staff_waste_above_stock_waits_and_counts_toward_nothing(venue, item_id):
    response = await post_waste(venue.staff, item_id, 2.002)

    assert (response.status_code, response.json()["reviewStatus"]) == (202, "pending")
    assert await get_on_hand(venue, item_id) == 2
    assert (await get_report(venue))["totalCost"] == 0


async def test_request_names_the_item_and_the_quantities(venue, request_id):
    (request,) = (await venue.manager.get("/approval-requests")).json()

    assert request["summary"] == "Tomatoes: 3 kg wasted, 2 kg in stock"


async def test_approval_records_the_waste(venue, item_id, request_id):
    await post_decision(venue.manager, request_id)

    assert await get_on_hand(venue, item_id) == -1
    assert (await get_report(venue))["totalCost"] == 12


async def test_declined_waste_leaves_the_stock(venue, item_id, request_id):
    await post_decision(venue.manager, request_id, is_approved=False)

    assert await get_on_hand(venue, item_id) == 2


async def test_concurrent_approvals_record_the_waste_once(venue, item_id, request_id):
    responses = await asyncio.gather(
        post_decision(venue.manager, request_id), post_decision(venue.owner, request_id)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await get_on_hand(venue, item_id) == -1


async def test_supervisor_cannot_decide(venue, request_id):
    assert (await post_decision(venue.supervisor, request_id)).status_code == 403


async def test_retry_after_a_delivery_is_still_pending(venue, item_id, request_id):
    await post_movement(venue.manager, item_id, "receive", 5)

    response = await post_waste(venue.staff, item_id, 3, id=request_id)

    assert response.status_code == 202
    assert await get_on_hand(venue, item_id) == 7


async def test_undo_withdraws_the_request(venue, request_id):
    response = await post_reversal(venue.staff, request_id)

    assert response.json()["reviewStatus"] == "withdrawn"
    assert (await venue.manager.get("/approval-requests")).json() == []


async def test_manager_is_asked_to_confirm(venue, item_id):
    assert get_refusal(await post_waste(venue.manager, item_id, 3)) == (409, "WASTE_EXCEEDS_STOCK")


async def test_refusal_says_to_log_the_waste_again(venue, item_id):
    """The app shows the message only under "Not saved", which has no control to confirm it."""
    response = await post_waste(venue.manager, item_id, 3)

    assert "log it again and confirm" in response.text


async def test_manager_confirmation_records_the_waste(venue, item_id):
    await post_waste(venue.manager, item_id, 3, isConfirmed=True)

    assert await get_on_hand(venue, item_id) == -1


async def test_unconfirmed_manager_waste_that_syncs_late_waits(venue, clock, item_id):
    clock.set_time(format_instant("12:00"))

    assert (await post_waste(venue.manager, item_id, 3, time="10:00")).status_code == 202


async def test_confirmation_from_a_supervisor_is_ignored(venue, item_id):
    assert (await post_waste(venue.supervisor, item_id, 3, isConfirmed=True)).status_code == 202


async def test_confirmation_under_a_manager_pin_is_ignored(venue, item_id):
    manager = await venue.add_member("manager", pin="1234")
    kiosk = await venue.add_kiosk(member_id=manager.member_id, pin="1234")

    assert (await post_waste(kiosk, item_id, 3, isConfirmed=True)).status_code == 202


async def test_concurrent_waste_cannot_overdraw_stock(venue, item_id):
    responses = await asyncio.gather(*(post_waste(venue.staff, item_id, 1) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 201, 202, 202, 202]
    assert await get_on_hand(venue, item_id) == 0


async def test_approved_waste_is_exported_with_the_currency_precision(venue, request_id):
    await post_decision(venue.manager, request_id)

    parameters = {"startDate": "2027-01-12", "endDate": "2027-01-12"}
    response = await venue.manager.get("/reports/waste/export", params=parameters)

    (row,) = csv.DictReader(response.text.splitlines())
    assert row["Cost"] == "12.00"
