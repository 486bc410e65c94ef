"""The media directory: one subdirectory for each upload, which its message takes over."""

import asyncio
import enum
import shutil
from collections.abc import Iterable
from pathlib import Path

from lentur.inbox.models import MessageKind
from lentur.settings import Settings

SOURCE_FILE_NAME = "source"


class MediaFileName(enum.StrEnum):
    """The files that can be served. The uploaded original is not among them."""

    VOICE = "voice.m4a"
    VIDEO = "video.mp4"
    POSTER = "poster.jpg"


FILE_NAMES_BY_KIND = {
    MessageKind.VOICE: MediaFileName.VOICE,
    MessageKind.VIDEO: MediaFileName.VIDEO,
}
MEDIA_TYPES = {
    MediaFileName.VOICE: "audio/mp4",
    MediaFileName.VIDEO: "video/mp4",
    MediaFileName.POSTER: "image/jpeg",
}


def get_media_root(settings: Settings) -> Path:
    return settings.media_directory / "messages"


def get_media_directory(settings: Settings, media_id: str) -> Path:
    """`media_id` is the id of an upload or a message."""
    return get_media_root(settings) / media_id


async def delete_media(settings: Settings, media_ids: Iterable[str]) -> None:
    for media_id in media_ids:
        try:
            await asyncio.to_thread(shutil.rmtree, get_media_directory(settings, media_id))
        except FileNotFoundError:
            continue
