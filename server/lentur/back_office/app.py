"""Assembly of the back office, which is mounted at /admin."""

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.sessions import SessionMiddleware
from starlette_wtf import CSRFProtectMiddleware

from lentur.back_office import live, passwords, services, sign_in, studios, today
from lentur.back_office.accounts import access, admins, trainers
from lentur.back_office.bookings import changes, classes, details, payments
from lentur.back_office.card_packages import router as card_packages
from lentur.back_office.error_pages import install_error_pages
from lentur.back_office.guards import REQUEST_CHECKS, get_current_admin
from lentur.back_office.inbox import router as inbox
from lentur.back_office.member_cards import router as member_cards
from lentur.back_office.privacy import router as privacy
from lentur.back_office.reports import router as reports
from lentur.back_office.schedule import router as schedule
from lentur.back_office.security_headers import SecurityHeadersMiddleware
from lentur.runtime import Runtime

SESSION_COOKIE_NAME = "lentur_admin"

PUBLIC_ROUTERS = (sign_in.router, passwords.router)
ADMIN_ROUTERS = (
    today.router,
    classes.router,
    details.router,
    changes.router,
    payments.router,
    schedule.router,
    inbox.router,
    card_packages.router,
    member_cards.router,
    reports.router,
    privacy.router,
    studios.router,
    services.router,
    trainers.router,
    admins.router,
    access.router,
)


def create_back_office(runtime: Runtime) -> FastAPI:
    settings = runtime.settings
    secret_key = settings.secret_key.get_secret_value()
    app = FastAPI(openapi_url=None)
    app.state.runtime = runtime
    install_error_pages(app)

    # The Referer check would fail behind a proxy that rewrites Host; the token does not need it.
    app.add_middleware(
        CSRFProtectMiddleware, csrf_secret=secret_key, csrf_time_limit=None, csrf_ssl_strict=False
    )
    app.add_middleware(
        SessionMiddleware,
        secret_key=secret_key,
        session_cookie=SESSION_COOKIE_NAME,
        path="/admin",
        https_only=settings.public_url.scheme == "https",
    )
    app.add_middleware(SecurityHeadersMiddleware)

    for router in PUBLIC_ROUTERS:
        app.include_router(router, dependencies=REQUEST_CHECKS)
    # Authentication comes first, so that an anonymous request's body is never read.
    for router in ADMIN_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_current_admin), *REQUEST_CHECKS])
    app.include_router(live.router)
    app.mount("/static", StaticFiles(packages=[("lentur.back_office", "static")]))
    return app
