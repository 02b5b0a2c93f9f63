import json

import pytest

from ritpas.operators.outbound import get_authorization
from ritpas.operators.queries import find_operator_by_name
from tests.factories.locations import ConnectorFactory
from tests.factories.operators import OperatorFactory, create_operator_client, create_token_client
from tests.fakes.ocpi import OPERATOR_URL, build_envelope_response
from tests.support.outbox import deliver_outbox

CREDENTIALS_URL = "/ocpi/2.2.1/credentials"
VERSIONS_URL = f"{OPERATOR_URL}/versions"
REGISTER = ("operators", "register", "--name=Hub", f"--versions-url={VERSIONS_URL}", "--token=A")


def build_credentials(party_ids=("CPO",), **overrides):
    roles = [{"role": "CPO", "country_code": "nl", "party_id": party_id} for party_id in party_ids]
    return {"token": "peer-token", "url": VERSIONS_URL, "roles": roles} | overrides


def is_authenticated(operator_client):
    return operator_client.get("/ocpi/versions").status_code == 200


@pytest.fixture(autouse=True)
def peer(clients):
    endpoint = {"identifier": "credentials", "url": f"{OPERATOR_URL}/credentials"}
    version = {"version": "2.2.1", "url": f"{OPERATOR_URL}/2.2.1"}
    clients.ocpi.set_response("GET", "/versions", [version])
    clients.ocpi.set_response("GET", "/2.2.1", {"version": "2.2.1", "endpoints": [endpoint]})
    clients.ocpi.set_response("POST", "/credentials", build_credentials(["abc", "XYZ"]))
    clients.ocpi.set_response("PUT", "/credentials", build_credentials())
    return clients.ocpi


@pytest.fixture
def invited_client(run_command):
    return create_token_client(run_command("operators", "invite", "--name=Hub").output.split()[-1])


def test_register_stores_every_party(run_command):
    run_command(*REGISTER, "--vat-percent=19")

    assert run_command("operators", "list").output == "Hub (VAT 19%): NL/ABC, NL/XYZ\n"


def test_register_stores_the_returned_token_encrypted(run_command):
    run_command(*REGISTER)

    operator = find_operator_by_name("Hub")
    assert get_authorization(operator).token == "peer-token"
    assert "peer-token" not in operator.encrypted_outbound_token


def test_peer_can_call_back_during_registration(run_command, peer):
    callback_results = []

    def handle_credentials(request):
        token = json.loads(request.content)["token"]
        callback_results.append(is_authenticated(create_token_client(token)))
        return build_envelope_response(build_credentials())

    peer.set_handler("POST", "/credentials", handle_credentials)

    run_command(*REGISTER)

    assert callback_results == [True]


def test_failed_registration_can_be_repeated(run_command, peer):
    peer.is_down = True
    first_result = run_command(*REGISTER)
    peer.is_down = False

    assert (first_result.exit_code, run_command(*REGISTER).exit_code) == (1, 0)


def test_register_refuses_a_registered_name(run_command):
    run_command(*REGISTER)

    assert "name='Hub' is already registered" in run_command(*REGISTER).output


def test_token_a_does_not_reach_other_modules(invited_client):
    assert invited_client.get("/ocpi/2.2.1/locations/NL/CPO/L1").status_code == 401


def test_post_replaces_token_a(invited_client):
    token = invited_client.post(CREDENTIALS_URL, json=build_credentials()).json["data"]["token"]

    assert create_token_client(token).get(CREDENTIALS_URL).json["data"]["token"] == token
    assert not is_authenticated(invited_client)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_put_and_delete_before_registration_return_405(invited_client, method):
    response = invited_client.open(CREDENTIALS_URL, method=method, json=build_credentials())

    assert response.status_code == 405


def test_post_after_registration_returns_405():
    operator_client = create_operator_client(OperatorFactory())

    assert operator_client.post(CREDENTIALS_URL, json=build_credentials()).status_code == 405


@pytest.mark.parametrize(
    ("path", "data", "expected_status_code"),
    [
        ("/versions", "unexpected", 3001),
        ("/versions", [{"version": "2.1.1", "url": OPERATOR_URL}], 3002),
        ("/2.2.1", {"endpoints": []}, 3003),
    ],
)
def test_post_reports_an_unusable_peer(invited_client, peer, path, data, expected_status_code):
    peer.set_response("GET", path, data)

    response = invited_client.post(CREDENTIALS_URL, json=build_credentials())

    assert response.json["status_code"] == expected_status_code


@pytest.mark.parametrize(
    "overrides",
    [
        {"url": "http://operator.test"},
        {"url": "https://localhost"},
        {"token": "a\nb"},
        {"roles": []},
    ],
)
def test_post_refuses_invalid_credentials(invited_client, overrides):
    response = invited_client.post(CREDENTIALS_URL, json=build_credentials(**overrides))

    assert response.json["status_code"] == 2001


def test_post_refuses_the_party_of_another_operator(invited_client):
    OperatorFactory(party_keys=[("NL", "CPO")])

    response = invited_client.post(CREDENTIALS_URL, json=build_credentials())

    assert response.json["status_message"] == "party=NL/CPO belongs to another operator"


def test_put_rotates_both_tokens():
    operator = OperatorFactory()
    old_client = create_operator_client(operator)

    token = old_client.put(CREDENTIALS_URL, json=build_credentials()).json["data"]["token"]

    assert is_authenticated(create_token_client(token))
    assert not is_authenticated(old_client)
    assert get_authorization(operator).token == "peer-token"


@pytest.mark.parametrize(
    ("method", "party_ids", "expected_visibility"),
    [("DELETE", [], False), ("PUT", ["XYZ"], False), ("PUT", ["CPO"], True)],
)
def test_only_locations_of_a_removed_party_are_hidden(method, party_ids, expected_visibility):
    operator = OperatorFactory(party_keys=[("NL", "CPO"), ("NL", "XYZ")])
    location = ConnectorFactory(evse__location__party_id="CPO").evse.location

    body = build_credentials(party_ids)
    create_operator_client(operator).open(CREDENTIALS_URL, method=method, json=body)
    deliver_outbox()

    assert location.is_visible == expected_visibility


def test_rotate_command_retires_the_old_token(run_command, peer):
    operator = OperatorFactory()

    run_command("operators", "rotate", operator.name)

    [body] = peer.get_bodies("PUT", "/credentials")
    assert is_authenticated(create_token_client(body["token"]))
    assert not is_authenticated(create_operator_client(operator))


def test_failed_rotation_keeps_the_old_token(run_command, peer):
    operator = OperatorFactory()
    peer.is_down = True

    result = run_command("operators", "rotate", operator.name)

    assert result.exit_code == 1
    assert is_authenticated(create_operator_client(operator))


def test_unregister_revokes_access_when_the_peer_is_down(run_command, peer):
    operator = OperatorFactory()
    peer.is_down = True

    result = run_command("operators", "unregister", operator.name, "--yes")

    assert "was not notified" in result.output
    assert not is_authenticated(create_operator_client(operator))


def test_set_vat_changes_the_rate(run_command):
    OperatorFactory(name="Hub")

    run_command("operators", "set-vat", "Hub", "8.1")

    assert run_command("operators", "list").output == "Hub (VAT 8.1%): NL/CPO\n"
