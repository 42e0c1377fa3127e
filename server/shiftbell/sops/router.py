from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from shiftbell.sops import queries, service
from shiftbell.sops.schemas import (
    SopArchiveUpdate,
    SopCreate,
    SopRead,
    SopReaderRead,
    SopVersionSummary,
    SopWrite,
)
from shiftbell.venues.access import ManagerContext, StaffContext

router = APIRouter(tags=["sops"])

VersionNumber = Annotated[int, Path(ge=1, le=1_000_000)]


@router.get("/sops")
async def list_sops(context: StaffContext) -> list[SopRead]:
    """Every SOP at its current version. Archived ones are included: runs still link to them."""
    return await queries.list_sops(context)


@router.post("/sops", status_code=status.HTTP_201_CREATED)
async def create_sop(context: ManagerContext, body: SopCreate) -> SopRead:
    sop = await service.create_sop(context, body)
    return await queries.get_sop(context, sop.id)


@router.get("/sops/{sop_id}")
async def get_sop(context: StaffContext, sop_id: UUID) -> SopRead:
    return await queries.get_sop(context, sop_id)


@router.put("/sops/{sop_id}")
async def update_sop(context: ManagerContext, sop_id: UUID, body: SopWrite) -> SopRead:
    """A changed title or changed steps are published as the next version."""
    await service.update_sop(context, sop_id, body)
    return await queries.get_sop(context, sop_id)


@router.patch("/sops/{sop_id}")
async def set_sop_archived(
    context: ManagerContext, sop_id: UUID, body: SopArchiveUpdate
) -> SopRead:
    await service.set_archived(context, sop_id, archived=body.archived)
    return await queries.get_sop(context, sop_id)


@router.get("/sops/{sop_id}/versions")
async def list_sop_versions(context: StaffContext, sop_id: UUID) -> list[SopVersionSummary]:
    return await queries.list_versions(context, sop_id)


@router.get("/sops/{sop_id}/versions/{version}")
async def get_sop_version(context: StaffContext, sop_id: UUID, version: VersionNumber) -> SopRead:
    return await queries.get_sop(context, sop_id, version)


@router.put("/sops/{sop_id}/versions/{version}/acknowledgement")
async def acknowledge_sop_version(
    context: StaffContext, sop_id: UUID, version: VersionNumber
) -> SopRead:
    await service.acknowledge_version(context, sop_id, version)
    return await queries.get_sop(context, sop_id, version)


@router.get("/sops/{sop_id}/readers")
async def list_sop_readers(context: ManagerContext, sop_id: UUID) -> list[SopReaderRead]:
    return await queries.list_readers(context, sop_id)
