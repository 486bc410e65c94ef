from datetime import timedelta

from lentur.jobs import Job
from lentur.restore.codes import delete_expired_codes
from lentur.runtime import Runtime


async def delete_expired_restore_codes(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        await delete_expired_codes(session)


JOBS = [
    Job(
        "delete_expired_restore_codes", delete_expired_restore_codes, interval=timedelta(minutes=10)
    )
]
