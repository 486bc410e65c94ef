"""What a page says about the class that it changes."""

from dataclasses import dataclass

from lentur.back_office.filters import format_datetime
from lentur.schedule.models import ClassSession


@dataclass(frozen=True)
class ClassSummary:
    """Plain values, because rolling back a refused change unloads the class's relationships."""

    url: str
    description: str
    trainer_name: str
    booked_count: int


def summarize_class(class_session: ClassSession) -> ClassSummary:
    studio, trainer = class_session.studio, class_session.trainer
    start = format_datetime(class_session.starts_at, studio.zone)
    return ClassSummary(
        f"/admin/classes/{class_session.id}",
        " · ".join([class_session.title, start, studio.name, trainer.name]),
        trainer.name,
        class_session.booked_count,
    )
