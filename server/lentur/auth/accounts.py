"""Finding, creating and changing the accounts of trainers and admins."""

import enum
from collections.abc import AsyncIterator, Collection, Sequence
from contextlib import asynccontextmanager

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from lentur.auth.errors import (
    AccountNotFoundError,
    DuplicateEmailError,
    InvalidRoleChangeError,
    LastOwnerError,
)
from lentur.auth.models import Account, PasswordLink, RefreshToken, Role
from lentur.auth.passwords import hash_password
from lentur.studios.models import Studio
from lentur.studios.service import get_studio
from lentur.tokens import generate_id

ACCOUNTS = select(Account).options(selectinload(Account.studios))


class AccountKind(enum.StrEnum):
    """Trainers sign in to the app and admins to the back office. An email is unique per kind."""

    TRAINER = "trainer"
    ADMIN = "admin"


def get_account_kind(role: Role) -> AccountKind:
    return AccountKind.TRAINER if role is Role.TRAINER else AccountKind.ADMIN


def match_kind(kind: AccountKind) -> ColumnElement[bool]:
    is_trainer = Account.role == Role.TRAINER
    return is_trainer if kind is AccountKind.TRAINER else ~is_trainer


async def list_accounts(session: AsyncSession, kind: AccountKind) -> Sequence[Account]:
    statement = ACCOUNTS.where(match_kind(kind)).order_by(Account.active.desc(), Account.name)
    return (await session.scalars(statement)).all()


async def get_account(session: AsyncSession, kind: AccountKind, account_id: str) -> Account:
    account = await session.scalar(ACCOUNTS.where(match_kind(kind), Account.id == account_id))
    if account is None:
        raise AccountNotFoundError(f"No {kind} has id {account_id}")
    return account


async def find_account(session: AsyncSession, kind: AccountKind, email: str) -> Account | None:
    """`email` is normalized, as `lentur.contact.Email` does."""
    return await session.scalar(select(Account).where(match_kind(kind), Account.email == email))


async def authenticate_admin(session: AsyncSession, auth_subject: str) -> Account | None:
    """Return the active admin whose cookie holds `auth_subject`."""
    return await session.scalar(
        select(Account).where(
            match_kind(AccountKind.ADMIN), Account.auth_subject == auth_subject, Account.active
        )
    )


@asynccontextmanager
async def refuse_duplicate_email(session: AsyncSession, role: Role) -> AsyncIterator[None]:
    """Flush the enclosed changes in a savepoint. Only the email's unique index can refuse them."""
    try:
        async with session.begin_nested():
            yield
    except IntegrityError as error:
        raise DuplicateEmailError(f"Another {get_account_kind(role)} has this email") from error


async def get_studios(session: AsyncSession, studio_ids: Collection[str]) -> list[Studio]:
    return [await get_studio(session, studio_id) for studio_id in set(studio_ids)]


async def create_account(
    session: AsyncSession, *, role: Role, name: str, email: str, studio_ids: Collection[str] = ()
) -> Account:
    """Create an account without a password. `name` and `email` are normalized."""
    studios = await get_studios(session, studio_ids)
    account = Account(role=role, name=name, email=email, studios=studios)
    async with refuse_duplicate_email(session, role):
        session.add(account)
    return account


async def update_account(
    session: AsyncSession,
    account: Account,
    *,
    role: Role,
    name: str,
    email: str,
    studio_ids: Collection[str] = (),
) -> None:
    """Change an `account` from `get_account`."""
    if get_account_kind(role) is not get_account_kind(account.role):
        raise InvalidRoleChangeError(f"role cannot change from {account.role} to {role}")
    if role is Role.FRONT_DESK:
        await require_other_owner(session, account)
    if email != account.email:
        await delete_password_links(session, account)
    studios = await get_studios(session, studio_ids)
    async with refuse_duplicate_email(session, role):
        account.role = role
        account.name = name
        account.email = email
        account.studios = studios


async def disable_account(session: AsyncSession, account: Account) -> None:
    """The account's tokens are kept, so that its next request answers 403 instead of 401."""
    await require_other_owner(session, account)
    account.active = False
    await delete_password_links(session, account)


async def enable_account(session: AsyncSession, account: Account) -> None:
    """Sign-ins from before the account was disabled do not resume."""
    if not account.active:
        account.active = True
        await end_sign_ins(session, account)


async def require_other_owner(session: AsyncSession, account: Account) -> None:
    """Refuse to remove the last owner who can sign in. The lock serializes such removals."""
    owner_ids = await session.scalars(
        select(Account.id)
        .where(Account.role == Role.OWNER, Account.active, Account.password_hash.is_not(None))
        .order_by(Account.id)
        .with_for_update(key_share=True)
    )
    if owner_ids.all() == [account.id]:
        raise LastOwnerError("The last active owner cannot be disabled or demoted")


async def set_password(session: AsyncSession, account: Account, password: str) -> None:
    """Replace the password, and end every sign-in and password link of `account`."""
    account.password_hash = await hash_password(password)
    await end_sign_ins(session, account)
    await delete_password_links(session, account)


async def end_sign_ins(session: AsyncSession, account: Account) -> None:
    account.auth_subject = generate_id()
    await session.execute(delete(RefreshToken).where(RefreshToken.account_id == account.id))


async def delete_password_links(session: AsyncSession, account: Account) -> None:
    await session.execute(delete(PasswordLink).where(PasswordLink.account_id == account.id))
