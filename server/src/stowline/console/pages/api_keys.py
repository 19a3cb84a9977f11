from uuid import UUID

from fastapi import APIRouter, Response

from stowline.auth import api_keys
from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.console.rendering import redirect_to
from stowline.console.wording import Notice

router = APIRouter(prefix="/api-keys")


async def render_keys(
    context: Context, *, form: Form | None = None, new_key: str | None = None
) -> Response:
    keys = await api_keys.list_api_keys(context.session, actor=context.actor)
    return await context.render("api_keys.html", form=form, keys=keys, new_key=new_key)


@router.get("")
async def list_keys(context: AdministratorContext) -> Response:
    return await render_keys(context)


@router.post("")
async def create_key(context: AdministratorContext, form: PostedForm) -> Response:
    async with form.collect_errors(context.session):
        fields = form.parse(api_keys.ApiKeyFields)
        key = await api_keys.create_api_key(context.session, actor=context.actor, fields=fields)
        return await render_keys(context, new_key=key)
    return await render_keys(context, form=form)


@router.post("/{key_id}/revoke")
async def revoke_key(context: AdministratorContext, _form: PostedForm, key_id: UUID) -> Response:
    await api_keys.revoke_api_key(context.session, actor=context.actor, key_id=key_id)
    return redirect_to("/api-keys", Notice.KEY_REVOKED)
