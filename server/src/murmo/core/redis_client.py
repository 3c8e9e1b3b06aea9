"""The connection to Redis, which holds nothing that must survive its restart."""

from redis.asyncio import BlockingConnectionPool, Redis

MAX_CONNECTION_COUNT = 20
TIMEOUT_SECONDS = 2


def create_redis_client(redis_url: str) -> Redis:
    pool = BlockingConnectionPool.from_url(
        redis_url,
        max_connections=MAX_CONNECTION_COUNT,
        timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_keepalive=True,
    )
    return Redis.from_pool(pool)
