"""The Bar's supervisor, in a venue whose sample records all belong to the Kitchen."""

import pytest

from tests.access.operations import read_replies, send_samples
from tests.access.sample_records import create_all_records

SUPERVISED_READS = [
    "list_timesheets",
    "export_timesheets",
    "list_pending_requests",
    "list_closed_requests",
    "list_time_off",
    "list_unavailability",
    "list_shift_cover",
    "list_shift_presets",
    "list_notifications",
    "list_posts",
    "list_featured_posts",
]
SUPERVISED_OPERATIONS = [
    "get_member_timesheet",
    "correct_punches",
    "decide_punch_request",
    "decide_roster_request",
    "create_shift",
    "create_shifts",
    "update_shift",
    "cancel_shift",
    "cancel_time_off",
    "get_post",
    "list_post_readers",
]
CHECKLIST_OPERATIONS = [
    "start_checklist_run",
    "open_checklist_run",
    "create_checklist_answer",
    "submit_checklist_run",
]


@pytest.fixture
async def bar_id(venue):
    return await venue.add_department("Bar")


@pytest.fixture
async def bar_supervisor(venue, bar_id):
    return await venue.add_member("supervisor", department_ids=[bar_id])


async def get_supervised_overview(client):
    """Return the overview without the parts that describe the whole venue."""
    overview = (await client.get("/dashboard")).json()["overview"]
    return {name: part for name, part in overview.items() if name not in ("setup", "stock")}


async def list_accepted_operations(client, operation_ids, ids):
    responses = await send_samples(client, operation_ids, ids)
    return [name for name, reply in responses.items() if reply.status_code not in (403, 404)]


async def test_replies_do_not_depend_on_another_department(venue, clock, bar_supervisor):
    expected_replies = await read_replies(bar_supervisor, SUPERVISED_READS, {})
    expected_overview = await get_supervised_overview(bar_supervisor)

    await create_all_records(venue, clock)

    assert await read_replies(bar_supervisor, SUPERVISED_READS, {}) == expected_replies
    assert await get_supervised_overview(bar_supervisor) == expected_overview


async def test_records_of_another_department_are_refused(venue, clock, bar_id, bar_supervisor):
    ids = await create_all_records(venue, clock)
    bartender = await venue.add_member(department_ids=[bar_id])

    assert await list_accepted_operations(bar_supervisor, SUPERVISED_OPERATIONS, ids) == []
    assert await list_accepted_operations(bartender, CHECKLIST_OPERATIONS, ids) == []
