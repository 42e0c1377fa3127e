from collections.abc import Callable
from datetime import UTC, datetime

TimeProvider = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)
