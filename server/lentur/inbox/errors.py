from lentur.errors import DomainError, NotFoundError
from lentur.inbox.models import UploadFailure


class ThreadNotFoundError(NotFoundError):
    code = "thread_not_found"

    def __init__(self, thread_id: str) -> None:
        super().__init__(f"No thread has id {thread_id}")


class MessageNotFoundError(NotFoundError):
    code = "message_not_found"


class MediaNotFoundError(NotFoundError):
    code = "media_not_found"


class InvalidMediaUrlError(DomainError):
    status_code = 403
    code = "invalid_media_url"

    def __init__(self) -> None:
        super().__init__("The media URL has an invalid signature or has expired")


class RejectedMediaError(Exception):
    """An uploaded file cannot become a message."""

    def __init__(self, failure: UploadFailure) -> None:
        super().__init__(f"The upload was rejected: {failure}")
        self.failure = failure
