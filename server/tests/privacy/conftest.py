from tests.inbox.conftest import chats, thread

__all__ = ["chats", "thread"]
