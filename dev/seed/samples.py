"""What the preview's panel offers: the `Samples` type of dev/preview/settings.ts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.organizations import (
    ADMINISTRATOR,
    BUYER,
    HALCYON,
    HELPDESK_AGENT,
    NORTHGATE,
    NORTHGATE_OWNER,
    TEAMMATE,
)
from stowline.catalog.models import Product, StorageUnit
from stowline.orders.models import OrderLine
from stowline.shipments.models import Shipment, ShipmentLine, ShipmentStatus
from stowline.sites.models import Site

LOGINS = [
    *((HALCYON, person) for person in [BUYER, TEAMMATE, ADMINISTRATOR, HELPDESK_AGENT]),
    (NORTHGATE, NORTHGATE_OWNER),
]


def create_barcode(label: str, description: str, value: str) -> dict[str, str]:
    return {"label": label, "description": description, "value": value}


async def list_unit_barcodes(session: AsyncSession, site: Site, limit: int) -> list[dict[str, str]]:
    statement = (
        select(StorageUnit, Product.name)
        .join(Product, Product.id == StorageUnit.product_id)
        .where(StorageUnit.site_id == site.id)
        .order_by(StorageUnit.barcode)
        .limit(limit)
    )
    return [
        create_barcode(
            f"{unit.kind.capitalize()} {unit.barcode}",
            f"{product_name} · target {unit.restock_target}",
            unit.barcode,
        )
        for unit, product_name in await session.execute(statement)
    ]


async def list_shipment_barcodes(session: AsyncSession, site: Site) -> list[dict[str, str]]:
    """Return the carrier's label of each open shipment, followed by the labels of its parts."""
    shipments = await session.scalars(
        select(Shipment)
        .where(Shipment.site_id == site.id, Shipment.status != ShipmentStatus.RECEIVED)
        .order_by(Shipment.eta, Shipment.number)
        .limit(2)
    )
    barcodes = []
    for shipment in shipments:
        description = f"{shipment.carrier} · {shipment.tracking_number}"
        label = f"Shipment {shipment.number}"
        barcodes.append(create_barcode(label, description, shipment.tracking_number))
        barcodes += [
            create_barcode(
                f"Part {product.part_number}",
                f"{product.name} · in {shipment.number}",
                product.gtin or product.part_number,
            )
            for product in await list_shipped_products(session, shipment.id)
        ]
    return barcodes


async def list_shipped_products(session: AsyncSession, shipment_id: UUID) -> list[Product]:
    statement = (
        select(Product)
        .join(OrderLine, OrderLine.product_id == Product.id)
        .join(ShipmentLine, ShipmentLine.order_line_id == OrderLine.id)
        .where(ShipmentLine.shipment_id == shipment_id)
        .order_by(Product.name)
        .limit(2)
    )
    return list(await session.scalars(statement))


async def describe_samples(session: AsyncSession, *, organization_id: UUID) -> dict[str, object]:
    sites = select(Site).where(Site.organization_id == organization_id).order_by(Site.code)
    main_site, second_site, *_ = await session.scalars(sites)
    return {
        "logins": [
            {
                "email": organization.get_email(person),
                "displayName": person.display_name,
                "description": person.description,
            }
            for organization, person in LOGINS
        ],
        "barcodes": [
            *await list_unit_barcodes(session, main_site, limit=4),
            *await list_shipment_barcodes(session, main_site),
            *await list_unit_barcodes(session, second_site, limit=1),
            create_barcode("Unknown label", "Matches nothing at any site", "NOT-IN-STOWLINE"),
        ],
        "pushMessage": {
            "title": f"Review the cart at {main_site.name}",
            "url": f"stowline://sites/{main_site.id}/cart",
        },
    }
