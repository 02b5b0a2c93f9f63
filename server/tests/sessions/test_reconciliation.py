import json
import math

import httpx
import pytest

from ritpas.sessions.tasks import pull_charge_operators
from tests.factories.accounts import UserFactory
from tests.factories.operators import OperatorFactory
from tests.sessions.support import ChargeOperatorApi


@pytest.fixture
def unassigned_record(operator, run_command):
    ChargeOperatorApi(operator, "UNKNOWN").push_cdr()
    return json.loads(run_command("sessions", "list-unbilled").stdout)


def test_pull_reopens_a_session_whose_activation_was_not_pushed(
    api, charging_id, cpo, clients, advance_time
):
    clients.ocpi.objects_by_module["sessions"] = [cpo.build_session("ACTIVE")]
    advance_time(seconds=90)

    pull_charge_operators()

    assert api.get_state(charging_id) == "active"


def test_pull_bills_a_cdr_that_was_not_pushed(api, active_charging_id, cpo, clients):
    clients.ocpi.objects_by_module["cdrs"] = [cpo.build_cdr()]

    pull_charge_operators()

    assert api.list_transactions("sessionId", "status") == [(active_charging_id, "settled")]


def test_pull_does_not_bill_a_pushed_cdr_again(api, cpo, clients):
    cpo.push_cdr()
    clients.ocpi.objects_by_module["cdrs"] = [cpo.build_cdr()]

    pull_charge_operators()

    assert api.list_transactions("amountCents") == [(1210,)]


def test_pull_skips_invalid_objects_and_other_parties(api, cpo, clients):
    clients.ocpi.objects_by_module["cdrs"] = [
        "not an object",
        cpo.build_cdr(id="Invalid", total_cost=None),
        cpo.build_cdr(id="Foreign", party_id="XXX"),
        cpo.build_cdr(),
    ]

    pull_charge_operators()

    assert api.list_transactions("amountCents") == [(1210,)]


def test_pull_skips_an_object_that_postgresql_cannot_store(api, cpo, clients):
    cdrs = [cpo.build_cdr(id="Unstorable", total_time=math.nan), cpo.build_cdr()]
    body = json.dumps({"status_code": 1000, "data": cdrs})
    clients.ocpi.set_handler("GET", "/cdrs", lambda _request: httpx.Response(200, text=body))

    pull_charge_operators()

    assert api.list_transactions("amountCents") == [(1210,)]


def test_failing_operator_is_reported_and_does_not_stop_the_pull(api, cpo, clients, run_command):
    OperatorFactory(name="failing", base_url="https://operator.test/failing")
    clients.ocpi.set_response("GET", "/failing/sessions", status_code=3000, http_status=500)
    clients.ocpi.objects_by_module["cdrs"] = [cpo.build_cdr()]

    result = run_command("sessions", "pull")

    assert result.exit_code == 1
    assert "operator='failing' module=sessions" in result.output
    assert api.list_transactions("amountCents") == [(1210,)]


@pytest.mark.usefixtures("operator")
def test_full_pull_sends_no_date_from(clients, run_command):
    run_command("sessions", "pull")

    run_command("sessions", "pull", "--full")

    assert "date_from" not in clients.ocpi.requests[-1].url.params


def test_cdr_with_an_unknown_token_is_listed_as_unassigned(unassigned_record):
    assert unassigned_record["status"] == "unassigned"
    assert unassigned_record["cdr"]["cdr_token"]["uid"] == "UNKNOWN"


def test_assigning_a_cdr_bills_the_user(api, user, unassigned_record, run_command):
    result = run_command("sessions", "assign-cdr", unassigned_record["record_id"], user.email)

    assert result.stdout == "Status: billed\n"
    assert api.list_transactions("status", "amountCents") == [("settled", 1210)]


def test_cdr_cannot_be_assigned_twice(user, unassigned_record, run_command):
    record_id = unassigned_record["record_id"]
    run_command("sessions", "assign-cdr", record_id, user.email)

    result = run_command("sessions", "assign-cdr", record_id, UserFactory().email)

    assert result.exit_code == 1
    assert f"No unassigned CDR has record_id={record_id}" in result.output


def test_cdr_cannot_be_assigned_to_an_unknown_address(unassigned_record, run_command):
    result = run_command("sessions", "assign-cdr", unassigned_record["record_id"], "a@b.example")

    assert result.exit_code == 1
    assert "No linked user has email=a@b.example" in result.output
