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
    "/departments": {"name": "Spa", "color": "#0369a1"},
    "/invites": {"role": "staff"},
    "/invites/batch": {"role": "staff", "count": 3},
    "/items": {"name": "Basil", "unit": "kg", "costPerUnit": 4, "par": 1, "onHand": 2},
    "/members": {"displayName": "Kim"},
    "/posts": {"kind": "fault", "title": "Leak"},
    "/posts/{post_id}/comments": {"body": "On it"},
    "/shifts": SHIFT,
    "/sops": {"title": "Cooling", "steps": [{"text": "Chill."}]},
    "/time-off": {"startDate": "2027-01-20", "endDate": "2027-01-21"},
    "/venues": {"name": "New", "type": "bar", "timezone": "UTC", "currency": "EUR"},
}


async def build_request(venue, path):
    url = path.format(post_id=(await add_post(venue.manager))["id"])
    department_id = await venue.add_department("Bar")
    return url, BODIES_BY_PATH[path] | {"id": str(uuid4()), "departmentId": department_id}


@pytest.mark.parametrize("path", BODIES_BY_PATH)
async def test_repeated_id_returns_the_first_record(venue, path):
    url, body = await build_request(venue, path)
    first_response = await venue.manager.post(url, json=body)

    retry_response = await venue.manager.post(url, json=body)

    assert (retry_response.status_code, retry_response.json()) == (201, first_response.json())


@pytest.mark.parametrize("path", ["/posts", "/posts/{post_id}/comments", "/time-off", "/venues"])
async def test_id_of_another_authors_record_is_refused(venue, path):
    url, body = await build_request(venue, path)
    await venue.manager.post(url, json=body)

    response = await venue.staff.post(url, json=body)

    assert response.json().get("code") == "DUPLICATE_RECORD"


async def test_repeated_shift_does_not_overlap_itself(venue):
    url, body = await build_request(venue, "/shifts")
    body["memberId"] = venue.staff.member_id
    await venue.manager.post(url, json=body)

    response = await venue.manager.post(url, json=body)

    assert response.status_code == 201


async def test_id_of_another_departments_shift_is_refused(venue):
    url, body = await build_request(venue, "/shifts")
    await venue.manager.post(url, json=body)

    response = await venue.supervisor.post(url, json=body)

    assert response.status_code == 403


async def test_repeated_time_off_request_is_still_pending(venue):
    url, body = await build_request(venue, "/time-off")
    first_response = await venue.staff.post(url, json=body)

    retry_response = await venue.staff.post(url, json=body)

    assert (retry_response.status_code, retry_response.json()) == (202, first_response.json())


async def test_id_of_a_manager_invite_is_refused_to_a_manager(venue):
    url, body = await build_request(venue, "/invites")
    await venue.owner.post(url, json=body | {"role": "manager"})

    response = await venue.manager.post(url, json=body)

    assert response.status_code == 403
