from typing import Annotated

from fastapi import APIRouter, Path, Query

from lentur.dependencies import DatabaseSession
from lentur.error_responses import declare_errors
from lentur.schedule import service
from lentur.schedule.errors import ClassNotFoundError
from lentur.schedule.schemas import ClassSessionResponse
from lentur.schemas import CalendarDate, Identifier, StorableText
from lentur.studios.service import StudioNotFoundError, get_studio

router = APIRouter(tags=["schedule"])

StudioIdQuery = Annotated[Identifier, Query(alias="studioId")]


@router.get("/sessions", responses=declare_errors(StudioNotFoundError))
async def list_sessions(
    session: DatabaseSession,
    studio_id: StudioIdQuery,
    day: Annotated[CalendarDate, Query(alias="date")],
) -> list[ClassSessionResponse]:
    """List the classes of one day in the studio's timezone, cancelled ones included."""
    studio = await get_studio(session, studio_id)
    classes = await service.list_classes(session, studio, day, day)
    return [ClassSessionResponse.model_validate(class_session) for class_session in classes]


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
