"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import asyncio
import sys

from asyncpg import PostgresError
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database_if_missing
from dev.seed import seed_database
from dev.settings import DevSettings
from lentur.adapters import Adapters
from lentur.migrations.runner import migrate_database
from lentur.runtime import Runtime
from lentur.settings import Settings, describe_invalid_settings


async def seed_and_check_redis(settings: Settings) -> None:
    runtime = Runtime(settings, Adapters(), is_pooled=False)
    async with runtime.session_factory.begin() as session:
        await seed_database(session)
    try:
        await runtime.redis.ping()
    except RedisError:
        print(
            "Redis at REDIS_URL is unreachable. Bookings work; pushes, mail, live updates and "
            "other background jobs are paused until it is back."
        )
    await runtime.close()


def prepare_database() -> None:
    try:
        settings = DevSettings()
    except ValidationError as error:
        sys.exit(describe_invalid_settings(error))
    try:
        asyncio.run(create_database_if_missing(settings.database_url))
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error).partition("\n")[0] or type(error).__name__
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {cause}")
    migrate_database(settings.database_url)
    asyncio.run(seed_and_check_redis(settings))


if __name__ == "__main__":
    prepare_database()
