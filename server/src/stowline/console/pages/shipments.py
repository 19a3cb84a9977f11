from uuid import UUID, uuid4

from fastapi import APIRouter, Response

from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.console.pages.orders import get_order, list_unshipped_lines
from stowline.console.rendering import redirect_to
from stowline.console.views import View, choose_view
from stowline.console.wording import Notice
from stowline.pagination import Page, PageParameters
from stowline.schemas import SearchText
from stowline.shipments import queries, transitions, workspace_service
from stowline.shipments.models import ShipmentStatus
from stowline.shipments.schemas import Shipment, ShipmentInput, ShipmentLineInput

VIEWS: dict[str, View[ShipmentStatus]] = {
    "open": View("Open", transitions.OPEN_STATUSES, "No open shipments"),
    "received": View("Received", [ShipmentStatus.RECEIVED], "No received shipments"),
    "all": View("All", [], "No shipments yet"),
}
FIELD_MESSAGES = {
    "lines": "Enter a quantity for at least one part.",
    "sscc": "Enter the 18 digits, or leave this empty.",
}

router = APIRouter()


@router.get("/shipments")
async def list_shipments(
    context: AdministratorContext, page: PageParameters, view: str = "", search: SearchText = ""
) -> Response:
    sites = await context.get_sites()
    chosen_view = choose_view(VIEWS, view)
    page_json = await queries.build_shipment_page(
        context.session,
        site_ids=list(sites),
        statuses=chosen_view.statuses,
        search=search,
        page=page,
    )
    shipments = Page[Shipment].model_validate_json(page_json)
    return await context.render(
        "shipments/list.html",
        shipments=shipments,
        sites=sites,
        views=VIEWS,
        view=chosen_view,
        search=search,
    )


async def render_shipment(
    context: Context, shipment_id: UUID, form: Form | None = None
) -> Response:
    sites = await context.get_sites()
    shipment = await queries.get_shipment_detail(
        context.session, shipment_id=shipment_id, site_ids=list(sites)
    )
    return await context.render(
        "shipments/detail.html",
        form=form,
        shipment=shipment,
        lines_by_id={line.id: line for line in shipment.lines},
        site=sites[shipment.site_id],
        can_arrive=transitions.ARRIVE.is_allowed_from(shipment.status),
    )


@router.get("/shipments/{shipment_id}")
async def show_shipment(context: AdministratorContext, shipment_id: UUID) -> Response:
    return await render_shipment(context, shipment_id)


@router.post("/shipments/{shipment_id}/arrive")
async def mark_arrived(
    context: AdministratorContext, form: PostedForm, shipment_id: UUID
) -> Response:
    async with form.collect_errors(context.session):
        await workspace_service.mark_shipment_arrived(
            context.session, actor=context.actor, shipment_id=shipment_id
        )
        return redirect_to(f"/shipments/{shipment_id}", Notice.SHIPMENT_ARRIVED)
    return await render_shipment(context, shipment_id, form)


async def render_new_shipment(
    context: Context, order_id: UUID, supplier_id: UUID, form: Form | None = None
) -> Response:
    order = await get_order(context, order_id)
    lines = list_unshipped_lines(order, supplier_id=supplier_id)
    return await context.render(
        "shipments/new.html", form=form, order=order, lines=lines, client_request_id=uuid4()
    )


@router.get("/orders/{order_id}/ship/{supplier_id}")
async def show_new_shipment(
    context: AdministratorContext, order_id: UUID, supplier_id: UUID
) -> Response:
    return await render_new_shipment(context, order_id, supplier_id)


@router.post("/orders/{order_id}/ship/{supplier_id}")
async def record_shipment(
    context: AdministratorContext, form: PostedForm, order_id: UUID, supplier_id: UUID
) -> Response:
    async with form.collect_errors(context.session):
        shipped_prefixes = [
            prefix
            for prefix in form.list_row_prefixes("lines")
            if form.get_text(f"{prefix}expected_qty") not in ("", "0")
        ]
        lines = form.parse_rows(ShipmentLineInput, shipped_prefixes)
        values = form.parse(ShipmentInput, messages=FIELD_MESSAGES, lines=lines)
        await workspace_service.create_shipment(
            context.session, actor=context.actor, order_id=order_id, values=values
        )
        return redirect_to(f"/orders/{order_id}", Notice.SHIPMENT_RECORDED)
    return await render_new_shipment(context, order_id, supplier_id, form)
