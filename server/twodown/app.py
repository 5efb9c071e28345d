from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from twodown.billing.router import router as billing_router
from twodown.chat.router import router as chat_router
from twodown.context import Integrations, Resources
from twodown.devices.router import router as devices_router
from twodown.duels.router import router as duels_router
from twodown.errors import ErrorResponse, add_error_handlers
from twodown.health.router import router as health_router
from twodown.legal.router import router as legal_router
from twodown.live.router import router as live_router
from twodown.middleware import RequestMiddleware
from twodown.moments.router import router as moments_router
from twodown.rounds.router import router as rounds_router
from twodown.settings import Settings
from twodown.task_queue import create_celery
from twodown.watch.router import router as watch_router

MAX_JSON_BODY_BYTES = 256 * 1024


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def include_domain_routers(router: APIRouter) -> None:
    """Add every route to `router`. A route's own max_body_size overrides the default."""
    for domain_router in (
        rounds_router,
        chat_router,
        devices_router,
        duels_router,
        moments_router,
        live_router,
        billing_router,
        legal_router,
        watch_router,
        health_router,
    ):
        router.include_router(
            domain_router,
            responses={
                "default": {"model": ErrorResponse, "description": "A refusal or a failure"}
            },
            generate_unique_id_function=get_operation_id,
            max_body_size=MAX_JSON_BODY_BYTES,
        )


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    async with resources.hub.run():
        yield
    await resources.close()


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = FastAPI(lifespan=manage_lifespan, openapi_url=None)
    app.state.resources = Resources(settings, integrations, create_celery(settings))
    include_domain_routers(app.router)
    app.add_middleware(RequestMiddleware)
    add_error_handlers(app)
    return app
