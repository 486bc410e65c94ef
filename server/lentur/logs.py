"""Keeps the messages of exceptions out of the log.

A message can quote any value: PostgreSQL's DETAIL line lists the whole row, and a validation
error its input. The types, the stack frames and the violated constraint locate a fault.
"""

import logging
import traceback
from collections.abc import Iterator

from asyncpg import PostgresError

POSTGRES_ERROR_FIELDS = ("sqlstate", "table_name", "column_name", "constraint_name")


def describe_exception(error: BaseException, seen_ids: set[int]) -> Iterator[str]:
    """Yield the traceback of `error`, after those of the exceptions that led to it."""
    seen_ids.add(id(error))
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for earlier_error in (error.__cause__ or error.__context__, *members):
        if earlier_error is not None and id(earlier_error) not in seen_ids:
            yield from describe_exception(earlier_error, seen_ids)
    yield "Traceback (most recent call last):\n"
    yield from traceback.format_tb(error.__traceback__)
    yield f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, PostgresError):
        for name in POSTGRES_ERROR_FIELDS:
            if value := getattr(error, name, None):
                yield f" {name}={value}"
    yield "\n"


def redact_logged_exceptions() -> None:
    """Apply to every logger of this process, those of uvicorn and Celery included."""
    create_record = logging.getLogRecordFactory()

    def create_redacted_record(*arguments: object, **options: object) -> logging.LogRecord:
        record = create_record(*arguments, **options)
        if record.exc_info and (error := record.exc_info[1]) is not None:
            record.exc_text = "".join(describe_exception(error, set())).rstrip()
            record.exc_info = None
        return record

    logging.setLogRecordFactory(create_redacted_record)
