"""Builds a valid request for every operation in openapi.json, so a new route is covered at once."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import quote

from pydantic.alias_generators import to_camel

from tests.factories.media import create_image

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

EXAMPLES_BY_TYPE = {"boolean": False, "integer": 1, "string": "1"}
EXAMPLES_BY_FORMAT = {
    "date": "2027-01-04",
    "date-time": "2027-01-04T10:00:00Z",
    "uuid": "6f1d3c3e-5a0b-4c57-9d53-0d1c2b3a4f5e",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def is_workspace(self):
        return self.path.startswith("/workspace")


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


@dataclass
class ApiRequest:
    operation: Operation
    # The keys are "path", "query", and either "json" or "form".
    parts: dict = field(default_factory=dict)
    file_content: bytes = field(default_factory=create_image)

    async def send(self, client):
        path_values = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in self.parts["path"].items()
        }
        options = {}
        if "json" in self.parts:
            options["content"] = json.dumps(self.parts["json"])
            options["headers"] = {"Content-Type": "application/json"}
        if "form" in self.parts:
            options["data"] = {name: json.dumps(item) for name, item in self.parts["form"].items()}
            options["files"] = {"file": ("upload", self.file_content)}
        query = "&".join(
            f"{name}={quote(str(item), safe='', errors='surrogatepass')}"
            for name, value in self.parts["query"].items()
            for item in (value if isinstance(value, list) else [value])
        )
        url = f"{self.operation.path.format(**path_values)}?{query}"
        return await client.request(self.operation.method, url, **options)


def create_example(name, schema, examples):
    """`examples` holds values by field name, such as the identifiers of stored records."""
    if to_camel(name) in examples:
        return examples[to_camel(name)]
    if "$ref" in schema:
        return create_example(
            name, DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]], examples
        )
    if nested_schema := schema.get("contentSchema") or schema.get("anyOf", [None])[0]:
        return create_example(name, nested_schema, examples)
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] == "object":
        return {
            property_name: create_example(property_name, property_schema, examples)
            for property_name, property_schema in schema["properties"].items()
            if property_name != "file"
        }
    if schema["type"] == "array":
        return [create_example(name, schema["items"], examples)]
    return schema.get("default") or EXAMPLES_BY_FORMAT.get(
        schema.get("format"), EXAMPLES_BY_TYPE[schema["type"]]
    )


def create_request(operation, examples):
    parts = {"path": {}, "query": {}}
    for parameter in operation.definition.get("parameters", []):
        name = parameter["name"]
        parts[parameter["in"]][name] = create_example(name, parameter["schema"], examples)
    for media_type, content in (
        operation.definition.get("requestBody", {}).get("content", {}).items()
    ):
        part_name = "json" if media_type == "application/json" else "form"
        parts[part_name] = create_example("", content["schema"], examples)
    return ApiRequest(operation, parts)
