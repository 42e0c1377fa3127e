from dataclasses import dataclass
from uuid import UUID

from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import list_department_member_ids


@dataclass(frozen=True)
class Scope:
    """The work that the caller oversees: all of it for a manager, some for a supervisor."""

    context: VenueContext
    # The members of a supervisor's departments. Empty for a manager.
    member_ids: frozenset[UUID]

    def includes_work(self, member_id: UUID, department_id: UUID | None) -> bool:
        """`department_id` is that of the shift, or None for unscheduled work."""
        if department_id:
            return self.context.can_supervise(department_id)
        return self.includes_member(member_id)

    def includes_member(self, member_id: UUID) -> bool:
        return self.context.is_manager or member_id in self.member_ids


async def load_scope(context: VenueContext) -> Scope:
    if context.is_manager:
        return Scope(context, frozenset())
    member_ids = await list_department_member_ids(
        context, context.venue.id, *context.member.department_ids
    )
    return Scope(context, frozenset(member_ids))
