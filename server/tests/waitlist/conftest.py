import pytest

from tests.booking_requests import post_waitlist_entry


@pytest.fixture
async def full_class(factory):
    return await factory.create_class(capacity=3)


@pytest.fixture(autouse=True)
async def booking(factory, client, full_class):
    """The party of 3 with which `client` fills the class."""
    return await factory.create_booking(full_class.id, client.device, party_size=3)


@pytest.fixture
def add_waiting_client(api, factory, full_class):
    async def create_and_join(party_size):
        waiting_client = await factory.create_client()
        await post_waitlist_entry(api, waiting_client, full_class, party_size)
        return waiting_client

    return create_and_join
