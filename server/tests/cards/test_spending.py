import asyncio
from datetime import datetime

from lentur.bookings.cancellation import cancel_booking
from lentur.cards.credits import apply_ledger_entry, lock_member_card
from lentur.cards.models import LedgerEntry, LedgerReason
from tests.booking_requests import get_refusal, post_booking, post_cancellation
from tests.card_requests import get_cards, get_history


async def book_with_card(factory, client, card, party_size=2, **class_values):
    class_session = await factory.create_class(**class_values)
    return await factory.create_booking(
        class_session.id, client.device, party_size=party_size, member_card_id=card.id
    )


async def get_balance(api, client):
    [card] = await get_cards(api, client)
    return card["creditsLeft"]


async def test_party_of_two_uses_two_credits_and_pays_nothing(api, client, factory, card):
    booking = await book_with_card(factory, client, card)

    assert booking.total == 0
    assert await get_balance(api, client) == 3


async def test_cancelling_twice_concurrently_restores_the_credits_once(api, client, factory, card):
    booking = await book_with_card(factory, client, card)

    await asyncio.gather(*(post_cancellation(api, client, booking) for _ in range(2)))

    assert await get_balance(api, client) == 5


async def test_group_card_spends_no_credit_on_a_private_class(api, client, factory, card):
    booking = await book_with_card(factory, client, card, 1, type="private", capacity=1)

    assert (booking.credits_used, booking.total) == (0, 150_000)
    assert await get_balance(api, client) == 5


async def test_last_credit_pays_for_one_of_two_concurrent_bookings(api, client, factory):
    card = await factory.create_member_card(client.device.id, credits=1)
    classes = [await factory.create_class() for _ in range(2)]

    responses = await asyncio.gather(
        *(post_booking(api, client, target, memberCardId=card.id) for target in classes)
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert accepted.json()["creditsUsed"] == 1
    assert get_refusal(refused) == (409, "card_unusable")
    assert await get_balance(api, client) == 0


async def test_another_device_cannot_book_with_the_cards_id(api, factory, card):
    class_session = await factory.create_class()

    response = await post_booking(
        api, await factory.create_client(), class_session, memberCardId=card.id
    )

    assert get_refusal(response) == (404, "card_not_found")


async def test_booking_with_the_owners_email_gives_another_device_no_card(api, factory, card):
    other_client = await factory.create_client()

    await post_booking(api, other_client, await factory.create_class(), email=card.owner_email)

    assert await get_cards(api, other_client) == []


async def test_card_does_not_pay_for_a_class_after_its_expiry(api, client, factory, card):
    class_session = await factory.create_class(starts_at=card.expires_at)

    response = await post_booking(api, client, class_session, memberCardId=card.id)

    assert get_refusal(response) == (409, "card_unusable")


async def test_credits_returned_by_the_studio_last_seven_days(api, client, factory, runtime):
    expires_at = datetime.fromisoformat("2027-01-12T00:00+07:00")
    card = await factory.create_member_card(client.device.id, expires_at=expires_at)
    booking = await book_with_card(factory, client, card)

    async with runtime.open_transaction() as session:
        await cancel_booking(session, booking.id, None)

    [card] = await get_cards(api, client)
    assert (card["creditsLeft"], card["expiresAt"]) == (5, "2027-01-18T17:00:00Z")


async def test_history_lists_each_change_newest_first(api, client, factory, card):
    await post_cancellation(api, client, await book_with_card(factory, client, card))

    entries = (await get_history(api, client, card.id)).json()["items"]

    assert [(entry["reason"], entry["creditChange"]) for entry in entries] == [
        ("cancellation", 2),
        ("booking", -2),
        ("purchase", 5),
    ]


async def test_history_names_the_class_and_its_timezone(api, client, factory, card):
    await book_with_card(factory, client, card)

    entry = (await get_history(api, client, card.id)).json()["items"][0]

    assert entry["session"] == {
        "title": "Deep Stretch",
        "startsAt": "2027-01-11T03:00:00Z",
        "timezone": "Asia/Makassar",
    }


async def add_adjustments(runtime, card, count):
    async with runtime.open_transaction() as session:
        locked_card = await lock_member_card(session, card.id)
        for _ in range(count):
            entry = LedgerEntry(credit_change=1, reason=LedgerReason.ADJUSTMENT, note="Staff only")
            apply_ledger_entry(session, locked_card, entry)


async def test_history_continues_on_the_next_page(api, client, card, runtime):
    await add_adjustments(runtime, card, 50)

    cursor = (await get_history(api, client, card.id)).json()["nextCursor"]
    last_page = (await get_history(api, client, card.id, cursor=cursor)).json()

    assert [entry["reason"] for entry in last_page["items"]] == ["purchase"]
    assert last_page["nextCursor"] is None


async def test_history_omits_the_admins_note(api, client, card, runtime):
    await add_adjustments(runtime, card, 1)

    assert "Staff only" not in (await get_history(api, client, card.id)).text


async def test_another_device_cannot_read_the_history(api, factory, card):
    response = await get_history(api, await factory.create_client(), card.id)

    assert get_refusal(response) == (404, "card_not_found")
