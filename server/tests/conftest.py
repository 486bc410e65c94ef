from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import httpx2
import pytest
import time_machine
from sqlalchemy import select

from dev.chat_factory import ChatFactory
from dev.databases import delete_all_data, get_database_name, open_temporary_database
from dev.factory import Factory
from dev.settings import DevSettings
from lentur import dispatcher
from lentur.adapters import Adapters
from lentur.main import create_app
from lentur.notifications.models import Notification

# Monday 08:00 in Canggu, 07:00 in Kemang.
START_TIME = datetime(2027, 1, 11, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    """Starts at `START_TIME` and ticks. Use `clock.move_to` and `clock.shift`."""
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture(scope="session")
def database_url():
    # Creating and dropping run their own event loops, so they get a thread of their own.
    database = open_temporary_database("test")
    with ThreadPoolExecutor(max_workers=1) as executor:
        yield executor.submit(database.__enter__).result()
        executor.submit(database.__exit__, None, None, None).result()


@pytest.fixture(scope="session")
async def shared_app(database_url):
    settings = DevSettings(
        database_url=database_url,
        redis_key_prefix=get_database_name(database_url),
        # On a busy machine, the default would split a count between Redis and memory.
        redis_timeout_seconds=30,
        public_url="http://testserver",
    )
    app = create_app(settings, Adapters())
    yield app
    await app.state.runtime.close()


@pytest.fixture
async def runtime(shared_app, tmp_path, monkeypatch):
    """The app's runtime on an empty database.

    A test changes `runtime.settings.<name>` or assigns `runtime.adapters`; both are restored.
    """
    runtime = shared_app.state.runtime
    settings = runtime.settings.model_copy(update={"media_directory": tmp_path / "media"})
    monkeypatch.setattr(runtime, "settings", settings)
    monkeypatch.setattr(runtime, "adapters", Adapters())
    # The test client awaits each dispatch, which would slow consecutive writes down.
    monkeypatch.setattr(dispatcher, "BATCH_INTERVAL_SECONDS", 0)
    await delete_all_data(runtime)
    return runtime


@pytest.fixture
async def api(shared_app, runtime):
    """An HTTP client. Each request commits on its own connection, so requests can race."""
    transport = httpx2.ASGITransport(shared_app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
def factory(runtime):
    return Factory(runtime)


@pytest.fixture
async def client(factory):
    """A registered phone: `client.headers` and `client.device`."""
    return await factory.create_client()


@pytest.fixture
def fetch_rows(runtime):
    async def fetch_scalars(statement):
        async with runtime.session_factory() as session:
            return (await session.scalars(statement)).all()

    return fetch_scalars


@pytest.fixture
def reload_row(runtime):
    async def fetch_current_row(row):
        async with runtime.session_factory() as session:
            return await session.get(type(row), row.id)

    return fetch_current_row


@pytest.fixture
def chats(runtime):
    return ChatFactory(runtime)


@pytest.fixture
async def thread(chats, client):
    return await chats.create_thread(client.device)


@pytest.fixture
def list_notifications(fetch_rows):
    async def list_notifications_of_kind(kind, **column_values):
        return await fetch_rows(select(Notification).filter_by(kind=kind, **column_values))

    return list_notifications_of_kind
