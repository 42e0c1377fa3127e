"""Every field of every operation, set in turn to the extreme values of its type."""

import json
from urllib.parse import quote

from tests.access.operations import OPERATIONS, build_sample, resolve_schema, send_request

EXTREME_VALUES = {
    "string": ["a\x00b", "\ud800", "x" * 10_000],
    "date": ["9999-12-31", "0001-01-01", "2099-12-31", "2000-01-01"],
    "date-time": [
        "9999-12-31T23:59:59-23:00",
        "0001-01-01T00:00:00+23:00",
        "2099-12-31T23:59:59-23:00",
        "2000-01-01T00:00:00Z",
    ],
    "time": ["23:59:59.999999", "10:00+02:00"],
    "integer": [10**30, -(10**30), 2**31],
    "number": [
        *(float("nan"), float("inf"), 1e308, -1e308, 1e-308, 999_999_999),
        *("1e999999999", "1e-999999999", "0e999999999", "0e-999999999"),
    ],
}


def list_extreme_values(schema, valid_value):
    """Yield copies of `valid_value` in which one leaf is replaced by an extreme value."""
    schema = resolve_schema(schema)
    yield from EXTREME_VALUES.get(schema.get("format", schema.get("type")), [])
    for variant in schema.get("anyOf", []):
        yield from list_extreme_values(variant, valid_value)
    if "items" in schema:
        valid_item = valid_value[0] if valid_value else None
        yield from ([item] for item in list_extreme_values(schema["items"], valid_item))
    for name, property_schema in schema.get("properties", {}).items():
        fields = valid_value or {}
        for value in list_extreme_values(property_schema, fields.get(name)):
            yield fields | {name: value}


def list_extreme_requests(operation, sample):
    for parameter in operation.get("parameters", []):
        part = "path" if parameter["in"] == "path" else "params"
        for value in list_extreme_values(parameter["schema"], None):
            text = str(value).encode(errors="replace").decode()
            text = quote(text, safe="") if part == "path" else text
            yield sample | {part: sample.get(part, {}) | {parameter["name"]: text}}
    if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        for body in list_extreme_values(content["schema"], sample.get("json")):
            # httpx refuses to encode NaN and lone surrogates.
            headers = {"Content-Type": "application/json"}
            yield sample | {"json": None, "content": json.dumps(body), "headers": headers}


async def test_no_extreme_value_causes_a_server_error(clients, ids):
    failures = []
    for operation_id, operation in OPERATIONS.items():
        for arguments in list_extreme_requests(operation, build_sample(operation_id, ids)):
            response = await send_request(clients[operation_id], operation_id, arguments)
            if response.is_server_error:
                failures.append((operation_id, str(arguments)[:500]))

    assert failures == []
