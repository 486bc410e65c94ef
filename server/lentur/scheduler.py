"""The APScheduler process, which enqueues every periodic job. Run exactly one."""

import asyncio
import signal
from collections.abc import Iterable
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lentur.adapters import Adapters
from lentur.after_commit import Effects, JobCall
from lentur.clock import get_current_time
from lentur.dispatcher import Dispatcher
from lentur.job_registry import ALL_JOBS
from lentur.jobs import Job
from lentur.runtime import Runtime
from lentur.settings import Settings


def create_scheduler(dispatcher: Dispatcher, jobs: Iterable[Job]) -> AsyncIOScheduler:
    """Each job also runs at the start, so that frequent restarts cannot postpone it forever."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        if job.interval is not None:
            scheduler.add_job(
                dispatcher.dispatch_effects,
                "interval",
                args=[Effects(job_calls={JobCall(job.name)})],
                id=job.name,
                seconds=job.interval.total_seconds(),
                next_run_time=get_current_time(),
                misfire_grace_time=None,
            )
    return scheduler


async def schedule_until_stopped(settings: Settings) -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    runtime = Runtime(settings, Adapters())
    scheduler = create_scheduler(runtime.dispatcher, ALL_JOBS)
    scheduler.start()
    await stop_requested.wait()
    scheduler.shutdown()
    await runtime.close()


def run_scheduler(settings: Settings) -> None:
    """Run until SIGTERM or SIGINT."""
    asyncio.run(schedule_until_stopped(settings))
