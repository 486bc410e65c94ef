"""The studio that a page shows. The choice is remembered in the session cookie."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Query, Request

from lentur.dependencies import DatabaseSession
from lentur.schemas import Identifier
from lentur.studios.models import Studio
from lentur.studios.service import list_active_studios

STUDIO_KEY = "studio_id"
# For a time that belongs to no studio, such as that of a deletion request.
DEFAULT_ZONE = ZoneInfo("Asia/Jakarta")


@dataclass(frozen=True)
class StudioSelection:
    studios: Sequence[Studio]
    # None while no studio is active.
    current: Studio | None


async def get_studio_selection(
    request: Request,
    session: DatabaseSession,
    requested_id: Annotated[Identifier | None, Query(alias="studio")] = None,
) -> StudioSelection:
    studios = await list_active_studios(session)
    studios_by_id = {studio.id: studio for studio in studios}
    if requested_id in studios_by_id:
        request.session[STUDIO_KEY] = requested_id
    remembered_studio = studios_by_id.get(request.session.get(STUDIO_KEY, ""))
    return StudioSelection(studios, remembered_studio or next(iter(studios), None))


SelectedStudio = Annotated[StudioSelection, Depends(get_studio_selection)]
