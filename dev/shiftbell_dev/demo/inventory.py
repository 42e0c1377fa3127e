"""The catalogue and its history: daily waste, and a weekly count and delivery for each area."""

from datetime import date, time, timedelta
from decimal import Decimal
from pathlib import Path
from uuid import uuid4

from sqlalchemy import select

from shiftbell.checklists.models import ChecklistAnswer
from shiftbell.core.local_time import list_dates
from shiftbell.core.money import round_half_up
from shiftbell.inventory.importing.parsing import parse_file
from shiftbell.inventory.importing.service import import_items
from shiftbell.inventory.ledger import append_movement, build_movement, record_movement
from shiftbell.inventory.models import (
    Item,
    MovementKind,
    StockCount,
    StockCountLine,
    Unit,
    WasteReason,
)
from shiftbell.venues.context import VenueContext
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import KITCHEN, PEOPLE, SUPERVISOR

CATALOGUE = (Path(__file__).parent / "items.csv").read_bytes()
LOW_STOCK_NAMES = {"Lemons", "Whole milk", "Olive oil", "Salmon fillet", "Prosecco"}
PERISHABLE_AREAS = {"Walk-in", "Dairy fridge"}
COOKS = [person for person in PEOPLE if person.department_name == KITCHEN]
REASON_WEIGHTS = dict(zip(WasteReason, (8, 6, 2, 4, 2, 1), strict=True))
WASTE_TIMES = (time(8, 10), time(9, 45), time(13, 20), time(14, 50), time(19, 5), time(21, 40))


def choose_quantity(hotel: DemoHotel, item: Item, min_percent: int, max_percent: int) -> Decimal:
    """Return a random percentage of `item.par`, to 1 decimal for kg and L and 0 for the rest."""
    decimal_places = 1 if item.unit in (Unit.KG, Unit.L) else 0
    qty = round_half_up(
        item.par * hotel.random.randint(min_percent, max_percent) / 100, decimal_places
    )
    return max(qty, Decimal(1).scaleb(-decimal_places))


def add_movement(
    context: VenueContext, item: Item, kind: MovementKind, qty: Decimal, **columns: object
) -> None:
    movement = build_movement(
        context, item, kind=kind, qty=qty, cost_at_time=item.cost_per_unit, **columns
    )
    append_movement(context, item, movement)


def add_delivery(hotel: DemoHotel, context: VenueContext, items: list[Item]) -> None:
    for item in items:
        qty = choose_quantity(hotel, item, 145, 180) - item.on_hand
        if qty > 0:
            add_movement(context, item, MovementKind.RECEIVE, qty)


async def add_count(hotel: DemoHotel, context: VenueContext, items: list[Item]) -> None:
    count = StockCount(
        id=uuid4(),
        venue_id=context.venue.id,
        area=items[0].area,
        member_id=context.member.id,
        started_at=context.now - timedelta(minutes=len(items)),
        completed_at=context.now,
    )
    context.session.add(count)
    await context.session.flush()
    for item in items:
        is_low_stock = item.name in LOW_STOCK_NAMES
        usual_qty = choose_quantity(hotel, item, *((45, 70) if is_low_stock else (100, 175)))
        counted = min(item.on_hand, usual_qty)
        context.session.add(
            StockCountLine(
                count_id=count.id,
                item_id=item.id,
                expected=item.on_hand,
                counted=counted,
                cost_at_time=item.cost_per_unit,
                counted_at=context.now,
            )
        )
        item.last_counted_at = context.now
        if counted != item.on_hand:
            variance = counted - item.on_hand
            add_movement(context, item, MovementKind.COUNT_ADJUST, variance, count_id=count.id)


def add_waste(hotel: DemoHotel, day: date, items: list[Item]) -> None:
    for local_time in WASTE_TIMES:
        instant = hotel.get_instant(day, local_time)
        is_skipped = day < hotel.context.today and hotel.random.random() < 0.25
        if is_skipped or instant > hotel.context.now:
            continue
        item = hotel.random.choice(items)
        (reason,) = hotel.random.choices(list(REASON_WEIGHTS), list(REASON_WEIGHTS.values()))
        cooks = [cook for cook in COOKS if cook.shift_start <= local_time <= cook.shift_end]
        cook = next((cook for cook in cooks if cook.works_on(day.weekday())), SUPERVISOR)
        context = hotel.create_context(hotel.get_member(cook), instant)
        qty = min(choose_quantity(hotel, item, 5, 18), item.on_hand)
        if qty > 0:
            add_movement(context, item, MovementKind.WASTE, -qty, reason=reason)


async def add_waste_after_reading(hotel: DemoHotel, item: Item) -> None:
    answer = await hotel.context.session.scalar(
        select(ChecklistAnswer)
        .where(ChecklistAnswer.out_of_range, ChecklistAnswer.venue_id == item.venue_id)
        .order_by(ChecklistAnswer.effective_at.desc())
        .limit(1)
    )
    if answer is None:
        return
    context = hotel.create_context(hotel.get_member(SUPERVISOR), answer.effective_at)
    movement = build_movement(
        context,
        item,
        kind=MovementKind.WASTE,
        qty=Decimal(-1),
        cost_at_time=item.cost_per_unit,
        reason=WasteReason.SPOILED,
        note="Too warm after the fridge check.",
        answer_id=answer.id,
    )
    await record_movement(context, item, movement)


async def seed_inventory(hotel: DemoHotel) -> None:
    await import_items(hotel.context, lambda: parse_file(CATALOGUE), dry_run=False)
    statement = select(Item).filter_by(venue_id=hotel.context.venue.id).order_by(Item.name_key)
    items = list(await hotel.context.session.scalars(statement))
    areas = sorted({item.area for item in items})
    perishable_items = [item for item in items if item.area in PERISHABLE_AREAS]

    def create_supervisor_context(day: date, local_time: time) -> VenueContext:
        instant = hotel.get_instant(day, local_time)
        return hotel.create_context(hotel.get_member(SUPERVISOR), instant)

    add_delivery(hotel, create_supervisor_context(hotel.history_start_date, time(6)), items)
    for day in list_dates(hotel.history_start_date, hotel.context.today):
        days_ago = (hotel.context.today - day).days
        area_index = (days_ago - 1) % 7
        if days_ago > 0 and area_index < len(areas):
            area_items = [item for item in items if item.area == areas[area_index]]
            await add_count(hotel, create_supervisor_context(day, time(6, 30)), area_items)
            delivered_items = [
                item for item in area_items if days_ago > 7 or item.name not in LOW_STOCK_NAMES
            ]
            add_delivery(hotel, create_supervisor_context(day, time(7, 45)), delivered_items)
        add_waste(hotel, day, perishable_items)
    await add_waste_after_reading(
        hotel, next(item for item in items if item.name == "Double cream")
    )
