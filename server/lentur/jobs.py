"""The description of a background job. Each package lists its jobs in `tasks.py`."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class Job:
    name: str
    # Called with a `Runtime` and the call's string arguments. It must be idempotent.
    run: Callable[..., Coroutine[object, object, None]]
    # The scheduler enqueues a job that has an interval, without arguments.
    interval: timedelta | None = None
    time_limit: timedelta = timedelta(minutes=5)
