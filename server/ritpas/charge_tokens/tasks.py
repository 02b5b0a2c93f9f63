"""Tells every charge operator whether a physical token is valid."""

from datetime import timedelta
from uuid import UUID

from ritpas.charge_tokens.models import ChargeToken
from ritpas.charge_tokens.ocpi_tokens import build_rfid_token
from ritpas.core.clock import get_current_time
from ritpas.core.database import db
from ritpas.core.outbox import outbox_task
from ritpas.operators.models import Operator
from ritpas.operators.outbound import find_endpoint_url, send_to_operator
from ritpas.operators.queries import list_registered_operators


def receives_tokens(operator: Operator) -> bool:
    return find_endpoint_url(operator, "tokens", "RECEIVER") is not None


@outbox_task("charge_tokens.push_token")
def push_token(token_id: UUID, operator_id: UUID) -> None:
    """Send the current state until it is stable, so that deliveries converge in any order."""
    token = db.session.get_one(ChargeToken, token_id)
    operator = db.session.get_one(Operator, operator_id)
    sent_token = None
    while receives_tokens(operator) and (ocpi_token := build_rfid_token(token)) != sent_token:
        path = (ocpi_token.country_code, ocpi_token.party_id, ocpi_token.uid)
        send_to_operator(operator, "PUT", "tokens", *path, body=ocpi_token)
        sent_token = ocpi_token
        db.session.expire_all()


def publish_token(token: ChargeToken) -> None:
    """Enqueue one message per operator, so that an unreachable one delays no other."""
    # `last_updated` has whole seconds, and an operator may ignore a version that is not newer.
    now = get_current_time().replace(microsecond=0)
    previous_time = token.published_at
    token.published_at = max(now, previous_time + timedelta(seconds=1)) if previous_time else now
    for operator in list_registered_operators():
        if receives_tokens(operator):
            push_token.enqueue(token.id, operator.id)
