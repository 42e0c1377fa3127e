from uuid import UUID

from fastapi import APIRouter, status

from shiftbell.auth.access import SignedInContext
from shiftbell.auth.schemas import UserRead
from shiftbell.team import invites, profile, queries, rate_changes, redemption, service
from shiftbell.team.schemas import (
    InviteBatchCreate,
    InviteCreate,
    InviteRead,
    InviteRedemption,
    MemberCreate,
    MemberRateRead,
    MemberUpdate,
    PinUpdate,
    ProfileUpdate,
    TeamMemberRead,
)
from shiftbell.venues.access import ManagerContext, PersonalDeviceContext, StaffContext
from shiftbell.venues.models import Member
from shiftbell.venues.schemas import MembershipRead

router = APIRouter(tags=["team"])


@router.get("/members", response_model_exclude_unset=True)
async def list_members(context: StaffContext) -> list[TeamMemberRead]:
    """Deactivated members are included; removed ones are not."""
    return await queries.list_members(context)


@router.get("/members/{member_id}", response_model_exclude_unset=True)
async def get_member(context: StaffContext, member_id: UUID) -> TeamMemberRead:
    return await queries.get_member(context, member_id)


@router.post("/members", status_code=status.HTTP_201_CREATED)
async def create_member(context: ManagerContext, body: MemberCreate) -> TeamMemberRead:
    member = await service.create_member(context, body)
    return await queries.get_member(context, member.id)


@router.patch("/members/{member_id}")
async def update_member(
    context: ManagerContext, member_id: UUID, body: MemberUpdate
) -> TeamMemberRead:
    await service.update_member(context, member_id, body)
    return await queries.get_member(context, member_id)


@router.get("/members/{member_id}/rates")
async def list_member_rates(context: ManagerContext, member_id: UUID) -> list[MemberRateRead]:
    rates = await rate_changes.list_rates(context, await context.get_record(Member, member_id))
    return [MemberRateRead.model_validate(rate) for rate in rates]


@router.delete("/members/{member_id}/rates/{rate_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_member_rate(context: ManagerContext, member_id: UUID, rate_id: UUID) -> None:
    await rate_changes.delete_rate(context, member_id, rate_id)


@router.post("/members/{member_id}/invite", status_code=status.HTTP_201_CREATED)
async def create_member_invite(context: ManagerContext, member_id: UUID) -> InviteRead:
    return InviteRead.model_validate(await invites.create_member_invite(context, member_id))


@router.get("/invites")
async def list_invites(context: ManagerContext) -> list[InviteRead]:
    open_invites = await invites.list_open_invites(context)
    return [InviteRead.model_validate(invite) for invite in open_invites]


@router.post("/invites", status_code=status.HTTP_201_CREATED)
async def create_invite(context: ManagerContext, body: InviteCreate) -> InviteRead:
    [invite] = await invites.create_invites(context, body, count=1)
    return InviteRead.model_validate(invite)


@router.post("/invites/batch", status_code=status.HTTP_201_CREATED)
async def create_invites(context: ManagerContext, body: InviteBatchCreate) -> list[InviteRead]:
    new_invites = await invites.create_invites(context, body, count=body.count)
    return [InviteRead.model_validate(invite) for invite in new_invites]


@router.post("/invites/redeem")
async def redeem_invite(context: SignedInContext, body: InviteRedemption) -> MembershipRead:
    return await redemption.redeem_invite(context, body.code)


@router.delete("/invites/{invite_id}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_invite(context: ManagerContext, invite_id: UUID) -> None:
    await invites.revoke_invite(context, invite_id)


@router.patch("/me")
async def update_profile(context: SignedInContext, body: ProfileUpdate) -> UserRead:
    await profile.rename_user(context, body.display_name)
    return UserRead.model_validate(context.user)


@router.put("/me/pin", status_code=status.HTTP_204_NO_CONTENT)
async def update_own_pin(context: PersonalDeviceContext, body: PinUpdate) -> None:
    profile.set_own_pin(context, body.pin)
