"""Hands committed effects to Redis."""

import json
import logging
from dataclasses import asdict

from redis import RedisError
from redis.asyncio import Redis

from lentur.after_commit import Effects
from lentur.settings import Settings

logger = logging.getLogger(__name__)


class Dispatcher:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self.redis = redis
        self.live_channel = f"{settings.redis_key_prefix}:live"

    async def dispatch_effects(self, effects: Effects) -> None:
        if not effects.live_events:
            return
        payload = json.dumps([asdict(event) for event in effects.live_events], default=str)
        try:
            await self.redis.publish(self.live_channel, payload)
        except RedisError as error:
            logger.warning("Live events were not published: %s", error)
