from sqlalchemy import select

from shiftbell.checklists.tasks import notify_overdue_runs
from shiftbell.notifications.models import Notification
from tests.checklists.helpers import FRIDGE, TEXT, add_run, complete_run, post_answer
from tests.helpers import build_queued_write


async def list_stored_notifications(open_context, kind):
    async with open_context() as context:
        statement = select(Notification).where(Notification.kind == kind)
        return list(await context.session.scalars(statement))


async def run_overdue_task(open_context):
    """Return the recipient of every overdue notification so far."""
    async with open_context() as context:
        await notify_overdue_runs(context)
    notifications = await list_stored_notifications(open_context, "checklist_overdue")
    return sorted(str(notification.member_id) for notification in notifications)


def list_member_ids(*clients):
    return sorted(client.member_id for client in clients)


async def test_overdue_run_notifies_managers_and_the_clocked_in_department_once(
    venue, clock, open_context
):
    await add_run(venue)
    bartender = await venue.add_member(department_ids=[await venue.add_department("Bar")])
    for client in (venue.staff, bartender):
        await client.post("/punches", json=build_queued_write("09:00", type="in"))
    clock.set_time("2027-01-12T10:00Z")

    await run_overdue_task(open_context)

    expected_ids = list_member_ids(venue.owner, venue.manager, venue.staff)
    assert await run_overdue_task(open_context) == expected_ids


async def test_run_that_is_not_yet_due_notifies_nobody(venue, open_context):
    await add_run(venue)

    assert await run_overdue_task(open_context) == []


async def test_completed_run_notifies_nobody(venue, clock, open_context):
    await complete_run(venue.staff, await add_run(venue))
    clock.set_time("2027-01-12T10:00Z")

    assert await run_overdue_task(open_context) == []


async def test_runs_missed_during_an_outage_notify_nobody(venue, clock, open_context):
    await add_run(venue)
    clock.advance_time(days=3)

    assert await run_overdue_task(open_context) == []


async def test_out_of_range_item_notifies_managers_once_without_the_reading(venue, open_context):
    run = await add_run(venue)

    await post_answer(venue.staff, run, 8, note="Moved food")
    await post_answer(venue.staff, run, 9, note="Called the engineer")

    notifications = await list_stored_notifications(open_context, "reading_out_of_range")
    recipient_ids = sorted(str(notification.member_id) for notification in notifications)
    assert recipient_ids == list_member_ids(venue.owner, venue.manager)
    assert (notifications[0].title, notifications[0].body) == (
        "Walk-in fridge is out of range",
        "Fridge check\nTap to see the reading and what was done.",
    )


async def test_overdue_notification_has_the_subject_in_the_inbox_only(venue, clock, open_context):
    run = await add_run(venue, items=[TEXT, FRIDGE])
    await post_answer(venue.staff, run, "Harbour Fish")
    clock.set_time("2027-01-12T10:00Z")

    await run_overdue_task(open_context)

    notification, *_ = await list_stored_notifications(open_context, "checklist_overdue")
    assert notification.private_detail == "Harbour Fish"
    assert "Harbour Fish" not in notification.title + notification.body


async def test_out_of_range_notification_has_the_subject_in_the_inbox_only(venue, open_context):
    run = await add_run(venue, items=[TEXT, FRIDGE])
    await post_answer(venue.staff, run, "Harbour Fish")

    await post_answer(venue.staff, run, 8, item_index=1, note="Sent it back")

    notification, *_ = await list_stored_notifications(open_context, "reading_out_of_range")
    assert notification.private_detail == "Harbour Fish"
    assert "Harbour Fish" not in notification.title + notification.body
