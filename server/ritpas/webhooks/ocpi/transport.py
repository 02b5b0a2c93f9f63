"""Authentication, the party check and the response envelope of the inbound OCPI modules."""

import base64
from http import HTTPStatus
from typing import Any, cast
from uuid import UUID

from flask import Response, g, jsonify, request
from pydantic_core import to_jsonable_python

from ritpas.core.clock import get_current_time
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.models import Operator
from ritpas.operators.ocpi_types import format_ocpi_timestamp
from ritpas.operators.queries import find_caller, find_operator_by_token, has_party

HANDSHAKE_BLUEPRINTS = frozenset({"ocpi.versions", "ocpi.credentials"})


def build_ocpi_response(
    data: Any = None,
    *,
    status_code: OcpiStatus = OcpiStatus.SUCCESS,
    message: str = "Success",
    http_status: int = HTTPStatus.OK,
) -> Response:
    response = jsonify(
        **({} if data is None else {"data": to_jsonable_python(data)}),
        status_code=status_code,
        status_message=message,
        timestamp=format_ocpi_timestamp(get_current_time()),
    )
    response.status_code = http_status
    return response


def list_candidate_tokens() -> list[str]:
    """Peers send the token unencoded, in Base64, or in Base64 with a trailing newline."""
    scheme, _, value = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "token":
        return []
    try:
        return [value, base64.b64decode(value, validate=True).decode().removesuffix("\n")]
    except ValueError:
        return [value]


def build_invalid_token_error() -> OcpiError:
    message = "the credentials token is missing or not valid for this module"
    return OcpiError(OcpiStatus.CLIENT_ERROR, message, HTTPStatus.UNAUTHORIZED)


def build_foreign_party_error(country_code: str, party_id: str) -> OcpiError:
    message = f"party={country_code}/{party_id} is not in your credentials"
    return OcpiError(OcpiStatus.INVALID_PARAMETERS, message, HTTPStatus.NOT_FOUND)


def authorize_operator() -> None:
    """Answer 401 to an invalid token, and 404 to a URL with a party that the caller lacks."""
    segments = request.view_args or {}
    country_code, party_id = segments.get("country_code", ""), segments.get("party_id", "")
    caller = find_caller(list_candidate_tokens(), country_code, party_id)
    if caller is None or not (caller.is_registered or request.blueprint in HANDSHAKE_BLUEPRINTS):
        raise build_invalid_token_error()
    if "party_id" in segments and not caller.has_party:
        raise build_foreign_party_error(country_code, party_id)
    g.operator_id = caller.operator_id


def get_current_operator_id() -> UUID:
    return cast(UUID, g.operator_id)


def get_current_operator() -> Operator:
    """Load by token, because a concurrent handshake may have replaced it since authorization."""
    g.operator = g.get("operator") or find_operator_by_token(list_candidate_tokens())
    if g.operator is None:
        raise build_invalid_token_error()
    return cast(Operator, g.operator)


def check_party(country_code: str, party_id: str) -> None:
    """Answer 404 unless the party is in the caller's credentials."""
    if not has_party(get_current_operator_id(), country_code, party_id):
        raise build_foreign_party_error(country_code, party_id)


def read_json_object() -> dict[str, Any]:
    body = request.get_json(force=True)
    if not isinstance(body, dict):
        message = "the body must be a JSON object"
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, message, HTTPStatus.BAD_REQUEST)
    return body


def check_identifiers(body: dict[str, Any], **url_values: str) -> None:
    """Refuse a body in which a field named in `url_values` differs from the URL."""
    for name, url_value in url_values.items():
        if name in body and str(body[name]).upper() != url_value.upper():
            message = f"{name} in the body differs from {url_value!r} in the URL"
            raise OcpiError(OcpiStatus.INVALID_PARAMETERS, message)


def read_patch_object() -> dict[str, Any]:
    """Drop nulls, because some peers send one for every field that the PATCH does not change."""
    changes = {name: value for name, value in read_json_object().items() if value is not None}
    if "last_updated" not in changes:
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, "last_updated: Field required")
    return changes
