"""The connections and adapters that one process shares."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from redis.asyncio import Redis
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from lentur.adapters import Adapters
from lentur.after_commit import get_effects
from lentur.database import create_engine
from lentur.dispatcher import Dispatcher
from lentur.rate_limits import RateLimiter
from lentur.settings import Settings

POOL_TIMEOUT_SECONDS = 10


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters, *, is_pooled: bool = True) -> None:
        """With `is_pooled=False`, a worker or command holds no database connection while idle."""
        self.settings = settings
        self.adapters = adapters
        self.engine = (
            create_engine(
                settings.database_url,
                pool_size=settings.database_pool_size,
                max_overflow=0,
                pool_timeout=POOL_TIMEOUT_SECONDS,
            )
            if is_pooled
            else create_engine(settings.database_url, poolclass=NullPool)
        )
        # For a single read, which needs no BEGIN and COMMIT round trips. It shares the pool.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.redis: Redis = Redis.from_url(
            str(settings.redis_url),
            socket_timeout=settings.redis_timeout_seconds,
            socket_connect_timeout=settings.redis_timeout_seconds,
        )
        self.dispatcher = Dispatcher(settings, self.redis)
        self.rate_limiter = RateLimiter(settings)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Run one transaction outside a request, then dispatch its effects."""
        async with self.session_factory.begin() as session:
            yield session
        await self.dispatcher.dispatch_effects(get_effects(session))

    async def close(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()
