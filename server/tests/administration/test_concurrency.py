"""Removals and venue settings against a write whose transaction is already open."""

import asyncio
from datetime import date
from uuid import UUID

import pytest
from sqlalchemy import text

from shiftbell.administration.errors import WeekStartFixedError
from shiftbell.administration.schemas import VenueUpdate
from shiftbell.administration.venue_settings import update_venue
from shiftbell.core.errors import NotFoundError
from shiftbell.posts.comments import create_comment
from shiftbell.posts.schemas import PostCommentCreate, PostCreate
from shiftbell.posts.service import create_post
from shiftbell.roster.schemas import TimeOffCreate
from shiftbell.roster.time_off import create_time_off
from shiftbell.roster.validation import lock_roster
from shiftbell.time_clock.corrections import correct_punches
from shiftbell.time_clock.schemas import PunchCorrection
from shiftbell.time_clock.timeline import lock_member
from shiftbell.timesheets.schemas import ReviewedTotals, TimesheetApproval
from shiftbell.timesheets.service import approve_timesheets
from shiftbell.venues.errors import NotAMemberError
from tests.posts.helpers import add_post
from tests.time_clock.helpers import build_insertion

BLOCK_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING_STATEMENT = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def start_blocked_request(context, request):
    """Return the task of `request` once it waits for a lock that `context` holds."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(BLOCK_TIMEOUT_SECONDS):
        while True:
            if await context.session.scalar(IS_BLOCKING_STATEMENT):
                return task
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_time_off(venue):
    day = date(2027, 2, 1)
    return TimeOffCreate(member_id=UUID(venue.staff.member_id), start_date=day, end_date=day)


async def test_account_deletion_does_not_deadlock_with_a_push_to_that_user(
    venue, open_member_context
):
    await venue.staff.put("/me/push-token", json={"token": "ExpoPushToken[staff]"})

    async with open_member_context(venue.manager) as context:
        await lock_roster(context)
        deletion = await start_blocked_request(context, venue.staff.delete("/me"))
        await create_time_off(context, build_time_off(venue))

    assert (await deletion).status_code == 204


async def test_removal_does_not_deadlock_with_a_roster_write_on_a_kiosk(venue, open_member_context):
    async with open_member_context(venue.staff) as context:
        # The PIN check takes this lock.
        await lock_member(context, context.member.id)
        request = venue.manager.delete(f"/members/{venue.staff.member_id}")
        removal = await start_blocked_request(context, request)
        await create_time_off(context, build_time_off(venue))

    assert (await removal).status_code == 204


async def test_roster_write_is_refused_after_a_concurrent_removal(venue, open_member_context):
    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotAMemberError):
            await create_time_off(context, build_time_off(venue))


async def test_post_is_refused_after_a_concurrent_removal(venue, open_member_context):
    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotFoundError):
            await create_post(context, PostCreate(kind="fault", title="Leaking tap"))


async def test_comment_is_refused_after_a_concurrent_removal(venue, open_member_context):
    post = await add_post(venue.manager)

    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotFoundError):
            await create_comment(context, UUID(post["id"]), PostCommentCreate(body="Thanks"))


async def test_own_correction_is_refused_after_a_concurrent_removal(venue, open_member_context):
    changes = [build_insertion("in", "08:00")]
    body = PunchCorrection(member_id=venue.staff.member_id, reason="Forgot", changes=changes)

    async with open_member_context(venue.staff) as context:
        await venue.manager.delete(f"/members/{venue.staff.member_id}")

        with pytest.raises(NotFoundError):
            await correct_punches(context, body)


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
