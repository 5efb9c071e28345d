from fastapi import APIRouter
from sqlalchemy import select

from twodown.context import CurrentContext
from twodown.schemas import Schema

router = APIRouter(tags=["health"])


class Readiness(Schema):
    is_redis_available: bool


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeed while the process answers requests."""


@router.get("/ready")
async def check_readiness(context: CurrentContext) -> Readiness:
    """Answer 503 without PostgreSQL. Without Redis scores still save, so the process is ready."""
    await context.session.execute(select(1))
    redis = context.resources.redis
    return Readiness(is_redis_available=bool(await redis.try_call(redis.client.ping)))
