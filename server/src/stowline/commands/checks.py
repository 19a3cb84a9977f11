"""The checks that run before a command. Each failure ends the command with one line."""

from typing import NoReturn, TypeVar

import typer
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import SettingsError
from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import ArgumentError, DBAPIError

from stowline.database import CONNECT_TIMEOUT_SECONDS, get_driver_url
from stowline.schema_version import create_alembic_config
from stowline.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message.removesuffix('.')}.", err=True)
    raise typer.Exit(1)


def describe_setting_error(error: ErrorDetails) -> str:
    if not error["loc"]:
        return str(error["ctx"]["error"])
    variable_name = str(error["loc"][0]).upper()
    if error["type"] == "missing":
        return f"{variable_name} is not set"
    if error["type"] == "too_short":
        return f"{variable_name} must have at least {error['ctx']['min_length']} characters"
    return f"{variable_name} is invalid ({error['msg']})"


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error("; ".join(map(describe_setting_error, error.errors())) + ".")
    except SettingsError as error:
        exit_with_error(f"{error}. A list setting is a JSON array.")


def require_utf8_encoding(connection: Connection) -> None:
    encoding = connection.scalar(text("SHOW server_encoding"))
    if encoding != "UTF8":
        exit_with_error(f"The database at DATABASE_URL must have the encoding UTF8, got {encoding}")


def read_schema_revision(database_url: str) -> str | None:
    """Return the database's Alembic revision, or None for an empty database."""
    try:
        url = get_driver_url(database_url)
    except (ArgumentError, ValueError):
        exit_with_error("DATABASE_URL must have the form postgresql://user:password@host/database.")
    # Without a client encoding, the driver returns the text of an SQL_ASCII database as bytes.
    connect_args = {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "client_encoding": "UTF8"}
    engine = create_engine(url, poolclass=NullPool, connect_args=connect_args)
    try:
        with engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
            if revision is None:
                require_utf8_encoding(connection)
            return revision
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        exit_with_error(f"Cannot connect to the database at DATABASE_URL: {cause}")


def is_schema_current(database_url: str) -> bool:
    revision = read_schema_revision(database_url)
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    if revision and revision not in {script.revision for script in scripts.walk_revisions()}:
        exit_with_error(
            f"The database schema (revision {revision}) is newer than this version of Stowline. "
            "Upgrade the stowline package."
        )
    return revision == scripts.get_current_head()


def require_current_schema(database_url: str) -> None:
    if not is_schema_current(database_url):
        exit_with_error("The database schema is out of date. Run `stowline upgrade-database`.")
