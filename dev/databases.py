"""Creates and drops the database that a URL names."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from stowline.database import CONNECT_TIMEOUT_SECONDS


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    """Avoids WITH (FORCE), which only a superuser may use while autovacuum is connected."""
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(name)))
