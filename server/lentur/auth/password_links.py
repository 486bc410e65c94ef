"""Invitations and password resets: emailed, single-use links to the page that sets a password."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.accounts import AccountKind, delete_password_links, find_account, set_password
from lentur.auth.errors import AccountDisabledError, PasswordLinkNotFoundError
from lentur.auth.models import Account, PasswordLink
from lentur.clock import get_current_time
from lentur.notifications.models import Channel
from lentur.notifications.outbox import Recipient, queue_notification
from lentur.runtime import Runtime
from lentur.settings import Settings
from lentur.tokens import generate_token, hash_token

# The email templates state these lifetimes.
INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)
RESET_LIMIT_PER_EMAIL = "3/hour;10/day"


def send_password_link(
    session: AsyncSession, settings: Settings, account: Account, kind: str, lifetime: timedelta
) -> None:
    token = generate_token()
    expires_at = get_current_time() + lifetime
    session.add(
        PasswordLink(account_id=account.id, token_hash=hash_token(token), expires_at=expires_at)
    )
    queue_notification(
        session,
        kind,
        Recipient(account_id=account.id, email=account.email),
        channels=[Channel.EMAIL],
        subject_id=account.id,
        context={
            "name": account.name,
            "role": account.role,
            "url": settings.build_public_url(f"/admin/password/{token}"),
        },
        expires_at=expires_at,
    )


async def send_invitation(session: AsyncSession, settings: Settings, account: Account) -> None:
    """Email a link that replaces the earlier links of `account`."""
    if not account.active:
        raise AccountDisabledError
    await delete_password_links(session, account)
    send_password_link(session, settings, account, "account_invitation", INVITATION_LIFETIME)


async def request_password_reset(
    session: AsyncSession, runtime: Runtime, kind: AccountKind, *, email: str, address: str
) -> None:
    """Behave the same for an unknown `email`.

    Earlier links stay valid, so that a stranger's request cannot spoil the one being used.
    """
    settings, limiter = runtime.settings, runtime.rate_limiter
    await limiter.enforce_limit(settings.emailed_code_limit_per_address, "resets", address)
    await limiter.enforce_limit(RESET_LIMIT_PER_EMAIL, "resets", kind, hash_token(email))
    account = await find_account(session, kind, email)
    if account is not None and account.active:
        send_password_link(session, settings, account, "password_reset", RESET_LIFETIME)


async def get_link_account(session: AsyncSession, token: str) -> Account:
    """Return the account of a valid link, without using the link up."""
    account = await session.scalar(
        select(Account)
        .join(PasswordLink)
        .where(
            PasswordLink.token_hash == hash_token(token),
            PasswordLink.expires_at > get_current_time(),
            Account.active,
        )
    )
    if account is None:
        raise PasswordLinkNotFoundError
    return account


async def redeem_password_link(session: AsyncSession, token: str, password: str) -> Account:
    account = await get_link_account(session, token)
    await session.refresh(account, with_for_update={"key_share": True})
    # A concurrent submission may have used the link while this one waited for the lock.
    await get_link_account(session, token)
    await set_password(session, account, password)
    return account
