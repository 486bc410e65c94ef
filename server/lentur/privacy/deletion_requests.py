"""Filing, withdrawing and listing requests to delete a device's data."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.inbox.contacts import DeviceContact, find_device_contacts
from lentur.inbox.threads import publish_inbox_change
from lentur.privacy.models import DeletionRequest

MAX_LISTED_REQUEST_COUNT = 100


@dataclass(frozen=True)
class OpenDeletionRequest:
    device_id: str
    created_at: datetime
    # None for a client who has only chatted.
    contact: DeviceContact | None


async def get_request_time(session: AsyncSession, device_id: str) -> datetime | None:
    return await session.scalar(select(DeletionRequest.created_at).filter_by(device_id=device_id))


async def file_deletion_request(session: AsyncSession, device_id: str) -> None:
    """Filing again keeps the time of the first request."""
    statement = insert(DeletionRequest).values(device_id=device_id).on_conflict_do_nothing()
    await session.execute(statement)
    publish_inbox_change(session)


async def withdraw_deletion_request(session: AsyncSession, device_id: str) -> None:
    await session.execute(delete(DeletionRequest).filter_by(device_id=device_id))
    publish_inbox_change(session)


async def list_open_deletion_requests(session: AsyncSession) -> list[OpenDeletionRequest]:
    """Return the oldest requests, the oldest first."""
    statement = select(DeletionRequest).order_by(DeletionRequest.created_at)
    requests = (await session.scalars(statement.limit(MAX_LISTED_REQUEST_COUNT))).all()
    contacts = await find_device_contacts(session, [request.device_id for request in requests])
    return [
        OpenDeletionRequest(request.device_id, request.created_at, contacts.get(request.device_id))
        for request in requests
    ]
