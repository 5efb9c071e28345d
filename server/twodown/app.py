from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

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
from twodown.openapi import get_operation_id
from twodown.rounds.router import router as rounds_router
from twodown.settings import Settings
from twodown.task_queue import create_celery
from twodown.watch.router import router as watch_router

MAX_JSON_BODY_BYTES = 256 * 1024


def create_router() -> APIRouter:
    router = APIRouter(
        responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
        generate_unique_id_function=get_operation_id,
        max_body_size=MAX_JSON_BODY_BYTES,
    )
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
        router.include_router(domain_router)
    return router


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    resources = Resources(settings, integrations, create_celery(settings))

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with resources.hub.run():
            yield
        await resources.close()

    app = FastAPI(lifespan=manage_lifespan, openapi_url=None)
    app.state.resources = resources
    app.include_router(create_router())
    app.add_middleware(RequestMiddleware)
    add_error_handlers(app)
    return app
