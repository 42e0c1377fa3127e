from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from shiftbell.checklists.generation import IS_GENERATION_DUE, generate_runs
from shiftbell.checklists.models import ChecklistRun, ChecklistTemplate
from shiftbell.checklists.notifications import notify_overdue
from shiftbell.core.context import Context
from shiftbell.core.events import Topic, publish_event
from shiftbell.core.local_time import ONE_DAY, get_local_date
from shiftbell.core.periodic_tasks import PeriodicTask
from shiftbell.venues.models import Venue

# After an outage, runs overdue for longer than this go to the history without a notification.
MAX_NOTIFICATION_DELAY = timedelta(hours=12)


async def generate_due_runs(context: Context) -> None:
    """Generate runs for each venue whose local midnight has passed since its last generation."""
    for timezone in await context.session.scalars(select(Venue.timezone).distinct()):
        tomorrow = get_local_date(context.now, ZoneInfo(timezone)) + ONE_DAY
        venue_ids = select(ChecklistTemplate.venue_id).where(IS_GENERATION_DUE)
        statement = select(Venue).where(Venue.timezone == timezone, Venue.id.in_(venue_ids))
        for venue in await context.session.scalars(statement, {"tomorrow": tomorrow}):
            await generate_runs(context, venue)


async def notify_overdue_runs(context: Context) -> None:
    runs = await context.session.scalars(
        select(ChecklistRun)
        .where(
            ChecklistRun.completed_at.is_(None),
            ~ChecklistRun.is_overdue_notified,
            ChecklistRun.due_at <= context.now,
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    for run in runs:
        run.is_overdue_notified = True
        publish_event(context.session, run.venue_id, Topic.CHECKLISTS)
        if context.now - run.due_at <= MAX_NOTIFICATION_DELAY:
            await notify_overdue(context, run)


TASKS = [
    PeriodicTask(generate_due_runs, timedelta(minutes=1)),
    PeriodicTask(notify_overdue_runs, timedelta(seconds=20)),
]
