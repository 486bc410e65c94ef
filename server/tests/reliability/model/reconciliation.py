"""Compares the database with the model: each counter, and the rows that it summarizes."""

from sqlalchemy import text

from tests.reliability.model.rules import CARD_PRICE

CLASS_ROWS = text("""
    SELECT id, booked_count, held_count, booked_count + held_count <= capacity FROM class_sessions
""")
BOOKING_ROWS = text("""
    SELECT id, session_id, status, party_size, credits_used, total, paid_amount,
        (SELECT coalesce(sum(amount), 0) FROM payments WHERE booking_id = bookings.id),
        class_price * (party_size - credits_used) + (
            SELECT coalesce(sum(unit_price * qty), 0) FROM booking_services
            WHERE booking_id = bookings.id AND NOT included
        )
    FROM bookings
""")
CARD_ROWS = text("""
    SELECT id, expires_at, credits_left,
        (SELECT coalesce(sum(credit_change), 0) FROM card_ledger_entries
            WHERE member_card_id = member_cards.id),
        (SELECT coalesce(sum(amount), 0) FROM payments WHERE member_card_id = member_cards.id)
    FROM member_cards
""")
ENTRY_ROWS = text("SELECT id, status, offer_expires_at FROM waitlist_entries")


def build_expected_rows(model):
    return {
        CLASS_ROWS: {
            (row.id, model.count_booked(row), model.count_held(row), True) for row in model.classes
        },
        BOOKING_ROWS: {
            (
                *(row.id, row.order.class_session.id, row.status, row.order.party_size),
                *(row.credits_used, row.total, row.paid_amount, row.paid_amount, row.total),
            )
            for row in model.bookings
        },
        CARD_ROWS: {
            (
                *(row.id, row.expires_at, row.credits_left, row.credits_left),
                CARD_PRICE if row.expires_at else 0,
            )
            for row in model.cards
        },
        ENTRY_ROWS: {(row.id, row.status, row.offer_expires_at) for row in model.entries},
    }


async def assert_reconciled(runtime, model):
    async with runtime.engine.connect() as connection:
        for statement, expected_rows in build_expected_rows(model).items():
            rows = {tuple(row) for row in await connection.execute(statement)}
            assert rows == expected_rows, f"{rows - expected_rows} != {expected_rows - rows}"
