"""No request to any route causes a server error. Ids are real, so requests get past the 404."""

import asyncio
import json

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from murmo.api import create_api
from tests.access.tables import ROUTES
from tests.support.fuzzing import (
    AWKWARD_TEXTS,
    AWKWARD_VALUES,
    create_seeded_settings,
    prepare_scenario,
)

EXAMPLE_COUNT = 10
OPENAPI = create_api().openapi()


def get_operation(name):
    method, path = name.split()
    return OPENAPI["paths"][path][method.lower()]


def list_body_fields(name):
    content = get_operation(name).get("requestBody", {}).get("content", {})
    schema = content.get("application/json", {}).get("schema", {})
    reference = schema.get("anyOf", [schema])[0].get("$ref")
    model = OPENAPI["components"]["schemas"][reference.split("/")[-1]] if reference else {}
    return list(model.get("properties", {}))


def list_query_parameters(name):
    parameters = get_operation(name).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def get_valid_path(scenario, name):
    return scenario.fill(ROUTES[name].path or name.split()[1], "owner").partition("?")[0]


def get_path_parameters(template, path):
    segments = zip(template.split("/"), path.split("/"), strict=True)
    return {name.strip("{}"): value for name, value in segments if name.startswith("{")}


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(OPENAPI)


@pytest.mark.parametrize("name", ROUTES)
async def test_generated_requests_get_documented_responses(server, schema, name):
    scenario = await prepare_scenario(server, ROUTES[name])
    method, template = name.split()
    path_parameters = get_path_parameters(template, get_valid_path(scenario, name))
    valid_body = scenario.fill(ROUTES[name].body or {}, "owner")
    ids = {field: valid_body[field] for field in ("conversationId", "toId") if field in valid_body}
    headers = {"Authorization": f"Bearer {scenario.users['owner'].token}"}
    operation = schema[template][method]

    @create_seeded_settings(EXAMPLE_COUNT)
    @given(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]), st.booleans())
    def check_response(case, uses_real_ids):
        if uses_real_ids:
            case.path_parameters = path_parameters
            if isinstance(case.body, dict):
                case.body |= ids
        checks = [not_a_server_error, response_schema_conformance]
        case.call_and_validate(base_url=server.url, headers=headers, checks=checks, timeout=60)

    await asyncio.to_thread(check_response)


@pytest.mark.parametrize("name", [name for name in ROUTES if list_body_fields(name)])
async def test_awkward_values_in_a_body_cause_no_server_error(server, name):
    scenario = await prepare_scenario(server, ROUTES[name])
    valid_body = scenario.fill(ROUTES[name].body or {}, "owner")

    for field in list_body_fields(name):
        for index, value in enumerate(AWKWARD_VALUES):
            body = valid_body | {"clientId": f"{field}-{index}", field: value}
            response = await scenario.users["owner"].request(
                name.split()[0],
                get_valid_path(scenario, name),
                content=json.dumps(body),
                headers={"Content-Type": "application/json"},
            )
            assert response.status_code < 500, (field, value)


@pytest.mark.parametrize("name", [name for name in ROUTES if list_query_parameters(name)])
async def test_awkward_values_in_a_query_cause_no_server_error(server, name):
    scenario = await prepare_scenario(server, ROUTES[name])

    for parameter in list_query_parameters(name):
        for value in [*AWKWARD_TEXTS, "-1", str(2**64), f"{2**64}_{'0' * 32}"]:
            encoded_value = "".join(f"%{byte:02X}" for byte in value.encode(errors="surrogatepass"))
            url = f"{get_valid_path(scenario, name)}?{parameter}={encoded_value}"
            response = await scenario.users["owner"].request(name.split()[0], url)
            assert response.status_code < 500, (parameter, value)
