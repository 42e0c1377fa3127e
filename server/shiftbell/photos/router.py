from uuid import UUID

from fastapi import APIRouter, UploadFile, status
from fastapi.responses import FileResponse

from shiftbell.photos import service
from shiftbell.photos.encoding import PhotoSize
from shiftbell.venues.access import StaffContext

router = APIRouter(tags=["photos"])


class JpegResponse(FileResponse):
    media_type = "image/jpeg"


@router.put("/photos/{photo_id}", status_code=status.HTTP_204_NO_CONTENT)
async def upload_photo(context: StaffContext, photo_id: UUID, file: UploadFile) -> None:
    await service.store_photo(context, photo_id, await file.read())


@router.get("/photos/{photo_id}", response_class=JpegResponse)
async def get_photo(
    context: StaffContext, photo_id: UUID, size: PhotoSize = PhotoSize.FULL
) -> JpegResponse:
    path = await service.find_photo_file(context, photo_id, size)
    return JpegResponse(path, headers={"Cache-Control": "private, max-age=31536000, immutable"})
