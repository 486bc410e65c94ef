"""Finding a booking, its page, and checking it in or cancelling it."""

from typing import Literal

from fastapi import APIRouter, Response

from lentur.back_office.bookings.error_texts import CHECK_IN_REFUSAL_TEXTS, ERROR_TEXTS
from lentur.back_office.bookings.forms import PaymentForm
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.search import SearchQuery
from lentur.bookings.cancellation import cancel_booking
from lentur.bookings.models import Booking
from lentur.bookings.queries import get_booking
from lentur.bookings.search import search_bookings
from lentur.cards.queries import get_member_card
from lentur.checkins.service import check_in_at_desk, undo_check_in_at_desk
from lentur.pagination import Cursor
from lentur.payments.queries import list_booking_payments
from lentur.schemas import Identifier

# The page on which a button was pressed, and to which the desk returns.
Origin = Literal["booking", "class"]

router = APIRouter(prefix="/bookings")


def build_booking_path(booking: Booking, origin: Origin = "booking") -> str:
    if origin == "class":
        return f"/admin/classes/{booking.session_id}"
    return f"/admin/bookings/{booking.id}"


@router.get("")
async def show_bookings(
    page: AdminPage, query: SearchQuery = "", cursor: Cursor | None = None
) -> Response:
    results = await search_bookings(page.session, query, cursor)
    return await page.render("bookings/search.html", results=results, query=query)


@router.get("/{booking_id}")
async def show_booking(page: AdminPage, booking_id: Identifier) -> Response:
    booking = await get_booking(page.session, booking_id)
    card_id = booking.member_card_id
    return await page.render(
        "bookings/booking.html",
        booking=booking,
        card=await get_member_card(page.session, card_id) if card_id else None,
        payments=await list_booking_payments(page.session, booking_id),
        form=PaymentForm(amount=booking.amount_due, expected_amount_due=booking.amount_due),
    )


@router.post("/{booking_id}/check-in")
async def check_in(page: AdminPage, booking_id: Identifier, origin: Origin = "booking") -> Response:
    booking = await get_booking(page.session, booking_id)
    outcome = await check_in_at_desk(page.session, page.admin, booking_id)
    path = build_booking_path(booking, origin)
    if outcome.result in CHECK_IN_REFUSAL_TEXTS:
        return page.redirect(path, CHECK_IN_REFUSAL_TEXTS[outcome.result], "danger")
    return page.redirect(path, f"{booking.name} is checked in.")


@router.post("/{booking_id}/undo-check-in")
async def undo_check_in(
    page: AdminPage, booking_id: Identifier, origin: Origin = "booking"
) -> Response:
    booking = await undo_check_in_at_desk(page.session, booking_id)
    return page.redirect(build_booking_path(booking, origin), "The check-in was undone.")


@router.api_route("/{booking_id}/cancel", methods=FORM_METHODS)
async def cancel_at_desk(page: AdminPage, booking_id: Identifier) -> Response:
    booking = await get_booking(page.session, booking_id)
    if page.is_submission:
        async with page.catch_domain_errors(ERROR_TEXTS):
            await cancel_booking(page.session, booking_id, None)
            return page.redirect(build_booking_path(booking), "The booking was cancelled.")
        return page.redirect(build_booking_path(booking))
    return await page.render("bookings/cancel.html", booking=booking)
