"""Simulated devices. Like the app, each repeats a request until the server answers it."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, datetime
from itertools import count
from random import Random
from uuid import uuid4

import httpx2

from tests.factories.orders import create_allocation, create_change, create_submission
from tests.factories.shipments import create_receipt
from tests.factories.warehouse import Warehouse

RETRY_DELAY_SECONDS = (0.05, 0.5)


@dataclass
class Ledger:
    """What the server acknowledged."""

    operation_count: int = 0
    status_counts: Counter = field(default_factory=Counter)
    # (storage unit id, version, quantity), for edits and for orders' tombstones.
    cart_writes: list = field(default_factory=list)
    order_ids: list = field(default_factory=list)
    approved_totals: dict = field(default_factory=dict)
    received_quantities: Counter = field(default_factory=Counter)
    count_request_ids: list = field(default_factory=list)


@dataclass
class SharedSite:
    """The records that all devices compete for."""

    warehouse: Warehouse
    administrator_token: str
    pairs: list
    shipment_ids: list = field(default_factory=list)
    # No edit repeats a quantity, so each accepted edit writes a version.
    quantities: count = field(default_factory=lambda: count(20))


@dataclass
class Device:
    site: SharedSite
    ledger: Ledger
    client: httpx2.AsyncClient
    random: Random

    async def send_until_answered(self, method, path, **options):
        while True:
            try:
                response = await self.client.request(method, path, **options)
            except httpx2.TransportError:
                self.ledger.status_counts["no answer"] += 1
            else:
                self.ledger.status_counts[response.status_code] += 1
                if not response.is_server_error:
                    return response
            await asyncio.sleep(self.random.uniform(*RETRY_DELAY_SECONDS))

    async def post_as_administrator(self, path, body=None):
        headers = {"Authorization": f"Bearer {self.site.administrator_token}"}
        return await self.send_until_answered("POST", path, json=body, headers=headers)

    async def get_json(self, path):
        return (await self.send_until_answered("GET", path)).json()

    async def create_cart_lines(self, create_line):
        cart = await self.get_json(f"/sites/{self.site.warehouse.site.id}/cart")
        versions = {item["storageUnitId"]: item["version"] for item in cart["allocations"]}
        return [
            create_line(product, unit, next(self.site.quantities), versions.get(str(unit.id), 0))
            for product, unit in self.random.sample(self.site.pairs, self.random.randint(1, 3))
        ]

    def record_cart_writes(self, result, quantities):
        self.ledger.cart_writes += [
            (item["storageUnitId"], item["version"], quantities[item["storageUnitId"]])
            for item in result["writtenVersions"]
        ]

    async def edit_cart(self):
        changes = await self.create_cart_lines(create_change)
        body = {"clientRequestId": str(uuid4()), "changes": changes}
        path = f"/sites/{self.site.warehouse.site.id}/cart"
        response = await self.send_until_answered("PUT", path, json=body)
        if response.is_success:
            quantities = {change["storageUnitId"]: change["quantity"] for change in changes}
            self.record_cart_writes(response.json(), quantities)

    async def submit_order(self):
        allocations = await self.create_cart_lines(create_allocation)
        body = create_submission(self.site.warehouse.site, *allocations)
        response = await self.send_until_answered("POST", "/orders", json=body)
        if response.is_success:
            order = response.json()
            self.record_cart_writes(order, {item["storageUnitId"]: 0 for item in allocations})
            self.ledger.order_ids.append(order["id"])
            await self.fulfil_order(order)

    async def fulfil_order(self, order):
        """A repeat of one of these requests is refused with 409 if the first was applied."""
        path = f"/workspace/orders/{order['id']}"
        await self.post_as_administrator(f"{path}/approve")
        if self.random.random() < 0.2:
            await self.post_as_administrator(f"{path}/cancel")
            return
        self.ledger.approved_totals[order["id"]] = order["total"]
        lines = [
            {"productId": line["productId"], "expectedQty": line["quantity"]}
            for line in order["lines"]
        ]
        body = {"carrier": "UPS", "trackingNumber": order["number"], "eta": "2027-03-01"}
        await self.post_as_administrator(f"{path}/shipments", body | {"lines": lines})
        [shipment] = (await self.get_json(f"/orders/{order['id']}"))["shipments"]
        self.site.shipment_ids.append(shipment["id"])

    async def receive_shipment(self):
        if not self.site.shipment_ids:
            await self.submit_order()
            return
        path = f"/shipments/{self.random.choice(self.site.shipment_ids[-20:])}"
        shipment = await self.get_json(path)
        body = create_receipt(shipment, *(self.random.randint(1, 5) for _ in shipment["lines"]))
        response = await self.send_until_answered("POST", f"{path}/receive", json=body)
        if not response.is_success:
            return
        if self.random.random() < 0.1:
            receipt_ids = {
                item["clientRequestId"]: item["id"] for item in response.json()["receipts"]
            }
            reversal_path = f"/receipts/{receipt_ids[body['clientRequestId']]}/reverse"
            if (await self.send_until_answered("POST", reversal_path)).is_success:
                return
        for line in body["lines"]:
            self.ledger.received_quantities[line["shipmentLineId"]] += line["quantity"]

    async def count_stock(self):
        _, unit = self.random.choice(self.site.pairs)
        body = {
            "clientRequestId": str(uuid4()),
            "quantity": self.random.randint(0, 100),
            "countedAt": datetime.now(UTC).isoformat(),
        }
        path = f"/storage-units/{unit.id}/counts"
        if (await self.send_until_answered("POST", path, json=body)).is_success:
            self.ledger.count_request_ids.append(body["clientRequestId"])

    async def run_operations(self, operation_count):
        operations = [self.edit_cart, self.submit_order, self.receive_shipment, self.count_stock]
        for operation in self.random.choices(operations, weights=[4, 2, 3, 1], k=operation_count):
            await operation()
            self.ledger.operation_count += 1
