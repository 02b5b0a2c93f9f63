"""The SENDER interface of the OCPI Tokens module."""

from http import HTTPStatus
from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import Response, request

from ritpas.charge_tokens import authorizations
from ritpas.charge_tokens.ocpi_tokens import (
    MAX_TOKEN_PAGE_SIZE,
    OcpiTokenType,
    TokenListQuery,
    list_rfid_tokens,
)
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.models import OperatorParty
from ritpas.operators.ocpi_types import OcpiId, OcpiModel
from ritpas.operators.urls import build_ocpi_url
from ritpas.webhooks.ocpi.transport import (
    build_ocpi_response,
    get_current_operator,
    read_json_object,
)

blueprint = APIBlueprint("tokens", __name__, enable_openapi=False)


class LocationReferences(OcpiModel):
    # Optional because some operators send `{}` where they should omit the body.
    location_id: OcpiId | None = None
    evse_uids: tuple[OcpiId, ...] = ()


def list_calling_parties() -> list[OperatorParty]:
    """Return the party that a hub names in its routing headers, or all the caller's parties."""
    parties = get_current_operator().parties
    sender_key = (
        request.headers.get("OCPI-from-country-code", "").upper(),
        request.headers.get("OCPI-from-party-id", "").upper(),
    )
    senders = [party for party in parties if (party.country_code, party.party_id) == sender_key]
    return senders or parties


@blueprint.get("", strict_slashes=False)
def list_tokens() -> Response:
    query = TokenListQuery.model_validate(request.args.to_dict())
    tokens, total_count = list_rfid_tokens(query)
    response = build_ocpi_response(tokens)
    response.headers["X-Total-Count"] = total_count
    response.headers["X-Limit"] = MAX_TOKEN_PAGE_SIZE
    next_offset = query.offset + len(tokens)
    if next_offset < total_count:
        parameters = query.model_dump(mode="json", exclude_none=True) | {"offset": next_offset}
        next_url = f"{build_ocpi_url('tokens')}?{urlencode(parameters)}"
        response.headers["Link"] = f'<{next_url}>; rel="next"'
    return response


@blueprint.post("/<uid>/authorize")
def authorize_token(uid: str) -> Response:
    location = LocationReferences.model_validate(read_json_object() if request.get_data() else {})
    token_type = request.args.get("type", OcpiTokenType.RFID)
    info = authorizations.authorize_token(
        uid, token_type, list_calling_parties(), location.location_id
    )
    if info is None:
        message = "no token has this uid and type"
        raise OcpiError(OcpiStatus.UNKNOWN_TOKEN, message, HTTPStatus.NOT_FOUND)
    # OCPI requires an approval to repeat the location and the EVSEs that it covers.
    if info.allowed == authorizations.AllowedType.ALLOWED and location.location_id is not None:
        return build_ocpi_response(dict(info, location=location))
    return build_ocpi_response(info)
