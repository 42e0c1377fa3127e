"""Before 0.4.0, a waste request kept its removed author's note and its photo reference."""

from contextlib import contextmanager

import psycopg
import pytest
from psycopg.types.json import Jsonb

from tests.database import create_temporary_database, migrate_database
from tests.releases.dumps import load_dump

IS_WASTE = "kind = 'waste_above_stock'"


@contextmanager
def connect_to_released_data():
    """The dump has one waste request, by a staff member, and one photo with 2 references."""
    with create_temporary_database() as url:
        load_dump(url, "0.2.0")
        with psycopg.connect(url, autocommit=True) as connection:
            yield url, connection


def update_waste_request(connection, status, **payload):
    connection.execute(
        f"UPDATE approval_requests SET status = %s, payload = payload || %s WHERE {IS_WASTE}",
        [status, Jsonb(payload)],
    )


@pytest.mark.parametrize(("removed_role", "expected_note"), [("staff", ""), ("manager", "Unwell")])
def test_upgrade_erases_the_note_of_a_removed_author_only(removed_role, expected_note):
    with connect_to_released_data() as (url, connection):
        update_waste_request(connection, "declined", note="Unwell")
        connection.execute("UPDATE members SET removed_at = now() WHERE role = %s", [removed_role])

        migrate_database(url)

        query = f"SELECT payload ->> 'note' FROM approval_requests WHERE {IS_WASTE}"
        assert connection.execute(query).fetchall() == [(expected_note,)]


@pytest.mark.parametrize(
    ("status", "expected_reference_count"),
    [("declined", 1), ("withdrawn", 1), ("pending", 2), ("approved", 2)],
)
def test_upgrade_releases_the_photo_of_unrecorded_waste(status, expected_reference_count):
    with connect_to_released_data() as (url, connection):
        (photo_id,) = connection.execute("SELECT id::text FROM photos").fetchone()
        update_waste_request(connection, status, photoId=photo_id)

        migrate_database(url)

        rows = connection.execute("SELECT reference_count FROM photos").fetchall()
        assert rows == [(expected_reference_count,)]
