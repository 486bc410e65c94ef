"""Selling a card at the desk, and cancelling an order that was not paid."""

from fastapi import APIRouter, Response
from wtforms import SelectChoice

from lentur.back_office.filters import format_count
from lentur.back_office.member_cards.error_texts import ERROR_TEXTS
from lentur.back_office.member_cards.forms import SaleForm
from lentur.back_office.member_cards.responses import redirect_to_card, render_card_page
from lentur.back_office.pages import FORM_METHODS, AdminPage, ErrorText
from lentur.back_office.studio_selection import SelectedStudio
from lentur.cards import desk
from lentur.cards.catalogue import list_active_products
from lentur.cards.errors import CardProductWithdrawnError
from lentur.cards.models import CardProduct
from lentur.cards.purchases import cancel_purchase
from lentur.cards.queries import get_member_card
from lentur.cards.schemas import PurchaseRequest
from lentur.errors import IdempotencyKeyReusedError
from lentur.formatting import format_rupiah
from lentur.schemas import Identifier
from lentur.tokens import generate_id

SALE_ERROR_TEXTS = {
    CardProductWithdrawnError.code: ErrorText("This package is no longer on sale.", "product_id"),
    IdempotencyKeyReusedError.code: ErrorText(
        "This form has already sold a card, with other details. "
        "Correct that card under Member cards, or submit again to sell a second one."
    ),
}

router = APIRouter()


def describe_package(product: CardProduct) -> str:
    credit_count = format_count(product.credits, "credit")
    return f"{product.name} · {credit_count} · {format_rupiah(product.price)}"


@router.api_route("/new", methods=FORM_METHODS)
async def sell_card(page: AdminPage, selection: SelectedStudio) -> Response:
    products = await list_active_products(page.session)
    form = await page.load_form(SaleForm)
    form.set_studios(selection)
    form.product_id.choices = [
        SelectChoice(product.id, describe_package(product)) for product in products
    ]
    if page.validate_submission(form):
        request = PurchaseRequest(product_id=form.product_id.data, **dict(form.build_contact()))
        transaction = form.build_transaction(page.admin)
        async with page.catch_domain_errors(SALE_ERROR_TEXTS, form):
            card = await desk.sell_card(
                page.session, request, transaction, str(form.idempotency_key.data)
            )
            message = f"{card.name} sold for {format_rupiah(card.price)}. The receipt is emailed."
            return redirect_to_card(page, card.id, message)
        form.idempotency_key.data = generate_id()
    return await render_card_page(page, "sell", form=form, products=products, selection=selection)


@router.api_route("/{card_id}/cancel", methods=FORM_METHODS)
async def cancel_card_order(page: AdminPage, card_id: Identifier) -> Response:
    card = await get_member_card(page.session, card_id)
    if not page.is_submission:
        return await render_card_page(page, "cancel", card=card)
    async with page.catch_domain_errors(ERROR_TEXTS):
        await cancel_purchase(page.session, card.payment_ref, None)
        return page.redirect("/admin/member-cards", "The order is cancelled.")
    return redirect_to_card(page, card_id)
