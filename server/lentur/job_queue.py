"""Enqueueing job calls on Celery's Redis broker."""

import asyncio
from collections.abc import Collection
from datetime import timedelta

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError
from redis.asyncio import Redis

from lentur.after_commit import JobCall
from lentur.settings import Settings

DEFAULT_QUEUE = "default"
# Jobs named `media.*` have their own queue, so that a long transcode cannot delay a push.
MEDIA_QUEUE = "media"
ALL_QUEUES = (DEFAULT_QUEUE, MEDIA_QUEUE)

BROKER_ERRORS = (RedisError, OperationalError)
BROKER_TIMEOUT_SECONDS = 5
# If a call is lost with its worker, its marker suppresses equal calls for at most this long.
QUEUED_MARKER_LIFETIME = timedelta(seconds=60)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("lentur", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_publish_retry=False,
        task_ignore_result=True,
        task_default_queue=DEFAULT_QUEUE,
        task_routes={f"{MEDIA_QUEUE}.*": {"queue": MEDIA_QUEUE}},
    )
    return celery


class JobQueue:
    """Skips a call while an equal one is waiting, which a marker in Redis records.

    The worker removes the marker before it runs the call, so a skipped call loses no work.
    """

    def __init__(self, settings: Settings, redis: Redis) -> None:
        self.celery = create_celery(settings)
        self.redis = redis
        self.key_prefix = settings.redis_key_prefix

    def build_marker_key(self, call: JobCall) -> str:
        return ":".join((self.key_prefix, "queued", call.name, *call.arguments))

    async def enqueue_calls(self, calls: Collection[JobCall]) -> None:
        """Raise one of `BROKER_ERRORS` if Redis is down."""
        pipeline = self.redis.pipeline(transaction=False)
        for call in calls:
            pipeline.set(self.build_marker_key(call), 1, nx=True, ex=QUEUED_MARKER_LIFETIME)
        for call, is_new in zip(calls, await pipeline.execute(), strict=True):
            if is_new:
                await asyncio.to_thread(self.celery.send_task, call.name, call.arguments)

    async def remove_marker(self, call: JobCall) -> None:
        await self.redis.delete(self.build_marker_key(call))
