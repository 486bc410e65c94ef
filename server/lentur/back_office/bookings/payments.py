"""Recording a booking's payments and refunds."""

from fastapi import APIRouter, Response

from lentur.back_office.bookings.details import Origin, build_booking_path
from lentur.back_office.bookings.error_texts import ERROR_TEXTS
from lentur.back_office.bookings.forms import PaymentForm
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.bookings.payments import record_payment
from lentur.bookings.queries import get_booking, lock_booking
from lentur.formatting import format_rupiah
from lentur.payments.queries import list_booking_payments
from lentur.schemas import Identifier

router = APIRouter(prefix="/bookings/{booking_id}")


async def process_payment_form(
    page: AdminPage, booking_id: str, origin: Origin, *, is_refund: bool
) -> Response:
    sign = -1 if is_refund else 1
    booking = await get_booking(page.session, booking_id)
    form = await page.load_form(PaymentForm, amount=max(sign * booking.amount_due, 0) or None)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await record_payment(
                page.session,
                await lock_booking(page.session, booking_id),
                amount=sign * form.amount.data,
                method=form.method.data,
                taken_by=page.admin,
                expected_amount_due=form.expected_amount_due.data or 0,
            )
            noun = "refund" if is_refund else "payment"
            message = f"A {noun} of {format_rupiah(form.amount.data)} was recorded."
            return page.redirect(build_booking_path(booking, origin), message)
    # The next submission confirms the amount due that this page shows.
    form.expected_amount_due.raw_data = [str(booking.amount_due)]
    return await page.render(
        "bookings/payment.html",
        form=form,
        booking=booking,
        is_refund=is_refund,
        payments=await list_booking_payments(page.session, booking_id),
        origin_path=build_booking_path(booking, origin),
    )


@router.api_route("/payment", methods=FORM_METHODS)
async def take_payment(
    page: AdminPage, booking_id: Identifier, origin: Origin = "booking"
) -> Response:
    return await process_payment_form(page, booking_id, origin, is_refund=False)


@router.api_route("/refund", methods=FORM_METHODS, dependencies=OWNER_ONLY)
async def give_refund(page: AdminPage, booking_id: Identifier) -> Response:
    return await process_payment_form(page, booking_id, "booking", is_refund=True)
