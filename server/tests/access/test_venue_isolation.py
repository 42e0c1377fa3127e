"""Every id of every operation, replaced in turn by the id of another venue's record."""

import pytest

from tests.access.operations import (
    OPERATIONS,
    build_sample,
    list_id_locations,
    list_placeholders,
    send_request,
    send_sample,
)
from tests.access.sample_records import PIN
from tests.access.sample_requests import PIN_REQUESTS, REQUESTS_BY_ROLE
from tests.helpers import get_refusal
from tests.posts.helpers import add_post

# The client generates these, so they refer to no stored record.
GENERATED_ID_SUFFIXES = ("/id", "/deviceId")


async def list_accepted_foreign_ids(client, requests, ids, other_ids):
    accepted = {}
    for operation_id in requests:
        for location, name in list_placeholders(operation_id).items():
            foreign_id = {location: other_ids[name]}
            response = await send_sample(client, operation_id, ids, ids_by_location=foreign_id)
            if response.status_code != 404:
                accepted[operation_id + location] = (response.status_code, response.text[:200])
    return accepted


def test_samples_refer_to_a_record_in_every_id_field():
    uncovered_locations = [
        operation_id + location
        for operation_id in OPERATIONS
        for location in list_id_locations(operation_id) - set(list_placeholders(operation_id))
        if not location.endswith(GENERATED_ID_SUFFIXES)
    ]

    assert uncovered_locations == []


@pytest.mark.parametrize("role", REQUESTS_BY_ROLE)
async def test_id_of_another_venue_is_not_found(venue, ids, other_ids, role):
    client = getattr(venue, role)

    assert await list_accepted_foreign_ids(client, REQUESTS_BY_ROLE[role], ids, other_ids) == {}


async def test_id_of_another_venue_is_not_found_on_a_kiosk(venue, ids, other_ids):
    kiosk = await venue.add_kiosk(member_id=venue.manager.member_id, pin=PIN)

    assert await list_accepted_foreign_ids(kiosk, PIN_REQUESTS, ids, other_ids) == {}


async def test_repeating_a_write_id_of_another_venue_is_refused(venue, ids, other_ids):
    reused_ids = {
        "create_punch": {"/json/id": other_ids["punch_id"]},
        "create_movement": {"/json/id": other_ids["movement_id"]},
        "reverse_movement": {"/json/id": other_ids["movement_id"]},
        "receive_delivery": {"/json/lines/id": other_ids["movement_id"]},
        "create_stock_count": {"/json/id": other_ids["count_id"]},
        "start_checklist_run": {"/json/id": other_ids["run_id"]},
        "create_checklist_answer": {"/json/id": other_ids["answer_id"]},
    }

    responses = {
        operation_id: await send_sample(venue.manager, operation_id, ids, ids_by_location=reused_id)
        for operation_id, reused_id in reused_ids.items()
    }

    assert [name for name, reply in responses.items() if reply.status_code not in (404, 409)] == []


async def test_creation_with_an_id_of_another_venue_is_refused(venue, ids, other_ids):
    id_names = {
        "create_department": "department_id",
        "create_member": "member_id",
        "create_invite": "invite_id",
        "create_shift": "shift_id",
        "create_time_off": "time_off_id",
        "create_sop": "sop_id",
        "create_checklist_template": "template_id",
        "create_item": "item_id",
        "create_post": "post_id",
        "create_post_comment": "comment_id",
    }
    statuses = {}

    for operation_id, id_name in id_names.items():
        arguments = build_sample(operation_id, ids)
        arguments["json"]["id"] = other_ids[id_name]
        response = await send_request(venue.manager, operation_id, arguments)
        statuses[operation_id] = response.status_code

    assert statuses == dict.fromkeys(id_names, 409)


async def test_kiosk_refuses_the_pin_of_a_member_of_another_venue(venue, other_venue):
    cook = await other_venue.add_member(pin=PIN)
    kiosk = await venue.add_kiosk(member_id=cook.member_id, pin=PIN)

    assert get_refusal(await kiosk.post("/kiosk/pin-check")) == (403, "NOT_A_MEMBER")


async def test_post_of_another_venue_is_not_found_for_a_manager(venue, other_venue):
    """For lower roles, the department condition hides the sample posts as well."""
    post = await add_post(other_venue.manager)

    assert (await venue.manager.delete(f"/posts/{post['id']}")).status_code == 404
