"""Sending and reading messages."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lentur.auth.models import Account
from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.errors import IdempotencyKeyReusedError
from lentur.inbox.errors import MessageNotFoundError
from lentur.inbox.models import Message, MessageKind, Sender, Thread
from lentur.inbox.threads import lock_thread, publish_thread_change
from lentur.notifications.models import Channel
from lentur.notifications.outbox import Recipient, queue_notification
from lentur.pagination import MICROSECOND, Cursor, Page, fetch_page

REPLY_KIND = "studio_message"
REPLY_PUSH_LIFETIME = timedelta(days=3)


@dataclass(frozen=True)
class SendResult:
    message: Message
    is_replay: bool


async def send_text(
    session: AsyncSession, thread_id: str, writer: Device | Account, text: str, idempotency_key: str
) -> SendResult:
    """Send `text` as a client's device or as an admin. A repeated key sends nothing."""
    device = writer if isinstance(writer, Device) else None
    sender = Sender.CLIENT if device else Sender.STUDIO
    # The lock also serializes concurrent replays.
    thread = await lock_thread(session, thread_id, device)
    earlier_message = await session.scalar(
        select(Message).filter_by(
            thread_id=thread_id, sender=sender, idempotency_key=idempotency_key
        )
    )
    if earlier_message is not None:
        if earlier_message.text != text:
            raise IdempotencyKeyReusedError
        return SendResult(earlier_message, is_replay=True)

    message = Message(
        sender=sender,
        author_id=None if device else writer.id,
        kind=MessageKind.TEXT,
        text=text,
        idempotency_key=idempotency_key,
    )
    await append_message(session, thread, message)
    return SendResult(message, is_replay=False)


async def append_message(session: AsyncSession, thread: Thread, message: Message) -> None:
    """Add `message` to the locked `thread`, and tell the other side."""
    message.thread_id = thread.id
    # The clocks of two processes can differ, and the order must be the order of the commits.
    latest_time = max(thread.last_message_at, thread.client_read_at)
    message.sent_at = thread.last_message_at = max(get_current_time(), latest_time + MICROSECOND)
    if message.sender is Sender.CLIENT:
        thread.unanswered_since = thread.unanswered_since or message.sent_at
    else:
        thread.unanswered_since = None
        queue_reply_push(session, thread, message)
    session.add(message)
    await session.flush()
    publish_thread_change(session, thread)


def queue_reply_push(session: AsyncSession, thread: Thread, message: Message) -> None:
    queue_notification(
        session,
        REPLY_KIND,
        Recipient(device_id=thread.device_id),
        channels=[Channel.PUSH],
        subject_id=thread.id,
        context={
            "thread_id": thread.id,
            "studio_id": thread.studio_id,
            "studio_name": thread.studio.name,
            "message_kind": message.kind,
            "text": message.text,
        },
        expires_at=message.sent_at + REPLY_PUSH_LIFETIME,
    )


async def get_message(session: AsyncSession, thread: Thread, message_id: str) -> Message:
    message = await session.get(Message, message_id)
    if message is None or message.thread_id != thread.id:
        raise MessageNotFoundError(f"Thread {thread.id} has no message {message_id}")
    return message


async def list_messages(
    session: AsyncSession, thread: Thread, cursor: Cursor | None
) -> Page[Message]:
    return await fetch_page(
        session,
        select(Message).where(Message.thread_id == thread.id).options(joinedload(Message.author)),
        sort_columns=(Message.sent_at, Message.id),
        get_sort_key=lambda message: (message.sent_at, message.id),
        cursor=cursor,
    )


async def mark_thread_read(
    session: AsyncSession, thread_id: str, device: Device, message_id: str
) -> None:
    """Mark the messages up to `message_id` as seen. Later ones stay unread."""
    thread = await lock_thread(session, thread_id, device)
    message = await get_message(session, thread, message_id)
    thread.client_read_at = max(thread.client_read_at, message.sent_at)
