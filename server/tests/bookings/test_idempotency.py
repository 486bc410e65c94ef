import asyncio

from tests.booking_requests import get_refusal, get_spots_left, post_booking


async def test_retry_returns_the_same_booking(api, client, class_session):
    first = await post_booking(api, client, class_session, key="key")

    second = await post_booking(api, client, class_session, key="key")

    assert second.json() == first.json()


async def test_concurrent_retries_take_spots_and_credits_once(
    api, client, factory, class_session, reload_row
):
    card = await factory.create_member_card(client.device.id)

    responses = await asyncio.gather(
        *(
            post_booking(api, client, class_session, key="key", memberCardId=card.id)
            for _ in range(8)
        )
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_spots_left(api, class_session) == 5
    assert (await reload_row(card)).credits_left == 4


async def test_retry_returns_the_booking_as_it_is_now(api, client, class_session):
    booking_id = (await post_booking(api, client, class_session, key="key")).json()["id"]
    await api.post(f"/bookings/{booking_id}/cancel", headers=client.headers)

    response = await post_booking(api, client, class_session, key="key")

    assert response.json()["status"] == "cancelled"


async def test_retry_succeeds_after_the_class_has_started(api, client, class_session, clock):
    await post_booking(api, client, class_session, key="key")
    clock.move_to(class_session.ends_at)

    assert (await post_booking(api, client, class_session, key="key")).status_code == 201


async def test_key_with_another_body_is_refused(api, client, class_session):
    await post_booking(api, client, class_session, key="key")

    response = await post_booking(api, client, class_session, key="key", partySize=2)

    assert get_refusal(response) == (422, "idempotency_key_reused")


async def test_key_used_concurrently_for_several_classes_books_one(api, client, factory):
    classes = [await factory.create_class() for _ in range(4)]

    responses = await asyncio.gather(
        *(post_booking(api, client, row, key="key") for row in classes)
    )

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


async def test_refusal_does_not_use_up_the_key(api, client, class_session):
    await post_booking(api, client, class_session, key="key", expectedTotal=1)

    assert (await post_booking(api, client, class_session, key="key")).status_code == 201


async def test_keys_are_unique_per_device(api, client, factory, class_session):
    first = await post_booking(api, client, class_session, key="key")

    second = await post_booking(api, await factory.create_client(), class_session, key="key")

    assert second.json()["id"] != first.json()["id"]
