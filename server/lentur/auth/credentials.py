"""The throttled check of an email and password."""

from lentur.auth.accounts import AccountKind, find_account
from lentur.auth.models import Account
from lentur.auth.passwords import verify_password
from lentur.runtime import Runtime
from lentur.tokens import hash_token

# The limits apply in this order, and a refused attempt does not count against the later ones.
# One address therefore cannot exhaust the limit of an email, and many can only for a minute.
LIMIT_PER_EMAIL_AND_ADDRESS = "10/5 minutes"
LIMIT_PER_ADDRESS = "100/15 minutes"
LIMIT_PER_EMAIL = "30/minute"


async def verify_credentials(
    runtime: Runtime, kind: AccountKind, *, email: str, password: str, address: str
) -> Account | None:
    """Return the account that has this normalized `email` and `password`, even a disabled one.

    Attempts are counted before the check, so that concurrent guesses cannot exceed a limit.
    """
    limiter = runtime.rate_limiter
    email_key = ("sign-ins", kind, hash_token(email))
    await limiter.enforce_limit(LIMIT_PER_EMAIL_AND_ADDRESS, *email_key, address)
    await limiter.enforce_limit(LIMIT_PER_ADDRESS, "sign-ins", address)
    await limiter.enforce_limit(LIMIT_PER_EMAIL, *email_key)

    # A session of its own returns the connection to the pool before the slow hash.
    async with runtime.session_factory() as session:
        account = await find_account(session, kind, email)
    if not await verify_password(password, account.password_hash if account else None):
        return None
    await limiter.reset_limit(LIMIT_PER_EMAIL_AND_ADDRESS, *email_key, address)
    return account
