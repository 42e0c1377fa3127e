from datetime import timedelta

from sqlalchemy import select

from shiftbell.core.context import Context
from shiftbell.core.periodic_tasks import PeriodicTask
from shiftbell.notifications.models import NotificationKind
from shiftbell.notifications.service import notify_members
from shiftbell.roster.formatting import format_shift_time
from shiftbell.roster.models import Shift, ShiftStatus
from shiftbell.venues.models import Member, Venue

REMINDER_LEAD_TIME = timedelta(hours=1)


async def send_shift_reminders(context: Context) -> None:
    rows = await context.session.execute(
        select(Shift, Member.id, Venue)
        .join(Member, Member.id == Shift.member_id)
        .join(Venue, Venue.id == Shift.venue_id)
        .where(
            Shift.reminded_at.is_(None),
            Shift.status == ShiftStatus.PUBLISHED,
            Shift.start > context.now,
            Shift.start <= context.now + REMINDER_LEAD_TIME,
        )
        # A shift that another run or an edit holds is left for the next run.
        .with_for_update(of=Shift, key_share=True, skip_locked=True)
    )
    for shift, member_id, venue in rows.all():
        shift.reminded_at = context.now
        await notify_members(
            context,
            member_ids=[member_id],
            kind=NotificationKind.SHIFT_REMINDER,
            title="Your shift starts soon",
            body=format_shift_time(shift, venue.zone),
            path=f"/shifts/{shift.id}",
        )


TASKS = [PeriodicTask(send_shift_reminders, timedelta(minutes=1))]
