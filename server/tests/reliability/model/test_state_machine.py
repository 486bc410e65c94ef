import asyncio

import time_machine
from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.fake_receipts import FakeReceiptVerifier
from lentur.adapters import Adapters
from tests.conftest import START_TIME
from tests.reliability.model.driver import CLASS_VALUES, CLIENT_COUNT, Driver
from tests.reliability.model.reconciliation import assert_reconciled
from tests.reliability.model.records import Order

# What a seed generates also depends on the constants of the imported modules, so a later seed
# runs if the earlier ones missed a required outcome.
SEEDS = range(1, 7)
SETTINGS = settings(
    max_examples=12,
    stateful_step_count=50,
    deadline=None,
    database=None,
    # Shrinking would replay thousands of sequences against PostgreSQL.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
# Each must succeed in the run, or the run proves nothing about it.
REQUIRED_OUTCOMES = {
    *((action, None) for action in ("book", "replay", "change", "move", "pay", "refund", "undo")),
    *((action, None) for action in ("cancel", "cancel_at_desk", "cancel_class", "pay_for_card")),
    *((action, None) for action in ("join", "leave", "accept", "expire_offer", "buy_card")),
    ("book", "class_full"),
    ("check_in", "checked_in"),
}

# A rule takes its arguments from a generator that Hypothesis seeds, so that it can weight them.
RANDOMS = st.randoms(use_true_random=True)


def choose_row(random, rows, is_preferred):
    """Usually return a row on which the action can succeed."""
    preferred_rows = [row for row in rows if is_preferred(row)]
    return random.choice(preferred_rows if preferred_rows and random.random() < 0.85 else rows)


class StudioMachine(RuleBasedStateMachine):
    """Runs in a thread, and submits the driver's coroutines to the test's event loop."""

    def __init__(self, driver, loop):
        super().__init__()
        self.driver, self.loop = driver, loop
        self.run_coroutine(driver.reset_data())
        self.model = driver.model

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def choose_class(self, random):
        def is_bookable(row):
            return not self.model.get_class_error(row) and self.model.count_free(row) > 0

        return choose_row(random, self.model.classes, is_bookable)

    def choose_booking(self, random):
        return choose_row(random, self.model.bookings, lambda row: row.status == "confirmed")

    def choose_order(self, random, client_index, class_session, max_party_size=3):
        party_size = random.randint(1, max_party_size)
        cards = [c for c in self.model.cards if c.client_index == client_index and c.expires_at]
        quantities = random.randint(0, party_size), random.randint(0, party_size)
        return Order(class_session, party_size, *quantities, random.choice([None, *cards, *cards]))

    @initialize(random=RANDOMS)
    def fill_classes(self, random):
        """Start with cards, bookings, waitlists, offers and payments, where the rules interact."""
        for client_index in range(CLIENT_COUNT):
            store_result = random.choice(["approve", "approve", None])
            self.run_coroutine(self.driver.buy_card(client_index, store_result))
        for _ in range(len(CLASS_VALUES) + 2):
            self.create_booking(random)
        for _ in range(len(CLASS_VALUES) + 2):
            self.join_waitlist(random)
        for _ in range(2):
            self.cancel_as_client(random)
            self.pay_or_refund(random)

    @rule(random=RANDOMS)
    def create_booking(self, random):
        client_index = random.randrange(CLIENT_COUNT)
        order = self.choose_order(random, client_index, self.choose_class(random))
        self.run_coroutine(self.driver.create_booking(client_index, order))

    @precondition(lambda self: self.model.bookings)
    @rule(random=RANDOMS)
    def replay_booking(self, random):
        self.run_coroutine(self.driver.replay_booking(random.choice(self.model.bookings)))

    @precondition(lambda self: self.model.bookings)
    @rule(random=RANDOMS)
    def change_booking(self, random):
        booking = self.choose_booking(random)
        order = self.choose_order(random, booking.client_index, booking.order.class_session)
        self.run_coroutine(self.driver.change_booking(booking, order))

    @precondition(lambda self: self.model.bookings)
    @rule(random=RANDOMS)
    def move_booking(self, random):
        booking = self.choose_booking(random)
        order = self.choose_order(random, booking.client_index, self.choose_class(random), 2)
        self.run_coroutine(self.driver.change_booking(booking, order))

    @precondition(lambda self: self.model.bookings)
    @rule(random=RANDOMS)
    def cancel_as_client(self, random):
        self.run_coroutine(self.driver.cancel_as_client(self.choose_booking(random)))

    @precondition(lambda self: self.model.bookings)
    @rule(random=RANDOMS)
    def cancel_as_studio(self, random):
        if random.random() < 0.25:
            self.run_coroutine(self.driver.cancel_class(random.choice(self.model.classes)))
        else:
            self.run_coroutine(self.driver.cancel_at_desk(self.choose_booking(random)))

    @rule(random=RANDOMS)
    def join_waitlist(self, random):
        class_session = choose_row(
            random, self.model.classes, lambda row: self.model.count_free(row) < 2
        )
        client_index, party_size = random.randrange(CLIENT_COUNT), random.randint(1, 3)
        self.run_coroutine(self.driver.join_waitlist(client_index, class_session, party_size))

    @precondition(lambda self: self.model.entries)
    @rule(random=RANDOMS)
    def answer_waitlist(self, random):
        entry = choose_row(random, self.model.entries, lambda row: row.status == "offered")
        if entry.offer_expires_at is None or random.random() < 0.2:
            self.run_coroutine(self.driver.leave_waitlist(entry))
        else:
            client_index = entry.client_index
            order = self.choose_order(random, client_index, entry.class_session, entry.party_size)
            self.run_coroutine(self.driver.create_booking(client_index, order, entry))

    @rule(random=RANDOMS)
    def buy_card(self, random):
        store_result = random.choice(["approve", "decline", None])
        self.run_coroutine(self.driver.buy_card(random.randrange(CLIENT_COUNT), store_result))

    @rule(random=RANDOMS)
    def pay_for_card(self, random):
        card = choose_row(random, self.model.cards, lambda row: row.expires_at is None)
        self.run_coroutine(self.driver.pay_for_card(card))

    @precondition(lambda self: self.model.bookings)
    @rule(random=RANDOMS)
    def pay_or_refund(self, random):
        booking = choose_row(random, self.model.bookings, lambda row: row.paid_amount > 0)
        is_refund = random.random() < (0.5 if booking.paid_amount else 0.1)
        action = self.driver.refund_at_desk if is_refund else self.driver.pay_trainer
        self.run_coroutine(action(booking, random.choice([15_000, 50_000, 150_000])))

    @precondition(lambda self: self.model.bookings)
    @rule(random=RANDOMS)
    def check_in_ticket(self, random):
        next_class = min(self.model.classes, key=lambda row: abs(row.starts_at - self.model.now))
        booking = choose_row(
            random, self.model.bookings, lambda row: row.order.class_session is next_class
        )
        class_session = random.choice([next_class, booking.order.class_session])
        for _ in range(random.randint(1, 2)):
            self.run_coroutine(self.driver.check_in_ticket(booking, class_session))

    @precondition(lambda self: self.driver.scans)
    @rule(random=RANDOMS)
    def undo_scan(self, random):
        scan = choose_row(random, self.driver.scans, lambda scan: scan[0].status == "checked_in")
        self.run_coroutine(self.driver.undo_scan(*scan))

    @rule(random=RANDOMS)
    def advance_time(self, random):
        # 30 minutes is exactly the hold of a new offer.
        minute_count = random.choice([15, 30, 30, 30, 60, 12 * 60])
        self.run_coroutine(self.driver.advance_time(minute_count, run_jobs=random.random() < 0.8))

    @invariant()
    def assert_reconciled(self):
        self.run_coroutine(assert_reconciled(self.driver.runtime, self.model))


async def test_random_actions_keep_spots_credits_and_totals_reconciled(runtime, api):
    runtime.adapters = Adapters(receipt_verifier=FakeReceiptVerifier(runtime.settings))
    runtime.settings.purchase_limit_per_device = "1000/day"
    runtime.settings.spot_limit_per_device = "1000/day"
    loop = asyncio.get_running_loop()

    with time_machine.travel(START_TIME, tick=False) as frozen_clock:
        driver = Driver(runtime, api, frozen_clock, START_TIME)
        for seed_value in SEEDS:
            create_machine = seed(seed_value)(lambda: StudioMachine(driver, loop))
            await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
            if driver.outcome_counts.keys() >= REQUIRED_OUTCOMES:
                break

    assert REQUIRED_OUTCOMES - driver.outcome_counts.keys() == set()
