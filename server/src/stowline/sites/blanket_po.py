from decimal import Decimal
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.live.events import SiteChangedEvent
from stowline.live.publish import publish_event
from stowline.sites.models import BlanketPoEntry, BlanketPoEntryKind, Site


async def record_blanket_po_entry(
    session: AsyncSession,
    *,
    site_id: UUID,
    kind: BlanketPoEntryKind,
    amount: Decimal,
    created_by: UUID | None,
    order_id: UUID | None = None,
) -> None:
    """Add the signed `amount` to the site's balance, which may become negative."""
    await session.execute(
        update(Site)
        .where(Site.id == site_id)
        .values(blanket_po_remaining=Site.blanket_po_remaining + amount)
    )
    session.add(
        BlanketPoEntry(
            site_id=site_id, kind=kind, amount=amount, order_id=order_id, created_by=created_by
        )
    )
    publish_event(session, SiteChangedEvent(site_id=site_id))
