import enum
from datetime import datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.auth.models import Account
from lentur.database import Base, CreationTime, PrimaryKey, Rupiah
from lentur.devices.models import Device
from lentur.schedule.models import ClassSession
from lentur.tokens import generate_id

OWNER_COLUMN_NAMES = ("owner_name", "owner_phone", "owner_email")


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
    EXPIRY_CHANGE = "expiry_change"
    REFUND = "refund"


class PurchaseStatus(enum.StrEnum):
    PENDING = "pending"
    PAID = "paid"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    LAPSED = "lapsed"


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
    __table_args__ = (
        CheckConstraint("credits_left >= 0", name="credits_left"),
        Index(None, "created_at", "id"),
        Index(None, "expires_at", postgresql_where=text("status = 'active'")),
        Index(None, "pay_by", postgresql_where=text("pay_by IS NOT NULL")),
        Index(
            "ix_member_cards_owner_trigrams",
            *OWNER_COLUMN_NAMES,
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(OWNER_COLUMN_NAMES, "gin_trgm_ops"),
        ),
    )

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
    # The `expires_at` of the last reminder, so that an extension causes another one.
    reminded_expires_at: Mapped[datetime | None]
    # Set only while the card awaits payment at the studio: the instant at which it lapses.
    pay_by: Mapped[datetime | None]
    payment_ref: Mapped[str] = mapped_column(unique=True, default=generate_id)
    created_at: Mapped[CreationTime]


class CardPurchase(Base):
    """The request that created the card with the same `payment_ref`, and its result.

    Its result is set under the lock of that card. A purchase that ends unpaid has no card.
    """

    __tablename__ = "card_purchases"
    __table_args__ = (
        UniqueConstraint("requester_id", "idempotency_key"),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
    )

    payment_ref: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[PurchaseStatus] = mapped_column(default=PurchaseStatus.PENDING)
    # The device or admin that sent the request, which scopes the key even after a restore.
    requester_id: Mapped[str]
    idempotency_key: Mapped[str]
    # None after erasure.
    request_hash: Mapped[str | None]
    # Both are set only while a store payment is pending.
    receipt: Mapped[str | None]
    next_check_at: Mapped[datetime | None]
    # The store's id of the payment. Its uniqueness ties one payment to one card.
    transaction_id: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]


class LedgerEntry(Base):
    """One change of a card's `credits_left`, or an admin's change of its expiry."""

    __tablename__ = "card_ledger_entries"

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    member_card_id: Mapped[str] = mapped_column(ForeignKey(MemberCard.id), index=True)
    credit_change: Mapped[int]
    reason: Mapped[LedgerReason]
    booking_id: Mapped[str | None] = mapped_column(ForeignKey("bookings.id"))
    session_id: Mapped[str | None] = mapped_column(ForeignKey(ClassSession.id))
    admin_id: Mapped[str | None] = mapped_column(ForeignKey(Account.id))
    # The admin's reason. Clients do not see it.
    note: Mapped[str | None]
    new_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    class_session: Mapped[ClassSession | None] = relationship(lazy="raise")
    admin: Mapped[Account | None] = relationship(lazy="raise")
