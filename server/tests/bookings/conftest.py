import pytest


@pytest.fixture
async def class_session(factory):
    return await factory.create_class(capacity=6)


@pytest.fixture
async def mat(factory, class_session):
    return await factory.create_service(class_session.studio_id)


@pytest.fixture
async def booking(factory, client, class_session):
    """A party of 2 that `client` booked."""
    return await factory.create_booking(class_session.id, client.device, party_size=2)
