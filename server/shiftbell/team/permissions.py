"""Who may change whom. Routes have already required the manager role."""

from uuid import UUID

from shiftbell.core.errors import ForbiddenError, NotFoundError
from shiftbell.team.errors import OwnerRoleError
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member, Role


def can_manage_role(context: VenueContext, role: Role) -> bool:
    return context.role is Role.OWNER or not role.is_at_least(Role.MANAGER)


def require_authority(context: VenueContext, role: Role) -> None:
    """Raise unless the caller may change a member, or an invite, that has `role`."""
    if not can_manage_role(context, role):
        raise ForbiddenError("Only the owner can add or change a manager.")


def require_grantable_role(context: VenueContext, role: Role) -> None:
    require_authority(context, role)
    if role is Role.OWNER:
        raise OwnerRoleError


async def lock_current_member(context: VenueContext, member_id: UUID) -> Member:
    """Lock and return the member, or raise NotFoundError if they have been removed.

    Punches and timesheets outlive a removal, so their writers take the same row lock with
    `context.get_record(Member, member_id, lock=True)`.
    """
    member = await context.get_record(Member, member_id, lock=True)
    if member.removed_at:
        raise NotFoundError
    return member
