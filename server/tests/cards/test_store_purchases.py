import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lentur.adapters import Adapters, ReceiptState
from lentur.cards import receipts
from lentur.cards.models import CardPurchase, MemberCard
from lentur.cards.tasks import process_card_deadlines, recheck_store_purchases
from lentur.payments.models import Payment
from tests.booking_requests import get_refusal
from tests.card_requests import (
    build_receipt,
    buy_card,
    get_cards,
    get_purchase,
    post_purchase,
    post_purchase_cancellation,
)

pytestmark = pytest.mark.usefixtures("store")


async def get_card_statuses(api, client):
    return [card["status"] for card in await get_cards(api, client)]


async def test_purchase_is_pending_until_its_receipt_is_verified(api, client, product):
    response = await post_purchase(api, client, product, receipt=build_receipt(product))

    assert response.status_code == 201
    assert response.json()["status"] == "pending"
    assert response.json()["card"]["creditsLeft"] == 0


async def test_approved_receipt_activates_the_card(api, client, product):
    purchase = await buy_card(api, client, product, receipt=build_receipt(product))

    assert purchase["status"] == "paid"
    assert (purchase["card"]["status"], purchase["card"]["creditsLeft"]) == ("active", 5)


async def test_validity_ends_at_midnight_in_jakarta(api, client, product):
    purchase = await buy_card(api, client, product, receipt=build_receipt(product))

    assert purchase["card"]["expiresAt"] == "2027-02-10T17:00:00Z"


async def test_activation_records_the_payment(api, client, product, fetch_rows):
    await buy_card(api, client, product, receipt=build_receipt(product))

    [payment] = await fetch_rows(select(Payment))
    assert (payment.amount, payment.method) == (650_000, "app_store")


async def test_activation_mails_a_receipt(api, client, product, list_notifications):
    purchase = await buy_card(api, client, product, receipt=build_receipt(product))

    [email] = await list_notifications("card_activated", channel="email")
    assert email.email == "ana@example.com"
    assert email.context["payment_ref"] == purchase["paymentRef"]


async def test_settled_purchase_keeps_no_receipt(api, client, product, fetch_rows):
    await buy_card(api, client, product, receipt=build_receipt(product))

    assert await fetch_rows(select(CardPurchase.receipt)) == [None]


async def test_declined_payment_leaves_no_card(api, client, product, fetch_rows):
    purchase = await buy_card(api, client, product, receipt=build_receipt(product, "decline"))

    assert (purchase["status"], purchase["card"]) == ("declined", None)
    assert await fetch_rows(select(MemberCard)) == []


async def test_receipt_that_the_store_does_not_know_is_declined(api, client, product):
    assert (await buy_card(api, client, product, receipt="forged"))["status"] == "declined"


async def test_receipt_for_another_product_is_declined(api, client, factory, product):
    larger_product = await factory.create_card_product(credits=10)

    purchase = await buy_card(api, client, larger_product, receipt=build_receipt(product))

    assert purchase["status"] == "declined"


async def test_receipt_declined_for_another_product_still_buys_its_own(
    api, client, factory, product
):
    receipt = build_receipt(product)
    await buy_card(api, client, await factory.create_card_product(), receipt=receipt)

    assert (await buy_card(api, client, product, receipt=receipt))["status"] == "paid"


async def test_replayed_receipt_activates_no_second_card(api, client, product):
    receipt = build_receipt(product)
    await buy_card(api, client, product, receipt=receipt)

    replay = await buy_card(api, client, product, receipt=receipt)

    assert replay["status"] == "declined"
    assert await get_card_statuses(api, client) == ["active"]


async def test_receipt_sent_by_several_devices_at_once_activates_one_card(
    api, factory, product, fetch_rows
):
    receipt = build_receipt(product)
    clients = [await factory.create_client() for _ in range(8)]

    await asyncio.gather(*(buy_card(api, other, product, receipt=receipt) for other in clients))

    assert await fetch_rows(select(MemberCard.credits_left)) == [5]
    assert await fetch_rows(select(Payment.amount)) == [650_000]


async def test_copy_of_a_pending_receipt_cannot_take_its_payment(api, client, factory, product):
    receipt = build_receipt(product, "delay")
    await buy_card(api, client, product, receipt=receipt)

    copy = await buy_card(api, await factory.create_client(), product, receipt=receipt)

    assert copy["status"] == "declined"


async def test_no_receipt_is_accepted_without_a_verifier(api, client, product, runtime):
    runtime.adapters = Adapters()

    response = await post_purchase(api, client, product, receipt=build_receipt(product))

    assert get_refusal(response) == (503, "store_billing_unavailable")
    assert await get_cards(api, client) == []


async def test_paid_receipt_is_honored_after_its_package_is_withdrawn(api, client, factory):
    product = await factory.create_card_product(active=False)

    purchase = await buy_card(api, client, product, receipt=build_receipt(product))

    assert purchase["status"] == "paid"


async def test_payment_that_settles_at_minute_five_gives_one_active_card(
    api, client, product, runtime, clock
):
    await buy_card(api, client, product, receipt=build_receipt(product, "delay"))
    assert await get_card_statuses(api, client) == ["pending"]

    clock.shift(timedelta(minutes=5))
    await recheck_store_purchases(runtime)

    assert await get_card_statuses(api, client) == ["active"]


async def test_concurrent_checks_grant_the_credits_once(
    api, client, product, runtime, store, fetch_rows
):
    receipt = build_receipt(product, "delay")
    purchase = await buy_card(api, client, product, receipt=receipt)
    await store.settle_receipt(receipt, ReceiptState.PURCHASED)

    await asyncio.gather(
        *(receipts.check_store_purchase(runtime, purchase["paymentRef"]) for _ in range(8))
    )

    assert await fetch_rows(select(MemberCard.credits_left)) == [5]
    assert await fetch_rows(select(Payment.amount)) == [650_000]


async def test_late_decline_is_pushed(
    api, client, product, runtime, store, clock, list_notifications
):
    receipt = build_receipt(product, "delay")
    await buy_card(api, client, product, receipt=receipt)
    await store.settle_receipt(receipt, ReceiptState.DECLINED)

    clock.shift(timedelta(minutes=5))
    await recheck_store_purchases(runtime)

    [push] = await list_notifications("card_payment_declined", channel="push")
    assert push.device_id == client.device.id


async def fail_verification(receipt):
    raise ConnectionError


async def test_purchase_survives_an_outage_of_the_store(
    api, client, product, runtime, store, clock, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(store, "verify_receipt", fail_verification)
        await buy_card(api, client, product, receipt=build_receipt(product))
        clock.shift(timedelta(days=15))
        await process_card_deadlines(runtime)

    await recheck_store_purchases(runtime)

    assert await get_card_statuses(api, client) == ["active"]


async def test_verifier_that_never_answers_leaves_the_purchase_pending(
    api, client, product, store, monkeypatch
):
    monkeypatch.setattr(receipts, "VERIFIER_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(store, "verify_receipt", lambda receipt: asyncio.Event().wait())

    purchase = await buy_card(api, client, product, receipt=build_receipt(product))

    assert purchase["status"] == "pending"


async def test_verifier_runs_while_no_connection_is_held(
    api, client, product, runtime, store, monkeypatch
):
    connection_counts = []

    async def count_connections(receipt):
        connection_counts.append(runtime.engine.pool.checkedout())

    monkeypatch.setattr(store, "verify_receipt", count_connections)

    await post_purchase(api, client, product, receipt=build_receipt(product))

    assert connection_counts == [0]


async def test_pending_store_payment_cannot_be_cancelled(api, client, product):
    purchase = await buy_card(api, client, product, receipt=build_receipt(product, "delay"))

    response = await post_purchase_cancellation(api, client, purchase)

    assert get_refusal(response) == (409, "not_awaiting_payment")


async def test_another_device_cannot_read_a_purchase(api, client, factory, product):
    purchase = await buy_card(api, client, product, receipt=build_receipt(product))

    response = await get_purchase(api, await factory.create_client(), purchase["paymentRef"])

    assert get_refusal(response) == (404, "purchase_not_found")
