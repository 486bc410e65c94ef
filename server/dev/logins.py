"""Test logins. They exist only in seeded and test databases."""

from lentur.auth.passwords import password_context

TEST_PASSWORD = "stretch-every-day"
# The lowest bcrypt cost keeps sign-ins in tests fast.
TEST_PASSWORD_HASH: str = password_context.copy(bcrypt_sha256__rounds=4).hash(TEST_PASSWORD)

OWNER_EMAIL = "owner@example.com"
FRONT_DESK_EMAIL = "desk@example.com"
