from datetime import UTC, datetime, timedelta

import pytest

from lentur.clock import get_current_time
from lentur.schedule.models import ClassStatus
from tests.booking_requests import get_refusal


async def list_class_ids(api, studio_id, day):
    response = await api.get("/sessions", params={"studioId": studio_id, "date": day})
    return [row["id"] for row in response.json()]


async def test_inactive_studio_is_not_listed(api, factory):
    await factory.create_studio(name="Canggu")
    await factory.create_studio(name="Ubud", active=False)

    assert [studio["name"] for studio in (await api.get("/studios")).json()] == ["Canggu"]


async def test_services_are_the_active_ones_of_the_studio(api, factory):
    studio, other_studio = await factory.create_studio(), await factory.create_studio()
    await factory.create_service(studio.id, name="Mat")
    await factory.create_service(studio.id, name="Strap", active=False)
    await factory.create_service(other_studio.id, name="Towel")

    response = await api.get(f"/studios/{studio.id}/services")

    assert [service["name"] for service in response.json()] == ["Mat"]


async def test_class_is_listed_with_its_trainer_spots_and_price(api, factory):
    class_session = await factory.create_class(capacity=5)
    await factory.create_booking(class_session.id, party_size=3)

    response = await api.get(
        "/sessions", params={"studioId": class_session.studio_id, "date": "2027-01-11"}
    )

    [row] = response.json()
    assert (row["trainerName"], row["spotsLeft"], row["price"]) == ("Made Wirawan", 2, 150_000)


async def test_early_class_is_listed_under_the_studio_date(api, factory):
    studio = await factory.create_studio(timezone="Asia/Jakarta")
    monday_at_six = datetime(2027, 1, 17, 23, tzinfo=UTC)
    class_session = await factory.create_class(studio_id=studio.id, starts_at=monday_at_six)

    assert await list_class_ids(api, studio.id, "2027-01-18") == [class_session.id]
    assert await list_class_ids(api, studio.id, "2027-01-17") == []


async def test_classes_are_ordered_by_start(api, factory):
    later = await factory.create_class()
    earlier = await factory.create_class(
        studio_id=later.studio_id, starts_at=later.starts_at - timedelta(hours=1)
    )

    assert await list_class_ids(api, later.studio_id, "2027-01-11") == [earlier.id, later.id]


async def test_unknown_studio_is_not_found(api):
    response = await api.get("/sessions", params={"studioId": "unknown", "date": "2027-01-11"})

    assert get_refusal(response) == (404, "studio_not_found")


@pytest.mark.parametrize("day", ["0001-01-01", "9999-12-31", "2027-02-30", "today"])
async def test_invalid_date_is_refused(api, day):
    response = await api.get("/sessions", params={"studioId": "studio", "date": day})

    assert get_refusal(response) == (422, "invalid_request")


async def test_next_class_skips_past_cancelled_and_differently_titled_classes(api, factory):
    studio_id, now, day = (await factory.create_studio()).id, get_current_time(), timedelta(days=1)
    await factory.create_class(studio_id=studio_id, starts_at=now - day)
    await factory.create_class(studio_id=studio_id, status=ClassStatus.CANCELLED)
    await factory.create_class(studio_id=studio_id, title="Splits Lab")
    expected = await factory.create_class(studio_id=studio_id, starts_at=now + day)

    response = await api.get(
        "/sessions/next", params={"studioId": studio_id, "title": "Deep Stretch"}
    )

    assert response.json()["id"] == expected.id
