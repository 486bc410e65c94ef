"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from contextlib import suppress
from ipaddress import ip_network
from typing import Annotated

from fastapi import BackgroundTasks, Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from lentur.after_commit import get_effects
from lentur.body_limit import require_body_within_limit
from lentur.runtime import Runtime

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def get_session(
    connection: HTTPConnection, background_tasks: BackgroundTasks
) -> AsyncIterator[AsyncSession]:
    """Provide the request's transaction. Its effects are dispatched after the response."""
    require_body_within_limit(connection)
    runtime = await get_runtime(connection)
    async with runtime.session_factory.begin() as session:
        yield session
    background_tasks.add_task(runtime.dispatcher.dispatch_effects, get_effects(session))


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the rate-limit key of the caller: its IPv4 address or its IPv6 subnet.

    uvicorn takes the address from X-Forwarded-For only for proxies in FORWARDED_ALLOW_IPS.
    """
    host = connection.client.host if connection.client else "unknown"
    if ":" in host and "." not in host:
        # A proxy that forwards the client's own header can pass any text.
        with suppress(ValueError):
            return str(ip_network((host, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
    return host


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
# The function scope commits before the response is sent, so a failed commit cannot answer 200.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
