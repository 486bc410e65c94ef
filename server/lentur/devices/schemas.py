from pydantic import Field

from lentur.devices.models import Platform
from lentur.schemas import ApiModel, Language, StorableText


class DeviceRequest(ApiModel):
    device_id: StorableText = Field(min_length=1, max_length=128)
    platform: Platform
    language: Language = Language.ENGLISH


class DeviceResponse(ApiModel):
    device_token: str


class DeviceUpdateRequest(ApiModel):
    language: Language
