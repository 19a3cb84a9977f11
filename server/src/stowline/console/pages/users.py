from uuid import UUID

from fastapi import APIRouter, Response

from stowline.auth.codes import list_locked_user_ids, reset_sign_in_failures
from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.console.rendering import redirect_to
from stowline.console.wording import Notice
from stowline.numbered_pages import PageNumber
from stowline.schemas import SearchText
from stowline.users import administration
from stowline.users.administration import UserFields, get_organization_user, get_site_ids_by_user
from stowline.users.models import Role

router = APIRouter(prefix="/users")


@router.get("")
async def list_users(
    context: AdministratorContext, page_number: PageNumber = 1, search: SearchText = ""
) -> Response:
    users = await administration.list_users(
        context.session, actor=context.actor, search=search, page_number=page_number
    )
    user_ids = [user.id for user in users.items]
    return await context.render(
        "users/list.html",
        users=users,
        search=search,
        sites=await context.get_sites(),
        site_ids_by_user=await get_site_ids_by_user(context.session, user_ids=user_ids),
        locked_user_ids=await list_locked_user_ids(context.session, user_ids=user_ids),
    )


async def render_user(context: Context, user_id: UUID | None, form: Form) -> Response:
    user, is_locked = None, False
    if user_id:
        user = await get_organization_user(context.session, actor=context.actor, user_id=user_id)
        is_locked = bool(await list_locked_user_ids(context.session, user_ids=[user_id]))
    sites = await context.get_sites()
    return await context.render(
        "users/form.html", form=form, user=user, is_locked=is_locked, sites=sites
    )


async def create_stored_form(context: Context, user_id: UUID) -> Form:
    user = await get_organization_user(context.session, actor=context.actor, user_id=user_id)
    site_ids = (await get_site_ids_by_user(context.session, user_ids=[user_id]))[user_id]
    return Form.from_values(
        [("email", user.email), ("display_name", user.display_name), ("role", user.role)]
        + [("site_ids", str(site_id)) for site_id in site_ids]
    )


async def save_user(context: Context, form: Form, user_id: UUID | None) -> Response:
    async with form.collect_errors(context.session):
        fields = form.parse(UserFields, site_ids=form.get_texts("site_ids"))
        await administration.save_user(
            context.session, actor=context.actor, user_id=user_id, fields=fields
        )
        return redirect_to("/users", Notice.USER_SAVED)
    return await render_user(context, user_id, form)


@router.get("/new")
async def show_new_user(context: AdministratorContext) -> Response:
    return await render_user(context, None, Form.from_values([("role", Role.MEMBER)]))


@router.post("/new")
async def create_user(context: AdministratorContext, form: PostedForm) -> Response:
    return await save_user(context, form, None)


@router.get("/{user_id}")
async def show_user(context: AdministratorContext, user_id: UUID) -> Response:
    return await render_user(context, user_id, await create_stored_form(context, user_id))


@router.post("/{user_id}")
async def update_user(context: AdministratorContext, form: PostedForm, user_id: UUID) -> Response:
    return await save_user(context, form, user_id)


@router.post("/{user_id}/deactivate")
async def deactivate_user(
    context: AdministratorContext, form: PostedForm, user_id: UUID
) -> Response:
    async with form.collect_errors(context.session):
        await administration.set_user_active(
            context.session, actor=context.actor, user_id=user_id, is_active=False
        )
        return redirect_to(f"/users/{user_id}", Notice.USER_DEACTIVATED)
    stored_form = await create_stored_form(context, user_id)
    return await render_user(context, user_id, Form(stored_form.data, form.errors))


@router.post("/{user_id}/activate")
async def activate_user(
    context: AdministratorContext, _form: PostedForm, user_id: UUID
) -> Response:
    await administration.set_user_active(
        context.session, actor=context.actor, user_id=user_id, is_active=True
    )
    return redirect_to(f"/users/{user_id}", Notice.USER_ACTIVATED)


@router.post("/{user_id}/unlock")
async def unlock_user(context: AdministratorContext, _form: PostedForm, user_id: UUID) -> Response:
    user = await get_organization_user(context.session, actor=context.actor, user_id=user_id)
    await reset_sign_in_failures(context.session, user_id=user.id)
    return redirect_to(f"/users/{user_id}", Notice.USER_UNLOCKED)
