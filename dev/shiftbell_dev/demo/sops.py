import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageDraw, ImageFont
from pydantic import BaseModel

from shiftbell.sops.models import Sop, SopAcknowledgement
from shiftbell.sops.queries import get_version_record
from shiftbell.sops.schemas import SopCreate, SopStepWrite
from shiftbell.sops.service import create_sop, update_sop
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import MANAGER, STAFF

FIRST_VERSION_AGE = timedelta(days=60)
REVISION_AGE = timedelta(days=3)
REVISION_READ_RATIO = 0.6
SHELF_COLORS = {
    "Ready to eat": "#bbf7d0",
    "Dairy": "#bae6fd",
    "Vegetables": "#fde68a",
    "Raw meat and fish": "#fecaca",
}


class Procedure(BaseModel):
    title: str
    steps: list[str]
    department_name: str | None = None
    # When set, a second version adds the last step and the photo.
    change_note: str = ""
    photo_step_index: int | None = None


def load_procedures() -> list[Procedure]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [Procedure.model_validate(fields) for fields in document["procedures"]]


async def store_shelf_diagram(hotel: DemoHotel) -> UUID:
    image = Image.new("RGB", (1000, 750), "#cbd5e1")
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((110, 30, 890, 720), radius=40, fill="white")
    for index, (label, color) in enumerate(SHELF_COLORS.items()):
        top = 65 + index * 160
        canvas.rounded_rectangle((145, top, 855, top + 140), radius=22, fill=color)
        canvas.text((500, top + 70), label, "#0f172a", ImageFont.load_default(52), anchor="mm")
    return await hotel.store_image(image)


async def publish_procedure(hotel: DemoHotel, procedure: Procedure) -> Sop:
    manager, now = hotel.get_member(MANAGER), hotel.context.now
    department = hotel.departments_by_name.get(procedure.department_name or "")
    steps = [SopStepWrite(text=text) for text in procedure.steps]
    body = SopCreate(
        title=procedure.title,
        department_id=department.id if department else None,
        steps=steps[:-1] if procedure.change_note else steps,
    )
    sop = await create_sop(hotel.create_context(manager, now - FIRST_VERSION_AGE), body)
    if procedure.change_note:
        if procedure.photo_step_index is not None:
            steps[procedure.photo_step_index].photo_id = await store_shelf_diagram(hotel)
        revision = body.model_copy(update={"steps": steps, "change_note": procedure.change_note})
        await update_sop(hotel.create_context(manager, now - REVISION_AGE), sop.id, revision)
    return sop


async def add_acknowledgements(hotel: DemoHotel, sop: Sop) -> None:
    """Everyone has read a first version. The staff login has read no revision."""
    sop_version = await get_version_record(hotel.context, sop, sop.version)
    for member in hotel.members_by_name.values():
        is_reader = sop.department_id in (None, *member.department_ids)
        has_read = sop.version == 1 or (
            member is not hotel.get_member(STAFF) and hotel.random.random() < REVISION_READ_RATIO
        )
        if is_reader and has_read and member.id != sop_version.published_by:
            delay = timedelta(minutes=hotel.random.randrange(48 * 60))
            hotel.context.session.add(
                SopAcknowledgement(
                    sop_version_id=sop_version.id,
                    member_id=member.id,
                    acknowledged_at=sop_version.published_at + delay,
                )
            )


async def seed_sops(hotel: DemoHotel) -> None:
    for procedure in load_procedures():
        await add_acknowledgements(hotel, await publish_procedure(hotel, procedure))
