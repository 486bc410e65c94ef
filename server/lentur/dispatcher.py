"""Hands committed effects to Redis."""

import asyncio
import logging

from pydantic import TypeAdapter
from redis.asyncio import Redis

from lentur.after_commit import Effects, LiveEvent
from lentur.job_queue import BROKER_ERRORS, JobQueue
from lentur.settings import Settings

logger = logging.getLogger(__name__)

LIVE_EVENTS = TypeAdapter(set[LiveEvent])


class Dispatcher:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self.redis = redis
        self.job_queue = JobQueue(settings, redis)
        self.live_channel = f"{settings.redis_key_prefix}:live"
        self.pending_effects = Effects()
        self.lock = asyncio.Lock()
        self.is_redis_down = False

    async def dispatch_effects(self, effects: Effects) -> None:
        """Effects that arrive during a dispatch are merged and sent together after it."""
        if effects == Effects():
            return
        self.pending_effects.live_events |= effects.live_events
        self.pending_effects.job_calls |= effects.job_calls
        async with self.lock:
            batch, self.pending_effects = self.pending_effects, Effects()
            if batch != Effects():
                await self.send_batch(batch)

    async def send_batch(self, batch: Effects) -> None:
        try:
            if batch.live_events:
                payload = LIVE_EVENTS.dump_json(batch.live_events)
                await self.redis.publish(self.live_channel, payload)
            await self.job_queue.enqueue_calls(batch.job_calls)
        except BROKER_ERRORS as error:
            if not self.is_redis_down:
                logger.warning("Redis is down; jobs and live updates are paused: %s", error)
            self.is_redis_down = True
        else:
            self.is_redis_down = False
