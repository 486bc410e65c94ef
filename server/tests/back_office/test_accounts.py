import pytest
from sqlalchemy import select

from lentur.auth.models import Account, Role
from lentur.notifications.models import Notification
from tests.back_office.browser import get_field_error, get_location, get_page_text

PASSWORD = "a-new-long-password"
PASSWORD_FIELDS = {"password": PASSWORD, "confirmation": PASSWORD}
TRAINER_FIELDS = {"name": "Dewi Anggraini", "email": " Dewi@Example.com "}


@pytest.fixture
async def studio(factory):
    return await factory.create_studio()


@pytest.fixture
async def trainer(factory, studio):
    return await factory.create_account(email="dewi@example.com", studios=[studio])


@pytest.fixture
def list_links(fetch_rows):
    async def list_password_links():
        notifications = await fetch_rows(select(Notification).order_by(Notification.created_at))
        return [notification.context["url"] for notification in notifications]

    return list_password_links


async def sign_in_to_app(api):
    return await api.post("/auth/login", json={"email": "dewi@example.com", "password": PASSWORD})


async def test_invited_trainer_can_sign_in_to_the_app(owner, visitor, api, studio, list_links):
    await owner.submit_form("/admin/trainers/new", TRAINER_FIELDS | {"studio_ids": studio.id})
    [link] = await list_links()

    await visitor.submit_form(link, PASSWORD_FIELDS)

    assert (await sign_in_to_app(api)).status_code == 200


async def test_trainer_invitation_grants_no_back_office_access(owner, visitor, trainer, list_links):
    await owner.submit_form(f"/admin/accounts/trainer/{trainer.id}/invite")
    [link] = await list_links()

    await visitor.submit_form(link, PASSWORD_FIELDS)

    assert get_location(await visitor.get("/admin/")) == "/admin/sign-in"


async def test_trainer_needs_a_studio(owner, studio):
    response = await owner.submit_form("/admin/trainers/new", TRAINER_FIELDS)

    assert get_field_error(response, "studio_ids") == "Choose at least one studio."


async def test_duplicate_email_is_explained(owner, studio, trainer):
    response = await owner.submit_form(
        "/admin/trainers/new", TRAINER_FIELDS | {"studio_ids": studio.id}
    )

    assert "already has this email" in get_field_error(response, "email")


async def test_edit_to_a_duplicate_email_is_explained(owner, factory, studio, trainer):
    other = await factory.create_account()
    fields = TRAINER_FIELDS | {"studio_ids": studio.id}

    response = await owner.submit_form(f"/admin/trainers/{other.id}", fields)

    assert "already has this email" in get_field_error(response, "email")


async def test_new_invitation_replaces_the_earlier_link(owner, visitor, trainer, list_links):
    await owner.submit_form(f"/admin/accounts/trainer/{trainer.id}/invite")
    await owner.submit_form(f"/admin/accounts/trainer/{trainer.id}/invite")

    responses = [await visitor.get(link) for link in await list_links()]

    assert [response.status_code for response in responses] == [404, 200]


async def test_issued_password_works_in_the_app(owner, api, trainer):
    await owner.submit_form(f"/admin/trainers/{trainer.id}/password", PASSWORD_FIELDS)

    assert (await sign_in_to_app(api)).status_code == 200


async def test_trainer_without_classes_is_disabled(owner, trainer, reload_row):
    await owner.submit_form(f"/admin/accounts/trainer/{trainer.id}/disable")

    assert not (await reload_row(trainer)).active


async def test_trainer_with_upcoming_classes_stays_enabled(owner, factory, trainer, reload_row):
    await factory.create_class(trainer_id=trainer.id)

    response = await owner.submit_form(f"/admin/accounts/trainer/{trainer.id}/disable")

    assert "teaches 1 upcoming class. Give them to another trainer" in get_page_text(response)
    assert (await reload_row(trainer)).active


async def test_trainer_keeps_a_studio_with_upcoming_classes(owner, factory, studio, trainer):
    await factory.create_class(trainer_id=trainer.id, studio_id=studio.id)
    fields = TRAINER_FIELDS | {"studio_ids": (await factory.create_studio(name="Kemang")).id}

    response = await owner.submit_form(f"/admin/trainers/{trainer.id}", fields)

    assert "still has upcoming classes" in get_field_error(response, "studio_ids")


async def test_disabled_trainer_is_enabled_again(owner, factory, reload_row):
    trainer = await factory.create_account(active=False)

    await owner.submit_form(f"/admin/accounts/trainer/{trainer.id}/enable")

    assert (await reload_row(trainer)).active


async def test_invited_admin_is_signed_in_after_choosing_a_password(owner, visitor, list_links):
    fields = {"name": "Putu", "email": "putu@example.com", "role": "front_desk"}
    await owner.submit_form("/admin/admins/new", fields)
    [link] = await list_links()

    assert get_location(await visitor.submit_form(link, PASSWORD_FIELDS)) == "/admin/"


async def test_admin_form_cannot_create_a_trainer(owner, fetch_rows):
    await owner.submit_form("/admin/admins/new", TRAINER_FIELDS | {"role": "trainer"})

    assert await fetch_rows(select(Account).where(Account.role == Role.TRAINER)) == []


async def test_disabled_admin_is_signed_out_at_once(owner, desk):
    await owner.submit_form(f"/admin/accounts/admin/{desk.account.id}/disable")

    assert get_location(await desk.get("/admin/")) == "/admin/sign-in"


async def test_promotion_applies_to_the_next_request(owner, desk):
    fields = {"name": desk.account.name, "email": desk.account.email, "role": "owner"}
    await owner.submit_form(f"/admin/admins/{desk.account.id}", fields)

    assert (await desk.get("/admin/studios")).status_code == 200


async def test_last_owner_cannot_be_demoted(owner):
    fields = {"name": owner.account.name, "email": owner.account.email, "role": "front_desk"}

    response = await owner.submit_form(f"/admin/admins/{owner.account.id}", fields)

    assert "at least one owner" in get_field_error(response, "role")
