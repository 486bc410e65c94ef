import pytest

from tests.reliability.scenario import create_scenario


@pytest.fixture
async def scenario(shared_app, runtime):
    return await create_scenario(shared_app)
