import json
from dataclasses import dataclass, replace
from urllib.parse import quote, urlencode

from damla.organisations.models import OrganisationType
from tests.authorization.operations import OPENAPI_DOCUMENT, Operation, list_operations
from tests.authorization.resources import create_resources_by_type
from tests.fuzzing.resources import MemberResources
from tests.fuzzing.valid_inputs import build_overrides_by_operation, build_values_by_name
from tests.fuzzing.values import build_valid_value, mutate_property, resolve_schema


@dataclass(frozen=True)
class ApiRequest:
    operation: Operation
    headers: dict
    path: dict
    query: dict
    body: dict

    def send(self, client):
        path = self.operation.path_template.format_map(
            {
                name: quote(str(value), "", errors="surrogatepass")
                for name, value in self.path.items()
            }
        )
        url = f"{path}?{urlencode(self.query, doseq=True, errors='surrogatepass')}"
        return client.request(self.operation.method, url, **self._encode_body())

    def _encode_body(self):
        if "file" in self.body:
            parts = {
                name: (None, str(value).encode(errors="surrogatepass"))
                for name, value in self.body.items()
            }
            file_part = {"file": ("upload.csv", self.body["file"])}
            return {"headers": self.headers, "files": parts | file_part}
        # httpx2's own encoder refuses NaN and lone surrogates.
        headers = self.headers | {"Content-Type": "application/json"}
        return {"headers": headers, "content": json.dumps(self.body)}


def get_input_schema(operation, location):
    """Describe the body, or the parameters in `location`, as one object."""
    definition = OPENAPI_DOCUMENT["paths"][operation.path_template][operation.method]
    if location == "body" and "requestBody" in definition:
        [content] = definition["requestBody"]["content"].values()
        return resolve_schema(content["schema"])
    parameters = [item for item in definition.get("parameters", []) if item["in"] == location]
    return {
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter["required"]],
    }


def list_mutation_strategies(request):
    """Return one strategy for each parameter and body field, which leaves the others valid."""

    def mutate_input(location, name, schema):
        inputs = mutate_property({name: schema}, getattr(request, location))
        return inputs.map(lambda values: replace(request, **{location: values}))

    return [
        mutate_input(location, name, schema)
        for location in ("path", "query", "body")
        for name, schema in get_input_schema(request.operation, location)["properties"].items()
    ]


def build_valid_requests(client, session):
    """Return an authorised request with real ids for every operation."""
    resources_by_type = create_resources_by_type(client, session)
    member = MemberResources(client, session, OrganisationType.NGO)
    values_by_name = build_values_by_name(member)
    overrides_by_operation = build_overrides_by_operation(member, resources_by_type)

    def build_request(operation):
        is_panel_route = operation.path_template.startswith(("/manage/", "/admin/"))
        resources = resources_by_type[operation.organisation_type] if is_panel_route else member
        parts = {"headers": resources.build_permitted_headers(operation.path_template)}
        for location in ("path", "query", "body"):
            parts[location] = {
                name: resources.build_path(f"{{{name}}}")
                if name.endswith("_id")
                else values_by_name.get(name, value)
                for name, value in build_valid_value(get_input_schema(operation, location)).items()
            }
        for part_name, values in overrides_by_operation.get(operation.name, {}).items():
            parts[part_name] = parts[part_name] | values
        return ApiRequest(operation, **parts)

    return [build_request(operation) for operation in list_operations("^/")]
