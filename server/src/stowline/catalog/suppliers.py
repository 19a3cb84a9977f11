"""The organization's suppliers. A products import creates them."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.models import Supplier
from stowline.errors import NotFoundError
from stowline.users.schemas import EmailAddress


class SupplierFields(BaseModel):
    order_email: EmailAddress | None = None


def select_suppliers(actor: Actor, *, search: str = "") -> Select[Supplier]:
    return (
        select(Supplier)
        .where(Supplier.organization_id == actor.organization_id)
        .where(Supplier.name.icontains(search, autoescape=True))
        .order_by(func.lower(Supplier.name))
    )


async def get_supplier(session: AsyncSession, *, actor: Actor, supplier_id: UUID) -> Supplier:
    supplier = await session.scalar(select_suppliers(actor).where(Supplier.id == supplier_id))
    if supplier is None:
        raise NotFoundError("supplier", supplier_id)
    return supplier


async def update_supplier(
    session: AsyncSession, *, actor: Actor, supplier_id: UUID, fields: SupplierFields
) -> None:
    supplier = await get_supplier(session, actor=actor, supplier_id=supplier_id)
    supplier.order_email = fields.order_email
