import re
from datetime import UTC, datetime

import pytest

from ritpas.charge_tokens.ocpi_tokens import find_user_by_token, get_app_user_token
from ritpas.locations.ocpi_ids import derive_location_id
from ritpas.memberships.service import deactivate_user
from ritpas.policies.service import set_policy
from tests.factories.accounts import UserFactory, build_policy_settings
from tests.factories.charge_tokens import (
    ActiveTokenFactory,
    RequestedTokenFactory,
    ShippedTokenFactory,
)
from tests.factories.locations import ChargeLocationFactory
from tests.factories.operators import OperatorFactory, create_operator_client
from tests.factories.transactions import TransactionFactory
from tests.support.database import record_queries

TOKENS_URL = "/ocpi/2.2.1/tokens"


@pytest.fixture
def user():
    return UserFactory(policy__region="BENELUX", policy__limits={"charge": 5000})


@pytest.fixture
def token(user):
    published_at = datetime(2027, 1, 8, 9, 30, tzinfo=UTC)
    return ActiveTokenFactory(
        user=user, uid="04A1B2C3", printed_number="100450", published_at=published_at
    )


@pytest.fixture
def operator_client():
    return create_operator_client(OperatorFactory())


def request_decision(operator_client, uid, **options):
    return operator_client.post(f"{TOKENS_URL}/{uid}/authorize", **options).json["data"]["allowed"]


def list_uids(response):
    return [token["uid"] for token in response.json["data"]]


def test_authorization_returns_the_token_and_the_location(operator_client, token):
    location = {"location_id": "LOC1", "evse_uids": ["EVSE1"]}

    response = operator_client.post(f"{TOKENS_URL}/04a1b2c3/authorize", json=location)

    assert response.json["data"] == {
        "allowed": "ALLOWED",
        "location": location,
        "token": {
            "country_code": "NL",
            "party_id": "RIT",
            "uid": "04A1B2C3",
            "type": "RFID",
            "contract_id": f"NL-RIT-C{token.account.contract_number:08d}",
            "visual_number": "100450",
            "issuer": "Ritpas",
            "valid": True,
            "whitelist": "NEVER",
            "last_updated": "2027-01-08T09:30:00Z",
        },
    }


def test_app_user_token_is_authorized_by_its_type(operator_client, user):
    uid = get_app_user_token(user).uid

    assert request_decision(operator_client, uid, query_string={"type": "APP_USER"}) == "ALLOWED"


@pytest.mark.parametrize("path", ["FFFFFFFF/authorize", "04A1B2C3/authorize?type=APP_USER"])
def test_unknown_token_returns_404_with_2004(operator_client, token, path):
    response = operator_client.post(f"{TOKENS_URL}/{path}")

    assert (response.status_code, response.json["status_code"]) == (404, 2004)


def test_token_is_blocked_until_it_is_activated(operator_client):
    assert request_decision(operator_client, ShippedTokenFactory().uid) == "BLOCKED"


def test_token_of_a_deactivated_user_is_blocked(operator_client, user, token):
    deactivate_user(user)

    assert request_decision(operator_client, token.uid) == "BLOCKED"


def test_exhausted_budget_gives_no_credit(operator_client, user, token):
    TransactionFactory(user_id=user.id, service="charge", amount_cents=5000)

    assert request_decision(operator_client, token.uid) == "NO_CREDIT"


def test_disabled_charging_is_not_allowed(operator_client, user, token):
    set_policy(user.id, build_policy_settings(limits={"fuel": 5000}))

    assert request_decision(operator_client, token.uid) == "NOT_ALLOWED"


@pytest.mark.parametrize(
    ("country_code", "expected_decision"), [("BE", "ALLOWED"), ("DE", "NOT_ALLOWED")]
)
def test_country_of_the_location_must_be_in_the_region(
    operator_client, token, country_code, expected_decision
):
    ChargeLocationFactory(id=derive_location_id("NL", "CPO", "LOC1"), country_code=country_code)

    decision = request_decision(operator_client, token.uid, json={"location_id": "loc1"})

    assert decision == expected_decision


@pytest.mark.parametrize(
    ("headers", "expected_decision"),
    [
        ({"OCPI-from-country-code": "NL", "OCPI-from-party-id": "AAA"}, "ALLOWED"),
        ({"OCPI-from-country-code": "DE", "OCPI-from-party-id": "BBB"}, "NOT_ALLOWED"),
        ({}, "NOT_ALLOWED"),
    ],
)
def test_unknown_location_is_judged_by_the_calling_party(token, headers, expected_decision):
    hub_client = create_operator_client(OperatorFactory(party_keys=[("NL", "AAA"), ("DE", "BBB")]))

    assert request_decision(hub_client, token.uid, headers=headers) == expected_decision


def test_blocked_token_still_identifies_its_user(user, token):
    deactivate_user(user)

    assert find_user_by_token("04a1b2c3", "RFID") == user


@pytest.mark.parametrize("url", [TOKENS_URL, f"{TOKENS_URL}/"])
def test_list_has_only_the_shipped_tokens(operator_client, token, url):
    RequestedTokenFactory()

    assert list_uids(operator_client.get(url)) == ["04A1B2C3"]


def test_list_is_paged_by_the_link_header(operator_client):
    expected_uids = [token.uid for token in ActiveTokenFactory.create_batch(3)]

    first_page = operator_client.get(f"{TOKENS_URL}?limit=2&date_from=2020-01-01T00:00:00")
    last_page = operator_client.get(re.match(r"<(.+)>", first_page.headers["Link"])[1])

    assert list_uids(first_page) + list_uids(last_page) == expected_uids
    assert (last_page.headers["X-Total-Count"], last_page.headers.get("Link")) == ("3", None)


@pytest.mark.parametrize(
    ("parameter_name", "expected_uids"), [("date_from", ["04A1B2C3"]), ("date_to", [])]
)
def test_date_from_is_inclusive_and_date_to_exclusive(
    operator_client, token, parameter_name, expected_uids
):
    response = operator_client.get(f"{TOKENS_URL}?{parameter_name}=2027-01-08T09:30:00Z")

    assert list_uids(response) == expected_uids


@pytest.mark.parametrize("query", ["offset=-1", f"offset={10**30}", "limit=0", "date_from=today"])
def test_invalid_list_parameter_returns_2001(operator_client, query):
    assert operator_client.get(f"{TOKENS_URL}?{query}").json["status_code"] == 2001


def test_list_executes_three_queries(operator_client):
    ActiveTokenFactory.create_batch(3)

    with record_queries() as statements:
        operator_client.get(TOKENS_URL)

    assert len(statements) == 3
