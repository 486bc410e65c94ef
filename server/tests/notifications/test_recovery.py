"""Delivery by real worker and scheduler processes, on a Redis of their own."""

from contextlib import ExitStack
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import update

from lentur.adapters import Adapters
from lentur.after_commit import Effects, JobCall
from lentur.clock import get_current_time
from lentur.main import create_app
from lentur.notifications.models import Channel, DeliveryStatus, Notification
from tests.booking_requests import post_booking
from tests.notifications.support import list_dev_push_types, select_notifications
from tests.processes import (
    find_free_port,
    kill_process_group,
    run_module,
    run_redis,
    use_redis_port,
    wait_for_port,
    wait_until,
)


class Deployment:
    """An API in this process, and the processes that a test starts."""

    def __init__(self, settings, stack):
        self.redis_port = find_free_port()
        self.settings = use_redis_port(settings, self.redis_port)
        self.stack = stack
        app = create_app(self.settings, Adapters())
        self.runtime = app.state.runtime
        self.api = httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://api")

    async def start_redis(self):
        process = self.stack.enter_context(run_redis(self.redis_port))
        await wait_for_port(self.redis_port)
        return process

    def start_module(self, *arguments, **variables):
        return self.stack.enter_context(run_module(self.settings, *arguments, **variables))

    async def wait_for_push(self, push_type):
        async def has_push():
            return push_type in await list_dev_push_types(self.runtime)

        await wait_until(has_push)

    async def wait_for_started_call(self):
        """Wait until a worker has taken a call, which removes its marker."""
        call = JobCall("prune_notifications")
        await self.runtime.dispatcher.dispatch_effects(Effects(job_calls={call}))
        marker_key = self.runtime.dispatcher.job_queue.build_marker_key(call)

        async def has_started():
            return not await self.runtime.redis.exists(marker_key)

        await wait_until(has_started)


@pytest.fixture
async def deployment(runtime):
    with ExitStack() as stack:
        deployment = Deployment(runtime.settings, stack)
        yield deployment
        await deployment.runtime.close()


async def make_due(runtime, kind):
    """Stands in for the passing of time, which other processes do not share with the test."""
    async with runtime.open_transaction() as session:
        await session.execute(
            update(Notification).where(Notification.kind == kind).values(due_at=get_current_time())
        )


async def test_booking_is_pushed_without_waiting_for_a_sweep(
    deployment, subscribed_client, class_session
):
    await deployment.start_redis()
    deployment.start_module("dev.worker")

    await post_booking(deployment.api, subscribed_client, class_session)

    await deployment.wait_for_push("booking_confirmed")
    assert await list_dev_push_types(deployment.runtime) == ["booking_confirmed"]


async def test_booking_made_before_redis_starts_is_confirmed_afterwards(
    deployment, subscribed_client, class_session, capfd
):
    output = []

    async def has_worker_reported_the_outage():
        output.append(capfd.readouterr().err)
        return "Cannot connect to redis" in "".join(output)

    deployment.start_module("dev.worker")
    deployment.start_module("dev.scheduler")
    await wait_until(has_worker_reported_the_outage)

    response = await post_booking(deployment.api, subscribed_client, class_session)
    await deployment.start_redis()

    assert response.status_code == 201
    await deployment.wait_for_push("booking_confirmed")


async def test_booking_made_during_a_redis_restart_is_confirmed_afterwards(
    deployment, subscribed_client, class_session
):
    redis = await deployment.start_redis()
    deployment.start_module("dev.worker")
    deployment.start_module("dev.scheduler")
    await deployment.wait_for_started_call()
    kill_process_group(redis)

    response = await post_booking(deployment.api, subscribed_client, class_session)
    await deployment.start_redis()

    assert response.status_code == 201
    await deployment.wait_for_push("booking_confirmed")


async def test_worker_killed_during_delivery_loses_no_email(
    deployment, runtime, smtp_server, booking, fetch_rows
):
    def start_production_worker():
        return deployment.start_module(
            "lentur.cli",
            "worker",
            FIREBASE_CREDENTIALS_FILE="",
            MAIL_SERVER="127.0.0.1",
            MAIL_PORT=str(smtp_server.port),
            MAIL_SECURITY="none",
            MAIL_FROM="hello@example.com",
        )

    async def is_sending():
        return smtp_server.handler.is_hanging

    async def is_sent():
        [row] = await fetch_rows(select_notifications("booking_confirmed", Channel.EMAIL))
        return row.status is DeliveryStatus.SENT

    await deployment.start_redis()
    smtp_server.handler.should_hang = True
    worker = start_production_worker()
    deployment.start_module("dev.scheduler")
    await wait_until(is_sending)

    kill_process_group(worker)
    smtp_server.handler.should_hang = False
    start_production_worker()
    await make_due(runtime, "booking_confirmed")

    await wait_until(is_sent)
    assert len(smtp_server.handler.messages) == 1


async def test_two_workers_and_a_restart_send_one_reminder(
    deployment, runtime, factory, subscribed_client
):
    class_session = await factory.create_class(starts_at=get_current_time() + timedelta(days=3))
    await deployment.start_redis()
    first_worker = deployment.start_module("dev.worker")
    deployment.start_module("dev.worker")
    deployment.start_module("dev.scheduler")
    await post_booking(deployment.api, subscribed_client, class_session)
    await deployment.wait_for_push("booking_confirmed")

    first_worker.terminate()
    first_worker.wait()
    deployment.start_module("dev.worker")
    await make_due(runtime, "class_reminder")
    await deployment.wait_for_push("class_reminder")
    await deployment.wait_for_started_call()

    assert (await list_dev_push_types(deployment.runtime)).count("class_reminder") == 1
