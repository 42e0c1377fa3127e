import psycopg
import pytest
from alembic import command

from benchmarks.datasets import DatasetSize, VenueSize, populate_database
from tests.database import build_alembic_config, create_temporary_database

SMALL_VENUE = DatasetSize(VenueSize(member_count=5, item_count=5, day_count=7))


@pytest.fixture
def seeded_url():
    """A database migrated from empty, then filled with a venue and a week of its history."""
    with create_temporary_database() as database_url:
        populate_database(database_url, SMALL_VENUE)
        yield database_url


def count_punches(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute("SELECT count(*) FROM punches").fetchone()[0]


def test_upgrading_a_current_database_keeps_its_data(seeded_url):
    command.upgrade(build_alembic_config(seeded_url), "head")

    assert count_punches(seeded_url) == 100


def test_seeded_database_downgrades_to_empty_and_upgrades_again(seeded_url):
    config = build_alembic_config(seeded_url)

    command.downgrade(config, "base")
    command.upgrade(config, "head")

    assert count_punches(seeded_url) == 0
