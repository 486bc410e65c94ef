import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from icalendar import Calendar

from lentur.adapters import Adapters, MailMessage
from lentur.delivery.errors import DeliveryError
from lentur.delivery.service import deliver_emails
from lentur.delivery.smtp_sender import create_mail_sender
from lentur.notifications.attachments import create_qr_attachment
from lentur.notifications.models import Channel, FailureReason
from tests.notifications.support import SmtpHandler, select_notifications
from tests.processes import find_free_port

MESSAGE = MailMessage("ana@example.com", "Subject", "Text", "<p>Text</p>")


def create_loopback_sender(runtime, port, **values):
    defaults = {
        "mail_server": "127.0.0.1",
        "mail_port": port,
        "mail_security": "none",
        "mail_from": "hello@example.com",
    }
    return create_mail_sender(runtime.settings.model_copy(update=defaults | values))


async def get_failure_reason(sender):
    with pytest.raises(DeliveryError) as caught:
        await sender.send_mail(MESSAGE)
    return caught.value.reason


def find_part(message, filename):
    return next(part for part in message.walk() if part.get_filename() == filename)


@pytest.fixture
async def confirmation(runtime, smtp_server, booking):
    """The booking's email, as an SMTP server received it."""
    runtime.adapters = Adapters(mail_sender=create_loopback_sender(runtime, smtp_server.port))
    await deliver_emails(runtime)
    [message] = smtp_server.handler.messages
    return message


async def test_confirmation_is_addressed_to_the_client(confirmation):
    assert confirmation["To"].addresses[0].addr_spec == "ana@example.com"
    assert confirmation["From"] == "Lentur <hello@example.com>"
    assert confirmation["Subject"] == "Booking confirmed: Deep Stretch, Mon 11 Jan, 11:00 WITA"


async def test_confirmation_prefers_html_and_has_a_text_part(confirmation):
    text, html = confirmation.get_payload(0).get_payload()

    assert html.get_content_type() == "text/html"
    assert "Pay at the studio: Rp 150.000" in text.get_content()


async def test_confirmation_shows_the_qr_code_of_the_ticket(confirmation, booking):
    image = find_part(confirmation, "ticket.png")

    assert image.get_content() == create_qr_attachment(booking.code).content
    assert f'src="cid:{image["Content-ID"].strip("<>")}"' in (
        confirmation.get_body(["html"]).get_content()
    )


async def test_confirmation_attaches_the_class_as_a_calendar_event(confirmation, class_session):
    attachment = find_part(confirmation, "lentur-class.ics").get_payload(decode=True)

    [event] = Calendar.from_ical(attachment).events
    assert (event.start, event.end) == (class_session.starts_at, class_session.ends_at)


async def test_sent_row_keeps_no_contact_details(confirmation, fetch_rows):
    [row] = await fetch_rows(select_notifications("booking_confirmed", Channel.EMAIL))

    assert (row.email, row.context) == (None, {})


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        ("451 Try again later", FailureReason.UNAVAILABLE),
        ("554 Rejected", FailureReason.MESSAGE_REJECTED),
    ],
)
async def test_smtp_reply_decides_whether_to_retry(runtime, smtp_server, reply, expected_reason):
    smtp_server.handler.reply = reply

    sender = create_loopback_sender(runtime, smtp_server.port)

    assert await get_failure_reason(sender) is expected_reason


async def test_stopped_smtp_server_is_a_transient_failure(runtime):
    sender = create_loopback_sender(runtime, find_free_port())

    assert await get_failure_reason(sender) is FailureReason.UNAVAILABLE


async def test_wrong_smtp_password_is_reported_as_such(runtime, request):
    controller = Controller(
        SmtpHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        authenticator=lambda *_: AuthResult(success=False, handled=False),
        auth_require_tls=False,
    )
    controller.start()
    request.addfinalizer(controller.stop)

    sender = create_loopback_sender(runtime, controller.port, mail_username="lentur")

    assert await get_failure_reason(sender) is FailureReason.CREDENTIALS_REJECTED


async def test_mail_server_needs_a_sender_address(runtime):
    with pytest.raises(ValueError, match="MAIL_FROM"):
        create_loopback_sender(runtime, 25, mail_from=None)


async def test_one_mailbox_cannot_be_flooded_with_bookings(runtime, factory, sender):
    class_session = await factory.create_class(capacity=30)
    for index in range(22):
        await factory.create_booking(class_session.id, email=f"a.na+{index}@example.com")
    await factory.create_booking(class_session.id, email="budi@example.com")

    await deliver_emails(runtime)

    recipients = [message.recipient for message in sender.messages]
    assert (len(recipients), "budi@example.com" in recipients) == (21, True)
