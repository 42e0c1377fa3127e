from uuid import UUID, uuid4

from sqlalchemy import select

from shiftbell.auth.access import UserContext
from shiftbell.auth.errors import InvalidCredentialsError, WrongPasswordError
from shiftbell.auth.models import Kiosk
from shiftbell.auth.passwords import log_in
from shiftbell.auth.schemas import LoginRequest
from shiftbell.auth.sessions import revoke_current_session
from shiftbell.auth.tokens import TokenKind, encode_token
from shiftbell.core.events import Topic
from shiftbell.kiosk.access import KioskContext
from shiftbell.kiosk.errors import ManagerRequiredError
from shiftbell.kiosk.schemas import KioskEnrolment, KioskExit, KioskRead
from shiftbell.time_clock.decisions import approve_early_clock_in
from shiftbell.venues.context import VenueContext, build_venue_context
from shiftbell.venues.models import Member, Role
from shiftbell.venues.service import build_membership


async def enrol_kiosk(
    context: VenueContext, user_context: UserContext, name: str
) -> KioskEnrolment:
    """Exchange the caller's session for a kiosk token, so the device keeps no manager rights."""
    kiosk = Kiosk(id=uuid4(), venue_id=context.venue.id, name=name, created_at=context.now)
    context.session.add(kiosk)
    await revoke_current_session(user_context)
    context.publish_event(Topic.KIOSK)
    return KioskEnrolment(
        token=encode_token(context.settings, TokenKind.KIOSK, kiosk.id),
        kiosk=KioskRead.model_validate(kiosk),
    )


async def revoke_kiosk(context: VenueContext, kiosk_id: UUID) -> None:
    kiosk = await context.get_record(Kiosk, kiosk_id)
    kiosk.revoked_at = kiosk.revoked_at or context.now
    context.publish_event(Topic.KIOSK)


async def exit_kiosk(context: KioskContext, body: LoginRequest) -> KioskExit:
    """Exchange the kiosk token for the session of a manager of its venue."""
    try:
        auth_session = await log_in(context, body)
    except InvalidCredentialsError as error:
        # A 401 would tell the device that its kiosk token has been revoked.
        raise WrongPasswordError("That email and password don't match.") from error

    member = await context.session.scalar(
        select(Member).where(
            Member.venue_id == context.venue.id,
            Member.user_id == auth_session.user.id,
            Member.active,
        )
    )
    if member is None or not member.role.is_at_least(Role.MANAGER):
        raise ManagerRequiredError

    manager_context = build_venue_context(context, venue=context.venue, member=member)
    await revoke_kiosk(manager_context, context.kiosk_id)
    return KioskExit(
        token=auth_session.token,
        user=auth_session.user,
        membership=build_membership(context.venue, member),
    )


async def override_early_clock_in(context: VenueContext, punch_id: UUID) -> None:
    """The one action for which a PIN counts as its holder's own role instead of staff."""
    if not context.member.role.is_at_least(Role.MANAGER):
        raise ManagerRequiredError
    await approve_early_clock_in(context, punch_id=punch_id, manager=context.member)
