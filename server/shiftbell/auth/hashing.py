"""Hashes of secrets. Password hashing is slow by design, so it runs off the event loop."""

import asyncio
import hmac

from passlib.hash import bcrypt_sha256

from shiftbell.core.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Return an HMAC of `value`, which a copy of the database alone cannot be searched for."""
    return hmac.new(settings.secret_key.encode(), value.encode(), "sha256").hexdigest()


async def hash_password(settings: Settings, password: str) -> str:
    # Plain bcrypt ignores everything after 72 bytes.
    hasher = bcrypt_sha256.using(rounds=settings.password_hash_rounds)
    return await asyncio.to_thread(hasher.hash, password)


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # The same work as a real check, so the response time does not reveal an unknown address.
        await hash_password(settings, password)
        return False
    return await asyncio.to_thread(bcrypt_sha256.verify, password, password_hash)
