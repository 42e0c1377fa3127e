from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import Base, Record, VenueRecord


class Sop(VenueRecord):
    """A standard operating procedure. Its content is in `SopVersion` rows."""

    __tablename__ = "sops"
    __table_args__ = (Index(None, "venue_id"),)

    # None for a procedure that applies to the whole venue.
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="CASCADE")
    )
    # The number of the current version.
    version: Mapped[int]
    archived: Mapped[bool] = mapped_column(default=False)


class SopVersion(Record):
    """Never updated: checklist runs and acknowledgements refer to this exact content."""

    __tablename__ = "sop_versions"
    __table_args__ = (UniqueConstraint("sop_id", "version"),)

    sop_id: Mapped[UUID] = mapped_column(ForeignKey("sops.id", ondelete="CASCADE"))
    version: Mapped[int]
    title: Mapped[str]
    # Serialized `SopStepRead` objects, in order.
    steps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    change_note: Mapped[str] = mapped_column(default="")
    published_by: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    published_at: Mapped[datetime]


class SopAcknowledgement(Base):
    """A member's confirmation that they have read one version."""

    __tablename__ = "sop_acknowledgements"

    sop_version_id: Mapped[UUID] = mapped_column(
        ForeignKey("sop_versions.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    acknowledged_at: Mapped[datetime]
