from zoneinfo import ZoneInfo

from shiftbell.core.formatting import format_day, format_time
from shiftbell.core.local_time import get_local_date
from shiftbell.roster.intervals import HasInterval


def format_shift_time(shift: HasInterval, zone: ZoneInfo) -> str:
    day = format_day(get_local_date(shift.start, zone))
    return f"{day}, {format_time(shift.start, zone)} – {format_time(shift.end, zone)}"
