"""Sessions that start with the physical charge token."""

import pytest

from ritpas.charge_tokens.models import ChargeTokenState
from tests.factories.charge_tokens import ActiveTokenFactory
from tests.sessions.support import ChargeOperatorApi, list_stop_commands, pick_fields
from tests.support.outbox import deliver_outbox


def test_session_with_an_unknown_token_is_stored_unassigned(api, operator):
    cpo = ChargeOperatorApi(operator, "UNKNOWN")

    cpo.push_session("ACTIVE")

    assert cpo.client.get(cpo.session_path).json["data"] == cpo.build_session("ACTIVE")
    assert api.list_sessions() == []


def test_session_started_with_the_token_shows_in_the_app(api, connector, rfid_cpo):
    rfid_cpo.push_session("ACTIVE", kwh=2)

    [session] = api.list_sessions()
    assert pick_fields(session, "state", "origin", "costCents") == ("active", "token", 124)
    assert session["connector"]["id"] == str(connector.id)


def test_session_started_with_the_token_can_be_stopped_in_the_app(api, rfid_cpo, clients):
    rfid_cpo.push_session("ACTIVE")

    api.stop_session(api.list_open_session_ids()[0])
    deliver_outbox()

    assert [command["session_id"] for command in list_stop_commands(clients)] == ["Session1"]


def test_token_session_at_an_unknown_location_shows_the_operators_total(api, rfid_cpo):
    rfid_cpo.push_session("ACTIVE", total_cost={"excl_vat": 2})

    [session] = api.list_sessions()
    assert pick_fields(session, "location", "connector", "costCents") == (None, None, 242)


def test_token_session_is_separate_from_an_app_start_on_the_same_evse(api, charging_id, rfid_cpo):
    rfid_cpo.push_session("ACTIVE")

    assert api.get_state(charging_id) == "starting"
    assert len(api.list_open_session_ids()) == 2


def test_reservation_is_not_a_session(api, rfid_cpo):
    rfid_cpo.push_session("RESERVATION", evse_uid="#NA", connector_id="#NA")

    assert api.list_sessions() == []


def test_cdr_of_a_token_that_was_reported_later_is_billed(api, user, operator):
    token = ActiveTokenFactory(user=user, state=ChargeTokenState.REPORTED_LOST)

    ChargeOperatorApi(operator, token.uid.lower()).push_cdr()

    assert api.list_transactions("source", "amountCents") == [("charge_token", 1210)]


@pytest.mark.parametrize(
    ("start_time", "expected_state"),
    [("2027-03-10T10:04:00Z", "active"), ("2027-03-10T10:06:00Z", "stopping")],
)
def test_session_is_stopped_only_if_it_started_after_its_token_was_reported(
    api, rfid_cpo, advance_time, start_time, expected_state
):
    advance_time(minutes=5)
    report = {"reason": "stolen", "incidentDate": "2027-03-10"}
    api.send_request("POST", "/charge-token/report", report)
    advance_time(minutes=2)

    rfid_cpo.push_session("ACTIVE", start_date_time=start_time)

    assert [session["state"] for session in api.list_sessions()] == [expected_state]
