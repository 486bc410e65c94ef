from typing import Annotated

from fastapi import APIRouter, Path

from lentur.dependencies import DatabaseSession
from lentur.error_responses import declare_errors
from lentur.schemas import Identifier
from lentur.studios import service
from lentur.studios.schemas import ServiceResponse, StudioResponse

router = APIRouter(tags=["studios"])


@router.get("/studios")
async def list_studios(session: DatabaseSession) -> list[StudioResponse]:
    studios = await service.list_active_studios(session)
    return [StudioResponse.model_validate(studio) for studio in studios]


@router.get("/studios/{studioId}/services", responses=declare_errors(service.StudioNotFoundError))
async def list_services(
    session: DatabaseSession, studio_id: Annotated[Identifier, Path(alias="studioId")]
) -> list[ServiceResponse]:
    studio = await service.get_studio(session, studio_id)
    services = await service.list_active_services(session, studio.id)
    return [ServiceResponse.model_validate(row) for row in services]
