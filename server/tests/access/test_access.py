"""Runs the rows of `tables.py`."""

from io import BytesIO
from zipfile import ZipFile

import pytest
import socketio

from murmo.api import create_api
from tests.access.scenario import OUTSIDERS, PRIVATE_WORD, ROLES, create_scenario
from tests.access.tables import CLIENT_EVENTS, OK, ROUTES, SERVER_EVENTS, UNAUTHORIZED

RULES = ROUTES | CLIENT_EVENTS


@pytest.fixture(scope="module")
def openapi():
    return create_api().openapi()


async def prepare_scenario(server, name):
    scenario = await create_scenario(server)
    if name in RULES and RULES[name].prepare:
        await RULES[name].prepare(scenario)
    return scenario


def read_text(response):
    if response.headers.get("content-type") != "application/zip":
        return response.text
    archive = ZipFile(BytesIO(response.content))
    return str({name: archive.read(name) for name in archive.namelist()})


async def call_route(scenario, name, role):
    rule = ROUTES[name]
    method, route_path = name.split()
    client = scenario.users.get(role, scenario.server.http)
    path = scenario.fill(rule.path or route_path, role)
    body = scenario.fill(rule.body, role)
    response = await client.request(method, path, json=body, files=rule.files)
    return OK if response.is_success else response.json()["code"], read_text(response)


async def emit_event(scenario, name, role):
    user = scenario.users.get(role)
    try:
        device = await scenario.server.connect(user.token if user else None)
    except socketio.exceptions.ConnectionError:
        return UNAUTHORIZED, ""
    answer = await device.call(name, scenario.fill(CLIENT_EVENTS[name].body, role))
    return OK if "data" in answer else answer["error"]["code"], str(answer)


async def run_row(scenario, name, role):
    """Return OK or the error code, and the text that the caller received."""
    return await (call_route if name in ROUTES else emit_event)(scenario, name, role)


def test_every_route_has_a_row(openapi):
    paths = openapi["paths"]

    assert ROUTES.keys() == {f"{method.upper()} {path}" for path in paths for method in paths[path]}


@pytest.mark.parametrize(
    ("schema_name", "table"), [("ClientEvents", CLIENT_EVENTS), ("ServerEvents", SERVER_EVENTS)]
)
def test_every_socket_event_has_a_row(openapi, schema_name, table):
    assert table.keys() == openapi["components"]["schemas"][schema_name]["properties"].keys()


@pytest.mark.parametrize("name", RULES)
async def test_each_role_gets_its_result_and_outsiders_read_nothing(server, name):
    scenario = await prepare_scenario(server, name)

    results, texts = {}, {}
    for role in ROLES:
        results[role], texts[role] = await run_row(scenario, name, role)

    assert results == dict(zip(ROLES, RULES[name].expected, strict=True))
    assert [role for role in OUTSIDERS if PRIVATE_WORD in texts[role]] == []


@pytest.mark.parametrize("event_name", SERVER_EVENTS)
async def test_server_event_reaches_only_its_audience(server, event_name):
    audience = SERVER_EVENTS[event_name]
    scenario = await prepare_scenario(server, audience.trigger)
    devices = {role: await user.connect() for role, user in scenario.users.items()}

    if callable(audience.trigger):
        await audience.trigger(scenario)
    else:
        await run_row(scenario, audience.trigger, "owner")

    await server.wait_for_jobs()
    for device in devices.values():
        await device.flush()
    assert {role for role in devices if devices[role].list_events(event_name)} == audience.roles
