"""A seeded database that screenshot runs copy, rebuilt only when its sources change."""

import asyncio
import hashlib
from datetime import datetime
from pathlib import Path

from psycopg import sql

from shiftbell.core.settings import Settings
from shiftbell_dev.demo.seed import seed_missing_demo
from tests.database import (
    SERVER_DIRECTORY,
    connect_to_server,
    create_missing_database,
    drop_database,
    migrate_database,
    replace_database_name,
)

SOURCE_DIRECTORIES = (
    SERVER_DIRECTORY / "shiftbell",
    SERVER_DIRECTORY / "migrations",
    Path(__file__).parent,
)
# Each checkout has its own template, so checkouts can share a PostgreSQL server.
TEMPLATE_NAME = f"shiftbell_demo_{hashlib.sha256(bytes(SERVER_DIRECTORY)).hexdigest()[:8]}"


def compute_source_digest(settings: Settings, now: datetime) -> str:
    digest = hashlib.sha256(f"{now.isoformat()} {settings.secret_key}".encode())
    for directory in SOURCE_DIRECTORIES:
        for path in sorted(directory.rglob("*")):
            if path.is_file() and path.suffix != ".pyc":
                digest.update(path.read_bytes())
    return digest.hexdigest()


def create_demo_database(settings: Settings, now: datetime) -> None:
    """Create `settings.database_url` as a copy of the demo hotel seeded at the time `now`."""
    source_digest = compute_source_digest(settings, now)
    with connect_to_server(settings.database_url) as connection:
        # Parallel workers wait here while one of them builds the template.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [TEMPLATE_NAME])
        stored_row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [TEMPLATE_NAME],
        ).fetchone()
        if stored_row != (source_digest,) or not settings.photo_directory.exists():
            build_template(settings, now)
            statement = sql.SQL("COMMENT ON DATABASE {} IS {}")
            connection.execute(statement.format(sql.Identifier(TEMPLATE_NAME), source_digest))
        create_missing_database(settings.database_url, template_name=TEMPLATE_NAME)


def build_template(settings: Settings, now: datetime) -> None:
    template_url = replace_database_name(settings.database_url, TEMPLATE_NAME)
    template_settings = settings.model_copy(update={"database_url": template_url})
    settings.photo_directory.mkdir(parents=True, exist_ok=True)
    drop_database(template_url)
    create_missing_database(template_url)
    migrate_database(template_url)
    asyncio.run(seed_missing_demo(template_settings, now))
