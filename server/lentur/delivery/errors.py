"""What a `PushSender` or `MailSender` raises. No message holds an address or a token."""

from datetime import timedelta

from lentur.notifications.models import FailureReason


class DeliveryError(Exception):
    """A transient error is retried, no sooner than `retry_after`."""

    def __init__(self, reason: FailureReason, retry_after: timedelta = timedelta()) -> None:
        super().__init__(reason)
        self.reason = reason
        self.retry_after = retry_after

    def is_transient(self) -> bool:
        return self.reason is FailureReason.UNAVAILABLE


class InvalidPushTokenError(Exception):
    """The token is unregistered or malformed, and will never work again."""
