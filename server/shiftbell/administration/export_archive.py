"""Writes a data export: a ZIP archive with one CSV file per table, plus the photos."""

import csv
import io
import json
import logging
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from anyio import to_thread
from sqlalchemy import select

from shiftbell.administration.export_tables import TableFilters, select_exported_rows
from shiftbell.core.context import Context
from shiftbell.core.csv_export import CsvFormat, format_cell
from shiftbell.photos.encoding import PhotoSize
from shiftbell.photos.models import Photo
from shiftbell.photos.storage import get_photo_path

ROW_BATCH_SIZE = 1000
CHUNK_BYTES = 256 * 1024

logger = logging.getLogger(__name__)


async def list_photo_paths(context: Context, venue_id: UUID) -> list[Path]:
    photos = await context.session.scalars(
        select(Photo).where(
            Photo.venue_id == venue_id, Photo.is_uploaded, Photo.reference_count > 0
        )
    )
    return [get_photo_path(context.settings, photo, PhotoSize.FULL) for photo in photos]


async def write_archive(
    context: Context, filters: TableFilters, photo_paths: Sequence[Path] = ()
) -> Iterator[bytes]:
    """Write the archive to a temporary file in bounded memory, and return its chunks."""
    file = await to_thread.run_sync(TemporaryFile)
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        for model, condition in filters.items():
            result = await context.session.stream(select_exported_rows(model, condition))
            entry = archive.open(f"{model.__tablename__}.csv", "w", force_zip64=True)
            with io.TextIOWrapper(entry, encoding="utf-8-sig", newline="") as text:
                write_rows(text, [result.keys()])
                async for rows in result.partitions(ROW_BATCH_SIZE):
                    await to_thread.run_sync(write_rows, text, rows)
        for path in photo_paths:
            await to_thread.run_sync(write_photo, archive, path)
    return read_chunks(file)


def write_photo(archive: ZipFile, path: Path) -> None:
    """Skip a missing `path`: a restored database can refer to a photo deleted after the dump."""
    try:
        archive.write(path, f"photos/{path.name}", ZIP_STORED)
    except FileNotFoundError:
        logger.error("Photo file %s does not exist and is omitted from the export", path)


def write_rows(text: IO[str], rows: Iterable[Iterable[object]]) -> None:
    csv.writer(text).writerows([format_value(value) for value in row] for row in rows)


def format_value(value: object) -> str:
    if value is None or isinstance(value, str | Decimal):
        return format_cell(value, CsvFormat.COMMA)
    if isinstance(value, datetime):
        return value.isoformat()
    if isinstance(value, list | dict):
        return json.dumps(value, default=str, ensure_ascii=False)
    return str(value)


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
