"""The base of all domain errors, and the errors that no single domain owns."""

from typing import ClassVar


class DomainError(Exception):
    """A refusal that rolls back the transaction and becomes a `{code, message}` response.

    `details` are further fields of `ErrorResponse`.
    """

    status_code: ClassVar[int] = 409
    code: ClassVar[str]

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class InvalidRequestError(DomainError):
    status_code = 422
    code = "invalid_request"


class IdempotencyKeyReusedError(DomainError):
    status_code = 422
    code = "idempotency_key_reused"

    def __init__(self) -> None:
        super().__init__("Idempotency-Key was already used with a different request body")


class InvalidTokenError(DomainError):
    status_code = 401
    code = "invalid_token"

    def __init__(self) -> None:
        super().__init__("The bearer token is missing, invalid or expired")


class NotFoundError(DomainError):
    """The resource does not exist, or belongs to someone else."""

    status_code = 404
    code = "not_found"


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__(
            f"Rate limit exceeded; retry in {retry_after_sec} seconds",
            retry_after_sec=retry_after_sec,
        )


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
