from apiflask import APIBlueprint
from flask import Response

from ritpas.operators.ocpi_types import OCPI_VERSION
from ritpas.operators.urls import build_ocpi_url
from ritpas.webhooks.ocpi.transport import build_ocpi_response

blueprint = APIBlueprint("versions", __name__, enable_openapi=False)

INTERFACE_ROLE_BY_MODULE = {
    "credentials": "SENDER",
    "locations": "RECEIVER",
    "tariffs": "RECEIVER",
    "sessions": "RECEIVER",
    "cdrs": "RECEIVER",
    "commands": "SENDER",
    "tokens": "SENDER",
}


@blueprint.get("/versions")
def list_versions() -> Response:
    return build_ocpi_response([{"version": OCPI_VERSION, "url": build_ocpi_url()}])


@blueprint.get(f"/{OCPI_VERSION}")
def get_version_details() -> Response:
    endpoints = [
        {"identifier": module, "role": role, "url": build_ocpi_url(module)}
        for module, role in INTERFACE_ROLE_BY_MODULE.items()
    ]
    return build_ocpi_response({"version": OCPI_VERSION, "endpoints": endpoints})
