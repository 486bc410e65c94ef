"""Gives the framework's plain-text refusal of an oversized body the API's error format."""

from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lentur.error_responses import build_error_response


class BodyLimitResponseMiddleware:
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
