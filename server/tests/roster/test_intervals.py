from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from shiftbell.roster.intervals import build_interval

LONDON = ZoneInfo("Europe/London")


def test_local_time_that_does_not_exist_moves_forward():
    interval = build_interval(date(2027, 3, 28), time(1, 30), time(9), LONDON)

    assert interval.start.astimezone(LONDON).time() == time(2, 30)


def test_local_time_that_occurs_twice_takes_the_first():
    interval = build_interval(date(2027, 10, 31), time(1, 30), time(9), LONDON)

    assert interval.start == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)
