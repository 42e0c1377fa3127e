"""Departments are archived, never deleted, because past shifts and runs refer to them."""

from uuid import UUID

from sqlalchemy import exists, func, select

from shiftbell.core.events import Topic
from shiftbell.venues.context import VenueContext
from shiftbell.venues.errors import DuplicateDepartmentError
from shiftbell.venues.models import Department
from shiftbell.venues.schemas import DepartmentCreate, DepartmentUpdate


async def list_departments(context: VenueContext) -> list[Department]:
    departments = await context.session.scalars(
        select(Department)
        .where(Department.venue_id == context.venue.id)
        .order_by(func.lower(Department.name), Department.id)
    )
    return list(departments)


async def create_department(context: VenueContext, body: DepartmentCreate) -> Department:
    if existing_department := await context.find_record(Department, body.id):
        return existing_department
    department = Department(id=body.id, venue_id=context.venue.id, name=body.name, color=body.color)
    await save_department(context, department)
    return department


async def update_department(
    context: VenueContext, department_id: UUID, body: DepartmentUpdate
) -> Department:
    department = await context.get_record(Department, department_id)
    for field_name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(department, field_name, value)
    await save_department(context, department)
    return department


async def save_department(context: VenueContext, department: Department) -> None:
    await context.lock_venue()
    if not department.archived and await is_name_taken(context, department):
        raise DuplicateDepartmentError
    context.session.add(department)
    await context.session.flush()
    context.publish_event(Topic.VENUES)


async def is_name_taken(context: VenueContext, department: Department) -> bool:
    has_same_name = exists().where(
        Department.venue_id == context.venue.id,
        Department.id != department.id,
        func.lower(Department.name) == func.lower(department.name),
        ~Department.archived,
    )
    return bool(await context.session.scalar(select(has_same_name)))


async def validate_department_ids(context: VenueContext, department_ids: list[UUID]) -> list[UUID]:
    """Return `department_ids` without repeats, or raise NotFoundError for another venue's id."""
    await context.get_records(Department, set(department_ids))
    return list(dict.fromkeys(department_ids))
