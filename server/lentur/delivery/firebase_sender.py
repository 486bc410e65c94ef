"""Sending pushes through Firebase Cloud Messaging."""

import asyncio
from datetime import timedelta

import firebase_admin
from firebase_admin import credentials, exceptions, messaging
from google.auth.exceptions import RefreshError, TransportError

from lentur.adapters import PushMessage
from lentur.clock import get_current_time
from lentur.delivery.errors import DeliveryError, InvalidPushTokenError
from lentur.notifications.models import FailureReason
from lentur.settings import Settings

HTTP_TIMEOUT_SECONDS = 10
MAX_TIME_TO_LIVE = timedelta(weeks=4)
QUOTA_RETRY_DELAY = timedelta(seconds=60)


class FirebaseSender:
    def __init__(self, app: firebase_admin.App) -> None:
        self.app = app

    async def send_push(self, message: PushMessage) -> None:
        try:
            await asyncio.to_thread(messaging.send, build_message(message), app=self.app)
        except messaging.UnregisteredError as error:
            raise InvalidPushTokenError from error
        except exceptions.InvalidArgumentError as error:
            # FCM gives this code for a bad payload too, and only its message tells them apart.
            if "registration token" in str(error):
                raise InvalidPushTokenError from error
            raise DeliveryError(FailureReason.MESSAGE_REJECTED) from error
        except (exceptions.PermissionDeniedError, exceptions.UnauthenticatedError) as error:
            # These include SenderIdMismatchError and ThirdPartyAuthError.
            raise DeliveryError(FailureReason.CREDENTIALS_REJECTED) from error
        except exceptions.FirebaseError as error:
            raise DeliveryError(FailureReason.UNAVAILABLE, get_retry_delay(error)) from error
        except (RefreshError, TransportError) as error:
            if isinstance(error, TransportError) or error.retryable:
                raise DeliveryError(FailureReason.UNAVAILABLE) from error
            raise DeliveryError(FailureReason.CREDENTIALS_REJECTED) from error


def get_retry_delay(error: exceptions.FirebaseError) -> timedelta:
    headers = {} if error.http_response is None else error.http_response.headers
    retry_after = headers.get("Retry-After", "")
    delay = timedelta(seconds=int(retry_after) if retry_after.isdecimal() else 0)
    is_over_quota = isinstance(error, exceptions.ResourceExhaustedError)
    return max(delay, QUOTA_RETRY_DELAY) if is_over_quota else delay


def build_message(message: PushMessage) -> messaging.Message:
    """The tag and the collapse id make a repeated delivery replace the first on the phone."""
    now = get_current_time()
    expires_at = min(message.expires_at or now + MAX_TIME_TO_LIVE, now + MAX_TIME_TO_LIVE)
    notification_id = message.data["notificationId"]
    return messaging.Message(
        token=message.token,
        notification=messaging.Notification(title=message.title, body=message.body),
        data=dict(message.data),
        android=messaging.AndroidConfig(
            priority="high",
            ttl=max(0, int((expires_at - now).total_seconds())),
            notification=messaging.AndroidNotification(tag=notification_id, default_sound=True),
        ),
        apns=messaging.APNSConfig(
            headers={
                "apns-expiration": str(int(expires_at.timestamp())),
                "apns-collapse-id": notification_id,
            },
            payload=messaging.APNSPayload(messaging.Aps(sound="default")),
        ),
    )


def create_push_sender(settings: Settings) -> FirebaseSender | None:
    if settings.firebase_credentials_file is None:
        return None
    # Without an explicit credential, the SDK would search the environment for one.
    credential = credentials.Certificate(settings.firebase_credentials_file)
    app = firebase_admin.initialize_app(credential, {"httpTimeout": HTTP_TIMEOUT_SECONDS})
    return FirebaseSender(app)
