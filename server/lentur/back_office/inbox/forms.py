from wtforms import Form, HiddenField, RadioField

from lentur.back_office.fields import ParagraphField, build_enum_choices
from lentur.back_office.labels import LANGUAGE_LABELS
from lentur.inbox.limits import MAX_TEXT_LENGTH, MAX_TRANSCRIPT_LENGTH
from lentur.schemas import Language
from lentur.tokens import generate_id, hash_token


class ReplyForm(Form):
    text = ParagraphField("Reply", max_length=MAX_TEXT_LENGTH)
    nonce = HiddenField(default=generate_id)

    @property
    def idempotency_key(self) -> str:
        """The same form sent twice is one message; with an edited text it is a new one."""
        return hash_token(f"{self.nonce.data}:{self.text.data}")


class UploadForm(Form):
    language = RadioField(
        "Spoken language", choices=build_enum_choices(LANGUAGE_LABELS), coerce=Language
    )


class TranscriptForm(Form):
    transcript = ParagraphField("Transcript", max_length=MAX_TRANSCRIPT_LENGTH)
