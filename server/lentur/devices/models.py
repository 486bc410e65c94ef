import enum
from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lentur.database import Base, CreationTime, PrimaryKey
from lentur.schemas import Language


class Platform(enum.StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    """One installation of the app. It stands in for a client account."""

    __tablename__ = "devices"

    id: Mapped[PrimaryKey]
    # The `deviceId` that the phone reported. It authorizes nothing.
    reported_id: Mapped[str]
    platform: Mapped[Platform]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    erased_at: Mapped[datetime | None]
