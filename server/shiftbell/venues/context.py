from dataclasses import dataclass
from datetime import date
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from shiftbell.core.context import Context
from shiftbell.core.errors import ApiError, ForbiddenError, NotFoundError
from shiftbell.core.events import Topic, publish_event
from shiftbell.core.local_time import get_local_date
from shiftbell.core.models import VenueRecord
from shiftbell.venues.errors import NotAMemberError
from shiftbell.venues.models import Member, Role, Venue

RecordT = TypeVar("RecordT", bound=VenueRecord)


async def lock_venue(context: Context, venue_id: UUID) -> None:
    """Lock and reload the venue, or raise NotAMemberError if it was deleted concurrently."""
    venue = await context.session.get(
        Venue, venue_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if venue is None:
        raise NotAMemberError


@dataclass(frozen=True, kw_only=True)
class VenueContext(Context):
    """A unit of work done by `member` in `venue`."""

    venue: Venue
    member: Member
    # Set when the member acts on a kiosk, under their PIN.
    kiosk_id: UUID | None = None
    # True when a manager sends a write that was left on that kiosk.
    is_kiosk_retired: bool = False
    # Why the caller may not act as `member`. Only `PunchContext` lets this reach a route.
    access_error: ApiError | None = None

    @property
    def role(self) -> Role:
        """The role in force. Check this, never `member.role`: a PIN grants staff rights only."""
        return Role.STAFF if self.kiosk_id else self.member.role

    @property
    def is_manager(self) -> bool:
        return self.role.is_at_least(Role.MANAGER)

    @property
    def is_supervisor_or_above(self) -> bool:
        return self.role.is_at_least(Role.SUPERVISOR)

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.venue.zone)

    def can_supervise(self, *department_ids: UUID) -> bool:
        """Return True for a manager, and for a supervisor of any of `department_ids`."""
        if self.role is Role.SUPERVISOR:
            return not set(department_ids).isdisjoint(self.member.department_ids)
        return self.is_manager

    def require_supervision(self, *department_ids: UUID) -> None:
        if not self.can_supervise(*department_ids):
            raise ForbiddenError("You can only do that for your own departments.")

    def publish_event(self, *topics: Topic) -> None:
        publish_event(self.session, self.venue.id, *topics)

    async def lock_venue(self) -> None:
        """Reload `venue` and lock it until the commit, to check a venue-wide rule.

        A transaction that locks several members takes this lock first, to prevent a deadlock.
        """
        await lock_venue(self, self.venue.id)

    async def find_record(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        """Return this venue's record, or None."""
        record = await self.session.get(model, record_id)
        return record if record and record.venue_id == self.venue.id else None

    async def get_record(
        self, model: type[RecordT], record_id: UUID, *, lock: bool = False
    ) -> RecordT:
        """Return this venue's record, or raise NotFoundError. `lock` holds it until the commit."""
        statement = select(model).where(model.id == record_id, model.venue_id == self.venue.id)
        if lock:
            # FOR NO KEY UPDATE does not block inserts of rows that refer to this one.
            statement = statement.with_for_update(key_share=True)
            statement = statement.execution_options(populate_existing=True)
        record = await self.session.scalar(statement)
        if record is None:
            raise NotFoundError
        return record

    async def get_records(self, model: type[RecordT], record_ids: set[UUID]) -> dict[UUID, RecordT]:
        """Return this venue's records by id, or raise NotFoundError if any id is missing."""
        records = await self.session.scalars(
            select(model).where(model.id.in_(record_ids), model.venue_id == self.venue.id)
        )
        records_by_id = {record.id: record for record in records}
        if len(records_by_id) != len(record_ids):
            raise NotFoundError
        return records_by_id


def build_venue_context(
    context: Context,
    *,
    venue: Venue,
    member: Member,
    kiosk_id: UUID | None = None,
    access_error: ApiError | None = None,
) -> VenueContext:
    """Act as `member` in the transaction of `context`. The fields of a subclass are not copied."""
    return VenueContext(
        session=context.session,
        now=context.now,
        settings=context.settings,
        venue=venue,
        member=member,
        kiosk_id=kiosk_id,
        access_error=access_error,
    )
