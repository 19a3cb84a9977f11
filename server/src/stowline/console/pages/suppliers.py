from uuid import UUID

from fastapi import APIRouter, Response

from stowline.catalog import suppliers
from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.console.rendering import redirect_to
from stowline.console.wording import Notice
from stowline.numbered_pages import PageNumber, read_numbered_page
from stowline.schemas import SearchText

router = APIRouter(prefix="/suppliers")


@router.get("")
async def list_suppliers(
    context: AdministratorContext, page_number: PageNumber = 1, search: SearchText = ""
) -> Response:
    statement = suppliers.select_suppliers(context.actor, search=search)
    page = await read_numbered_page(context.session, statement, page_number=page_number)
    return await context.render("suppliers/list.html", suppliers=page, search=search)


async def render_supplier(
    context: Context, supplier_id: UUID, form: Form | None = None
) -> Response:
    supplier = await suppliers.get_supplier(
        context.session, actor=context.actor, supplier_id=supplier_id
    )
    return await context.render("suppliers/form.html", form=form, supplier=supplier)


@router.get("/{supplier_id}")
async def show_supplier(context: AdministratorContext, supplier_id: UUID) -> Response:
    return await render_supplier(context, supplier_id)


@router.post("/{supplier_id}")
async def update_supplier(
    context: AdministratorContext, form: PostedForm, supplier_id: UUID
) -> Response:
    async with form.collect_errors(context.session):
        fields = form.parse(suppliers.SupplierFields)
        await suppliers.update_supplier(
            context.session, actor=context.actor, supplier_id=supplier_id, fields=fields
        )
        return redirect_to("/suppliers", Notice.SUPPLIER_SAVED)
    return await render_supplier(context, supplier_id, form)
