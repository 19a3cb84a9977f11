"""Creates, migrates and seeds the development database, then prints the samples as JSON."""

import asyncio
import json
import sys

import psycopg
from sqlalchemy import select

from dev.databases import create_database_if_absent, get_database_name
from dev.seed.organizations import HALCYON, NORTHGATE
from dev.seed.samples import describe_samples
from dev.seed.steps import create_sample_organization, seed_organization
from stowline.organizations.models import Organization
from stowline.schema_version import upgrade_schema
from stowline.settings import Settings
from stowline.standalone_transaction import begin_standalone_transaction


def require_database(database_url: str) -> None:
    try:
        create_database_if_absent(database_url)
    except psycopg.errors.InsufficientPrivilege:
        name = get_database_name(database_url)
        sys.exit(
            f"Your PostgreSQL role may not create databases. Grant CREATEDB, or create {name}."
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed:")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL ({cause}). "
            "Start it and create your role, or set DATABASE_URL in .env."
        )
    except (psycopg.ProgrammingError, KeyError):
        sys.exit("DATABASE_URL must have the form postgresql://user:password@host/database.")


async def seed_once(settings: Settings) -> dict[str, object]:
    async with begin_standalone_transaction(settings) as session:
        statement = select(Organization.id).where(Organization.name == HALCYON.name)
        organization_id = await session.scalar(statement)
        if organization_id is None:
            context = await seed_organization(session, settings=settings)
            organization_id = context.administrator.organization_id
            await create_sample_organization(session, NORTHGATE)
        return await describe_samples(session, organization_id=organization_id)


def main() -> None:
    settings = Settings()
    require_database(settings.database_url)
    upgrade_schema(settings.database_url)
    print(json.dumps(asyncio.run(seed_once(settings))))


if __name__ == "__main__":
    main()
