import re
import secrets

from fastapi import APIRouter, Request, Response

from stowline.auth import codes
from stowline.auth.dependencies import require_role
from stowline.auth.rate_limit import limit_sign_in_rate
from stowline.auth.schemas import CodeRequest, CodeVerification
from stowline.auth.sessions import authenticate_token, create_session_token, revoke_session
from stowline.console.context import CONSOLE_ROLES, StaffContext
from stowline.console.forms import Form, PostedForm
from stowline.console.rendering import redirect_to, render_page
from stowline.console.security import create_csrf_token, get_cookie, set_cookie
from stowline.console.wording import Notice
from stowline.database import DatabaseSession, get_session_factory
from stowline.settings import AppSettings, Settings
from stowline.users.models import Role

# Only such a path is followed after sign-in, so a link cannot lead out of the console.
PAGE_PATH = re.compile(r"(/[a-z0-9-]+)+")

router = APIRouter()


def render_sign_in(
    request: Request, template_name: str, form: Form, settings: Settings
) -> Response:
    cookie = get_cookie(request) or secrets.token_urlsafe()
    csrf_token = create_csrf_token(cookie, settings=settings)
    response = render_page(request, template_name, form=form, csrf_token=csrf_token)
    if not get_cookie(request):
        set_cookie(response, cookie, settings=settings)
    return response


@router.get("/")
async def show_start_page(context: StaffContext) -> Response:
    return redirect_to("/orders" if context.actor.role == Role.ADMIN else "/tickets")


@router.get("/sign-in")
async def show_sign_in(request: Request, settings: AppSettings) -> Response:
    form = Form.from_values([("next", request.query_params.get("next"))])
    return render_sign_in(request, "sign_in/email.html", form, settings)


@router.post("/sign-in")
async def send_code(
    request: Request, form: PostedForm, session: DatabaseSession, settings: AppSettings
) -> Response:
    async with form.collect_errors(session):
        await limit_sign_in_rate(request, settings)
        fields = form.parse(CodeRequest, messages={"email": "Enter your work email address."})
        await codes.send_sign_in_code(
            get_session_factory(request), email=fields.email, settings=settings
        )
    # A resend comes from the code page. An error beside the code means that one was just sent.
    has_code = not form.errors or "code" in form.errors or "code" in form.data
    template_name = "sign_in/code.html" if has_code else "sign_in/email.html"
    return render_sign_in(request, template_name, form, settings)


@router.post("/sign-in/code")
async def verify_code(
    request: Request, form: PostedForm, session: DatabaseSession, settings: AppSettings
) -> Response:
    async with form.collect_errors(session):
        await limit_sign_in_rate(request, settings)
        fields = form.parse(CodeVerification, messages={"code": "Enter the six digits."})
        user = await codes.consume_sign_in_code(
            session, email=fields.email, code=fields.code, settings=settings
        )
        token = await create_session_token(session, user_id=user.id, settings=settings)
        require_role(
            await authenticate_token(session, token=token, settings=settings), *CONSOLE_ROLES
        )
        next_path = form.get_text("next")
        response = redirect_to(next_path if PAGE_PATH.fullmatch(next_path) else "/")
        set_cookie(response, token, settings=settings)
        return response
    return render_sign_in(request, "sign_in/code.html", form, settings)


@router.post("/sign-out")
async def sign_out(context: StaffContext, _form: PostedForm) -> Response:
    token = get_cookie(context.request)
    await revoke_session(context.session, token=token, settings=context.settings)
    response = redirect_to("/sign-in", Notice.SIGNED_OUT)
    set_cookie(response, secrets.token_urlsafe(), settings=context.settings)
    return response
