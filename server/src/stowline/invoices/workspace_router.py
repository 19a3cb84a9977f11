from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse
from pydantic import Json

from stowline.auth.dependencies import Administrator
from stowline.database import DatabaseSession
from stowline.invoices import posting, queries, service
from stowline.invoices.router import StatusFilter
from stowline.invoices.schemas import Invoice, InvoiceInput, InvoiceSummary
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText
from stowline.settings import AppSettings
from stowline.sites.scope import FilteredSiteIds, ManagedSiteIds

router = APIRouter(prefix="/workspace/invoices", tags=["workspace"])


@router.get("")
async def list_workspace_invoices(
    site_ids: FilteredSiteIds,
    page: PageParameters,
    session: DatabaseSession,
    statuses: StatusFilter = (),
    search: SearchText = "",
) -> Page[InvoiceSummary]:
    """List the invoices of one site or of the whole organization, newest first."""
    return await queries.list_invoices(
        session, site_ids=site_ids, statuses=statuses, search=search, page=page
    )


@router.get("/{invoice_id}")
async def get_workspace_invoice(
    invoice_id: UUID, site_ids: ManagedSiteIds, session: DatabaseSession
) -> Invoice:
    return await queries.get_invoice_detail(session, invoice_id=invoice_id, site_ids=site_ids)


@router.get("/{invoice_id}/pdf", response_class=FileResponse)
async def get_workspace_invoice_pdf(
    invoice_id: UUID, site_ids: ManagedSiteIds, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    return await service.create_pdf_response(
        session,
        invoice_id=invoice_id,
        site_ids=site_ids,
        media_directory=settings.media_directory,
    )


@router.post("")
async def post_invoice(
    invoice: Annotated[Json[InvoiceInput], Form()],
    file: UploadFile,
    actor: Administrator,
    site_ids: ManagedSiteIds,
    session: DatabaseSession,
    settings: AppSettings,
) -> Invoice:
    """Post an invoice. The form's `invoice` field is JSON, and `file` a PDF of up to 10 MiB."""
    invoice_id = await posting.post_invoice(
        session, actor=actor, invoice=invoice, file=file, media_directory=settings.media_directory
    )
    return await get_workspace_invoice(invoice_id, site_ids, session)


@router.post("/{invoice_id}/pay")
async def mark_invoice_paid(
    invoice_id: UUID, actor: Administrator, site_ids: ManagedSiteIds, session: DatabaseSession
) -> Invoice:
    await service.mark_invoice_paid(session, actor=actor, invoice_id=invoice_id)
    return await get_workspace_invoice(invoice_id, site_ids, session)
