"""The pushes that tell trainers about timetable changes: one per trainer, kind and change."""

import enum
from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.notifications.outbox import Recipient, queue_notification
from lentur.schedule.announcements import build_class_context
from lentur.schedule.models import ClassSession


class TrainerNotice(enum.StrEnum):
    """The values name notification templates."""

    ASSIGNED = "trainer_classes_assigned"
    UNASSIGNED = "trainer_classes_unassigned"
    CHANGED = "trainer_classes_changed"
    CANCELLED = "trainer_classes_cancelled"


def notify_trainers(
    session: AsyncSession, notice: TrainerNotice, classes: Iterable[ClassSession]
) -> None:
    """Tell the current trainers of `classes`. Each push describes the trainer's first class."""
    classes_by_trainer_id = defaultdict(list)
    for class_session in sorted(classes, key=lambda class_session: class_session.starts_at):
        classes_by_trainer_id[class_session.trainer_id].append(class_session)
    for trainer_id, own_classes in classes_by_trainer_id.items():
        queue_notification(
            session,
            notice,
            Recipient(account_id=trainer_id),
            subject_id=own_classes[0].id,
            context={**build_class_context(own_classes[0]), "class_count": len(own_classes)},
            expires_at=own_classes[-1].ends_at,
        )
