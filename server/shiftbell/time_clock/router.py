from uuid import UUID

from fastapi import APIRouter, Response, status

from shiftbell.approvals.queries import describe_request
from shiftbell.approvals.responses import describe_pending_response, set_pending_status_code
from shiftbell.approvals.schemas import ApprovalDecision, ApprovalRequestRead
from shiftbell.time_clock import corrections, decisions, queries, service
from shiftbell.time_clock.schemas import (
    ClockStatus,
    PunchCorrection,
    PunchCreate,
    PunchRead,
)
from shiftbell.venues.access import (
    PunchContext,
    StaffContext,
    SupervisorContext,
)

router = APIRouter(tags=["time_clock"])


@router.post(
    "/punches",
    status_code=status.HTTP_201_CREATED,
    responses=describe_pending_response(PunchRead),
)
async def create_punch(context: PunchContext, body: PunchCreate, response: Response) -> PunchRead:
    punch = await service.record_punch(context, body)
    set_pending_status_code(response, punch.review_status)
    return PunchRead.model_validate(punch)


@router.post(
    "/punch-corrections",
    status_code=status.HTTP_201_CREATED,
    responses=describe_pending_response(list[PunchRead]),
)
async def correct_punches(
    context: StaffContext, body: PunchCorrection, response: Response
) -> list[PunchRead]:
    edits = await corrections.correct_punches(context, body)
    set_pending_status_code(response, edits[0].review_status)
    return [PunchRead.model_validate(edit) for edit in edits]


@router.post("/punch-requests/{request_id}/decision")
async def decide_punch_request(
    context: SupervisorContext, request_id: UUID, body: ApprovalDecision
) -> ApprovalRequestRead:
    request = await decisions.decide_punch_request(context, request_id, body)
    return await describe_request(context, request)


@router.get("/clock")
async def get_clock_status(context: StaffContext) -> ClockStatus:
    return await queries.get_clock_status(context)
