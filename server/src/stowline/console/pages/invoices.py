from uuid import UUID

from fastapi import APIRouter, Response

from stowline.console.context import AdministratorContext
from stowline.console.forms import PostedForm
from stowline.console.rendering import redirect_to
from stowline.console.views import View, choose_view
from stowline.console.wording import Notice
from stowline.invoices import queries, service
from stowline.invoices.models import InvoiceStatus
from stowline.pagination import PageParameters
from stowline.schemas import SearchText

VIEWS: dict[str, View[InvoiceStatus]] = {
    "open": View("Open", [InvoiceStatus.OPEN], "No open invoices"),
    "paid": View("Paid", [InvoiceStatus.PAID], "No paid invoices"),
    "all": View("All", [], "No invoices yet"),
}

router = APIRouter(prefix="/invoices")


@router.get("")
async def list_invoices(
    context: AdministratorContext, page: PageParameters, view: str = "", search: SearchText = ""
) -> Response:
    chosen_view = choose_view(VIEWS, view)
    invoices = await queries.list_invoices(
        context.session,
        site_ids=await context.list_site_ids(),
        statuses=chosen_view.statuses,
        search=search,
        page=page,
    )
    return await context.render(
        "invoices/list.html", invoices=invoices, views=VIEWS, view=chosen_view, search=search
    )


@router.get("/{invoice_id}")
async def show_invoice(context: AdministratorContext, invoice_id: UUID) -> Response:
    invoice = await queries.get_invoice_detail(
        context.session, invoice_id=invoice_id, site_ids=await context.list_site_ids()
    )
    return await context.render("invoices/detail.html", invoice=invoice)


@router.get("/{invoice_id}/pdf")
async def download_invoice(context: AdministratorContext, invoice_id: UUID) -> Response:
    return await service.create_pdf_response(
        context.session,
        invoice_id=invoice_id,
        site_ids=await context.list_site_ids(),
        media_directory=context.settings.media_directory,
    )


@router.post("/{invoice_id}/pay")
async def mark_paid(context: AdministratorContext, _form: PostedForm, invoice_id: UUID) -> Response:
    await service.mark_invoice_paid(context.session, actor=context.actor, invoice_id=invoice_id)
    return redirect_to(f"/invoices/{invoice_id}", Notice.INVOICE_PAID)
