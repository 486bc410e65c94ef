from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lentur.database import Base, PrimaryKey, Rupiah


class Studio(Base):
    __tablename__ = "studios"

    id: Mapped[PrimaryKey]
    # The location alone, such as "Canggu". Texts add the brand.
    name: Mapped[str]
    timezone: Mapped[str]
    phone: Mapped[str]
    address: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class Service(Base):
    """An extra that a client can add to a booking, such as a mat."""

    __tablename__ = "services"
    __table_args__ = (CheckConstraint("unit_price >= 0", name="unit_price"),)

    id: Mapped[PrimaryKey]
    studio_id: Mapped[str] = mapped_column(ForeignKey(Studio.id), index=True)
    name: Mapped[str]
    unit_price: Mapped[Rupiah]
    active: Mapped[bool] = mapped_column(default=True)
