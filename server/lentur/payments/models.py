import enum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.auth.models import Account
from lentur.database import Base, CreationTime, PrimaryKey, Rupiah
from lentur.studios.models import Studio


class PaymentMethod(enum.StrEnum):
    CASH = "cash"
    QRIS = "qris"
    TRANSFER = "transfer"
    BANK_CARD = "bank_card"
    APP_STORE = "app_store"


STUDIO_PAYMENT_METHODS = tuple(
    method for method in PaymentMethod if method is not PaymentMethod.APP_STORE
)


class Payment(Base):
    """Money taken for a booking or a member card. A refund has a negative amount."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="amount"),
        CheckConstraint("num_nonnulls(booking_id, member_card_id) = 1", name="subject"),
        Index(None, "studio_id", "taken_at"),
        Index(None, "taken_at", postgresql_where=text("member_card_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    booking_id: Mapped[str | None] = mapped_column(ForeignKey("bookings.id"), index=True)
    member_card_id: Mapped[str | None] = mapped_column(ForeignKey("member_cards.id"), index=True)
    # A store purchase has neither a studio nor a person who took it.
    studio_id: Mapped[str | None] = mapped_column(ForeignKey(Studio.id))
    taken_by_id: Mapped[str | None] = mapped_column(ForeignKey(Account.id))
    amount: Mapped[Rupiah]
    method: Mapped[PaymentMethod]
    taken_at: Mapped[CreationTime]

    taken_by: Mapped[Account | None] = relationship(lazy="raise")
