"""Dependencies that decide whether a request reaches its view."""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import unquote_to_bytes, urlsplit

from fastapi import Depends, HTTPException, Request, WebSocket
from starlette.requests import HTTPConnection
from starlette_wtf import csrf_protect

from lentur.auth.accounts import authenticate_admin
from lentur.auth.models import Account, Role
from lentur.dependencies import get_runtime
from lentur.schemas import reject_unstorable_text

AUTH_SUBJECT_KEY = "auth_subject"
URL_ENCODED_MEDIA_TYPE = "application/x-www-form-urlencoded"
FORM_MEDIA_TYPES = (URL_ENCODED_MEDIA_TYPE, "multipart/form-data")


class SignInRequiredError(Exception):
    """The request has no cookie of an active admin."""


async def find_signed_in_admin(connection: HTTPConnection) -> Account | None:
    """Return the cookie's admin, detached, so that a slow upload holds no database connection."""
    auth_subject = connection.session.get(AUTH_SUBJECT_KEY)
    if auth_subject is None:
        return None
    runtime = await get_runtime(connection)
    async with runtime.session_factory() as session:
        return await authenticate_admin(session, auth_subject)


async def find_socket_admin(websocket: WebSocket) -> Account | None:
    """Return the admin of a WebSocket handshake, unless another site's page opened it."""
    runtime = await get_runtime(websocket)
    own_hosts = (websocket.url.netloc, urlsplit(str(runtime.settings.public_url)).netloc)
    if websocket.headers.get("origin", "").partition("://")[2] not in own_hosts:
        return None
    return await find_signed_in_admin(websocket)


async def get_current_admin(request: Request) -> Account:
    admin = await find_signed_in_admin(request)
    if admin is None:
        raise SignInRequiredError
    # Error pages read it, to keep the navigation.
    request.state.admin = admin
    return admin


CurrentAdmin = Annotated[Account, Depends(get_current_admin)]


async def require_owner(admin: CurrentAdmin) -> None:
    if admin.role != Role.OWNER:
        raise HTTPException(HTTPStatus.FORBIDDEN)


async def read_text_fields(request: Request) -> list[tuple[str, str]]:
    """Return the name and value of each submitted field that is not a file."""
    fields = (await request.form()).multi_items()
    return [(name, value) for name, value in fields if isinstance(value, str)]


async def require_storable_input(request: Request) -> None:
    values = [*request.path_params.values(), *request.query_params.values()]
    encoded_input = request.scope["query_string"]
    if request.method == "POST":
        content_type = request.headers.get("content-type", "")
        if not content_type.startswith(FORM_MEDIA_TYPES):
            raise HTTPException(HTTPStatus.UNSUPPORTED_MEDIA_TYPE)
        if content_type.startswith(URL_ENCODED_MEDIA_TYPE):
            encoded_input += b"&" + await request.body()
        values += [value for _, value in await read_text_fields(request)]
    try:
        # Starlette would silently replace invalid UTF-8, such as an encoded lone surrogate.
        unquote_to_bytes(encoded_input).decode()
        reject_unstorable_text("".join(map(str, values)))
    except ValueError as error:
        raise HTTPException(HTTPStatus.BAD_REQUEST) from error


async def require_csrf_token(request: Request) -> None:
    """`csrf_protect` makes the check: the `csrf_token` field or the X-CSRF-Token header."""


OWNER_ONLY = [Depends(require_owner)]
REQUEST_CHECKS = [Depends(require_storable_input), Depends(csrf_protect(require_csrf_token))]
