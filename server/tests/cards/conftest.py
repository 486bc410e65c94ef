import pytest

from dev.fake_receipts import FakeReceiptVerifier
from lentur.adapters import Adapters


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
