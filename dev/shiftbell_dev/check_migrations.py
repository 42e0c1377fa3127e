"""Fails if the migrations, applied to a temporary database, differ from the models."""

import os
from uuid import uuid4

from alembic import command

from shiftbell.core.settings import DatabaseSettings
from shiftbell_dev.databases import (
    build_alembic_config,
    create_missing_database,
    drop_database,
    migrate_database,
    replace_database_name,
)


def main() -> None:
    database_name = f"shiftbell_check_{uuid4().hex}"
    database_url = replace_database_name(os.environ["DATABASE_URL"], database_name)
    settings = DatabaseSettings(database_url=database_url)
    create_missing_database(database_url)
    try:
        migrate_database(settings)
        command.check(build_alembic_config(settings))
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    main()
