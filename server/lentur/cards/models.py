import enum
from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.auth.models import Account
from lentur.database import Base, CreationTime, PrimaryKey, Rupiah
from lentur.devices.models import Device
from lentur.schedule.models import ClassSession
from lentur.tokens import generate_id


class CardStatus(enum.StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class LedgerReason(enum.StrEnum):
    PURCHASE = "purchase"
    BOOKING = "booking"
    BOOKING_CHANGE = "booking_change"
    CANCELLATION = "cancellation"
    ADJUSTMENT = "adjustment"
    REFUND = "refund"


class CardTerms:
    """The columns that a member card copies from its product when it is bought."""

    name: Mapped[str]
    credits: Mapped[int]
    covered_class_types: Mapped[list[str]]
    included_service_ids: Mapped[list[str]]
    valid_days: Mapped[int]
    price: Mapped[Rupiah]


class CardProduct(CardTerms, Base):
    __tablename__ = "card_products"
    __table_args__ = (
        CheckConstraint("credits >= 1 AND valid_days >= 1 AND price >= 0", name="terms"),
    )

    id: Mapped[PrimaryKey]
    active: Mapped[bool] = mapped_column(default=True)


class MemberCard(CardTerms, Base):
    __tablename__ = "member_cards"
    __table_args__ = (CheckConstraint("credits_left >= 0", name="credits_left"),)

    id: Mapped[PrimaryKey]
    product_id: Mapped[str] = mapped_column(ForeignKey(CardProduct.id))
    # None for a card sold at the desk, until its owner restores it to a phone.
    device_id: Mapped[str | None] = mapped_column(ForeignKey(Device.id), index=True)
    owner_name: Mapped[str]
    owner_phone: Mapped[str | None] = mapped_column(index=True)
    owner_email: Mapped[str | None] = mapped_column(index=True)
    credits_left: Mapped[int] = mapped_column(default=0)
    status: Mapped[CardStatus]
    # The first instant at which the card is no longer valid. None while it is pending.
    expires_at: Mapped[datetime | None]
    payment_ref: Mapped[str] = mapped_column(unique=True, default=generate_id)
    created_at: Mapped[CreationTime]


class LedgerEntry(Base):
    """One change of a card's `credits_left`."""

    __tablename__ = "card_ledger_entries"

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    member_card_id: Mapped[str] = mapped_column(ForeignKey(MemberCard.id), index=True)
    credit_change: Mapped[int]
    reason: Mapped[LedgerReason]
    booking_id: Mapped[str | None] = mapped_column(ForeignKey("bookings.id"))
    session_id: Mapped[str | None] = mapped_column(ForeignKey(ClassSession.id))
    admin_id: Mapped[str | None] = mapped_column(ForeignKey(Account.id))
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]

    class_session: Mapped[ClassSession | None] = relationship(lazy="raise")
