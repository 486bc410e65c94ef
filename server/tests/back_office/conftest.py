import pytest

from lentur.auth.models import Role
from tests.back_office.browser import Browser


@pytest.fixture
async def visitor(shared_app, runtime):
    """A browser that is not signed in."""
    async with Browser(shared_app) as browser:
        yield browser


@pytest.fixture
async def owner(shared_app, factory):
    async with Browser(shared_app) as browser:
        await browser.sign_in(await factory.create_account(Role.OWNER, name="Ayu Lestari"))
        yield browser


@pytest.fixture
async def desk(shared_app, factory):
    async with Browser(shared_app) as browser:
        await browser.sign_in(await factory.create_account(Role.FRONT_DESK, name="Putu Ariani"))
        yield browser
