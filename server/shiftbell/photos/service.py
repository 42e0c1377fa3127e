from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from shiftbell.photos.models import Photo
from shiftbell.venues.context import VenueContext


async def register_photos(context: VenueContext, photo_ids: set[UUID]) -> dict[UUID, Photo]:
    """Return the photos, creating missing rows. Another venue's id raises NotFoundError."""
    rows = [
        {"id": photo_id, "venue_id": context.venue.id, "created_at": context.now}
        for photo_id in sorted(photo_ids)
    ]
    await context.session.execute(insert(Photo).values(rows).on_conflict_do_nothing())
    return await context.get_records(Photo, photo_ids)


async def attach_photos(context: VenueContext, photo_ids: Iterable[UUID | None]) -> None:
    """Mark photos as referenced, which exempts them from clean-up. None values are ignored."""
    present_ids = {photo_id for photo_id in photo_ids if photo_id}
    if present_ids:
        for photo in (await register_photos(context, present_ids)).values():
            photo.is_attached = True
