"""Runs the real sender against a gateway on loopback."""

from uuid import uuid4

import httpx
import pytest
from starlette.requests import Request
from starlette.responses import JSONResponse, PlainTextResponse, Response

from dev.embedded_server import serve_on_free_port
from murmo.core.push import EditionPushData, PushDelivery, PushNotification
from murmo.notifications.gateway import PushSettings, create_push_sender

NOTIFICATION = PushNotification(
    collapse_id=uuid4(),
    recipient_id=uuid4(),
    title="エディション",
    body="Look back",
    data=EditionPushData(edition_id=uuid4()),
)


class Gateway:
    def __init__(self):
        self.requests = []
        self.response = Response(status_code=204)

    async def __call__(self, scope, receive, send):
        if scope["type"] == "http":
            request = Request(scope, receive)
            self.requests.append((request.headers.get("Authorization"), await request.json()))
            await self.response(scope, receive, send)


@pytest.fixture
def gateway():
    return Gateway()


@pytest.fixture
async def sender(gateway, monkeypatch):
    async with serve_on_free_port(gateway) as url:
        monkeypatch.setenv("MURMO_PUSH_GATEWAY_URL", f"{url}/push")
        monkeypatch.setenv("MURMO_PUSH_GATEWAY_SECRET", "secret")
        sender = create_push_sender(PushSettings())
        yield sender
        await sender.close()


def create_deliveries(count):
    return [PushDelivery(token=f"t{index}", notification=NOTIFICATION) for index in range(count)]


def test_without_an_address_there_is_no_sender():
    assert create_push_sender(PushSettings()) is None


async def test_deliveries_are_posted_as_json_with_the_secret(gateway, sender):
    await sender.send(create_deliveries(1))

    delivery = {"token": "t0", "notification": NOTIFICATION.model_dump(mode="json")}
    assert gateway.requests == [("Bearer secret", {"deliveries": [delivery]})]


async def test_a_request_holds_at_most_100_deliveries(gateway, sender):
    await sender.send(create_deliveries(250))

    assert [len(body["deliveries"]) for _, body in gateway.requests] == [100, 100, 50]


async def test_invalid_tokens_are_returned(gateway, sender):
    gateway.response = JSONResponse({"invalidTokens": ["t1"]})

    assert await sender.send(create_deliveries(2)) == ["t1"]


@pytest.mark.parametrize("response", [PlainTextResponse("OK"), JSONResponse([1]), JSONResponse({})])
async def test_a_success_with_any_other_body_is_accepted(gateway, sender, response):
    gateway.response = response

    assert await sender.send(create_deliveries(1)) == []


async def test_an_error_status_raises(gateway, sender):
    gateway.response = Response(status_code=503)

    with pytest.raises(httpx.HTTPStatusError):
        await sender.send(create_deliveries(1))
