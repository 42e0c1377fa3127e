from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftbell.core.models import VenueRecord


class Photo(VenueRecord):
    """Created by the upload or by the first record that refers to it, whichever arrives first."""

    __tablename__ = "photos"
    __table_args__ = (
        Index(None, "venue_id"),
        Index("ix_photos_unreferenced", "keep_until", postgresql_where=text("reference_count = 0")),
    )

    is_uploaded: Mapped[bool] = mapped_column(default=False)
    reference_count: Mapped[int] = mapped_column(default=0)
    # Applies only while `reference_count` is 0.
    keep_until: Mapped[datetime]
