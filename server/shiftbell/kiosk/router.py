from uuid import UUID

from fastapi import APIRouter, Depends, status

from shiftbell.auth.access import SignedInContext
from shiftbell.auth.schemas import LoginRequest
from shiftbell.kiosk import queries, service
from shiftbell.kiosk.access import KioskTokenContext, PinContext, lock_kiosk_venue
from shiftbell.kiosk.schemas import (
    KioskCreate,
    KioskEnrolment,
    KioskExit,
    KioskOverride,
    KioskRead,
    KioskStatus,
)
from shiftbell.venues.access import ManagerContext
from shiftbell.venues.schemas import MemberRead

router = APIRouter(tags=["kiosk"])


@router.get("/kiosks")
async def list_kiosks(context: ManagerContext) -> list[KioskRead]:
    return [KioskRead.model_validate(kiosk) for kiosk in await queries.list_kiosks(context)]


@router.post("/kiosks", status_code=status.HTTP_201_CREATED)
async def enrol_kiosk(
    context: ManagerContext, user_context: SignedInContext, body: KioskCreate
) -> KioskEnrolment:
    return await service.enrol_kiosk(context, user_context, body.name)


@router.delete("/kiosks/{kiosk_id}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_kiosk(context: ManagerContext, kiosk_id: UUID) -> None:
    await service.revoke_kiosk(context, kiosk_id)


@router.get("/kiosk")
async def get_kiosk_status(context: KioskTokenContext) -> KioskStatus:
    return await queries.get_kiosk_status(context)


@router.post("/kiosk/pin-check")
async def verify_kiosk_pin(context: PinContext) -> MemberRead:
    """Verify the `X-Member-Id` and `X-Member-Pin` headers."""
    return MemberRead.model_validate(context.member)


@router.post(
    "/kiosk/overrides",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(lock_kiosk_venue)],
)
async def override_early_clock_in(context: PinContext, body: KioskOverride) -> None:
    """Approve an early clock-in. The member and PIN headers are the manager's."""
    await service.override_early_clock_in(context, body.punch_id)


@router.post("/kiosk/exit")
async def exit_kiosk(context: KioskTokenContext, body: LoginRequest) -> KioskExit:
    return await service.exit_kiosk(context, body)
