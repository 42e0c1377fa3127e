"""Waste above stock, held as an approval request that has the movement's id."""

from uuid import UUID

from shiftbell.approvals.models import ApprovalKind, ApprovalRequest, ReviewStatus
from shiftbell.approvals.schemas import ApprovalDecision
from shiftbell.approvals.service import decide_request, submit_request
from shiftbell.core.errors import NotFoundError
from shiftbell.core.money import round_money
from shiftbell.inventory import ledger
from shiftbell.inventory.device_order import resolve_ordered_time
from shiftbell.inventory.formatting import format_quantity
from shiftbell.inventory.low_stock import watch_stock_levels
from shiftbell.inventory.models import Item, StockMovement
from shiftbell.inventory.schemas import MovementRead
from shiftbell.photos.service import release_photos
from shiftbell.venues.context import VenueContext

# The key in a request's `payload` of the movement's `device_id`. Older requests have none.
DEVICE_ID_KEY = "deviceId"


async def request_waste_approval(
    context: VenueContext, item: Item, movement: StockMovement
) -> MovementRead:
    wasted, on_hand = (format_quantity(qty, item.unit) for qty in (-movement.qty, item.on_hand))
    payload = MovementRead.model_validate(movement).model_dump(mode="json")
    if movement.device_id:
        payload[DEVICE_ID_KEY] = str(movement.device_id)
    request = ApprovalRequest(
        id=movement.id,
        kind=ApprovalKind.WASTE_ABOVE_STOCK,
        member_id=context.member.id,
        subject_id=item.id,
        summary=f"{item.name}: {wasted} wasted, {on_hand} in stock",
        note=movement.note,
        payload=payload,
    )
    await submit_request(context, request)
    return get_requested_movement(request)


def get_requested_movement(request: ApprovalRequest) -> MovementRead:
    return MovementRead.model_validate(request.payload | {"reviewStatus": request.status})


async def find_movement(context: VenueContext, movement_id: UUID) -> MovementRead:
    """Return the recorded movement or, with its `review_status`, the one that was requested."""
    movement = await context.session.get(StockMovement, movement_id)
    if movement and movement.venue_id == context.venue.id:
        return MovementRead.model_validate(movement)
    request = await context.get_record(ApprovalRequest, movement_id)
    if request.kind is not ApprovalKind.WASTE_ABOVE_STOCK:
        raise NotFoundError
    return get_requested_movement(request)


async def decide_waste_request(
    context: VenueContext, request_id: UUID, decision: ApprovalDecision
) -> ApprovalRequest:
    # As in a withdrawal, the item is locked before the request.
    item = await ledger.lock_item(context, (await find_movement(context, request_id)).item_id)
    request = await decide_request(
        context, request_id, decision, kinds=[ApprovalKind.WASTE_ABOVE_STOCK]
    )
    if request.status is ReviewStatus.APPROVED:
        movement = await build_approved_movement(context, item, request)
        async with watch_stock_levels(context, [item]):
            await ledger.record_movement(context, item, movement)
    else:
        await release_photos(context, [get_requested_movement(request).photo_id])
    return request


async def build_approved_movement(
    context: VenueContext, item: Item, request: ApprovalRequest
) -> StockMovement:
    columns = get_requested_movement(request).model_dump(
        by_alias=False, exclude={"review_status", "is_synced_late", "photo_uri"}
    )
    movement = StockMovement(venue_id=context.venue.id, **columns)
    # The JSON payload does not keep the trailing zeros of `cost`.
    movement.cost = round_money(movement.cost, context.venue.currency)
    if DEVICE_ID_KEY in request.payload:
        # Entries that arrived while `request` was pending were dated without this movement.
        movement.device_id = UUID(request.payload[DEVICE_ID_KEY])
        movement.effective_at = await resolve_ordered_time(
            context,
            item,
            movement.effective_at,
            device_id=movement.device_id,
            device_at=movement.device_at,
        )
    return movement
