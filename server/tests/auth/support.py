from lentur.auth.models import Account
from lentur.auth.sign_ins import create_access_token, create_sign_in


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def create_trainer_token(runtime, trainer_id):
    """Sign the trainer in without a password, and return the access token."""
    async with runtime.open_transaction() as session:
        sign_in, _ = await create_sign_in(session, await session.get_one(Account, trainer_id))
    return create_access_token(runtime.settings, sign_in)


async def create_trainer_headers(runtime, trainer_id):
    return build_bearer_headers(await create_trainer_token(runtime, trainer_id))
