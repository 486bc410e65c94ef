"""The dev entry point of the API: `uvicorn --factory dev.api:create_dev_app`."""

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from redis import RedisError

from dev import sent_messages
from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from lentur.error_responses import build_domain_error_response
from lentur.errors import ServiceUnavailableError
from lentur.main import create_app

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


async def report_redis_outage(request: Request, error: Exception) -> JSONResponse:
    """The fake senders keep their messages in Redis."""
    return build_domain_error_response(ServiceUnavailableError("Redis at REDIS_URL is unreachable"))


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    app = create_app(settings, create_dev_adapters(settings))
    app.include_router(sent_messages.router)
    app.add_exception_handler(RedisError, report_redis_outage)
    # Only the browser preview needs CORS; a phone does not.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
