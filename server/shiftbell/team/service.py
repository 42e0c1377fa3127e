"""Adding and editing members."""

from uuid import UUID

from shiftbell.core.errors import InvalidFieldError
from shiftbell.team.errors import OwnerRoleError
from shiftbell.team.events import publish_member_change
from shiftbell.team.invites import revoke_member_invites
from shiftbell.team.permissions import (
    lock_current_member,
    require_authority,
    require_grantable_role,
)
from shiftbell.team.rate_changes import set_rate
from shiftbell.team.schemas import MemberCreate, MemberUpdate
from shiftbell.venues.context import VenueContext
from shiftbell.venues.departments import validate_department_ids
from shiftbell.venues.models import Member, Role
from shiftbell.venues.pins import set_pin

# A manager may change these on their own membership, since they grant no rights or pay.
SELF_SERVICE_FIELDS = {"pin", "department_ids"}


async def create_member(context: VenueContext, body: MemberCreate) -> Member:
    if existing_member := await context.find_record(Member, body.id):
        return existing_member
    require_grantable_role(context, body.role)
    member = Member(
        id=body.id,
        venue_id=context.venue.id,
        display_name=body.display_name,
        role=body.role,
        department_ids=await validate_department_ids(context, body.department_ids),
        payroll_id=body.payroll_id or None,
        created_at=context.now,
    )
    context.session.add(member)
    await context.session.flush()
    set_pin(context.settings, member, body.pin)
    if body.hourly_rate is not None:
        await set_rate(context, member, hourly_rate=body.hourly_rate, effective_date=context.today)
    publish_member_change(context, context.venue.id)
    return member


async def update_member(context: VenueContext, member_id: UUID, body: MemberUpdate) -> None:
    member = await lock_current_member(context, member_id)
    if member.id != context.member.id or not body.model_fields_set <= SELF_SERVICE_FIELDS:
        require_authority(context, member.role)

    if body.display_name and body.display_name != member.display_name:
        rename_member(member, body.display_name)
    if body.role and body.role is not member.role:
        await change_role(context, member, body.role)
    if body.active is not None and body.active != member.active:
        await set_active(context, member, is_active=body.active)
    if body.department_ids is not None:
        member.department_ids = await validate_department_ids(context, body.department_ids)
    if body.hourly_rate is not None:
        effective_date = body.rate_effective_date or context.today
        await set_rate(context, member, hourly_rate=body.hourly_rate, effective_date=effective_date)
    if "payroll_id" in body.model_fields_set:
        member.payroll_id = body.payroll_id or None
    if "pin" in body.model_fields_set:
        set_pin(context.settings, member, body.pin)
    publish_member_change(context, context.venue.id)


def rename_member(member: Member, display_name: str) -> None:
    if member.user_id:
        raise InvalidFieldError("displayName", "People with an account change their own name.")
    member.display_name = display_name


async def change_role(context: VenueContext, member: Member, role: Role) -> None:
    if member.role is Role.OWNER:
        raise OwnerRoleError
    require_grantable_role(context, role)
    member.role = role
    await revoke_member_invites(context, member.id)


async def set_active(context: VenueContext, member: Member, *, is_active: bool) -> None:
    if member.role is Role.OWNER:
        raise OwnerRoleError("The owner can't be deactivated. Transfer ownership first.")
    member.active = is_active
    member.deactivated_at = None if is_active else context.now
    await revoke_member_invites(context, member.id)
