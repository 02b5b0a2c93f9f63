"""The Sessions module, Receiver interface."""

from apiflask import APIBlueprint
from flask import Response

from ritpas.sessions import ocpi_sessions
from ritpas.sessions.ocpi_schemas import build_object_key
from ritpas.webhooks.ocpi.transport import (
    build_ocpi_response,
    check_identifiers,
    get_current_operator,
    read_json_object,
    read_patch_object,
)

SESSION_PATH = "/<country_code>/<party_id>/<path:session_id>"

blueprint = APIBlueprint("sessions", __name__, enable_openapi=False)


@blueprint.get(SESSION_PATH)
def get_ocpi_session(country_code: str, party_id: str, session_id: str) -> Response:
    key = build_object_key(country_code, party_id, session_id)
    return build_ocpi_response(ocpi_sessions.get_session_document(key))


@blueprint.put(SESSION_PATH)
def put_ocpi_session(country_code: str, party_id: str, session_id: str) -> Response:
    document = read_json_object()
    check_identifiers(document, country_code=country_code, party_id=party_id, id=session_id)
    ocpi_sessions.receive_session(get_current_operator(), document)
    return build_ocpi_response()


@blueprint.patch(SESSION_PATH)
def patch_ocpi_session(country_code: str, party_id: str, session_id: str) -> Response:
    changes = read_patch_object()
    check_identifiers(changes, country_code=country_code, party_id=party_id, id=session_id)
    key = build_object_key(country_code, party_id, session_id)
    ocpi_sessions.receive_session_patch(get_current_operator(), key, changes)
    return build_ocpi_response()
