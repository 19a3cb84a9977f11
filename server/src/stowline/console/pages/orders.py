from dataclasses import dataclass
from uuid import UUID

from fastapi import APIRouter, Response

from stowline.catalog.models import Supplier
from stowline.catalog.suppliers import select_suppliers
from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.console.rendering import redirect_to
from stowline.console.views import View, choose_view
from stowline.console.wording import Notice
from stowline.orders import queries, transitions, workspace_service
from stowline.orders.models import OrderStatus
from stowline.orders.schemas import Order, OrderLine
from stowline.orders.workspace_schemas import OrderApproval, OrderClosure
from stowline.pagination import PageParameters
from stowline.schemas import SearchText
from stowline.sites.service import get_organization_site
from stowline.supplier_mail.messages import list_order_messages
from stowline.supplier_mail.models import SupplierMessage

VIEWS: dict[str, View[OrderStatus]] = {
    "pending": View("To approve", [OrderStatus.PENDING], "Nothing to approve"),
    "approved": View("To ship", [OrderStatus.APPROVED], "Nothing waiting to ship"),
    "shipped": View("Shipped", [OrderStatus.SHIPPED], "Nothing on its way"),
    "delivered": View("Delivered", [OrderStatus.DELIVERED], "No delivered orders"),
    "all": View("All", [], "No orders yet"),
}
BILLABLE_STATUSES = (OrderStatus.APPROVED, OrderStatus.SHIPPED, OrderStatus.DELIVERED)

router = APIRouter(prefix="/orders")


@dataclass(frozen=True)
class SupplierSection:
    supplier: Supplier
    lines: list[OrderLine]
    latest_message: SupplierMessage | None
    has_remainder: bool


async def get_order(context: Context, order_id: UUID) -> Order:
    site_ids = await context.list_site_ids()
    return await queries.get_order_detail(context.session, order_id=order_id, site_ids=site_ids)


def list_unshipped_lines(order: Order, *, supplier_id: UUID) -> list[OrderLine]:
    if order.is_remainder_closed or not transitions.SHIP.is_allowed_from(order.status):
        return []
    return [
        line
        for line in order.lines
        if line.supplier_id == supplier_id and line.shipped_quantity < line.quantity
    ]


async def list_supplier_sections(context: Context, order: Order) -> list[SupplierSection]:
    is_in_order = Supplier.id.in_({line.supplier_id for line in order.lines})
    suppliers = await context.session.scalars(select_suppliers(context.actor).where(is_in_order))
    messages = await list_order_messages(context.session, order_id=order.id)
    latest_messages = {message.supplier_id: message for message in messages}
    return [
        SupplierSection(
            supplier=supplier,
            lines=[line for line in order.lines if line.supplier_id == supplier.id],
            latest_message=latest_messages.get(supplier.id),
            has_remainder=bool(list_unshipped_lines(order, supplier_id=supplier.id)),
        )
        for supplier in suppliers
    ]


async def render_order(context: Context, order_id: UUID, form: Form | None = None) -> Response:
    order = await get_order(context, order_id)
    sections = await list_supplier_sections(context, order)
    return await context.render(
        "orders/detail.html",
        form=form,
        order=order,
        site=await get_organization_site(
            context.session, actor=context.actor, site_id=order.site_id
        ),
        sections=sections,
        can_approve=transitions.APPROVE.is_allowed_from(order.status),
        can_cancel=transitions.CANCEL.is_allowed_from(order.status),
        can_close=transitions.CLOSE_REMAINDER.is_allowed_from(order.status)
        and any(section.has_remainder for section in sections),
        can_bill=order.status in BILLABLE_STATUSES,
    )


@router.get("")
async def list_orders(
    context: AdministratorContext, page: PageParameters, view: str = "", search: SearchText = ""
) -> Response:
    sites = await context.get_sites()
    chosen_view = choose_view(VIEWS, view)
    orders = await queries.list_orders(
        context.session,
        site_ids=list(sites),
        statuses=chosen_view.statuses,
        search=search,
        page=page,
    )
    return await context.render(
        "orders/list.html", orders=orders, sites=sites, views=VIEWS, view=chosen_view, search=search
    )


@router.get("/{order_id}")
async def show_order(context: AdministratorContext, order_id: UUID) -> Response:
    return await render_order(context, order_id)


@router.post("/{order_id}/approve")
async def approve_order(
    context: AdministratorContext, form: PostedForm, order_id: UUID
) -> Response:
    async with form.collect_errors(context.session):
        approval = form.parse(OrderApproval)
        await workspace_service.approve_order(
            context.session, actor=context.actor, order_id=order_id, approval=approval
        )
        return redirect_to(f"/orders/{order_id}", Notice.ORDER_APPROVED)
    return await render_order(context, order_id, form)


@router.post("/{order_id}/cancel")
async def cancel_order(context: AdministratorContext, form: PostedForm, order_id: UUID) -> Response:
    async with form.collect_errors(context.session):
        reason = form.parse(OrderClosure).reason
        await workspace_service.cancel_order(
            context.session, actor=context.actor, order_id=order_id, reason=reason
        )
        return redirect_to(f"/orders/{order_id}", Notice.ORDER_CANCELLED)
    return await render_order(context, order_id, form)


@router.post("/{order_id}/close")
async def close_remainder(
    context: AdministratorContext, form: PostedForm, order_id: UUID
) -> Response:
    async with form.collect_errors(context.session):
        reason = form.parse(OrderClosure).reason
        await workspace_service.close_order_remainder(
            context.session, actor=context.actor, order_id=order_id, reason=reason
        )
        return redirect_to(f"/orders/{order_id}", Notice.REMAINDER_CLOSED)
    return await render_order(context, order_id, form)
