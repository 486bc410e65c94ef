from dataclasses import replace
from datetime import date, time

import pytest

from lentur.schedule.models import ClassSession, ClassType
from lentur.schedule.service import CLASSES
from lentur.timetable.cancellation import cancel_classes
from lentur.timetable.closures import close_studio
from lentur.timetable.creation import create_class, create_series
from lentur.timetable.drafts import ClassDraft, build_draft
from lentur.timetable.editing import edit_classes
from lentur.timetable.locking import Scope

MONDAY, WEDNESDAY, THURSDAY = 0, 2, 3


class Timetable:
    """Calls the timetable's services, each in a transaction of its own.

    The default class is on Thursday 14 January 2027 at 09:00.
    """

    def __init__(self, runtime, studio, trainer):
        self.runtime = runtime
        self.studio = studio
        self.draft = ClassDraft(
            trainer_id=trainer.id,
            type=ClassType.GROUP,
            title="Deep Stretch",
            description="",
            duration_min=60,
            capacity=10,
            price=150_000,
            day=date(2027, 1, 14),
            start_time=time(9),
        )

    async def call_service(self, service, *arguments):
        async with self.runtime.open_transaction() as session:
            return await service(session, *arguments)

    async def call_with_studio(self, service, studio, *arguments):
        async with self.runtime.open_transaction() as session:
            return await service(session, await session.merge(studio or self.studio), *arguments)

    async def create_class(self, studio=None, **values):
        return await self.call_with_studio(create_class, studio, replace(self.draft, **values))

    async def create_series(self, weekdays=(THURSDAY,), last_day=None, studio=None, **values):
        draft = replace(self.draft, **values)
        return await self.call_with_studio(create_series, studio, draft, weekdays, last_day)

    async def edit_classes(self, class_session, scope=Scope.CLASS, client_count=0, **values):
        draft = replace(build_draft(class_session), **values)
        return await self.call_service(edit_classes, class_session.id, draft, scope, client_count)

    async def cancel_classes(self, class_session, scope=Scope.CLASS, client_count=0):
        return await self.call_service(cancel_classes, class_session.id, scope, client_count)

    async def close_studio(self, first_day, last_day=None, client_count=0):
        arguments = (first_day, last_day or first_day, "Nyepi", client_count)
        return await self.call_with_studio(close_studio, None, *arguments)

    async def list_classes(self, *conditions):
        async with self.runtime.session_factory() as session:
            statement = CLASSES.where(*conditions).order_by(ClassSession.starts_at)
            return (await session.scalars(statement)).all()

    async def list_scheduled_days(self):
        classes = await self.list_classes(ClassSession.status == "scheduled")
        return [class_session.local_start.strftime("%a %d %b") for class_session in classes]


@pytest.fixture
async def canggu(factory):
    return await factory.create_studio()


@pytest.fixture
async def kemang(factory):
    return await factory.create_studio(name="Kemang", timezone="Asia/Jakarta")


@pytest.fixture
async def trainer(factory, canggu, kemang):
    return await factory.create_account(studios=[canggu, kemang])


@pytest.fixture
async def substitute(factory, canggu):
    return await factory.create_account(name="Dewi Lestari", studios=[canggu])


@pytest.fixture
def timetable(runtime, canggu, trainer):
    return Timetable(runtime, canggu, trainer)
