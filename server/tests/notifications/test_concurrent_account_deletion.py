"""The deletion of an account while a worker holds that user's outbox messages or push tickets."""

import pytest

from shiftbell.core.outbox import claim_due_messages
from shiftbell.core.outbox_models import OutboxKind
from shiftbell.notifications.push_receipts import check_push_receipts, claim_due_tickets
from shiftbell.notifications.push_sending import send_pending_pushes
from tests.administration.helpers import start_blocked_request

TOKEN = "ExponentPushToken[phone]"


@pytest.fixture(autouse=True)
async def enqueue_staff_push(venue, notify):
    await venue.staff.put("/me/push-token", json={"token": TOKEN})
    await notify(venue.staff)


async def test_deletion_does_not_deadlock_with_sending_a_push(venue, open_context, expo_url):
    async with open_context(expo_push_url=expo_url) as context:
        await claim_due_messages(context, kind=OutboxKind.PUSH, limit=1)
        deletion = await start_blocked_request(context, venue.staff.delete("/me"))
        await send_pending_pushes(context)

    assert (await deletion).status_code == 204


@pytest.mark.parametrize("error_code", ["MessageRateExceeded", "DeviceNotRegistered"])
async def test_deletion_does_not_deadlock_with_applying_a_receipt(
    venue, open_context, run_task, expo, expo_url, clock, error_code
):
    expo.receipt_errors_by_token[TOKEN] = error_code
    await run_task(send_pending_pushes)
    clock.advance_time(minutes=15)

    async with open_context(expo_push_url=expo_url) as context:
        await claim_due_tickets(context)
        deletion = await start_blocked_request(context, venue.staff.delete("/me"))
        await check_push_receipts(context)

    assert (await deletion).status_code == 204
