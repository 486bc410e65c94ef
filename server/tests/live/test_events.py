import json
import signal

import pytest

from lentur.live import connection, hub
from tests.auth.support import create_trainer_token
from tests.booking_requests import post_booking
from tests.live.support import (
    collect_topics,
    open_socket,
    open_subscription,
    receive_message,
    serve_api,
    wait_for_close_code,
)
from tests.processes import (
    find_free_port,
    kill_process_group,
    run_module,
    run_redis,
    use_redis_port,
    wait_for_port,
    wait_until,
)

POLICY_VIOLATION = 1008
TRY_AGAIN_LATER = 1013


async def test_booking_through_one_process_reaches_a_client_of_another(
    api, runtime, factory, client
):
    class_session = await factory.create_class()
    port = find_free_port()
    arguments = ("uvicorn", "--factory", "dev.api:create_dev_app", "--port", str(port))
    with run_module(runtime.settings, *arguments):
        await wait_for_port(port)
        async with await open_subscription(port) as websocket:
            await post_booking(api, client, class_session)

            assert (await receive_message(websocket))["changes"] == [
                {"topic": "schedule", "studioId": class_session.studio_id, "day": "2027-01-11"}
            ]


@pytest.mark.parametrize(
    ("subscriber", "expected_topics"),
    [
        ("anonymous", {"schedule"}),
        ("client", {"schedule", "bookings"}),
        ("another client", {"schedule"}),
        ("trainer", {"schedule", "roster"}),
        ("another trainer", {"schedule"}),
    ],
)
async def test_subscriber_gets_only_its_own_events(
    runtime, factory, client, port, subscriber, expected_topics
):
    class_session = await factory.create_class()
    other_trainer = await factory.create_account()
    credentials = {
        "anonymous": {},
        "client": {"deviceToken": client.token},
        "another client": {"deviceToken": (await factory.create_client()).token},
        "trainer": {"trainerToken": await create_trainer_token(runtime, class_session.trainer_id)},
        "another trainer": {"trainerToken": await create_trainer_token(runtime, other_trainer.id)},
    }
    websocket = await open_subscription(port, **credentials[subscriber])

    await factory.create_booking(class_session.id, client.device)

    assert await collect_topics(runtime, websocket) == expected_topics


@pytest.mark.parametrize(
    "first_message",
    [
        '{"deviceToken": "unknown"}',
        '{"trainerToken": "unknown"}',
        '{"deviceToken": "\\ud800"}',
        "not JSON",
        b"binary",
    ],
)
async def test_invalid_subscription_is_refused(port, first_message):
    websocket = await open_socket(port, first_message)

    assert await wait_for_close_code(websocket) == POLICY_VIOLATION


async def test_disabled_trainer_is_refused(runtime, factory, port):
    trainer = await factory.create_account(active=False)
    token = await create_trainer_token(runtime, trainer.id)

    websocket = await open_socket(port, json.dumps({"trainerToken": token}))

    assert await wait_for_close_code(websocket) == POLICY_VIOLATION


async def test_trainer_must_authenticate_again_periodically(runtime, factory, port, monkeypatch):
    monkeypatch.setattr(connection, "STAFF_CONNECTION_SECONDS", 0.1)
    token = await create_trainer_token(runtime, (await factory.create_account()).id)

    websocket = await open_subscription(port, trainerToken=token)

    assert await wait_for_close_code(websocket) == TRY_AGAIN_LATER


async def test_idle_connection_gets_heartbeats(port, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    websocket = await open_subscription(port)

    assert await receive_message(websocket) == {"type": "changes", "changes": []}


async def test_idle_connections_hold_no_database_connection(live_server, client):
    port, server_runtime = live_server

    async with await open_subscription(port, deviceToken=client.token):
        assert server_runtime.engine.pool.checkedout() == 0


async def test_connections_share_one_redis_subscription(runtime, port):
    async with await open_subscription(port), await open_subscription(port):
        [(_, count)] = await runtime.redis.pubsub_numsub(runtime.dispatcher.live_channel)

    assert count == 1


class TestIdleSubscription:
    @pytest.fixture
    async def websocket(self, runtime, monkeypatch):
        monkeypatch.setattr(hub, "PING_INTERVAL_SECONDS", 0.01)
        redis_port = find_free_port()
        with run_redis(redis_port) as self.redis:
            async with serve_api(use_redis_port(runtime.settings, redis_port)) as server:
                port, self.runtime = server
                yield await open_subscription(port)

    async def test_survives_while_redis_answers_pings(self, websocket):
        async def has_pinged_repeatedly():
            statistics = await self.runtime.redis.info("commandstats")
            return statistics.get("cmdstat_ping", {"calls": 0})["calls"] > 3

        await wait_until(has_pinged_repeatedly)

        assert await collect_topics(self.runtime, websocket) == set()

    async def test_ends_when_redis_hangs(self, websocket):
        self.redis.send_signal(signal.SIGSTOP)

        close_code = await wait_for_close_code(websocket)

        self.redis.send_signal(signal.SIGCONT)
        assert close_code == TRY_AGAIN_LATER


class TestRedisOutage:
    @pytest.fixture
    async def outage(self, runtime):
        """A subscribed socket whose server has just lost Redis."""
        redis_port = find_free_port()
        async with serve_api(use_redis_port(runtime.settings, redis_port)) as (port, other_runtime):
            with run_redis(redis_port) as redis:
                websocket = await open_subscription(port)
                kill_process_group(redis)
            self.port, self.redis_port, self.runtime = port, redis_port, other_runtime
            yield websocket

    async def test_clients_are_disconnected_so_that_they_poll(self, outage):
        assert await wait_for_close_code(outage) == TRY_AGAIN_LATER

    async def test_events_resume_when_redis_returns(self, outage, factory):
        await wait_for_close_code(outage)
        factory.runtime = self.runtime

        with run_redis(self.redis_port):
            websocket = await open_subscription(self.port)
            await factory.create_booking((await factory.create_class()).id)

            assert await collect_topics(self.runtime, websocket) == {"schedule"}
