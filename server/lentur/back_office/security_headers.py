"""Response headers that confine what a back office page can load, and who can cache it."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def build_content_security_policy(public_url: str) -> str:
    return "; ".join(
        [
            "default-src 'self'",
            # Signed media links are on `public_url`; a recording is previewed from a blob.
            f"img-src 'self' data: blob: {public_url}",
            f"media-src 'self' blob: {public_url}",
            # Charts set their sizes in style attributes.
            "style-src-attr 'unsafe-inline'",
            "object-src 'none'",
            "base-uri 'none'",
            "form-action 'self'",
            "frame-ancestors 'none'",
        ]
    )


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp, public_url: str) -> None:
        self.app = app
        self.headers = {
            "Content-Security-Policy": build_content_security_policy(public_url),
            "X-Content-Type-Options": "nosniff",
            # The address of a password page holds its token.
            "Referrer-Policy": "same-origin",
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(self.headers)
                # Static files, which have an ETag, are revalidated. Pages are never stored.
                headers.setdefault("Cache-Control", "no-cache" if "etag" in headers else "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers)
