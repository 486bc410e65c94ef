from typing import Annotated

from fastapi import APIRouter, Path, Query

from lentur.dependencies import AppRuntime, DatabaseSession
from lentur.error_responses import declare_errors
from lentur.schedule import service
from lentur.schedule.day_listing import list_classes_of_day
from lentur.schedule.errors import ClassNotFoundError
from lentur.schedule.schemas import ClassSessionResponse
from lentur.schemas import CalendarDate, Identifier, StorableText
from lentur.studios.service import StudioNotFoundError

router = APIRouter(tags=["schedule"])

StudioIdQuery = Annotated[Identifier, Query(alias="studioId")]


@router.get("/sessions", responses=declare_errors(StudioNotFoundError))
async def list_sessions(
    runtime: AppRuntime,
    studio_id: StudioIdQuery,
    day: Annotated[CalendarDate, Query(alias="date")],
) -> list[ClassSessionResponse]:
    """List the classes of one day in the studio's timezone, cancelled ones included."""
    async with runtime.autocommit_engine.connect() as connection:
        return await list_classes_of_day(connection, studio_id, day)


@router.get("/sessions/next", responses=declare_errors(ClassNotFoundError))
async def get_next_session(
    session: DatabaseSession,
    studio_id: StudioIdQuery,
    title: Annotated[StorableText, Query(max_length=200)],
) -> ClassSessionResponse:
    """Return the studio's next scheduled class with exactly this title."""
    class_session = await service.get_next_class(session, studio_id, title)
    return ClassSessionResponse.model_validate(class_session)


@router.get("/sessions/{id}", responses=declare_errors(ClassNotFoundError))
async def get_session(
    session: DatabaseSession, class_id: Annotated[Identifier, Path(alias="id")]
) -> ClassSessionResponse:
    return ClassSessionResponse.model_validate(await service.get_class(session, class_id))
