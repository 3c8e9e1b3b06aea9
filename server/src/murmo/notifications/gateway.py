"""The `PushSender` that posts JSON to the operator's gateway."""

from collections.abc import Sequence
from contextlib import suppress

import httpx
from pydantic import Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from murmo.core.push import PushDelivery, PushSender
from murmo.core.schemas import ResponseModel
from murmo.core.settings import EnvironmentSettings

MAX_BATCH_SIZE = 100


class PushSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="MURMO_PUSH_")

    gateway_url: HttpUrl | None = None
    gateway_secret: SecretStr | None = None
    timeout_seconds: float = Field(default=10, gt=0)


class GatewayRequest(ResponseModel):
    deliveries: Sequence[PushDelivery]


class GatewayResponse(ResponseModel):
    invalid_tokens: tuple[str, ...] = ()


class GatewayPushSender:
    def __init__(self, settings: PushSettings) -> None:
        self._url = str(settings.gateway_url)
        self._client = httpx.AsyncClient(timeout=settings.timeout_seconds)
        if settings.gateway_secret is not None:
            secret = settings.gateway_secret.get_secret_value()
            self._client.headers["Authorization"] = f"Bearer {secret}"

    async def send(self, deliveries: Sequence[PushDelivery]) -> list[str]:
        invalid_tokens: list[str] = []
        for start in range(0, len(deliveries), MAX_BATCH_SIZE):
            request = GatewayRequest(deliveries=deliveries[start : start + MAX_BATCH_SIZE])
            response = await self._client.post(self._url, json=request.model_dump(mode="json"))
            response.raise_for_status()
            # The body is optional, and a retry because of it would repeat the notifications.
            with suppress(ValidationError):
                result = GatewayResponse.model_validate_json(response.content)
                invalid_tokens += result.invalid_tokens
        return invalid_tokens

    async def close(self) -> None:
        await self._client.aclose()


def create_push_sender(settings: PushSettings) -> PushSender | None:
    return None if settings.gateway_url is None else GatewayPushSender(settings)
