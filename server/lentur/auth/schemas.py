from pydantic import Field

from lentur.contact import Email
from lentur.schemas import ApiModel, StorableText

MAX_RAW_PASSWORD_LENGTH = 1024


class LoginRequest(ApiModel):
    email: Email
    password: StorableText = Field(max_length=MAX_RAW_PASSWORD_LENGTH)


class PasswordResetRequest(ApiModel):
    email: Email


class TrainerResponse(ApiModel):
    id: str
    name: str
    email: str


class SignInResponse(ApiModel):
    access_token: str
    refresh_token: str
    trainer: TrainerResponse
