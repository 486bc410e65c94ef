import pytest
from sqlalchemy import select

from lentur.notifications.models import Notification


class Restorer:
    """A phone that restores `email`, with access to that mailbox."""

    email = "ana@example.com"

    def __init__(self, api, client, fetch_rows):
        self.api = api
        self.client = client
        self.fetch_rows = fetch_rows

    async def post_email(self, email=email):
        return await self.api.post(
            "/restore/code", json={"email": email}, headers=self.client.headers
        )

    async def fetch_code_emails(self):
        return await self.fetch_rows(select(Notification).filter_by(kind="restore_code"))

    async def request_code(self, email=email):
        await self.post_email(email)
        emails = await self.fetch_code_emails()
        [code] = [row.context["code"] for row in emails if row.device_id == self.client.device.id]
        return code

    async def post_code(self, code, email=email, client=None):
        headers = (client or self.client).headers
        return await self.api.post("/restore", json={"email": email, "code": code}, headers=headers)

    async def restore_records(self):
        return await self.post_code(await self.request_code())


@pytest.fixture
async def new_client(factory):
    return await factory.create_client()


@pytest.fixture
def restorer(api, new_client, fetch_rows):
    return Restorer(api, new_client, fetch_rows)


@pytest.fixture
async def card(factory, client):
    return await factory.create_member_card(client.device.id)
