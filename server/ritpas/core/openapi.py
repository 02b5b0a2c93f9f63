"""Shapes APIFlask's OpenAPI document for the app's code generator."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from ritpas.core.errors import list_error_codes
from ritpas.core.schemas import ErrorResponse

Document = dict[str, Any]

ERROR_RESPONSE = {
    "description": "An error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def flatten_schema_names(document: Document) -> Document:
    """Rename each nested schema from APIFlask's `Parent.Child` to `Child`."""
    flat_json = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(document))
    flat_document: Document = json.loads(flat_json)
    schemas: Document = {}
    for qualified_name, schema in flat_document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"schema name={name!r} is used by two different classes")
    flat_document["components"]["schemas"] = dict(sorted(schemas.items()))
    return flat_document


def build_document(app: APIFlask, generated_document: Document) -> Document:
    document = flatten_schema_names(generated_document)

    error_schema = ErrorResponse.model_json_schema()
    error_schema["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    document["components"]["schemas"] |= {
        "ErrorCode": {"type": "string", "enum": sorted(list_error_codes())},
        "ErrorResponse": error_schema,
    }

    # APIFlask collects the schemes in a set, whose order differs between processes.
    security_schemes = document["components"]["securitySchemes"]
    document["components"]["securitySchemes"] = dict(sorted(security_schemes.items()))

    # APIFlask generates `<method>_<blueprint>_<view>`; the view's name alone is unique.
    operation_id_by_suffix = {
        endpoint.replace(".", "_"): to_camel(view.__name__)
        for endpoint, view in app.view_functions.items()
    }
    for operations in document["paths"].values():
        for method, operation in operations.items():
            suffix = operation["operationId"].removeprefix(f"{method}_")
            operation["operationId"] = operation_id_by_suffix[suffix]
            operation["responses"] |= {"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE}
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(lambda document: build_document(app, document))  # type: ignore[arg-type]
