"""Dates and times as they appear in notifications, requests and refusals."""

from datetime import date
from zoneinfo import ZoneInfo

from shiftbell.roster.intervals import HasInterval


def format_day(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b}"


def format_day_range(start_date: date, end_date: date) -> str:
    if start_date == end_date:
        return format_day(start_date)
    return f"{format_day(start_date)} – {format_day(end_date)}"


def format_shift_time(shift: HasInterval, zone: ZoneInfo) -> str:
    start, end = shift.start.astimezone(zone), shift.end.astimezone(zone)
    return f"{format_day(start.date())}, {start:%H:%M}–{end:%H:%M}"
