"""What trainers and admins have in common: invitations, disabling and enabling."""

from fastapi import APIRouter, Response

from lentur.auth.accounts import AccountKind, enable_account, get_account, get_account_kind
from lentur.auth.errors import AccountDisabledError, DuplicateEmailError, LastOwnerError
from lentur.auth.models import Account
from lentur.auth.password_links import send_invitation
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage, ErrorText
from lentur.dependencies import AppRuntime
from lentur.schemas import Identifier
from lentur.timetable.protection import (
    UpcomingClassesError,
    disable_unassigned_account,
    find_trainer_classes,
)

LIST_PATHS = {AccountKind.TRAINER: "/admin/trainers", AccountKind.ADMIN: "/admin/admins"}
ACCOUNT_ERROR_TEXTS = {
    DuplicateEmailError.code: ErrorText("Someone on this list already has this email.", "email"),
    LastOwnerError.code: ErrorText("Lentur needs at least one owner who can sign in.", "role"),
    AccountDisabledError.code: ErrorText("Enable this account first."),
    UpcomingClassesError.code: ErrorText(
        "This trainer still has upcoming classes. Give them to another trainer, or cancel them.",
        "studio_ids",
    ),
}

router = APIRouter(prefix="/accounts/{kind}/{account_id}", dependencies=OWNER_ONLY)


def redirect_to_list(page: AdminPage, account: Account, message: str | None = None) -> Response:
    return page.redirect(LIST_PATHS[get_account_kind(account.role)], message)


async def invite_account(page: AdminPage, runtime: AppRuntime, account: Account) -> Response:
    await send_invitation(page.session, runtime.settings, account)
    return redirect_to_list(page, account, f"An invitation is on its way to {account.email}.")


@router.post("/invite")
async def repeat_invitation(
    page: AdminPage, runtime: AppRuntime, kind: AccountKind, account_id: Identifier
) -> Response:
    account = await get_account(page.session, kind, account_id)
    async with page.catch_domain_errors(ACCOUNT_ERROR_TEXTS):
        return await invite_account(page, runtime, account)
    return redirect_to_list(page, account)


@router.api_route("/disable", methods=FORM_METHODS)
async def disable_access(page: AdminPage, kind: AccountKind, account_id: Identifier) -> Response:
    account = await get_account(page.session, kind, account_id)
    if page.is_submission:
        async with page.catch_domain_errors(ACCOUNT_ERROR_TEXTS):
            await disable_unassigned_account(page.session, account)
            return redirect_to_list(page, account, f"{account.name} can no longer sign in.")
    upcoming = await find_trainer_classes(page.session, account)
    return await page.render("accounts/disable.html", account=account, kind=kind, upcoming=upcoming)


@router.post("/enable")
async def enable_access(page: AdminPage, kind: AccountKind, account_id: Identifier) -> Response:
    account = await get_account(page.session, kind, account_id)
    await enable_account(page.session, account)
    return redirect_to_list(page, account, f"{account.name} can sign in again.")
