"""The live events of admins. Their cookie is sent only to paths under /admin."""

from fastapi import APIRouter, WebSocket, status

from lentur.after_commit import ADMIN_AUDIENCE
from lentur.back_office.guards import find_socket_admin
from lentur.live.connection import serve_events

router = APIRouter()


@router.websocket("/live")
async def stream_admin_changes(websocket: WebSocket) -> None:
    if await find_socket_admin(websocket) is None:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    await websocket.accept()
    await serve_events(websocket, [ADMIN_AUDIENCE], is_staff=True)
