import psycopg
import pytest
from celery import Celery

from shiftbell.core.broker import ReconnectingScheduler, declare_broker_queue, get_broker_url
from tests.database import connect_to_server, create_temporary_database, get_database_name


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


def set_connections_allowed(database_url, *, is_allowed):
    database_name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS {is_allowed}")
        query = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s"
        connection.execute(query, [database_name])


def test_scheduler_sends_again_after_a_broker_outage(settings, database_url):
    broker_url = get_broker_url(settings.model_copy(update={"database_url": database_url}))
    app = Celery(broker=broker_url, set_as_current=False)
    declare_broker_queue(app, database_url)
    scheduler = ReconnectingScheduler(app)
    entry = scheduler.add(name="tick", task="tick", schedule=1)
    set_connections_allowed(database_url, is_allowed=False)
    scheduler.apply_entry(entry, scheduler.producer)
    set_connections_allowed(database_url, is_allowed=True)

    scheduler.apply_entry(entry, scheduler.producer)

    with psycopg.connect(database_url) as connection:
        assert connection.execute("SELECT count(*) FROM kombu_message").fetchone() == (1,)
