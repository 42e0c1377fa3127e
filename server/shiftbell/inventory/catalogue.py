"""Creating and editing items."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select

from shiftbell.approvals.models import ApprovalRequest, ReviewStatus
from shiftbell.core.events import Topic
from shiftbell.inventory.errors import DuplicateItemError, UnitFixedError, WastePendingError
from shiftbell.inventory.ledger import append_movement, build_movement, change_unit_cost, lock_item
from shiftbell.inventory.models import Item, MovementKind, StockMovement
from shiftbell.inventory.names import get_name_key, unify_spellings
from shiftbell.inventory.schemas import ItemCreate, ItemUpdate
from shiftbell.venues.context import VenueContext


async def require_unused_name(context: VenueContext, name: str) -> None:
    item = await context.session.scalar(
        select(Item).where(Item.venue_id == context.venue.id, Item.name_key == get_name_key(name))
    )
    if item:
        raise DuplicateItemError(item)


async def filter_ids_with_movements(context: VenueContext, item_ids: Collection[UUID]) -> set[UUID]:
    if not item_ids:
        return set()
    has_movements = exists().where(StockMovement.item_id == Item.id)
    return set(
        await context.session.scalars(select(Item.id).where(Item.id.in_(item_ids), has_movements))
    )


async def filter_ids_with_pending_waste(
    context: VenueContext, item_ids: Collection[UUID]
) -> set[UUID]:
    """A pending request holds a quantity and a cost in the item's current unit."""
    return set(
        await context.session.scalars(
            select(ApprovalRequest.subject_id).where(
                ApprovalRequest.subject_id.in_(item_ids),
                ApprovalRequest.status == ReviewStatus.PENDING,
            )
        )
    )


async def find_unit_change_errors(
    context: VenueContext, item_ids: Collection[UUID]
) -> dict[UUID, UnitFixedError]:
    """Return the refusal for each of `item_ids` whose unit cannot change."""
    if not item_ids:
        return {}
    pending_ids = await filter_ids_with_pending_waste(context, item_ids)
    recorded_ids = await filter_ids_with_movements(context, item_ids)
    return {
        item_id: UnitFixedError() if item_id in recorded_ids else WastePendingError()
        for item_id in pending_ids | recorded_ids
    }


def build_item(context: VenueContext, values: ItemCreate) -> Item:
    return Item(
        venue_id=context.venue.id,
        name_key=get_name_key(values.name),
        on_hand=Decimal(0),
        **values.model_dump(by_alias=False, exclude={"on_hand"}),
    )


def record_opening_stock(context: VenueContext, item: Item, qty: Decimal) -> None:
    movement = build_movement(
        context,
        item,
        kind=MovementKind.RECEIVE,
        qty=qty,
        cost_at_time=item.cost_per_unit,
        is_opening_stock=True,
    )
    append_movement(context, item, movement)


def apply_changes(context: VenueContext, item: Item, changes: ItemUpdate) -> None:
    values = changes.model_dump(by_alias=False, exclude_none=True, exclude={"cost_per_unit"})
    for column_name, value in values.items():
        setattr(item, column_name, value)
    item.name_key = get_name_key(item.name)
    if changes.cost_per_unit is not None:
        change_unit_cost(context, item, changes.cost_per_unit)


async def create_item(context: VenueContext, body: ItemCreate) -> Item:
    await context.lock_venue()
    if existing_item := await context.find_record(Item, body.id):
        return existing_item
    await require_unused_name(context, body.name)
    await unify_spellings(context, [body])
    item = build_item(context, body)
    context.session.add(item)
    await context.session.flush()
    if body.on_hand:
        record_opening_stock(context, item, body.on_hand)
    context.publish_event(Topic.INVENTORY)
    return item


async def update_item(context: VenueContext, item_id: UUID, body: ItemUpdate) -> Item:
    await context.lock_venue()
    item = await lock_item(context, item_id)
    if body.name and get_name_key(body.name) != item.name_key:
        await require_unused_name(context, body.name)
    is_unit_changed = body.unit not in (None, item.unit)
    if is_unit_changed and (errors := await find_unit_change_errors(context, [item.id])):
        raise errors[item.id]
    await unify_spellings(context, [body], excluded_item_id=item.id)
    apply_changes(context, item, body)
    context.publish_event(Topic.INVENTORY, Topic.WASTE)
    return item
