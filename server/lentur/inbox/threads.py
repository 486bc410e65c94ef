"""Opening, finding and listing threads."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from lentur.after_commit import (
    ADMIN_AUDIENCE,
    LiveEvent,
    LiveTopic,
    notify_device,
    publish_after_commit,
)
from lentur.devices.models import Device
from lentur.inbox.contacts import DeviceContact, find_device_contacts
from lentur.inbox.errors import ThreadNotFoundError
from lentur.inbox.models import Message, Sender, Thread
from lentur.pagination import Cursor, Page, fetch_page
from lentur.studios.service import get_studio

MAX_LISTED_UNANSWERED_COUNT = 100

THREADS = select(Thread).options(joinedload(Thread.studio))
HAS_MESSAGES = select(Message.id).where(Message.thread_id == Thread.id).exists()


@dataclass(frozen=True)
class ThreadSummary:
    thread: Thread
    contact: DeviceContact | None
    last_message: Message | None
    # Studio messages that the client has not seen.
    unread_count: int


def publish_inbox_change(session: AsyncSession) -> None:
    """Refresh the back office only."""
    publish_after_commit(session, LiveEvent(ADMIN_AUDIENCE, LiveTopic.INBOX))


def publish_thread_change(session: AsyncSession, thread: Thread) -> None:
    """Refresh the back office and the client's app."""
    publish_inbox_change(session)
    notify_device(session, thread.device_id, LiveTopic.INBOX)


async def open_thread(session: AsyncSession, device_id: str, studio_id: str) -> Thread:
    """Return the thread between a device and a studio, and create it if there is none."""
    await get_studio(session, studio_id)
    await session.execute(
        insert(Thread).values(device_id=device_id, studio_id=studio_id).on_conflict_do_nothing()
    )
    statement = THREADS.where(Thread.device_id == device_id, Thread.studio_id == studio_id)
    return (await session.scalars(statement)).one()


async def get_thread(session: AsyncSession, thread_id: str, device: Device | None = None) -> Thread:
    """Return a thread of `device`, or any thread if no `device` is given."""
    statement = THREADS.where(Thread.id == thread_id).execution_options(populate_existing=True)
    thread = await session.scalar(statement)
    if thread is None or (device is not None and thread.device_id != device.id):
        raise ThreadNotFoundError(thread_id)
    return thread


async def lock_thread(
    session: AsyncSession, thread_id: str, device: Device | None = None
) -> Thread:
    await session.execute(
        select(Thread.id).where(Thread.id == thread_id).with_for_update(key_share=True)
    )
    return await get_thread(session, thread_id, device)


async def summarize_threads(
    session: AsyncSession, threads: Sequence[Thread]
) -> list[ThreadSummary]:
    if not threads:
        return []
    reply = aliased(Message)
    unread_count = (
        select(func.count())
        .where(
            reply.thread_id == Thread.id,
            reply.sender == Sender.STUDIO,
            reply.sent_at > Thread.client_read_at,
        )
        .scalar_subquery()
    )
    is_last_message = (Message.thread_id == Thread.id) & (Message.sent_at == Thread.last_message_at)
    rows = await session.execute(
        select(Thread.id, Message, unread_count)
        .outerjoin(Message, is_last_message)
        .where(Thread.id.in_([thread.id for thread in threads]))
    )
    details = {thread_id: (last_message, count) for thread_id, last_message, count in rows}
    contacts = await find_device_contacts(session, {thread.device_id for thread in threads})
    return [
        ThreadSummary(thread, contacts.get(thread.device_id), *details[thread.id])
        for thread in threads
        # An erasure can delete a thread between the two queries.
        if thread.id in details
    ]


async def list_device_threads(session: AsyncSession, device: Device) -> list[ThreadSummary]:
    statement = THREADS.where(Thread.device_id == device.id).order_by(Thread.last_message_at.desc())
    return await summarize_threads(session, (await session.scalars(statement)).all())


async def list_unanswered_threads(session: AsyncSession) -> list[ThreadSummary]:
    """Return the threads that have waited longest, the longest first."""
    threads = await session.scalars(
        THREADS.where(Thread.unanswered_since.is_not(None))
        .order_by(Thread.unanswered_since)
        .limit(MAX_LISTED_UNANSWERED_COUNT)
    )
    return await summarize_threads(session, threads.all())


async def list_answered_threads(
    session: AsyncSession, cursor: Cursor | None
) -> Page[ThreadSummary]:
    page = await fetch_page(
        session,
        THREADS.where(Thread.unanswered_since.is_(None), HAS_MESSAGES),
        sort_columns=(Thread.last_message_at, Thread.id),
        get_sort_key=lambda thread: (thread.last_message_at, thread.id),
        cursor=cursor,
    )
    return Page(await summarize_threads(session, page.items), page.next_cursor)


async def count_unanswered_threads(session: AsyncSession) -> int:
    statement = select(func.count()).where(Thread.unanswered_since.is_not(None))
    return (await session.scalars(statement)).one()


async def mark_thread_answered(session: AsyncSession, thread_id: str) -> None:
    """Take a thread that needs no reply off the unanswered list."""
    thread = await lock_thread(session, thread_id)
    thread.unanswered_since = None
    publish_inbox_change(session)
