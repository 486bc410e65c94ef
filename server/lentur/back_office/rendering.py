"""The Jinja environment, and the context that every template gets."""

from datetime import timedelta
from functools import partial
from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import Request, Response
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader, StrictUndefined
from lucide.jinja import lucide
from starlette_wtf import csrf_token

from lentur.auth.models import Role
from lentur.back_office.filters import FILTERS
from lentur.back_office.flash import pop_flash
from lentur.back_office.navigation import list_navigation_entries
from lentur.bookings.desk import is_no_show
from lentur.checkins.desk import is_check_in_open
from lentur.schedule.service import has_ended, has_started


def build_url(path: str, /, **query: object) -> str:
    """Append `query` to `path`, without its empty values."""
    query_string = urlencode({name: value for name, value in query.items() if value})
    return f"{path}?{query_string}" if query_string else path


def build_current_url(request: Request, /, **query: object) -> str:
    """Return the request's address with `query` replaced. None removes a parameter."""
    return build_url(request.url.path, **{**request.query_params, **query})


environment = Environment(
    loader=PackageLoader("lentur.back_office"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(FILTERS)
environment.globals.update(
    icon=partial(lucide, size=18, stroke_width=1.75, aria_hidden="true", **{"class": "icon"}),
    build_url=build_url,
    has_started=has_started,
    has_ended=has_ended,
    is_no_show=is_no_show,
    is_check_in_open=is_check_in_open,
    timedelta=timedelta,
)
templates = Jinja2Templates(env=environment)


def render_template(
    request: Request, name: str, context: dict[str, object], status_code: int = HTTPStatus.OK
) -> Response:
    admin = getattr(request.state, "admin", None)
    shared_context = {
        "admin": admin,
        "is_owner": admin is not None and admin.role == Role.OWNER,
        "navigation_entries": list_navigation_entries(admin) if admin else [],
        "unanswered_thread_count": 0,
        "csrf_token": csrf_token(request),
        "pop_flash": partial(pop_flash, request),
        "build_current_url": partial(build_current_url, request),
    }
    return templates.TemplateResponse(request, name, shared_context | context, status_code)
