"""The base of all API schemas, and the field types that they share."""

import enum
import unicodedata
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, Strict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_AMOUNT = 1_000_000_000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class Language(enum.StrEnum):
    ENGLISH = "en"
    INDONESIAN = "id"


def reject_unstorable_text(text: str) -> str:
    """Refuse NUL and lone surrogates, which PostgreSQL cannot store."""
    if any(character == "\0" or unicodedata.category(character) == "Cs" for character in text):
        raise PydanticCustomError("invalid_text", "Text contains NUL or a lone surrogate")
    return text


# A route or schema adds its own `max_length` to `StorableText`.
StorableText = Annotated[str, AfterValidator(reject_unstorable_text)]
Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Amount = Annotated[int, Strict(), Field(ge=0, le=MAX_AMOUNT)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
