from uuid import UUID

import pytest
from sqlalchemy import func, select

from shiftbell.core.outbox_models import OutboxMessage
from shiftbell.notifications.models import PushTicket, PushToken
from shiftbell.notifications.push_receipts import check_push_receipts
from shiftbell.notifications.push_sending import send_pending_pushes
from shiftbell.notifications.service import notify_members
from shiftbell.venues.models import Member

TOKEN = "ExponentPushToken[phone]"
PREFERENCE_PATH = "/me/notification-preferences/roster_change"


@pytest.fixture(autouse=True)
async def register_push_token(venue):
    await venue.staff.put("/me/push-token", json={"token": TOKEN})


@pytest.fixture
def count_rows(open_context):
    async def count_model_rows(model):
        async with open_context() as context:
            return await context.session.scalar(select(func.count()).select_from(model))

    return count_model_rows


@pytest.fixture
def send_push(venue, notify, run_task):
    async def notify_and_send(**overrides):
        await notify(venue.staff, **overrides)
        await run_task(send_pending_pushes)

    return notify_and_send


async def test_push_names_the_venue_and_screen_to_open(venue, send_push, expo):
    await send_push()

    (message,) = expo.messages
    assert (message["to"], message["title"]) == (TOKEN, "New shifts")
    assert (message["data"]["venueId"], message["data"]["path"]) == (venue.id, "/roster")


async def test_push_leaves_out_the_private_detail(send_push, expo):
    await send_push(private_detail="Fridge at 9 degrees")

    (message,) = expo.messages
    assert "Fridge" not in str(message)


async def test_sent_push_leaves_the_outbox(send_push, count_rows):
    await send_push()

    assert await count_rows(OutboxMessage) == 0


async def test_250_pushes_are_sent_in_accepted_batches(venue, open_context, run_task, expo):
    fields = {"kind": "post", "title": "Title", "body": "Body", "path": "/"}
    async with open_context() as context:
        for _ in range(250):
            await notify_members(context, member_ids=[UUID(venue.staff.member_id)], **fields)

    await run_task(send_pending_pushes)

    assert len(expo.messages) == 250


async def test_long_text_is_cut_to_the_size_limit(send_push, expo):
    await send_push(title="🔔" * 2000, body="🔔" * 2000)

    assert len(expo.messages) == 1


async def test_muted_kind_reaches_only_the_inbox(venue, send_push, expo):
    await venue.staff.put(PREFERENCE_PATH, json={"isPushEnabled": False})

    await send_push()

    assert expo.messages == []
    assert len((await venue.staff.get("/notifications")).json()["items"]) == 1


async def test_unmuted_kind_is_pushed_again(venue, send_push, expo):
    await venue.staff.put(PREFERENCE_PATH, json={"isPushEnabled": False})
    await venue.staff.put(PREFERENCE_PATH, json={"isPushEnabled": True})

    await send_push()

    assert len(expo.messages) == 1


async def test_another_users_mute_changes_nothing(venue, send_push, expo):
    await venue.manager.put(PREFERENCE_PATH, json={"isPushEnabled": False})

    await send_push()

    assert len(expo.messages) == 1


async def test_another_users_unmute_keeps_the_mute(venue, send_push, expo):
    await venue.staff.put(PREFERENCE_PATH, json={"isPushEnabled": False})
    await venue.manager.put(PREFERENCE_PATH, json={"isPushEnabled": True})

    await send_push()

    assert expo.messages == []


async def test_unmuting_another_kind_keeps_the_mute(venue, send_push, expo):
    await venue.staff.put(PREFERENCE_PATH, json={"isPushEnabled": False})
    await venue.staff.put("/me/notification-preferences/post", json={"isPushEnabled": True})

    await send_push()

    assert expo.messages == []


async def test_sign_out_stops_a_queued_push(venue, notify, run_task, expo):
    await notify(venue.staff)
    await venue.staff.post("/auth/logout")

    await run_task(send_pending_pushes)

    assert expo.messages == []


async def test_deactivation_stops_a_queued_push(venue, notify, run_task, expo):
    await notify(venue.staff)
    await venue.update_record(Member, venue.staff.member_id, active=False)

    await run_task(send_pending_pushes)

    assert expo.messages == []


async def test_device_stops_getting_its_previous_users_pushes(venue, send_push, expo):
    await venue.manager.put("/me/push-token", json={"token": TOKEN})

    await send_push()

    assert expo.messages == []


@pytest.mark.parametrize("status_code", [429, 503])
async def test_unavailable_service_is_retried_later(send_push, run_task, expo, clock, status_code):
    expo.failure_status_code = status_code
    await send_push()
    expo.failure_status_code = None

    await run_task(send_pending_pushes)
    assert expo.messages == []

    clock.advance_time(seconds=5)
    await run_task(send_pending_pushes)
    assert len(expo.messages) == 1


async def test_network_error_keeps_the_push_queued(venue, notify, open_context, count_rows):
    await notify(venue.staff)

    async with open_context() as context:
        await send_pending_pushes(context)

    assert await count_rows(OutboxMessage) == 1


async def test_token_that_fails_a_request_loses_only_its_own_push(
    venue, notify, run_task, expo, count_rows
):
    await venue.manager.put("/me/push-token", json={"token": "ExponentPushToken[foreign]"})
    await venue.owner.put("/me/push-token", json={"token": "ExponentPushToken[tablet]"})
    expo.rejected_tokens.add("ExponentPushToken[foreign]")
    await notify(venue.staff, venue.manager, venue.owner)

    await run_task(send_pending_pushes)

    assert sorted(push["to"] for push in expo.messages) == [TOKEN, "ExponentPushToken[tablet]"]
    assert await count_rows(OutboxMessage) == 0


async def test_rejected_request_is_not_retried(send_push, expo, count_rows):
    expo.failure_status_code = 401

    await send_push()

    assert await count_rows(OutboxMessage) == 0


@pytest.mark.parametrize(
    ("error_code", "token_count", "queued_count"),
    [("DeviceNotRegistered", 0, 0), ("MessageRateExceeded", 1, 1), ("InvalidCredentials", 1, 0)],
)
class TestErrorCodes:
    async def test_ticket_error_decides_token_and_retry(
        self, send_push, expo, count_rows, error_code, token_count, queued_count
    ):
        expo.ticket_errors_by_token[TOKEN] = error_code

        await send_push()

        assert await count_rows(PushToken) == token_count
        assert await count_rows(OutboxMessage) == queued_count

    async def test_receipt_error_decides_token_and_retry(
        self, send_push, run_task, expo, clock, count_rows, error_code, token_count, queued_count
    ):
        expo.receipt_errors_by_token[TOKEN] = error_code
        await send_push()
        clock.advance_time(minutes=15)

        await run_task(check_push_receipts)

        assert await count_rows(PushToken) == token_count
        assert await count_rows(OutboxMessage) == queued_count


@pytest.mark.parametrize(("minutes", "ticket_count"), [(14, 1), (15, 0)])
async def test_receipt_is_read_after_15_minutes(
    send_push, run_task, clock, count_rows, minutes, ticket_count
):
    await send_push()
    clock.advance_time(minutes=minutes)

    await run_task(check_push_receipts)

    assert await count_rows(PushTicket) == ticket_count


@pytest.mark.parametrize(("hours", "ticket_count"), [(23, 1), (24, 0)])
async def test_absent_receipt_is_awaited_for_24_hours(
    send_push, run_task, expo, clock, count_rows, hours, ticket_count
):
    await send_push()
    expo.receipts_by_id.clear()
    clock.advance_time(hours=hours)

    await run_task(check_push_receipts)

    assert await count_rows(PushTicket) == ticket_count
