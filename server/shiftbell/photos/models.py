from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord


class Photo(VenueRecord):
    """Created by the upload or by the first record that refers to it, whichever arrives first."""

    __tablename__ = "photos"
    __table_args__ = (
        Index(None, "venue_id"),
        Index("ix_photos_unattached", "created_at", postgresql_where=text("NOT is_attached")),
    )

    is_uploaded: Mapped[bool] = mapped_column(default=False)
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
