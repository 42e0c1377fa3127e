import psycopg
from alembic import command

from benchmarks.datasets import DatasetSize, VenueSize, populate_database
from tests.database import build_alembic_config, create_temporary_database

MAKE_LEADING_ITEMS_TEXT = """
    UPDATE checklist_runs SET items = jsonb_set(items, '{0,kind}', '"text"');
    UPDATE checklist_answers AS answer SET number = NULL, text = '214' FROM checklist_runs AS run
    WHERE run.id = answer.run_id AND answer.item_id = (run.items -> 0 ->> 'id')::uuid
"""


def test_upgrade_fills_the_subject_of_stored_runs():
    with create_temporary_database() as url, psycopg.connect(url, autocommit=True) as connection:
        populate_database(url, DatasetSize(VenueSize(member_count=5, item_count=1, day_count=2)))
        command.downgrade(build_alembic_config(url), "0002")
        connection.execute(MAKE_LEADING_ITEMS_TEXT)

        command.upgrade(build_alembic_config(url), "0003")

        subjects = connection.execute("SELECT DISTINCT subject FROM checklist_runs").fetchall()
        assert subjects == [("214",)]
