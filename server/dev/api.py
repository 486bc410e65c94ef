"""The dev entry point of the API: `uvicorn --factory dev.api:create_dev_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import sent_messages
from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from lentur.main import create_app

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    app = create_app(settings, create_dev_adapters(settings))
    app.include_router(sent_messages.router)
    # Only the browser preview needs CORS; a phone does not.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
