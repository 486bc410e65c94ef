"""One Redis subscription per process, fanned out to its WebSocket connections."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from lentur.after_commit import LiveEvent
from lentur.dispatcher import LIVE_EVENTS

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 5
REPLY_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1


class Subscriber:
    """Equal events merge while they wait, so a slow connection needs bounded memory."""

    def __init__(self) -> None:
        self.events: set[LiveEvent] = set()
        self.has_events = asyncio.Event()

    def add_event(self, event: LiveEvent) -> None:
        self.events.add(event)
        self.has_events.set()

    def take_events(self) -> set[LiveEvent]:
        events, self.events = self.events, set()
        self.has_events.clear()
        return events


class LiveHub:
    def __init__(self, redis_url: str, channel: str) -> None:
        # A silent reconnection would hide that events were missed, so the client never retries.
        self.redis = Redis.from_url(
            redis_url,
            retry=Retry(NoBackoff(), 0),
            socket_connect_timeout=REPLY_TIMEOUT_SECONDS,
            socket_timeout=REPLY_TIMEOUT_SECONDS,
        )
        self.channel = channel
        self.subscribers_by_audience: defaultdict[str, set[Subscriber]] = defaultdict(set)
        self.is_disconnected = asyncio.Event()
        self.is_disconnected.set()

    @contextmanager
    def open_subscription(self, audiences: Collection[str]) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        for audience in audiences:
            self.subscribers_by_audience[audience].add(subscriber)
        try:
            yield subscriber
        finally:
            for audience in audiences:
                self.subscribers_by_audience[audience].remove(subscriber)
                if not self.subscribers_by_audience[audience]:
                    del self.subscribers_by_audience[audience]

    async def relay_forever(self) -> None:
        async with self.redis:
            while True:
                try:
                    async with self.redis.pubsub() as pubsub:
                        await pubsub.subscribe(self.channel)
                        await self.relay_messages(pubsub)
                except (RedisError, OSError) as error:
                    if not self.is_disconnected.is_set():
                        logger.warning(
                            "Redis is down; live clients fall back to polling: %s", error
                        )
                finally:
                    self.is_disconnected.set()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_messages(self, pubsub: PubSub) -> None:
        while True:
            message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                await pubsub.ping()
                message = await pubsub.get_message(timeout=REPLY_TIMEOUT_SECONDS)
            if message is None:
                raise TimeoutError("Redis did not answer a ping")
            if message["type"] == "subscribe":
                self.is_disconnected.clear()
            elif message["type"] == "message":
                for event in LIVE_EVENTS.validate_json(message["data"]):
                    for subscriber in self.subscribers_by_audience.get(event.audience, ()):
                        subscriber.add_event(event)
