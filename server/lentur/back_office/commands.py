"""The command that creates the first admin."""

import asyncio
import sys
from collections.abc import Callable
from typing import Annotated

import typer
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import async_sessionmaker

from lentur.auth.accounts import create_account, set_password
from lentur.auth.models import Role
from lentur.contact import normalize_email, normalize_name
from lentur.database import create_engine
from lentur.errors import DomainError
from lentur.settings import DatabaseSettings


def normalize_option(normalize: Callable[[str], str], text: str, option_name: str) -> str:
    try:
        return normalize(text)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint=option_name) from error


def read_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")


async def insert_owner(settings: DatabaseSettings, name: str, email: str, password: str) -> None:
    engine = create_engine(settings.database_url, poolclass=NullPool)
    async with async_sessionmaker(engine).begin() as session:
        owner = await create_account(session, role=Role.OWNER, name=name, email=email)
        await set_password(session, owner, password)


def create_admin(
    name: Annotated[str, typer.Option(help="The owner's name.")],
    email: Annotated[str, typer.Option(help="The email with which the owner signs in.")],
) -> None:
    """Create an owner. The password is prompted for, or read from standard input."""
    name = normalize_option(normalize_name, name, "--name")
    email = normalize_option(normalize_email, email, "--email")
    settings = DatabaseSettings()
    try:
        asyncio.run(insert_owner(settings, name, email, read_password()))
    except DomainError as error:
        typer.echo(error.message, err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Created the owner {email}. Sign in at /admin.")
