"""Correcting, adjusting and refunding a card."""

from fastapi import APIRouter, Response

from lentur.back_office.fields import build_enum_choices
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.labels import PAYMENT_METHOD_LABELS
from lentur.back_office.member_cards.error_texts import ERROR_TEXTS
from lentur.back_office.member_cards.forms import CreditsForm, ExpiryForm, OwnerForm, RefundForm
from lentur.back_office.member_cards.responses import redirect_to_card, render_card_page
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.studio_selection import SelectedStudio
from lentur.cards import desk
from lentur.cards.credits import get_last_valid_time
from lentur.cards.queries import get_member_card
from lentur.formatting import format_rupiah
from lentur.payments.models import PaymentMethod
from lentur.payments.queries import list_card_payments
from lentur.refunds import service as refunds
from lentur.schemas import Identifier

router = APIRouter(prefix="/{card_id}")


@router.api_route("/owner", methods=FORM_METHODS)
async def correct_card_owner(page: AdminPage, card_id: Identifier) -> Response:
    card = await get_member_card(page.session, card_id)
    form = await page.load_form(OwnerForm, card)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await desk.correct_owner(
                page.session,
                card_id,
                form.build_contact(),
                remove_from_device=form.remove_from_device.data,
            )
            return redirect_to_card(page, card_id, "The owner's details are saved.")
    return await render_card_page(page, "owner", card=card, form=form)


@router.api_route("/credits", methods=FORM_METHODS, dependencies=OWNER_ONLY)
async def adjust_card_credits(page: AdminPage, card_id: Identifier) -> Response:
    card = await get_member_card(page.session, card_id)
    form = await page.load_form(CreditsForm)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await desk.adjust_credits(
                page.session,
                card_id,
                credit_change=form.credit_change.data,
                expected_credits_left=form.get_shown_balance(),
                note=form.note.data,
                admin=page.admin,
            )
            return redirect_to_card(page, card_id, f"The balance is now {card.credits_left}.")
    form.show_balance(card.credits_left)
    return await render_card_page(page, "credits", card=card, form=form)


@router.api_route("/expiry", methods=FORM_METHODS, dependencies=OWNER_ONLY)
async def change_card_expiry(page: AdminPage, card_id: Identifier) -> Response:
    card = await get_member_card(page.session, card_id)
    last_valid_day = card.expires_at and get_last_valid_time(card.expires_at).date()
    form = await page.load_form(ExpiryForm, last_valid_day=last_valid_day)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await desk.change_expiry(
                page.session,
                card_id,
                last_valid_day=form.last_valid_day.data,
                note=form.note.data,
                admin=page.admin,
            )
            return redirect_to_card(page, card_id, "The expiry is changed.")
    return await render_card_page(page, "expiry", card=card, form=form)


@router.api_route("/refund", methods=FORM_METHODS, dependencies=OWNER_ONLY)
async def refund_card(page: AdminPage, selection: SelectedStudio, card_id: Identifier) -> Response:
    card = await get_member_card(page.session, card_id)
    payments = await list_card_payments(page.session, card_id)
    method = payments[0].method if payments else None
    unspent_value = refunds.calculate_unspent_value(card)
    form = await page.load_form(RefundForm, amount=unspent_value, method=method)
    form.set_studios(selection)
    if method is PaymentMethod.APP_STORE:
        form.method.choices = build_enum_choices(PAYMENT_METHOD_LABELS)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await refunds.refund_card(
                page.session,
                card_id,
                amount=form.amount.data,
                expected_credits_left=form.get_shown_balance(),
                note=form.note.data,
                transaction=form.build_transaction(page.admin),
            )
            message = f"Refund of {format_rupiah(form.amount.data)} recorded."
            return redirect_to_card(page, card_id, message)
    form.show_balance(card.credits_left)
    return await render_card_page(
        page,
        "refund",
        card=card,
        form=form,
        unspent_value=unspent_value,
        bookings=await refunds.list_upcoming_card_bookings(page.session, card_id),
    )
