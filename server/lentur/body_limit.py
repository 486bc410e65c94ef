"""Refusing an oversized body before its request takes effect, in the API's error format."""

from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lentur.error_responses import build_error_response


def require_body_within_limit(connection: HTTPConnection) -> None:
    """Starlette lets a route that reads no body run, and only then replaces its response."""
    content_length = int(connection.headers.get("content-length", 0))
    if content_length > connection.scope.get(MAX_BODY_SIZE_SCOPE_KEY, content_length):
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)


class BodyLimitResponseMiddleware:
    """Replaces the framework's plain-text refusal."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                response = build_error_response(
                    message["status"], "content_too_large", "The request body exceeds its limit"
                )
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
