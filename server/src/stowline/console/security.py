"""The console's cookie, CSRF token and response headers."""

import hmac

from fastapi import Request, Response

from stowline.auth.digests import calculate_digest
from stowline.errors import ForbiddenError
from stowline.settings import Settings

CONSOLE_PATH = "/console"
# Holds the session token. Before sign-in it holds a random value, for the CSRF token to depend on.
COOKIE_NAME = "stowline_console"

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; script-src 'self'; style-src 'self'; "
    "img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "same-origin",
    "Cache-Control": "private, no-cache",
}


def get_cookie(request: Request) -> str:
    return request.cookies.get(COOKIE_NAME, "")


def set_cookie(response: Response, value: str, *, settings: Settings) -> None:
    response.set_cookie(
        COOKIE_NAME,
        value,
        path=CONSOLE_PATH,
        httponly=True,
        samesite="lax",
        secure=settings.public_url.startswith("https://"),
    )


def create_csrf_token(cookie: str, *, settings: Settings) -> str:
    return calculate_digest(f"csrf:{cookie}", settings=settings)


def verify_csrf_token(token: str, *, cookie: str, settings: Settings) -> None:
    expected_token = create_csrf_token(cookie, settings=settings)
    if not cookie or not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise ForbiddenError("invalid_csrf_token", "csrf_token does not match the cookie")
