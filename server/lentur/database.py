"""The declarative base, shared column types and the engine."""

import enum
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any, ClassVar

from pydantic import PostgresDsn
from sqlalchemy import (
    URL,
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Numeric,
    Text,
    TypeDecorator,
    event,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

from lentur.clock import get_current_time
from lentur.tokens import generate_id

LOCK_TIMEOUT = "5s"
CONNECT_TIMEOUT_SECONDS = 5


class RupiahType(TypeDecorator[int]):
    """Whole rupiah: NUMERIC in PostgreSQL, `int` in Python."""

    impl = Numeric(14, 0)
    cache_ok = True

    def process_result_value(self, value: Decimal | None, dialect: Dialect) -> int | None:
        return None if value is None else int(value)


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


PrimaryKey = Annotated[str, mapped_column(primary_key=True, default=generate_id)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
Rupiah = Annotated[int, mapped_column(RupiahType)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


def build_driver_url(database_url: PostgresDsn) -> URL:
    """Convert an ordinary `postgresql://` address to asyncpg's, which calls `sslmode` `ssl`."""
    url = make_url(str(database_url))
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def open_connection(
    dialect: Dialect, record: ConnectionPoolEntry, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    """Report every network failure, such as an unresolvable host name, as a `ConnectionError`."""
    try:
        return dialect.connect(*arguments, **options)
    except OSError as error:
        raise ConnectionError(f"Cannot connect to PostgreSQL: {error}") from error


def create_engine(database_url: PostgresDsn, **engine_options: object) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(database_url),
        # Parameters hold contact details, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {"lock_timeout": LOCK_TIMEOUT, "timezone": "UTC", "jit": "off"},
        },
        **engine_options,
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    return engine
