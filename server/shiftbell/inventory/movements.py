"""Single movements, as devices queue them."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select

from shiftbell.approvals.models import ApprovalRequest
from shiftbell.checklists.models import ChecklistAnswer
from shiftbell.core.errors import DuplicateRecordError
from shiftbell.inventory import ledger
from shiftbell.inventory.access import require_stock_access
from shiftbell.inventory.device_order import resolve_ordered_time
from shiftbell.inventory.errors import WasteExceedsStockError
from shiftbell.inventory.low_stock import watch_stock_levels
from shiftbell.inventory.models import Item, MovementKind, StockMovement
from shiftbell.inventory.schemas import MovementCreate, MovementRead
from shiftbell.inventory.waste_requests import find_movement, request_waste_approval
from shiftbell.photos.service import attach_photos
from shiftbell.team.permissions import lock_current_member
from shiftbell.venues.context import VenueContext

STOCK_TOLERANCE = Decimal("0.001")

IS_ID_USED_STATEMENT = select(
    or_(
        exists().where(StockMovement.id == bindparam("id")),
        exists().where(ApprovalRequest.id == bindparam("id")),
    )
)


async def create_movement(context: VenueContext, body: MovementCreate) -> MovementRead:
    if body.note:
        # The note may go into a request, which a concurrent removal of its author must erase.
        await lock_current_member(context, context.member.id)
    # The item is locked before the id check, so that a concurrent retry sees the first result.
    item = await ledger.lock_item(context, body.item_id)
    if await context.session.scalar(IS_ID_USED_STATEMENT, {"id": body.id}):
        existing_movement = await find_movement(context, body.id)
        if existing_movement.member_id != context.member.id:
            raise DuplicateRecordError
        return existing_movement

    if body.kind is not MovementKind.WASTE:
        require_stock_access(context)
    ledger.require_current_unit(item, body.unit)
    await attach_photos(context, [body.photo_id])

    movement = await price_movement(context, item, body)
    if exceeds_stock(item, movement) and not (context.is_manager and body.is_confirmed):
        # A late entry's author is no longer at the screen to confirm it.
        if context.is_manager and not movement.is_synced_late:
            raise WasteExceedsStockError(item)
        return await request_waste_approval(context, item, movement)

    async with watch_stock_levels(context, [item]):
        await ledger.record_movement(context, item, movement)
    return MovementRead.model_validate(movement)


async def price_movement(context: VenueContext, item: Item, body: MovementCreate) -> StockMovement:
    effective_at = await resolve_effective_at(context, item, body)
    return ledger.build_movement(
        context,
        item,
        id=body.id,
        kind=body.kind,
        qty=-body.qty if body.kind is MovementKind.WASTE else body.qty,
        cost_at_time=await ledger.get_unit_cost(context, item, effective_at),
        reason=body.reason,
        note=body.note,
        photo_id=body.photo_id,
        answer_id=await resolve_answer_id(context, body.answer_id),
        device_id=body.device_id,
        device_at=body.device_at,
        effective_at=effective_at,
    )


async def resolve_answer_id(context: VenueContext, answer_id: UUID | None) -> UUID | None:
    """Return None for an answer that was refused earlier in the queue: the waste still happened."""
    if answer_id is None or await context.session.get(ChecklistAnswer, answer_id) is None:
        return None
    return (await context.get_record(ChecklistAnswer, answer_id)).id


async def resolve_effective_at(context: VenueContext, item: Item, body: MovementCreate) -> datetime:
    effective_at = body.get_effective_at(context.now)
    is_corrected = effective_at != body.device_at
    if body.device_id is None or not (is_corrected or ledger.is_counted_after(item, effective_at)):
        return effective_at
    return await resolve_ordered_time(
        context, item, effective_at, device_id=body.device_id, device_at=body.device_at
    )


def exceeds_stock(item: Item, movement: StockMovement) -> bool:
    """Waste dated before a count is exempt: the count has already found it missing."""
    return (
        movement.kind is MovementKind.WASTE
        and -movement.qty > item.on_hand + STOCK_TOLERANCE
        and not ledger.is_counted_after(item, movement.effective_at)
    )
