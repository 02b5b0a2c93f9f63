import json
from uuid import uuid4

from flask import current_app
from standardwebhooks import Webhook

from ritpas.core.clock import get_current_time
from ritpas.core.config import get_settings

FUEL_STATION = {
    "id": "merchant_1",
    "terminal_id": "terminal_1",
    "name": "Tankpunt De Lucht",
    "mcc": "5542",
    "address": "Rijksweg 2",
    "city": "Bruchem",
    "country_code": "NL",
}


def build_signature_headers(body, secret=None, sent_at=None):
    secret = secret or get_settings().card_issuer_webhook_secret.get_secret_value()
    sent_at = sent_at or get_current_time()
    return {
        "webhook-id": "message_1",
        "webhook-timestamp": str(int(sent_at.timestamp())),
        "webhook-signature": Webhook(secret).sign("message_1", sent_at, body),
    }


def post_webhook(endpoint, body, headers=None):
    return current_app.test_client().post(
        f"/webhooks/card-issuer/{endpoint}",
        data=body,
        content_type="application/json",
        headers=build_signature_headers(body) if headers is None else headers,
    )


def send_payload(payload):
    """Send an authorization request or an event, and require that it is accepted."""
    endpoint, expected_status = ("events", 204) if "type" in payload else ("authorizations", 200)
    response = post_webhook(endpoint, json.dumps(payload))
    assert response.status_code == expected_status, response.text
    return response.get_json(silent=True)


class CardPayment:
    """Builds and sends the issuer's messages about one authorization."""

    def __init__(self, issuer_card_id, **merchant_fields):
        self._shared_fields = {
            "card_id": issuer_card_id,
            "authorization_id": str(uuid4()),
            "currency": "EUR",
            "merchant": FUEL_STATION | merchant_fields,
        }

    def build_request(self, amount_cents, **fields):
        defaults = {"request_id": str(uuid4()), "kind": "initial"}
        return self._build_payload(amount_cents, defaults | fields)

    def build_event(self, event_type, amount_cents, **fields):
        defaults = {"event_id": str(uuid4()), "type": event_type}
        return self._build_payload(amount_cents, defaults | fields)

    def request_authorization(self, amount_cents, **fields):
        return send_payload(self.build_request(amount_cents, **fields))

    def send_event(self, event_type, amount_cents, **fields):
        send_payload(self.build_event(event_type, amount_cents, **fields))

    def _build_payload(self, amount_cents, fields):
        defaults = {"amount_cents": amount_cents, "occurred_at": get_current_time().isoformat()}
        return self._shared_fields | defaults | fields


def list_transaction_values(client, *field_names):
    """Return one tuple per transaction, oldest first."""
    items = client.get("/transactions").json["items"]
    return [tuple(item[field_name] for field_name in field_names) for item in reversed(items)]


def list_amounts(client):
    return list_transaction_values(client, "status", "amountCents")


def get_total_spent_cents(client):
    return client.get("/me/budgets").json["totalSpentCents"]
