from uuid import UUID

from fastapi import APIRouter, status

from shiftbell.auth.access import SignedInContext
from shiftbell.venues import departments, locales, service
from shiftbell.venues.access import ManagerContext, StaffContext
from shiftbell.venues.locales import CurrencyRead, TimeZoneRead
from shiftbell.venues.schemas import (
    DepartmentCreate,
    DepartmentRead,
    DepartmentUpdate,
    MembershipRead,
    VenueCreate,
)

router = APIRouter(tags=["venues"])


@router.get("/venues/mine")
async def list_memberships(context: SignedInContext) -> list[MembershipRead]:
    return await service.list_memberships(context)


@router.post("/venues", status_code=status.HTTP_201_CREATED)
async def create_venue(context: SignedInContext, body: VenueCreate) -> MembershipRead:
    return await service.create_venue(context, body)


@router.get("/time-zones")
async def list_time_zones(context: SignedInContext) -> list[TimeZoneRead]:
    return locales.list_time_zones()


@router.get("/currencies")
async def list_currencies(context: SignedInContext) -> list[CurrencyRead]:
    return locales.list_currencies()


@router.get("/departments")
async def list_departments(context: StaffContext) -> list[DepartmentRead]:
    """Archived departments are included, since older records still name them."""
    records = await departments.list_departments(context)
    return [DepartmentRead.model_validate(department) for department in records]


@router.post("/departments", status_code=status.HTTP_201_CREATED)
async def create_department(context: ManagerContext, body: DepartmentCreate) -> DepartmentRead:
    return DepartmentRead.model_validate(await departments.create_department(context, body))


@router.patch("/departments/{department_id}")
async def update_department(
    context: ManagerContext, department_id: UUID, body: DepartmentUpdate
) -> DepartmentRead:
    department = await departments.update_department(context, department_id, body)
    return DepartmentRead.model_validate(department)
