from apiflask import APIBlueprint
from flask import Response

from ritpas.core.logs import skip_request_log
from ritpas.locations import ocpi_receiver
from ritpas.locations.ocpi_receiver import ObjectPath
from ritpas.webhooks.ocpi.transport import (
    build_ocpi_response,
    check_identifiers,
    get_current_operator_id,
    read_json_object,
    read_patch_object,
)

blueprint = APIBlueprint("locations", __name__, enable_openapi=False)

LOCATION_RULE = "/<country_code>/<party_id>/<ocpi_location_id>"
EVSE_RULE = f"{LOCATION_RULE}/<evse_uid>"
CONNECTOR_RULE = f"{EVSE_RULE}/<ocpi_connector_id>"


def get_object(**segments: str) -> Response:
    return build_ocpi_response(ocpi_receiver.get_object(ObjectPath(**segments)))


def put_object(**segments: str) -> Response:
    path, document = ObjectPath(**segments), read_json_object()
    check_identifiers(document, **path.get_identifiers())
    ocpi_receiver.put_object(get_current_operator_id(), path, document)
    return build_ocpi_response()


def patch_object(**segments: str) -> Response:
    path, changes = ObjectPath(**segments), read_patch_object()
    check_identifiers(changes, **path.get_identifiers())
    ocpi_receiver.patch_object(get_current_operator_id(), path, changes)
    # At 200 status updates per second, these lines would be most of the log.
    skip_request_log()
    return build_ocpi_response()


for rule in (LOCATION_RULE, EVSE_RULE, CONNECTOR_RULE):
    blueprint.add_url_rule(rule, view_func=get_object, methods=["GET"])
    blueprint.add_url_rule(rule, view_func=put_object, methods=["PUT"])
    blueprint.add_url_rule(rule, view_func=patch_object, methods=["PATCH"])
