"""Effects that a transaction records, and that are dispatched only once it has committed.

Effects are hints. A lost job is picked up by its periodic run, and a subscriber that misses
an event refetches when it reconnects.
"""

import enum
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

PUBLIC_AUDIENCE = "public"
ADMIN_AUDIENCE = "admins"


class LiveTopic(enum.StrEnum):
    SCHEDULE = "schedule"
    ROSTER = "roster"
    BOOKINGS = "bookings"
    WAITLIST = "waitlist"
    CARDS = "cards"
    INBOX = "inbox"


@dataclass(frozen=True)
class LiveEvent:
    """Tells `audience` to refetch `topic`. The audience is a constant, device id or account id."""

    audience: str
    topic: LiveTopic
    studio_id: str | None = None
    day: date | None = None


@dataclass(frozen=True)
class JobCall:
    name: str
    arguments: tuple[str, ...] = ()


@dataclass
class Effects:
    live_events: set[LiveEvent] = field(default_factory=set)
    job_calls: set[JobCall] = field(default_factory=set)


def get_effects(session: AsyncSession) -> Effects:
    effects: Effects = session.info.setdefault("effects", Effects())
    return effects


def publish_after_commit(session: AsyncSession, event: LiveEvent) -> None:
    get_effects(session).live_events.add(event)


def notify_device(session: AsyncSession, device_id: str | None, topic: LiveTopic) -> None:
    """Publish `topic` to one device. Records made at the desk have no `device_id`."""
    if device_id is not None:
        publish_after_commit(session, LiveEvent(device_id, topic))


def enqueue_after_commit(session: AsyncSession, job_name: str, *arguments: str) -> None:
    get_effects(session).job_calls.add(JobCall(job_name, arguments))
