from collections.abc import Iterable
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from shiftbell.core.context import Context
from shiftbell.core.errors import NotFoundError
from shiftbell.photos.encoding import PhotoSize, encode_photo
from shiftbell.photos.models import Photo
from shiftbell.photos.storage import get_photo_path, write_photo_files
from shiftbell.venues.context import VenueContext

UNREFERENCED_RETENTION = timedelta(days=30)

# Decoding an image can take 500 MB, so a worker decodes one at a time.
ENCODING_LIMITER = CapacityLimiter(1)


async def register_photos(context: VenueContext, photo_ids: set[UUID]) -> dict[UUID, Photo]:
    """Return the photos, creating missing rows. Another venue's id raises NotFoundError."""
    keep_until = context.now + UNREFERENCED_RETENTION
    rows = [
        {"id": photo_id, "venue_id": context.venue.id, "keep_until": keep_until}
        for photo_id in sorted(photo_ids)
    ]
    await context.session.execute(insert(Photo).values(rows).on_conflict_do_nothing())
    return await context.get_records(Photo, photo_ids)


async def attach_photos(context: VenueContext, photo_ids: Iterable[UUID | None]) -> None:
    """Add a reference to each photo, which exempts it from clean-up. None values are ignored."""
    present_ids = {photo_id for photo_id in photo_ids if photo_id}
    if not present_ids:
        return
    await register_photos(context, present_ids)
    await context.session.execute(
        update(Photo)
        .where(Photo.id.in_(present_ids))
        .values(reference_count=Photo.reference_count + 1)
    )


async def release_photos(context: Context, photo_ids: Iterable[UUID | None]) -> None:
    """Remove one reference per id. The next clean-up deletes a photo that has none left."""
    for photo_id in filter(None, photo_ids):
        await context.session.execute(
            update(Photo)
            .where(Photo.id == photo_id)
            .values(reference_count=Photo.reference_count - 1, keep_until=context.now)
        )


async def store_photo(context: VenueContext, photo_id: UUID, content: bytes) -> None:
    """Store the first upload for `photo_id`. Photos are evidence: a later one is ignored."""
    files = await to_thread.run_sync(encode_photo, content, limiter=ENCODING_LIMITER)
    await register_photos(context, {photo_id})
    photo = await context.get_record(Photo, photo_id, lock=True)
    if not photo.is_uploaded:
        await to_thread.run_sync(write_photo_files, context.settings, photo, files)
        photo.is_uploaded = True


async def find_photo_file(context: VenueContext, photo_id: UUID, size: PhotoSize) -> Path:
    photo = await context.get_record(Photo, photo_id)
    if not photo.is_uploaded:
        raise NotFoundError("This photo hasn't finished uploading yet.")
    path = get_photo_path(context.settings, photo, size)
    # A restored database can refer to a photo that was deleted after the dump.
    if not await to_thread.run_sync(path.exists):
        raise NotFoundError("This photo is no longer available.")
    return path
