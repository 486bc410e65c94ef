import asyncio

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from lentur.auth.models import Account, Role
from lentur.cli import app
from tests.back_office.browser import get_location

PASSWORD = "a-long-first-password"


@pytest.fixture
def create_admin(runtime, database_url):
    def run_command(email="Ayu@Example.com", password=PASSWORD):
        # The command runs its own event loop.
        return asyncio.to_thread(
            CliRunner().invoke,
            app,
            ["create-admin", "--name", "Ayu Lestari", "--email", email],
            input=f"{password}\n",
            env={"DATABASE_URL": str(database_url)},
        )

    return run_command


async def test_created_admin_is_an_owner_who_can_sign_in(create_admin, visitor, fetch_rows):
    await create_admin()

    [admin] = await fetch_rows(select(Account))
    assert (admin.role, admin.email) == (Role.OWNER, "ayu@example.com")
    assert get_location(await visitor.sign_in(admin, PASSWORD)) == "/admin/"


async def test_short_password_creates_no_admin(create_admin, fetch_rows):
    result = await create_admin(password="short")

    assert (result.exit_code, await fetch_rows(select(Account))) == (1, [])


async def test_invalid_email_is_explained(create_admin):
    assert "Invalid email" in (await create_admin(email="ayu")).stderr


async def test_duplicate_email_is_explained(create_admin):
    await create_admin()

    assert "Another admin has this email" in (await create_admin()).stderr
