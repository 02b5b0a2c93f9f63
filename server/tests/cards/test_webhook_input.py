import json
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from ritpas.cards.models import IssuerMessage
from ritpas.core.clock import get_current_time
from ritpas.core.database import db
from tests.support.card_issuer import (
    FUEL_STATION,
    build_signature_headers,
    list_transaction_values,
    post_webhook,
)

OTHER_SECRET = "whsec_b3RoZXItc2VjcmV0LTAxMjM0NTY3ODlhYmNkZWY="

INVALID_HEADER_BUILDERS = {
    "missing": lambda _body: {},
    "wrong secret": lambda body: build_signature_headers(body, secret=OTHER_SECRET),
    "other body": lambda body: build_signature_headers(body.replace("EUR", "USD")),
    "stale": lambda body: build_signature_headers(
        body, sent_at=get_current_time() - timedelta(minutes=6)
    ),
    "future": lambda body: build_signature_headers(
        body, sent_at=get_current_time() + timedelta(minutes=6)
    ),
    "malformed signature": lambda body: build_signature_headers(body) | {"webhook-signature": "é"},
    "malformed time": lambda body: build_signature_headers(body) | {"webhook-timestamp": "nan"},
}


@pytest.fixture(params=["authorizations", "events"])
def endpoint(request):
    return request.param


@pytest.fixture
def payload(endpoint, payment):
    if endpoint == "events":
        return payment.build_event("transaction.cleared", 1000)
    return payment.build_request(1000)


def count_messages():
    return db.session.scalar(select(func.count()).select_from(IssuerMessage))


@pytest.mark.parametrize("case_name", INVALID_HEADER_BUILDERS)
def test_invalid_signature_returns_401_and_changes_nothing(client, endpoint, payload, case_name):
    body = json.dumps(payload)

    response = post_webhook(endpoint, body, INVALID_HEADER_BUILDERS[case_name](body))

    assert response.status_code == 401
    assert count_messages() == 0
    assert client.get("/transactions").json["items"] == []


def test_one_valid_signature_suffices_during_secret_rotation(endpoint, payload):
    body = json.dumps(payload)
    headers = build_signature_headers(body)
    other_signature = build_signature_headers(body, secret=OTHER_SECRET)["webhook-signature"]
    headers["webhook-signature"] = f"{other_signature} {headers['webhook-signature']}"

    post_webhook(endpoint, body, headers)

    assert count_messages() == 1


def test_signature_is_verified_before_the_body_is_parsed(endpoint):
    assert post_webhook(endpoint, "{not json", headers={}).status_code == 401


@pytest.mark.parametrize(
    ("fields", "expected_field_name"),
    [
        ({"amount_cents": -1}, "amount_cents"),
        ({"amount_cents": 12.5}, "amount_cents"),
        ({"amount_cents": 10**30}, "amount_cents"),
        ({"currency": "USD"}, "currency"),
        ({"card_id": "c" * 101}, "card_id"),
        ({"occurred_at": "2027-01-10T09:00:00"}, "occurred_at"),
        ({"occurred_at": "9999-12-31T23:59:59Z"}, "occurred_at"),
        ({"merchant": FUEL_STATION | {"country_code": "NLD"}}, "merchant.country_code"),
        ({"purchase": {"litres": 1e300}}, "purchase.litres"),
        ({"purchase": {"litres": "1e-99999"}}, "purchase.litres"),
    ],
)
def test_invalid_field_returns_422_with_its_name(endpoint, payload, fields, expected_field_name):
    response = post_webhook(endpoint, json.dumps(payload | fields))

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [expected_field_name]


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param("{not json", 400, id="malformed"),
        pytest.param(b"\xff\xfe", 400, id="not UTF-8"),
        pytest.param('{"card_id": "\\u0000"}', 400, id="NUL"),
        pytest.param("[" * 5000 + "]" * 5000, 400, id="deep nesting"),
        pytest.param("[]", 422, id="not an object"),
        pytest.param(" " * 70_000, 413, id="oversized"),
    ],
)
def test_unreadable_body_is_refused(endpoint, body, expected_status):
    assert post_webhook(endpoint, body).status_code == expected_status


@pytest.mark.parametrize(
    "fields",
    [
        {"is_final": None, "partial_approval_supported": None},
        {"currency": "eur"},
        {"merchant": FUEL_STATION | {"terminal_id": ""}},
        {"merchant": FUEL_STATION | {"mcc": 5542}},
        {"merchant": FUEL_STATION | {"address": "x" * 201}},
    ],
)
def test_unambiguous_variant_of_a_payload_is_booked(client, endpoint, payload, fields):
    post_webhook(endpoint, json.dumps(payload | fields))

    assert list_transaction_values(client, "service", "amountCents") == [("fuel", 1000)]
