"""The product's rules, restated without the server's counters, locks or code.

A method returns the expected error code and changes nothing, or applies its change and returns
None.
"""

from datetime import datetime, time, timedelta, timezone

from tests.reliability.model.records import ModelBooking, ModelEntry

STUDIO_ZONE = timezone(timedelta(hours=8))
CARD_ZONE = timezone(timedelta(hours=7))
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
# A card includes mats, but not towels.
MAT_PRICE = 20_000
TOWEL_PRICE = 15_000
CARD_CREDITS = 4
CARD_VALID_DAYS = 1
CARD_PRICE = 500_000


class Model:
    def __init__(self, now):
        self.now = now
        self.classes, self.bookings, self.cards, self.entries = [], [], [], []

    def list_bookings(self, class_session):
        return [
            booking
            for booking in self.bookings
            if booking.order.class_session is class_session and booking.status != "cancelled"
        ]

    def list_open_entries(self, class_session):
        return [e for e in self.entries if e.class_session is class_session and e.is_open]

    def count_booked(self, class_session):
        return sum(booking.order.party_size for booking in self.list_bookings(class_session))

    def count_held(self, class_session):
        entries = self.list_open_entries(class_session)
        return sum(entry.party_size for entry in entries if entry.status == "offered")

    def count_free(self, class_session):
        taken_count = self.count_booked(class_session) + self.count_held(class_session)
        return class_session.capacity - taken_count

    def get_class_error(self, class_session):
        if class_session.is_cancelled:
            return "class_cancelled"
        return "class_started" if class_session.starts_at <= self.now else None

    def get_order_error(self, order, own_spot_count=0, own_credit_count=0):
        if order.party_size > self.count_free(order.class_session) + own_spot_count:
            return "class_full"
        card = order.card
        if card is not None and (
            card.credits_left + own_credit_count == 0
            or card.expires_at <= order.class_session.starts_at
        ):
            return "card_unusable"
        return None

    def apply_order(self, booking, order):
        booking.order, booking.credits_used = order, 0
        if order.card is not None and order.class_session.is_covered_by_cards:
            booking.credits_used = min(order.card.credits_left, order.party_size)
            order.card.credits_left -= booking.credits_used
        booking.total = (
            order.class_session.price * (order.party_size - booking.credits_used)
            + (0 if order.card else MAT_PRICE * order.mat_count)
            + TOWEL_PRICE * order.towel_count
        )

    def create_booking(self, client_index, order, entry=None):
        if error := self.get_class_error(order.class_session):
            return error
        if entry and (entry.status != "offered" or entry.offer_expires_at <= self.now):
            return "offer_expired"
        if error := self.get_order_error(order, entry.party_size if entry else 0):
            return error
        self.bookings.append(ModelBooking(client_index, order))
        self.apply_order(self.bookings[-1], order)
        if entry:
            entry.status = "booked"
            self.update_offers(order.class_session)
        return None

    def change_booking(self, booking, order):
        previous = booking.order
        if booking.status != "confirmed":
            return f"booking_{booking.status}"
        own_spot_count = previous.party_size if order.class_session is previous.class_session else 0
        own_credit_count = booking.credits_used if order.card is previous.card else 0
        if error := (
            self.get_class_error(previous.class_session)
            or self.get_class_error(order.class_session)
            or self.get_order_error(order, own_spot_count, own_credit_count)
        ):
            return error
        if previous.card is not None:
            previous.card.credits_left += booking.credits_used
        self.apply_order(booking, order)
        self.update_offers(previous.class_session)
        return None

    def release_booking(self, booking, is_by_studio):
        booking.status, booking.scan_id_in_effect = "cancelled", None
        if booking.credits_used:
            card = booking.order.card
            card.credits_left += booking.credits_used
            if is_by_studio:
                card.expires_at = max(card.expires_at, self.get_card_expiry(valid_days=7))

    def cancel_booking(self, booking, is_by_studio):
        if booking.status == "cancelled":
            return None
        if booking.status == "checked_in":
            return "booking_checked_in"
        if not is_by_studio and (error := self.get_class_error(booking.order.class_session)):
            return error
        self.release_booking(booking, is_by_studio)
        self.update_offers(booking.order.class_session)
        return None

    def cancel_class(self, class_session):
        if class_session.starts_at + HOUR <= self.now:
            return "class_ended"
        class_session.is_cancelled = True
        for booking in self.list_bookings(class_session):
            self.release_booking(booking, is_by_studio=True)
        for entry in self.list_open_entries(class_session):
            entry.status = "class_cancelled"
        return None

    def join_waitlist(self, client_index, class_session, party_size):
        if error := self.get_class_error(class_session):
            return error
        for entry in self.list_open_entries(class_session):
            if entry.client_index == client_index:
                return None if entry.party_size == party_size else "already_waitlisted"
        if party_size > class_session.capacity:
            return "party_exceeds_capacity"
        if party_size <= self.count_free(class_session):
            return "spots_available"
        self.entries.append(ModelEntry(client_index, class_session, party_size))
        return None

    def leave_waitlist(self, entry):
        if entry.is_open:
            entry.status = "left"
            self.update_offers(entry.class_session)

    def update_offers(self, class_session):
        for entry in self.list_open_entries(class_session):
            if entry.status == "offered" and entry.offer_expires_at <= self.now:
                entry.status = "expired"
        if self.get_class_error(class_session):
            return
        for entry in self.list_open_entries(class_session):
            if entry.status == "waiting" and entry.party_size <= self.count_free(class_session):
                entry.status = "offered"
                entry.offer_expires_at = min(self.get_hold_expiry(), class_session.starts_at)

    def get_hold_expiry(self):
        """Count 30 minutes, leaving out those between 22:00 and 06:00."""
        instant, minute_count = self.now, 0
        while minute_count < 30:
            minute_count += 6 <= instant.astimezone(STUDIO_ZONE).hour < 22
            instant += MINUTE
        return instant

    def get_card_expiry(self, valid_days):
        today = self.now.astimezone(CARD_ZONE).date()
        return datetime.combine(today + timedelta(days=valid_days + 1), time(), CARD_ZONE)

    def activate_card(self, card):
        if card.expires_at is not None:
            return "not_awaiting_payment"
        card.credits_left, card.expires_at = CARD_CREDITS, self.get_card_expiry(CARD_VALID_DAYS)
        return None

    def record_payment(self, booking, amount):
        if amount > max(booking.amount_due, 0):
            return "payment_exceeds_amount_due"
        if booking.paid_amount + amount < 0:
            return "refund_exceeds_payments"
        booking.paid_amount += amount
        return None

    def check_in_ticket(self, booking, class_session, scan_id):
        """Return the scan's `result`."""
        if booking.order.class_session is not class_session:
            return "wrong_class"
        if booking.status != "confirmed":
            return "cancelled" if booking.status == "cancelled" else "already_checked_in"
        if abs(self.now - class_session.starts_at) > HOUR:
            return "too_early" if self.now < class_session.starts_at else "too_late"
        booking.status, booking.scan_id_in_effect = "checked_in", scan_id
        return "checked_in"

    def undo_scan(self, booking, scan_id):
        if booking.scan_id_in_effect == scan_id:
            booking.status, booking.scan_id_in_effect = "confirmed", None
