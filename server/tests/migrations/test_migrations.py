from pathlib import Path

import psycopg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, select

from stowline.auth.sessions import create_session_token
from stowline.database import get_driver_url
from stowline.models import Base
from stowline.schema_version import create_alembic_config, upgrade_schema
from stowline.users.models import SiteMembership
from tests.fixtures.server import create_client, run_app

RELEASED_ROWS_PATH = Path(__file__).with_name("rows_1_0_0.sql")
COLUMNS_ADDED_SINCE_RELEASE = ["search_text", "identifiers"]


def read_released_columns(database_url):
    statement = "SELECT to_jsonb(stored) - %s::text[] FROM {} AS stored ORDER BY 1"
    with psycopg.connect(database_url) as connection:
        return {
            table_name: connection.execute(
                statement.format(table_name), [COLUMNS_ADDED_SINCE_RELEASE]
            ).fetchall()
            for table_name in Base.metadata.tables
        }


@pytest.fixture
def released_database_url(empty_database_url):
    command.upgrade(create_alembic_config(empty_database_url), "0001")
    with psycopg.connect(empty_database_url) as connection:
        connection.execute(RELEASED_ROWS_PATH.read_text(encoding="utf-8"))
    return empty_database_url


@pytest.fixture
async def list_upgraded_numbers(released_database_url, settings):
    upgrade_schema(released_database_url)
    async with run_app(settings.model_copy(update={"database_url": released_database_url})) as app:
        async with app.state.session_factory.begin() as session:
            member = (await session.scalars(select(SiteMembership))).one()
            token = await create_session_token(session, user_id=member.user_id, settings=settings)

        async def list_numbers(path, **parameters):
            parameters["siteId"] = str(member.site_id)
            response = await create_client(app, token).get(path, params=parameters)
            return [item["number"] for item in response.json()["items"]]

        yield list_numbers


def test_migrations_match_the_models(database_url):
    with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_upgrade_keeps_every_stored_value(released_database_url):
    expected = read_released_columns(released_database_url)

    upgrade_schema(released_database_url)

    assert read_released_columns(released_database_url) == expected


async def test_search_finds_an_upgraded_order_by_a_line(list_upgraded_numbers):
    assert await list_upgraded_numbers("/orders", search="ÜBERSPANNUNG") == ["ASH-00001"]


async def test_search_finds_an_upgraded_order_without_lines(list_upgraded_numbers):
    assert await list_upgraded_numbers("/orders", search="ash-00002") == ["ASH-00002"]


async def test_search_finds_an_upgraded_shipment_by_its_own_lines(list_upgraded_numbers):
    assert await list_upgraded_numbers("/shipments", search="cab-3m") == ["ASH-00001-S2"]


@pytest.mark.parametrize(
    ("path", "number"), [("/orders", "ASH-00001"), ("/shipments", "ASH-00001-S2")]
)
async def test_search_matches_an_upgraded_dotted_capital_i(list_upgraded_numbers, path, number):
    assert await list_upgraded_numbers(path, search="izole") == [number]


async def test_identifier_finds_an_upgraded_shipment(list_upgraded_numbers):
    assert await list_upgraded_numbers("/shipments", identifier="1Z999AA1") == ["ASH-00001-S1"]
