"""The stored data is compared with what the server acknowledged while it was being disrupted."""

import asyncio
import json
from collections import Counter
from decimal import Decimal

from websockets.asyncio.client import connect

from tests.factories.orders import create_change, put_cart
from tests.factories.warehouse import create_warehouse


async def test_each_cart_version_was_acknowledged_exactly_once(fault_run, query_site):
    rows = await query_site(
        "SELECT storage_unit_id::text, generate_series(1, version)"
        " FROM cart_allocations WHERE site_id = :site_id"
    )

    assert sorted(rows) == sorted(write[:2] for write in fault_run.ledger.cart_writes)


async def test_cart_holds_the_last_acknowledged_quantities(fault_run, query_site):
    rows = await query_site(
        "SELECT storage_unit_id::text, version, quantity"
        " FROM cart_allocations WHERE site_id = :site_id"
    )

    assert set(rows) <= set(fault_run.ledger.cart_writes)


async def test_orders_are_exactly_the_acknowledged_ones(fault_run, query_site):
    rows = await query_site(
        "SELECT id::text FROM orders WHERE site_id = :site_id AND status <> 'failed'"
    )

    assert sorted(order_id for (order_id,) in rows) == sorted(fault_run.ledger.order_ids)


async def test_received_quantities_equal_the_acknowledged_receipts(fault_run, query_site):
    rows = await query_site(
        "SELECT line.id::text, received_qty FROM shipment_lines line"
        " JOIN shipments ON shipments.id = shipment_id WHERE site_id = :site_id"
    )

    assert Counter(dict(rows)) == fault_run.ledger.received_quantities


async def test_counts_are_exactly_the_acknowledged_ones(fault_run, query_site):
    rows = await query_site(
        "SELECT client_request_id::text FROM stock_movements"
        " JOIN storage_units unit ON unit.id = storage_unit_id"
        " WHERE site_id = :site_id AND stock_movements.kind = 'count'"
    )

    assert sorted(request_id for (request_id,) in rows) == sorted(
        fault_run.ledger.count_request_ids
    )


async def test_on_hand_equals_its_history_replayed_in_time_order(query_site):
    movements = await query_site(
        "SELECT unit.id, movement.kind, quantity FROM stock_movements movement"
        " JOIN storage_units unit ON unit.id = storage_unit_id"
        " WHERE site_id = :site_id ORDER BY occurred_at"
    )
    expected_levels = Counter()
    for unit_id, kind, quantity in movements:
        expected_levels[unit_id] = quantity + (0 if kind == "count" else expected_levels[unit_id])

    levels = await query_site("SELECT id, on_hand FROM storage_units WHERE site_id = :site_id")

    assert Counter(dict(levels)) == expected_levels


async def test_blanket_po_balance_equals_the_approvals_and_its_history(fault_run, query_site):
    approved_total = sum(map(Decimal, fault_run.ledger.approved_totals.values()))

    [amounts] = await query_site(
        "SELECT blanket_po_remaining - blanket_po_amount,"
        " (SELECT sum(amount) FROM blanket_po_entries WHERE site_id = :site_id)"
        " FROM sites WHERE id = :site_id"
    )

    assert amounts == (-approved_total, -approved_total)


async def test_no_deadlock_occurred(query_site):
    sql = "SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()"

    assert await query_site(sql) == [(0,)]


async def test_every_server_error_was_a_reported_outage(fault_run):
    assert fault_run.ledger.status_counts[500] == 0


async def test_live_events_resume(fault_run, app):
    warehouse = await create_warehouse(app)
    user = await warehouse.create_user()
    change = create_change(await warehouse.create_product(), await warehouse.create_unit(), 1)
    url = f"ws://127.0.0.1:{fault_run.deployment.server.port}/live?siteId={warehouse.site.id}"

    async with asyncio.timeout(30), connect(url, proxy=None) as socket:
        await socket.send(json.dumps({"type": "authenticate", "token": user.token}))
        await socket.recv()
        await put_cart(user, warehouse.site, change)
        event = json.loads(await socket.recv())

    assert event["type"] == "cart.changed"
