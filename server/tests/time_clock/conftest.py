import pytest

from tests.time_clock.helpers import TimeClockDriver


@pytest.fixture
def driver(venue, clock):
    return TimeClockDriver(venue, clock)
