"""Routes for load balancers and process supervisors."""

import asyncio
from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import text

from murmo.core.context import Context
from murmo.core.dependencies import CurrentContext
from murmo.core.schemas import ResponseModel

router = APIRouter(tags=["operations"])

DATABASE_TIMEOUT_SECONDS = 5


class ReadinessResponse(ResponseModel):
    redis: Literal["ok", "unreachable", "unused"]


@router.get("/health")
async def check_health() -> dict[str, str]:
    """The process is serving requests."""
    return {"status": "ok"}


async def check_redis(context: Context) -> Literal["ok", "unreachable", "unused"]:
    if context.redis is None:
        return "unused"
    try:
        await context.redis.ping()
    except (RedisError, OSError):
        return "unreachable"
    return "ok"


@router.get("/ready")
async def check_readiness(context: CurrentContext) -> ReadinessResponse:
    """503 while PostgreSQL is unreachable. Without Redis, messages are still stored and served."""
    async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS), context.engine.begin() as connection:
        await connection.execute(text("SELECT 1"))
    return ReadinessResponse(redis=await check_redis(context))
