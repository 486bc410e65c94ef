"""Conversion of exceptions to error responses, and their declaration in OpenAPI."""

import logging
from collections import defaultdict
from http import HTTPStatus
from typing import Any

from asyncpg import InterfaceError, PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from lentur.errors import DomainError, InvalidRequestError, ServiceUnavailableError
from lentur.schemas import ApiModel

logger = logging.getLogger(__name__)

ResponseDeclarations = dict[int | str, dict[str, Any]]

# Connection exception, transaction rollback, insufficient resources, lock not available,
# operator intervention.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "40", "53", "55P03", "57")
# asyncpg's own exceptions and socket errors are raised unwrapped while connecting.
DATABASE_ERRORS = (
    DBAPIError,
    PoolTimeoutError,
    PostgresError,
    InterfaceError,
    ConnectionError,
    TimeoutError,
)
MAX_REPORTED_FIELD_COUNT = 20


class FieldError(ApiModel):
    field: str
    code: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: list[FieldError] | None = None
    spots_left: int | None = None
    total: int | None = None
    amount_due: int | None = None
    retry_after_sec: int | None = None


def declare_errors(*error_classes: type[DomainError]) -> ResponseDeclarations:
    """Build the `responses` argument of a route that raises `error_classes`."""
    codes_by_status = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[error_class.status_code].append(f"`{error_class.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


COMMON_ERRORS: ResponseDeclarations = {
    400: {"model": ErrorResponse, "description": "`bad_request`"},
    413: {"model": ErrorResponse, "description": "`content_too_large`"},
    **declare_errors(InvalidRequestError, ServiceUnavailableError),
}


def build_error_response(
    status_code: int, code: str, message: str, **details: object
) -> JSONResponse:
    body = ErrorResponse.model_validate({"code": code, "message": message, **details})
    response = JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code)
    # A 410 is cacheable by default, and would be replayed to the phone's next device token.
    response.headers["Cache-Control"] = "no-store"
    if body.retry_after_sec is not None:
        response.headers["Retry-After"] = str(body.retry_after_sec)
    if status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def build_domain_error_response(error: DomainError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.message, **error.details)


def is_transient_database_error(error: Exception) -> bool:
    """Tell whether a retry can succeed: an outage, a deadlock or a lock timeout."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)
    return True


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        return build_domain_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is never echoed: it may hold contact details or unencodable text.
        fields = [
            FieldError(field=".".join(map(str, issue["loc"][1:])) or "body", code=issue["type"])
            for issue in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        summary = ", ".join(f"{field.field} ({field.code})" for field in fields)
        return build_domain_error_response(InvalidRequestError(f"Invalid {summary}", fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        if not is_transient_database_error(error):
            raise error
        logger.warning("Database unavailable: %s", type(error).__name__)
        return build_domain_error_response(
            ServiceUnavailableError("The database is unavailable or busy; retry the request")
        )

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
