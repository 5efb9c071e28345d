"""What a request or a task works with: process-wide resources and one transaction."""

import asyncio
import math
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial
from typing import Annotated

import structlog
from celery import Celery, Task
from fastapi import Depends
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.requests import HTTPConnection

from twodown.billing.verification import PurchaseVerifiers
from twodown.database import create_engine
from twodown.mail import MailSender, send_smtp_mail
from twodown.rate_limits import RateLimiter
from twodown.realtime.hub import Hub
from twodown.redis_link import RedisLink
from twodown.schemas import Event
from twodown.settings import Settings

logger = structlog.get_logger()


@dataclass(frozen=True)
class Integrations:
    """Outside services. Each entry point hands in the real ones or their stand-ins."""

    purchase_verifiers: PurchaseVerifiers
    send_mail: MailSender = send_smtp_mail


class Resources:
    """The connections that one event loop shares. They open on first use."""

    def __init__(self, settings: Settings, integrations: Integrations, celery: Celery) -> None:
        self.settings = settings
        self.integrations = integrations
        self.celery = celery
        self.engine = create_engine(settings.database_url, settings.database_pool_size)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.redis = RedisLink(settings.redis_url, settings.redis_prefix)
        self.rate_limiter = RateLimiter(self.redis)
        self.refetch_semaphore = asyncio.Semaphore(math.ceil(settings.database_pool_size / 2))
        self.hub = Hub(settings, self.redis, self.engine)

    async def close(self) -> None:
        await self.redis.client.aclose()
        await self.engine.dispose()

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator["Context"]:
        """Yield a context, and roll back whatever it has not committed."""
        context = Context(self)
        try:
            yield context
        finally:
            if context.session.in_transaction():
                await asyncio.shield(context.session.close())


class Context:
    """A database session, with the side effects that must wait for its commit."""

    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        self.settings = resources.settings
        self.integrations = resources.integrations
        self.rate_limiter = resources.rate_limiter
        self.hub = resources.hub
        self.session = resources.create_session()
        self._callbacks: list[Callable[[], Awaitable[object]]] = []

    def run_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        self._callbacks.append(callback)

    def publish(self, code: str, event: Event) -> None:
        """After the commit, send `event` to the sockets of the round or duel with `code`."""
        self.run_after_commit(partial(self.hub.publish, code, event))

    def enqueue(self, task_name: str, *arguments: str | int) -> None:
        """After the commit, queue a Celery task. It is lost if Redis is unavailable."""
        send_task = partial(self.resources.celery.send_task, task_name, arguments)
        self.run_after_commit(partial(asyncio.to_thread, send_task))

    async def commit(self) -> None:
        """Commit, then run the side effects. Their failure does not fail the saved write."""
        await self.session.commit()
        callbacks, self._callbacks = self._callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                logger.exception("after_commit_failed")


async def provide_context(connection: HTTPConnection) -> AsyncIterator[Context]:
    resources: Resources = connection.app.state.resources
    async with resources.open_context() as context:
        yield context


# The function scope returns the connection to the pool before a slow response is sent.
CurrentContext = Annotated[Context, Depends(provide_context, scope="function")]


async def limit_refetch_concurrency(connection: HTTPConnection) -> AsyncIterator[None]:
    """Leave half of the pool to writes while thousands of viewers refetch at once."""
    resources: Resources = connection.app.state.resources
    async with resources.refetch_semaphore:
        yield


LimitedConcurrency = Depends(limit_refetch_concurrency, scope="function")


@asynccontextmanager
async def open_standalone_context(
    settings: Settings, integrations: Integrations, celery: Celery
) -> AsyncIterator[Context]:
    """Yield a context on connections of its own, which close on exit."""
    resources = Resources(settings, integrations, celery)
    try:
        async with resources.open_context() as context:
            yield context
    finally:
        await resources.close()


def run_in_context(
    task: "Task[..., None]", handler: Callable[[Context], Awaitable[object]]
) -> None:
    """Run the async `handler` of a bound Celery task on an event loop of its own."""

    async def run_handler() -> None:
        configuration = task.app.conf
        async with open_standalone_context(
            configuration["twodown_settings"], configuration["twodown_integrations"], task.app
        ) as context:
            await handler(context)

    asyncio.run(run_handler())
