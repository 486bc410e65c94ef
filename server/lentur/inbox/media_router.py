from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse

from lentur.dependencies import AppRuntime
from lentur.error_responses import ResponseDeclarations, declare_errors
from lentur.inbox.errors import InvalidMediaUrlError, MediaNotFoundError
from lentur.inbox.media_urls import URL_PERIOD_SECONDS, verify_signature
from lentur.inbox.storage import MEDIA_TYPES, MediaFileName, get_media_directory
from lentur.schemas import Identifier

router = APIRouter(tags=["media"])

FILE_CONTENT: dict[str, object] = {media_type: {} for media_type in MEDIA_TYPES.values()}
FILE_RESPONSES: ResponseDeclarations = {
    200: {"description": "The whole file", "content": FILE_CONTENT},
    206: {"description": "The requested range", "content": FILE_CONTENT},
    416: {"description": "The requested range is outside the file"},
}
FILE_HEADERS = {
    "Cache-Control": f"private, max-age={URL_PERIOD_SECONDS}",
    "X-Content-Type-Options": "nosniff",
}


@router.get(
    "/media/{messageId}/{fileName}",
    response_class=FileResponse,
    responses=FILE_RESPONSES | declare_errors(InvalidMediaUrlError, MediaNotFoundError),
)
async def get_media(
    message_id: Annotated[Identifier, Path(alias="messageId")],
    file_name: Annotated[MediaFileName, Path(alias="fileName")],
    expires: Annotated[int, Query(ge=0, le=2**40)],
    signature: Identifier,
    runtime: AppRuntime,
) -> FileResponse:
    """Serve the `mediaUrl` or `posterUrl` of a message, with Range support."""
    verify_signature(runtime.settings, message_id, file_name, expires, signature)
    path = get_media_directory(runtime.settings, message_id) / file_name
    if not await aiofiles.os.path.isfile(path):
        raise MediaNotFoundError(f"Message {message_id} has no file {file_name}")
    return FileResponse(path, media_type=MEDIA_TYPES[file_name], headers=FILE_HEADERS)
