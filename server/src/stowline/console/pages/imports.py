"""An upload is always previewed first. The preview's form then imports the same stored file."""

import asyncio
from uuid import UUID, uuid4

import aiofiles.os
from fastapi import APIRouter, Response
from fastapi.responses import FileResponse
from pydantic import BaseModel

from stowline.console.context import AdministratorContext, Context
from stowline.console.forms import Form, PostedForm
from stowline.errors import NotFoundError
from stowline.imports.errors import UnreadableFileError
from stowline.imports.kinds.registry import IMPORTERS, ImportKind
from stowline.imports.numbers import DecimalSeparator
from stowline.imports.process import import_in_child_process
from stowline.imports.service import ImportRequest
from stowline.imports.templates import create_template
from stowline.imports.uploads import Upload
from stowline.schemas import ShortText
from stowline.spreadsheet_output import BYTE_ORDER_MARK

router = APIRouter(prefix="/imports")


class ImportOptions(BaseModel):
    decimal_separator: DecimalSeparator | None = None


class SiteImportOptions(ImportOptions):
    site_code: ShortText
    should_remove_missing: bool = False


def get_upload(context: Context, upload_id: UUID) -> Upload:
    return Upload(context.settings.media_directory, context.actor.organization_id, upload_id)


def parse_options(form: Form, kind: ImportKind) -> ImportOptions:
    model = SiteImportOptions if IMPORTERS[kind].needs_site else ImportOptions
    return form.parse(model, messages={"site_code": "Choose a site."})


async def render_upload_form(
    context: Context, kind: ImportKind, form: Form | None = None
) -> Response:
    return await context.render(
        "imports/upload.html",
        form=form,
        kind=kind,
        kinds=list(ImportKind),
        importer=IMPORTERS[kind],
        sites=await context.get_sites(),
    )


async def run_import(
    context: Context,
    form: Form,
    *,
    kind: ImportKind,
    upload: Upload,
    file_name: str,
    is_dry_run: bool,
) -> Response:
    options = parse_options(form, kind)
    request = ImportRequest(
        kind=kind,
        path=upload.path,
        organization_id=context.actor.organization_id,
        user_id=context.actor.id,
        is_dry_run=is_dry_run,
        **options.model_dump(),
    )
    try:
        outcome = await import_in_child_process(
            request, settings=context.settings, problems_path=upload.problems_path
        )
    except UnreadableFileError as error:
        await asyncio.to_thread(upload.delete)
        form.errors["file"] = error.message
        return await render_upload_form(context, kind, form)
    if outcome.report.is_applied:
        await asyncio.to_thread(upload.delete)
    return await context.render(
        "imports/report.html",
        form=form,
        kind=kind,
        upload=upload,
        file_name=file_name,
        outcome=outcome,
    )


@router.get("")
async def show_imports(context: AdministratorContext, kind: ImportKind | None = None) -> Response:
    default_kind = ImportKind.PRODUCTS if await context.get_sites() else ImportKind.SITES
    return await render_upload_form(context, kind or default_kind)


@router.get("/{kind}/template")
async def download_template(_context: AdministratorContext, kind: ImportKind) -> Response:
    return Response(
        BYTE_ORDER_MARK + create_template(kind),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{kind}.csv"'},
    )


@router.post("/{kind}")
async def preview_import(
    context: AdministratorContext, form: PostedForm, kind: ImportKind
) -> Response:
    async with form.collect_errors(context.session):
        files = form.get_files("file")
        if not files:
            form.errors["file"] = "Choose a CSV or Excel file."
        parse_options(form, kind)
        upload = get_upload(context, uuid4())
        await asyncio.to_thread(upload.write, files[0].file)
        file_name = files[0].filename or ""
        return await run_import(
            context, form, kind=kind, upload=upload, file_name=file_name, is_dry_run=True
        )
    return await render_upload_form(context, kind, form)


@router.post("/{kind}/{upload_id}")
async def confirm_import(
    context: AdministratorContext, form: PostedForm, kind: ImportKind, upload_id: UUID
) -> Response:
    upload = get_upload(context, upload_id)
    async with form.collect_errors(context.session):
        if not await aiofiles.os.path.isfile(upload.path):
            form.errors["file"] = "That file was already imported or has expired. Choose it again."
        file_name = form.get_text("file_name")
        return await run_import(
            context, form, kind=kind, upload=upload, file_name=file_name, is_dry_run=False
        )
    return await render_upload_form(context, kind, form)


@router.get("/{upload_id}/problems")
async def download_problems(context: AdministratorContext, upload_id: UUID) -> Response:
    path = get_upload(context, upload_id).problems_path
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("upload", upload_id)
    return FileResponse(path, media_type="text/csv", filename="wrong-rows.csv")
