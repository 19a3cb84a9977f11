from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from authlib.integrations.starlette_client import StarletteOAuth2App
from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import RedirectResponse

from stowline.auth.rate_limit import limit_sign_in_rate
from stowline.auth.schemas import SignInResult
from stowline.auth.service import sign_in_user
from stowline.database import DatabaseSession
from stowline.errors import ApiError
from stowline.settings import AppSettings
from stowline.sign_on import provider, service
from stowline.sign_on.provider import SignOnError
from stowline.sign_on.schemas import SignOnExchange, SignOnRequest

SIGN_ON_PATH = "/auth/sign-on"
APP_REQUEST_KEY = "app_request"

router = APIRouter(prefix=SIGN_ON_PATH, tags=["auth"], dependencies=[Depends(limit_sign_in_rate)])


async def get_provider_client(request: Request) -> StarletteOAuth2App:
    if request.app.state.sign_on_client is None:
        raise ApiError("sign_on_unavailable", "OIDC_ISSUER is not set")
    return request.app.state.sign_on_client


ProviderClient = Annotated[StarletteOAuth2App, Depends(get_provider_client)]


def redirect_to_app(app_request: SignOnRequest, **parameters: str) -> RedirectResponse:
    query = urlencode({"state": app_request.state, **parameters})
    return RedirectResponse(f"{app_request.redirect_url}?{query}", HTTPStatus.FOUND)


@router.get("/start", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
async def start_sign_on(
    app_request: Annotated[SignOnRequest, Query()],
    request: Request,
    client: ProviderClient,
    settings: AppSettings,
) -> RedirectResponse:
    """Open this in the system browser. It ends at `redirectUrl` with `code` or `error`."""
    if app_request.redirect_url not in settings.oidc_app_redirect_urls:
        raise ApiError("invalid_redirect_url", "redirectUrl is not in OIDC_APP_REDIRECT_URLS")
    request.session[APP_REQUEST_KEY] = app_request.model_dump()
    callback_url = f"{settings.public_url}{SIGN_ON_PATH}/callback"
    try:
        return await provider.redirect_to_provider(
            client, request=request, callback_url=callback_url
        )
    except SignOnError as error:
        return redirect_to_app(app_request, error=error.code)


@router.get("/callback", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
async def complete_sign_on(
    request: Request, client: ProviderClient, session: DatabaseSession, settings: AppSettings
) -> RedirectResponse:
    """The redirect address to register with the provider."""
    if APP_REQUEST_KEY not in request.session:
        raise ApiError("sign_on_expired", "This browser has no sign-on in progress")
    app_request = SignOnRequest.model_validate(request.session.pop(APP_REQUEST_KEY))
    try:
        email = await provider.fetch_verified_email(client, request=request)
        code = await service.create_sign_on_code(
            session, email=email, code_challenge=app_request.code_challenge, settings=settings
        )
    except SignOnError as error:
        return redirect_to_app(app_request, error=error.code)
    return redirect_to_app(app_request, code=code)


@router.post("/exchange")
async def exchange_sign_on_code(
    body: SignOnExchange, session: DatabaseSession, settings: AppSettings
) -> SignInResult:
    user_id = await service.consume_sign_on_code(
        session, code=body.code, code_verifier=body.code_verifier, settings=settings
    )
    return await sign_in_user(session, user_id=user_id, settings=settings)
