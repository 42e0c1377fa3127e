"""Creates, migrates and drops databases, for the tests, the benchmarks and the dev tooling."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from shiftbell.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/shiftbell"


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL must end with a database name, such as /shiftbell")
    return database_name


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the PostgreSQL server that hosts `database_url`."""
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=10)


def execute_database_statement(
    database_url: str, statement: str, *arguments: sql.Composable
) -> None:
    """Execute `statement`, formatted with the name of the database and then `arguments`."""
    database_name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL(statement).format(database_name, *arguments))


def create_missing_database(database_url: str, *, template_name: str = "template1") -> None:
    with connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        row = connection.execute(query, [get_database_name(database_url)]).fetchone()
    if row is None:
        execute_database_statement(
            database_url, "CREATE DATABASE {} TEMPLATE {}", sql.Identifier(template_name)
        )


def drop_database(database_url: str) -> None:
    execute_database_statement(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


@contextmanager
def create_temporary_database(*, is_durable: bool = False) -> Iterator[str]:
    """Yield the URL of an empty database on the PostgreSQL server that DATABASE_URL names."""
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    database_url = replace_database_name(server_url, f"shiftbell_test_{uuid4().hex}")
    create_missing_database(database_url)
    try:
        if not is_durable:
            execute_database_statement(
                database_url, "ALTER DATABASE {} SET synchronous_commit = off"
            )
        yield database_url
    finally:
        drop_database(database_url)


def build_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)
