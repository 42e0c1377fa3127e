"""Photo files, in one subdirectory of PHOTO_DIRECTORY per venue."""

import shutil
from pathlib import Path
from uuid import UUID

from shiftbell.core.settings import Settings
from shiftbell.photos.encoding import PhotoSize
from shiftbell.photos.models import Photo


def get_venue_directory(settings: Settings, venue_id: UUID) -> Path:
    return settings.photo_directory / str(venue_id)


def get_photo_path(settings: Settings, photo: Photo, size: PhotoSize) -> Path:
    return get_venue_directory(settings, photo.venue_id) / f"{photo.id}-{size}.jpg"


def write_photo_files(settings: Settings, photo: Photo, files: dict[PhotoSize, bytes]) -> None:
    get_venue_directory(settings, photo.venue_id).mkdir(parents=True, exist_ok=True)
    for size, content in files.items():
        get_photo_path(settings, photo, size).write_bytes(content)


def delete_photo_files(settings: Settings, photo: Photo) -> None:
    for size in PhotoSize:
        get_photo_path(settings, photo, size).unlink(missing_ok=True)


def delete_venue_directory(settings: Settings, venue_id: UUID) -> None:
    directory = get_venue_directory(settings, venue_id)
    if directory.exists():
        shutil.rmtree(directory)
