"""Every socket event is acknowledged, and none with a server error."""

import asyncio

import pytest
from hypothesis import given
from hypothesis import strategies as st

from murmo import features
from tests.access.tables import CLIENT_EVENTS
from tests.support.fuzzing import AWKWARD_VALUES, create_seeded_settings, prepare_scenario
from tests.support.waiting import wait_until

EXAMPLE_COUNT = 30
SERVER_ERROR_CODES = ("internal_error", "unavailable")

texts = st.text(st.characters(exclude_categories=()))
values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts | st.binary(),
    lambda children: st.lists(children) | st.dictionaries(texts, children),
    max_leaves=5,
)
each_handler = pytest.mark.parametrize(
    "handler", features.SOCKET_HANDLERS, ids=lambda handler: handler.name
)


def list_fields(handler):
    return [field.alias for field in handler.request_type.model_fields.values()]


async def prepare_event(server, handler):
    """Return a socket, and a payload that is valid for it."""
    rule = CLIENT_EVENTS[handler.name]
    scenario = await prepare_scenario(server, rule)
    return await scenario.users["owner"].connect(), scenario.fill(rule.body, "owner")


async def check_acknowledgement(device, event_name, payload):
    acknowledgement = await device.call(event_name, payload)
    if "data" not in acknowledgement:
        assert acknowledgement["error"]["code"] not in SERVER_ERROR_CODES, payload


@each_handler
async def test_generated_payloads_are_acknowledged(server, handler):
    device, valid_payload = await prepare_event(server, handler)
    changes = st.dictionaries(st.sampled_from(list_fields(handler)), texts | values, max_size=2)
    loop = asyncio.get_running_loop()

    @create_seeded_settings(EXAMPLE_COUNT)
    @given(changes.map(lambda change: valid_payload | change) | values)
    def check_payload(payload):
        check = check_acknowledgement(device, handler.name, payload)
        asyncio.run_coroutine_threadsafe(check, loop).result()

    await asyncio.to_thread(check_payload)


@each_handler
async def test_awkward_values_are_acknowledged(server, handler):
    device, valid_payload = await prepare_event(server, handler)

    for field in list_fields(handler):
        for index, value in enumerate(AWKWARD_VALUES):
            payload = valid_payload | {"clientId": f"{field}-{index}", field: value}
            await check_acknowledgement(device, handler.name, payload)


@pytest.mark.parametrize("event_name", ["connect", "disconnect", "*", "", "\ud800", 7, ["a"]])
async def test_an_unknown_or_reserved_event_name_is_not_found(ana, event_name):
    acknowledgement = await (await ana.connect()).call(event_name, {})

    assert acknowledgement["error"]["code"] == "not_found"


async def test_an_event_named_disconnect_does_not_exempt_a_socket_from_sign_out(ana):
    device = await ana.connect()
    await device.call("disconnect", {})

    await ana.call("POST", "/auth/signout")

    await wait_until(lambda: not device.socket.connected)
