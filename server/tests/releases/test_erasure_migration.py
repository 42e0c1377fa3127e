"""Release 0.1.0 kept correction reasons and decision notes when it removed a member."""

import psycopg

from tests.database import create_temporary_database, migrate_database
from tests.releases.dumps import load_dump

NOTES_QUERY = """
    SELECT edit_reason FROM punches WHERE edit_reason IS NOT NULL
    UNION SELECT edit_reason FROM work_sessions WHERE edit_reason IS NOT NULL
    UNION SELECT decision_note FROM approval_requests
"""


def upgrade_and_fetch_notes(removal_condition):
    with create_temporary_database() as url:
        load_dump(url, "0.1.0")
        with psycopg.connect(url, autocommit=True) as connection:
            connection.execute("UPDATE approval_requests SET decision_note = 'Get well'")
            connection.execute(f"UPDATE members SET removed_at = now() WHERE {removal_condition}")
            migrate_database(url)
            return {note for (note,) in connection.execute(NOTES_QUERY)}


def test_upgrade_erases_the_notes_about_a_removed_member():
    assert upgrade_and_fetch_notes("role = 'staff'") == {"Reason erased", ""}


def test_upgrade_keeps_the_notes_that_a_removed_manager_wrote_about_others():
    notes = upgrade_and_fetch_notes("role = 'manager'")

    assert notes == {"Left at 16:00", "Stayed to close", "Get well"}
