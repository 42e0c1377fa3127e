"""The Celery app. Every task is periodic and idempotent, so a lost message loses no work."""

import asyncio
import logging

from celery import Celery
from celery.signals import beat_init, setup_logging, worker_init

from shiftbell.auth.tasks import TASKS as AUTH_TASKS
from shiftbell.checklists.tasks import TASKS as CHECKLISTS_TASKS
from shiftbell.core.broker import ReconnectingScheduler, declare_broker_queue, get_broker_url
from shiftbell.core.context import Context
from shiftbell.core.database import create_engine, is_transient_error, open_transaction
from shiftbell.core.json_logging import configure_logging
from shiftbell.core.models import load_metadata
from shiftbell.core.periodic_tasks import TASKS as CORE_TASKS
from shiftbell.core.periodic_tasks import PeriodicTask
from shiftbell.core.settings import Settings, load_settings
from shiftbell.core.time_provider import get_system_time
from shiftbell.notifications.tasks import TASKS as NOTIFICATIONS_TASKS
from shiftbell.photos.tasks import TASKS as PHOTOS_TASKS
from shiftbell.roster.tasks import TASKS as ROSTER_TASKS

logger = logging.getLogger(__name__)

TASKS_BY_NAME = {
    task.function.__name__: task
    for task in (
        *CORE_TASKS,
        *AUTH_TASKS,
        *CHECKLISTS_TASKS,
        *NOTIFICATIONS_TASKS,
        *PHOTOS_TASKS,
        *ROSTER_TASKS,
    )
}


async def run_in_transaction(task: PeriodicTask) -> None:
    # A connection belongs to the event loop that opened it, so each run has its own engine.
    engine = create_engine(settings)
    try:
        async with open_transaction(engine) as session:
            await task.function(Context(session=session, now=get_system_time(), settings=settings))
    finally:
        await engine.dispose()


load_metadata()
settings = load_settings(Settings)
app = Celery("shiftbell", broker=get_broker_url(settings))
app.conf.update(
    beat_scheduler=ReconnectingScheduler,
    broker_connection_max_retries=None,
    task_ignore_result=True,
    worker_cancel_long_running_tasks_on_connection_loss=True,
)


@setup_logging.connect
def configure_worker_logging(**signal_arguments: object) -> None:
    configure_logging(settings.log_level)


@worker_init.connect
@beat_init.connect
def prepare_broker(**signal_arguments: object) -> None:
    if not settings.celery_broker_url:
        declare_broker_queue(app, settings.database_url)


@app.task
def run_periodic_task(task_name: str) -> None:
    try:
        asyncio.run(run_in_transaction(TASKS_BY_NAME[task_name]))
    except Exception as error:
        # Celery would log the exception's message, which can hold a row's values.
        if is_transient_error(error):
            logger.warning("Database unavailable in task %s: %s", task_name, type(error).__name__)
        else:
            logger.exception("Task %s failed", task_name)


app.conf.beat_schedule = {
    task_name: {
        "task": run_periodic_task.name,
        "args": (task_name,),
        "schedule": task.interval,
        # Runs that pile up while the worker is down are discarded; the next one does their work.
        "options": {"expires": max(task.interval.total_seconds(), 30)},
    }
    for task_name, task in TASKS_BY_NAME.items()
}
