from datetime import datetime

from sqlalchemy import update

from lentur.cards.models import CardProduct
from lentur.cards.tasks import process_card_deadlines
from tests.booking_requests import get_refusal, post_booking
from tests.card_requests import (
    buy_card,
    get_cards,
    get_purchase,
    post_purchase,
    post_purchase_cancellation,
)


async def test_order_needs_no_verifier_and_awaits_payment_for_14_days(api, client, product):
    await post_purchase(api, client, product)

    [card] = await get_cards(api, client)
    assert (card["status"], card["creditsLeft"], card["expiresAt"]) == ("pending", 0, None)
    assert card["payBy"] == "2027-01-25T17:00:00Z"


async def test_pending_card_pays_for_no_class(api, client, factory, product):
    card = (await buy_card(api, client, product))["card"]

    class_session = await factory.create_class()
    response = await post_booking(api, client, class_session, memberCardId=card["id"])

    assert get_refusal(response) == (409, "card_unusable")


async def test_card_keeps_the_terms_that_it_was_bought_with(api, client, product, runtime):
    await post_purchase(api, client, product)

    async with runtime.open_transaction() as session:
        await session.execute(update(CardProduct).values(credits=1, price=900_000))

    [card] = await get_cards(api, client)
    assert (card["credits"], card["price"]) == (5, 650_000)


async def test_withdrawn_package_cannot_be_ordered(api, client, factory):
    product = await factory.create_card_product(active=False)

    assert get_refusal(await post_purchase(api, client, product)) == (409, "card_product_withdrawn")


async def test_unknown_package_is_not_found(api, client, product):
    response = await post_purchase(api, client, product, productId="unknown")

    assert get_refusal(response) == (404, "card_product_not_found")


async def test_cancelled_order_leaves_no_card(api, client, product):
    purchase = await buy_card(api, client, product)

    response = await post_purchase_cancellation(api, client, purchase)

    assert response.json()["status"] == "cancelled"
    assert await get_cards(api, client) == []


async def test_cancelling_twice_has_the_same_result(api, client, product):
    purchase = await buy_card(api, client, product)

    first = await post_purchase_cancellation(api, client, purchase)
    second = await post_purchase_cancellation(api, client, purchase)

    assert second.json() == first.json()


async def test_another_device_cannot_cancel_an_order(api, client, factory, product):
    purchase = await buy_card(api, client, product)

    response = await post_purchase_cancellation(api, await factory.create_client(), purchase)

    assert get_refusal(response) == (404, "purchase_not_found")


async def test_order_is_kept_through_its_14th_day(api, client, product, runtime, clock):
    await post_purchase(api, client, product)

    clock.move_to(datetime.fromisoformat("2027-01-25T23:59+07:00"))
    await process_card_deadlines(runtime)

    assert len(await get_cards(api, client)) == 1


async def test_order_lapses_after_14_days(api, client, product, runtime, clock):
    purchase = await buy_card(api, client, product)

    clock.move_to(datetime.fromisoformat("2027-01-26T00:00+07:00"))
    await process_card_deadlines(runtime)

    assert (await get_purchase(api, client, purchase["paymentRef"])).json()["status"] == "lapsed"
    assert await get_cards(api, client) == []
