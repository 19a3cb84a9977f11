"""The workspace console. As an app of its own it has its own error pages and no OpenAPI entries."""

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from stowline.console.error_pages import register_error_pages
from stowline.console.pages import (
    api_keys,
    exports,
    imports,
    invoices,
    labels,
    media,
    new_invoice,
    orders,
    shipments,
    sign_in,
    sites,
    suppliers,
    tickets,
    users,
)
from stowline.console.security import CONSOLE_PATH, SECURITY_HEADERS
from stowline.default_headers import DefaultHeadersMiddleware

CONSOLE_ROUTERS = [
    sign_in.router,
    orders.router,
    shipments.router,
    # Before the routes that would take "new" for an invoice's identifier.
    new_invoice.router,
    invoices.router,
    tickets.router,
    media.router,
    users.router,
    sites.router,
    suppliers.router,
    imports.router,
    exports.router,
    labels.router,
    api_keys.router,
]


def mount_console(app: FastAPI) -> None:
    console = FastAPI(openapi_url=None)
    # The settings and the session factory.
    console.state = app.state
    console.add_middleware(DefaultHeadersMiddleware, headers=SECURITY_HEADERS)
    register_error_pages(console)
    console.mount("/static", StaticFiles(packages=[("stowline.console", "static")]))
    for router in CONSOLE_ROUTERS:
        console.include_router(router)
    app.mount(CONSOLE_PATH, console)
