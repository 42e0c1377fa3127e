"""The one place where a request's session, membership and role are checked.

A route declares its minimum role through the type of its `context` parameter.
"""

from collections.abc import Awaitable, Callable
from dataclasses import replace
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import bindparam, select

from shiftbell.auth.access import BearerCredentials, get_token_claims
from shiftbell.auth.errors import SharedDeviceError
from shiftbell.auth.models import AuthSession, Kiosk
from shiftbell.auth.tokens import TokenClaims, TokenKind
from shiftbell.core.context import Context, PublicContext
from shiftbell.core.errors import ForbiddenError, InvalidFieldError, UnauthenticatedError
from shiftbell.venues.context import VenueContext, build_venue_context
from shiftbell.venues.errors import MemberDeactivatedError, NotAMemberError
from shiftbell.venues.models import Member, Role, Venue
from shiftbell.venues.pins import check_pin

# Every request runs this statement, so it is built once.
MEMBERSHIP_STATEMENT = (
    select(Member, Venue)
    .join(Venue)
    .join(AuthSession, AuthSession.user_id == Member.user_id)
    .where(AuthSession.id == bindparam("auth_session_id"), Venue.id == bindparam("venue_id"))
)
LOCKING_MEMBERSHIP_STATEMENT = MEMBERSHIP_STATEMENT.with_for_update(key_share=True, of=Member)


async def resolve_session_member(
    context: Context, *, auth_session_id: UUID, venue_id: UUID, lock: bool = False
) -> VenueContext:
    statement = LOCKING_MEMBERSHIP_STATEMENT if lock else MEMBERSHIP_STATEMENT
    parameters = {"auth_session_id": auth_session_id, "venue_id": venue_id}
    row = (await context.session.execute(statement, parameters)).first()
    if row is None:
        is_signed_in = await context.session.get(AuthSession, auth_session_id) is not None
        raise NotAMemberError if is_signed_in else UnauthenticatedError
    member, venue = row
    access_error = None if member.active else MemberDeactivatedError()
    return build_venue_context(context, venue=venue, member=member, access_error=access_error)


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
    return build_venue_context(
        context, venue=venue, member=member, kiosk_id=kiosk_id, access_error=access_error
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
    request: Request, context: Context, claims: TokenClaims, *, lock: bool = False
) -> VenueContext:
    """`lock` holds the member's row until the commit. A kiosk member's row is always locked."""
    if claims.kind is TokenKind.KIOSK:
        venue = await get_kiosk_venue(context, claims.record_id)
        return await resolve_kiosk_member(context, request, venue, claims.record_id)
    is_from_retired_kiosk = "X-Kiosk-Id" in request.headers
    venue_context = await resolve_session_member(
        context,
        auth_session_id=claims.record_id,
        venue_id=parse_id_header(request, "X-Venue-Id"),
        lock=lock and not is_from_retired_kiosk,
    )
    if is_from_retired_kiosk:
        return await resolve_retired_kiosk_member(context, request, venue_context)
    return venue_context


async def resolve_punch_context(
    request: Request, context: PublicContext, credentials: BearerCredentials
) -> VenueContext:
    claims = get_token_claims(context, credentials)
    return await resolve_venue_context(request, context, claims, lock=True)


# Holds the member's lock. A punch made before a deactivation, or under a wrong PIN, may still go
# to review, so the route must handle `context.access_error` itself.
PunchContext = Annotated[VenueContext, Depends(resolve_punch_context)]


def require_role(minimum_role: Role) -> Callable[..., Awaitable[VenueContext]]:
    async def check_role(
        request: Request, context: PublicContext, credentials: BearerCredentials
    ) -> VenueContext:
        claims = get_token_claims(context, credentials)
        venue_context = await resolve_venue_context(request, context, claims)
        if venue_context.access_error:
            raise venue_context.access_error
        if not venue_context.role.is_at_least(minimum_role):
            raise ForbiddenError
        return venue_context

    return check_role


StaffContext = Annotated[VenueContext, Depends(require_role(Role.STAFF))]
SupervisorContext = Annotated[VenueContext, Depends(require_role(Role.SUPERVISOR))]
ManagerContext = Annotated[VenueContext, Depends(require_role(Role.MANAGER))]
OwnerContext = Annotated[VenueContext, Depends(require_role(Role.OWNER))]


async def require_personal_device(context: StaffContext) -> VenueContext:
    if context.kiosk_id:
        raise SharedDeviceError
    return context


# A member of any role in their own session. A kiosk PIN is refused.
PersonalDeviceContext = Annotated[VenueContext, Depends(require_personal_device)]
