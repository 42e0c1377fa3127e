"""Undoing a movement."""

from uuid import UUID

from shiftbell.approvals.models import ApprovalRequest, ReviewStatus
from shiftbell.approvals.service import close_request
from shiftbell.core.errors import DuplicateRecordError, ForbiddenError
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.inventory import ledger
from shiftbell.inventory.access import has_stock_access, require_stock_access
from shiftbell.inventory.errors import AlreadyReversedError, CountNotReversibleError
from shiftbell.inventory.low_stock import watch_stock_levels
from shiftbell.inventory.models import Item, MovementKind, StockMovement
from shiftbell.inventory.schemas import MovementRead
from shiftbell.inventory.waste_requests import find_movement, get_requested_movement
from shiftbell.photos.service import release_photos
from shiftbell.venues.context import VenueContext


def has_reversal_rights(context: VenueContext, member_id: UUID) -> bool:
    return context.is_supervisor_or_above or member_id == context.member.id


def can_reverse(context: VenueContext, movement: StockMovement) -> bool:
    is_reversible = not movement.is_reversed and movement.count_id is None
    has_access = movement.kind is MovementKind.WASTE or has_stock_access(context)
    return is_reversible and has_access and has_reversal_rights(context, movement.member_id)


async def reverse_movement(
    context: VenueContext, movement_id: UUID, body: QueuedWrite
) -> MovementRead:
    """Return the reversal, or the withdrawn movement if it was still waiting for approval."""
    target = await find_movement(context, movement_id)
    item = await ledger.lock_item(context, target.item_id)
    if reversal := await context.session.get(StockMovement, body.id):
        if reversal.reverses_id != movement_id or reversal.member_id != context.member.id:
            raise DuplicateRecordError
        return MovementRead.model_validate(reversal)
    if target.kind is not MovementKind.WASTE:
        require_stock_access(context)
    if not has_reversal_rights(context, target.member_id):
        raise ForbiddenError("You can only undo your own entries. Ask a supervisor.")

    original = await context.session.get(StockMovement, movement_id, populate_existing=True)
    if original is None:
        return await withdraw_request(context, movement_id)
    return MovementRead.model_validate(await record_reversal(context, item, original, body))


async def withdraw_request(context: VenueContext, request_id: UUID) -> MovementRead:
    request = await context.get_record(ApprovalRequest, request_id, lock=True)
    if request.status is ReviewStatus.PENDING:
        close_request(context, request, ReviewStatus.WITHDRAWN)
        await release_photos(context, [get_requested_movement(request).photo_id])
    return get_requested_movement(request)


async def record_reversal(
    context: VenueContext, item: Item, original: StockMovement, body: QueuedWrite
) -> StockMovement:
    if original.is_reversed:
        raise AlreadyReversedError
    if original.count_id:
        raise CountNotReversibleError
    original.is_reversed = True
    # It takes the original's date, so that a count made in between keeps its result.
    reversal = ledger.build_movement(
        context,
        item,
        id=body.id,
        kind=original.kind,
        qty=-original.qty,
        cost_at_time=original.cost_at_time,
        reason=original.reason,
        reverses_id=original.id,
        is_opening_stock=original.is_opening_stock,
        is_reversed=True,
        device_at=body.device_at,
        effective_at=original.effective_at,
    )
    async with watch_stock_levels(context, [item]):
        await ledger.record_movement(context, item, reversal)
    return reversal
