"""Hashes of secrets. Password hashing is slow by design, so it runs off the event loop."""

import hmac

from anyio import to_thread
from passlib.context import CryptContext

from shiftbell.core.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Return an HMAC of `value`, which a copy of the database alone cannot be searched for."""
    return hmac.new(settings.secret_key.encode(), value.encode(), "sha256").hexdigest()


def create_crypt_context(settings: Settings) -> CryptContext:
    # Plain bcrypt ignores everything after 72 bytes.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=settings.password_hash_rounds)


async def hash_password(settings: Settings, password: str) -> str:
    return await to_thread.run_sync(create_crypt_context(settings).hash, password)


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # The same work as a real check, so the response time does not reveal an unknown address.
        await hash_password(settings, password)
        return False
    return await to_thread.run_sync(create_crypt_context(settings).verify, password, password_hash)
