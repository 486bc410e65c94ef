from datetime import timedelta

from sqlalchemy import delete

from lentur.auth.models import PasswordLink, RefreshToken
from lentur.clock import get_current_time
from lentur.jobs import Job
from lentur.runtime import Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    async with runtime.open_transaction() as session:
        await session.execute(delete(RefreshToken).where(RefreshToken.expires_at <= now))
        await session.execute(delete(PasswordLink).where(PasswordLink.expires_at <= now))


JOBS = [Job("delete_expired_credentials", delete_expired_credentials, interval=timedelta(hours=1))]
