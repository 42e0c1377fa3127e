import secrets
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import hypothesis
import pytest
from sqlalchemy import event, text

from shiftbell.core.context import Context
from shiftbell.core.database import create_engine, open_transaction
from shiftbell.core.models import load_metadata
from shiftbell.core.settings import Settings
from shiftbell.main import create_app
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Member, Venue
from tests.database import create_temporary_database, migrate_database
from tests.factories import ApiClient, SettableClock, VenueFixture
from tests.time_clock.helpers import TimeClockDriver

TABLES = load_metadata().sorted_tables

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield Settings(
            database_url=database_url,
            database_pool_size=5,
            secret_key=secrets.token_hex(32),
            password_hash_rounds=4,
            photo_directory=tmp_path_factory.mktemp("photos"),
            log_level="WARNING",
            # Tests that send start their own stand-ins; nothing listens on port 0.
            smtp_host="127.0.0.1",
            smtp_port=0,
            expo_push_url="http://127.0.0.1:0",
        )


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock():
    return SettableClock()


@pytest.fixture
async def app(shared_app, clock):
    """The app on an empty database, reading the time from `clock`."""
    shared_app.state.time_provider = clock
    tables = reversed(TABLES)
    statements = "".join(f'DELETE FROM "{table.name}";' for table in tables)
    async with shared_app.state.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {statements} END $$"))
    return shared_app


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
async def venue(app):
    return await VenueFixture.create(app)


@pytest.fixture
async def other_venue(app):
    return await VenueFixture.create(app, name="Other Hotel")


@pytest.fixture
def driver(venue, clock):
    return TimeClockDriver(venue, clock)


@pytest.fixture
def open_context(app, clock):
    """`async with open_context() as context` runs a task or reads rows in one transaction."""

    @asynccontextmanager
    async def open_task_context(**setting_overrides):
        settings = app.state.settings.model_copy(update=setting_overrides)
        async with open_transaction(app.state.engine) as session:
            yield Context(session=session, now=clock.now, settings=settings)

    return open_task_context


@pytest.fixture
def open_member_context(open_context):
    """`async with open_member_context(venue.staff) as context` calls services as that member."""

    @asynccontextmanager
    async def open_venue_context(client):
        async with open_context() as context:
            member = await context.session.get_one(Member, UUID(client.member_id))
            venue = await context.session.get_one(Venue, member.venue_id)
            yield VenueContext(**vars(context), venue=venue, member=member)

    return open_venue_context


@pytest.fixture
def record_queries(app):
    """`with record_queries() as queries` collects the SQL statements run inside the block."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(statement, **details):
            statements.append(statement)

        engine = app.state.engine.sync_engine
        event.listen(engine, "before_cursor_execute", append_statement, named=True)
        yield statements
        event.remove(engine, "before_cursor_execute", append_statement)

    return record_statements


@pytest.fixture
def disconnect_database(app):
    """After `disconnect_database()`, the app's connection attempts are refused."""
    working_engine = app.state.engine
    settings = app.state.settings.model_copy(update={"database_url": "postgresql://127.0.0.1:0/x"})
    yield lambda: setattr(app.state, "engine", create_engine(settings))
    app.state.engine = working_engine
