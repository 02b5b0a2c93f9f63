import json
from functools import partial

import pytest

from ritpas.core.clock import get_current_time
from ritpas.memberships.service import delete_account
from ritpas.policies.service import set_policy
from tests.factories.accounts import UserFactory, build_policy_settings
from tests.factories.charge_tokens import (
    ActiveTokenFactory,
    RequestedTokenFactory,
    ShippedTokenFactory,
)
from tests.support.api_client import create_signed_in_client
from tests.support.concurrency import run_concurrently

COMPANY_ADDRESS = {"address": "Stationsplein 1", "postalCode": "3511 ED", "city": "Utrecht"}
TYPED_ADDRESS = {"address": " Lindelaan  12 ", "postalCode": "3581ab", "city": "Utrecht "}


def disable_charging(user):
    set_policy(user.id, build_policy_settings(limits={"fuel": 10_000}))


def test_user_who_may_charge_and_has_no_token_is_prompted(client):
    token = client.get("/charge-token").json

    assert (token["state"], token["shouldPrompt"]) == ("none", True)


def test_prompt_is_shown_once_across_devices(client, user):
    client.post("/charge-token/prompt-shown")

    assert create_signed_in_client(user).get("/charge-token").json["shouldPrompt"] is False


def test_user_who_may_not_charge_is_not_prompted(client, user):
    disable_charging(user)

    assert client.get("/charge-token").json["shouldPrompt"] is False


def test_user_with_a_token_is_not_prompted(client, user):
    RequestedTokenFactory(user=user)

    assert client.get("/charge-token").json["shouldPrompt"] is False


def test_request_delivers_to_the_company_by_default(client):
    token = client.post("/charge-token/request", json={}).json

    assert (token["state"], token["addressKind"]) == ("requested", "company")
    assert token["deliveryAddress"] == COMPANY_ADDRESS


def test_request_normalizes_a_home_address_as_typed(client):
    body = {"addressKind": "home", "homeAddress": TYPED_ADDRESS}

    token = client.post("/charge-token/request", json=body).json

    expected_address = {"address": "Lindelaan 12", "postalCode": "3581 AB", "city": "Utrecht"}
    assert token["deliveryAddress"] == expected_address


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ({"addressKind": "home"}, "homeAddress must be given"),
        ({"addressKind": "company", "homeAddress": TYPED_ADDRESS}, "only if addressKind is home"),
        ({"addressKind": "home", "homeAddress": TYPED_ADDRESS | {"city": " "}}, "not be blank"),
        ({"addressKind": "home", "homeAddress": TYPED_ADDRESS | {"postalCode": "1"}}, "postcode"),
    ],
)
def test_invalid_address_is_refused_with_the_cause(client, body, expected_message):
    response = client.post("/charge-token/request", json=body)

    [message] = response.json["fieldErrors"].values()
    assert expected_message in message


@pytest.mark.parametrize(
    "token_factory", [RequestedTokenFactory, ShippedTokenFactory, ActiveTokenFactory]
)
def test_request_outside_state_none_is_refused_with_the_reason(client, user, token_factory):
    token_factory(user=user)

    response = client.post("/charge-token/request", json={})

    assert (response.status_code, response.json["code"]) == (422, "charge_token_already_requested")


def test_request_is_refused_when_charging_is_disabled(client, user):
    disable_charging(user)

    response = client.post("/charge-token/request", json={})

    assert (response.status_code, response.json["code"]) == (403, "service_not_allowed")


def test_concurrent_requests_create_one_token(client):
    responses = run_concurrently([partial(client.post, "/charge-token/request", json={})] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 7


def test_list_requested_prints_only_the_tokens_to_ship(run_command):
    token = RequestedTokenFactory()
    ShippedTokenFactory()
    RequestedTokenFactory(user=UserFactory(deactivated_at=get_current_time()))

    record = json.loads(run_command("charge-tokens", "list-requested").stdout)

    assert record["id"] == str(token.id)
    assert (record["name"], record["address"]) == ("Sanne Visser", "Lindelaan 12")


def test_account_deletion_erases_the_delivery_address(user):
    token = ActiveTokenFactory(user=user)

    delete_account(user)

    assert (token.address, token.postal_code, token.city) == (None, None, None)
