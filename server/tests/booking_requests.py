"""Requests that a client's phone sends about bookings and waitlists."""

from dev.factory import CONTACT
from lentur.tokens import generate_id


async def post_booking(api, client, class_session, *, key=None, **fields):
    body = {"sessionId": class_session.id, "partySize": 1, **CONTACT, **fields}
    headers = {**client.headers, "Idempotency-Key": key or generate_id()}
    return await api.post("/bookings", json=body, headers=headers)


async def put_booking(api, client, booking, **fields):
    body = {"sessionId": booking.session_id, "partySize": booking.party_size, **fields}
    return await api.put(f"/bookings/{booking.id}", json=body, headers=client.headers)


async def post_cancellation(api, client, booking):
    return await api.post(f"/bookings/{booking.id}/cancel", headers=client.headers)


async def get_bookings(api, client, **params):
    return (await api.get("/bookings", headers=client.headers, params=params)).json()


async def get_spots_left(api, class_session):
    return (await api.get(f"/sessions/{class_session.id}")).json()["spotsLeft"]


async def post_waitlist_entry(api, client, class_session, party_size=1):
    body = {"sessionId": class_session.id, "partySize": party_size, **CONTACT}
    return await api.post("/waitlist", json=body, headers=client.headers)


async def get_waitlist_entries(api, client):
    return (await api.get("/waitlist", headers=client.headers)).json()


def get_refusal(response):
    return response.status_code, response.json()["code"]
