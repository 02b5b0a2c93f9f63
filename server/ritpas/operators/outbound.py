"""Requests to a registered operator. Call these functions outside `atomic`."""

from collections.abc import Iterator, Mapping
from datetime import timedelta
from typing import Any, Literal
from urllib.parse import quote

from ritpas.clients.ocpi import OcpiAuthorization, OcpiRequestError
from ritpas.clients.registry import get_clients
from ritpas.core.clock import get_current_time
from ritpas.core.crypto import decrypt_secret
from ritpas.core.database import atomic, db, release_connection
from ritpas.operators.models import Operator, PullCursor
from ritpas.operators.ocpi_types import format_ocpi_timestamp

# Covers clock differences, and objects that the peer stores later than their `last_updated`.
PULL_OVERLAP = timedelta(minutes=10)


def find_endpoint_url(
    operator: Operator, module: str, role: Literal["SENDER", "RECEIVER"]
) -> str | None:
    return operator.endpoints.get(module, {}).get(role)


def get_authorization(operator: Operator) -> OcpiAuthorization:
    if operator.encrypted_outbound_token is None:
        raise OcpiRequestError(f"operator={operator.name!r} is not registered")
    token = decrypt_secret(operator.encrypted_outbound_token)
    return OcpiAuthorization(token, operator.is_token_base64_encoded)


def send_to_operator(
    operator: Operator,
    method: str,
    module: str,
    *path_segments: str,
    body: Any = None,
    params: Mapping[str, str] | None = None,
    recipient: tuple[str, str] | None = None,
) -> Any:
    """Call the operator's RECEIVER interface of `module`, and return the envelope's `data`."""
    endpoint_url = find_endpoint_url(operator, module, "RECEIVER")
    if endpoint_url is None:
        raise OcpiRequestError(f"operator={operator.name!r} does not receive module={module!r}")
    url = "/".join([endpoint_url.rstrip("/"), *(quote(part, safe="") for part in path_segments)])
    authorization = get_authorization(operator)
    release_connection()
    return get_clients().ocpi.send_request(
        authorization, method, url, body=body, params=params, recipient=recipient
    )


def pull_pages(operator: Operator, module: str, *, is_full: bool = False) -> Iterator[list[Any]]:
    """Yield pages of the unvalidated objects that changed since the last complete pull.

    The cursor advances only after the caller has consumed the last page. An operator without a
    SENDER interface of `module` yields nothing.
    """
    url = find_endpoint_url(operator, module, "SENDER")
    if url is None:
        return
    started_at = get_current_time()
    cursor = None if is_full else db.session.get(PullCursor, (operator.id, module))
    params = (
        {"date_from": format_ocpi_timestamp(cursor.started_at - PULL_OVERLAP)} if cursor else {}
    )
    authorization = get_authorization(operator)
    release_connection()
    for page in get_clients().ocpi.iterate_pages(authorization, url, params):
        yield page
        release_connection()
    with atomic():
        db.session.merge(PullCursor(operator_id=operator.id, module=module, started_at=started_at))
