"""The frozen data of each release that changed the schema."""

from pathlib import Path

import psycopg

from tests.database import migrate_database

REVISIONS_BY_RELEASE = {"0.1.0": "0002", "0.2.0": "0004", "0.4.0": "0005", "0.5.0": "0006"}


def get_data_directory(release):
    return Path(__file__).with_name(release)


def load_dump(database_url, release):
    """Migrate an empty database to the revision of `release`, and insert that release's rows."""
    migrate_database(database_url, REVISIONS_BY_RELEASE[release])
    with psycopg.connect(database_url) as connection:
        connection.execute((get_data_directory(release) / "data.sql").read_bytes())
