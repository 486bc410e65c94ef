import signal
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from redis.asyncio import Redis

from dev.logins import TEST_PASSWORD
from lentur.clock import get_current_time
from tests.auth.support import build_bearer_headers
from tests.booking_requests import post_booking
from tests.processes import (
    find_free_port,
    kill_process_group,
    run_redis,
    use_redis_port,
    wait_for_port,
    wait_until,
)
from tests.reliability.booking_load import BookingLoad
from tests.reliability.servers import open_shared_api


async def wait_for_health(api, expected_status):
    async def has_expected_status():
        return (await api.get("/health")).json().get("status") == expected_status

    await wait_until(has_expected_status)


class RedisFault:
    """Stops the test's Redis, or suspends it: then it accepts connections and never answers."""

    def __init__(self, stack, is_hung):
        self.stack, self.is_hung, self.port = stack, is_hung, find_free_port()

    async def start_server(self):
        self.process = self.stack.enter_context(run_redis(self.port))
        await wait_for_port(self.port)

    def begin_outage(self):
        if self.is_hung:
            self.process.send_signal(signal.SIGSTOP)
        else:
            kill_process_group(self.process)

    async def end_outage(self):
        if self.is_hung:
            self.process.send_signal(signal.SIGCONT)
        elif self.process.returncode is not None:
            await self.start_server()


@pytest.fixture(scope="module", params=["stopped", "hung"])
async def own_redis(request):
    async with AsyncExitStack() as stack:
        fault = RedisFault(stack, is_hung=request.param == "hung")
        await fault.start_server()
        yield fault


@pytest.fixture(scope="module")
async def api_process(shared_app, own_redis):
    settings = use_redis_port(shared_app.state.runtime.settings, own_redis.port)
    async with open_shared_api(settings) as api:
        yield api


@pytest.fixture
async def redis_fault(own_redis):
    yield own_redis
    await own_redis.end_outage()


async def test_a_redis_outage_refuses_no_booking(api_process, factory, redis_fault):
    load = BookingLoad(api_process, factory)

    async with load.run_clients():
        redis_fault.begin_outage()

    assert (load.refusals, load.connection_error_count) == (set(), 0)
    await load.assert_stored_once()


async def test_a_trainer_signs_in_and_scans_without_redis(api_process, factory, redis_fault):
    trainer = await factory.create_account()
    class_session = await factory.create_class(
        trainer_id=trainer.id, starts_at=get_current_time() + timedelta(minutes=30)
    )
    booking = await factory.create_booking(class_session.id)
    redis_fault.begin_outage()

    sign_in = await api_process.post(
        "/auth/login", json={"email": trainer.email, "password": TEST_PASSWORD}
    )
    response = await api_process.post(
        "/checkins",
        json={
            "code": booking.code,
            "sessionId": class_session.id,
            "scanId": "scan",
            "scannedAt": get_current_time().isoformat(),
        },
        headers=build_bearer_headers(sign_in.json()["accessToken"]),
    )

    assert response.json()["result"] == "checked_in"


async def test_jobs_and_shared_limits_resume_when_redis_returns(
    api_process, factory, client, redis_fault
):
    redis_fault.begin_outage()
    await post_booking(api_process, client, await factory.create_class())
    await wait_for_health(api_process, "degraded")

    await redis_fault.end_outage()
    await wait_for_health(api_process, "ok")

    async with Redis(host="127.0.0.1", port=redis_fault.port) as redis:
        await redis.flushall()

        async def is_booking_recorded_in_redis():
            await post_booking(
                api_process, await factory.create_client(), await factory.create_class()
            )
            return await redis.keys("*:limits*") and await redis.keys("*:celery:default")

        assert await wait_until(is_booking_recorded_in_redis)
