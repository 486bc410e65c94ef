from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lentur.database import Base, CreationTime
from lentur.devices.models import Device


class DeletionRequest(Base):
    """A client's open request to erase what the device owns. The erasure deletes it."""

    __tablename__ = "deletion_requests"

    device_id: Mapped[str] = mapped_column(ForeignKey(Device.id), primary_key=True)
    created_at: Mapped[CreationTime]
