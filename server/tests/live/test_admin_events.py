import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

from lentur.after_commit import ADMIN_AUDIENCE, Effects, LiveEvent, LiveTopic
from lentur.auth.models import Role
from tests.back_office.browser import Browser
from tests.live.support import collect_topics, open_subscription, receive_message

ADMIN_EFFECTS = Effects(live_events={LiveEvent(ADMIN_AUDIENCE, LiveTopic.INBOX)})


@pytest.fixture
async def cookie(shared_app, factory):
    async with Browser(shared_app) as browser:
        await browser.sign_in(await factory.create_account(Role.FRONT_DESK))
        return "; ".join(f"{name}={value}" for name, value in browser.cookies.items())


def connect_admin(port, cookie, origin=None):
    return connect(
        f"ws://127.0.0.1:{port}/admin/live",
        origin=origin or f"http://127.0.0.1:{port}",
        additional_headers={"Cookie": cookie},
        proxy=None,
    )


async def test_admin_gets_admin_events(runtime, port, cookie):
    async with connect_admin(port, cookie) as websocket:
        await receive_message(websocket)

        await runtime.dispatcher.dispatch_effects(ADMIN_EFFECTS)

        [change] = (await receive_message(websocket))["changes"]
    assert change["topic"] == "inbox"


async def test_client_gets_no_admin_events(runtime, port, client):
    websocket = await open_subscription(port, deviceToken=client.token)

    await runtime.dispatcher.dispatch_effects(ADMIN_EFFECTS)

    assert await collect_topics(runtime, websocket) == set()


async def test_visitor_is_refused(port):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_admin(port, "")


async def test_page_of_another_site_is_refused(port, cookie):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_admin(port, cookie, origin="https://example.com")
