"""Every background job, for the worker and the scheduler."""

from lentur.auth import tasks as auth_tasks
from lentur.cards import tasks as card_tasks
from lentur.delivery import tasks as delivery_tasks
from lentur.inbox import tasks as inbox_tasks
from lentur.restore import tasks as restore_tasks
from lentur.timetable import tasks as timetable_tasks
from lentur.waitlist import tasks as waitlist_tasks

ALL_JOBS = [
    *auth_tasks.JOBS,
    *card_tasks.JOBS,
    *inbox_tasks.JOBS,
    *delivery_tasks.JOBS,
    *restore_tasks.JOBS,
    *timetable_tasks.JOBS,
    *waitlist_tasks.JOBS,
]
