"""Signed, expiring URLs of media files. Players send no bearer token."""

from itsdangerous import Signer

from lentur.clock import get_current_time
from lentur.inbox.errors import InvalidMediaUrlError
from lentur.inbox.models import Message, MessageKind
from lentur.inbox.storage import FILE_NAMES_BY_KIND, MediaFileName
from lentur.settings import Settings

# A URL is identical for one period, so that a refetch does not restart a player, and is valid
# until the end of the next period.
URL_PERIOD_SECONDS = 12 * 60 * 60


def create_signer(settings: Settings) -> Signer:
    return Signer(settings.secret_key.get_secret_value(), salt="media-url")


def build_unsigned_path(message_id: str, file_name: MediaFileName, expires: int) -> str:
    return f"/media/{message_id}/{file_name}?expires={expires}"


def sign_path(settings: Settings, message_id: str, file_name: MediaFileName) -> str:
    period_index = int(get_current_time().timestamp()) // URL_PERIOD_SECONDS
    path = build_unsigned_path(message_id, file_name, (period_index + 2) * URL_PERIOD_SECONDS)
    return f"{path}&signature={create_signer(settings).get_signature(path).decode()}"


def verify_signature(
    settings: Settings, message_id: str, file_name: MediaFileName, expires: int, signature: str
) -> None:
    path = build_unsigned_path(message_id, file_name, expires)
    is_authentic = create_signer(settings).verify_signature(path, signature)
    if not is_authentic or expires <= get_current_time().timestamp():
        raise InvalidMediaUrlError


def build_media_path(settings: Settings, message: Message) -> str | None:
    file_name = FILE_NAMES_BY_KIND.get(message.kind)
    return sign_path(settings, message.id, file_name) if file_name else None


def build_poster_path(settings: Settings, message: Message) -> str | None:
    is_video = message.kind is MessageKind.VIDEO
    return sign_path(settings, message.id, MediaFileName.POSTER) if is_video else None
