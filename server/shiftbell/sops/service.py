from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from shiftbell.core.events import Topic
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.photos.service import attach_photos
from shiftbell.sops.errors import SopArchivedError
from shiftbell.sops.models import Sop, SopAcknowledgement, SopVersion
from shiftbell.sops.queries import get_version_record, list_readers
from shiftbell.sops.schemas import SopCreate, SopStepRead, SopStepWrite, SopWrite
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department


def serialize_steps(steps: list[SopStepWrite]) -> list[dict[str, Any]]:
    ordered_steps = sorted(steps, key=lambda step: step.order)
    return [
        SopStepRead(order=order, text=step.text, photo_id=step.photo_id).model_dump(
            mode="json", exclude={"photo_uri"}
        )
        for order, step in enumerate(ordered_steps, start=1)
    ]


async def validate_department(context: VenueContext, department_id: UUID | None) -> None:
    if department_id:
        await context.get_record(Department, department_id)


async def record_acknowledgement(context: VenueContext, sop_version: SopVersion) -> None:
    """Keep the time of the first confirmation."""
    await context.session.execute(
        insert(SopAcknowledgement)
        .values(
            sop_version_id=sop_version.id, member_id=context.member.id, acknowledged_at=context.now
        )
        .on_conflict_do_nothing()
    )
    context.publish_event(Topic.SOPS)


async def notify_readers(context: VenueContext, sop: Sop, title: str) -> None:
    readers = await list_readers(context, sop.id)
    await notify_members(
        context,
        member_ids=[reader.member_id for reader in readers if reader.acknowledged_at is None],
        kind=NotificationKind.SOP_UPDATE,
        title="New procedure to read" if sop.version == 1 else "Procedure updated",
        body=title,
        path=f"/sops/{sop.id}",
    )


async def publish_version(context: VenueContext, sop: Sop, body: SopWrite) -> None:
    """Store `body` as version `sop.version`, which its author counts as having read."""
    await attach_photos(context, [step.photo_id for step in body.steps])
    sop_version = SopVersion(
        sop_id=sop.id,
        version=sop.version,
        title=body.title,
        steps=serialize_steps(body.steps),
        change_note=body.change_note,
        published_by=context.member.id,
        published_at=context.now,
    )
    context.session.add(sop_version)
    await context.session.flush()
    await record_acknowledgement(context, sop_version)
    await notify_readers(context, sop, body.title)


async def create_sop(context: VenueContext, body: SopCreate) -> Sop:
    if existing_sop := await context.find_record(Sop, body.id):
        return existing_sop
    await validate_department(context, body.department_id)
    sop = Sop(id=body.id, venue_id=context.venue.id, department_id=body.department_id, version=1)
    context.session.add(sop)
    await context.session.flush()
    await publish_version(context, sop, body)
    return sop


async def update_sop(context: VenueContext, sop_id: UUID, body: SopWrite) -> None:
    """Publish a version only if the title or steps differ, so a retry asks nobody to reread."""
    sop = await context.get_record(Sop, sop_id, lock=True)
    if sop.archived:
        raise SopArchivedError
    await validate_department(context, body.department_id)
    sop.department_id = body.department_id
    current_version = await get_version_record(context, sop, sop.version)
    if (current_version.title, current_version.steps) != (body.title, serialize_steps(body.steps)):
        sop.version += 1
        await publish_version(context, sop, body)
    context.publish_event(Topic.SOPS)


async def set_archived(context: VenueContext, sop_id: UUID, *, archived: bool) -> None:
    sop = await context.get_record(Sop, sop_id, lock=True)
    sop.archived = archived
    context.publish_event(Topic.SOPS)


async def acknowledge_version(context: VenueContext, sop_id: UUID, version: int) -> None:
    sop = await context.get_record(Sop, sop_id)
    await record_acknowledgement(context, await get_version_record(context, sop, version))
