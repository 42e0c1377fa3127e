from uuid import uuid4

import pytest

from tests.posts.helpers import add_post

SHIFT = {"memberId": None, "start": "2027-01-16T09:00:00Z", "end": "2027-01-16T17:00:00Z"}
TEMPLATE = {
    "name": "Opening",
    "schedule": {"kind": "daily"},
    "dueTime": "10:00",
    "items": [{"label": "Lights on", "kind": "tick"}],
}
BODIES_BY_PATH = {
    "/checklist-templates": TEMPLATE,
    "/members": {"displayName": "Kim"},
    "/posts": {"kind": "fault", "title": "Leak"},
    "/posts/{post_id}/comments": {"body": "On it"},
    "/shifts": SHIFT,
    "/sops": {"title": "Cooling", "steps": [{"text": "Chill."}]},
    "/venues": {"name": "New", "type": "bar", "timezone": "UTC", "currency": "EUR"},
}


@pytest.mark.parametrize("path", BODIES_BY_PATH)
async def test_repeated_id_is_refused_as_a_duplicate(venue, path):
    url = path.format(post_id=(await add_post(venue.manager))["id"])
    department_id = await venue.add_department("Bar")
    body = BODIES_BY_PATH[path] | {"id": str(uuid4()), "departmentId": department_id}
    first_response = await venue.manager.post(url, json=body)

    retry_response = await venue.manager.post(url, json=body)

    assert first_response.status_code == 201
    assert retry_response.json().get("code") == "DUPLICATE_RECORD"
