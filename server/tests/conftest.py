"""Tests share one database and commit for real. Each test works in an organization of its own."""

pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.mail",
    "tests.fixtures.server",
    "tests.fixtures.shipments",
    "tests.fixtures.warehouse",
]
