"""Alembic's environment. It takes the address from its caller or from DATABASE_URL."""

import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, NullPool

from lentur.database import RupiahType, create_engine
from lentur.model_registry import load_metadata
from lentur.settings import DatabaseSettings


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Keep revisions independent of the application's column types."""
    return f"sa.{item.impl!r}" if isinstance(item, RupiahType) else False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
