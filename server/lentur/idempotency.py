"""The `Idempotency-Key` header, and the fingerprint that ties a key to one request body."""

from typing import Annotated

from fastapi import Header
from pydantic import BaseModel

from lentur.tokens import hash_token

IdempotencyKey = Annotated[
    str, Header(alias="Idempotency-Key", pattern=r"^[A-Za-z0-9_.:=+/-]{1,128}$")
]


def hash_request(request: BaseModel) -> str:
    return hash_token(request.model_dump_json())
