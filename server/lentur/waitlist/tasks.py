from datetime import timedelta

from lentur.jobs import Job
from lentur.runtime import Runtime
from lentur.schedule.service import lock_class
from lentur.waitlist.offers import update_offers
from lentur.waitlist.service import list_classes_with_expired_offers


async def expire_waitlist_offers(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        class_ids = await list_classes_with_expired_offers(session)
    for class_id in class_ids:
        async with runtime.open_transaction() as session:
            await update_offers(session, await lock_class(session, class_id))


JOBS = [Job("expire_waitlist_offers", expire_waitlist_offers, interval=timedelta(seconds=15))]
