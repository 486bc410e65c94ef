"""The Admins section."""

from fastapi import APIRouter, Response
from wtforms import Form, RadioField

from lentur.auth.accounts import (
    AccountKind,
    create_account,
    get_account,
    list_accounts,
    update_account,
)
from lentur.auth.models import Role
from lentur.back_office.accounts.access import (
    ACCOUNT_ERROR_TEXTS,
    invite_account,
    redirect_to_list,
)
from lentur.back_office.fields import EmailField, NameField, build_enum_choices
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.labels import ROLE_LABELS
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.dependencies import AppRuntime
from lentur.schemas import Identifier

ADMIN_ROLE_LABELS = {role: ROLE_LABELS[role] for role in (Role.FRONT_DESK, Role.OWNER)}

router = APIRouter(prefix="/admins", dependencies=OWNER_ONLY)


class AdminForm(Form):
    name = NameField("Name")
    email = EmailField("Email")
    role = RadioField(
        "Role",
        choices=build_enum_choices(ADMIN_ROLE_LABELS),
        coerce=Role,
        default=Role.FRONT_DESK,
        description="The front desk works with bookings, payments, cards and chats. An owner "
        "also manages accounts, prices, reports, refunds and erasure.",
    )


@router.get("")
async def show_admins(page: AdminPage) -> Response:
    admins = await list_accounts(page.session, AccountKind.ADMIN)
    return await page.render("accounts/admins.html", admins=admins)


@router.api_route("/new", methods=FORM_METHODS)
async def add_admin(page: AdminPage, runtime: AppRuntime) -> Response:
    form = await page.load_form(AdminForm)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ACCOUNT_ERROR_TEXTS, form):
            account = await create_account(page.session, **form.data)
            return await invite_account(page, runtime, account)
    return await page.render("accounts/form.html", form=form, account=None, kind=AccountKind.ADMIN)


@router.api_route("/{account_id}", methods=FORM_METHODS)
async def edit_admin(page: AdminPage, account_id: Identifier) -> Response:
    account = await get_account(page.session, AccountKind.ADMIN, account_id)
    form = await page.load_form(AdminForm, account)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ACCOUNT_ERROR_TEXTS, form):
            await update_account(page.session, account, **form.data)
            if account.id == page.admin.id and account.role != Role.OWNER:
                return page.redirect("/admin/", "You now have the front desk’s access.")
            return redirect_to_list(page, account, f"{account.name} was saved.")
    return await page.render(
        "accounts/form.html", form=form, account=account, kind=AccountKind.ADMIN
    )
