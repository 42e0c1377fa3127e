"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic.config import Config
from sqlalchemy import make_url

from shiftbell.core.settings import DatabaseSettings

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/shiftbell"))


def build_database_url(database_name: str) -> str:
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def build_alembic_config(database_url: str) -> Config:
    return Config(
        Path(__file__).parent.parent / "alembic.ini",
        attributes={"settings": DatabaseSettings(database_url=database_url)},
    )


@contextmanager
def create_temporary_database(*, is_durable: bool = False) -> Iterator[str]:
    database_name = f"shiftbell_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        if not is_durable:
            connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
