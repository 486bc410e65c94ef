"""Password hashing. One hash takes about 0.3 s, so it runs in a thread."""

import asyncio

from passlib.context import CryptContext

from lentur.auth.errors import InvalidPasswordError
from lentur.contact import has_control_character

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

password_context = CryptContext(schemes=["bcrypt_sha256"])


def is_hashable(password: str) -> bool:
    return len(password) <= MAX_PASSWORD_LENGTH and not has_control_character(password)


async def hash_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH or not is_hashable(password):
        raise InvalidPasswordError(
            f"Password must be {MIN_PASSWORD_LENGTH}–{MAX_PASSWORD_LENGTH} printable characters"
        )
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, passlib checks a dummy one, so the duration reveals nothing."""
    if not is_hashable(password):
        return False
    return await asyncio.to_thread(password_context.verify, password, password_hash)
