from datetime import timedelta

from sqlalchemy import delete, select

from shiftbell.core.context import Context
from shiftbell.core.periodic_tasks import PeriodicTask
from shiftbell.photos.models import Photo
from shiftbell.photos.storage import delete_photo_files


async def delete_unreferenced_photos(context: Context) -> None:
    expired_ids = (
        select(Photo.id)
        .where(Photo.reference_count == 0, Photo.keep_until <= context.now)
        # Waiting for a locked row could deadlock with the deletion of its venue.
        .with_for_update(skip_locked=True)
    )
    photos = await context.session.scalars(
        delete(Photo).where(Photo.id.in_(expired_ids)).returning(Photo)
    )
    for photo in photos:
        delete_photo_files(context.settings, photo)


TASKS = [PeriodicTask(delete_unreferenced_photos, timedelta(minutes=10))]
