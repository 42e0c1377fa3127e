"""The one place where a request's session, membership and role are checked.

A route declares its minimum role through the type of its `context` parameter.
"""

from collections.abc import Awaitable, Callable
from dataclasses import replace
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import and_, bindparam, select

from shiftbell.auth.access import BearerCredentials, get_token_claims
from shiftbell.auth.models import AuthSession, Kiosk
from shiftbell.auth.tokens import TokenKind
from shiftbell.core.context import Context, PublicContext
from shiftbell.core.errors import ForbiddenError, InvalidFieldError, UnauthenticatedError
from shiftbell.venues.context import VenueContext
from shiftbell.venues.errors import MemberDeactivatedError, NotAMemberError
from shiftbell.venues.models import Member, Role, Venue
from shiftbell.venues.pins import check_pin

# Every request runs this statement, so it is built once.
MEMBERSHIP_STATEMENT = (
    select(Member, Venue)
    .select_from(AuthSession)
    .outerjoin(
        Member,
        and_(Member.user_id == AuthSession.user_id, Member.venue_id == bindparam("venue_id")),
    )
    .outerjoin(Venue, Venue.id == Member.venue_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


async def resolve_session_member(
    context: Context, *, auth_session_id: UUID, venue_id: UUID
) -> VenueContext:
    parameters = {"auth_session_id": auth_session_id, "venue_id": venue_id}
    row = (await context.session.execute(MEMBERSHIP_STATEMENT, parameters)).first()
    if row is None:
        raise UnauthenticatedError
    member, venue = row
    if member is None:
        raise NotAMemberError
    access_error = None if member.active else MemberDeactivatedError()
    return VenueContext(**vars(context), venue=venue, member=member, access_error=access_error)


async def get_kiosk_venue(context: Context, kiosk_id: UUID) -> Venue:
    venue = await context.session.scalar(
        select(Venue).join(Kiosk).where(Kiosk.id == kiosk_id, Kiosk.revoked_at.is_(None))
    )
    if venue is None:
        raise UnauthenticatedError
    return venue


async def resolve_kiosk_member(
    context: Context, request: Request, venue: Venue, kiosk_id: UUID
) -> VenueContext:
    pin = request.headers.get("X-Member-Pin")
    if pin is None:
        raise ForbiddenError("Choose your name and enter your PIN first.")
    # The lock keeps parallel guesses from sharing one failure count.
    member = await context.session.scalar(
        select(Member)
        .where(Member.id == parse_id_header(request, "X-Member-Id"), Member.venue_id == venue.id)
        .with_for_update(key_share=True)
    )
    if member is None:
        raise NotAMemberError
    access_error = check_pin(context, member, pin)
    if access_error is None and not member.active:
        access_error = MemberDeactivatedError()
    return VenueContext(
        **vars(context), venue=venue, member=member, kiosk_id=kiosk_id, access_error=access_error
    )


async def resolve_retired_kiosk_member(
    context: Context, request: Request, sender: VenueContext
) -> VenueContext:
    """Resolve a write left on a kiosk. A manager's session replaces the kiosk's revoked token."""
    if sender.access_error or not sender.is_manager:
        raise ForbiddenError
    kiosk = await sender.get_record(Kiosk, parse_id_header(request, "X-Kiosk-Id"))
    member_context = await resolve_kiosk_member(context, request, sender.venue, kiosk.id)
    return replace(member_context, is_kiosk_retired=True)


def parse_id_header(request: Request, header_name: str) -> UUID:
    try:
        return UUID(request.headers.get(header_name, ""))
    except ValueError as error:
        raise InvalidFieldError(header_name, f"{header_name} must be a UUID.") from error


async def resolve_venue_context(
    request: Request, context: PublicContext, credentials: BearerCredentials
) -> VenueContext:
    claims = get_token_claims(context, credentials)
    if claims.kind is TokenKind.KIOSK:
        venue = await get_kiosk_venue(context, claims.record_id)
        return await resolve_kiosk_member(context, request, venue, claims.record_id)
    venue_id = parse_id_header(request, "X-Venue-Id")
    venue_context = await resolve_session_member(
        context, auth_session_id=claims.record_id, venue_id=venue_id
    )
    if "X-Kiosk-Id" in request.headers:
        return await resolve_retired_kiosk_member(context, request, venue_context)
    return venue_context


# For punches only: one made before a deactivation, or under a wrong PIN, may still go to review.
# The route must handle `context.access_error` itself.
UnverifiedContext = Annotated[VenueContext, Depends(resolve_venue_context)]


def require_role(minimum_role: Role) -> Callable[[VenueContext], Awaitable[VenueContext]]:
    async def check_role(context: UnverifiedContext) -> VenueContext:
        if context.access_error:
            raise context.access_error
        if not context.role.is_at_least(minimum_role):
            raise ForbiddenError
        return context

    return check_role


StaffContext = Annotated[VenueContext, Depends(require_role(Role.STAFF))]
SupervisorContext = Annotated[VenueContext, Depends(require_role(Role.SUPERVISOR))]
ManagerContext = Annotated[VenueContext, Depends(require_role(Role.MANAGER))]
OwnerContext = Annotated[VenueContext, Depends(require_role(Role.OWNER))]
