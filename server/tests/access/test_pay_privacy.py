"""Searches the reply of every operation for a known rate, labour cost and PIN hash."""

import re

import pytest

from shiftbell.venues.models import Member
from shiftbell.venues.pins import hash_pin
from tests.access.operations import read_text, send_samples
from tests.access.sample_records import EIGHT_HOUR_COST, HOURLY_RATE, PIN
from tests.access.sample_requests import ALL_REQUESTS

PAY_PATTERN = "|".join([re.escape(HOURLY_RATE), re.escape(EIGHT_HOUR_COST), r'"hourlyRate":\d'])


async def list_matching_operations(client, ids, pattern):
    responses = await send_samples(client, ALL_REQUESTS, ids)
    return {name for name, response in responses.items() if re.search(pattern, read_text(response))}


@pytest.mark.parametrize("role", ["staff", "supervisor"])
async def test_no_reply_holds_pay_below_manager(venue, ids, role):
    assert await list_matching_operations(getattr(venue, role), ids, PAY_PATTERN) == set()


async def test_no_reply_holds_pay_under_the_pin_of_a_manager(venue, ids):
    kiosk = await venue.add_kiosk(member_id=venue.manager.member_id, pin=PIN)

    assert await list_matching_operations(kiosk, ids, PAY_PATTERN) == set()


async def test_search_finds_the_pay_in_replies_to_a_manager(venue, ids):
    assert await list_matching_operations(venue.manager, ids, PAY_PATTERN) >= {
        "list_members",
        "list_timesheets",
        "export_timesheets",
        "get_planned_cost",
        "get_dashboard",
    }


@pytest.mark.parametrize("role", ["staff", "supervisor", "owner"])
async def test_no_reply_holds_a_pin_hash(venue, ids, settings, role):
    pin_hash = hash_pin(settings, Member(id=venue.staff.member_id), PIN)

    assert await list_matching_operations(getattr(venue, role), ids, f"{pin_hash}|pinHash") == set()
