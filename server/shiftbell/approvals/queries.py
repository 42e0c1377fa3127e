"""Reading approval requests, as the caller may see them."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, or_, select

from shiftbell.approvals.models import (
    OTHER_SUMMARY_KEY,
    ApprovalKind,
    ApprovalRequest,
    ReviewStatus,
)
from shiftbell.approvals.schemas import ApprovalRequestRead
from shiftbell.approvals.service import can_decide
from shiftbell.core.models import inline_value
from shiftbell.core.pagination import Page, fetch_page
from shiftbell.notifications.inbox import NAME_PLACEHOLDER
from shiftbell.venues.context import VenueContext
from shiftbell.venues.members import get_member_names

PENDING_REQUESTS_STATEMENT = (
    select(ApprovalRequest)
    .where(
        ApprovalRequest.venue_id == bindparam("venue_id"),
        ApprovalRequest.status == inline_value(ReviewStatus.PENDING),
    )
    .order_by(ApprovalRequest.created_at)
)


def select_visible_requests(context: VenueContext) -> Select[ApprovalRequest]:
    statement = select(ApprovalRequest).where(ApprovalRequest.venue_id == context.venue.id)
    if context.is_manager:
        return statement
    is_own_request = or_(
        ApprovalRequest.member_id == context.member.id,
        ApprovalRequest.other_member_id == context.member.id,
    )
    if not context.is_supervisor_or_above:
        return statement.where(is_own_request)
    is_supervised = ApprovalRequest.department_id.in_(context.member.department_ids)
    return statement.where(or_(is_own_request, is_supervised))


async def list_pending_requests(context: VenueContext) -> list[ApprovalRequestRead]:
    requests = await context.session.scalars(
        select_visible_requests(context)
        .where(ApprovalRequest.status == ReviewStatus.PENDING)
        .order_by(ApprovalRequest.created_at)
    )
    return await describe_requests(context, requests.all())


async def list_decidable_requests(context: VenueContext) -> list[ApprovalRequestRead]:
    parameters = {"venue_id": context.venue.id}
    requests = await context.session.scalars(PENDING_REQUESTS_STATEMENT, parameters)
    return await describe_requests(
        context, [request for request in requests if can_decide(context, request)]
    )


async def list_closed_requests(
    context: VenueContext, cursor: str | None
) -> Page[ApprovalRequestRead]:
    requests, next_cursor = await fetch_page(
        context.session,
        select_visible_requests(context).where(ApprovalRequest.status != ReviewStatus.PENDING),
        time_column=ApprovalRequest.created_at,
        cursor=cursor,
    )
    return Page(items=await describe_requests(context, requests), next_cursor=next_cursor)


def get_summary(context: VenueContext, request: ApprovalRequest, names: Mapping[UUID, str]) -> str:
    if request.other_member_id is None:
        return request.summary
    if request.other_member_id == context.member.id and OTHER_SUMMARY_KEY in request.payload:
        return str(request.payload[OTHER_SUMMARY_KEY])
    return request.summary.replace(NAME_PLACEHOLDER, names[request.other_member_id])


def can_read_reply(context: VenueContext, request: ApprovalRequest) -> bool:
    """The reply to a claim is for its claimant, not for the member who offered the shift."""
    is_offering_member = (
        request.kind is ApprovalKind.SHIFT_CLAIM and request.other_member_id == context.member.id
    )
    return context.is_manager or not is_offering_member


async def describe_request(context: VenueContext, request: ApprovalRequest) -> ApprovalRequestRead:
    (description,) = await describe_requests(context, [request])
    return description


async def describe_requests(
    context: VenueContext, requests: Sequence[ApprovalRequest]
) -> list[ApprovalRequestRead]:
    if not requests:
        return []
    names = await get_member_names(context, context.venue.id)
    return [
        ApprovalRequestRead(
            id=request.id,
            kind=request.kind,
            status=request.status,
            member_id=request.member_id,
            member_name=names[request.member_id],
            subject_id=request.subject_id,
            work_date=request.work_date,
            summary=get_summary(context, request, names),
            note=request.note,
            created_at=request.created_at,
            decided_at=request.decided_at,
            decided_by_name=names[request.decided_by] if request.decided_by else None,
            decision_note=request.decision_note if can_read_reply(context, request) else "",
            can_decide=request.status is ReviewStatus.PENDING and can_decide(context, request),
        )
        for request in requests
    ]
