"""A client's data as a ZIP archive: `data.json`, and the media of their chats."""

import asyncio
from pathlib import Path
from typing import IO
from zipfile import ZipFile

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards.models import LedgerEntry
from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.inbox.models import Message, Thread
from lentur.inbox.storage import FILE_NAMES_BY_KIND, get_media_directory
from lentur.payments.models import Payment
from lentur.privacy.export_schemas import ClientExport, ExportedChat, ExportedMessage
from lentur.privacy.records import ClientScope, find_client_records
from lentur.settings import Settings

# The path of each media file on disk, by its path within the archive.
MediaPaths = dict[str, Path]


async def export_client(
    session: AsyncSession, settings: Settings, scope: ClientScope, output_file: IO[bytes]
) -> None:
    records = await find_client_records(session, scope)
    card_ids = [card.id for card in records.cards]
    booking_ids = [booking.id for booking in records.bookings]
    devices = await session.scalars(select(Device).where(Device.id.in_(scope.device_ids)))
    ledger_entries = await session.scalars(
        select(LedgerEntry)
        .where(LedgerEntry.member_card_id.in_(card_ids))
        .order_by(LedgerEntry.sequence_number)
    )
    payments = await session.scalars(
        select(Payment)
        .where(or_(Payment.booking_id.in_(booking_ids), Payment.member_card_id.in_(card_ids)))
        .order_by(Payment.taken_at)
    )
    chats, media_paths = [], {}
    for thread in records.threads:
        chat, chat_media_paths = await export_chat(session, settings, thread)
        chats.append(chat)
        media_paths.update(chat_media_paths)

    export = ClientExport.model_validate(
        {
            "exported_at": get_current_time(),
            "devices": devices.all(),
            "bookings": records.bookings,
            "waitlist_entries": records.waitlist_entries,
            "member_cards": records.cards,
            "card_history": ledger_entries.all(),
            "payments": payments.all(),
            "chats": chats,
        }
    )
    await asyncio.to_thread(write_archive, output_file, export, media_paths)


async def export_chat(
    session: AsyncSession, settings: Settings, thread: Thread
) -> tuple[ExportedChat, MediaPaths]:
    chat, media_paths = ExportedChat(studio=thread.studio.name, messages=[]), {}
    statement = select(Message).filter_by(thread_id=thread.id).order_by(Message.sent_at)
    for message in await session.scalars(statement):
        exported = ExportedMessage.model_validate(message)
        if file_name := FILE_NAMES_BY_KIND.get(message.kind):
            exported.file = f"media/{message.id}-{file_name}"
            media_paths[exported.file] = get_media_directory(settings, message.id) / file_name
        chat.messages.append(exported)
    return chat, media_paths


def write_archive(output_file: IO[bytes], export: ClientExport, media_paths: MediaPaths) -> None:
    with ZipFile(output_file, "w") as archive:
        archive.writestr("data.json", export.model_dump_json(by_alias=True, indent=2))
        for archive_path, path in media_paths.items():
            # A file that was lost from the disk must not keep the client from the rest.
            if path.is_file():
                archive.write(path, archive_path)
