"""Writes that overlap with another write whose transaction is already open."""

import asyncio
from datetime import date
from operator import attrgetter
from uuid import UUID

import pytest
from sqlalchemy import text

from shiftbell.administration.errors import WeekStartFixedError
from shiftbell.administration.removal import remove_member
from shiftbell.administration.schemas import VenueUpdate
from shiftbell.administration.venue_settings import update_venue
from shiftbell.checklists.answers import record_answer
from shiftbell.checklists.models import ChecklistRun
from shiftbell.checklists.run_schemas import ChecklistAnswerCreate
from shiftbell.core.errors import NotFoundError
from shiftbell.inventory.ledger import lock_item
from shiftbell.inventory.movements import create_movement
from shiftbell.inventory.schemas import MovementCreate
from shiftbell.posts.comments import create_comment
from shiftbell.posts.schemas import PostCommentCreate, PostCreate
from shiftbell.posts.service import create_post
from shiftbell.roster.schemas import TimeOffCreate
from shiftbell.roster.time_off import create_time_off
from shiftbell.roster.validation import lock_roster
from shiftbell.team.errors import UnknownInviteError
from shiftbell.time_clock.corrections import correct_punches
from shiftbell.time_clock.schemas import PunchCorrection, PunchCreate
from shiftbell.time_clock.service import record_punch
from shiftbell.timesheets.schemas import ReviewedTotals, TimesheetApproval
from shiftbell.timesheets.service import approve_timesheets
from shiftbell.venues.context import VenueContext
from shiftbell.venues.errors import NotAMemberError
from shiftbell.venues.models import Member, Role
from tests.auth.helpers import sign_up
from tests.checklists.helpers import add_run
from tests.helpers import build_queued_write
from tests.inventory.helpers import add_item
from tests.posts.helpers import add_post
from tests.time_clock.helpers import build_insertion

BLOCK_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01
BLOCKED_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pid IN (SELECT pid FROM pg_locks"
    " JOIN pg_database ON pg_database.oid = database WHERE datname = current_database())"
)


async def lock_member(context, member_id):
    await context.session.get_one(Member, member_id, with_for_update={"key_share": True})


async def start_blocked_request(context, request):
    """Return the task of `request` once it waits for a lock."""
    initial_count = await context.session.scalar(BLOCKED_COUNT_STATEMENT)
    task = asyncio.create_task(request)
    async with asyncio.timeout(BLOCK_TIMEOUT_SECONDS):
        while True:
            if await context.session.scalar(BLOCKED_COUNT_STATEMENT) > initial_count:
                return task
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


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


async def test_invite_redemption_does_not_deadlock_with_a_removal(app, venue, open_member_context):
    member = (await venue.manager.post("/members", json={"displayName": "Ana"})).json()
    invite = (await venue.manager.post(f"/members/{member['id']}/invite")).json()
    new_user = await sign_up(app)

    async with open_member_context(venue.manager) as context:
        await lock_member(context, UUID(member["id"]))
        request = new_user.post("/invites/redeem", json={"code": invite["code"]})
        redemption = await start_blocked_request(context, request)
        await remove_member(context, UUID(member["id"]))

    assert (await redemption).json()["code"] == UnknownInviteError.code


@pytest.mark.parametrize("acquire_lock", [VenueContext.lock_venue, lock_roster])
async def test_lock_is_refused_after_a_concurrent_venue_deletion(
    venue, owner_proof, open_member_context, acquire_lock
):
    async with open_member_context(venue.manager) as context:
        (await venue.owner.post("/venue/deletion", json=owner_proof)).raise_for_status()

        with pytest.raises(NotAMemberError):
            await acquire_lock(context)


@pytest.fixture
def start_venue_deletion(venue, owner_proof):
    """Return the task of the deletion once it waits for a lock that `context` holds."""

    def start_deletion(context):
        return start_blocked_request(context, venue.owner.post("/venue/deletion", json=owner_proof))

    return start_deletion


async def test_venue_deletion_does_not_deadlock_with_a_punch(
    venue, open_member_context, start_venue_deletion
):
    body = PunchCreate.model_validate(build_queued_write("09:00", type="in"))

    async with open_member_context(venue.staff) as context:
        await lock_member(context, context.member.id)
        deletion = await start_venue_deletion(context)
        await record_punch(context, body)

    assert (await deletion).status_code == 204


async def test_venue_deletion_does_not_deadlock_with_a_waste_entry(
    venue, open_member_context, start_venue_deletion
):
    fields = {"itemId": await add_item(venue), "kind": "waste", "qty": 1, "reason": "spoiled"}
    body = MovementCreate.model_validate(build_queued_write("09:00", **fields))

    async with open_member_context(venue.staff) as context:
        await lock_item(context, body.item_id)
        deletion = await start_venue_deletion(context)
        await create_movement(context, body)

    assert (await deletion).status_code == 204


async def test_venue_deletion_does_not_deadlock_with_a_checklist_answer(
    venue, open_member_context, start_venue_deletion
):
    run = await add_run(venue)
    fields = build_queued_write("09:00", itemId=run["items"][0]["id"], value=3)

    async with open_member_context(venue.staff) as context:
        await context.get_record(ChecklistRun, UUID(run["id"]), lock=True)
        deletion = await start_venue_deletion(context)
        await record_answer(context, UUID(run["id"]), ChecklistAnswerCreate.model_validate(fields))

    assert (await deletion).status_code == 204


async def test_venue_deletion_waits_for_a_roster_write(
    venue, open_member_context, start_venue_deletion
):
    async with open_member_context(venue.manager) as context:
        await lock_roster(context)
        deletion = await start_venue_deletion(context)
        await create_time_off(context, build_time_off(venue))

    assert (await deletion).status_code == 204
