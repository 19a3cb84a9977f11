"""The `stowline` command."""

import typer

from stowline.commands.create_organization import create_organization
from stowline.commands.import_file import import_file, print_template
from stowline.commands.serve import serve
from stowline.commands.upgrade_database import upgrade_database

app = typer.Typer(
    help="Set up and run a Stowline server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    # Typer's own tracebacks can print local variables, and these include secrets.
    pretty_exceptions_enable=False,
)
app.command("upgrade-database")(upgrade_database)
app.command("create-organization")(create_organization)
app.command("import")(import_file)
app.command("import-template")(print_template)
app.command("serve")(serve)
