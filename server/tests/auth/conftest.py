import httpx2
import pytest

from dev.logins import TEST_PASSWORD
from lentur.auth import passwords
from lentur.auth.accounts import get_account, get_account_kind
from tests.auth.support import build_bearer_headers


@pytest.fixture(autouse=True)
def lower_hash_cost(monkeypatch):
    cheap_context = passwords.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "password_context", cheap_context)


@pytest.fixture
async def trainer(factory):
    return await factory.create_account(email="made@example.com")


@pytest.fixture
def log_in(shared_app, trainer):
    async def send_login(address="192.0.2.1", headers=None, **body):
        transport = httpx2.ASGITransport(shared_app, client=(address, 50000))
        credentials = {"email": trainer.email, "password": TEST_PASSWORD, **body}
        async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as api:
            return await api.post("/auth/login", json=credentials, headers=headers)

    return send_login


@pytest.fixture
async def tokens(log_in):
    return (await log_in()).json()


@pytest.fixture
def access_headers(tokens):
    return build_bearer_headers(tokens["accessToken"])


@pytest.fixture
def refresh_headers(tokens):
    return build_bearer_headers(tokens["refreshToken"])


@pytest.fixture
def change_account(runtime):
    """Run `service(session, account, ...)` in its own transaction."""

    async def run_service(service, account, *arguments, **options):
        async with runtime.open_transaction() as session:
            current = await get_account(session, get_account_kind(account.role), account.id)
            await service(session, current, *arguments, **options)

    return run_service
