"""Kiosk PINs. Four digits resist no offline search, so the hash is keyed with the server secret."""

import hmac
from datetime import timedelta

from shiftbell.auth.hashing import compute_keyed_hash
from shiftbell.core.context import Context
from shiftbell.core.errors import ForbiddenError
from shiftbell.core.events import Topic, publish_event
from shiftbell.core.settings import Settings
from shiftbell.venues.errors import PinLockedError, PinNotSetError, WrongPinError
from shiftbell.venues.models import Member

MAX_PIN_FAILURES = 5
PIN_LOCK_DURATION = timedelta(minutes=15)


def hash_pin(settings: Settings, member: Member, pin: str) -> str:
    return compute_keyed_hash(settings, f"pin:{member.id}:{pin}")


def set_pin(settings: Settings, member: Member, pin: str | None) -> None:
    pin_hash = None if pin is None else hash_pin(settings, member, pin)
    # A repeated `pin`, as in a retry, must keep `replaced_pin_hash`.
    if pin_hash != member.pin_hash:
        member.replaced_pin_hash = None if pin is None else member.pin_hash
        member.pin_hash = pin_hash
    member.pin_failure_count = 0
    member.pin_locked_until = None


def check_pin(context: Context, member: Member, pin: str) -> ForbiddenError | None:
    """Count the attempt on the locked row `member`, and return the refusal if there is one."""
    if member.pin_hash is None:
        return PinNotSetError()
    if member.is_pin_locked(context.now):
        return PinLockedError()
    attempt_hash = hash_pin(context.settings, member, pin)
    if hmac.compare_digest(member.pin_hash, attempt_hash):
        member.pin_failure_count = 0
        return None
    # A kiosk's open session and queued entries still send the replaced PIN. Counting those
    # requests would lock the new PIN.
    if hmac.compare_digest(member.replaced_pin_hash or "", attempt_hash):
        return WrongPinError()

    member.pin_failure_count += 1
    if member.pin_failure_count < MAX_PIN_FAILURES:
        return WrongPinError()
    member.pin_failure_count = 0
    member.pin_locked_until = context.now + PIN_LOCK_DURATION
    publish_event(context.session, member.venue_id, Topic.TEAM)
    return PinLockedError()
