"""Writes that overlap with a timesheet approval."""

import asyncio
from datetime import date
from operator import attrgetter
from uuid import UUID

import pytest

from shiftbell.administration.errors import WeekStartFixedError
from shiftbell.administration.schemas import VenueUpdate
from shiftbell.administration.venue_settings import update_venue
from shiftbell.timesheets.schemas import ReviewedTotals, TimesheetApproval
from shiftbell.timesheets.service import approve_timesheets
from shiftbell.venues.models import Member, Role
from tests.administration.helpers import lock_member, start_blocked_request


@pytest.fixture
def send_concurrently(open_context):
    """Block `requests` in order behind the lock of `member_id`, then return their status codes."""

    async def send_requests(member_id, *requests):
        async with open_context() as context:
            await lock_member(context, UUID(member_id))
            tasks = [await start_blocked_request(context, request) for request in requests]
        return [response.status_code for response in await asyncio.gather(*tasks)]

    return send_requests


@pytest.fixture
async def sorted_managers(venue):
    """Two managers with the PIN 1234, in id order."""
    managers = [await venue.add_member("manager", pin="1234") for _ in range(2)]
    return sorted(managers, key=attrgetter("member_id"))


def post_bulk_approval(venue, clients):
    timesheets = [{"memberId": client.member_id, "hours": 0} for client in clients]
    body = {"weekStart": "2027-01-04", "timesheets": timesheets}
    return venue.manager.post("/timesheets/approve", json=body)


async def test_week_start_is_fixed_by_a_concurrent_approval(venue, driver, open_member_context):
    await driver.record_session("09:00", "11:00")

    async with open_member_context(venue.owner) as context:
        await driver.approve_week(2)

        with pytest.raises(WeekStartFixedError):
            await update_venue(context, VenueUpdate(week_start_day=6))


async def test_first_approval_uses_a_concurrently_changed_week_start(
    venue, driver, open_member_context
):
    await driver.record_session("09:00", "11:00")
    totals = ReviewedTotals(member_id=UUID(venue.staff.member_id), hours=2)
    approval = TimesheetApproval(week_start=date(2027, 1, 11), timesheets=[totals])

    async with open_member_context(venue.manager) as context:
        await venue.owner.patch("/venue", json={"weekStartDay": 6})
        await approve_timesheets(context, approval)

    assert (await driver.get_timesheet())["status"] == "approved"


async def test_kiosk_override_does_not_deadlock_with_a_bulk_approval(
    venue, driver, sorted_managers, send_concurrently
):
    requester, approver = sorted_managers
    requester_kiosk = await venue.add_kiosk(member_id=requester.member_id, pin="1234")
    approver_kiosk = await venue.add_kiosk(member_id=approver.member_id, pin="1234")
    await driver.add_shift("11:00", "17:00", client=requester)
    punch = (await driver.post_punch("in", "09:00", client=requester_kiosk)).json()

    status_codes = await send_concurrently(
        requester.member_id,
        post_bulk_approval(venue, sorted_managers),
        approver_kiosk.post("/kiosk/overrides", json={"punchId": punch["id"]}),
    )

    assert status_codes == [200, 204]


async def test_ownership_transfer_does_not_deadlock_with_a_bulk_approval(
    venue, sorted_managers, send_concurrently
):
    successor, owner = sorted_managers
    await venue.update_record(Member, venue.owner.member_id, role=Role.MANAGER)
    await venue.update_record(Member, owner.member_id, role=Role.OWNER)
    await venue.set_password(owner, "owner-password")
    body = {"memberId": successor.member_id, "password": "owner-password"}

    status_codes = await send_concurrently(
        successor.member_id,
        post_bulk_approval(venue, sorted_managers),
        owner.post("/venue/transfer", json=body),
    )

    assert status_codes == [200, 204]
