import pytest

from dev.chat_factory import ChatFactory


@pytest.fixture
def chats(runtime):
    return ChatFactory(runtime)


@pytest.fixture
async def thread(chats, client):
    return await chats.create_thread(client.device)
