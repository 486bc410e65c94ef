from fastapi import APIRouter, Response

from lentur.back_office.member_cards import changes, sales
from lentur.back_office.member_cards.error_texts import ERROR_TEXTS
from lentur.back_office.member_cards.forms import PaymentForm
from lentur.back_office.member_cards.responses import redirect_to_card, render_card_page
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.search import SearchQuery
from lentur.back_office.studio_selection import SelectedStudio
from lentur.cards import catalogue
from lentur.cards.desk import record_card_payment
from lentur.cards.errors import CardNotFoundError
from lentur.cards.models import CardStatus
from lentur.cards.queries import get_member_card, list_ledger_entries
from lentur.cards.search import search_member_cards
from lentur.contact import clean_text
from lentur.formatting import format_rupiah
from lentur.pagination import Cursor
from lentur.payments.queries import list_card_payments
from lentur.refunds.service import list_upcoming_card_bookings
from lentur.schemas import Identifier

router = APIRouter(prefix="/member-cards")
router.include_router(sales.router)
router.include_router(changes.router)


@router.get("")
async def list_member_cards(
    page: AdminPage,
    query: SearchQuery = "",
    status: CardStatus | None = None,
    cursor: Cursor | None = None,
) -> Response:
    query = clean_text(query)
    card_page = await search_member_cards(page.session, query, status, cursor)
    return await render_card_page(page, "list", card_page=card_page, query=query, status=status)


@router.api_route("/{card_id}", methods=FORM_METHODS)
async def show_member_card(
    page: AdminPage, selection: SelectedStudio, card_id: Identifier, cursor: Cursor | None = None
) -> Response:
    """Show a card. Its form records the payment of a pending one."""
    form = await page.load_form(PaymentForm)
    form.set_studios(selection)
    if page.validate_submission(form):
        return await submit_payment(page, card_id, form)

    card = await get_member_card(page.session, card_id)
    services = await catalogue.list_offered_services(page.session)
    return await render_card_page(
        page,
        "detail",
        card=card,
        form=form,
        services=catalogue.describe_included_services(card, services),
        ledger=await list_ledger_entries(page.session, card, cursor),
        payments=await list_card_payments(page.session, card_id),
        bookings=await list_upcoming_card_bookings(page.session, card_id),
    )


async def submit_payment(page: AdminPage, card_id: str, form: PaymentForm) -> Response:
    try:
        async with page.catch_domain_errors(ERROR_TEXTS):
            transaction = form.build_transaction(page.admin)
            card = await record_card_payment(page.session, card_id, transaction)
            message = f"Payment of {format_rupiah(card.price)} recorded. The card is active."
            return redirect_to_card(page, card_id, message)
    except CardNotFoundError:
        message = "That order was cancelled, so no payment was recorded. Sell the card here."
        return page.redirect("/admin/member-cards/new", message, "danger")
    return redirect_to_card(page, card_id)
