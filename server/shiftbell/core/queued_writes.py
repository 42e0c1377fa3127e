"""Writes that a device stores in its queue and may send late or more than once."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Mapped

from shiftbell.core.schemas import ApiModel, Instant

CLOCK_ERROR_TOLERANCE = timedelta(seconds=60)
LATE_SYNC_THRESHOLD = timedelta(minutes=5)


class QueuedWrite(ApiModel):
    """`id` makes a retry idempotent. `device_at` and `sent_at` are read from the device's clock."""

    id: UUID
    device_at: Instant
    sent_at: Instant | None = None
    device_id: UUID | None = None

    def get_effective_at(self, at: datetime, *, not_before: datetime | None = None) -> datetime:
        return compute_effective_at(
            device_at=self.device_at, sent_at=self.sent_at, at=at, not_before=not_before
        )


class QueuedWriteColumns:
    """`at` is the server's time of receipt. Calculations use `effective_at`."""

    at: Mapped[datetime]
    device_at: Mapped[datetime]
    effective_at: Mapped[datetime]
    device_id: Mapped[UUID | None]

    @property
    def is_synced_late(self) -> bool:
        return is_synced_late(effective_at=self.effective_at, at=self.at)


def compute_effective_at(
    *,
    device_at: datetime,
    sent_at: datetime | None,
    at: datetime,
    not_before: datetime | None = None,
) -> datetime:
    """Return `device_at` corrected by the device's clock error, never later than `at`.

    `not_before` is the effective time of the same device's previous entry. The measured error
    varies with network latency, and this bound keeps that from reordering the entries.
    """
    clock_error = at - sent_at if sent_at else timedelta(0)
    effective_at = (
        device_at + clock_error if abs(clock_error) > CLOCK_ERROR_TOLERANCE else device_at
    )
    return min(max(effective_at, not_before or effective_at), at)


def is_synced_late(*, effective_at: datetime, at: datetime) -> bool:
    return at - effective_at > LATE_SYNC_THRESHOLD
