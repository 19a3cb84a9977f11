"""Shows every failure of the console as a page."""

import logging
from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from stowline.console.rendering import redirect_to, render_page
from stowline.console.security import CONSOLE_PATH
from stowline.console.wording import BAD_REQUEST_PAGE, ERROR_PAGES, EXPIRED_FORM_PAGE
from stowline.database import DATABASE_OUTAGE_ERRORS
from stowline.errors import ApiError, UnauthorizedError

logger = logging.getLogger(__name__)


def render_error(
    request: Request, status_code: int, text: tuple[str, str] | None = None
) -> Response:
    title, advice = text or ERROR_PAGES.get(status_code, BAD_REQUEST_PAGE)
    response = render_page(request, "error.html", title=title, advice=advice)
    response.status_code = status_code
    return response


async def handle_missing_session(request: Request, _error: UnauthorizedError) -> Response:
    path = request.url.path.removeprefix(CONSOLE_PATH)
    if request.method != "GET" or path == "/":
        return redirect_to("/sign-in")
    return redirect_to(f"/sign-in?{urlencode({'next': path})}")


async def handle_api_error(request: Request, error: ApiError) -> Response:
    text = EXPIRED_FORM_PAGE if error.code == "invalid_csrf_token" else None
    return render_error(request, error.status_code, text)


async def handle_validation_error(request: Request, _error: RequestValidationError) -> Response:
    return render_error(request, HTTPStatus.BAD_REQUEST)


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    return render_error(request, error.status_code)


async def handle_database_outage(request: Request, error: Exception) -> Response:
    logger.warning("The database is unavailable: %s", error)
    return render_error(request, HTTPStatus.SERVICE_UNAVAILABLE)


async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
    return render_error(request, HTTPStatus.INTERNAL_SERVER_ERROR)


def register_error_pages(app: FastAPI) -> None:
    app.exception_handler(UnauthorizedError)(handle_missing_session)
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
