"""Add the columns that searches of orders and shipments read."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0002"
down_revision: str | None = "0001"

BATCH_SIZE = 1_000

SELECT_ORDER_TEXTS = """
    SELECT orders.id, concat_ws(E'\\n', orders.number, (
        SELECT string_agg(name || E'\\n' || part_number, E'\\n' ORDER BY position)
        FROM order_lines WHERE order_id = orders.id
    )) AS text
    FROM orders
"""

SELECT_SHIPMENT_TEXTS = """
    SELECT shipments.id, shipments.number, tracking_number, sscc, orders.number AS order_number, (
        SELECT string_agg(name || E'\\n' || part_number, E'\\n' ORDER BY position)
        FROM shipment_lines JOIN order_lines ON order_lines.id = order_line_id
        WHERE shipment_id = shipments.id
    ) AS text
    FROM shipments JOIN orders ON orders.id = shipments.order_id
"""

UPDATE_ORDER = "UPDATE orders SET search_text = :search_text WHERE id = :id"
UPDATE_SHIPMENT = (
    "UPDATE shipments SET search_text = :search_text, identifiers = :identifiers WHERE id = :id"
)


def fold_case(text: str) -> str:
    """As the server did at this revision. PostgreSQL's `lower` would depend on its locale."""
    return text.casefold().replace("i\N{COMBINING DOT ABOVE}", "i")


def fill_orders(connection: sa.Connection) -> None:
    statement = sa.text(SELECT_ORDER_TEXTS).execution_options(yield_per=BATCH_SIZE)
    for orders in connection.execute(statement).partitions():
        rows = [{"id": order.id, "search_text": fold_case(order.text)} for order in orders]
        connection.execute(sa.text(UPDATE_ORDER), rows)


def fill_shipments(connection: sa.Connection) -> None:
    statement = sa.text(SELECT_SHIPMENT_TEXTS).execution_options(yield_per=BATCH_SIZE)
    for shipments in connection.execute(statement).partitions():
        rows = [
            {
                "id": shipment_id,
                "identifiers": [item.replace(" ", "").upper() for item in identifiers if item],
                "search_text": fold_case(text),
            }
            for shipment_id, *identifiers, text in shipments
        ]
        connection.execute(sa.text(UPDATE_SHIPMENT), rows)


def upgrade() -> None:
    op.add_column("orders", sa.Column("search_text", sa.Text()))
    op.add_column("shipments", sa.Column("identifiers", postgresql.ARRAY(sa.Text())))
    op.add_column("shipments", sa.Column("search_text", sa.Text()))

    fill_orders(op.get_bind())
    fill_shipments(op.get_bind())

    op.alter_column("orders", "search_text", nullable=False)
    op.alter_column("shipments", "identifiers", nullable=False)
    op.alter_column("shipments", "search_text", nullable=False)
    op.create_index(
        op.f("ix_shipments_identifiers"), "shipments", ["identifiers"], postgresql_using="gin"
    )
