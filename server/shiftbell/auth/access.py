"""The dependency for routes that need an account but no venue."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from shiftbell.auth.errors import SharedDeviceError
from shiftbell.auth.models import AuthSession, User
from shiftbell.auth.tokens import TokenClaims, TokenKind, decode_token
from shiftbell.core.context import Context, PublicContext
from shiftbell.core.errors import UnauthenticatedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True, kw_only=True)
class UserContext(Context):
    user: User
    auth_session_id: UUID


def get_token_claims(context: Context, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise UnauthenticatedError
    return decode_token(context.settings, credentials.credentials)


async def resolve_user_context(
    context: PublicContext, credentials: BearerCredentials
) -> UserContext:
    claims = get_token_claims(context, credentials)
    if claims.kind is not TokenKind.SESSION:
        raise SharedDeviceError
    user = await context.session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == claims.record_id)
    )
    if user is None:
        raise UnauthenticatedError
    return UserContext(**vars(context), user=user, auth_session_id=claims.record_id)


SignedInContext = Annotated[UserContext, Depends(resolve_user_context)]
