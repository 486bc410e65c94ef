"""The health endpoint, for load balancers and monitors."""

from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from lentur.dependencies import AppRuntime, DatabaseSession
from lentur.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health(session: DatabaseSession, runtime: AppRuntime) -> Health:
    """`degraded`: Redis is down, so pushes, mail and live updates wait. 503: PostgreSQL is down."""
    await session.execute(select(1))
    try:
        await runtime.redis.ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
