"""Logs and measures each HTTP request by its route, since its URL may hold a search query."""

import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from murmo.core.metrics import HTTP_REQUEST_SECONDS

logger = structlog.get_logger()

PROBE_ROUTES = ("GET /health", "GET /ready")


def get_route_name(scope: Scope) -> str:
    route = scope.get("route")
    if route is None or scope["method"] not in route.methods:
        return "unknown"
    return f"{scope['method']} {route.path}"


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        status_code = 500
        start_time = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            seconds = time.perf_counter() - start_time
            route = get_route_name(scope)
            HTTP_REQUEST_SECONDS.labels(route, status_code).observe(seconds)
            if route not in PROBE_ROUTES:
                logger.info("request", route=route, status=status_code, seconds=round(seconds, 4))
