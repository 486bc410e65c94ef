"""The Celery worker."""

import asyncio
import logging
from collections.abc import Collection
from contextlib import suppress
from functools import cached_property

from celery import Celery
from redis import RedisError

from lentur.adapters import Adapters
from lentur.after_commit import JobCall
from lentur.job_queue import ALL_QUEUES, create_celery
from lentur.job_registry import ALL_JOBS
from lentur.jobs import Job
from lentur.runtime import Runtime
from lentur.settings import Settings

logger = logging.getLogger(__name__)

DEFAULT_CONCURRENCY = 4


class JobRunner:
    """Runs jobs in a pool process, which creates its event loop and runtime after the fork."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.loop_runner = asyncio.Runner()

    @cached_property
    def runtime(self) -> Runtime:
        return Runtime(self.settings, self.adapters, is_pooled=False)

    def run_job(self, job: Job, *arguments: str) -> None:
        with suppress(RedisError):
            job_queue = self.runtime.dispatcher.job_queue
            self.loop_runner.run(job_queue.remove_marker(JobCall(job.name, arguments)))
        try:
            self.loop_runner.run(job.run(self.runtime, *arguments))
        except Exception:
            # Celery's own log line would quote the message, which can hold contact details.
            logger.exception("Job %s failed", job.name)


def register_job(celery: Celery, runner: JobRunner, job: Job) -> None:
    @celery.task(name=job.name, time_limit=int(job.time_limit.total_seconds()), shared=False)
    def run_task(*arguments: str) -> None:
        runner.run_job(job, *arguments)


def is_first_connection_attempt(record: logging.LogRecord) -> bool:
    """A log filter: Celery reports every retry of a broker outage, and one report is enough."""
    message = record.getMessage()
    return "Trying again" not in message or "(1/" in message


def run_worker(
    settings: Settings,
    adapters: Adapters,
    queues: Collection[str] = ALL_QUEUES,
    concurrency: int = DEFAULT_CONCURRENCY,
) -> None:
    """Consume `queues` until SIGTERM or SIGINT."""
    celery = create_celery(settings)
    celery.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        # No limit: a call whose acknowledgement fails in a Redis outage keeps its prefetch slot,
        # and a worker with no free slot stops polling.
        worker_prefetch_multiplier=0,
    )
    runner = JobRunner(settings, adapters)
    for job in ALL_JOBS:
        register_job(celery, runner, job)
    logging.getLogger("celery.worker.consumer.consumer").addFilter(is_first_connection_attempt)
    celery.worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={','.join(queues)}",
            f"--concurrency={concurrency}",
            "--without-gossip",
            "--without-heartbeat",
            "--without-mingle",
        ]
    )
