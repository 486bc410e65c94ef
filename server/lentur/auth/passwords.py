"""Password hashing. One hash takes about 0.3 s, so it runs in a thread."""

import asyncio

from passlib.context import CryptContext

password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)
