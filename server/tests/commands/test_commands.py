import logging

import psycopg
import pytest
from typer.testing import CliRunner

from stowline.cli import app
from stowline.imports.kinds.registry import ImportKind
from stowline.request_log import QueryStringFilter
from tests.factories.imports import PRODUCT_HEADER, join_lines
from tests.fixtures.database import create_temporary_database


@pytest.fixture
def run_command(empty_database_url, tmp_path):
    """Keyword arguments replace environment variables."""
    environment = {
        "DATABASE_URL": empty_database_url,
        "SESSION_SECRET": "a-session-secret-for-the-tests-only",
        "MEDIA_DIRECTORY": str(tmp_path),
        "PUBLIC_URL": "https://stowline.example.com",
        "SMTP_HOST": "127.0.0.1",
        "MAIL_FROM": "stowline@example.com",
    }
    return lambda *arguments, **variables: CliRunner().invoke(
        app, list(map(str, arguments)), env=environment | variables
    )


@pytest.fixture
def import_text(run_command, tmp_path):
    """Import into a database that has one organization and the template's site, IAD1."""

    def run_import(kind, text, *options):
        path = tmp_path / "rows.csv"
        path.write_text(text)
        return run_command("import", kind, path, *options)

    run_command("upgrade-database")
    run_command("create-organization", "Halcyon", "--admin-email", "admin@example.com")
    run_import("sites", run_command("import-template", "sites").stdout)
    return run_import


@pytest.mark.parametrize(
    ("variables", "expected"),
    [
        ({"SESSION_SECRET": ""}, "SESSION_SECRET is not set."),
        ({"SESSION_SECRET": "short"}, "SESSION_SECRET must have at least 32 characters."),
        ({"DATABASE_URL": "stowline"}, "DATABASE_URL must have the form"),
        ({"DATABASE_URL": "postgresql:///stowline?host=/nonexistent"}, "Cannot connect"),
        ({}, "The database schema is out of date. Run `stowline upgrade-database`."),
    ],
)
def test_serve_refuses_to_start_with_one_line(run_command, variables, expected):
    result = run_command("serve", **variables)

    [line] = result.stderr.splitlines()
    assert (result.exit_code, line.startswith(f"Error: {expected}")) == (1, True)


@pytest.mark.parametrize("encoding", ["SQL_ASCII", "LATIN1"])
def test_new_database_must_use_utf8(run_command, encoding):
    with create_temporary_database(f"ENCODING {encoding} LOCALE 'C' TEMPLATE template0") as url:
        result = run_command("upgrade-database", DATABASE_URL=url)

    assert result.stderr.endswith(f"must have the encoding UTF8, got {encoding}.\n")


def test_schema_of_a_newer_version_is_refused(run_command, empty_database_url):
    run_command("upgrade-database")
    with psycopg.connect(empty_database_url) as connection:
        connection.execute("UPDATE alembic_version SET version_num = '9999'")

    assert "newer than this version" in run_command("serve").stderr


def test_second_organization_cannot_reuse_an_address(run_command, import_text):
    result = run_command("create-organization", "Other", "--admin-email", "Admin@example.com")

    assert result.stderr == "Error: admin@example.com already has an account.\n"


def test_templates_import_as_they_are(run_command, import_text):
    site_option = ["--site", "IAD1"]
    options = {
        ImportKind.USERS: [],
        ImportKind.PRODUCTS: site_option,
        ImportKind.STORAGE_UNITS: site_option,
    }

    results = [
        import_text(kind, run_command("import-template", kind).stdout, *options[kind])
        for kind in options
    ]

    assert ["1 added" in result.stdout for result in results] == [True, True, True]


def test_import_prints_each_wrong_row_and_fails(import_text):
    result = import_text(
        "products", join_lines(PRODUCT_HEADER, "N,X,Acme,Nut,free"), "--site", "IAD1"
    )

    assert result.exit_code == 1
    assert result.stderr.startswith('Row 2, unit_price "free": Enter a number.\n')


def test_import_lists_the_site_codes_for_an_unknown_one(import_text):
    result = import_text("products", PRODUCT_HEADER, "--site", "SJC1")

    assert result.stderr == "Error: --site must be one of IAD1.\n"


def test_import_asks_which_of_several_organizations(run_command, import_text):
    run_command("create-organization", "Northgate", "--admin-email", "north@example.com")

    result = import_text("products", PRODUCT_HEADER, "--site", "IAD1")

    assert result.stderr == "Error: --organization must be one of 'Halcyon', 'Northgate'.\n"


def test_request_log_omits_the_query_string():
    record = logging.makeLogRecord({"msg": "%s %s", "args": ("GET", "/callback?code=secret")})

    QueryStringFilter().filter(record)

    assert record.getMessage() == "GET /callback"
