"""What Celery needs to run unattended with PostgreSQL as its broker."""

import zlib

import psycopg
from celery import Celery
from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer, Queue
from sqlalchemy import make_url

from shiftbell.core.settings import Settings

DECLARATION_LOCK_KEY = zlib.crc32(b"declare_broker_queue")


def get_broker_url(settings: Settings) -> str:
    if settings.celery_broker_url:
        return settings.celery_broker_url
    url = make_url(settings.database_url).set(drivername="sqla+postgresql+psycopg")
    return url.render_as_string(hide_password=False)


def declare_broker_queue(app: Celery, database_url: str) -> None:
    """Create the transport's tables and queue under a lock.

    The transport creates them on first use, and a worker that loses that race exits.
    """
    with psycopg.connect(database_url) as database, app.connection_for_write() as broker:
        database.execute("SELECT pg_advisory_xact_lock(%s)", [DECLARATION_LOCK_KEY])
        Queue(app.conf.task_default_queue, channel=broker.default_channel).queue_declare()


class ReconnectingScheduler(Scheduler):
    """Sends each entry on a new connection. Beat's own stays closed after a broker outage."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection))
