"""Random identifiers and bearer tokens."""

import hashlib
import secrets


def generate_id() -> str:
    return secrets.token_hex(12)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Return the stored form of a high-entropy `token`. Not suitable for passwords."""
    return hashlib.sha256(token.encode()).hexdigest()
