"""Fills every table that can hold a client's data, erases the client, and searches all of them."""

import pytest
from sqlalchemy import Text, cast, func, select

from dev.factory import CONTACT
from dev.sample_media import SPEECH_PATH, write_video
from lentur.auth.models import Role
from lentur.bookings.payments import record_payment
from lentur.bookings.queries import lock_booking
from lentur.cards.desk import adjust_credits
from lentur.checkins.service import check_in_at_desk
from lentur.inbox.models import Sender
from lentur.model_registry import load_metadata
from lentur.payments.models import PaymentMethod
from lentur.restore.transfer import transfer_records
from tests.booking_requests import post_waitlist_entry
from tests.card_requests import buy_card, post_purchase_cancellation
from tests.inbox.support import list_media_files, post_message
from tests.privacy.support import erase_contact, erase_device

# A new table fails a test here until it is listed, or `personal_values` fills it.
STUDIO_TABLES = {
    "accounts",
    "card_products",
    "class_sessions",
    "closures",
    "password_links",
    "refresh_tokens",
    "series_rules",
    "services",
    "studios",
    "trainer_studios",
}
GUEST_NAME = "Wayan Sudarma"
QUESTION = "My lower back is tight"
REPLY = "Tell the trainer about your back"
TRANSCRIPT = "Stretch your hamstrings first"
LEDGER_NOTE = "Returned after her surgery"
PUSH_TOKEN = "push-token-of-the-client"
UPLOAD_NAME = "for-her-knee.opus"


async def add_bookings(api, runtime, factory, client, admin, clock):
    """Add an attended and paid booking, an upcoming one on a card, and a waitlist entry."""
    class_session = await factory.create_class(capacity=2)
    mat = await factory.create_service(class_session.studio_id)
    attended = await factory.create_booking(
        class_session.id,
        client.device,
        party_size=2,
        guest_names=[GUEST_NAME],
        services=[{"service_id": mat.id, "qty": 1}],
    )
    clock.move_to(class_session.starts_at)
    async with runtime.open_transaction() as session:
        await check_in_at_desk(session, admin, attended.id)
        await record_payment(
            session,
            await lock_booking(session, attended.id),
            amount=attended.total,
            method=PaymentMethod.CASH,
            taken_by=admin,
            expected_amount_due=attended.total,
        )

    card = await factory.create_member_card(client.device.id)
    async with runtime.open_transaction() as session:
        await adjust_credits(
            session,
            card.id,
            credit_change=1,
            expected_credits_left=5,
            note=LEDGER_NOTE,
            admin=admin,
        )
    full_class = await factory.create_class(capacity=1)
    await factory.create_booking(full_class.id, client.device, member_card_id=card.id)
    await post_waitlist_entry(api, client, full_class)


async def add_chat(api, chats, client, thread, tmp_path):
    await post_message(api, client, thread, QUESTION)
    await chats.create_text(thread.id, Sender.STUDIO, REPLY)
    await chats.create_voice_message(thread.id, transcript=TRANSCRIPT)
    await chats.create_media_message(thread.id, write_video(tmp_path / "clip.mp4"))
    (tmp_path / UPLOAD_NAME).write_bytes(SPEECH_PATH.read_bytes())
    await chats.create_upload(thread.id, tmp_path / UPLOAD_NAME)


async def add_requests(api, factory, client):
    purchase = {"productId": (await factory.create_card_product()).id, **CONTACT}
    headers = {**client.headers, "Idempotency-Key": "key"}
    for method, path, body in [
        ("POST", "/cards/purchase", purchase),
        ("POST", "/restore/code", {"email": CONTACT["email"]}),
        ("PUT", "/devices/current/push-token", {"token": PUSH_TOKEN, "platform": "ios"}),
        ("PUT", "/deletion-request", None),
    ]:
        (await api.request(method, path, json=body, headers=headers)).raise_for_status()


async def add_cancelled_purchase(api, factory, client):
    purchase = await buy_card(api, client, await factory.create_card_product())
    (await post_purchase_cancellation(api, client, purchase)).raise_for_status()


@pytest.fixture
async def personal_values(api, runtime, factory, chats, client, thread, clock, tmp_path):
    """Fills the client's tables, and returns what an erasure must remove from them."""
    admin = await factory.create_account(Role.OWNER)
    await add_bookings(api, runtime, factory, client, admin, clock)
    await add_chat(api, chats, client, thread, tmp_path)
    await add_requests(api, factory, client)
    await add_cancelled_purchase(api, factory, client)
    # A restore to another phone and back leaves transfer rows.
    for device in ((await factory.create_client()).device, client.device):
        async with runtime.open_transaction() as session:
            await transfer_records(session, CONTACT["email"], device)

    request_hashes = []
    async with runtime.session_factory() as session:
        for table in load_metadata().tables.values():
            if "request_hash" in table.c:
                request_hashes += await session.scalars(select(table.c.request_hash))
    return [
        CONTACT["name"],
        CONTACT["phone"].removeprefix("+62"),
        CONTACT["email"],
        *(GUEST_NAME, QUESTION, REPLY, TRANSCRIPT, LEDGER_NOTE, PUSH_TOKEN, UPLOAD_NAME),
        client.device.reported_id,
        *request_hashes,
    ]


async def dump_tables(runtime):
    """Return the text of all rows, by table name."""
    async with runtime.session_factory() as session:
        return {
            name: await session.scalar(
                select(func.string_agg(cast(table.table_valued(), Text), " "))
            )
            or ""
            for name, table in load_metadata().tables.items()
        }


def find_values(dump, values):
    return {(name, value) for name, text in dump.items() for value in values if value in text}


async def test_client_has_rows_in_every_client_table(runtime, personal_values):
    dump = await dump_tables(runtime)

    assert {name for name, text in dump.items() if not text} <= STUDIO_TABLES


async def test_search_finds_every_value_before_the_erasure(runtime, personal_values):
    matches = find_values(await dump_tables(runtime), personal_values)

    assert {value for _, value in matches} == set(personal_values)
    assert len(list_media_files(runtime)) == 4


async def test_erasure_by_device_leaves_nothing(runtime, client, personal_values):
    await erase_device(runtime, client.device)

    assert find_values(await dump_tables(runtime), personal_values) == set()
    assert list_media_files(runtime) == []


@pytest.mark.parametrize("field", ["phone", "email"])
async def test_erasure_by_contact_leaves_nothing(runtime, personal_values, field):
    await erase_contact(runtime, **{field: CONTACT[field]})

    assert find_values(await dump_tables(runtime), personal_values) == set()
    assert list_media_files(runtime) == []
