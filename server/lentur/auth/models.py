import enum
from datetime import datetime

from sqlalchemy import Column, ForeignKey, Index, Table, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.database import Base, CreationTime, PrimaryKey
from lentur.schemas import Language
from lentur.studios.models import Studio
from lentur.tokens import generate_id


class Role(enum.StrEnum):
    TRAINER = "trainer"
    FRONT_DESK = "front_desk"
    OWNER = "owner"


trainer_studios = Table(
    "trainer_studios",
    Base.metadata,
    Column("trainer_id", ForeignKey("accounts.id"), primary_key=True),
    Column("studio_id", ForeignKey(Studio.id), primary_key=True),
)


class Account(Base):
    """A trainer or an admin. An owner who also teaches has one of each, under one email."""

    __tablename__ = "accounts"
    __table_args__ = (
        Index(
            "uq_accounts_trainer_email",
            "email",
            unique=True,
            postgresql_where=text("role = 'trainer'"),
        ),
        Index(
            "uq_accounts_admin_email",
            "email",
            unique=True,
            postgresql_where=text("role <> 'trainer'"),
        ),
    )

    id: Mapped[PrimaryKey]
    role: Mapped[Role]
    name: Mapped[str]
    email: Mapped[str]
    # None until the invitation is accepted.
    password_hash: Mapped[str | None]
    # Tokens and cookies carry this value, so replacing it ends every sign-in.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=generate_id)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]

    studios: Mapped[list[Studio]] = relationship(secondary=trainer_studios, lazy="raise")


class RefreshToken(Base):
    """One trainer's sign-in on one phone. Deleting the row also ends its access tokens."""

    __tablename__ = "refresh_tokens"

    id: Mapped[PrimaryKey]
    account_id: Mapped[str] = mapped_column(ForeignKey(Account.id), index=True)
    # The account's value when the password was checked, so that a concurrent reset wins.
    auth_subject: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]

    account: Mapped[Account] = relationship(lazy="raise", innerjoin=True)


class PasswordLink(Base):
    """An emailed invitation or password reset. Setting the password deletes it."""

    __tablename__ = "password_links"

    id: Mapped[PrimaryKey]
    account_id: Mapped[str] = mapped_column(ForeignKey(Account.id), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
