"""Applies each action to the model and to the server, and compares their answers."""

from collections import Counter

from dev.databases import delete_all_data
from dev.factory import CONTACT, Factory
from lentur.auth.models import Role
from lentur.bookings.cancellation import cancel_booking
from lentur.bookings.payments import record_payment
from lentur.bookings.queries import lock_booking
from lentur.cards.desk import DeskTransaction, record_card_payment
from lentur.cards.tasks import process_card_deadlines
from lentur.errors import DomainError
from lentur.payments.models import PaymentMethod
from lentur.timetable.cancellation import cancel_classes
from lentur.tokens import generate_id
from lentur.waitlist.models import WaitlistEntry
from lentur.waitlist.tasks import expire_waitlist_offers
from tests.auth.support import create_trainer_headers
from tests.booking_requests import post_booking, post_cancellation, post_waitlist_entry
from tests.reliability.model import rules
from tests.reliability.model.records import ModelCard, ModelClass

CLIENT_COUNT = 4
# Type, price, capacity and hours until the start. A new card expires before the last class.
CLASS_VALUES = [
    ("group", 150_000, 4, 1),
    ("group", 120_000, 3, 14),
    ("private", 400_000, 2, 24),
    ("group", 180_000, 5, 44),
]


def get_error_code(response):
    return None if response.is_success else response.json()["code"]


class Driver:
    def __init__(self, runtime, api, clock, start_time):
        self.runtime, self.api, self.clock, self.start_time = runtime, api, clock, start_time
        self.outcome_counts = Counter()

    async def reset_data(self):
        await delete_all_data(self.runtime)
        self.clock.move_to(self.start_time)
        self.model, self.scans = rules.Model(self.start_time), []
        factory = Factory(self.runtime)
        studio, self.trainer = await factory.create_studio(), await factory.create_account()
        admin = await factory.create_account(Role.OWNER)
        self.desk = DeskTransaction(PaymentMethod.CASH, studio.id, admin)
        self.mat = await factory.create_service(studio.id, unit_price=rules.MAT_PRICE)
        self.towel = await factory.create_service(
            studio.id, name="Towel", unit_price=rules.TOWEL_PRICE
        )
        self.product = await factory.create_card_product(
            credits=rules.CARD_CREDITS,
            valid_days=rules.CARD_VALID_DAYS,
            price=rules.CARD_PRICE,
            included_service_ids=[self.mat.id],
        )
        self.clients = [await factory.create_client() for _ in range(CLIENT_COUNT)]
        for class_type, price, capacity, hour_count in CLASS_VALUES:
            starts_at = self.start_time + hour_count * rules.HOUR
            values = {"price": price, "capacity": capacity, "starts_at": starts_at}
            row = await factory.create_class(
                studio_id=studio.id, trainer_id=self.trainer.id, type=class_type, **values
            )
            self.model.classes.append(ModelClass(row.id, class_type == "group", **values))

    def assert_outcome(self, action, outcome, expected_outcome):
        assert outcome == expected_outcome, f"{action}: {outcome}, expected {expected_outcome}"
        self.outcome_counts[action, outcome] += 1

    async def call_service(self, action, expected_error, service):
        error_code = None
        try:
            async with self.runtime.open_transaction() as session:
                await service(session)
        except DomainError as error:
            error_code = error.code
        self.assert_outcome(action, error_code, expected_error)

    async def post_as_trainer(self, path, body=None):
        headers = await create_trainer_headers(self.runtime, self.trainer.id)
        return await self.api.post(path, json=body, headers=headers)

    def build_order_fields(self, order):
        quantities = {self.mat.id: order.mat_count, self.towel.id: order.towel_count}
        return {
            "sessionId": order.class_session.id,
            "partySize": order.party_size,
            "services": [{"serviceId": key, "qty": qty} for key, qty in quantities.items() if qty],
            "memberCardId": order.card and order.card.id,
        }

    def assert_ticket(self, response, booking):
        ticket = response.json()
        assert (ticket["id"], ticket["code"]) == (booking.id, booking.code)
        assert (ticket["status"], ticket["total"]) == (booking.status, booking.total)
        assert ticket["amountDue"] == booking.amount_due
        assert ticket["session"]["spotsLeft"] == self.model.count_free(booking.order.class_session)

    async def create_booking(self, client_index, order, entry=None):
        expected_error = self.model.create_booking(client_index, order, entry)
        request = {"key": generate_id(), **self.build_order_fields(order)}
        if entry is not None:
            async with self.runtime.session_factory() as session:
                request["offerId"] = (await session.get(WaitlistEntry, entry.id)).offer_id
        client = self.clients[client_index]
        response = await post_booking(self.api, client, order.class_session, **request)
        self.assert_outcome("accept" if entry else "book", get_error_code(response), expected_error)
        if response.is_success:
            booking = self.model.bookings[-1]
            booking.id, booking.code = response.json()["id"], response.json()["code"]
            booking.request = request
            self.assert_ticket(response, booking)

    async def replay_booking(self, booking):
        client, class_session = self.clients[booking.client_index], booking.order.class_session
        response = await post_booking(self.api, client, class_session, **booking.request)
        self.assert_outcome("replay", get_error_code(response), None)
        self.assert_ticket(response, booking)

    async def change_booking(self, booking, order):
        action = "change" if order.class_session is booking.order.class_session else "move"
        expected_error = self.model.change_booking(booking, order)
        response = await self.api.put(
            f"/bookings/{booking.id}",
            json=self.build_order_fields(order),
            headers=self.clients[booking.client_index].headers,
        )
        self.assert_outcome(action, get_error_code(response), expected_error)
        if response.is_success:
            self.assert_ticket(response, booking)

    async def cancel_as_client(self, booking):
        expected_error = self.model.cancel_booking(booking, is_by_studio=False)
        response = await post_cancellation(self.api, self.clients[booking.client_index], booking)
        self.assert_outcome("cancel", get_error_code(response), expected_error)

    async def cancel_at_desk(self, booking):
        await self.call_service(
            "cancel_at_desk",
            self.model.cancel_booking(booking, is_by_studio=True),
            lambda session: cancel_booking(session, booking.id, None),
        )

    async def cancel_class(self, row):
        client_count = len(self.model.list_bookings(row) + self.model.list_open_entries(row))
        await self.call_service(
            "cancel_class",
            self.model.cancel_class(row),
            lambda session: cancel_classes(session, row.id, confirmed_client_count=client_count),
        )

    async def join_waitlist(self, client_index, class_session, party_size):
        expected_error = self.model.join_waitlist(client_index, class_session, party_size)
        client = self.clients[client_index]
        response = await post_waitlist_entry(self.api, client, class_session, party_size)
        self.assert_outcome("join", get_error_code(response), expected_error)
        if response.is_success:
            entry = self.model.list_open_entries(class_session)[response.json()["position"] - 1]
            assert entry.client_index == client_index
            entry.id = entry.id or response.json()["id"]

    async def leave_waitlist(self, entry):
        self.model.leave_waitlist(entry)
        headers = self.clients[entry.client_index].headers
        response = await self.api.delete(f"/waitlist/{entry.id}", headers=headers)
        self.assert_outcome("leave", get_error_code(response), None)

    async def buy_card(self, client_index, store_result):
        """`store_result` is "approve", "decline", or None to pay at the studio."""
        receipt = store_result and f"fake:{store_result}:{self.product.id}:{generate_id()}"
        response = await self.api.post(
            "/cards/purchase",
            json={"productId": self.product.id, "receipt": receipt, **CONTACT},
            headers={**self.clients[client_index].headers, "Idempotency-Key": generate_id()},
        )
        self.assert_outcome("buy_card", get_error_code(response), None)
        if store_result != "decline":
            self.model.cards.append(ModelCard(client_index, response.json()["card"]["id"]))
        if store_result == "approve":
            self.model.activate_card(self.model.cards[-1])

    async def pay_for_card(self, card):
        await self.call_service(
            "pay_for_card",
            self.model.activate_card(card),
            lambda session: record_card_payment(session, card.id, self.desk),
        )

    async def pay_trainer(self, booking, amount):
        body = {"amount": amount, "method": "cash", "expectedAmountDue": booking.amount_due}
        expected_error = self.model.record_payment(booking, amount)
        response = await self.post_as_trainer(f"/trainer/bookings/{booking.id}/payments", body)
        self.assert_outcome("pay", get_error_code(response), expected_error)

    async def refund_at_desk(self, booking, amount):
        values = {"method": self.desk.method, "expected_amount_due": booking.amount_due}

        async def record_refund(session):
            row = await lock_booking(session, booking.id)
            await record_payment(session, row, amount=-amount, taken_by=self.desk.admin, **values)

        expected_error = self.model.record_payment(booking, -amount)
        await self.call_service("refund", expected_error, record_refund)

    async def check_in_ticket(self, booking, class_session):
        scan_id = generate_id()
        expected_result = self.model.check_in_ticket(booking, class_session, scan_id)
        body = {"code": booking.code, "sessionId": class_session.id, "scanId": scan_id}
        response = await self.post_as_trainer(
            "/checkins", {**body, "scannedAt": self.model.now.isoformat()}
        )
        self.assert_outcome("check_in", response.json().get("result"), expected_result)
        if expected_result.endswith("checked_in"):
            self.scans.append((booking, scan_id))

    async def undo_scan(self, booking, scan_id):
        self.model.undo_scan(booking, scan_id)
        response = await self.post_as_trainer(f"/checkins/{scan_id}/undo")
        self.assert_outcome("undo", get_error_code(response), None)

    async def advance_time(self, minute_count, run_jobs):
        self.model.now += minute_count * rules.MINUTE
        self.clock.move_to(self.model.now)
        if run_jobs:
            expired_count = sum(entry.status == "expired" for entry in self.model.entries)
            for class_session in self.model.classes:
                self.model.update_offers(class_session)
            await expire_waitlist_offers(self.runtime)
            await process_card_deadlines(self.runtime)
            if sum(entry.status == "expired" for entry in self.model.entries) > expired_count:
                self.outcome_counts["expire_offer", None] += 1
