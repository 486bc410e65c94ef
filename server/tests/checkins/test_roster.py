from datetime import datetime, timedelta

import pytest

from dev.factory import CONTACT
from tests.checkins.conftest import CLASS_START
from tests.statements import record_statements


@pytest.fixture
def add_class(factory, class_session):
    async def create_class(starts_at, **values):
        defaults = {"studio_id": class_session.studio_id, "trainer_id": class_session.trainer_id}
        return await factory.create_class(starts_at=starts_at, **defaults | values)

    return create_class


def list_ids(classes):
    return [item["id"] for item in classes]


@pytest.mark.parametrize(
    ("starts_at", "is_listed"),
    [
        ("2027-01-10T23:59+08:00", False),
        ("2027-01-11T00:00+08:00", True),
        ("2027-01-18T23:59+08:00", True),
        ("2027-01-19T00:00+08:00", False),
    ],
)
async def test_roster_covers_today_and_the_next_seven_days(
    add_class, list_roster_classes, starts_at, is_listed
):
    added = await add_class(datetime.fromisoformat(starts_at))

    classes = await list_roster_classes(**{"from": "2027-01-01", "to": "2027-02-01"})

    assert (added.id in list_ids(classes)) == is_listed


async def test_days_follow_each_studios_timezone(add_class, list_roster_classes, factory):
    kemang = await factory.create_studio(name="Kemang", timezone="Asia/Jakarta")
    added = await add_class(datetime.fromisoformat("2027-01-18T23:30+07:00"), studio_id=kemang.id)

    last_class = (await list_roster_classes())[-1]

    assert (last_class["id"], last_class["studio"]["timezone"]) == (added.id, "Asia/Jakarta")


async def test_from_and_to_narrow_the_roster(add_class, list_roster_classes):
    added = await add_class(CLASS_START + timedelta(days=3))
    await add_class(CLASS_START + timedelta(days=4))

    assert list_ids(await list_roster_classes(**{"from": "2027-01-12", "to": "2027-01-14"})) == [
        added.id
    ]


async def test_from_after_to_answers_422(api, headers):
    response = await api.get("/trainer/roster?from=2027-01-12&to=2027-01-11", headers=headers)

    assert response.status_code == 422


async def test_classes_of_other_trainers_are_absent(factory, class_session, list_roster_classes):
    await factory.create_class()

    assert list_ids(await list_roster_classes()) == [class_session.id]


async def test_booking_holds_what_the_door_needs(
    factory, class_session, client, list_roster_classes
):
    mat = await factory.create_service(class_session.studio_id)
    card = await factory.create_member_card(client.device.id, credits=1)
    booking = await factory.create_booking(
        class_session.id,
        client.device,
        party_size=2,
        guest_names=["Budi"],
        services=[{"service_id": mat.id, "qty": 2}],
        member_card_id=card.id,
    )

    assert (await list_roster_classes())[0]["bookings"] == [
        {
            "id": booking.id,
            "code": booking.code,
            "name": "Ana Putri",
            "phone": "+6281234567890",
            "partySize": 2,
            "guestNames": ["Budi"],
            "services": [
                {
                    "serviceId": mat.id,
                    "name": "Mat",
                    "qty": 2,
                    "unitPrice": 20_000,
                    "included": False,
                }
            ],
            "creditsUsed": 1,
            "amountDue": 190_000,
            "status": "confirmed",
            "checkedInAt": None,
            "scanId": None,
        }
    ]


async def test_counts_are_people(scan_ticket, factory, class_session, list_roster_classes):
    await factory.create_booking(class_session.id, party_size=2)
    await scan_ticket()

    [listed] = await list_roster_classes()

    assert (listed["checkedInCount"], listed["bookedCount"]) == (3, 5)


@pytest.mark.usefixtures("booking")
async def test_cancelled_party_leaves_the_count(
    api, factory, class_session, client, list_roster_classes
):
    party_of_two = await factory.create_booking(class_session.id, client.device, party_size=2)
    await api.post(f"/bookings/{party_of_two.id}/cancel", headers=client.headers)

    [listed] = await list_roster_classes()

    assert (listed["checkedInCount"], listed["bookedCount"]) == (0, 3)


async def test_cancelled_booking_stays_listed(cancel_booking, list_roster_classes):
    await cancel_booking()

    assert [item["status"] for item in (await list_roster_classes())[0]["bookings"]] == [
        "cancelled"
    ]


async def test_waitlist_is_listed_in_order(api, factory, add_class, list_roster_classes):
    full_class = await add_class(CLASS_START + timedelta(days=1), capacity=1)
    await factory.create_booking(full_class.id)
    for name in ("Wayan", "Budi"):
        body = {**CONTACT, "name": name, "sessionId": full_class.id, "partySize": 1}
        await api.post("/waitlist", json=body, headers=(await factory.create_client()).headers)

    waitlist = (await list_roster_classes())[-1]["waitlist"]

    assert [entry["name"] for entry in waitlist] == ["Wayan", "Budi"]


@pytest.mark.usefixtures("booking")
async def test_statement_count_is_independent_of_the_row_count(
    factory, add_class, list_roster_classes, runtime
):
    with record_statements(runtime) as initial_statements:
        await list_roster_classes()
    for day_count in range(1, 5):
        added = await add_class(CLASS_START + timedelta(days=day_count))
        await factory.create_booking(added.id)

    with record_statements(runtime) as statements:
        await list_roster_classes()

    assert len(statements) == len(initial_statements)
