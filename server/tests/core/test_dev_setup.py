import os
import socket
import subprocess
import sys
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import func, select

from dev.api import create_dev_app
from dev.seed import seed_database
from lentur.bookings.models import Booking
from lentur.clock import get_current_time
from lentur.schedule.models import ClassSession
from tests.processes import find_free_port


async def seed_one_week(runtime):
    async with runtime.open_transaction() as session:
        await seed_database(session, past_days=1, future_days=6)


async def test_seeding_twice_duplicates_nothing(runtime, fetch_rows):
    await seed_one_week(runtime)
    booking_ids = await fetch_rows(select(Booking.id).order_by(Booking.id))

    await seed_one_week(runtime)

    assert booking_ids
    assert await fetch_rows(select(Booking.id).order_by(Booking.id)) == booking_ids


async def test_seeding_later_extends_the_timetable(runtime, fetch_rows, clock):
    await seed_one_week(runtime)
    clock.shift(timedelta(days=60))

    await seed_one_week(runtime)

    [last_start] = await fetch_rows(select(func.max(ClassSession.starts_at)))
    assert last_start > get_current_time()


def test_unreachable_database_gives_one_line_that_names_the_setting():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{bound_socket.getsockname()[1]}/lentur"

        result = subprocess.run(
            [sys.executable, "-m", "dev.prepare"],
            env=os.environ | {"DATABASE_URL": database_url},
            capture_output=True,
            text=True,
        )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith("Cannot use PostgreSQL at DATABASE_URL")


@pytest.mark.parametrize("path", ["/dev/mail", "/dev/pushes?token=phone"])
async def test_sent_messages_without_redis_answer_503_and_name_the_setting(monkeypatch, path):
    monkeypatch.setenv("REDIS_URL", f"redis://127.0.0.1:{find_free_port()}/0")
    transport = httpx2.ASGITransport(create_dev_app())

    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as api:
        response = await api.get(path)

    assert response.status_code == 503
    assert "REDIS_URL" in response.json()["message"]
