"""The Trainers section."""

from fastapi import APIRouter, Response
from wtforms import Form
from wtforms.validators import DataRequired

from lentur.auth.accounts import (
    AccountKind,
    create_account,
    get_account,
    list_accounts,
    set_password,
)
from lentur.auth.models import Account, Role
from lentur.back_office.accounts.access import (
    ACCOUNT_ERROR_TEXTS,
    invite_account,
    redirect_to_list,
)
from lentur.back_office.fields import CheckboxListField, EmailField, NameField, build_row_choices
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.passwords import PASSWORD_ERROR_TEXTS, NewPasswordForm
from lentur.dependencies import AppRuntime
from lentur.schemas import Identifier
from lentur.studios.management import list_studios
from lentur.timetable.protection import update_trainer

router = APIRouter(prefix="/trainers", dependencies=OWNER_ONLY)


class TrainerForm(Form):
    name = NameField("Name", description="Clients see this name on the schedule.")
    email = EmailField("Email")
    studio_ids = CheckboxListField("Teaches at", [DataRequired("Choose at least one studio.")])


async def load_trainer_form(page: AdminPage, trainer: Account | None) -> TrainerForm:
    own_studios = trainer.studios if trainer else []
    studios = [
        studio
        for studio in await list_studios(page.session)
        if studio.active or studio in own_studios
    ]
    studio_ids = [studio.id for studio in own_studios or studios]
    form = await page.load_form(TrainerForm, trainer, studio_ids=studio_ids)
    form.studio_ids.choices = build_row_choices(studios)
    return form


async def render_form(page: AdminPage, form: TrainerForm, trainer: Account | None) -> Response:
    return await page.render(
        "accounts/form.html", form=form, account=trainer, kind=AccountKind.TRAINER
    )


@router.get("")
async def show_trainers(page: AdminPage) -> Response:
    trainers = await list_accounts(page.session, AccountKind.TRAINER)
    return await page.render("accounts/trainers.html", trainers=trainers)


@router.api_route("/new", methods=FORM_METHODS)
async def add_trainer(page: AdminPage, runtime: AppRuntime) -> Response:
    form = await load_trainer_form(page, None)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ACCOUNT_ERROR_TEXTS, form):
            trainer = await create_account(page.session, role=Role.TRAINER, **form.data)
            return await invite_account(page, runtime, trainer)
    return await render_form(page, form, None)


@router.api_route("/{account_id}", methods=FORM_METHODS)
async def edit_trainer(page: AdminPage, account_id: Identifier) -> Response:
    trainer = await get_account(page.session, AccountKind.TRAINER, account_id)
    form = await load_trainer_form(page, trainer)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ACCOUNT_ERROR_TEXTS, form):
            await update_trainer(page.session, trainer, **form.data)
            return redirect_to_list(page, trainer, f"{trainer.name} was saved.")
    return await render_form(page, form, trainer)


@router.api_route("/{account_id}/password", methods=FORM_METHODS)
async def issue_password(page: AdminPage, account_id: Identifier) -> Response:
    trainer = await get_account(page.session, AccountKind.TRAINER, account_id)
    form = await page.load_form(NewPasswordForm)
    if page.validate_submission(form):
        async with page.catch_domain_errors(PASSWORD_ERROR_TEXTS, form):
            await set_password(page.session, trainer, form.password.data or "")
            return redirect_to_list(page, trainer, f"{trainer.name} has a new password.")
    return await page.render("accounts/password.html", form=form, account=trainer)
