"""One record of every kind, so that a request to any route has something to refer to."""

from uuid import uuid4

from shiftbell.venues.models import Member
from shiftbell.venues.pins import hash_pin
from tests.access.sample_requests import OWNER_PROOF
from tests.checklists.helpers import FRIDGE, PHOTO, add_run, add_template, complete_run, post_answer
from tests.inventory.helpers import add_item, post_count, post_waste
from tests.photos.helpers import upload_photo
from tests.posts.helpers import add_comment, add_post
from tests.roster.helpers import add_published_shift
from tests.sops.helpers import add_sop
from tests.time_clock.helpers import TimeClockDriver, build_replacement

HOURLY_RATE = "17.77"
EIGHT_HOUR_COST = "142.16"
PIN = "1234"


async def post_record(client, path, **body):
    return (await client.post(path, json=body)).raise_for_status().json()["id"]


async def get_first_id(client, path):
    records = (await client.get(path)).raise_for_status().json()
    return (records["items"] if isinstance(records, dict) else records)[0]["id"]


async def create_sample_records(venue, clock):
    """Return ids by name. A record that belongs to one member is the staff member's."""
    ids = {
        **await create_team_records(venue),
        **await create_time_records(venue, clock),
        **await create_roster_records(venue),
        **await create_checklist_records(venue),
        **await create_stock_records(venue),
        **await create_post_records(venue),
    }
    requests = (await venue.manager.get("/approval-requests")).json()
    ids["notification_id"] = await get_first_id(venue.staff, "/notifications")
    return ids | {f"{request['kind']}_request_id": request["id"] for request in requests}


async def create_team_records(venue):
    member_id = venue.staff.member_id
    for client in (venue.staff, venue.supervisor):
        await venue.add_rate(client, HOURLY_RATE)
    for client in (venue.staff, venue.manager):
        pin_hash = hash_pin(venue.app.state.settings, Member(id=client.member_id), PIN)
        await venue.update_record(Member, client.member_id, pin_hash=pin_hash)
    await venue.set_password(venue.owner, OWNER_PROOF["password"])
    await venue.add_kiosk()
    return {
        "member_id": member_id,
        "department_id": venue.department_id,
        "rate_id": await get_first_id(venue.manager, f"/members/{member_id}/rates"),
        "invite_id": await post_record(venue.manager, "/invites", role="staff"),
        "kiosk_id": await get_first_id(venue.manager, "/kiosks"),
    }


async def create_time_records(venue, clock):
    driver = TimeClockDriver(venue, clock)
    clock_in, clock_out = await driver.record_session("2027-01-11T09:00", "2027-01-11T17:00")
    await driver.record_session("2027-01-11T17:00", "01:00", client=venue.supervisor)
    await add_published_shift(venue, "12T15:00", "12T23:00")
    early_clock_in = (await driver.post_punch("in", "09:00")).json()
    await driver.correct_punches(
        build_replacement(clock_out, "2027-01-11T17:30"), client=venue.staff
    )
    return {"punch_id": clock_in["id"], "early_punch_id": early_clock_in["id"]}


async def create_roster_records(venue):
    colleague_id = venue.supervisor.member_id
    swap_shift = await add_published_shift(venue, "14T09:00", "14T17:00", memberId=colleague_id)
    offered_shift = await add_published_shift(venue, "15T09:00", "15T17:00")
    await venue.staff.post(f"/shifts/{offered_shift['id']}/offer", json={})
    claimed_shift = await add_published_shift(venue, "17T09:00", "17T17:00", memberId=None)
    await venue.staff.post(f"/shifts/{claimed_shift['id']}/claim")
    time_off = {"startDate": "2027-02-01", "endDate": "2027-02-01"}
    return {
        "shift_id": (await add_published_shift(venue))["id"],
        "swap_shift_id": swap_shift["id"],
        "offered_shift_id": offered_shift["id"],
        "claimed_shift_id": claimed_shift["id"],
        "time_off_id": await post_record(venue.staff, "/time-off", **time_off),
    }


async def create_checklist_records(venue):
    run = await add_run(venue, items=[FRIDGE, PHOTO])
    answer_id = str(uuid4())
    await post_answer(venue.staff, run, 8, note="Moved food", id=answer_id)
    await complete_run(venue.staff, await add_run(venue))
    on_demand = await add_template(venue, schedule={"kind": "on_demand"}, dueTime=None)
    return {
        "sop_id": (await add_sop(venue))["id"],
        "template_id": run["templateId"],
        "on_demand_template_id": on_demand["id"],
        "run_id": run["id"],
        "checklist_item_id": run["items"][0]["id"],
        "photo_item_id": run["items"][1]["id"],
        "answer_id": answer_id,
    }


async def create_stock_records(venue):
    item_id = await add_item(venue)
    count = await post_count(venue.supervisor, {item_id: 9})
    await post_waste(venue.staff, item_id, 50, note="Freezer failed")
    return {
        "item_id": item_id,
        "count_id": count.json()["id"],
        "movement_id": (await post_waste(venue.staff, item_id, 1)).json()["id"],
    }


async def create_post_records(venue):
    post = await add_post(venue.staff, kind="fault", departmentId=venue.department_id)
    announcement = await add_post(venue.supervisor, departmentId=venue.department_id)
    return {
        "announcement_id": announcement["id"],
        "post_id": post["id"],
        "comment_id": (await add_comment(venue.staff, post))["id"],
        "photo_id": await upload_photo(venue.staff),
    }


async def create_all_records(venue, clock):
    """Create the sample records, and those that replies hold but no sample request refers to."""
    ids = await create_sample_records(venue, clock)
    staff, manager = venue.staff, venue.manager
    driver = TimeClockDriver(venue, clock)
    await driver.add_shift("2027-01-11T08:00", "2027-01-11T12:00", client=manager)
    await driver.add_shift("08:00", "12:00", client=manager)
    await driver.record_session("02:00", "04:00", client=venue.supervisor)
    await driver.record_session("05:00", "06:00", client=venue.owner)
    await driver.post_punch("out", "08:00", client=manager, clockedInElsewhere=True)
    await venue.add_rate(venue.owner, HOURLY_RATE)
    driver.set_time("09:00")
    approval = {"memberId": venue.owner.member_id, "hours": 1}
    time_off = {"memberId": staff.member_id, "startDate": "2027-01-16", "endDate": "2027-01-16"}
    period = {"weekday": 2, "startTime": "09:00", "endTime": "12:00"}
    responses = [
        await manager.post(
            "/timesheets/approve", json={"weekStart": "2027-01-11", "timesheets": [approval]}
        ),
        await manager.post("/time-off", json=time_off),
        await manager.patch(f"/items/{ids['item_id']}", json={"costPerUnit": 5, "par": 20}),
        await staff.put("/unavailability", json={"periods": [period]}),
        await staff.put(f"/sops/{ids['sop_id']}/versions/1/acknowledgement"),
        await staff.post(f"/posts/{ids['announcement_id']}/read"),
        await staff.put("/me/notification-preferences/post", json={"isPushEnabled": False}),
    ]
    for response in responses:
        response.raise_for_status()
    await add_post(manager, departmentId=venue.department_id, photoId=ids["photo_id"])
    return ids
