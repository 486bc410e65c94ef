"""Turning a notification's kind and context into the text of a push or an email."""

import re
from collections.abc import Mapping, Sequence
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from lentur.adapters import MailMessage
from lentur.notifications.attachments import (
    LOGO,
    create_calendar_attachment,
    create_qr_attachment,
)
from lentur.notifications.templating import environment, evaluate_template
from lentur.schemas import Language

# At 4 bytes a character, a push stays under FCM's limit of 4,096 bytes.
MAX_PUSH_TITLE_LENGTH = 150
MAX_PUSH_BODY_LENGTH = 500
PUSH_DATA_KEYS = (
    "booking_id",
    "session_id",
    "thread_id",
    "studio_id",
    "waitlist_entry_id",
    "member_card_id",
)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


SingleLine = Annotated[str, AfterValidator(collapse_whitespace)]


class TemplateVariables(BaseModel):
    model_config = ConfigDict(from_attributes=True, hide_input_in_errors=True)


class PushText(TemplateVariables):
    push_title: SingleLine
    push_body: SingleLine


class EmailContent(TemplateVariables):
    subject: SingleLine
    heading: SingleLine
    # Blank lines separate its paragraphs.
    message: str
    highlighted_code: SingleLine | None = None
    # Pairs of a label and a value. A pair whose value is empty is left out.
    details: Sequence[tuple[str, str | int | None]] = ()
    # A label and a URL.
    button: tuple[str, str] | None = None
    footnote: SingleLine | None = None
    # The caption of the QR code. Setting it attaches the booking's QR code and calendar event.
    ticket_caption: SingleLine | None = None


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def render_push(kind: str, language: Language, context: Mapping[str, Any]) -> tuple[str, str]:
    """Return the title and the body."""
    text = PushText.model_validate(evaluate_template(kind, language, context))
    return (
        truncate_text(text.push_title, MAX_PUSH_TITLE_LENGTH),
        truncate_text(text.push_body, MAX_PUSH_BODY_LENGTH),
    )


def build_push_data(notification_id: str, kind: str, context: Mapping[str, Any]) -> dict[str, str]:
    """Return the ids by which the app chooses the screen that a tap opens."""
    ids = {to_camel(key): context[key] for key in PUSH_DATA_KEYS if context.get(key)}
    return {"type": kind, "notificationId": notification_id, **ids}


def render_email(
    kind: str, language: Language, context: Mapping[str, Any], recipient: str
) -> MailMessage:
    content = EmailContent.model_validate(evaluate_template(kind, language, context))
    attachments = [LOGO]
    if content.ticket_caption is not None:
        attachments += [create_qr_attachment(context["code"]), create_calendar_attachment(context)]
    variables = {
        **dict(content),
        "language": language,
        "paragraphs": [
            collapse_whitespace(text) for text in re.split(r"\n\s*\n", content.message.strip())
        ],
        "details": [(label, value) for label, value in content.details if value],
    }
    return MailMessage(
        recipient=recipient,
        subject=content.subject,
        text=environment.get_template("email.txt").render(variables),
        html=environment.get_template("email.html").render(variables),
        attachments=attachments,
    )
