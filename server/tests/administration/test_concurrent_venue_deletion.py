"""Writes and worker tasks that overlap with the deletion of their venue."""

from uuid import UUID

import pytest
from sqlalchemy import select

from shiftbell.checklists.answers import record_answer
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.checklists.run_schemas import ChecklistAnswerCreate
from shiftbell.checklists.tasks import generate_due_runs, notify_overdue_runs
from shiftbell.inventory.ledger import lock_item
from shiftbell.inventory.movements import create_movement
from shiftbell.inventory.schemas import MovementCreate
from shiftbell.notifications.models import Notification
from shiftbell.notifications.service import delete_expired_notifications
from shiftbell.photos.models import Photo
from shiftbell.photos.tasks import delete_unreferenced_photos
from shiftbell.roster.models import Shift
from shiftbell.roster.tasks import send_shift_reminders
from shiftbell.roster.time_off import create_time_off
from shiftbell.roster.validation import lock_roster
from shiftbell.time_clock.schemas import PunchCreate
from shiftbell.time_clock.service import record_punch
from shiftbell.venues.context import VenueContext
from shiftbell.venues.errors import NotAMemberError
from tests.administration.helpers import build_time_off, lock_member, start_blocked_request
from tests.checklists.helpers import add_run
from tests.helpers import build_queued_write
from tests.inventory.helpers import add_item
from tests.photos.helpers import upload_photo
from tests.roster.helpers import add_published_shift


@pytest.fixture
def start_venue_deletion(venue, owner_proof):
    """Return the task of the deletion once it waits for a lock that `context` holds."""

    def start_deletion(context):
        return start_blocked_request(context, venue.owner.post("/venue/deletion", json=owner_proof))

    return start_deletion


@pytest.mark.parametrize("acquire_lock", [VenueContext.lock_venue, lock_roster])
async def test_lock_is_refused_after_a_concurrent_venue_deletion(
    venue, owner_proof, open_member_context, acquire_lock
):
    async with open_member_context(venue.manager) as context:
        (await venue.owner.post("/venue/deletion", json=owner_proof)).raise_for_status()

        with pytest.raises(NotAMemberError):
            await acquire_lock(context)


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


async def lock_last_row(context, model):
    """Hold the lock that a worker task has once it has reached this row."""
    statement = select(model.id).order_by(model.id.desc()).limit(1)
    await context.session.execute(statement.with_for_update(key_share=True))


async def test_venue_deletion_does_not_deadlock_with_a_shift_reminder(
    venue, open_context, start_venue_deletion
):
    await add_published_shift(venue, "12T09:30", "12T17:00")

    async with open_context() as context:
        await lock_last_row(context, Shift)
        deletion = await start_venue_deletion(context)
        await send_shift_reminders(context)

    assert (await deletion).status_code == 204


@pytest.mark.parametrize(
    ("model", "run_task"),
    [(ChecklistTemplate, generate_due_runs), (ChecklistRun, notify_overdue_runs)],
)
async def test_venue_deletion_does_not_deadlock_with_a_checklist_task(
    venue, clock, open_context, start_venue_deletion, model, run_task
):
    await add_run(venue)
    clock.advance_time(days=1, hours=12)

    async with open_context() as context:
        await lock_last_row(context, model)
        deletion = await start_venue_deletion(context)
        await run_task(context)

    assert (await deletion).status_code == 204


async def test_venue_deletion_does_not_deadlock_with_photo_expiry(
    venue, clock, open_context, start_venue_deletion
):
    await upload_photo(venue.staff)
    await upload_photo(venue.staff)
    clock.advance_time(days=31)

    async with open_context() as context:
        await lock_last_row(context, Photo)
        deletion = await start_venue_deletion(context)
        await delete_unreferenced_photos(context)

    assert (await deletion).status_code == 204


async def test_venue_deletion_does_not_deadlock_with_notification_expiry(
    venue, clock, open_context, start_venue_deletion
):
    await add_published_shift(venue, "13T09:00", "13T17:00")
    clock.advance_time(minutes=1)
    await add_published_shift(venue, "14T09:00", "14T17:00")
    clock.advance_time(days=91)

    async with open_context() as context:
        statement = select(Notification.id).order_by(Notification.created_at.desc()).limit(1)
        await context.session.execute(statement.with_for_update())
        deletion = await start_venue_deletion(context)
        await delete_expired_notifications(context)

    assert (await deletion).status_code == 204
