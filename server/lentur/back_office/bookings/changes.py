"""Changing a booking's party, extras, class or member card."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from lentur.back_office.bookings.details import build_booking_path
from lentur.back_office.bookings.error_texts import ERROR_TEXTS
from lentur.back_office.bookings.forms import OrderForm, add_extra_fields
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.search import SearchQuery
from lentur.back_office.studio_selection import StudioSelection
from lentur.bookings.changes import change_booking, set_booking_card
from lentur.bookings.models import Booking, ServiceLine
from lentur.bookings.queries import get_booking
from lentur.bookings.schemas import BookingOrder
from lentur.cards.lookup import list_applicable_cards
from lentur.contact import clean_text, parse_phone
from lentur.schedule.models import ClassSession
from lentur.schedule.service import get_class, list_classes
from lentur.schemas import CalendarDate, Identifier
from lentur.studios.models import Service
from lentur.studios.service import get_studio, list_active_services, list_active_studios

router = APIRouter(prefix="/bookings/{booking_id}")


async def load_order_form(page: AdminPage, booking: Booking, target: ClassSession) -> OrderForm:
    services = await list_active_services(page.session, target.studio_id)
    extras: dict[str, Service | ServiceLine] = {service.id: service for service in services}
    if target.id == booking.session_id:
        extras |= {line.service_id: line for line in booking.services}
    # Matching by name carries a mat over to the other studio's mat.
    quantities = {line.name: line.qty for line in booking.services}
    return await page.load_form(
        add_extra_fields(OrderForm, extras, quantities),
        party_size=booking.party_size,
        guest_names="\n".join(booking.guest_names),
    )


@router.api_route("/change", methods=FORM_METHODS)
async def change_at_desk(
    page: AdminPage,
    booking_id: Identifier,
    target_id: Annotated[Identifier | None, Query(alias="to")] = None,
) -> Response:
    booking = await get_booking(page.session, booking_id)
    target = await get_class(page.session, target_id or booking.session_id)
    form = await load_order_form(page, booking, target)
    if page.validate_submission(form):
        order = BookingOrder(
            session_id=target.id, member_card_id=booking.member_card_id, **form.build_order_values()
        )
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await change_booking(page.session, booking_id, order, None)
            return page.redirect(build_booking_path(booking), "The booking was changed.")
        booking = await get_booking(page.session, booking_id)
    return await page.render("bookings/change.html", form=form, booking=booking, target=target)


@router.get("/move")
async def choose_target_class(
    page: AdminPage,
    booking_id: Identifier,
    day: CalendarDate | None = None,
    studio_id: Annotated[Identifier | None, Query(alias="studio")] = None,
) -> Response:
    booking = await get_booking(page.session, booking_id)
    studio = await get_studio(page.session, studio_id or booking.class_session.studio_id)
    day = day or booking.class_session.local_date
    return await page.render(
        "bookings/move.html",
        booking=booking,
        selection=StudioSelection(await list_active_studios(page.session), studio),
        day=day,
        day_classes=await list_classes(page.session, studio, day, day),
    )


@router.get("/card")
async def choose_card(page: AdminPage, booking_id: Identifier, query: SearchQuery = "") -> Response:
    booking = await get_booking(page.session, booking_id)
    typed_contact = parse_phone(query) or clean_text(query).lower()
    cards = await list_applicable_cards(
        page.session,
        booking.class_session,
        [line.service_id for line in booking.services],
        [typed_contact] if typed_contact else [booking.phone, booking.email],
    )
    return await page.render("bookings/card.html", booking=booking, cards=cards, query=query)


async def replace_card(page: AdminPage, booking_id: str, card_id: str | None) -> Response:
    path = build_booking_path(await get_booking(page.session, booking_id))
    async with page.catch_domain_errors(ERROR_TEXTS):
        await set_booking_card(page.session, booking_id, card_id)
        return page.redirect(path, f"The member card was {'applied' if card_id else 'removed'}.")
    return page.redirect(path)


@router.post("/card/{card_id}/apply")
async def apply_card(page: AdminPage, booking_id: Identifier, card_id: Identifier) -> Response:
    return await replace_card(page, booking_id, card_id)


@router.post("/card/remove")
async def remove_card(page: AdminPage, booking_id: Identifier) -> Response:
    return await replace_card(page, booking_id, None)
