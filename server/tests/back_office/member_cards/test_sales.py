import asyncio

import pytest
from sqlalchemy import select

from dev.fake_receipts import FakeReceiptVerifier
from lentur.adapters import Adapters
from lentur.cards.models import MemberCard
from lentur.notifications.models import Notification
from lentur.payments.models import Payment
from tests.back_office.browser import get_field_error, get_input_value, get_page_text
from tests.card_requests import build_receipt, buy_card, get_cards, post_purchase_cancellation

SALE_PATH = "/admin/member-cards/new"


@pytest.fixture
async def product(factory):
    return await factory.create_card_product()


@pytest.fixture
async def sale_fields(desk, product, payment_fields):
    return payment_fields | {
        "idempotency_key": get_input_value(await desk.get(SALE_PATH), "idempotency_key"),
        "product_id": product.id,
        "owner_name": "Budi Santoso",
        "owner_phone": "0812 9876 5432",
        "owner_email": "Budi@Example.com",
    }


@pytest.fixture
async def order(api, client, product):
    return await buy_card(api, client, product)


def get_order_path(order):
    return f"/admin/member-cards/{order['card']['id']}"


async def test_sale_creates_an_active_card_without_a_device(desk, sale_fields, fetch_rows):
    await desk.submit_form(SALE_PATH, sale_fields)

    [card] = await fetch_rows(select(MemberCard))
    assert (card.status, card.credits_left, card.device_id) == ("active", 5, None)
    assert (card.owner_phone, card.owner_email) == ("+6281298765432", "budi@example.com")


async def test_sale_records_who_took_the_money_and_where(desk, sale_fields, fetch_rows):
    await desk.submit_form(SALE_PATH, sale_fields)

    [payment] = await fetch_rows(select(Payment))
    assert (payment.amount, payment.method) == (650_000, "qris")
    assert (payment.taken_by_id, payment.studio_id) == (desk.account.id, sale_fields["studio_id"])


async def test_sale_mails_a_receipt(desk, sale_fields, fetch_rows):
    await desk.submit_form(SALE_PATH, sale_fields)

    statement = select(Notification.email).filter_by(kind="card_activated")
    assert await fetch_rows(statement) == ["budi@example.com"]


async def test_free_package_is_sold_without_a_payment(desk, factory, sale_fields, fetch_rows):
    free_product = await factory.create_card_product(price=0)

    await desk.submit_form(SALE_PATH, sale_fields | {"product_id": free_product.id})

    assert await fetch_rows(select(MemberCard.status)) == ["active"]
    assert await fetch_rows(select(Payment)) == []


async def test_double_submission_sells_one_card(desk, sale_fields, fetch_rows):
    responses = await asyncio.gather(*(desk.submit_form(SALE_PATH, sale_fields) for _ in range(3)))

    assert len({response.url for response in responses}) == 1
    assert await fetch_rows(select(MemberCard.credits_left)) == [5]
    assert await fetch_rows(select(Payment.amount)) == [650_000]


async def test_edited_resubmission_asks_before_a_second_sale(desk, sale_fields, fetch_rows):
    await desk.submit_form(SALE_PATH, sale_fields)

    response = await desk.submit_form(SALE_PATH, sale_fields | {"owner_name": "Budi S."})

    assert "already sold a card" in get_page_text(response)
    assert get_input_value(response, "idempotency_key") != sale_fields["idempotency_key"]
    assert await fetch_rows(select(MemberCard.owner_name)) == ["Budi Santoso"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("owner_email", ""), ("owner_phone", "12ab"), ("method", "app_store"), ("product_id", [])],
)
async def test_invalid_sale_is_refused_beside_its_field(desk, sale_fields, field_name, value):
    response = await desk.submit_form(SALE_PATH, sale_fields | {field_name: value})

    assert get_field_error(response, field_name)


async def test_recorded_payment_activates_the_card_on_the_phone(
    desk, api, client, order, payment_fields
):
    await desk.submit_form(get_order_path(order), payment_fields)

    [card] = await get_cards(api, client)
    assert (card["status"], card["creditsLeft"], card["payBy"]) == ("active", 5, None)


async def test_double_submission_records_one_payment(desk, order, payment_fields, fetch_rows):
    await asyncio.gather(
        *(desk.submit_form(get_order_path(order), payment_fields) for _ in range(3))
    )

    assert await fetch_rows(select(MemberCard.credits_left)) == [5]
    assert await fetch_rows(select(Payment.amount)) == [650_000]


async def test_payment_and_cancellation_at_once_never_leave_money_without_a_card(
    desk, api, client, order, payment_fields, fetch_rows
):
    _, cancellation = await asyncio.gather(
        desk.submit_form(get_order_path(order), payment_fields),
        post_purchase_cancellation(api, client, order),
    )

    expected_count = {200: 0, 409: 1}[cancellation.status_code]
    assert len(await fetch_rows(select(Payment))) == expected_count
    assert len(await get_cards(api, client)) == expected_count


async def test_payment_for_a_cancelled_order_says_that_nothing_was_recorded(
    desk, api, client, order, payment_fields
):
    await post_purchase_cancellation(api, client, order)

    response = await desk.submit_form(get_order_path(order), payment_fields)

    assert "no payment was recorded" in get_page_text(response)


async def test_desk_cannot_take_money_for_a_pending_store_payment(
    desk, api, client, product, runtime, payment_fields, fetch_rows
):
    runtime.adapters = Adapters(receipt_verifier=FakeReceiptVerifier(runtime.settings))
    order = await buy_card(api, client, product, receipt=build_receipt(product, "delay"))

    response = await desk.submit_form(get_order_path(order), payment_fields)

    assert "not awaiting a payment at the studio" in get_page_text(response)
    assert await fetch_rows(select(Payment)) == []


async def test_desk_cancels_an_unpaid_order(desk, api, client, order):
    response = await desk.submit_form(f"{get_order_path(order)}/cancel")

    assert "The order is cancelled." in get_page_text(response)
    assert await get_cards(api, client) == []


async def test_paid_card_cannot_be_cancelled(desk, api, client, order, payment_fields):
    await desk.submit_form(get_order_path(order), payment_fields)

    await desk.submit_form(f"{get_order_path(order)}/cancel")

    assert len(await get_cards(api, client)) == 1
