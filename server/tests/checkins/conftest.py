from datetime import timedelta

import pytest

from lentur.clock import get_current_time
from lentur.tokens import generate_id
from tests.auth.support import create_trainer_headers
from tests.conftest import START_TIME

CLASS_START = START_TIME + timedelta(minutes=30)


@pytest.fixture
async def class_session(factory):
    """Starts in 30 minutes, so check-in is open."""
    return await factory.create_class(starts_at=CLASS_START)


@pytest.fixture
async def booking(factory, class_session, client):
    return await factory.create_booking(class_session.id, client.device, party_size=3)


@pytest.fixture
async def headers(runtime, class_session):
    return await create_trainer_headers(runtime, class_session.trainer_id)


@pytest.fixture
async def other_headers(runtime, factory):
    """The headers of a trainer who does not teach `class_session`."""
    return await create_trainer_headers(runtime, (await factory.create_account()).id)


@pytest.fixture
def scan_ticket(api, booking, headers):
    """Scan `booking` for its class. Keyword arguments replace fields of the request."""

    async def send_scan(headers=headers, scanned_at=None, **fields):
        body = {
            "code": booking.code,
            "sessionId": booking.session_id,
            "scannedAt": (scanned_at or get_current_time()).isoformat(),
            "scanId": generate_id(),
            **fields,
        }
        return await api.post("/checkins", json=body, headers=headers)

    return send_scan


@pytest.fixture
def list_roster_classes(api, headers):
    async def fetch_classes(**params):
        return (await api.get("/trainer/roster", params=params, headers=headers)).json()["classes"]

    return fetch_classes


@pytest.fixture
def cancel_booking(api, booking, client):
    return lambda: api.post(f"/bookings/{booking.id}/cancel", headers=client.headers)


@pytest.fixture
def live_events(runtime, monkeypatch):
    """The audience and topic of each event that is dispatched after this fixture is set up."""
    events = set()

    async def record_effects(effects):
        events.update((item.audience, item.topic) for item in effects.live_events)

    monkeypatch.setattr(runtime.dispatcher, "dispatch_effects", record_effects)
    return events
