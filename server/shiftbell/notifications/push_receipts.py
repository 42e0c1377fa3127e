"""Reads the receipts of sent pushes, which say whether Apple or Google accepted them."""

import logging

from sqlalchemy import delete, select

from shiftbell.core.context import Context
from shiftbell.notifications import expo_client
from shiftbell.notifications.models import PushTicket
from shiftbell.notifications.push_sending import RECEIPT_DELAY, handle_permanent_error
from shiftbell.notifications.service import enqueue_push

logger = logging.getLogger(__name__)


async def check_push_receipts(context: Context) -> None:
    await context.session.execute(delete(PushTicket).where(PushTicket.expires_at <= context.now))
    tickets = await claim_due_tickets(context)
    if not tickets:
        return
    ticket_ids = [ticket.expo_ticket_id for ticket in tickets]
    try:
        receipts = await expo_client.fetch_receipts(context.settings, ticket_ids)
    except (expo_client.ExpoUnavailableError, expo_client.ExpoRejectedError) as error:
        logger.warning("Fetching %d push receipts failed: %s", len(tickets), error)
        receipts = {}

    for ticket in tickets:
        if receipt := receipts.get(ticket.expo_ticket_id):
            await apply_receipt(context, ticket, receipt)
        else:
            ticket.next_check_at = context.now + RECEIPT_DELAY


async def claim_due_tickets(context: Context) -> list[PushTicket]:
    tickets = await context.session.scalars(
        select(PushTicket)
        .where(PushTicket.next_check_at <= context.now)
        .order_by(PushTicket.next_check_at)
        .limit(expo_client.MAX_RECEIPTS_PER_REQUEST)
        .with_for_update(skip_locked=True)
    )
    return list(tickets)


async def apply_receipt(
    context: Context, ticket: PushTicket, receipt: expo_client.PushResult
) -> None:
    await context.session.delete(ticket)
    if receipt.error_code == expo_client.MESSAGE_RATE_EXCEEDED:
        # The wait for the receipt was the back-off.
        enqueue_push(
            context,
            user_id=ticket.user_id,
            notification_id=ticket.notification_id,
            push_token_id=ticket.push_token_id,
        )
    elif receipt.status == "error":
        await handle_permanent_error(context, receipt, push_token_id=ticket.push_token_id)
