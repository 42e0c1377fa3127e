"""Reads the operations of openapi.json and sends their sample requests."""

import io
import json
from uuid import uuid4
from zipfile import ZipFile

from shiftbell.export_openapi import OPENAPI_PATH
from tests.access.sample_requests import ALL_REQUESTS

OPENAPI = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = {
    operation["operationId"]: operation | {"method": method, "path": path}
    for path, operations_by_method in OPENAPI["paths"].items()
    for method, operation in operations_by_method.items()
}
REQUEST_PARTS = {"path": "path", "query": "params"}


def get_sample(operation_id):
    parameters = OPERATIONS[operation_id].get("parameters", [])
    default_path = {p["name"]: f"${p['name']}" for p in parameters if p["in"] == "path"}
    sample = ALL_REQUESTS[operation_id]
    return sample | {"path": default_path | sample.get("path", {})}


def map_placeholders(value, replace, location=""):
    """Return `value` with each "$name" replaced by `replace(name, location)`."""
    if isinstance(value, dict):
        return {
            key: map_placeholders(item, replace, f"{location}/{key}") for key, item in value.items()
        }
    if isinstance(value, list):
        return [map_placeholders(item, replace, location) for item in value]
    if isinstance(value, str) and value.startswith("$"):
        return replace(value.removeprefix("$"), location)
    return value


def list_placeholders(operation_id):
    """Return the record name at each location of the sample that refers to an existing record."""
    names_by_location = {}
    map_placeholders(
        get_sample(operation_id), lambda name, location: names_by_location.update({location: name})
    )
    return {location: name for location, name in names_by_location.items() if name != "new"}


def list_id_locations(operation_id):
    """Return the location of every UUID that the operation accepts."""
    operation = OPERATIONS[operation_id]
    schemas_by_location = {
        f"/{REQUEST_PARTS[parameter['in']]}/{parameter['name']}": parameter["schema"]
        for parameter in operation.get("parameters", [])
    }
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schemas_by_location["/json"] = content["schema"]
    return {
        id_location
        for location, schema in schemas_by_location.items()
        for id_location in find_uuid_fields(schema, location)
    }


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def find_uuid_fields(schema, location):
    schema = resolve_schema(schema)
    if schema.get("format") == "uuid":
        yield location
    for variant in [*schema.get("anyOf", []), *filter(None, [schema.get("items")])]:
        yield from find_uuid_fields(variant, location)
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_uuid_fields(property_schema, f"{location}/{name}")


def build_sample(operation_id, ids, *, ids_by_location=None):
    def get_id(name, location):
        if ids_by_location and location in ids_by_location:
            return ids_by_location[location]
        return str(uuid4()) if name == "new" else ids[name]

    return map_placeholders(get_sample(operation_id), get_id)


async def send_request(client, operation_id, arguments):
    """`arguments` holds the path parameters under "path"; the rest are those of httpx."""
    operation, options = OPERATIONS[operation_id], dict(arguments)
    path = operation["path"].format(**options.pop("path"))
    return await client.request(operation["method"], path, **options)


async def send_sample(client, operation_id, ids, *, ids_by_location=None):
    arguments = build_sample(operation_id, ids, ids_by_location=ids_by_location)
    return await send_request(client, operation_id, arguments)


async def send_samples(client, operation_ids, ids):
    return {name: await send_sample(client, name, ids) for name in operation_ids}


def read_text(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.text
    archive = ZipFile(io.BytesIO(response.content))
    return "".join(
        archive.read(name).decode() if name.endswith(".csv") else name
        for name in archive.namelist()
    )


async def read_replies(client, operation_ids, ids):
    responses = await send_samples(client, operation_ids, ids)
    return {name: read_text(response) for name, response in responses.items()}
