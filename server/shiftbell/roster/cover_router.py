from uuid import UUID

from fastapi import APIRouter, status

from shiftbell.approvals.queries import describe_request
from shiftbell.approvals.schemas import ApprovalDecision, ApprovalRequestRead
from shiftbell.roster import claims, cover_queries, offers
from shiftbell.roster.schemas import ShiftClaimRead, ShiftCover, ShiftOfferCreate
from shiftbell.venues.access import StaffContext, SupervisorContext

router = APIRouter()


@router.get("/roster/cover")
async def list_shift_cover(context: StaffContext) -> list[ShiftCover]:
    return await cover_queries.list_shift_cover(context)


@router.post("/shifts/{shift_id}/offer", status_code=status.HTTP_204_NO_CONTENT)
async def offer_shift(context: StaffContext, shift_id: UUID, body: ShiftOfferCreate) -> None:
    await offers.offer_shift(context, shift_id, body.swap_shift_id)


@router.delete("/shifts/{shift_id}/offer", status_code=status.HTTP_204_NO_CONTENT)
async def end_shift_offer(context: StaffContext, shift_id: UUID) -> None:
    await offers.end_offer(context, shift_id)


@router.post("/shifts/{shift_id}/claim", status_code=status.HTTP_202_ACCEPTED)
async def claim_shift(context: StaffContext, shift_id: UUID) -> ShiftClaimRead:
    claim = await claims.claim_shift(context, shift_id)
    return ShiftClaimRead(request_id=claim.id, review_status=claim.status)


@router.delete("/shifts/{shift_id}/claim", status_code=status.HTTP_204_NO_CONTENT)
async def withdraw_shift_claim(context: StaffContext, shift_id: UUID) -> None:
    await claims.withdraw_claim(context, shift_id)


@router.post("/roster-requests/{request_id}/decision")
async def decide_roster_request(
    context: SupervisorContext, request_id: UUID, body: ApprovalDecision
) -> ApprovalRequestRead:
    request = await claims.decide_roster_request(context, request_id, body)
    return await describe_request(context, request)
