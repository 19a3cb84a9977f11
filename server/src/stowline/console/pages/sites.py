from uuid import UUID

from fastapi import APIRouter, Response

from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.console.rendering import redirect_to
from stowline.console.wording import Notice
from stowline.sites import administration
from stowline.sites.administration import BlanketPoBalance, SiteDetails, SiteFields
from stowline.sites.service import get_organization_site

HISTORY_ENTRY_COUNT = 15

router = APIRouter(prefix="/sites")


@router.get("")
async def list_sites(context: AdministratorContext) -> Response:
    return await context.render("sites/list.html", sites=await context.get_sites())


@router.get("/new")
async def show_new_site(context: AdministratorContext) -> Response:
    return await context.render("sites/form.html", site=None)


@router.post("/new")
async def create_site(context: AdministratorContext, form: PostedForm) -> Response:
    async with form.collect_errors(context.session):
        await administration.create_site(
            context.session,
            organization_id=context.actor.organization_id,
            fields=form.parse(SiteFields),
            user_id=context.actor.id,
        )
        return redirect_to("/sites", Notice.SITE_SAVED)
    return await context.render("sites/form.html", form=form, site=None)


async def render_site(context: Context, site_id: UUID, form: Form | None = None) -> Response:
    site = await get_organization_site(context.session, actor=context.actor, site_id=site_id)
    history = await administration.list_balance_history(
        context.session, site=site, limit=HISTORY_ENTRY_COUNT
    )
    return await context.render("sites/form.html", form=form, site=site, history=history)


@router.get("/{site_id}")
async def show_site(context: AdministratorContext, site_id: UUID) -> Response:
    return await render_site(context, site_id)


@router.post("/{site_id}")
async def update_site(context: AdministratorContext, form: PostedForm, site_id: UUID) -> Response:
    site = await get_organization_site(context.session, actor=context.actor, site_id=site_id)
    async with form.collect_errors(context.session):
        details = form.parse(SiteDetails)
        await administration.update_site_details(context.session, site=site, details=details)
        return redirect_to("/sites", Notice.SITE_SAVED)
    return await render_site(context, site_id, form)


@router.post("/{site_id}/balance")
async def set_balance(context: AdministratorContext, form: PostedForm, site_id: UUID) -> Response:
    site = await get_organization_site(context.session, actor=context.actor, site_id=site_id)
    async with form.collect_errors(context.session):
        balance = form.parse(BlanketPoBalance).blanket_po_remaining
        await administration.set_balance(
            context.session, site=site, balance=balance, user_id=context.actor.id
        )
        return redirect_to(f"/sites/{site_id}", Notice.BALANCE_SET)
    return await render_site(context, site_id, form)
