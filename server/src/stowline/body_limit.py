"""Refuses an oversized request body before or while it is read.

Starlette's own middleware answers in plain text, which the app would take for a captive portal's
response and retry without limit.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stowline.media.schemas import MAXIMUM_IMAGE_COUNT

MEBIBYTE = 1024 * 1024
DEFAULT_BODY_LIMIT = MEBIBYTE
# For an image or an invoice PDF.
MAXIMUM_FILE_BYTE_COUNT = 10 * MEBIBYTE
MAXIMUM_IMPORT_BYTE_COUNT = 100 * MEBIBYTE

# By path prefix. Each is the route's file limit plus DEFAULT_BODY_LIMIT for the rest of the form.
UPLOAD_BODY_LIMITS: dict[str, int] = {
    "/console/imports": MAXIMUM_IMPORT_BYTE_COUNT + DEFAULT_BODY_LIMIT,
    "/console/invoices": MAXIMUM_FILE_BYTE_COUNT + DEFAULT_BODY_LIMIT,
    "/console/tickets": MAXIMUM_IMAGE_COUNT * MAXIMUM_FILE_BYTE_COUNT + DEFAULT_BODY_LIMIT,
    "/media": MAXIMUM_FILE_BYTE_COUNT + DEFAULT_BODY_LIMIT,
    "/workspace/invoices": MAXIMUM_FILE_BYTE_COUNT + DEFAULT_BODY_LIMIT,
    "/workspace/media": MAXIMUM_FILE_BYTE_COUNT + DEFAULT_BODY_LIMIT,
}


def get_body_limit(path: str) -> int:
    limits = (limit for prefix, limit in UPLOAD_BODY_LIMITS.items() if path.startswith(prefix))
    return next(limits, DEFAULT_BODY_LIMIT)


def check_body_size(byte_count: int, *, limit: int) -> None:
    if byte_count > limit:
        # FastAPI replaces any other exception that is raised while it reads a body.
        raise HTTPException(413, f"The request body exceeds the limit of {limit} bytes")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = get_body_limit(scope["path"])
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(int(Headers(scope=scope).get("content-length", 0)), limit=limit)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count, limit=limit)
            return message

        await self.app(scope, receive_within_limit, send)
