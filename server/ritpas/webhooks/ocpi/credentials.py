from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response, request

from ritpas.core.crypto import hash_token
from ritpas.operators import service
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.schemas import Credentials
from ritpas.webhooks.ocpi.transport import (
    build_ocpi_response,
    get_current_operator,
    list_candidate_tokens,
    read_json_object,
)

blueprint = APIBlueprint("credentials", __name__, enable_openapi=False)


def check_method_allowed() -> None:
    """POST is allowed only before registration; PUT and DELETE only after it."""
    is_registered = get_current_operator().registered_at is not None
    if is_registered == (request.method == "POST"):
        message = f"{request.method} is not allowed with is_registered={is_registered}"
        raise OcpiError(OcpiStatus.CLIENT_ERROR, message, HTTPStatus.METHOD_NOT_ALLOWED)


@blueprint.get("", strict_slashes=False)
def get_credentials() -> Response:
    operator = get_current_operator()
    # Only hashes are stored, so the token comes from the request.
    token_hashes = (operator.inbound_token_hash, operator.pending_token_hash)
    token = next(token for token in list_candidate_tokens() if hash_token(token) in token_hashes)
    return build_ocpi_response(service.build_own_credentials(token))


@blueprint.route("", methods=["POST", "PUT"], strict_slashes=False)
def exchange_credentials() -> Response:
    check_method_allowed()
    credentials = Credentials.model_validate(read_json_object())
    return build_ocpi_response(service.accept_credentials(get_current_operator(), credentials))


@blueprint.delete("", strict_slashes=False)
def delete_credentials() -> Response:
    check_method_allowed()
    service.revoke_credentials(get_current_operator())
    return build_ocpi_response()
