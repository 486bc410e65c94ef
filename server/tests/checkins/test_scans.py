import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from lentur.clock import get_current_time
from tests.auth.support import create_trainer_headers
from tests.checkins.conftest import CLASS_START
from tests.conftest import START_TIME
from tests.statements import record_statements

OPENING_TIME = CLASS_START - timedelta(minutes=60)
CLASS_END = CLASS_START + timedelta(minutes=60)
ONE_SECOND = timedelta(seconds=1)


def get_result(response):
    return response.json()["result"]


async def test_valid_ticket_answers_with_its_booking(scan_ticket, booking):
    response = await scan_ticket(scanned_at=START_TIME)

    assert response.json() == {
        "result": "checked_in",
        "checkedInAt": "2027-01-11T00:00:00Z",
        "booking": {"id": booking.id, "name": "Ana Putri", "partySize": 3, "amountDue": 450_000},
    }


async def test_check_in_stores_the_scan_time_and_the_trainer(
    scan_ticket, booking, class_session, reload_row
):
    await scan_ticket(scanned_at=OPENING_TIME)

    stored = await reload_row(booking)
    assert (stored.status, stored.checked_in_at, stored.checked_in_by_id) == (
        "checked_in",
        OPENING_TIME,
        class_session.trainer_id,
    )


async def test_second_scan_reports_the_first_time(scan_ticket):
    await scan_ticket(scanned_at=START_TIME)

    body = (await scan_ticket()).json()

    assert (body["result"], body["checkedInAt"]) == ("already_checked_in", "2027-01-11T00:00:00Z")


async def test_cancelled_ticket_is_not_checked_in(scan_ticket, cancel_booking, booking, reload_row):
    await cancel_booking()

    assert get_result(await scan_ticket()) == "cancelled"
    assert (await reload_row(booking)).status == "cancelled"


@pytest.mark.parametrize("code", ["A" * 21, "", "https://example.com/menu", "'; --", "票" * 7000])
async def test_other_content_is_an_unknown_ticket(scan_ticket, code):
    assert get_result(await scan_ticket(code=code)) == "unknown_ticket"


async def test_ticket_of_another_class_reveals_no_client(scan_ticket, factory):
    other_booking = await factory.create_booking((await factory.create_class()).id)

    response = await scan_ticket(code=other_booking.code)

    assert response.json() == {"result": "wrong_class", "checkedInAt": None, "booking": None}


async def test_trainer_cannot_check_in_to_another_trainers_class(
    scan_ticket, other_headers, booking, reload_row
):
    assert (await scan_ticket(other_headers)).status_code == 404
    assert (await reload_row(booking)).status == "confirmed"


@pytest.mark.parametrize(
    ("scanned_at", "expected"),
    [
        (datetime(1970, 1, 1, tzinfo=UTC), "too_early"),
        (OPENING_TIME - ONE_SECOND, "too_early"),
        (OPENING_TIME, "checked_in"),
        (CLASS_END, "checked_in"),
        (CLASS_END + ONE_SECOND, "too_late"),
    ],
)
async def test_window_is_tested_against_the_scan_time(
    runtime, scan_ticket, class_session, clock, scanned_at, expected
):
    clock.shift(timedelta(days=1))
    headers = await create_trainer_headers(runtime, class_session.trainer_id)

    assert get_result(await scan_ticket(headers, scanned_at)) == expected


async def test_future_scan_time_is_clamped_to_now(scan_ticket, booking, reload_row):
    await scan_ticket(scanned_at=datetime(2100, 1, 1, tzinfo=UTC))

    assert START_TIME <= (await reload_row(booking)).checked_in_at <= get_current_time()


@pytest.mark.parametrize(
    "fields",
    [
        {"scannedAt": "2027-01-11T08:00:00"},
        {"scannedAt": "0001-01-01T00:00:00+14:00"},
        {"scannedAt": "9999-12-31T23:59:59-12:00"},
        {"code": "a\0b"},
        {"scanId": ""},
    ],
)
async def test_invalid_request_answers_422(scan_ticket, fields):
    assert (await scan_ticket(**fields)).status_code == 422


async def test_replay_returns_the_first_result(scan_ticket):
    first = await scan_ticket(scanId="scan-1")

    assert (await scan_ticket(scanId="scan-1")).json() == first.json()


async def test_replay_of_a_refusal_checks_nobody_in(scan_ticket, booking, reload_row):
    await scan_ticket(scanId="scan-1", scanned_at=OPENING_TIME - ONE_SECOND)

    assert get_result(await scan_ticket(scanId="scan-1")) == "too_early"
    assert (await reload_row(booking)).status == "confirmed"


async def test_scan_id_of_another_trainer_is_refused(runtime, scan_ticket, factory):
    await scan_ticket(scanId="scan-1")
    other_class = await factory.create_class()
    other_headers = await create_trainer_headers(runtime, other_class.trainer_id)

    response = await scan_ticket(other_headers, scanId="scan-1", sessionId=other_class.id)

    assert response.json()["code"] == "scan_id_reused"


async def test_concurrent_scans_of_one_ticket_produce_one_check_in(scan_ticket):
    responses = await asyncio.gather(*[scan_ticket() for _ in range(10)])

    assert sorted(map(get_result, responses)) == ["already_checked_in"] * 9 + ["checked_in"]


async def test_concurrent_replays_all_return_the_first_result(scan_ticket):
    responses = await asyncio.gather(*[scan_ticket(scanId="scan-1") for _ in range(10)])

    assert list(map(get_result, responses)) == ["checked_in"] * 10


async def test_scan_racing_a_cancellation_has_one_winner(
    scan_ticket, cancel_booking, booking, reload_row
):
    scan_response, cancel_response = await asyncio.gather(scan_ticket(), cancel_booking())

    status = (await reload_row(booking)).status
    assert (get_result(scan_response), cancel_response.status_code, status) in [
        ("checked_in", 409, "checked_in"),
        ("cancelled", 200, "cancelled"),
    ]


async def test_check_in_refreshes_the_ticket_and_the_roster(
    scan_ticket, booking, class_session, live_events
):
    await scan_ticket()

    assert live_events == {(booking.device_id, "bookings"), (class_session.trainer_id, "roster")}


async def test_check_in_takes_four_statements(runtime, scan_ticket):
    with record_statements(runtime) as statements:
        await scan_ticket()

    assert len(statements) == 4
