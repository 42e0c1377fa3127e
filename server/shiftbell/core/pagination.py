"""Keyset pagination of histories, newest first."""

from datetime import UTC, datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shiftbell.core.errors import InvalidFieldError
from shiftbell.core.models import Record
from shiftbell.core.schemas import ApiModel

PAGE_SIZE = 50
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

ItemT = TypeVar("ItemT")
RecordT = TypeVar("RecordT", bound=Record)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[RecordT],
    *,
    time_column: InstrumentedAttribute[datetime],
    cursor: str | None,
) -> tuple[list[RecordT], str | None]:
    """Return the records after `cursor`, by descending `time_column`, and the next cursor."""
    id_column = time_column.class_.id
    if cursor is not None:
        cursor_time, cursor_id = parse_cursor(cursor)
        position = tuple_(literal(cursor_time, time_column.type), literal(cursor_id))
        statement = statement.where(tuple_(time_column, id_column) < position)
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    records = list(await session.scalars(statement))
    if len(records) <= PAGE_SIZE:
        return records, None
    last_record = records[PAGE_SIZE - 1]
    return records[:PAGE_SIZE], format_cursor(getattr(last_record, time_column.key), last_record.id)


def format_cursor(instant: datetime, record_id: UUID) -> str:
    return f"{(instant - EPOCH) // MICROSECOND}_{record_id}"


def parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        microseconds, record_id = cursor.split("_")
        return EPOCH + int(microseconds) * MICROSECOND, UUID(record_id)
    except (ValueError, OverflowError) as error:
        raise InvalidFieldError("cursor", "This list is out of date. Reload it.") from error
