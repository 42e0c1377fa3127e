import asyncio

from alembic import context
from sqlalchemy import Connection

from shiftbell.core.database import create_engine
from shiftbell.core.models import load_metadata
from shiftbell.core.settings import DatabaseSettings, load_settings


def is_own_object(name: str | None, object_type: str, parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL transport creates."""
    return not (object_type == "table" and name and name.startswith("kombu_"))


def apply_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), include_name=is_own_object)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
    engine = create_engine(settings)
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
