from datetime import datetime

from lentur.schemas import ApiModel


class DeletionStatusResponse(ApiModel):
    # None if the device has no open request.
    requested_at: datetime | None
