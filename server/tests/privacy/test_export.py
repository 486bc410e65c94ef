import json
from io import BytesIO
from zipfile import ZipFile

from dev.factory import CONTACT
from lentur.inbox.models import Sender
from lentur.privacy.export import export_client
from lentur.privacy.records import find_device_scope
from tests.booking_requests import post_waitlist_entry
from tests.inbox.support import list_media_files


async def export_device(runtime, device):
    output_file = BytesIO()
    async with runtime.session_factory() as session:
        scope = await find_device_scope(session, device.id)
        await export_client(session, runtime.settings, scope, output_file)
    archive = ZipFile(output_file)
    return json.loads(archive.read("data.json")), archive


async def test_export_holds_a_booking_with_its_contact_details(runtime, factory, client):
    class_session = await factory.create_class()
    await factory.create_booking(class_session.id, client.device, guest_names=["Wayan"])

    data, _ = await export_device(runtime, client.device)

    expected = {**CONTACT, "guestNames": ["Wayan"], "classTitle": "Deep Stretch"}
    assert expected.items() <= data["bookings"][0].items()


async def test_export_holds_a_card_with_its_history(runtime, factory, client):
    await factory.create_member_card(client.device.id)

    data, _ = await export_device(runtime, client.device)

    assert [card["ownerEmail"] for card in data["memberCards"]] == [CONTACT["email"]]
    assert [entry["creditChange"] for entry in data["cardHistory"]] == [5]


async def test_export_holds_a_waitlist_entry(api, runtime, factory, client):
    class_session = await factory.create_class(capacity=1)
    await factory.create_booking(class_session.id)
    await post_waitlist_entry(api, client, class_session)

    data, _ = await export_device(runtime, client.device)

    assert [entry["status"] for entry in data["waitlistEntries"]] == ["waiting"]


async def test_export_holds_the_chat_with_its_media(runtime, chats, client, thread):
    await chats.create_text(thread.id, Sender.CLIENT, "My back is tight")
    await chats.create_voice_message(thread.id)

    data, archive = await export_device(runtime, client.device)

    text, voice = data["chats"][0]["messages"]
    assert text["text"] == "My back is tight"
    assert archive.read(voice["file"]) == list_media_files(runtime)[0].read_bytes()


async def test_export_omits_a_booking_that_only_shares_the_email(runtime, factory, client):
    class_session = await factory.create_class()
    own_booking = await factory.create_booking(class_session.id, client.device)
    await factory.create_booking(class_session.id)

    data, _ = await export_device(runtime, client.device)

    assert [booking["id"] for booking in data["bookings"]] == [own_booking.id]
