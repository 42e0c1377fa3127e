WEEK = {"startDate": "2027-01-11", "endDate": "2027-01-17"}
NEXT_WEEK = {"startDate": "2027-01-18", "endDate": "2027-01-24"}


def build_shift(venue, start="13T09:00", end="13T17:00", **fields):
    """`start` and `end` are UTC times in January 2027, or complete ISO instants."""
    start, end = (time if "-" in time else f"2027-01-{time}:00Z" for time in (start, end))
    return {
        "memberId": venue.staff.member_id,
        "departmentId": venue.department_id,
        "start": start,
        "end": end,
        "roleLabel": "Chef",
    } | fields


async def add_draft(venue, *times, **fields):
    response = await venue.manager.post("/shifts", json=build_shift(venue, *times, **fields))
    return response.raise_for_status().json()


async def add_published_shift(venue, *times, **fields):
    shift = await add_draft(venue, *times, **fields)
    day = {"startDate": shift["date"], "endDate": shift["date"]}
    await venue.manager.post("/shifts/publish", json=day)
    return shift | {"status": "published"}


async def list_shifts(client, date_range=WEEK):
    return (await client.get("/shifts", params=date_range)).json()


async def get_assignee_id(venue, shift):
    return (await venue.manager.get(f"/shifts/{shift['id']}")).json()["memberId"]


async def post_decision(client, request_id, *, is_approved=True, note=""):
    path = f"/roster-requests/{request_id}/decision"
    return await client.post(path, json={"isApproved": is_approved, "note": note})


async def list_closed_requests(client):
    return (await client.get("/approval-requests/history")).json()["items"]


async def add_time_off(venue, start_date, end_date):
    body = {"memberId": venue.staff.member_id, "startDate": start_date, "endDate": end_date}
    return (await venue.manager.post("/time-off", json=body)).json()


async def claim_shift(client, shift):
    return await client.post(f"/shifts/{shift['id']}/claim")


async def submit_claim(client, shift):
    return (await claim_shift(client, shift)).json()["requestId"]


async def offer_shift(client, shift, **body):
    return await client.post(f"/shifts/{shift['id']}/offer", json=body)


async def list_cover(client):
    return (await client.get("/roster/cover")).json()
