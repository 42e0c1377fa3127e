from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from shiftbell.approvals.queries import describe_request
from shiftbell.approvals.schemas import ApprovalDecision, ApprovalRequestRead
from shiftbell.time_clock import corrections, decisions, queries, service
from shiftbell.time_clock.models import Punch
from shiftbell.time_clock.schemas import (
    ClockStatus,
    PunchCorrection,
    PunchCreate,
    PunchRead,
)
from shiftbell.venues.access import (
    StaffContext,
    SupervisorContext,
    UnverifiedContext,
)

router = APIRouter(tags=["time_clock"])

PENDING_DESCRIPTION = "Stored, and waiting for a manager"


@router.post(
    "/punches",
    status_code=HTTPStatus.CREATED,
    responses={202: {"model": PunchRead, "description": PENDING_DESCRIPTION}},
)
async def create_punch(
    context: UnverifiedContext, body: PunchCreate, response: Response
) -> PunchRead:
    punch = await service.record_punch(context, body)
    set_review_status_code(response, punch)
    return PunchRead.model_validate(punch)


@router.post(
    "/punch-corrections",
    status_code=HTTPStatus.CREATED,
    responses={202: {"model": list[PunchRead], "description": PENDING_DESCRIPTION}},
)
async def correct_punches(
    context: StaffContext, body: PunchCorrection, response: Response
) -> list[PunchRead]:
    edits = await corrections.correct_punches(context, body)
    set_review_status_code(response, edits[0])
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


def set_review_status_code(response: Response, punch: Punch) -> None:
    if punch.is_pending:
        response.status_code = HTTPStatus.ACCEPTED
