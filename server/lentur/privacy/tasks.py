from datetime import timedelta

from sqlalchemy import select

from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.jobs import Job
from lentur.privacy.erasure import erase_client
from lentur.privacy.records import ClientScope
from lentur.runtime import Runtime

REPEAT_PERIOD = timedelta(hours=1)


async def repeat_recent_erasures(runtime: Runtime) -> None:
    """Erase what a request wrote if it was authenticated just before its device was erased."""
    statement = select(Device.id).where(Device.erased_at > get_current_time() - REPEAT_PERIOD)
    async with runtime.open_transaction() as session:
        if device_ids := (await session.scalars(statement)).all():
            await erase_client(session, runtime.settings, ClientScope(device_ids))


JOBS = [Job("repeat_recent_erasures", repeat_recent_erasures, interval=timedelta(minutes=5))]
