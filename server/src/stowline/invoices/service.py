"""Acts on stored invoices."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from babel.numbers import format_currency
from fastapi.responses import FileResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.catalog.models import Supplier
from stowline.errors import NotFoundError
from stowline.invoices.models import Invoice, InvoiceStatus
from stowline.live.events import InvoiceChangedEvent
from stowline.live.publish import publish_event
from stowline.media.storage import create_file_response
from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_site_users
from stowline.sites.scope import list_organization_site_ids

UNSAFE_FILE_NAME_CHARACTERS = re.compile(r"[^\w.-]+")


async def get_invoice(
    session: AsyncSession, *, invoice_id: UUID, site_ids: Sequence[UUID], is_locked: bool = False
) -> Invoice:
    statement = select(Invoice).where(Invoice.id == invoice_id, Invoice.site_id.in_(site_ids))
    invoice = await session.scalar(statement.with_for_update() if is_locked else statement)
    if invoice is None:
        raise NotFoundError("invoice", invoice_id)
    return invoice


async def announce_invoice(
    session: AsyncSession,
    *,
    invoice: Invoice,
    supplier: Supplier,
    notification_type: NotificationType,
    title: str,
) -> None:
    """Publish the change and notify the site's users."""
    total = format_currency(invoice.total, invoice.currency, locale="en_US")
    content = NotificationContent(
        site_id=invoice.site_id,
        type=notification_type,
        target_type=TargetType.INVOICE,
        target_id=invoice.id,
        title=title,
        body=f"{supplier.name} · {total}",
    )
    await notify_site_users(session, content=content)
    publish_event(session, InvoiceChangedEvent(site_id=invoice.site_id, invoice_id=invoice.id))


async def mark_invoice_paid(session: AsyncSession, *, actor: Actor, invoice_id: UUID) -> None:
    """Marking a paid invoice changes nothing."""
    site_ids = await list_organization_site_ids(session, actor=actor)
    invoice = await get_invoice(session, invoice_id=invoice_id, site_ids=site_ids, is_locked=True)
    if invoice.status == InvoiceStatus.PAID:
        return
    invoice.status = InvoiceStatus.PAID
    invoice.paid_at = datetime.now(UTC)
    await announce_invoice(
        session,
        invoice=invoice,
        supplier=await session.get_one(Supplier, invoice.supplier_id),
        notification_type=NotificationType.INVOICE_PAID,
        title=f"Invoice {invoice.number} was paid",
    )


async def create_pdf_response(
    session: AsyncSession, *, invoice_id: UUID, site_ids: Sequence[UUID], media_directory: Path
) -> FileResponse:
    invoice = await get_invoice(session, invoice_id=invoice_id, site_ids=site_ids)
    return await create_file_response(
        media_directory,
        file_name=invoice.pdf_key,
        mime_type="application/pdf",
        download_name=f"Invoice-{UNSAFE_FILE_NAME_CHARACTERS.sub('-', invoice.number)}.pdf",
    )
