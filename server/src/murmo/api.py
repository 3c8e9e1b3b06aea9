"""The HTTP API, and its OpenAPI document, which also describes the socket events."""

from collections.abc import Mapping
from importlib.metadata import version
from typing import Any

from fastapi import Depends, FastAPI
from pydantic import BaseModel, create_model
from pydantic.json_schema import models_json_schema
from starlette.types import ASGIApp

from murmo import features, health
from murmo.core.bodies import MAX_JSON_BODY_BYTES
from murmo.core.dependencies import limit_address_rate
from murmo.core.error_handling import BodyLimitErrorMiddleware, add_error_handlers
from murmo.core.errors import ErrorResponse
from murmo.core.push import PushNotification
from murmo.core.request_log import RequestLogMiddleware
from murmo.messages.schemas import SendVoiceRequest

SCHEMA_REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def create_event_map(name: str, types_by_event: Mapping[str, Any]) -> type[BaseModel]:
    fields: dict[str, Any] = {event: (type_, ...) for event, type_ in types_by_event.items()}
    return create_model(name, **fields)


def create_extra_schemas() -> dict[str, Any]:
    """Describe the socket events, and the one request body that no route signature names."""
    handlers = features.SOCKET_HANDLERS
    requests = {handler.name: handler.request_type for handler in handlers}
    acknowledgements = {handler.name: handler.response_type for handler in handlers}
    payloads = {event.name: event.payload_type for event in features.SERVER_EVENTS}
    _, document = models_json_schema(
        [
            (SendVoiceRequest, "validation"),
            (PushNotification, "serialization"),
            (create_event_map("ClientEvents", requests), "validation"),
            (create_event_map("ClientAcknowledgements", acknowledgements), "serialization"),
            (create_event_map("ServerEvents", payloads), "serialization"),
        ],
        ref_template=SCHEMA_REFERENCE_TEMPLATE,
    )
    return dict(document["$defs"])


class Api(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # FastAPI puts its body limit outside the middleware that `add_middleware` adds.
        return RequestLogMiddleware(BodyLimitErrorMiddleware(super().build_middleware_stack()))

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        schemas = create_extra_schemas() | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document


def create_api(**options: Any) -> FastAPI:
    api = Api(
        title="Murmo",
        version=version("murmo"),
        max_body_size=MAX_JSON_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "An error"}},
        generate_unique_id_function=lambda route: route.name,
        docs=None,
        **options,
    )
    add_error_handlers(api)
    api.include_router(health.router)
    for router in features.ROUTERS:
        api.include_router(router, dependencies=[Depends(limit_address_rate)])
    return api
