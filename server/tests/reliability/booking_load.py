"""Concurrent clients that book with a member card, and retry with their keys as the app does."""

import asyncio
from contextlib import asynccontextmanager
from functools import partial

import httpx2
from sqlalchemy import func, select

from lentur.bookings.models import Booking
from lentur.cards.models import LedgerEntry, MemberCard
from lentur.schedule.models import MAX_CAPACITY, ClassSession
from tests.booking_requests import get_refusal, post_booking
from tests.processes import WAIT_TIMEOUT_SECONDS, wait_until

CLIENT_COUNT = MAX_CAPACITY
CLASS_COUNT = 2
WARM_UP_BOOKING_COUNT = 5


class BookingLoad:
    """Each client books each class in turn, which fills the classes exactly."""

    def __init__(self, api, factory):
        self.api, self.factory = api, factory
        self.booking_ids = []
        # The status and code of each error response.
        self.refusals = set()
        self.connection_error_count = 0
        self.is_warmed_up = asyncio.Event()

    async def attempt_booking(self, client, card, class_session):
        try:
            response = await post_booking(
                self.api, client, class_session, key=class_session.id, memberCardId=card.id
            )
        except httpx2.TransportError:
            self.connection_error_count += 1
            return None
        if response.is_success:
            return response.json()["id"]
        assert response.status_code == 503, response.text
        self.refusals.add(get_refusal(response))
        return None

    async def run_client(self, client, card):
        for class_session in self.classes:
            booking_id = await wait_until(
                partial(self.attempt_booking, client, card, class_session)
            )
            self.booking_ids.append(booking_id)
            if len(self.booking_ids) == WARM_UP_BOOKING_COUNT:
                self.is_warmed_up.set()

    @asynccontextmanager
    async def run_clients(self):
        """Enter the block while requests are in flight; leave it when all are acknowledged."""
        self.classes = [
            await self.factory.create_class(capacity=MAX_CAPACITY) for _ in range(CLASS_COUNT)
        ]
        product = await self.factory.create_card_product()
        clients = [await self.factory.create_client() for _ in range(CLIENT_COUNT)]
        cards = [
            await self.factory.create_member_card(
                client.device.id, product_id=product.id, credits=CLASS_COUNT + 1
            )
            for client in clients
        ]
        async with asyncio.TaskGroup() as group:
            for client, card in zip(clients, cards, strict=True):
                group.create_task(self.run_client(client, card))
            await asyncio.wait_for(self.is_warmed_up.wait(), WAIT_TIMEOUT_SECONDS)
            yield

    async def wait_for_failures(self):
        async def has_failures():
            return self.refusals or self.connection_error_count

        await wait_until(has_failures)

    async def assert_stored_once(self):
        async with self.factory.runtime.session_factory() as session:
            stored_ids = await session.scalars(select(Booking.id))
            assert sorted(stored_ids) == sorted(self.booking_ids)
            assert set(await session.scalars(select(ClassSession.booked_count))) == {MAX_CAPACITY}
            assert set(await session.scalars(select(MemberCard.credits_left))) == {1}
            assert await session.scalar(select(func.sum(LedgerEntry.credit_change))) == CLIENT_COUNT
