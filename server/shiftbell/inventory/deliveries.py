from sqlalchemy import select

from shiftbell.core.errors import DuplicateRecordError, ForbiddenError
from shiftbell.core.events import Topic
from shiftbell.inventory import ledger
from shiftbell.inventory.formatting import format_quantity
from shiftbell.inventory.models import MovementKind, StockMovement
from shiftbell.inventory.schemas import DeliveryCreate
from shiftbell.venues.context import VenueContext


def update_note(context: VenueContext, movement: StockMovement, note: str) -> None:
    """Store a `note` edited after a lost reply, if `movement` is the member's own delivery line."""
    is_own_line = movement.kind is MovementKind.RECEIVE and movement.member_id == context.member.id
    if is_own_line and movement.note != note:
        movement.note = note
        context.publish_event(Topic.INVENTORY)


async def receive_delivery(context: VenueContext, body: DeliveryCreate) -> list[StockMovement]:
    """Return one movement for each line. A line that was received before is not added again."""
    items = await ledger.lock_items(context, {line.item_id for line in body.lines})
    received_movements = await context.session.scalars(
        select(StockMovement).where(StockMovement.id.in_([line.id for line in body.lines]))
    )
    movements = {movement.id: movement for movement in received_movements}
    if any(movement.item_id not in items for movement in movements.values()):
        raise DuplicateRecordError

    for line in body.lines:
        item = items[line.item_id]
        if movement := movements.get(line.id):
            # The line was edited after a lost reply, and a success would hide the stored values.
            if movement.qty != line.qty or line.cost_per_unit not in (None, movement.cost_at_time):
                raise DuplicateRecordError(
                    f"{item.name} was saved as {format_quantity(movement.qty, item.unit)} before "
                    "your change. Remove it here, and undo it in its history if that was wrong."
                )
            update_note(context, movement, body.note)
            continue
        ledger.require_current_unit(item, line.unit)
        if line.cost_per_unit is not None and line.cost_per_unit != item.cost_per_unit:
            if not context.is_manager:
                raise ForbiddenError("Only managers can change an item's cost.")
            ledger.change_unit_cost(context, item, line.cost_per_unit)
        movements[line.id] = ledger.build_movement(
            context,
            item,
            id=line.id,
            kind=MovementKind.RECEIVE,
            qty=line.qty,
            cost_at_time=item.cost_per_unit,
            note=body.note,
        )
        await ledger.record_movement(context, item, movements[line.id])
    return [movements[line.id] for line in body.lines]
