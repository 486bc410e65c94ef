"""Creating, emptying and dropping development and test databases."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from pydantic import PostgresDsn
from redis import Redis, RedisError
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.settings import DevSettings
from lentur.database import create_engine
from lentur.migrations.runner import migrate_database
from lentur.model_registry import load_metadata
from lentur.runtime import Runtime
from lentur.tokens import generate_id


def replace_database_name(database_url: PostgresDsn, database_name: str) -> PostgresDsn:
    url = make_url(str(database_url)).set(database=database_name)
    return PostgresDsn(url.render_as_string(hide_password=False))


def create_maintenance_engine(database_url: PostgresDsn) -> AsyncEngine:
    maintenance_url = replace_database_name(database_url, "postgres")
    return create_engine(maintenance_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")


def get_database_name(database_url: PostgresDsn) -> str:
    return make_url(str(database_url)).database or ""


async def create_database_if_missing(database_url: PostgresDsn) -> None:
    name = get_database_name(database_url)
    async with create_maintenance_engine(database_url).connect() as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(lookup, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.execute(text(f"CREATE DATABASE {quoted_name}"))


async def drop_database(database_url: PostgresDsn) -> None:
    async with create_maintenance_engine(database_url).connect() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def delete_redis_keys(redis_url: str, pattern: str) -> None:
    with Redis.from_url(redis_url) as redis:
        if keys := redis.keys(pattern):
            redis.delete(*keys)


@contextmanager
def open_temporary_database(purpose: str) -> Iterator[PostgresDsn]:
    """Provide a migrated, uniquely named database on the server that DATABASE_URL names.

    Its name also serves as a Redis key prefix: those keys are deleted with it.
    """
    name = f"lentur_{purpose}_{generate_id()}"
    database_url = replace_database_name(DevSettings().database_url, name)
    asyncio.run(create_database_if_missing(database_url))
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
        with suppress(RedisError):
            delete_redis_keys(str(DevSettings().redis_url), f"{name}:*")


async def delete_all_data(runtime: Runtime) -> None:
    """Empty every table, the rate limits and the record of sent pushes and mail."""
    async with runtime.engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            await connection.execute(table.delete())
    settings = runtime.settings
    for namespace in ("limits", "dev"):
        delete_redis_keys(str(settings.redis_url), f"{settings.redis_key_prefix}:{namespace}*")
