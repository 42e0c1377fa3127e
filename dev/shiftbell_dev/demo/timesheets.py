"""Every week before the last is approved."""

from datetime import time, timedelta

from shiftbell.timesheets.queries import list_timesheets
from shiftbell.timesheets.schemas import ReviewedTotals, TimesheetApproval
from shiftbell.timesheets.service import approve_timesheets
from shiftbell_dev.demo.hotel import HISTORY_WEEK_COUNT, DemoHotel
from shiftbell_dev.demo.people import MANAGER


async def seed_timesheets(hotel: DemoHotel) -> None:
    for week_index in range(HISTORY_WEEK_COUNT - 1):
        week_start = hotel.history_start_date + timedelta(weeks=week_index)
        approved_at = hotel.get_instant(week_start + timedelta(days=8), time(10))
        context = hotel.create_context(hotel.get_member(MANAGER), approved_at)
        totals = [
            ReviewedTotals(member_id=timesheet.member_id, hours=timesheet.hours)
            for timesheet in await list_timesheets(context, week_start)
        ]
        await approve_timesheets(
            context, TimesheetApproval(week_start=week_start, timesheets=totals)
        )
