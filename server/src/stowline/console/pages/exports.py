from datetime import date
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import BaseModel

from stowline.console.context import AdministratorContext
from stowline.console.forms import Form, PostedForm
from stowline.database import get_session_factory
from stowline.exports.service import ExportKind, create_export_response
from stowline.sites.scope import get_filtered_site_ids

router = APIRouter(prefix="/exports")


class ExportFields(BaseModel):
    kind: ExportKind
    site_id: UUID | None = None
    first_day: date | None = None
    last_day: date | None = None


@router.get("")
async def show_exports(context: AdministratorContext) -> Response:
    form = Form.from_values([("kind", ExportKind.ORDERS)])
    return await context.render("exports.html", form=form, sites=await context.get_sites())


@router.post("")
async def download_export(context: AdministratorContext, form: PostedForm) -> Response:
    async with form.collect_errors(context.session):
        fields = form.parse(ExportFields)
        if (fields.last_day or date.max) < (fields.first_day or date.min):
            form.errors["last_day"] = "Enter a day that is not before the first day."
        else:
            return create_export_response(
                get_session_factory(context.request),
                kind=fields.kind,
                site_ids=await get_filtered_site_ids(
                    context.actor, context.session, fields.site_id
                ),
                first_day=fields.first_day,
                last_day=fields.last_day,
            )
    return await context.render("exports.html", form=form, sites=await context.get_sites())
