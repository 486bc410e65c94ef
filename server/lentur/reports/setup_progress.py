"""How far a new installation is from a bookable timetable."""

from dataclasses import dataclass

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account, Role
from lentur.schedule.models import ClassSession
from lentur.studios.models import Service, Studio


@dataclass(frozen=True)
class SetupProgress:
    has_studio: bool
    has_service: bool
    has_trainer: bool
    has_class: bool


async def get_setup_progress(session: AsyncSession) -> SetupProgress:
    result = await session.execute(
        select(
            exists().where(Studio.active),
            exists().where(Service.active),
            exists().where(Account.role == Role.TRAINER, Account.active),
            exists().select_from(ClassSession),
        )
    )
    return SetupProgress(*result.one())
