"""The class page: its bookings, its waitlist, and booking at the desk."""

from fastapi import APIRouter, Response

from lentur.back_office.bookings.details import build_booking_path
from lentur.back_office.bookings.error_texts import ERROR_TEXTS
from lentur.back_office.bookings.forms import (
    NO_CARD,
    DeskBookingForm,
    add_extra_fields,
    build_card_choices,
)
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.bookings.desk import (
    find_submitted_booking,
    list_class_bookings,
    submit_desk_booking,
    summarize_attendance,
)
from lentur.bookings.schemas import DeskBookingRequest
from lentur.cards.lookup import list_applicable_cards
from lentur.schedule.models import ClassSession
from lentur.schedule.service import get_class
from lentur.schemas import Identifier
from lentur.studios.service import list_active_services
from lentur.waitlist.offers import list_open_entries
from lentur.waitlist.service import leave_waitlist

router = APIRouter(prefix="/classes/{class_id}")


@router.get("")
async def show_class(page: AdminPage, class_id: Identifier) -> Response:
    class_session = await get_class(page.session, class_id)
    bookings = (await list_class_bookings(page.session, [class_id]))[class_id]
    return await page.render(
        "bookings/class.html",
        class_session=class_session,
        bookings=bookings,
        attendance=summarize_attendance(bookings),
        waitlist=await list_open_entries(page.session, class_id),
    )


async def offer_cards(page: AdminPage, form: DeskBookingForm, class_session: ClassSession) -> bool:
    """List the client's cards in `form`, and tell whether the desk still has to choose one."""
    service_ids = [request.service_id for request in form.list_service_requests()]
    cards = await list_applicable_cards(
        page.session, class_session, service_ids, [form.phone.data, form.email.data]
    )
    field = form.member_card_id
    if not cards and field.data is None:
        return False
    choices = field.choices = build_card_choices(cards)
    if field.data in [choice.value for choice in choices]:
        return False
    field.data = choices[0].value
    return True


def build_request(form: DeskBookingForm, class_id: str) -> DeskBookingRequest:
    card_id = form.member_card_id.data
    return DeskBookingRequest(
        session_id=class_id,
        name=form.name.data,
        phone=form.phone.data,
        email=form.email.data,
        member_card_id=None if card_id == NO_CARD else card_id,
        **form.build_order_values(),
    )


@router.api_route("/book", methods=FORM_METHODS)
async def book_at_desk(page: AdminPage, class_id: Identifier) -> Response:
    class_session = await get_class(page.session, class_id)
    services = await list_active_services(page.session, class_session.studio_id)
    form_class = add_extra_fields(DeskBookingForm, {row.id: row for row in services}, {})
    form = await page.load_form(form_class)
    is_card_choice_pending = False
    if page.validate_submission(form):
        request, idempotency_key = build_request(form, class_id), form.idempotency_key.data or ""
        # A repeated submission needs no choice, and may have spent the card's last credit.
        is_repeat = await find_submitted_booking(page.session, request, idempotency_key)
        is_card_choice_pending = not is_repeat and await offer_cards(page, form, class_session)
        if not is_card_choice_pending:
            async with page.catch_domain_errors(ERROR_TEXTS, form):
                booking = await submit_desk_booking(page.session, request, idempotency_key)
                return page.redirect(build_booking_path(booking), f"{booking.name} is booked.")
    return await page.render(
        "bookings/new.html",
        form=form,
        class_session=class_session,
        is_card_choice_pending=is_card_choice_pending,
    )


@router.post("/waitlist/{entry_id}/remove")
async def remove_from_waitlist(
    page: AdminPage, class_id: Identifier, entry_id: Identifier
) -> Response:
    await leave_waitlist(page.session, entry_id, None)
    return page.redirect(f"/admin/classes/{class_id}", "Removed from the waitlist.")
