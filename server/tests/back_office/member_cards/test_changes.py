import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lentur.bookings.models import Booking
from lentur.cards.models import LedgerEntry
from lentur.cards.tasks import process_card_deadlines
from lentur.payments.models import Payment
from tests.back_office.browser import get_field_error, get_input_value, get_page_text
from tests.booking_requests import get_refusal, post_booking
from tests.card_requests import get_cards

OWNER_FIELDS = {
    "owner_name": "Ana Putri Dewi",
    "owner_phone": "081298765432",
    "owner_email": "ana.dewi@example.com",
}
CREDIT_FIELDS = {"credit_change": "2", "note": "Late start", "shown_balance": "5"}
EXPIRY_FIELDS = {"last_valid_day": "2027-03-31", "note": "Injury"}


@pytest.fixture
def refund_fields(payment_fields):
    return payment_fields | {"amount": "650.000", "note": "Moved away", "shown_balance": "5"}


async def test_desk_corrects_the_owner_and_the_card_stays_on_its_phone(
    desk, api, client, card_path
):
    await desk.submit_form(f"{card_path}/owner", OWNER_FIELDS)

    [card] = await get_cards(api, client)
    assert (card["ownerEmail"], card["ownerPhone"]) == ("ana.dewi@example.com", "+6281298765432")


async def test_desk_takes_a_card_off_the_wrong_phone(desk, api, client, card_path):
    await desk.submit_form(f"{card_path}/owner", OWNER_FIELDS | {"remove_from_device": "y"})

    assert await get_cards(api, client) == []


@pytest.mark.parametrize("action", ["credits", "expiry", "refund"])
async def test_front_desk_cannot_adjust_or_refund(desk, card_path, action):
    assert (await desk.submit_form(f"{card_path}/{action}")).status_code == 403


async def test_adjustment_is_in_the_ledger_with_its_admin_and_reason(owner, card_path):
    text = get_page_text(await owner.submit_form(f"{card_path}/credits", CREDIT_FIELDS))

    assert "Credits left 7" in text
    assert "Credits adjusted Ayu Lestari · Late start" in text


async def test_double_submission_adjusts_once(owner, card, card_path, reload_row, fetch_rows):
    await asyncio.gather(
        *(owner.submit_form(f"{card_path}/credits", CREDIT_FIELDS) for _ in range(3))
    )

    assert (await reload_row(card)).credits_left == 7
    assert sorted(await fetch_rows(select(LedgerEntry.credit_change))) == [2, 5]


async def test_adjustment_of_a_stale_balance_shows_the_current_one(owner, card_path):
    response = await owner.submit_form(
        f"{card_path}/credits", CREDIT_FIELDS | {"shown_balance": "4"}
    )

    assert "The balance changed to 5" in get_page_text(response)
    assert get_input_value(response, "shown_balance") == "5"


async def test_balance_cannot_become_negative(owner, card_path):
    response = await owner.submit_form(
        f"{card_path}/credits", CREDIT_FIELDS | {"credit_change": "-6"}
    )

    assert get_field_error(response, "credit_change") == "The card has only 5 left to remove."


@pytest.mark.parametrize(("field_name", "value"), [("note", " "), ("credit_change", "0")])
async def test_adjustment_needs_a_change_and_a_reason(owner, card_path, field_name, value):
    response = await owner.submit_form(f"{card_path}/credits", CREDIT_FIELDS | {field_name: value})

    assert get_field_error(response, field_name)


async def test_extension_reactivates_an_expired_card(owner, api, client, factory, runtime):
    card = await factory.create_member_card(client.device.id, expires_at=client.device.created_at)
    await process_card_deadlines(runtime)

    await owner.submit_form(f"/admin/member-cards/{card.id}/expiry", EXPIRY_FIELDS)

    [card] = await get_cards(api, client)
    assert (card["status"], card["creditsLeft"]) == ("active", 5)
    assert card["expiresAt"] == "2027-03-31T17:00:00Z"


async def test_double_submission_records_one_expiry_change(owner, card_path):
    await asyncio.gather(
        *(owner.submit_form(f"{card_path}/expiry", EXPIRY_FIELDS) for _ in range(2))
    )

    assert get_page_text(await owner.get(card_path)).count("Expiry changed to 31 March 2027") == 1


async def test_expiry_cannot_be_in_the_past(owner, card_path):
    fields = EXPIRY_FIELDS | {"last_valid_day": "2027-01-10"}

    response = await owner.submit_form(f"{card_path}/expiry", fields)

    assert "cannot be in the past" in get_field_error(response, "last_valid_day")


async def test_refund_suggests_the_value_of_the_unspent_credits(owner, card_path):
    await owner.submit_form(f"{card_path}/credits", CREDIT_FIELDS | {"credit_change": "-2"})

    assert get_input_value(await owner.get(f"{card_path}/refund"), "amount") == "Rp 390.000"


async def test_refund_ends_the_card(owner, api, client, factory, card, card_path, refund_fields):
    await owner.submit_form(f"{card_path}/refund", refund_fields)

    [item] = await get_cards(api, client)
    assert (item["status"], item["creditsLeft"]) == ("refunded", 0)
    response = await post_booking(api, client, await factory.create_class(), memberCardId=card.id)
    assert get_refusal(response) == (409, "card_unusable")


async def test_double_submission_records_one_negative_payment(
    owner, card_path, refund_fields, fetch_rows
):
    await asyncio.gather(
        *(owner.submit_form(f"{card_path}/refund", refund_fields) for _ in range(3))
    )

    assert await fetch_rows(select(Payment.amount)) == [-650_000]


async def test_refund_cannot_exceed_the_price(owner, card_path, refund_fields):
    response = await owner.submit_form(f"{card_path}/refund", refund_fields | {"amount": "650.001"})

    assert "cannot be more than the price" in get_field_error(response, "amount")


async def test_refunded_card_cannot_be_extended(owner, card, card_path, refund_fields, reload_row):
    await owner.submit_form(f"{card_path}/refund", refund_fields)

    await owner.submit_form(f"{card_path}/expiry", EXPIRY_FIELDS)

    assert (await reload_row(card)).status == "refunded"


async def test_refusal_of_a_refund_lists_the_upcoming_bookings(
    owner, api, client, factory, card, card_path, refund_fields, reload_row
):
    await post_booking(api, client, await factory.create_class(), memberCardId=card.id)

    response = await owner.submit_form(
        f"{card_path}/refund", refund_fields | {"shown_balance": "4"}
    )

    assert response.status_code == 422
    assert "Deep Stretch Mon 11 Jan, 11:00 WITA" in get_page_text(response)
    assert (await reload_row(card)).status == "active"


async def test_past_booking_does_not_prevent_a_refund(
    owner, api, client, factory, card, card_path, refund_fields, clock, reload_row
):
    await post_booking(api, client, await factory.create_class(), memberCardId=card.id)
    clock.shift(timedelta(hours=4))

    await owner.submit_form(f"{card_path}/refund", refund_fields | {"shown_balance": "4"})

    assert (await reload_row(card)).status == "refunded"


async def test_only_one_of_a_concurrent_refund_and_booking_succeeds(
    owner, api, client, factory, card, card_path, refund_fields, fetch_rows
):
    class_session = await factory.create_class()

    await asyncio.gather(
        owner.submit_form(f"{card_path}/refund", refund_fields),
        post_booking(api, client, class_session, memberCardId=card.id),
    )

    assert len(await fetch_rows(select(Payment))) + len(await fetch_rows(select(Booking))) == 1
