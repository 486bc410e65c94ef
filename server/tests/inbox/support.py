"""Requests that a client's phone sends about its chats, and a view of the media directory."""

from lentur.tokens import generate_id


async def post_message(api, client, thread, text="Is Deep Stretch okay for my back?", *, key=None):
    headers = {**client.headers, "Idempotency-Key": key or generate_id()}
    return await api.post(f"/threads/{thread.id}/messages", json={"text": text}, headers=headers)


async def get_message_page(api, client, thread, **params):
    path = f"/threads/{thread.id}/messages"
    return (await api.get(path, headers=client.headers, params=params)).json()


async def get_messages(api, client, thread):
    return (await get_message_page(api, client, thread))["items"]


async def get_threads(api, client):
    return (await api.get("/threads", headers=client.headers)).json()


def list_media_files(runtime):
    return sorted(path for path in runtime.settings.media_directory.rglob("*") if path.is_file())
