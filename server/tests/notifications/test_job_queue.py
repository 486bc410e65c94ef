import asyncio
from datetime import timedelta

import pytest

from lentur.after_commit import Effects, JobCall
from lentur.job_registry import ALL_JOBS
from lentur.jobs import Job
from lentur.scheduler import create_scheduler
from lentur.tokens import generate_id


@pytest.fixture
def count_new_calls(runtime):
    """Enqueues calls, and returns how many messages that added to a queue."""

    async def enqueue_and_count(queue_name, *calls):
        key = f"{runtime.settings.redis_key_prefix}:celery:{queue_name}"
        previous_length = await runtime.redis.llen(key)
        for call in calls:
            await runtime.dispatcher.dispatch_effects(Effects(job_calls={call}))
        return await runtime.redis.llen(key) - previous_length

    return enqueue_and_count


@pytest.fixture
def call():
    return JobCall(generate_id())


async def test_equal_calls_do_not_pile_up(count_new_calls, call):
    assert await count_new_calls("default", call, call, call) == 1


async def test_call_is_enqueued_again_once_it_has_started(runtime, count_new_calls, call):
    await count_new_calls("default", call)

    await runtime.dispatcher.job_queue.remove_marker(call)

    assert await count_new_calls("default", call) == 1


async def test_calls_with_other_arguments_are_kept(count_new_calls, call):
    assert await count_new_calls("default", call, JobCall(call.name, ("id",))) == 2


async def test_media_job_has_its_own_queue(count_new_calls, call):
    assert await count_new_calls("media", JobCall(f"media.{call.name}")) == 1


async def test_concurrent_dispatches_lose_no_call(runtime):
    calls = [JobCall(generate_id()) for _ in range(20)]
    dispatcher = runtime.dispatcher

    await asyncio.gather(
        *(dispatcher.dispatch_effects(Effects(job_calls={call})) for call in calls)
    )

    assert await runtime.redis.exists(*map(dispatcher.job_queue.build_marker_key, calls)) == 20


async def test_dispatch_does_not_wait_for_the_batch_in_progress(runtime):
    dispatcher = runtime.dispatcher
    first, second = (Effects(job_calls={JobCall(generate_id())}) for _ in range(2))
    sender = asyncio.create_task(dispatcher.dispatch_effects(first))
    await asyncio.sleep(0)

    await dispatcher.dispatch_effects(second)

    assert not sender.done()
    await sender


def test_job_names_are_unique():
    assert len({job.name for job in ALL_JOBS}) == len(ALL_JOBS)


async def test_only_jobs_with_an_interval_are_scheduled(runtime):
    jobs = [Job("periodic", print, interval=timedelta(hours=1)), Job("on_demand", print)]

    scheduler = create_scheduler(runtime.dispatcher, jobs)

    assert [job.id for job in scheduler.get_jobs()] == ["periodic"]
