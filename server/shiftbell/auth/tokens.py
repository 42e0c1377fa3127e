"""Bearer tokens: signed references to an `AuthSession` or `Kiosk` row, which decides validity."""

from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

import jwt

from shiftbell.core.errors import UnauthenticatedError
from shiftbell.core.settings import Settings

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    SESSION = "session"
    KIOSK = "kiosk"


@dataclass(frozen=True)
class TokenClaims:
    kind: TokenKind
    record_id: UUID


def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, ALGORITHM)


def encode_token(settings: Settings, kind: TokenKind, record_id: UUID) -> str:
    return jwt.encode(
        {"kind": kind, "sub": str(record_id)}, load_signing_key(settings.secret_key), ALGORITHM
    )


def decode_token(settings: Settings, token: str) -> TokenClaims:
    return verify_signature(settings.secret_key, token)


# The claims never expire, so the result depends on the arguments alone.
@lru_cache(maxsize=4096)
def verify_signature(secret_key: str, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return TokenClaims(TokenKind(claims["kind"]), UUID(claims["sub"]))
