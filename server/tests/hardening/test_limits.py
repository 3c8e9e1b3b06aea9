import asyncio
import secrets
from uuid import uuid4

import aiohttp
import pytest
import socketio
from sqlalchemy import text

from murmo import sockets
from murmo.core.bodies import MAX_JSON_BODY_BYTES
from murmo.core.concurrency import ConcurrencyLimit
from murmo.core.dependencies import get_address_key
from murmo.core.errors import RateLimitedError, UnavailableError
from murmo.core.rate_limits import RateLimiter
from tests.support.clients import get_error
from tests.support.people import create_png, put_avatar
from tests.support.waiting import wait_until

RATE_LIMITED = (429, "rate_limited")


def create_single_use_rate():
    """Tests share one address, and each distinct rate has its own counters."""
    return f"1/{3600 + secrets.randbelow(10**6)} seconds"


@pytest.mark.parametrize(("method", "path"), [("POST", "/messages"), ("PUT", "/profile")])
async def test_json_beyond_the_limit_is_refused_without_a_content_length(ana, method, path):
    async def stream_body():
        yield b" " * (MAX_JSON_BODY_BYTES + 1)

    response = await ana.request(method, path, content=stream_body())

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("name", ["requests_per_account", "requests_per_address"])
async def test_requests_beyond_the_rate_say_when_to_retry(ana, limit_rate, name):
    limit_rate(name, create_single_use_rate())
    await ana.call("GET", "/profile")

    response = await ana.request("GET", "/profile")

    assert get_error(response) == RATE_LIMITED
    assert int(response.headers["Retry-After"]) == response.json()["retryAfterSeconds"] > 0


async def test_avatars_and_recordings_share_the_upload_rate(ana, direct_id, limit_rate):
    limit_rate("uploads_per_account", create_single_use_rate())
    await put_avatar(ana, create_png())

    assert get_error(await ana.post_voice(direct_id)) == RATE_LIMITED


@pytest.mark.parametrize("name", ["handshakes_per_account", "handshakes_per_address"])
async def test_a_handshake_beyond_the_rate_is_refused(ana, limit_rate, name):
    limit_rate(name, create_single_use_rate())
    await ana.connect()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await ana.connect()


@pytest.mark.parametrize("name", ["socket_events_per_account", "socket_events_per_address"])
async def test_an_event_beyond_the_rate_is_acknowledged_as_limited(ana, limit_rate, name):
    device = await ana.connect()
    limit_rate(name, create_single_use_rate())
    await device.flush()

    assert (await device.call("message:send", {}))["error"]["code"] == "rate_limited"


async def test_an_event_beyond_a_sockets_queue_is_refused_at_once(
    server, ana, direct_id, monkeypatch
):
    monkeypatch.setattr(sockets, "MAX_PENDING_EVENT_COUNT", 1)
    device = await ana.connect()
    request = {"conversationId": direct_id, "clientId": uuid4().hex, "text": "Hello"}

    async with server.context.engine.begin() as connection:
        await connection.execute(text("LOCK TABLE conversations IN EXCLUSIVE MODE"))
        await device.socket.emit("message:send", request)
        acknowledgement = await device.call("message:send", request)

    assert acknowledgement["error"]["code"] == "rate_limited"
    await device.wait_for_event("message:new", clientId=request["clientId"])


async def test_an_event_beyond_the_size_limit_closes_the_socket(ana):
    device = await ana.connect()

    await device.socket.emit("message:send", "a" * sockets.MAX_SOCKET_EVENT_BYTES)

    await wait_until(lambda: not device.socket.connected)


async def test_a_socket_that_never_signs_in_is_closed(server, monkeypatch):
    monkeypatch.setattr(sockets, "HANDSHAKE_TIMEOUT_SECONDS", 0.1)
    url = f"{server.url}/socket.io/?EIO=4&transport=websocket"

    async with asyncio.timeout(20), aiohttp.ClientSession() as http, http.ws_connect(url) as socket:
        packets = [message.data async for message in socket]

    assert len(packets) == 1


async def test_an_upload_beyond_the_pending_conversions_is_refused(
    server, ana, direct_id, monkeypatch
):
    full_limit = ConcurrencyLimit("audio conversions", max_running=1, max_waiting=0)
    monkeypatch.setattr(server.context.audio_conversions, "acquire", full_limit.acquire)

    async with full_limit.acquire():
        assert get_error(await ana.post_voice(direct_id)) == (503, "unavailable")

    assert (await ana.post_voice(direct_id)).is_success


async def test_a_concurrency_limit_queues_work_before_it_refuses():
    limit = ConcurrencyLimit("jobs", max_running=1, max_waiting=1)
    steps = []

    async def run_job(index):
        try:
            async with limit.acquire():
                steps.append(f"start {index}")
                await asyncio.sleep(0)
                steps.append(f"end {index}")
        except UnavailableError:
            steps.append(f"refuse {index}")

    await asyncio.gather(*map(run_job, range(3)))

    assert steps == ["start 0", "refuse 2", "end 0", "start 1", "end 1"]


async def test_a_rate_allows_use_again_after_its_window():
    limiter = RateLimiter()
    limiter.consume_locally("1/second", key="key")
    with pytest.raises(RateLimitedError) as refusal:
        limiter.consume_locally("1/second", key="key")

    await asyncio.sleep(refusal.value.body.retry_after_seconds + 0.01)

    limiter.consume_locally("1/second", key="key")


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
    ],
)
def test_an_ipv6_network_counts_as_one_address(host, expected):
    assert get_address_key({"client": (host, 0)}) == expected
