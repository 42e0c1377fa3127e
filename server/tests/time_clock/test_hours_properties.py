from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from itertools import accumulate
from uuid import uuid4
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from shiftbell.time_clock.models import Punch, PunchSource, PunchType
from shiftbell.time_clock.schemas import PunchCreate
from shiftbell.time_clock.shift_matching import get_work_date
from shiftbell.time_clock.work_sessions import derive_work_sessions

# Lord Howe changes by 30 minutes, and Santiago at midnight.
CLOCK_CHANGES = [
    ("Europe/London", datetime(2027, 3, 28, 1, tzinfo=UTC)),
    ("Europe/London", datetime(2027, 10, 31, 1, tzinfo=UTC)),
    ("America/New_York", datetime(2027, 3, 14, 7, tzinfo=UTC)),
    ("America/Santiago", datetime(2027, 4, 4, 3, tzinfo=UTC)),
    ("Australia/Lord_Howe", datetime(2027, 10, 2, 15, 30, tzinfo=UTC)),
]
SESSION_TYPES = [PunchType.IN, PunchType.BREAK_START, PunchType.BREAK_END, PunchType.OUT]

clock_changes = st.sampled_from(CLOCK_CHANGES)
lead_seconds = st.integers(0, 15 * 3600)
# Work, break, work.
interval_seconds = st.lists(st.integers(0, 5 * 3600), min_size=3, max_size=3)


def build_session_punches(zone, start, intervals):
    """Return punches as a device in `zone` sends them: local times with their offsets."""
    punches = []
    for punch_type, seconds in zip(SESSION_TYPES, accumulate([0, *intervals]), strict=True):
        local_time = (start + timedelta(seconds=seconds)).astimezone(zone).isoformat()
        instant = PunchCreate(id=uuid4(), type=punch_type, device_at=local_time).device_at
        punch = Punch(
            id=uuid4(), type=punch_type, source=PunchSource.SELF, at=instant, effective_at=instant
        )
        punch.work_date = get_work_date(punch, punches, zone)
        punches.append(punch)
    return punches


@given(clock_changes, lead_seconds, interval_seconds)
def test_hours_are_elapsed_time_across_a_clock_change(clock_change, lead, intervals):
    zone_name, changed_at = clock_change
    start = changed_at - timedelta(seconds=lead)

    (session,) = derive_work_sessions(build_session_punches(ZoneInfo(zone_name), start, intervals))

    rounding_error = Fraction(session.hours) - Fraction(intervals[0] + intervals[2], 3600)
    assert -Fraction(1, 200) < rounding_error <= Fraction(1, 200)
    assert session.hours == session.hours.quantize(Decimal("0.01"))


@given(clock_changes, lead_seconds, interval_seconds)
def test_every_punch_belongs_to_the_local_date_of_its_clock_in(clock_change, lead, intervals):
    zone_name, changed_at = clock_change
    zone, start = ZoneInfo(zone_name), changed_at - timedelta(seconds=lead)

    punches = build_session_punches(zone, start, intervals)

    expected_date = date.fromisoformat(start.astimezone(zone).isoformat()[:10])
    assert {punch.work_date for punch in punches} == {expected_date}


@given(st.lists(st.integers(1, 5 * 3600), min_size=3, max_size=3), st.permutations(range(4)))
def test_order_of_arrival_does_not_change_the_session(intervals, arrival_order):
    punches = build_session_punches(UTC, datetime(2027, 1, 12, tzinfo=UTC), intervals)

    shuffled_punches = [punches[index] for index in arrival_order]

    assert derive_work_sessions(shuffled_punches) == derive_work_sessions(punches)
