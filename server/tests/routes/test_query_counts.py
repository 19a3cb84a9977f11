from contextvars import ContextVar

import pytest
from sqlalchemy import event

from tests.factories.orders import create_allocation, create_change, place_order, put_cart
from tests.factories.shipments import receive_shipment
from tests.routes.operations import OPERATIONS

READS = [item for item in OPERATIONS if item.method == "GET" and "security" in item.definition]
# The periodic jobs share the engine, and run in contexts of their own.
IS_MEASURED = ContextVar("is_measured", default=False)


@pytest.fixture
async def count_queries(app):
    async with app.state.session_factory() as session:
        engine = session.get_bind()

    async def count_request_queries(request):
        statements = []

        def record_statement(statement, **_arguments):
            if IS_MEASURED.get():
                statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement, named=True)
        IS_MEASURED.set(True)
        await request
        event.remove(engine, "before_cursor_execute", record_statement)
        assert statements
        return len(statements)

    return count_request_queries


async def create_lines(warehouse, create_line, line_count):
    return [
        create_line(await warehouse.create_product(), await warehouse.create_unit(), 1)
        for _ in range(line_count)
    ]


@pytest.mark.parametrize("operation", READS, ids=str)
async def test_read_makes_no_query_per_row(api_request, permitted_user, add_records, count_queries):
    expected_count = await count_queries(api_request.send(permitted_user.client))
    await add_records()

    assert await count_queries(api_request.send(permitted_user.client)) == expected_count


async def test_cart_edit_makes_no_query_per_line(warehouse, buyer, count_queries):
    batches = [await create_lines(warehouse, create_change, count) for count in (1, 5)]

    counts = [await count_queries(put_cart(buyer, warehouse.site, *lines)) for lines in batches]

    assert counts[0] == counts[1]


async def test_order_makes_no_query_per_line(warehouse, buyer, count_queries):
    batches = [await create_lines(warehouse, create_allocation, count) for count in (1, 5)]

    counts = [await count_queries(place_order(buyer, warehouse.site, *lines)) for lines in batches]

    assert counts[0] == counts[1]


async def test_receipt_makes_no_query_per_line(buyer, create_shipment, count_queries):
    shipments = [await create_shipment(*[1] * count) for count in (1, 5)]

    counts = [
        await count_queries(receive_shipment(buyer, shipment, *[1] * len(shipment["lines"])))
        for shipment in shipments
    ]

    assert counts[0] == counts[1]
