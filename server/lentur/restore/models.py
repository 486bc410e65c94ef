from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lentur.database import Base
from lentur.devices.models import Device


class RestoreCode(Base):
    """The latest code that a device requested. It works only on that device."""

    __tablename__ = "restore_codes"

    device_id: Mapped[str] = mapped_column(ForeignKey(Device.id), primary_key=True)
    email: Mapped[str]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
