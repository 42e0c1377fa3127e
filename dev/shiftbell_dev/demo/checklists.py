"""Six weeks of checklist runs. At any hour, today has done, overdue and out-of-range ones."""

from datetime import datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlalchemy import insert, select

from shiftbell.checklists.generation import generate_runs, insert_runs
from shiftbell.checklists.items import ChecklistItem, ChecklistItemKind, parse_items
from shiftbell.checklists.models import ChecklistAnswer, ChecklistRun
from shiftbell.checklists.notifications import notify_out_of_range, notify_overdue
from shiftbell.checklists.schedule import Occurrence
from shiftbell.checklists.templates import select_templates
from shiftbell.core.local_time import list_dates
from shiftbell.sops.models import Sop
from shiftbell.venues.models import Member
from shiftbell_dev.demo.checklist_templates import ASSIGNMENTS, FRIDGE_CHECK, create_templates
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import PEOPLE

OUT_OF_RANGE_ITEM_LABEL = "Walk-in fridge"
# How long before or after its due time a run is answered.
MAX_OFFSET = timedelta(minutes=25)
MISSED_RATE = 0.015
LATE_RATE = 0.04
OUT_OF_RANGE_RATE = 0.04
CORRECTIVE_ACTIONS = [
    "Door left ajar after the delivery. Moved food to the prep fridge.",
    "Adjusted the thermostat and checked again after 30 minutes.",
    "Reported it. Engineer booked to look at the seal.",
]
TEXT_ANSWERS = {
    "Dish checked": ["Roast chicken", "Fish pie", "Lamb shoulder", "Leek and potato soup"],
    "Fire alarm point tested": ["Lobby", "Kitchen corridor", "Second floor stairs"],
    "Supplier": ["Harbour Fish", "Greenfield Farm", "Quay Dairy"],
    "Room number": [f"{floor}{room:02}" for floor in (1, 2, 3) for room in range(1, 15)],
}
# The local times at which on-demand runs are due, on most days of the last week.
ON_DEMAND_DUE_TIMES = {
    "Delivery check": [time(8, 30)],
    "Room turnover": [time(11, 30), time(12, 30), time(13, 30)],
}


async def seed_checklists(hotel: DemoHotel) -> None:
    context = hotel.context
    await create_templates(hotel)
    await generate_runs(context, context.venue)
    await insert_on_demand_runs(hotel)
    sops = await context.session.scalars(select(Sop).where(Sop.venue_id == context.venue.id))
    sop_versions = {sop.id: sop.version for sop in sops}
    runs = (
        await context.session.scalars(
            select(ChecklistRun)
            .where(ChecklistRun.venue_id == context.venue.id, ChecklistRun.date <= context.today)
            .order_by(ChecklistRun.due_at)
        )
    ).all()

    todays_runs = [run for run in runs if run.date == context.today]
    due_runs = [run for run in runs if run.due_at <= context.now]
    overdue_run = [run for run in due_runs if run.name != FRIDGE_CHECK][-1]
    fridge_runs = [run for run in todays_runs if run.name == FRIDGE_CHECK]
    out_of_range_run = next(
        (run for run in reversed(fridge_runs) if run in due_runs), fridge_runs[0]
    )

    answer_rows = []
    for run in dict.fromkeys([*due_runs, todays_runs[0], out_of_range_run]):
        run.is_overdue_notified = True
        is_before_yesterday = (context.today - run.date).days > 1
        if is_before_yesterday and hotel.random.random() < MISSED_RATE:
            continue
        is_out_of_range = run is out_of_range_run or (
            is_before_yesterday and hotel.random.random() < OUT_OF_RANGE_RATE
        )
        run.sop_version = sop_versions[run.sop_id] if run.sop_id else None
        answer_rows += answer_run(
            hotel, run, is_out_of_range=is_out_of_range, is_finished=run is not overdue_run
        )
    await context.session.execute(
        insert(ChecklistAnswer).execution_options(render_nulls=True), answer_rows
    )

    await notify_overdue(context, overdue_run)
    out_of_range_item = next(
        item
        for item in parse_items(out_of_range_run.items)
        if item.label == OUT_OF_RANGE_ITEM_LABEL
    )
    await notify_out_of_range(
        hotel.create_context(choose_member(hotel, out_of_range_run), context.now),
        out_of_range_run,
        out_of_range_item,
    )


async def insert_on_demand_runs(hotel: DemoHotel) -> None:
    context = hotel.context
    templates = await context.session.scalars(select_templates(context))
    dates = list_dates(context.today - timedelta(weeks=1), context.today - timedelta(days=2))
    occurrences = [
        Occurrence(template, local_date, None, hotel.get_instant(local_date, due_time))
        for template in templates
        for due_time in ON_DEMAND_DUE_TIMES.get(template.name, [])
        for local_date in dates
    ]
    await insert_runs(context, occurrences)


def answer_run(
    hotel: DemoHotel, run: ChecklistRun, *, is_out_of_range: bool, is_finished: bool
) -> list[dict[str, Any]]:
    """Record the progress on `run`, and return the rows of its answers."""
    member, answered_at = choose_member(hotel, run), choose_time(hotel, run)
    items = [item for item in parse_items(run.items) if item.required]
    rows = [
        {
            "id": uuid4(),
            "venue_id": run.venue_id,
            "run_id": run.id,
            "member_id": member.id,
            "item_id": item.id,
            **dict.fromkeys(("at", "device_at", "effective_at"), answered_at),
            **choose_value(
                hotel,
                item,
                is_out_of_range=is_out_of_range and item.label == OUT_OF_RANGE_ITEM_LABEL,
            ),
        }
        for item in (items if is_finished else items[: len(items) // 2])
    ]
    run.has_answers, run.completed_item_count = True, len(rows)
    run.subject = (rows and rows[0]["text"]) or ""
    run.has_out_of_range_answer = any(row["out_of_range"] for row in rows)
    if is_finished:
        run.completed_by, run.completed_at = member.id, answered_at
    return rows


def choose_member(hotel: DemoHotel, run: ChecklistRun) -> Member:
    """Return the member of the run's department who started work most recently before it."""
    department_name, _ = ASSIGNMENTS[run.name]
    start_hour = (run.due_at - MAX_OFFSET).astimezone(hotel.context.venue.zone).hour
    people = [
        person
        for person in PEOPLE
        if person.department_name == department_name and person.works_on(run.date.weekday())
    ]
    return hotel.get_member(
        min(people, key=lambda person: (start_hour - person.shift_start.hour) % 24)
    )


def choose_time(hotel: DemoHotel, run: ChecklistRun) -> datetime:
    now = hotel.context.now
    is_late = run.date < hotel.context.today and hotel.random.random() < LATE_RATE
    offset = MAX_OFFSET * hotel.random.uniform(0.15, 1)
    answered_at = run.due_at + offset if is_late else run.due_at - offset
    return max(min(answered_at, now - offset), hotel.get_instant(run.date, time.min))


def choose_value(hotel: DemoHotel, item: ChecklistItem, *, is_out_of_range: bool) -> dict[str, Any]:
    # Rows with the same keys are inserted in one batch.
    columns = {
        "is_ticked": None,
        "number": None,
        "text": None,
        "note": "",
        "out_of_range": is_out_of_range,
    }
    if is_out_of_range:
        note = hotel.random.choice(CORRECTIVE_ACTIONS)
        return columns | {"number": hotel.random.choice([7, 8, 9]), "note": note}
    if item.kind is ChecklistItemKind.TICK:
        return columns | {"is_ticked": True}
    if item.kind is ChecklistItemKind.TEXT:
        return columns | {"text": hotel.random.choice(TEXT_ANSWERS[item.label])}
    minimum = float(item.min or 0)
    maximum = minimum + 12 if item.max is None else float(item.max)
    fraction = hotel.random.triangular(0.35, 0.85)
    return columns | {"number": Decimal(f"{minimum + fraction * (maximum - minimum):.1f}")}
