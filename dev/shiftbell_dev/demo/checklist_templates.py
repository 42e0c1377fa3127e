from datetime import time
from uuid import UUID

from sqlalchemy import select

from shiftbell.checklists.presets import list_presets
from shiftbell.checklists.template_schemas import ChecklistDefinition, ChecklistTemplateCreate
from shiftbell.checklists.templates import create_template
from shiftbell.sops.models import Sop, SopVersion
from shiftbell.venues.context import VenueContext
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import FRONT_OF_HOUSE, HOUSEKEEPING, KITCHEN, MANAGER, RECEPTION

FRIDGE_CHECK = "Fridge temperatures"

# The department of each template, and a word in the title of the SOP that it links to.
ASSIGNMENTS = {
    FRIDGE_CHECK: (KITCHEN, "fridge"),
    "Kitchen opening": (KITCHEN, None),
    "Kitchen closing": (KITCHEN, "cooling"),
    "Cooking and hot holding": (KITCHEN, None),
    "Delivery check": (KITCHEN, "deliver"),
    "Bar opening": (FRONT_OF_HOUSE, "bar"),
    "Breakfast room": (FRONT_OF_HOUSE, None),
    "Room turnover": (HOUSEKEEPING, "room"),
    "Trolleys and linen": (HOUSEKEEPING, None),
    "Weekly safety walk": (RECEPTION, "fire"),
    "Night round": (RECEPTION, None),
}
TICK_LISTS = {
    ("Night round", "02:00"): ["Outside doors locked", "Corridors clear", "Fire panel normal"],
    ("Breakfast room", "07:45"): ["Tables laid", "Allergen cards out", "Coffee machine flushed"],
    ("Trolleys and linen", "09:30"): [
        "Trolleys stocked",
        "Linen delivery counted",
        "Chemicals labelled and locked away",
        "Master keys signed out",
    ],
}


def list_definitions() -> list[ChecklistDefinition]:
    own_definitions = [
        ChecklistDefinition(
            name=name,
            schedule={"kind": "daily"},
            due_time=due_time,
            items=[{"kind": "tick", "label": label} for label in labels],
        )
        for (name, due_time), labels in TICK_LISTS.items()
    ]
    return [*list_presets(), *own_definitions]


async def create_templates(hotel: DemoHotel) -> None:
    """Create the templates as of the first day of the hotel's history."""
    created_at = hotel.get_instant(hotel.history_start_date, time.min)
    context = hotel.create_context(hotel.get_member(MANAGER), created_at)
    for definition in list_definitions():
        department_name, sop_word = ASSIGNMENTS[definition.name]
        body = ChecklistTemplateCreate(
            **definition.model_dump(),
            department_id=hotel.departments_by_name[department_name].id,
            sop_id=await find_sop_id(context, sop_word) if sop_word else None,
        )
        await create_template(context, body)


async def find_sop_id(context: VenueContext, title_word: str) -> UUID | None:
    return await context.session.scalar(
        select(Sop.id)
        .join(SopVersion)
        .where(Sop.venue_id == context.venue.id, SopVersion.title.icontains(title_word))
        .order_by(SopVersion.title)
    )
