"""The dependencies of routes that only a kiosk may call."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from shiftbell.auth.access import BearerCredentials, get_token_claims
from shiftbell.auth.tokens import TokenKind
from shiftbell.core.context import Context, PublicContext
from shiftbell.kiosk.errors import NotAKioskError
from shiftbell.venues.access import StaffContext, get_kiosk_venue
from shiftbell.venues.context import VenueContext, lock_venue
from shiftbell.venues.models import Venue


@dataclass(frozen=True, kw_only=True)
class KioskContext(Context):
    """A unit of work done by a kiosk itself, before any member has entered a PIN."""

    venue: Venue
    kiosk_id: UUID


async def resolve_kiosk_context(
    context: PublicContext, credentials: BearerCredentials
) -> KioskContext:
    claims = get_token_claims(context, credentials)
    if claims.kind is not TokenKind.KIOSK:
        raise NotAKioskError
    venue = await get_kiosk_venue(context, claims.record_id)
    return KioskContext(**vars(context), venue=venue, kiosk_id=claims.record_id)


async def require_pin(context: StaffContext) -> VenueContext:
    if context.kiosk_id is None:
        raise NotAKioskError
    return context


KioskTokenContext = Annotated[KioskContext, Depends(resolve_kiosk_context)]
PinContext = Annotated[VenueContext, Depends(require_pin)]


async def lock_kiosk_venue(context: KioskTokenContext) -> None:
    """A route that locks a second member runs this before `PinContext` locks the first."""
    await lock_venue(context, context.venue.id)
