from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.catalog.models import Product, StorageUnit
from stowline.errors import InvalidInputError
from stowline.labels.pdf import Label
from stowline.sites.models import Site

MAXIMUM_LABEL_COUNT = 5_000

SELECT_LABELS = (
    select(
        StorageUnit.barcode,
        StorageUnit.building,
        StorageUnit.module,
        StorageUnit.unit_code,
        Product.part_number,
        Product.name,
    )
    .outerjoin(Product, (Product.id == StorageUnit.product_id) & ~Product.is_deleted)
    .where(~StorageUnit.is_deleted)
    .order_by(StorageUnit.building, StorageUnit.module, StorageUnit.unit_code)
    .limit(MAXIMUM_LABEL_COUNT + 1)
)


async def list_labels(
    session: AsyncSession, *, site: Site, building: str | None, module: str | None
) -> list[Label]:
    """Return a label for each storage unit of the site, or of one building or module."""
    statement = SELECT_LABELS.where(StorageUnit.site_id == site.id)
    if building:
        statement = statement.where(StorageUnit.building == building)
    if module:
        statement = statement.where(StorageUnit.module == module)
    labels = [Label(*row) for row in await session.execute(statement)]

    if not labels:
        raise InvalidInputError(
            "no_storage_units", f"No storage unit matches building={building}, module={module}"
        )
    if len(labels) > MAXIMUM_LABEL_COUNT:
        raise InvalidInputError(
            "too_many_labels",
            f"A PDF holds at most {MAXIMUM_LABEL_COUNT} labels; set building or module",
        )
    return labels
