"""Migrations from an empty database. `tests/releases` upgrades the data of past releases."""

import psycopg
import pytest
from alembic import command

from tests.database import build_alembic_config, create_temporary_database, migrate_database


@pytest.fixture
def migrated_url():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield database_url


def test_migrations_create_the_schema_of_the_models(migrated_url):
    command.check(build_alembic_config(migrated_url))


def test_downgrade_to_base_drops_every_table(migrated_url):
    command.downgrade(build_alembic_config(migrated_url), "base")

    with psycopg.connect(migrated_url) as connection:
        query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        assert connection.execute(query).fetchall() == [("alembic_version",)]


def test_schema_upgrades_again_after_a_downgrade(migrated_url):
    config = build_alembic_config(migrated_url)

    command.downgrade(config, "base")
    migrate_database(migrated_url)

    command.check(config)
