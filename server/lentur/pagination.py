"""Keyset pagination over rows ordered by a timestamp and an id, newest first."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Generic, TypeVar

from pydantic import StringConstraints
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

RowT = TypeVar("RowT")

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
DEFAULT_PAGE_SIZE = 50

Cursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,16}_[A-Za-z0-9_-]{1,64}$")]


@dataclass(frozen=True)
class Page(Generic[RowT]):
    items: Sequence[RowT]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: str) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}_{row_id}"


def decode_cursor(cursor: Cursor) -> tuple[datetime, str]:
    microseconds, _, row_id = cursor.partition("_")
    return EPOCH + int(microseconds) * MICROSECOND, row_id


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT],
    *,
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[str]],
    get_sort_key: Callable[[RowT], tuple[datetime, str]],
    cursor: Cursor | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[RowT]:
    """Return the rows of `statement` that follow `cursor` in descending `sort_columns` order."""
    if cursor is not None:
        statement = statement.where(tuple_(*sort_columns) < decode_cursor(cursor))
    statement = statement.order_by(*(column.desc() for column in sort_columns))
    rows = (await session.scalars(statement.limit(page_size + 1))).all()
    items = rows[:page_size]
    next_cursor = encode_cursor(*get_sort_key(items[-1])) if len(rows) > page_size else None
    return Page(items, next_cursor)
