"""One field of a valid request is replaced by a bad value. The server must not fail."""

import copy
import dataclasses

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.routes.operations import OPERATIONS

BOUNDARY_VALUES = [
    None,
    True,
    0,
    -1,
    1_000_000,
    2**31,
    2**63,
    10**40,
    1.5,
    float("inf"),
    "",
    " ",
    "\x00",
    "a\x00b",
    "\ud800",
    "%_\\'\"",
    "a\r\nb",
    "x" * 6_000,
    "NaN",
    "1e999999",
    "0e999999",
    "0e-999999",
    "9" * 18,
    "9" * 400,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
    "00000000-0000-0000-0000-000000000000",
    [],
    [[]],
    {},
]
BAD_VALUES = st.sampled_from(BOUNDARY_VALUES) | st.text() | st.integers()

WITH_INPUT = [item for item in OPERATIONS if item.definition.keys() & {"parameters", "requestBody"}]
WITH_JSON_BODY = [
    item
    for item in OPERATIONS
    if "application/json" in item.definition.get("requestBody", {}).get("content", {})
]


def list_field_paths(value, path=()):
    children = value.items() if isinstance(value, dict) else enumerate(value)
    for key, child in children:
        if path:
            yield (*path, key)
        if isinstance(child, dict | list):
            yield from list_field_paths(child, (*path, key))


def replace_field(api_request, path, value):
    parts = container = copy.deepcopy(api_request.parts)
    for key in path[:-1]:
        container = container[key]
    container[path[-1]] = value
    return dataclasses.replace(api_request, parts=parts)


@pytest.mark.parametrize("operation", WITH_INPUT, ids=str)
@settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data(), value=BAD_VALUES)
async def test_bad_value_gives_no_server_error(api_request, permitted_user, data, value):
    paths = list(list_field_paths(api_request.parts))
    if paths:
        bad_request = replace_field(api_request, data.draw(st.sampled_from(paths)), value)
    else:
        bad_request = dataclasses.replace(api_request, file_content=ascii(value).encode())

    response = await bad_request.send(permitted_user.client)

    assert response.status_code < 500


async def send_body(user, api_request, content):
    url = api_request.operation.path.format(**api_request.parts["path"])
    headers = {"Content-Type": "application/json"}
    return await user.client.request(
        api_request.operation.method, url, content=content, headers=headers
    )


@pytest.mark.parametrize("operation", WITH_JSON_BODY, ids=str)
async def test_deeply_nested_json_is_refused(api_request, permitted_user):
    response = await send_body(permitted_user, api_request, "[" * 100_000 + "]" * 100_000)

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize("operation", WITH_JSON_BODY, ids=str)
async def test_body_over_one_mebibyte_is_refused(api_request, permitted_user):
    response = await send_body(permitted_user, api_request, " " * (2**20 + 1))

    assert response.json()["code"] == "body_too_large"
