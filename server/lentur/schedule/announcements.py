"""What live events and notifications say about a class."""

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import PUBLIC_AUDIENCE, LiveEvent, LiveTopic, publish_after_commit
from lentur.schedule.models import ClassSession


def publish_roster_change(session: AsyncSession, class_session: ClassSession) -> None:
    publish_after_commit(session, LiveEvent(class_session.trainer_id, LiveTopic.ROSTER))


def publish_class_change(session: AsyncSession, class_session: ClassSession) -> None:
    """Refresh the day's schedule and the trainer's roster, as `class_session` stands now."""
    event = LiveEvent(
        PUBLIC_AUDIENCE, LiveTopic.SCHEDULE, class_session.studio_id, class_session.local_date
    )
    publish_after_commit(session, event)
    publish_roster_change(session, class_session)


def build_class_context(class_session: ClassSession) -> dict[str, object]:
    """Return the notification context that describes `class_session`."""
    return {
        "session_id": class_session.id,
        "class_title": class_session.title,
        "starts_at": class_session.starts_at.isoformat(),
        "duration_min": class_session.duration_min,
        "trainer_name": class_session.trainer.name,
        "timezone": class_session.studio.timezone,
        "studio_name": class_session.studio.name,
        "studio_address": class_session.studio.address,
        "studio_phone": class_session.studio.phone,
    }
