"""START_SESSION and STOP_SESSION, and the operator's replies to them."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from ritpas.charge_tokens.ocpi_tokens import get_app_user_token
from ritpas.clients.ocpi import OcpiRequestError
from ritpas.core.database import db
from ritpas.operators.models import Operator
from ritpas.operators.outbound import find_endpoint_url, send_to_operator
from ritpas.operators.urls import build_ocpi_url
from ritpas.sessions.lifecycle import assume_end, edit_session
from ritpas.sessions.models import FailureReason, MobilitySession, OperatorSession
from ritpas.sessions.ocpi_schemas import OcpiCommandReply
from ritpas.sessions.queries import list_session_ids
from ritpas.sessions.state_machine import Event, Phase

CLIENT_ERROR_STATUS_CODES = range(2000, 3000)
STOP_PHASES = (Phase.STOPPING, Phase.STOP_FAILED)

FAILURE_REASON_BY_RESULT = {
    "EVSE_INOPERATIVE": FailureReason.CONNECTOR_OFFLINE,
    "EVSE_OCCUPIED": FailureReason.CONNECTOR_OCCUPIED,
    "NOT_SUPPORTED": FailureReason.NOT_SUPPORTED,
    "TIMEOUT": FailureReason.TIMEOUT,
}


class CommandType(StrEnum):
    START_SESSION = "START_SESSION"
    STOP_SESSION = "STOP_SESSION"


def accepts_commands(operator: Operator) -> bool:
    return find_endpoint_url(operator, "commands", "RECEIVER") is not None


def build_start_fields(session: MobilitySession) -> dict[str, Any]:
    assert session.connector is not None
    evse = session.connector.evse
    return {
        "token": get_app_user_token(session.user).model_dump(mode="json"),
        "location_id": evse.location.external_id,
        "evse_uid": evse.uid,
        "connector_id": session.connector.external_id,
        "authorization_reference": str(session.id),
    }


def build_stop_fields(session: MobilitySession) -> dict[str, Any]:
    key = (session.party_country_code, session.party_id, session.operator_session_id)
    return {"session_id": str(db.session.get_one(OperatorSession, key).document["id"])}


def post_command(session: MobilitySession, command: CommandType, fields: dict[str, Any]) -> str:
    """Return the synchronous result. OcpiRequestError means that the outcome is unknown."""
    assert session.operator is not None
    assert session.party_country_code is not None
    assert session.party_id is not None
    if not accepts_commands(session.operator):
        return "NOT_SUPPORTED"
    body = fields | {"response_url": build_ocpi_url("commands", command, str(session.command_id))}
    recipient = (session.party_country_code, session.party_id)
    try:
        reply = send_to_operator(
            session.operator, "POST", "commands", command, body=body, recipient=recipient
        )
    except OcpiRequestError as error:
        if error.status_code in CLIENT_ERROR_STATUS_CODES:
            return "REJECTED"
        raise
    return OcpiCommandReply.model_validate(reply).result


def send_charging_command(session: MobilitySession, command_id: UUID) -> None:
    """Send the command that the session's phase calls for, if any. Call outside `atomic`."""
    if session.phase == Phase.STARTING:
        command, fields = CommandType.START_SESSION, build_start_fields(session)
    elif session.phase in STOP_PHASES:
        command, fields = CommandType.STOP_SESSION, build_stop_fields(session)
    else:
        return
    apply_result(session.id, command, command_id, post_command(session, command, fields))


def receive_command_result(
    operator: Operator, command: CommandType, command_id: UUID, result: str
) -> None:
    """Ignore the result if `command_id` is unknown, superseded or another operator's."""
    for session_id in list_session_ids(
        MobilitySession.command_id == command_id, MobilitySession.operator_id == operator.id
    ):
        apply_result(session_id, command, command_id, result)


def apply_result(session_id: UUID, command: CommandType, command_id: UUID, result: str) -> None:
    # Only a Session or a CDR proves that charging has started or ended.
    if result == "ACCEPTED":
        return
    reason = FAILURE_REASON_BY_RESULT.get(result, FailureReason.REFUSED)
    with edit_session(session_id) as session:
        if session.command_id != command_id:
            return
        if command == CommandType.START_SESSION:
            session.apply_event(Event.FAIL_START, reason)
        elif result == "UNKNOWN_SESSION":
            assume_end(session)
        else:
            session.apply_event(Event.FAIL_STOP, reason)
