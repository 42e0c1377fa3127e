"""Base classes of the database models."""

import enum
import importlib
import pkgutil
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnClause, DateTime, Enum, ForeignKey, MetaData, Text, literal_column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

import shiftbell


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


def inline_value(member: enum.StrEnum) -> ColumnClause[str]:
    """Return `member` as an SQL literal.

    With a bound parameter in its place, PostgreSQL cannot use a partial index or the column's
    statistics in a cached plan, so it plans the statement again on every execution.
    """
    return literal_column(f"'{member.value}'")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB,
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=40, values_callable=list_enum_values
            ),
        }
    )


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class VenueRecord(Record):
    """A row that belongs to one venue and is deleted with it."""

    __abstract__ = True

    venue_id: Mapped[UUID] = mapped_column(
        ForeignKey("venues.id", ondelete="CASCADE"), sort_order=-1
    )


def load_metadata() -> MetaData:
    """Import every `*models` module and return the metadata of all tables."""
    for module in pkgutil.walk_packages(shiftbell.__path__, "shiftbell."):
        if module.name.endswith("models"):
            importlib.import_module(module.name)
    return Base.metadata
