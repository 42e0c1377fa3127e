from tests.helpers import build_queued_write

FRIDGE = {"label": "Walk-in fridge", "kind": "number", "min": 0, "max": 5, "unit": "°C"}
TICK = {"label": "Door seals clean", "kind": "tick"}
TEXT = {"label": "Supplier", "kind": "text"}
PHOTO = {"label": "Top shelf", "kind": "photo"}


async def post_template(venue, **fields):
    defaults = {
        "name": "Fridge check",
        "departmentId": venue.department_id,
        "schedule": {"kind": "daily"},
        "dueTime": "10:00",
        "items": [FRIDGE],
    }
    return await venue.manager.post("/checklist-templates", json=defaults | fields)


async def add_template(venue, **fields):
    return (await post_template(venue, **fields)).raise_for_status().json()


async def edit_template(venue, template, **fields):
    url = f"/checklist-templates/{template['id']}"
    return (await venue.manager.put(url, json=template | fields)).raise_for_status().json()


async def list_runs(client, date="2027-01-12"):
    return (await client.get("/checklist-runs", params={"date": date})).raise_for_status().json()


async def list_due_times(client, date="2027-01-12"):
    return [run["dueAt"] for run in await list_runs(client, date) if run["date"] == date]


async def add_run(venue, **template_fields):
    """Return the first run of a new template on the day that tests start."""
    template = await add_template(venue, **template_fields)
    runs = await list_runs(venue.manager)
    return next(run for run in runs if run["templateId"] == template["id"])


async def get_run(client, run):
    return (await client.get(f"/checklist-runs/{run['id']}")).raise_for_status().json()


async def post_answer(client, run, value, *, time="09:00", item_index=0, **fields):
    body = build_queued_write(time, itemId=run["items"][item_index]["id"], value=value) | fields
    return await client.post(f"/checklist-runs/{run['id']}/answers", json=body)


async def post_submission(client, run, *, time="09:00", **fields):
    return await client.post(
        f"/checklist-runs/{run['id']}/submit", json=build_queued_write(time, **fields)
    )


async def complete_run(client, run, *, value=3, note=None, time="09:00"):
    (await post_answer(client, run, value, note=note, time=time)).raise_for_status()
    return (await post_submission(client, run, time=time)).raise_for_status().json()
