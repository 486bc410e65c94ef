from pydantic import Field

from lentur.devices.models import Platform
from lentur.schemas import ApiModel


class PushTokenRequest(ApiModel):
    token: str = Field(pattern=r"^[A-Za-z0-9_:.-]+$", max_length=2048)
    platform: Platform
