from datetime import date

from lentur.cards.models import CardStatus
from lentur.payments.models import PaymentMethod
from lentur.reports.cards import CardSales, UnspentCredits
from lentur.reports.revenue import Revenue


async def test_revenue_is_payments_less_refunds(history, factory):
    card = await factory.create_member_card(None)
    await history.create_payment(150_000)
    await history.create_payment(-50_000)
    await history.create_payment(650_000, member_card_id=card.id)

    total = (await history.build_report()).revenue.total

    assert total == Revenue(booking_amount=100_000, card_amount=650_000, refund_amount=50_000)


async def test_payment_falls_on_the_studios_day(history):
    await history.create_payment(150_000, taken_at=history.build_time(5, 0, 30))

    by_date = (await history.build_report()).revenue.by_date

    assert [day for day, row in by_date.items() if row.total_amount] == [date(2027, 1, 5)]


async def test_long_period_is_summed_by_month(history):
    await history.create_payment(100_000, taken_at=history.build_time(1, 0, 30))
    await history.create_payment(50_000)

    by_date = (await history.build_report(date(2026, 11, 5))).revenue.by_date

    assert [(day.month, row.total_amount) for day, row in by_date.items()] == [
        (11, 0),
        (12, 0),
        (1, 150_000),
    ]


async def test_revenue_is_split_by_method(history):
    await history.create_payment(100_000)
    await history.create_payment(50_000, method=PaymentMethod.QRIS)

    by_method = (await history.build_report()).revenue.by_method

    assert by_method[PaymentMethod.QRIS].total_amount == 50_000


async def test_revenue_leaves_out_other_studios_and_the_stores(history, factory):
    await history.create_payment(150_000, studio_id=(await factory.create_studio()).id)
    await history.create_store_payment(await factory.create_member_card(None))

    assert (await history.build_report()).revenue.total == Revenue()


async def test_card_sales_separate_the_studio_from_the_stores(history, factory):
    desk_card, store_card = [await factory.create_member_card(None) for _ in range(2)]
    await history.create_payment(650_000, member_card_id=desk_card.id)
    await history.create_payment(-50_000, member_card_id=desk_card.id)
    await history.create_store_payment(store_card)

    sales = (await history.build_report()).card_sales

    assert sales == [CardSales("Flex 5", 2, studio_amount=600_000, store_amount=650_000)]


async def test_unspent_credits_are_valued_at_their_cards_price(history, factory, client):
    card = await factory.create_member_card(client.device.id)
    class_session = await factory.create_class()
    await factory.create_booking(
        class_session.id, client.device, party_size=2, member_card_id=card.id
    )

    balances = (await history.build_report()).unspent_credits

    assert balances == [UnspentCredits("Flex 5", card_count=1, credit_count=3, amount=390_000)]


async def test_added_credits_are_worth_no_more_than_the_cards_price(history, factory):
    await factory.create_member_card(None, credits_left=2)

    balances = (await history.build_report()).unspent_credits

    assert balances == [UnspentCredits("Flex 5", card_count=1, credit_count=7, amount=650_000)]


async def test_expired_and_refunded_cards_hold_no_unspent_credits(history, factory):
    await factory.create_member_card(None, expires_at=history.build_time())
    await factory.create_member_card(None, status=CardStatus.REFUNDED)

    assert (await history.build_report()).unspent_credits == []
