"""Every operation against every kind of caller."""

import json
from pathlib import Path

import pytest
from pydantic.alias_generators import to_camel

from shiftbell.venues.models import Member
from tests.access.operations import OPERATIONS, send_samples
from tests.access.sample_records import PIN
from tests.access.sample_requests import (
    ACCOUNT_REQUESTS,
    ALL_REQUESTS,
    KIOSK_REQUESTS,
    MANAGER_REQUESTS,
    OWNER_REQUESTS,
    PIN_REQUESTS,
    PUBLIC_REQUESTS,
    REQUESTS_BY_ROLE,
    SUPERVISOR_REQUESTS,
    VENUE_REQUESTS,
)

ABOVE_MANAGER = OWNER_REQUESTS | KIOSK_REQUESTS | PIN_REQUESTS
ABOVE_SUPERVISOR = MANAGER_REQUESTS | ABOVE_MANAGER
ABOVE_STAFF = SUPERVISOR_REQUESTS | ABOVE_SUPERVISOR
FAKE_PIN_OPERATIONS_PATH = Path(__file__).parents[3] / "dev/fakeApi/pinOperations.json"


async def list_unexpected_statuses(client, requests, ids, expected_statuses):
    responses = await send_samples(client, requests, ids)
    return {
        operation_id: (response.status_code, response.text[:200])
        for operation_id, response in responses.items()
        if response.status_code not in expected_statuses
    }


def test_every_operation_has_a_sample_request():
    assert set(ALL_REQUESTS) == set(OPERATIONS)


@pytest.mark.parametrize("role", REQUESTS_BY_ROLE)
async def test_role_passes_the_access_check_of_its_operations(venue, ids, role):
    # 409 is a business rule, which is checked after access.
    expected_statuses = {200, 201, 202, 204, 409}
    client = getattr(venue, role)

    assert (
        await list_unexpected_statuses(client, REQUESTS_BY_ROLE[role], ids, expected_statuses) == {}
    )


@pytest.mark.parametrize(
    ("role", "requests"),
    [
        ("staff", ABOVE_STAFF),
        ("supervisor", ABOVE_SUPERVISOR),
        ("manager", ABOVE_MANAGER),
        ("owner", KIOSK_REQUESTS | PIN_REQUESTS),
    ],
)
async def test_role_is_forbidden_the_operations_above_it(venue, ids, role, requests):
    assert await list_unexpected_statuses(getattr(venue, role), requests, ids, {403}) == {}


async def test_only_public_operations_work_without_a_token(anonymous, ids):
    requests = set(ALL_REQUESTS) - set(PUBLIC_REQUESTS)

    assert await list_unexpected_statuses(anonymous, requests, ids, {401}) == {}


async def test_non_member_is_forbidden_every_venue_operation(venue, other_venue, ids):
    other_venue.owner.headers["X-Venue-Id"] = venue.id

    assert await list_unexpected_statuses(other_venue.owner, VENUE_REQUESTS, ids, {403}) == {}


async def test_deactivated_manager_is_forbidden_every_venue_operation(venue, ids):
    await venue.update_record(Member, venue.manager.member_id, active=False)

    assert await list_unexpected_statuses(venue.manager, VENUE_REQUESTS, ids, {403}) == {}


async def test_kiosk_without_a_pin_is_forbidden_all_but_its_own_operations(venue, ids):
    requests = ACCOUNT_REQUESTS | PIN_REQUESTS | VENUE_REQUESTS

    assert await list_unexpected_statuses(await venue.add_kiosk(), requests, ids, {403}) == {}


async def test_pin_of_a_manager_grants_staff_operations_only(venue, ids):
    kiosk = await venue.add_kiosk(member_id=venue.manager.member_id, pin=PIN)
    requests = ACCOUNT_REQUESTS | SUPERVISOR_REQUESTS | MANAGER_REQUESTS | OWNER_REQUESTS

    assert await list_unexpected_statuses(kiosk, requests, ids, {403}) == {}


async def test_pin_is_forbidden_the_inbox(venue, ids):
    kiosk = await venue.add_kiosk(member_id=venue.manager.member_id, pin=PIN)
    requests = {
        "list_notifications",
        "count_unread_notifications",
        "mark_notification_read",
        "mark_all_notifications_read",
    }

    assert await list_unexpected_statuses(kiosk, requests, ids, {403}) == {}


async def test_fake_api_lists_the_operations_that_a_pin_may_call(venue, ids):
    kiosk = await venue.add_kiosk(member_id=venue.staff.member_id, pin=PIN)

    responses = await send_samples(kiosk, ALL_REQUESTS, ids)

    # Other 403 codes refuse the sample's values, not the PIN session.
    allowed_operations = {
        to_camel(operation_id)
        for operation_id, response in responses.items()
        if response.status_code != 403 or response.json()["code"] != "FORBIDDEN"
    }
    assert allowed_operations == set(json.loads(FAKE_PIN_OPERATIONS_PATH.read_text()))
