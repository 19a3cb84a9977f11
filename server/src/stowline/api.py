"""The JSON API's routes, without the resources that they need at run time."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.types import Lifespan

from stowline.error_handlers import register_error_handlers
from stowline.errors import ErrorResponse
from stowline.routers import API_ROUTERS


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Stowline",
        version=version("stowline"),
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The documentation pages would load scripts from other hosts.
        docs_url=None,
        redoc_url=None,
        openapi_url=None,
    )
    register_error_handlers(app)
    for router in API_ROUTERS:
        app.include_router(router)
    return app
