import asyncio

import pytest

from tests.booking_requests import get_refusal
from tests.card_requests import build_receipt, get_cards, post_purchase


@pytest.mark.usefixtures("store")
async def test_replay_returns_the_purchase_as_it_is_now(api, client, product):
    receipt = build_receipt(product)
    first = await post_purchase(api, client, product, key="key", receipt=receipt)

    replay = await post_purchase(api, client, product, key="key", receipt=receipt)

    assert replay.json()["paymentRef"] == first.json()["paymentRef"]
    assert replay.json()["status"] == "paid"


async def test_concurrent_replays_create_one_card(api, client, product):
    responses = await asyncio.gather(
        *(post_purchase(api, client, product, key="key") for _ in range(8))
    )

    assert {response.status_code for response in responses} == {201}
    assert len(await get_cards(api, client)) == 1


async def test_key_with_another_body_is_refused(api, client, product):
    await post_purchase(api, client, product, key="key")

    response = await post_purchase(api, client, product, key="key", name="Budi")

    assert get_refusal(response) == (422, "idempotency_key_reused")


async def test_key_is_scoped_to_its_device(api, client, factory, product):
    first = await post_purchase(api, client, product, key="key")

    second = await post_purchase(api, await factory.create_client(), product, key="key")

    assert second.json()["paymentRef"] != first.json()["paymentRef"]


@pytest.mark.parametrize(
    "fields", [{"phone": "12ab"}, {"email": "ana"}, {"receipt": ""}, {"receipt": "a\0b"}]
)
async def test_invalid_field_is_refused(api, client, product, fields):
    response = await post_purchase(api, client, product, **fields)

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize("setting", ["purchase_limit_per_device", "purchase_limit_per_address"])
async def test_purchase_over_the_limit_creates_no_card(api, client, product, runtime, setting):
    setattr(runtime.settings, setting, "1/day")
    await post_purchase(api, client, product)

    response = await post_purchase(api, client, product)

    assert get_refusal(response) == (429, "rate_limited")
    assert len(await get_cards(api, client)) == 1


async def test_replay_is_not_rate_limited(api, client, product, runtime):
    runtime.settings.purchase_limit_per_device = "1/day"
    await post_purchase(api, client, product, key="key")

    assert (await post_purchase(api, client, product, key="key")).status_code == 201
