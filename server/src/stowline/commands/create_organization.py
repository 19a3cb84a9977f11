import asyncio
from typing import Annotated

import typer
from pydantic import ValidationError

from stowline.commands.checks import exit_with_error, load_settings, require_current_schema
from stowline.errors import ApiError
from stowline.organizations import service
from stowline.organizations.schemas import NewOrganization
from stowline.settings import DatabaseSettings
from stowline.standalone_transaction import begin_standalone_transaction


async def store_organization(fields: NewOrganization, settings: DatabaseSettings) -> None:
    async with begin_standalone_transaction(settings) as session:
        await service.create_organization(session, fields=fields)


def create_organization(
    name: Annotated[str, typer.Argument(help="The organization's name.")],
    admin_email: Annotated[str, typer.Option(help="The first administrator's email address.")],
    admin_name: Annotated[str, typer.Option(help="The administrator's name.")] = "Administrator",
) -> None:
    """Create an organization and its first administrator."""
    try:
        fields = NewOrganization(name=name, admin_email=admin_email, admin_name=admin_name)
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    settings = load_settings(DatabaseSettings)
    require_current_schema(settings.database_url)
    try:
        asyncio.run(store_organization(fields, settings))
    except ApiError as error:
        exit_with_error(error.message)
    typer.echo(f"Created {fields.name}. {fields.admin_email} can sign in at /console.")
