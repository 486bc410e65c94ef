import asyncio

import pytest
from sqlalchemy import select

from lentur.auth.accounts import (
    AccountKind,
    authenticate_admin,
    create_account,
    disable_account,
    get_account,
    set_password,
    update_account,
)
from lentur.auth.errors import (
    DuplicateEmailError,
    InvalidPasswordError,
    InvalidRoleChangeError,
    LastOwnerError,
)
from lentur.auth.models import Account, Role


@pytest.fixture
async def owner(factory):
    return await factory.create_account(Role.OWNER)


@pytest.fixture
def add_account(runtime):
    async def run_create_account(role, email, **options):
        async with runtime.open_transaction() as session:
            return await create_account(session, role=role, name="Sari", email=email, **options)

    return run_create_account


@pytest.fixture
def edit_account(change_account):
    async def run_update_account(account, **changes):
        values = {"role": account.role, "name": account.name, "email": account.email, **changes}
        await change_account(update_account, account, **values)

    return run_update_account


@pytest.fixture
def find_admin(runtime):
    async def run_authenticate_admin(account):
        async with runtime.open_transaction() as session:
            return await authenticate_admin(session, account.auth_subject)

    return run_authenticate_admin


async def test_second_trainer_with_one_email_is_refused(add_account, trainer):
    with pytest.raises(DuplicateEmailError):
        await add_account(Role.TRAINER, trainer.email)


async def test_owner_and_front_desk_cannot_share_an_email(add_account, owner):
    with pytest.raises(DuplicateEmailError):
        await add_account(Role.FRONT_DESK, owner.email)


async def test_owner_can_also_be_a_trainer(add_account, owner):
    assert (await add_account(Role.TRAINER, owner.email)).email == owner.email


async def test_change_to_a_taken_email_is_refused(edit_account, factory, trainer):
    with pytest.raises(DuplicateEmailError):
        await edit_account(await factory.create_account(), email=trainer.email)


async def test_update_replaces_the_studios(runtime, add_account, edit_account, factory):
    canggu, kemang = await factory.create_studio(), await factory.create_studio(name="Kemang")
    trainer = await add_account(Role.TRAINER, "sari@example.com", studio_ids=[canggu.id])

    await edit_account(trainer, studio_ids=[kemang.id])

    async with runtime.open_transaction() as session:
        updated = await get_account(session, AccountKind.TRAINER, trainer.id)
    assert [studio.name for studio in updated.studios] == ["Kemang"]


async def test_trainer_cannot_become_an_admin(edit_account, trainer):
    with pytest.raises(InvalidRoleChangeError):
        await edit_account(trainer, role=Role.OWNER)


async def test_last_owner_cannot_be_disabled(change_account, owner):
    with pytest.raises(LastOwnerError):
        await change_account(disable_account, owner)


async def test_last_owner_cannot_be_demoted(edit_account, owner):
    with pytest.raises(LastOwnerError):
        await edit_account(owner, role=Role.FRONT_DESK)


async def test_invited_owner_does_not_replace_the_last_owner(change_account, add_account, owner):
    await add_account(Role.OWNER, "invited@example.com")

    with pytest.raises(LastOwnerError):
        await change_account(disable_account, owner)


async def test_two_owners_disabling_each_other_leave_one(
    change_account, factory, owner, fetch_rows
):
    other_owner = await factory.create_account(Role.OWNER)

    await asyncio.gather(
        change_account(disable_account, owner),
        change_account(disable_account, other_owner),
        return_exceptions=True,
    )

    assert len(await fetch_rows(select(Account).where(Account.active))) == 1


@pytest.mark.parametrize("password", ["too short", "x" * 129, "ten characters\0"])
async def test_invalid_password_is_refused(change_account, trainer, password):
    with pytest.raises(InvalidPasswordError):
        await change_account(set_password, trainer, password)


async def test_issued_password_signs_the_trainer_in(change_account, trainer, log_in):
    password = "kata sandi 🧘 " * 8
    await change_account(set_password, trainer, password)

    assert (await log_in(password=password)).status_code == 200


async def test_admin_is_found_by_auth_subject(find_admin, owner):
    assert (await find_admin(owner)).id == owner.id


async def test_trainer_is_not_an_admin(find_admin, trainer):
    assert await find_admin(trainer) is None


async def test_disabled_admin_is_not_found(find_admin, factory):
    assert await find_admin(await factory.create_account(Role.OWNER, active=False)) is None


async def test_new_password_ends_the_sign_ins_of_an_admin(find_admin, change_account, owner):
    await change_account(set_password, owner, "a new password")

    assert await find_admin(owner) is None
