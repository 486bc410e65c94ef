from datetime import timedelta

from lentur.jobs import Job
from lentur.runtime import Runtime
from lentur.timetable.creation import extend_rule, list_due_rule_ids


async def extend_series(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        rule_ids = await list_due_rule_ids(session)
    for rule_id in rule_ids:
        async with runtime.open_transaction() as session:
            await extend_rule(session, rule_id)


JOBS = [Job("extend_series", extend_series, interval=timedelta(minutes=15))]
