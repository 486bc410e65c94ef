"""Sending mail through fastapi-mail."""

from io import BytesIO

from aiosmtplib import (
    SMTPAuthenticationError,
    SMTPException,
    SMTPRecipientsRefused,
    SMTPResponseException,
)
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from starlette.datastructures import Headers, UploadFile

from lentur.adapters import MailAttachment, MailMessage
from lentur.delivery.errors import DeliveryError
from lentur.notifications.models import FailureReason
from lentur.settings import Settings

SMTP_TIMEOUT_SECONDS = 15
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpSender:
    def __init__(self, config: ConnectionConfig) -> None:
        self.mailer = FastMail(config)

    async def send_mail(self, message: MailMessage) -> None:
        schema = MessageSchema(
            recipients=[message.recipient],
            subject=message.subject,
            # Mail clients prefer the last alternative, and fastapi-mail puts `body` first.
            subtype=MessageType.plain,
            body=message.text,
            alternative_body=message.html,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            attachments=[convert_attachment(attachment) for attachment in message.attachments],
        )
        try:
            await self.mailer.send_message(schema)
        except ConnectionErrors as error:
            # fastapi-mail raises this while it handles the error of the connection or the login.
            raise DeliveryError(classify_error(error.__context__)) from error
        except (SMTPException, OSError) as error:
            raise DeliveryError(classify_error(error)) from error


def convert_attachment(attachment: MailAttachment) -> dict[str, object]:
    file = UploadFile(
        BytesIO(attachment.content),
        filename=attachment.filename,
        headers=Headers({"content-type": attachment.media_type}),
    )
    if attachment.content_id is None:
        return {"file": file}
    headers = {
        "Content-ID": f"<{attachment.content_id}>",
        "Content-Disposition": f'inline; filename="{attachment.filename}"',
    }
    return {"file": file, "headers": headers}


def classify_error(error: BaseException | None) -> FailureReason:
    reply = error.recipients[0] if isinstance(error, SMTPRecipientsRefused) else error
    if not isinstance(reply, SMTPResponseException) or reply.code < FIRST_PERMANENT_REPLY_CODE:
        return FailureReason.UNAVAILABLE
    if isinstance(reply, SMTPAuthenticationError):
        return FailureReason.CREDENTIALS_REJECTED
    return FailureReason.MESSAGE_REJECTED


def create_mail_sender(settings: Settings) -> SmtpSender | None:
    if settings.mail_server is None:
        return None
    if settings.mail_from is None:
        raise ValueError("MAIL_FROM is required when MAIL_SERVER is set")
    config = ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_STARTTLS=settings.mail_security == "starttls",
        MAIL_SSL_TLS=settings.mail_security == "tls",
        USE_CREDENTIALS=bool(settings.mail_username),
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Lentur",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    return SmtpSender(config)
