from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select

from shiftbell.core.errors import NotFoundError
from shiftbell.sops.models import Sop, SopAcknowledgement, SopVersion
from shiftbell.sops.schemas import SopRead, SopReaderRead, SopVersionSummary
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member

SUMMARY_COLUMNS = (
    SopVersion.version,
    SopVersion.title,
    SopVersion.change_note,
    SopVersion.published_by.label("updated_by"),
    Member.display_name.label("updated_by_name"),
    SopVersion.published_at.label("updated_at"),
)


async def fetch_sops(context: VenueContext, *conditions: ColumnElement[bool]) -> list[SopRead]:
    rows = await context.session.execute(
        select(
            Sop.id,
            Sop.venue_id,
            Sop.department_id,
            Sop.archived,
            Sop.version.label("current_version"),
            SopVersion.steps,
            SopAcknowledgement.acknowledged_at,
            *SUMMARY_COLUMNS,
        )
        .select_from(Sop)
        .join(SopVersion, SopVersion.sop_id == Sop.id)
        .join(Member, Member.id == SopVersion.published_by)
        .outerjoin(
            SopAcknowledgement,
            and_(
                SopAcknowledgement.sop_version_id == SopVersion.id,
                SopAcknowledgement.member_id == context.member.id,
            ),
        )
        .where(Sop.venue_id == context.venue.id, *conditions)
        .order_by(func.lower(SopVersion.title), Sop.id)
    )
    return [SopRead.model_validate(row) for row in rows]


async def list_sops(context: VenueContext) -> list[SopRead]:
    return await fetch_sops(context, SopVersion.version == Sop.version)


async def list_unread_sops(context: VenueContext) -> list[SopRead]:
    """Return the SOPs that apply to the caller and whose current version they have not read."""
    return await fetch_sops(
        context,
        SopVersion.version == Sop.version,
        ~Sop.archived,
        or_(Sop.department_id.is_(None), Sop.department_id.in_(context.member.department_ids)),
        SopAcknowledgement.acknowledged_at.is_(None),
    )


async def get_sop(context: VenueContext, sop_id: UUID, version: int | None = None) -> SopRead:
    """Return the SOP at `version`, or at its current version if that is None."""
    sops = await fetch_sops(
        context, Sop.id == sop_id, SopVersion.version == (version or Sop.version)
    )
    if not sops:
        raise NotFoundError
    return sops[0]


async def list_versions(context: VenueContext, sop_id: UUID) -> list[SopVersionSummary]:
    sop = await context.get_record(Sop, sop_id)
    rows = await context.session.execute(
        select(*SUMMARY_COLUMNS)
        .join_from(SopVersion, Member, Member.id == SopVersion.published_by)
        .where(SopVersion.sop_id == sop.id)
        .order_by(SopVersion.version.desc())
    )
    return [SopVersionSummary.model_validate(row) for row in rows]


async def get_version_record(context: VenueContext, sop: Sop, version: int) -> SopVersion:
    sop_version = await context.session.scalar(
        select(SopVersion).where(SopVersion.sop_id == sop.id, SopVersion.version == version)
    )
    if sop_version is None:
        raise NotFoundError
    return sop_version


async def list_readers(context: VenueContext, sop_id: UUID) -> list[SopReaderRead]:
    """Return the active members whom the current version applies to, and others who read it."""
    sop = await context.get_record(Sop, sop_id)
    sop_version = await get_version_record(context, sop, sop.version)
    statement = (
        select(
            Member.id.label("member_id"), Member.display_name, SopAcknowledgement.acknowledged_at
        )
        .outerjoin_from(
            Member,
            SopAcknowledgement,
            and_(
                SopAcknowledgement.member_id == Member.id,
                SopAcknowledgement.sop_version_id == sop_version.id,
            ),
        )
        .where(Member.venue_id == context.venue.id, Member.active)
        .order_by(func.lower(Member.display_name), Member.id)
    )
    if sop.department_id:
        statement = statement.where(
            or_(
                Member.department_ids.contains([sop.department_id]),
                SopAcknowledgement.acknowledged_at.is_not(None),
            )
        )
    return [SopReaderRead.model_validate(row) for row in await context.session.execute(statement)]
