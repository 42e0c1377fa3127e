from zoneinfo import ZoneInfo

from shiftbell.core.formatting import format_day, format_time
from shiftbell.core.local_time import get_local_date
from shiftbell.roster.intervals import HasInterval
from shiftbell.roster.models import Shift


def format_shift_time(shift: HasInterval, zone: ZoneInfo) -> str:
    day = format_day(get_local_date(shift.start, zone))
    return f"{day}, {format_time(shift.start, zone)} – {format_time(shift.end, zone)}"


def build_claim_summary(shift: Shift, swap_shift: Shift | None, zone: ZoneInfo) -> str:
    shift_time = format_shift_time(shift, zone)
    if swap_shift:
        swap_time = format_shift_time(swap_shift, zone)
        return f"Take {shift_time} from {{name}}, who takes {swap_time}"
    if shift.member_id:
        return f"Take {shift_time} from {{name}}"
    return f"Take the open shift on {shift_time}"


def build_offer_summary(shift: Shift, swap_shift: Shift | None, zone: ZoneInfo) -> str:
    """Return the counterpart of `build_claim_summary`, addressed to the member of `shift`."""
    shift_time = format_shift_time(shift, zone)
    if swap_shift:
        return f"Your {shift_time} for their {format_shift_time(swap_shift, zone)}"
    return f"Cover for your {shift_time}"
