from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from stowline.auth.dependencies import CurrentUser, QuerySiteId
from stowline.database import DatabaseSession
from stowline.invoices import queries, service
from stowline.invoices.models import InvoiceStatus
from stowline.invoices.schemas import Invoice, InvoiceSummary
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText
from stowline.settings import AppSettings

router = APIRouter(prefix="/invoices", tags=["invoices"])

StatusFilter = Annotated[
    tuple[InvoiceStatus, ...], Query(alias="status", max_length=len(InvoiceStatus))
]


@router.get("")
async def list_invoices(
    site_id: QuerySiteId,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    search: SearchText = "",
) -> Page[InvoiceSummary]:
    """List invoices, newest first. `search` matches an invoice or order number, or a supplier."""
    return await queries.list_invoices(
        session, site_ids=[site_id], statuses=statuses, search=search, page=page
    )


@router.get("/{invoice_id}")
async def get_invoice(invoice_id: UUID, actor: CurrentUser, session: DatabaseSession) -> Invoice:
    return await queries.get_invoice_detail(session, invoice_id=invoice_id, site_ids=actor.site_ids)


@router.get("/{invoice_id}/pdf", response_class=FileResponse)
async def get_invoice_pdf(
    invoice_id: UUID, actor: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    return await service.create_pdf_response(
        session,
        invoice_id=invoice_id,
        site_ids=actor.site_ids,
        media_directory=settings.media_directory,
    )
