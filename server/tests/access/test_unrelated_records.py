"""Every operation, beside records of a venue or a member that it must not read or change."""

from contextlib import asynccontextmanager

import pytest
from fastapi import Request
from sqlalchemy import text

from shiftbell.core.context import open_request_context
from shiftbell.core.models import load_metadata
from shiftbell.venues.models import Venue
from tests.access.operations import (
    OPERATIONS,
    list_placeholders,
    read_replies,
    send_request,
    send_samples,
)
from tests.access.sample_records import create_all_records
from tests.access.sample_requests import ACCOUNT_REQUESTS, VENUE_REQUESTS, WEEK
from tests.checklists.helpers import add_run, complete_run
from tests.factories import VenueFixture
from tests.helpers import list_notifications, open_uncommitted_context
from tests.inventory.helpers import add_item, get_item
from tests.posts.helpers import add_post
from tests.roster.helpers import add_time_off
from tests.sops.helpers import add_sop

REQUESTS = ACCOUNT_REQUESTS | VENUE_REQUESTS
WRITES = [name for name in REQUESTS if OPERATIONS[name]["method"] != "get"]
# A PDF holds the system time of its creation, and presets hold random item ids.
NONDETERMINISTIC_READS = ["export_inspection_pdf", "list_checklist_presets"]
READS = [name for name in REQUESTS if name not in WRITES + NONDETERMINISTIC_READS]
READS_WITHOUT_IDS = [name for name in READS if not list_placeholders(name)]
PERSONAL_READS = [
    "get_current_user",
    "export_my_data",
    "list_memberships",
    "list_notification_preferences",
    "list_notifications",
    "count_unread_notifications",
    "get_clock_status",
    "list_pending_requests",
    "list_closed_requests",
    "list_time_off",
    "list_upcoming_time_off",
    "list_unavailability",
]
PERSONAL_WRITES = [
    "log_out",
    "update_profile",
    "update_password",
    "delete_account",
    "update_notification_preference",
    "update_own_pin",
    "replace_unavailability",
    "mark_post_read",
    "mark_all_notifications_read",
]
MEMBER_READS = ["get_member", "list_member_rates", "get_member_timesheet"]
MEMBER_WRITES = ["update_member", "remove_member", "reopen_timesheet"]
ROWS_STATEMENT = text(
    " UNION ALL ".join(
        f"SELECT '{name}' || t::text FROM {name} t" for name in load_metadata().tables
    )
)


def contains_id(row, record_ids):
    return any(record_id in row for record_id in record_ids)


@pytest.fixture
def list_changed_rows(app):
    """Return the old and new text of each row that the operations change. Each is rolled back."""
    changed_rows = []

    async def open_comparing_context(request: Request):
        async with asynccontextmanager(open_uncommitted_context)(request) as context:
            initial_rows = set(await context.session.scalars(ROWS_STATEMENT))
            yield context
            await context.session.flush()
            changed_rows.extend(initial_rows ^ set(await context.session.scalars(ROWS_STATEMENT)))

    async def send_writes(client, operation_ids, ids):
        app.dependency_overrides[open_request_context] = open_comparing_context
        await send_samples(client, operation_ids, ids)
        assert changed_rows, "open_comparing_context recorded no changed row"
        return changed_rows

    yield send_writes
    app.dependency_overrides.clear()


async def test_replies_of_a_venue_do_not_depend_on_another_venue(app, venue, clock):
    ids = await create_all_records(venue, clock)
    expected_replies = await read_replies(venue.owner, READS, ids)

    await create_all_records(await VenueFixture.create(app), clock)

    assert await read_replies(venue.owner, READS, ids) == expected_replies


async def test_replies_of_an_empty_venue_do_not_depend_on_another_venue(app, venue, clock):
    response = await venue.owner.post("/venues", json=REQUESTS["create_venue"]["json"])
    venue.owner.headers["X-Venue-Id"] = response.json()["venue"]["id"]
    expected_replies = await read_replies(venue.owner, READS_WITHOUT_IDS, {})

    await create_all_records(await VenueFixture.create(app), clock)

    assert await read_replies(venue.owner, READS_WITHOUT_IDS, {}) == expected_replies


async def test_writes_change_no_row_of_another_venue(venue, other_venue, clock, list_changed_rows):
    await create_all_records(other_venue, clock)
    ids = await create_all_records(venue, clock)
    other_ids = [other_venue.id]
    for client in (other_venue.owner, other_venue.manager, other_venue.staff):
        other_ids += [client.member_id, client.user_id]

    rows = await list_changed_rows(venue.owner, WRITES, ids)

    assert [row for row in rows if contains_id(row, other_ids)] == []


async def test_currency_is_not_fixed_by_the_records_of_another_venue(venue, other_venue, clock):
    await create_all_records(other_venue, clock)

    assert (await venue.owner.patch("/venue", json={"currency": "EUR"})).status_code == 200


async def test_checklist_history_holds_no_run_of_another_venue(venue, other_venue):
    await complete_run(other_venue.staff, await add_run(other_venue))

    response = await send_request(
        venue.manager, "list_checklist_history", {"path": {}, "params": WEEK}
    )

    assert response.json()["items"] == []


async def test_kiosk_lists_no_member_of_another_venue(venue, other_venue):
    cook = await other_venue.add_member(pin="1234")
    kiosk = await venue.add_kiosk()

    assert cook.member_id not in (await kiosk.get("/kiosk")).raise_for_status().text


async def test_item_does_not_take_the_area_spelling_of_another_venue(venue, other_venue):
    await add_item(other_venue, area="WALK-IN")

    item_id = await add_item(venue, area="Walk-in")

    assert (await get_item(venue, item_id))["area"] == "Walk-in"


async def test_venue_wide_records_address_no_member_of_another_venue(venue, other_venue):
    post = await add_post(venue.manager)
    sop = await add_sop(venue, departmentId=None)

    replies = await read_replies(
        venue.manager,
        ["list_post_readers", "list_sop_readers"],
        {"announcement_id": post["id"], "sop_id": sop["id"]},
    )

    assert [name for name, reply in replies.items() if other_venue.staff.member_id in reply] == []
    assert await list_notifications(other_venue.staff) == []


async def test_personal_writes_change_no_row_of_a_colleague(venue, clock, list_changed_rows):
    ids = await create_all_records(venue, clock)
    cook = await venue.add_member()

    rows = await list_changed_rows(cook, PERSONAL_WRITES, ids)

    assert [row for row in rows if not contains_id(row, [cook.member_id, cook.user_id])] == []


async def test_personal_replies_do_not_depend_on_the_records_of_colleagues(venue, clock):
    cook = await venue.add_member(department_ids=[])
    # The export holds the venue's row, which the first approval of a week would change.
    await venue.update_record(Venue, venue.id, first_approval_at=clock.now)
    expected_replies = await read_replies(cook, PERSONAL_READS, {})

    await create_all_records(venue, clock)

    assert await read_replies(cook, PERSONAL_READS, {}) == expected_replies


async def test_writes_about_a_member_change_no_row_of_a_colleague(venue, clock, list_changed_rows):
    ids = await create_all_records(venue, clock)
    cook = await venue.add_member()

    rows = await list_changed_rows(venue.owner, MEMBER_WRITES, ids | {"member_id": cook.member_id})

    assert [row for row in rows if cook.member_id not in row] == []


async def test_replies_about_a_member_do_not_depend_on_the_records_of_colleagues(venue, clock):
    ids = {"member_id": (await venue.add_member()).member_id}
    expected_replies = await read_replies(venue.owner, MEMBER_READS, ids)

    await create_all_records(venue, clock)

    assert await read_replies(venue.owner, MEMBER_READS, ids) == expected_replies


async def test_time_off_may_overlap_that_of_a_colleague(venue):
    await add_time_off(venue, "2027-02-01", "2027-02-01")
    body = {"startDate": "2027-02-01", "endDate": "2027-02-01"}

    assert (await venue.supervisor.post("/time-off", json=body)).is_success


async def test_clock_in_is_not_early_for_the_shift_of_a_colleague(venue, driver):
    await driver.add_shift("15:00", "17:00", client=venue.supervisor)

    assert (await driver.post_punch("in", "09:00")).status_code == 201
