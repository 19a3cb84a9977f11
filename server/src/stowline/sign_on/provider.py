"""The OpenID Connect provider's side of social sign-on."""

import logging

import httpx2
from authlib.integrations.starlette_client import OAuth, OAuthError, StarletteOAuth2App
from fastapi import Request
from fastapi.responses import RedirectResponse
from joserfc.errors import JoseError

from stowline.settings import Settings

logger = logging.getLogger(__name__)

PROVIDER_TIMEOUT_SECONDS = 10
PROVIDER_ERRORS = (OAuthError, JoseError, httpx2.HTTPError)


class SignOnError(Exception):
    """`code` is passed to the app as the `error` parameter of its link."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


def create_provider_client(settings: Settings) -> StarletteOAuth2App | None:
    if settings.oidc_issuer is None:
        return None
    secret = settings.oidc_client_secret
    return OAuth().register(
        name="provider",
        client_id=settings.oidc_client_id,
        client_secret=secret.get_secret_value() if secret else None,
        server_metadata_url=f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid email",
            "code_challenge_method": "S256",
            "timeout": PROVIDER_TIMEOUT_SECONDS,
            # Authlib makes an HTTP client for each call, which would load the certificates again.
            "verify": httpx2.create_ssl_context(),
        },
    )


async def redirect_to_provider(
    client: StarletteOAuth2App, *, request: Request, callback_url: str
) -> RedirectResponse:
    try:
        # Devices are shared, so the provider must not reuse the previous worker's browser session.
        response: RedirectResponse = await client.authorize_redirect(
            request, callback_url, prompt="login"
        )
    except PROVIDER_ERRORS as error:
        logger.warning("The sign-on provider is unavailable: %r", error)
        raise SignOnError("sign_on_failed") from error
    return response


async def fetch_verified_email(client: StarletteOAuth2App, *, request: Request) -> str:
    """Complete the provider's callback `request`."""
    if request.query_params.get("error") == "access_denied":
        raise SignOnError("cancelled")
    try:
        token = await client.authorize_access_token(request)
        claims = token.get("userinfo", {})
        # A provider may leave the email out of the ID token (OpenID Connect Core, section 5.4).
        if "email" not in claims:
            claims = await client.userinfo(token=token)
    except PROVIDER_ERRORS as error:
        logger.warning("Sign-on failed: %r", error)
        raise SignOnError("sign_on_failed") from error

    if claims.get("email_verified") is not True or not claims.get("email"):
        raise SignOnError("email_not_verified")
    return str(claims["email"]).lower()
