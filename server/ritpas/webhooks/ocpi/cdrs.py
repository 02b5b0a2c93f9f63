"""The CDRs module, Receiver interface."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from ritpas.operators.urls import build_ocpi_url
from ritpas.sessions import cdrs
from ritpas.sessions.ocpi_schemas import OcpiObjectKey
from ritpas.webhooks.ocpi.transport import (
    build_ocpi_response,
    check_party,
    get_current_operator,
    read_json_object,
)

blueprint = APIBlueprint("cdrs", __name__, enable_openapi=False)


@blueprint.post("", strict_slashes=False)
def post_cdr() -> Response:
    document = read_json_object()
    key = OcpiObjectKey.model_validate(document)
    check_party(key.country_code, key.party_id)
    record = cdrs.receive_cdr(get_current_operator(), document)
    response = build_ocpi_response()
    response.location = build_ocpi_url("cdrs", str(record.id))
    return response


@blueprint.get("/<uuid:record_id>")
def get_cdr(record_id: UUID) -> Response:
    return build_ocpi_response(cdrs.get_cdr_document(get_current_operator(), record_id))
