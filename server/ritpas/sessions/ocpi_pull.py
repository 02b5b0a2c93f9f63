"""Recovers the Sessions and CDRs whose push was missed."""

from collections.abc import Callable
from typing import Any

import structlog
from pydantic import ValidationError
from sqlalchemy.exc import DataError

from ritpas.clients.ocpi import OcpiRequestError
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.models import Operator
from ritpas.operators.outbound import pull_pages
from ritpas.operators.queries import has_party, list_registered_operators
from ritpas.sessions.cdrs import receive_cdr
from ritpas.sessions.ocpi_schemas import OcpiObjectKey
from ritpas.sessions.ocpi_sessions import receive_session

logger = structlog.get_logger()

RECEIVER_BY_MODULE: dict[str, Callable[[Operator, dict[str, Any]], object]] = {
    "sessions": receive_session,
    "cdrs": receive_cdr,
}


def receive_document(operator: Operator, module: str, document: Any) -> None:
    key = OcpiObjectKey.model_validate(document)
    if not has_party(operator.id, key.country_code, key.party_id):
        message = f"party={key.country_code}/{key.party_id} is not in the operator's credentials"
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, message)
    RECEIVER_BY_MODULE[module](operator, document)


def pull_module(operator: Operator, module: str, is_full: bool) -> None:
    for page in pull_pages(operator, module, is_full=is_full):
        for document in page:
            try:
                receive_document(operator, module, document)
            except (DataError, OcpiError, ValidationError) as error:
                logger.warning(
                    "ocpi_object_skipped", operator=operator.name, module=module, reason=str(error)
                )


def pull_sessions_and_cdrs(*, is_full: bool = False) -> list[str]:
    """Pull from every operator, and return one message for each pull that failed."""
    failures = []
    for operator in list_registered_operators():
        for module in RECEIVER_BY_MODULE:
            try:
                pull_module(operator, module, is_full)
            except OcpiRequestError as error:
                failures.append(f"operator={operator.name!r} module={module}: {error}")
    return failures
