"""Hands committed effects to Redis."""

import asyncio
import logging
import time

from pydantic import TypeAdapter
from redis.asyncio import Redis

from lentur.after_commit import Effects, LiveEvent
from lentur.job_queue import BROKER_ERRORS, JobQueue
from lentur.settings import Settings

logger = logging.getLogger(__name__)

LIVE_EVENTS = TypeAdapter(set[LiveEvent])
BATCH_INTERVAL_SECONDS = 0.2


def merge_effects(batch: list[Effects]) -> Effects:
    return Effects(
        live_events={event for effects in batch for event in effects.live_events},
        job_calls={call for effects in batch for call in effects.job_calls},
    )


class Dispatcher:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self.redis = redis
        self.job_queue = JobQueue(settings, redis)
        self.live_channel = f"{settings.redis_key_prefix}:live"
        self.pending_effects: list[Effects] = []
        self.next_batch_time = 0.0
        self.lock = asyncio.Lock()
        self.is_redis_down = False

    async def dispatch_effects(self, effects: Effects) -> None:
        """Send `effects` at once, or with the next batch if one was sent a moment ago."""
        if effects == Effects():
            return
        self.pending_effects.append(effects)
        # The call that holds the lock sends them. Waiting for it would keep this request in memory.
        if self.lock.locked():
            return
        async with self.lock:
            while self.pending_effects:
                await asyncio.sleep(self.next_batch_time - time.monotonic())
                batch, self.pending_effects = self.pending_effects, []
                await self.send_batch(merge_effects(batch))
                self.next_batch_time = time.monotonic() + BATCH_INTERVAL_SECONDS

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
