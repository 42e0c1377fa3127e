"""When a template is due. Pure functions."""

from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from shiftbell.checklists.models import ChecklistTemplate, ScheduleKind
from shiftbell.core.local_time import get_instant, list_dates


@dataclass(frozen=True)
class Occurrence:
    template: ChecklistTemplate
    date: date
    due_time: time | None
    due_at: datetime


def is_due_on(template: ChecklistTemplate, local_date: date) -> bool:
    match template.schedule_kind:
        case ScheduleKind.DAILY:
            return True
        case ScheduleKind.WEEKLY:
            return local_date.weekday() in template.schedule_days
        case ScheduleKind.ONCE:
            return local_date == template.schedule_date
        case ScheduleKind.ON_DEMAND:
            return False


def list_occurrences(
    template: ChecklistTemplate, start_date: date, end_date: date, zone: ZoneInfo
) -> list[Occurrence]:
    """Return the occurrences from `start_date` to `end_date` inclusive, in order."""
    return [
        Occurrence(template, local_date, due_time, get_instant(local_date, due_time, zone))
        for local_date in list_dates(start_date, end_date)
        if template.active and is_due_on(template, local_date)
        for due_time in template.due_times
    ]
