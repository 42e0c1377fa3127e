"""Conversions between UTC instants and a venue's local dates and times."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_instant(local_date: date, local_time: time, zone: ZoneInfo) -> datetime:
    """Return the UTC instant. A skipped `local_time` moves forward; a repeated one is the first."""
    return datetime.combine(local_date, local_time, zone).astimezone(UTC)


def get_range_bounds(start_date: date, end_date: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval that covers `start_date` to `end_date` inclusive."""
    return (
        get_instant(start_date, time.min, zone),
        get_instant(end_date + timedelta(days=1), time.min, zone),
    )


def get_week_start(local_date: date, week_start_day: int) -> date:
    """Return the first date of the week of `local_date`; `week_start_day` 0 is Monday."""
    return local_date - timedelta(days=(local_date.weekday() - week_start_day) % 7)


def get_week_end(week_start: date) -> date:
    return week_start + timedelta(days=6)


def list_dates(start_date: date, end_date: date) -> list[date]:
    day_count = (end_date - start_date).days + 1
    return [start_date + timedelta(days=offset) for offset in range(day_count)]
