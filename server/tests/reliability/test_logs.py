"""What a real process writes to its standard output and error."""

import asyncio

import pytest
from sqlalchemy import text

from dev.factory import CONTACT
from tests.booking_requests import post_booking
from tests.processes import wait_until
from tests.reliability.api_routes import API_ROUTES
from tests.reliability.back_office_routes import BACK_OFFICE_ROUTES
from tests.reliability.servers import open_api


@pytest.fixture
async def unwritable_bookings(runtime):
    """Make each write of a booking fail with an error whose DETAIL line lists the whole row."""
    async with runtime.engine.begin() as connection:
        await connection.execute(
            text("ALTER TABLE bookings ADD CONSTRAINT injected_fault CHECK (false) NOT VALID")
        )
    yield
    async with runtime.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE bookings DROP CONSTRAINT injected_fault"))


async def read_output_until(capfd, expected_text):
    chunks = []

    async def has_expected_text():
        chunks.extend(capfd.readouterr())
        return expected_text in "".join(chunks)

    await wait_until(has_expected_text)
    return "".join(chunks)


async def test_an_unexpected_error_is_logged_without_the_values_of_its_row(
    runtime, factory, client, unwritable_bookings, capfd
):
    async with open_api(runtime.settings) as api:
        response = await post_booking(api, client, await factory.create_class())
        output = await read_output_until(capfd, "sqlalchemy.exc.IntegrityError")

    assert response.status_code == 500
    assert "injected_fault" in output
    assert "in apply_order" in output
    assert [value for value in (*CONTACT.values(), client.token) if value in output] == []


async def test_no_request_leaves_contact_details_or_tokens_in_the_log(runtime, scenario, capfd):
    async with open_api(runtime.settings) as api:
        for route in BACK_OFFICE_ROUTES + API_ROUTES:
            await route.send_request(api, route.build_request(scenario))
        # uvicorn logs a warning for a malformed request, which shows that its output is captured.
        _, writer = await asyncio.open_connection("127.0.0.1", api.base_url.port)
        writer.write(f"{CONTACT['email']} \0\r\n\r\n".encode())
        output = await read_output_until(capfd, "Invalid HTTP request")
        writer.close()

    secrets = [scenario.values[name] for name in ("ticket_code", "token", "signature")]
    secrets += [*scenario.refresh_tokens_by_role.values(), scenario.values["trainer_email"]]
    secrets += [value for row in scenario.headers_by_role.values() for value in row.values()]
    assert [value for value in (*CONTACT.values(), "Ana", *secrets) if value in output] == []
