"""Pure calculations on half-open UTC intervals."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple, Protocol
from zoneinfo import ZoneInfo

from shiftbell.core.local_time import get_instant, get_local_date, get_range_bounds, list_dates
from shiftbell.roster.models import TimeOff, Unavailability


class HasInterval(Protocol):
    @property
    def start(self) -> datetime: ...

    @property
    def end(self) -> datetime: ...


class Interval(NamedTuple):
    start: datetime
    end: datetime


def has_overlap(first: HasInterval, second: HasInterval) -> bool:
    """Intervals that only touch do not overlap."""
    return first.start < second.end and second.start < first.end


def build_interval(local_date: date, start_time: time, end_time: time, zone: ZoneInfo) -> Interval:
    """An `end_time` that is not after `start_time` is on the day after `local_date`."""
    end_date = local_date + timedelta(days=1) if end_time <= start_time else local_date
    return Interval(
        get_instant(local_date, start_time, zone), get_instant(end_date, end_time, zone)
    )


def move_interval(interval: HasInterval, day_count: int, zone: ZoneInfo) -> Interval:
    """Move `interval` by `day_count` days, keeping its local times across a clock change."""
    local_start, local_end = interval.start.astimezone(zone), interval.end.astimezone(zone)
    offset = timedelta(days=day_count)
    return Interval(
        get_instant(local_start.date() + offset, local_start.time(), zone),
        get_instant(local_end.date() + offset, local_end.time(), zone),
    )


def has_time_off_overlap(interval: HasInterval, time_off: TimeOff, zone: ZoneInfo) -> bool:
    bounds = get_range_bounds(time_off.start_date, time_off.end_date, zone)
    return has_overlap(interval, Interval(*bounds))


def has_unavailability_overlap(
    interval: HasInterval, period: Unavailability, zone: ZoneInfo
) -> bool:
    # An overnight period may have begun the day before.
    first_date = get_local_date(interval.start, zone) - timedelta(days=1)
    return any(
        has_overlap(interval, build_interval(day, period.start_time, period.end_time, zone))
        for day in list_dates(first_date, get_local_date(interval.end, zone))
        if day.weekday() == period.weekday
    )
