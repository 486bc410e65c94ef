"""The real sender, against a loopback mock of FCM."""

from datetime import timedelta

import firebase_admin
import pytest
from firebase_admin import messaging
from google.auth.credentials import AnonymousCredentials
from google.auth.exceptions import RefreshError, TransportError

from dev.settings import DevSettings
from lentur.adapters import PushMessage
from lentur.delivery.errors import DeliveryError, InvalidPushTokenError
from lentur.delivery.firebase_sender import FirebaseSender, create_push_sender
from lentur.notifications.models import FailureReason
from tests.conftest import START_TIME

pytestmark = pytest.mark.filterwarnings("ignore:Message.token is deprecated")

SEND_PATH = "/v1/projects/lentur-test/messages:send"
DATA = {"type": "class_reminder", "notificationId": "n1", "bookingId": "b1"}
EXPIRY = START_TIME + timedelta(hours=2)
MESSAGE = PushMessage("phone", "Title", "Body", DATA, EXPIRY)


class LoopbackCredentials(AnonymousCredentials):
    """Explicit credentials keep the SDK from searching for others, on any host."""

    error = None

    def before_request(self, request, method, url, headers):
        if self.error:
            raise self.error

    def refresh(self, request):
        """A 401 response calls it."""


@pytest.fixture
def credentials():
    return LoopbackCredentials()


@pytest.fixture
def sender(httpserver, credentials, monkeypatch):
    # Messaging has no emulator setting.
    url = httpserver.url_for("/v1/projects/{0}/messages:send")
    monkeypatch.setattr(messaging._MessagingService, "FCM_URL", url)
    app = firebase_admin.initialize_app(credentials, {"projectId": "lentur-test"}, "loopback")
    yield FirebaseSender(app)
    firebase_admin.delete_app(app)


@pytest.fixture
async def sent_message(sender, httpserver):
    httpserver.expect_request(SEND_PATH).respond_with_json({"name": "messages/1"})
    await sender.send_push(MESSAGE)
    [(request, _)] = httpserver.log
    return request.json["message"]


def respond_with_error(httpserver, status_code, status, error_code, text="Failed", headers=None):
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    body = {"error": {"status": status, "message": text, "details": [detail]}}
    httpserver.expect_request(SEND_PATH).respond_with_json(body, status_code, headers)


async def catch_delivery_error(sender):
    with pytest.raises(DeliveryError) as caught:
        await sender.send_push(MESSAGE)
    return caught.value


async def test_push_has_a_notification_and_data(sent_message):
    assert sent_message["token"] == "phone"
    assert sent_message["notification"] == {"title": "Title", "body": "Body"}
    assert sent_message["data"] == DATA


async def test_push_expires_with_its_notification(sent_message):
    assert 3600 < int(sent_message["android"]["ttl"].removesuffix("s")) <= 7200
    assert sent_message["apns"]["headers"]["apns-expiration"] == str(int(EXPIRY.timestamp()))


async def test_repeated_push_replaces_the_displayed_one(sent_message):
    assert sent_message["android"]["notification"]["tag"] == "n1"
    assert sent_message["apns"]["headers"]["apns-collapse-id"] == "n1"


@pytest.mark.parametrize(
    "response",
    [
        (404, "NOT_FOUND", "UNREGISTERED"),
        (400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", "Not a valid FCM registration token"),
    ],
)
async def test_unusable_token_is_reported(sender, httpserver, response):
    respond_with_error(httpserver, *response)

    with pytest.raises(InvalidPushTokenError):
        await sender.send_push(MESSAGE)


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        ((400, "INVALID_ARGUMENT", "INVALID_ARGUMENT"), FailureReason.MESSAGE_REJECTED),
        ((403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH"), FailureReason.CREDENTIALS_REJECTED),
        ((401, "UNAUTHENTICATED", "THIRD_PARTY_AUTH_ERROR"), FailureReason.CREDENTIALS_REJECTED),
        ((504, "DEADLINE_EXCEEDED", "UNSPECIFIED_ERROR"), FailureReason.UNAVAILABLE),
    ],
)
async def test_other_errors_keep_the_token(sender, httpserver, response, expected_reason):
    respond_with_error(httpserver, *response)

    assert (await catch_delivery_error(sender)).reason is expected_reason


async def test_exceeded_quota_waits_a_minute(sender, httpserver):
    respond_with_error(httpserver, 429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED")

    assert (await catch_delivery_error(sender)).retry_after == timedelta(minutes=1)


async def test_retry_after_header_is_honored(sender, httpserver):
    respond_with_error(httpserver, 502, "UNAVAILABLE", "UNAVAILABLE", headers={"Retry-After": "90"})

    assert (await catch_delivery_error(sender)).retry_after == timedelta(seconds=90)


@pytest.mark.parametrize(
    ("error", "expected_reason"),
    [
        (RefreshError("invalid_grant"), FailureReason.CREDENTIALS_REJECTED),
        (TransportError("timeout"), FailureReason.UNAVAILABLE),
    ],
)
async def test_failure_to_get_an_access_token(sender, credentials, error, expected_reason):
    credentials.error = error

    assert (await catch_delivery_error(sender)).reason is expected_reason


def test_there_is_no_sender_without_a_credentials_file():
    assert create_push_sender(DevSettings(firebase_credentials_file=None)) is None
