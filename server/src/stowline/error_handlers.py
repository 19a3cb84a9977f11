"""Gives every failure the body `{code, message, details}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from stowline.database import DATABASE_OUTAGE_ERRORS
from stowline.errors import ApiError, ErrorResponse

logger = logging.getLogger(__name__)

MAXIMUM_REPORTED_FIELD_COUNT = 20
HTTP_ERROR_CODES = {404: "route_not_found", 405: "method_not_allowed", 413: "body_too_large"}


def create_error_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(mode="json"), status_code=status_code)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return create_error_response(error.status_code, body)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    fields = [
        {"path": ".".join(str(part) for part in problem["loc"]), "message": problem["msg"]}
        for problem in error.errors()[:MAXIMUM_REPORTED_FIELD_COUNT]
    ]
    message = "; ".join(f"{field['path']}: {field['message']}" for field in fields)
    body = ErrorResponse(code="invalid_request", message=message, details={"fields": fields})
    return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
    body = ErrorResponse(code=code, message=error.detail, details={})
    return create_error_response(error.status_code, body)


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("The database is unavailable: %s", error)
    body = ErrorResponse(
        code="database_unavailable", message="The database is unavailable", details={}
    )
    return create_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(code="internal_error", message="Internal server error", details={})
    return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
