from datetime import timedelta

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.operators import OperatorFactory
from tests.sessions.support import (
    ChargeOperatorApi,
    UserApi,
    create_connector,
    list_start_commands,
    list_stop_commands,
    pick_fields,
)
from tests.support.outbox import deliver_outbox

START_PATH = "/commands/START_SESSION"


def test_start_command_names_the_connector_and_the_session(charging_id, clients):
    [command] = list_start_commands(clients)

    assert pick_fields(command, "location_id", "evse_uid", "connector_id") == ("Loc1", "Evse1", "1")
    assert pick_fields(command["token"], "type", "valid") == ("APP_USER", True)
    assert command["authorization_reference"] == charging_id


@pytest.mark.usefixtures("charging_id")
def test_token_uid_of_the_start_command_fits_an_ocpp_id_tag(clients):
    [command] = list_start_commands(clients)

    assert len(command["token"]["uid"]) <= 20


def test_accepted_command_does_not_activate_the_session(api, charging_id, cpo, clients):
    cpo.push_command_result(list_start_commands(clients)[0], "ACCEPTED")
    cpo.push_session("PENDING")

    assert api.get_state(charging_id) == "starting"


def test_active_ocpi_session_activates_the_session(api, charging_id, cpo):
    cpo.push_session("ACTIVE", start_date_time="2027-03-10T10:00:07")

    session = api.get_session(charging_id)
    assert pick_fields(session, "state", "startedAt") == ("active", "2027-03-10T10:00:07Z")


def test_ocpi_session_without_a_reference_matches_by_token_and_evse(api, charging_id, cpo):
    cpo.push_session("ACTIVE", authorization_reference="", start_date_time="2027-03-10T10:00:20Z")

    assert [pick_fields(item, "id", "state") for item in api.list_sessions()] == [
        (charging_id, "active")
    ]


def test_ocpi_session_without_a_reference_prefers_the_retry_to_the_cancelled_start(
    api, connector, charging_id, cpo, advance_time
):
    api.stop_session(charging_id)
    advance_time(seconds=20)
    retry_id = api.start_charging(connector).json["id"]

    cpo.push_session("ACTIVE", authorization_reference=None, start_date_time="2027-03-10T10:00:05Z")

    assert (api.get_state(charging_id), api.get_state(retry_id)) == ("failed", "active")


def test_session_is_still_starting_after_59_seconds(api, charging_id, advance_time):
    advance_time(seconds=59)

    assert api.get_state(charging_id) == "starting"


def test_accepted_command_without_a_session_fails_after_60_seconds(api, charging_id, advance_time):
    advance_time(seconds=60)

    assert api.get_failure(charging_id) == ("failed", "start", "timeout")
    assert api.list_open_session_ids() == []
    assert api.list_transactions("id") == []


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        ({"data": {"result": "REJECTED"}}, "refused"),
        ({"data": {"result": "NOT_SUPPORTED"}}, "not_supported"),
        ({"status_code": 2003}, "refused"),
    ],
)
def test_refused_command_fails_the_session(api, connector, clients, reply, expected_reason):
    clients.ocpi.set_response("POST", START_PATH, **reply)
    session_id = api.start_charging(connector).json["id"]

    deliver_outbox()

    assert api.get_failure(session_id) == ("failed", "start", expected_reason)


@pytest.mark.parametrize(
    ("result", "expected_reason"),
    [
        ("EVSE_OCCUPIED", "connector_occupied"),
        ("EVSE_INOPERATIVE", "connector_offline"),
        ("FAILED", "refused"),
        ("TIMEOUT", "timeout"),
    ],
)
def test_refusal_by_the_charger_fails_the_session(
    api, charging_id, cpo, clients, result, expected_reason
):
    cpo.push_command_result(list_start_commands(clients)[0], result)

    assert api.get_failure(charging_id) == ("failed", "start", expected_reason)


def test_refusal_after_activation_is_ignored(api, active_charging_id, cpo, clients):
    cpo.push_command_result(list_start_commands(clients)[0], "FAILED")

    assert api.get_state(active_charging_id) == "active"


def test_another_operator_cannot_change_the_session(api, charging_id, clients):
    [command] = list_start_commands(clients)
    other_cpo = ChargeOperatorApi(OperatorFactory(), "UNKNOWN", authorization_reference=charging_id)

    other_cpo.push_command_result(command, "REJECTED")
    other_cpo.push_session("ACTIVE")
    other_cpo.push_cdr()

    assert api.get_state(charging_id) == "starting"


def test_start_command_is_retried_while_the_session_is_starting(
    api, connector, clients, advance_time
):
    clients.ocpi.is_down = True
    api.start_charging(connector)
    deliver_outbox()
    clients.ocpi.is_down = False

    advance_time(seconds=5)

    assert len(list_start_commands(clients)) == 1


def test_start_command_is_not_sent_after_a_worker_outage(api, connector, clients, time_machine):
    session_id = api.start_charging(connector).json["id"]
    time_machine.shift(timedelta(seconds=60))

    deliver_outbox()

    assert list_start_commands(clients) == []
    assert api.get_failure(session_id) == ("failed", "start", "timeout")


def test_start_command_is_not_sent_after_a_cancellation(api, connector, clients):
    session_id = api.start_charging(connector).json["id"]
    api.stop_session(session_id)

    deliver_outbox()

    assert list_start_commands(clients) == []
    assert api.get_failure(session_id) == ("failed", "start", "cancelled")


def test_cancelled_session_that_starts_anyway_is_stopped(api, charging_id, cpo, clients):
    api.stop_session(charging_id)

    cpo.push_session("ACTIVE")
    deliver_outbox()

    assert api.get_state(charging_id) == "stopping"
    assert len(list_stop_commands(clients)) == 1


def test_late_activation_reopens_the_failed_session(api, charging_id, cpo, advance_time):
    advance_time(seconds=70)

    cpo.push_session("ACTIVE")

    assert api.get_failure(charging_id) == ("active", None, None)
    assert api.list_open_session_ids() == [charging_id]


def test_reopened_session_blocks_a_second_one(api, cpo, advance_time):
    advance_time(seconds=70)
    cpo.push_session("ACTIVE")

    assert api.start_charging(create_connector("Loc2")).json["code"] == "session_already_open"


def test_late_activation_is_stopped_and_visible_when_the_user_charges_elsewhere(
    api, charging_id, cpo, advance_time
):
    advance_time(seconds=70)
    other_id = api.start_charging(create_connector("Loc2")).json["id"]

    cpo.push_session("ACTIVE")

    assert api.get_state(charging_id) == "stopping"
    assert api.list_open_session_ids() == [other_id, charging_id]


def test_late_activation_continues_when_the_user_retried_on_the_same_evse(
    api, connector, charging_id, cpo, advance_time
):
    advance_time(seconds=70)
    api.start_charging(connector)

    cpo.push_session("ACTIVE")

    assert api.get_state(charging_id) == "active"


def test_late_activation_is_stopped_when_another_user_has_taken_the_evse(
    api, connector, charging_id, cpo, advance_time
):
    advance_time(seconds=70)
    UserApi(UserFactory()).start_charging(connector)

    cpo.push_session("ACTIVE")

    assert api.get_state(charging_id) == "stopping"


@pytest.mark.usefixtures("active_charging_id")
def test_second_ocpi_session_under_one_reference_becomes_visible(api, operator, clients):
    [command] = list_start_commands(clients)
    second_cpo = ChargeOperatorApi.from_start_command(operator, command, session_id="Session2")

    second_cpo.push_session("ACTIVE")

    assert len(api.list_open_session_ids()) == 2
