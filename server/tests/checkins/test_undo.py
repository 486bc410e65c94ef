import asyncio

import pytest


@pytest.fixture(autouse=True)
async def scan_ticket_once(scan_ticket):
    await scan_ticket(scanId="scan-1")


@pytest.fixture
def undo_scan(api, headers):
    return lambda scan_id="scan-1", headers=headers: api.post(
        f"/checkins/{scan_id}/undo", headers=headers
    )


async def test_undo_returns_the_booking_to_confirmed(undo_scan, booking, reload_row):
    await undo_scan()

    stored = await reload_row(booking)
    assert (stored.status, stored.checked_in_at, stored.checked_in_by_id) == (
        "confirmed",
        None,
        None,
    )


async def test_concurrent_undos_all_succeed(undo_scan):
    responses = await asyncio.gather(*[undo_scan() for _ in range(5)])

    assert [response.status_code for response in responses] == [204] * 5


async def test_ticket_can_be_scanned_again(undo_scan, scan_ticket):
    await undo_scan()

    assert (await scan_ticket()).json()["result"] == "checked_in"


async def test_repeated_undo_leaves_a_later_check_in(undo_scan, scan_ticket, booking, reload_row):
    await undo_scan()
    await scan_ticket()

    await undo_scan()

    assert (await reload_row(booking)).status == "checked_in"


async def test_late_replay_does_not_restore_the_check_in(
    undo_scan, scan_ticket, booking, reload_row
):
    await undo_scan()

    await scan_ticket(scanId="scan-1")

    assert (await reload_row(booking)).status == "confirmed"


async def test_undo_of_a_repeat_scan_leaves_the_check_in(
    undo_scan, scan_ticket, booking, reload_row
):
    await scan_ticket(scanId="scan-2")

    await undo_scan("scan-2")

    assert (await reload_row(booking)).status == "checked_in"


async def test_unknown_scan_answers_404(undo_scan):
    assert (await undo_scan("scan-9")).json()["code"] == "scan_not_found"


async def test_another_trainer_cannot_undo(undo_scan, other_headers, booking, reload_row):
    assert (await undo_scan(headers=other_headers)).status_code == 404
    assert (await reload_row(booking)).status == "checked_in"


async def test_undo_refreshes_the_ticket_and_the_roster(
    undo_scan, booking, class_session, live_events
):
    await undo_scan()

    assert live_events == {(booking.device_id, "bookings"), (class_session.trainer_id, "roster")}
