"""Builds requests for every route of the OpenAPI document."""

from dataclasses import dataclass

import pytest

from forkmark.app import create_api

DOCUMENT = create_api().openapi()

# Sign-in routes have no viewer. tests/auth and tests/apple_sign_in cover them.
EXEMPT_PATH_PREFIX = "/auth/"


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"


@dataclass
class Field:
    location: str
    name: str
    schema: dict
    is_required: bool


ROUTES = [
    Route(method.upper(), path)
    for path, operations in DOCUMENT["paths"].items()
    for method in operations
    if not path.startswith(EXEMPT_PATH_PREFIX)
]


def resolve_schema(schema):
    """Follow references, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def list_fields(route):
    operation = DOCUMENT["paths"][route.path][route.method.lower()]
    fields = [
        Field(item["in"], item["name"], resolve_schema(item["schema"]), item["required"])
        for item in operation.get("parameters", [])
        if item["in"] != "header"
    ]
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        body = resolve_schema(content["schema"])
        location = "json" if media_type == "application/json" else "files"
        fields += [
            Field(location, name, resolve_schema(schema), name in body.get("required", []))
            for name, schema in body.get("properties", {}).items()
        ]
    return fields


def list_values(route, field, samples):
    """The values to try for `field`. Empty for an optional field that has no sample."""
    schema = field.schema
    if field.location == "files":
        return [("places.csv", b"Name\nChanged")]
    if field.name in samples:
        return samples[field.name]
    if schema.get("type") == "array" and field.name.removesuffix("s") in samples:
        return [[value] for value in samples[field.name.removesuffix("s")]]
    if not field.is_required:
        return []
    if "enum" in schema:
        return schema["enum"][:1]
    if schema.get("type") == "boolean":
        return [True]
    if schema.get("type") in ("integer", "number"):
        return [schema.get("minimum", 1)]
    pytest.fail(
        f"The privacy tests have no value for `{field.name}`, which {route} requires. In "
        f'tests/privacy/owner.py, add `"{field.name}": [value]` to `create_samples`. If it '
        "addresses a row, create that row for the owner in `create_owner` and add its id to "
        "`row_ids` instead.",
        pytrace=False,
    )


def build_requests(route, samples):
    """The arguments of `client.request`, once for each sample of the field that has the most."""
    fields = [(field, list_values(route, field, samples)) for field in list_fields(route)]
    for index in range(max([1, *(len(values) for _, values in fields)])):
        parts = {field.location: {} for field, _ in fields}
        for field, values in fields:
            if values:
                parts[field.location][field.name] = values[index % len(values)]
        yield {
            "method": route.method,
            "url": route.path.format(**parts.pop("path", {})),
            "params": parts.pop("query", None),
            **parts,
        }


async def call_route(client, route, samples):
    responses = [await client.request(**request) for request in build_requests(route, samples)]
    if all(
        response.status_code == 422 and "invalid_input" in response.text for response in responses
    ):
        pytest.fail(
            f"{route} refused every sample request as invalid, so its privacy was not tested: "
            f"{responses[0].text}. Add a valid value for that field to `create_samples` in "
            "tests/privacy/owner.py.",
            pytrace=False,
        )
    return responses
