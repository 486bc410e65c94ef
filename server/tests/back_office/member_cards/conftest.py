import pytest


@pytest.fixture
async def payment_fields(factory):
    return {"method": "qris", "studio_id": (await factory.create_studio()).id}


@pytest.fixture
async def card(factory, client):
    return await factory.create_member_card(client.device.id)


@pytest.fixture
def card_path(card):
    return f"/admin/member-cards/{card.id}"
