import typer

from stowline.commands.checks import is_schema_current, load_settings
from stowline.schema_version import upgrade_schema
from stowline.settings import DatabaseSettings


def upgrade_database() -> None:
    """Create the database's tables, or upgrade them to this version."""
    settings = load_settings(DatabaseSettings)
    if is_schema_current(settings.database_url):
        typer.echo("The database schema is up to date.")
        return
    upgrade_schema(settings.database_url)
    typer.echo("Upgraded the database schema.")
