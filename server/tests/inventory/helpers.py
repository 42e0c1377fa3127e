from uuid import uuid4

from tests.helpers import build_queued_write, format_instant


async def post_item(client, **fields):
    body = {"name": "Tomatoes", "unit": "kg", "costPerUnit": 4, "par": 0, "area": "Walk-in"}
    return await client.post("/items", json=body | fields)


async def add_item(venue, **fields):
    """Create an item, by default 10 kg at 4.00, and return its id."""
    response = await post_item(venue.manager, **{"onHand": 10} | fields)
    return response.raise_for_status().json()["id"]


async def post_movement(client, item_id, kind, qty, *, time="09:00", **fields):
    body = build_queued_write(time, itemId=item_id, kind=kind, qty=qty)
    return await client.post("/movements", json=body | fields)


async def post_waste(client, item_id, qty, **fields):
    return await post_movement(client, item_id, "waste", qty, **{"reason": "spoiled"} | fields)


async def post_reversal(client, movement_id, **fields):
    body = build_queued_write("09:00")
    return await client.post(f"/movements/{movement_id}/reversal", json=body | fields)


async def post_delivery(client, *lines):
    body = {"lines": [{"id": str(uuid4()), "qty": 5} | line for line in lines]}
    return await client.post("/deliveries", json=body)


async def post_count(client, counted_by_item_id, *, time="09:00", unit=None, **fields):
    lines = [
        {"itemId": item_id, "counted": counted, "deviceAt": format_instant(time)}
        | ({"unit": unit} if unit else {})
        for item_id, counted in counted_by_item_id.items()
    ]
    body = {"id": str(uuid4()), "area": "Walk-in", "lines": lines}
    return await client.post("/stock-counts", json=body | fields)


async def post_decision(client, request_id, *, is_approved=True):
    body = {"isApproved": is_approved}
    return await client.post(f"/waste-requests/{request_id}/decision", json=body)


async def get_item(venue, item_id):
    return (await venue.manager.get(f"/items/{item_id}")).json()


async def get_on_hand(venue, item_id):
    return (await get_item(venue, item_id))["onHand"]


async def list_movements(venue, item_id):
    return (await venue.manager.get(f"/items/{item_id}/movements")).json()["items"]


async def get_report(venue, start_date="2027-01-12", end_date="2027-01-12"):
    parameters = {"startDate": start_date, "endDate": end_date}
    return (await venue.manager.get("/reports/waste", params=parameters)).json()
