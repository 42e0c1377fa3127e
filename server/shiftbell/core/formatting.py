"""Dates and times as users read them in notifications, requests, refusals and exports."""

from datetime import date, datetime
from zoneinfo import ZoneInfo


def format_day(local_date: date) -> str:
    return f"{local_date:%a} {local_date.day} {local_date:%b}"


def format_day_range(start_date: date, end_date: date) -> str:
    if start_date == end_date:
        return format_day(start_date)
    return f"{format_day(start_date)} – {format_day(end_date)}"


def format_time(instant: datetime, zone: ZoneInfo) -> str:
    return f"{instant.astimezone(zone):%H:%M}"
