from datetime import timedelta

import pytest
import time_machine

from ritpas.charge_tokens.queries import find_current_token
from ritpas.charge_tokens.schemas import TokenShipment
from ritpas.charge_tokens.service import activate_token, ship_token
from ritpas.core.outbox import list_due_message_ids
from ritpas.memberships.service import deactivate_user
from ritpas.policies.service import set_policy
from tests.factories.accounts import build_policy_settings
from tests.factories.charge_tokens import (
    ActiveTokenFactory,
    RequestedTokenFactory,
    ShippedTokenFactory,
)
from tests.factories.operators import OperatorFactory, create_operator_client
from tests.fakes.ocpi import build_envelope_response
from tests.support.api_client import create_signed_in_client
from tests.support.outbox import deliver_outbox

UID = "04A1B2C3"
TOKEN_PATH = f"/tokens/NL/RIT/{UID}"


def report_token(client, incident_date="2026-01-09"):
    body = {"reason": "stolen", "incidentDate": incident_date, "addressKind": "company"}
    return client.post("/charge-token/report", json=body)


def list_pushed_validities(clients):
    return [body["valid"] for body in clients.ocpi.get_bodies("PUT", TOKEN_PATH)]


@pytest.mark.parametrize("token_factory", [ShippedTokenFactory, ActiveTokenFactory])
def test_report_moves_the_token_to_reported_lost_and_requests_another(client, user, token_factory):
    token = token_factory(user=user)

    replacement = report_token(client).json

    assert (replacement["state"], replacement["addressKind"]) == ("requested", "company")
    reported_token = replacement["replacedToken"]
    assert reported_token["id"] == str(token.id)
    assert (reported_token["state"], reported_token["reason"]) == ("reported_lost", "stolen")


def test_report_works_after_charging_has_been_disabled(client, user):
    token = ActiveTokenFactory(user=user)
    set_policy(user.id, build_policy_settings(limits={}))

    report_token(client)

    assert token.state == "reported_lost"


def test_retried_report_returns_the_same_replacement(client, user):
    ActiveTokenFactory(user=user)
    first_response = report_token(client)

    assert report_token(client).json == first_response.json


def test_report_is_refused_before_shipment(client, user):
    RequestedTokenFactory(user=user)

    assert report_token(client).json["code"] == "charge_token_not_shipped"


@pytest.mark.parametrize(
    ("incident_date", "expected_status"), [("2027-01-10", 200), ("2027-01-11", 422)]
)
@time_machine.travel("2027-01-09T23:30:00Z")
def test_incident_date_may_be_today_in_amsterdam_at_most(user, incident_date, expected_status):
    ActiveTokenFactory(user=user)

    response = report_token(create_signed_in_client(user), incident_date)

    assert response.status_code == expected_status


def test_activating_the_replacement_marks_the_reported_token_as_replaced(client, user):
    ActiveTokenFactory(user=user)
    report_token(client)
    ship_token(find_current_token(user).id, TokenShipment(uid=UID, printed_number="100450"))

    activate_token(user, "100450")

    assert client.get("/charge-token").json["replacedToken"]["state"] == "replaced"


def test_reported_token_is_blocked_before_any_operator_knows(client, user):
    ActiveTokenFactory(user=user, uid=UID)
    operator_client = create_operator_client(OperatorFactory())

    report_token(client)

    response = operator_client.post(f"/ocpi/2.2.1/tokens/{UID}/authorize")
    assert response.json["data"]["allowed"] == "BLOCKED"


def test_report_is_pushed_to_every_operator_that_receives_tokens(client, user, clients):
    ActiveTokenFactory(user=user, uid=UID)
    OperatorFactory(base_url="https://first.test")
    OperatorFactory(base_url="https://second.test")
    OperatorFactory(endpoints={})

    report_token(client)
    deliver_outbox()

    assert {request.url.host for request in clients.ocpi.requests} == {"first.test", "second.test"}
    assert list_pushed_validities(clients) == [False, False]


def test_block_is_resent_until_the_operator_acknowledges_it(client, user, clients):
    ActiveTokenFactory(user=user, uid=UID)
    OperatorFactory()
    status_codes = iter([3000, 3000, 1000])
    clients.ocpi.set_handler(
        "PUT", TOKEN_PATH, lambda _request: build_envelope_response(status_code=next(status_codes))
    )
    report_token(client)

    for hour_count in range(5):
        with time_machine.travel(timedelta(hours=hour_count)):
            deliver_outbox()

    assert list_pushed_validities(clients) == [False, False, False]


def test_block_is_not_resent_to_an_operator_that_was_unregistered(client, user):
    ActiveTokenFactory(user=user, uid=UID)
    operator = OperatorFactory()
    report_token(client)
    create_operator_client(operator).delete("/ocpi/2.2.1/credentials")

    deliver_outbox()

    with time_machine.travel(timedelta(hours=1)):
        assert list_due_message_ids() == []


def test_operator_converges_when_the_block_overtakes_the_activation(client, user, clients):
    def report_during_first_push(_request):
        if len(clients.ocpi.requests) == 1:
            report_token(client)
            deliver_outbox()
        return build_envelope_response()

    OperatorFactory()
    clients.ocpi.set_handler("PUT", TOKEN_PATH, report_during_first_push)
    activate_token(user, ShippedTokenFactory(user=user, uid=UID).printed_number)

    deliver_outbox()

    # The operator applied the activation after the first block, so a second block must follow.
    assert list_pushed_validities(clients) == [True, False, False]


def test_block_in_the_second_of_the_activation_has_a_newer_timestamp(user, clients):
    OperatorFactory()
    token = ShippedTokenFactory(user=user, uid=UID, published_at=None)

    with time_machine.travel("2027-01-10T09:00:00Z", tick=False):
        activate_token(user, token.printed_number)
        deliver_outbox()
        report_token(create_signed_in_client(user))
        deliver_outbox()

    timestamps = [body["last_updated"] for body in clients.ocpi.get_bodies("PUT", TOKEN_PATH)]
    assert timestamps == ["2027-01-10T09:00:00Z", "2027-01-10T09:00:01Z"]


def test_deactivation_blocks_the_token_at_the_operator(user, clients):
    ActiveTokenFactory(user=user, uid=UID)
    OperatorFactory()

    deactivate_user(user)
    deliver_outbox()

    assert list_pushed_validities(clients) == [False]
