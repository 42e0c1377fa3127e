from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from shiftbell.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"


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


def create_missing_database(database_url: str, *, template_name: str = "template1") -> None:
    database_name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
            connection.execute(
                statement.format(sql.Identifier(database_name), sql.Identifier(template_name))
            )


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def build_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


def migrate_database(settings: DatabaseSettings) -> None:
    command.upgrade(build_alembic_config(settings), "head")
