"""Assembly of the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from lentur import health
from lentur.adapters import Adapters
from lentur.auth import router as auth
from lentur.back_office.app import create_back_office
from lentur.body_limit import BodyLimitResponseMiddleware
from lentur.bookings import router as bookings
from lentur.cards import router as cards
from lentur.checkins import router as checkins
from lentur.delivery import router as delivery
from lentur.devices import router as devices
from lentur.error_responses import COMMON_ERRORS, install_error_handlers
from lentur.inbox import router as inbox
from lentur.live import router as live
from lentur.privacy import router as privacy
from lentur.restore import router as restore
from lentur.runtime import Runtime
from lentur.schedule import router as schedule
from lentur.settings import Settings
from lentur.studios import router as studios
from lentur.waitlist import router as waitlist

MAX_BODY_BYTES = 64 * 1024

# Routes are matched in order, so the most frequently called come first.
ROUTERS = (
    schedule.router,
    bookings.router,
    checkins.router,
    studios.router,
    devices.router,
    waitlist.router,
    cards.router,
    restore.router,
    inbox.router,
    privacy.router,
    auth.router,
    delivery.router,
    live.router,
    health.router,
)


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = Runtime(settings, adapters)

    @asynccontextmanager
    async def close_runtime_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
        yield
        await runtime.close()

    app = FastAPI(
        title="Lentur",
        version="1.0.0",
        # The interactive pages load scripts from a CDN.
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        lifespan=close_runtime_on_shutdown,
        middleware=[
            Middleware(BodyLimitResponseMiddleware),
            Middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES),
        ],
        responses=COMMON_ERRORS,
        generate_unique_id_function=build_operation_id,
    )
    app.state.runtime = runtime
    install_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/admin", create_back_office(runtime))
    return app
