"""Member look-ups that several features share."""

from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select

from shiftbell.core.context import Context
from shiftbell.venues.models import Member, Role

NAMES_STATEMENT = select(Member.id, Member.display_name).where(
    Member.venue_id == bindparam("venue_id")
)
MANAGER_IDS_STATEMENT = select(Member.id).where(
    Member.venue_id == bindparam("venue_id"),
    Member.active,
    or_(
        Member.role.in_([Role.OWNER, Role.MANAGER]),
        and_(
            Member.role == Role.SUPERVISOR,
            Member.department_ids.overlap(bindparam("department_ids")),
        ),
    ),
)


async def get_member_names(context: Context, venue_id: UUID) -> dict[UUID, str]:
    rows = await context.fetch_rows(NAMES_STATEMENT, {"venue_id": venue_id})
    return {row.id: row.display_name for row in rows}


async def list_manager_ids(
    context: Context, venue_id: UUID, *, department_id: UUID | None = None
) -> list[UUID]:
    """Return the active owner and managers, plus the supervisors of `department_id` if given."""
    parameters = {"venue_id": venue_id, "department_ids": [department_id] if department_id else []}
    return [row.id for row in await context.fetch_rows(MANAGER_IDS_STATEMENT, parameters)]


def select_department_member_ids(venue_id: UUID, *department_ids: UUID) -> Select[UUID]:
    return select(Member.id).where(
        Member.venue_id == venue_id, Member.department_ids.overlap(department_ids)
    )


async def list_department_member_ids(
    context: Context, venue_id: UUID, *department_ids: UUID
) -> set[UUID]:
    statement = select_department_member_ids(venue_id, *department_ids)
    return set(await context.session.scalars(statement))
