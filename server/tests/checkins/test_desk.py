import pytest

from lentur.auth.models import Role
from lentur.checkins.service import check_in_at_desk, undo_check_in_at_desk


@pytest.fixture
async def admin(factory):
    return await factory.create_account(Role.FRONT_DESK)


@pytest.fixture
def check_in_booking(runtime, admin):
    async def run_check_in(booking):
        async with runtime.open_transaction() as session:
            return await check_in_at_desk(session, admin, booking.id)

    return run_check_in


async def test_desk_check_in_records_the_admin(check_in_booking, admin, booking, reload_row):
    await check_in_booking(booking)

    assert (await reload_row(booking)).checked_in_by_id == admin.id


async def test_window_applies_to_the_desk(check_in_booking, factory):
    later_booking = await factory.create_booking((await factory.create_class()).id)

    assert (await check_in_booking(later_booking)).result == "too_early"


async def test_ticket_can_be_scanned_after_an_undo_at_the_desk(runtime, scan_ticket, booking):
    await scan_ticket()
    async with runtime.open_transaction() as session:
        await undo_check_in_at_desk(session, booking.id)

    assert (await scan_ticket()).json()["result"] == "checked_in"


async def test_trainer_can_undo_a_desk_check_in(
    api, check_in_booking, booking, headers, list_roster_classes, reload_row
):
    await check_in_booking(booking)
    scan_id = (await list_roster_classes())[0]["bookings"][0]["scanId"]

    await api.post(f"/checkins/{scan_id}/undo", headers=headers)

    assert (await reload_row(booking)).status == "confirmed"
