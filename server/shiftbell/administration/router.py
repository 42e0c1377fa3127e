from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, status

from shiftbell.administration import ownership, removal, venue_settings
from shiftbell.administration.export_archive import list_photo_paths, write_archive
from shiftbell.administration.export_tables import build_user_filters, build_venue_filters
from shiftbell.administration.schemas import OwnershipTransfer, VenueUpdate
from shiftbell.auth.access import SignedInContext
from shiftbell.auth.schemas import IdentityProof
from shiftbell.core.downloads import ZipResponse
from shiftbell.photos.storage import delete_venue_directory
from shiftbell.venues.access import ManagerContext, OwnerContext
from shiftbell.venues.schemas import VenueRead

router = APIRouter(tags=["administration"])


@router.patch("/venue")
async def update_venue(context: ManagerContext, body: VenueUpdate) -> VenueRead:
    await venue_settings.update_venue(context, body)
    return VenueRead.model_validate(context.venue)


@router.post("/venue/transfer", status_code=status.HTTP_204_NO_CONTENT)
async def transfer_ownership(context: OwnerContext, body: OwnershipTransfer) -> None:
    await ownership.transfer_ownership(context, body)


@router.get("/venue/export", response_class=ZipResponse)
async def export_venue(context: OwnerContext) -> ZipResponse:
    photo_paths = await list_photo_paths(context, context.venue.id)
    content = await write_archive(context, build_venue_filters(context.venue.id), photo_paths)
    return ZipResponse(content, file_name=f"shiftbell-venue-{context.today}.zip")


@router.post("/venue/deletion", status_code=status.HTTP_204_NO_CONTENT)
async def delete_venue(
    context: OwnerContext, body: IdentityProof, background_tasks: BackgroundTasks
) -> None:
    await ownership.delete_venue(context, body)
    background_tasks.add_task(delete_venue_directory, context.settings, context.venue.id)


@router.delete("/members/{member_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_member(context: ManagerContext, member_id: UUID) -> None:
    await removal.remove_member(context, member_id)


@router.get("/me/export", response_class=ZipResponse)
async def export_my_data(context: SignedInContext) -> ZipResponse:
    content = await write_archive(context, build_user_filters(context.user.id))
    return ZipResponse(content, file_name="shiftbell-my-data.zip")


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(context: SignedInContext) -> None:
    await removal.delete_account(context)
