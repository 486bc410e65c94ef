import pytest
from sqlalchemy import select

from dev.fake_receipts import FakeReceiptVerifier
from lentur.adapters import Adapters
from lentur.notifications.models import Notification


@pytest.fixture
def store(runtime):
    verifier = FakeReceiptVerifier(runtime.settings)
    runtime.adapters = Adapters(receipt_verifier=verifier)
    return verifier


@pytest.fixture
async def product(factory):
    return await factory.create_card_product()


@pytest.fixture
async def card(factory, client):
    """5 group credits, valid through 10 February."""
    return await factory.create_member_card(client.device.id)


@pytest.fixture
def fetch_notifications(fetch_all):
    async def fetch_notifications_of_kind(kind, channel="email"):
        return await fetch_all(select(Notification).filter_by(kind=kind, channel=channel))

    return fetch_notifications_of_kind
