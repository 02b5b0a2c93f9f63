"""The OCPI credentials handshake, started by either side."""

from typing import Any

from sqlalchemy import delete, select, tuple_

from ritpas.clients.ocpi import OcpiAuthorization
from ritpas.clients.registry import get_clients
from ritpas.core.clock import get_current_time
from ritpas.core.config import get_settings
from ritpas.core.crypto import encrypt_secret, generate_token, hash_token
from ritpas.core.database import atomic, db, lock_row
from ritpas.core.outbox import outbox_task_by_name
from ritpas.operators.discovery import Endpoints, discover_endpoints, get_credentials_url
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.models import Operator, OperatorParty, PullCursor
from ritpas.operators.outbound import get_authorization
from ritpas.operators.queries import find_operator_by_name
from ritpas.operators.schemas import Credentials, OperatorSettings, PeerAccess
from ritpas.operators.urls import build_versions_url

# The locations package, which is a layer above this one, registers the handler.
HIDE_LOCATIONS_TASK_NAME = "locations.hide_locations_of_removed_parties"


def build_own_credentials(token: str) -> dict[str, Any]:
    settings = get_settings()
    role = {
        "role": "EMSP",
        "country_code": settings.ocpi_country_code,
        "party_id": settings.ocpi_party_id,
        # Some peers reject omitted optional fields.
        "business_details": {"name": "Ritpas", "website": None, "logo": None},
    }
    return {"token": token, "url": build_versions_url(), "roles": [role]}


@atomic()
def prepare_operator(settings: OperatorSettings) -> Operator:
    """Create an unregistered operator, or reuse the one with this name."""
    operator = find_operator_by_name(settings.name) or Operator(name=settings.name)
    if operator.registered_at:
        raise OcpiError(OcpiStatus.CLIENT_ERROR, f"name={settings.name!r} is already registered")
    operator.vat_percent = settings.vat_percent
    operator.is_token_base64_encoded = settings.is_token_base64_encoded
    operator.inbound_token_hash = operator.pending_token_hash = None
    db.session.add(operator)
    return operator


@atomic()
def invite_operator(settings: OperatorSettings) -> str:
    """Return token A, with which the peer starts the handshake."""
    token = generate_token()
    prepare_operator(settings).inbound_token_hash = hash_token(token)
    return token


def replace_parties(operator: Operator, party_keys: set[tuple[str, str]]) -> None:
    conflict = db.session.scalar(
        select(OperatorParty)
        .where(tuple_(OperatorParty.country_code, OperatorParty.party_id).in_(party_keys))
        .where(OperatorParty.operator_id != operator.id)
    )
    if conflict:
        message = f"party={conflict.country_code}/{conflict.party_id} belongs to another operator"
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, message)

    party_by_key = {(party.country_code, party.party_id): party for party in operator.parties}
    if party_keys - party_by_key.keys():
        # The next pull must include the new parties' unchanged objects.
        db.session.execute(delete(PullCursor).filter_by(operator_id=operator.id))
    if party_by_key.keys() - party_keys:
        outbox_task_by_name[HIDE_LOCATIONS_TASK_NAME].enqueue(operator.id)
    operator.parties = [
        party_by_key.get(key) or OperatorParty(country_code=key[0], party_id=key[1])
        for key in sorted(party_keys)
    ]


@atomic()
def store_credentials(
    operator: Operator, credentials: Credentials, endpoints: Endpoints, inbound_token: str
) -> None:
    token_hashes = (operator.inbound_token_hash, operator.pending_token_hash)
    lock_row(operator)
    if token_hashes != (operator.inbound_token_hash, operator.pending_token_hash):
        raise OcpiError(OcpiStatus.CLIENT_ERROR, "the credentials changed during this handshake")
    keys = {(role.country_code, role.party_id) for role in credentials.roles if role.role == "CPO"}
    if not keys:
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, "roles must contain at least one CPO")

    replace_parties(operator, keys)
    operator.endpoints = endpoints
    operator.encrypted_outbound_token = encrypt_secret(credentials.token)
    operator.inbound_token_hash = hash_token(inbound_token)
    operator.pending_token_hash = None
    operator.registered_at = operator.registered_at or get_current_time()


def accept_credentials(operator: Operator, credentials: Credentials) -> dict[str, Any]:
    """Handle the peer's POST or PUT, and return credentials with its new token."""
    authorization = OcpiAuthorization(credentials.token, operator.is_token_base64_encoded)
    endpoints = discover_endpoints(credentials.url, authorization)
    inbound_token = generate_token()
    store_credentials(operator, credentials, endpoints, inbound_token)
    return build_own_credentials(inbound_token)


def send_credentials(
    operator: Operator, method: str, endpoints: Endpoints, authorization: OcpiAuthorization
) -> None:
    inbound_token = generate_token()
    # The peer calls back with this token before it replies, so it is committed first.
    with atomic():
        operator.pending_token_hash = hash_token(inbound_token)
    url, body = get_credentials_url(endpoints), build_own_credentials(inbound_token)
    reply = get_clients().ocpi.send_request(authorization, method, url, body=body)
    store_credentials(operator, Credentials.model_validate(reply), endpoints, inbound_token)


def register_operator(settings: OperatorSettings, access: PeerAccess) -> Operator:
    operator = prepare_operator(settings)
    authorization = OcpiAuthorization(access.token, settings.is_token_base64_encoded)
    send_credentials(operator, "POST", discover_endpoints(access.url, authorization), authorization)
    return operator


def rotate_tokens(operator: Operator) -> None:
    send_credentials(operator, "PUT", operator.endpoints, get_authorization(operator))


@atomic()
def revoke_credentials(operator: Operator) -> None:
    lock_row(operator)
    replace_parties(operator, set())
    operator.endpoints = {}
    operator.inbound_token_hash = operator.pending_token_hash = None
    operator.encrypted_outbound_token = None
    operator.registered_at = None


def unregister_operator(operator: Operator) -> None:
    """Revoke the operator's access, then tell it. The revocation holds if that request fails."""
    endpoints = operator.endpoints
    authorization = get_authorization(operator) if operator.registered_at else None
    revoke_credentials(operator)
    if authorization:
        get_clients().ocpi.send_request(authorization, "DELETE", get_credentials_url(endpoints))
