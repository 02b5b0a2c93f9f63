from functools import partial
from urllib.parse import urlsplit

import pytest

from tests.factories.operators import OperatorFactory, create_operator_client
from tests.sessions.support import pick_fields
from tests.support.concurrency import run_concurrently

CDRS_PATH = "/ocpi/2.2.1/cdrs"


def test_cdr_settles_the_pending_transaction(api, ended_id, cpo):
    pending_transaction_id = api.get_session(ended_id)["transactionId"]

    cpo.push_cdr()

    assert api.list_transactions("id", "status", "amountCents", "vatCents", "kwh") == [
        (pending_transaction_id, "settled", 1210, 210, 20)
    ]
    assert pick_fields(api.get_session(ended_id), "costCents", "isSettled") == (1210, True)


def test_cdr_without_vat_uses_the_operators_rate_and_shows_no_vat(api, cpo):
    cpo.push_cdr(total_cost={"excl_vat": 10.0455, "incl_vat": None})

    assert api.list_transactions("amountCents", "vatCents") == [(1216, None)]


def test_half_a_cent_rounds_up_without_floating_point_error(api, cpo):
    cpo.push_cdr(total_cost={"excl_vat": 1.005, "incl_vat": 1.005})

    assert api.list_transactions("amountCents", "vatCents") == [(101, 0)]


@pytest.mark.parametrize("path", [CDRS_PATH, f"{CDRS_PATH}/"])
def test_location_header_leads_to_the_cdr(cpo, path):
    response = cpo.client.post(path, json=cpo.build_cdr())

    assert cpo.client.get(urlsplit(response.location).path).json["data"] == cpo.build_cdr()


def test_another_operator_cannot_read_the_cdr(cpo):
    path = urlsplit(cpo.client.post(CDRS_PATH, json=cpo.build_cdr()).location).path

    assert create_operator_client(OperatorFactory()).get(path).status_code == 404


def test_cdr_for_a_party_of_another_operator_is_refused(api, cpo):
    response = create_operator_client(OperatorFactory()).post(CDRS_PATH, json=cpo.build_cdr())

    assert response.status_code == 404
    assert api.list_transactions("id") == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"total_cost": {"excl_vat": 1e12}},
        {"total_cost": {"incl_vat": 1}},
        {"credit": True},
        {"cdr_location": "Loc1"},
        {"currency": "EURO"},
    ],
)
def test_invalid_cdr_answers_2001(api, cpo, overrides):
    response = cpo.client.post(CDRS_PATH, json=cpo.build_cdr(**overrides))

    assert response.json["status_code"] == 2001
    assert api.list_transactions("id") == []


def test_repeat_in_another_format_is_billed_once(api, cpo):
    cpo.push_cdr()

    cpo.push_cdr(id="CDR1", credit=None, total_energy=20.0, last_updated="2027-03-11T00:00:00")

    assert api.list_transactions("amountCents") == [(1210,)]


def test_different_content_under_one_id_answers_2001(api, cpo):
    cpo.push_cdr()

    response = cpo.client.post(CDRS_PATH, json=cpo.build_cdr(total_cost={"excl_vat": 99}))

    assert response.json["status_code"] == 2001
    assert api.list_transactions("amountCents") == [(1210,)]


def test_concurrent_sessions_and_cdrs_yield_one_session_and_transaction(api, operator, rfid_cpo):
    requests = [
        ("PUT", rfid_cpo.session_path, rfid_cpo.build_session("ACTIVE")),
        ("PUT", rfid_cpo.session_path, rfid_cpo.build_session("COMPLETED")),
        ("POST", CDRS_PATH, rfid_cpo.build_cdr()),
    ]

    responses = run_concurrently(
        [
            partial(create_operator_client(operator).open, path, method=method, json=body)
            for method, path, body in requests * 5
        ]
    )

    assert {response.json["status_code"] for response in responses} == {1000}
    assert len(api.list_sessions()) == 1
    assert api.list_transactions("status", "amountCents") == [("settled", 1210)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"session_id": None},
        {"authorization_reference": None},
        {"session_id": None, "authorization_reference": None},
        {"session_id": "Other", "start_date_time": "2027-03-10T10:00:03Z"},
    ],
)
def test_cdr_matches_its_session_with_incomplete_identifiers(api, ended_id, cpo, overrides):
    cpo.push_cdr(**overrides)

    assert api.list_transactions("sessionId", "status") == [(ended_id, "settled")]


def test_cdr_of_the_next_session_on_the_evse_does_not_settle_the_previous(api, ended_id, cpo):
    cpo.push_cdr(
        session_id=None,
        authorization_reference=None,
        start_date_time="2027-03-10T10:30:00Z",
        end_date_time="2027-03-10T11:00:00Z",
    )

    assert api.get_session(ended_id)["isSettled"] is False
    assert api.list_transactions("status") == [("pending",), ("settled",)]


def test_cdrs_with_a_placeholder_session_id_count_in_their_own_months(api, rfid_cpo, advance_time):
    rfid_cpo.push_cdr(session_id="#NA")
    advance_time(days=31)

    rfid_cpo.push_cdr(id="Cdr2", session_id="#NA", start_date_time="2027-04-10T09:00:00Z")

    assert api.list_transactions("budgetMonth") == [("2027-03-01",), ("2027-04-01",)]


def test_session_that_follows_its_cdr_changes_nothing(api, rfid_cpo):
    rfid_cpo.push_cdr(session_id=None)

    rfid_cpo.push_session("ACTIVE")
    rfid_cpo.push_session("COMPLETED", kwh=99)

    assert api.list_open_session_ids() == []
    assert api.list_transactions("status", "amountCents", "kwh") == [("settled", 1210, 20)]


def test_cdr_bills_a_session_whose_start_had_failed(api, charging_id, cpo, advance_time):
    advance_time(hours=1)

    cpo.push_cdr()

    assert api.get_failure(charging_id) == ("ended", None, None)
    assert api.list_transactions("sessionId", "amountCents") == [(charging_id, 1210)]


def test_cdr_is_billed_beyond_the_budget(api, cpo):
    cpo.push_cdr(total_cost={"excl_vat": 500, "incl_vat": 605})

    assert api.get_spent_cents("charge") == 60_500


def test_transaction_at_an_unknown_location_takes_the_address_from_the_cdr(api, rfid_cpo):
    rfid_cpo.push_cdr()

    assert api.list_transactions("merchantName", "address", "city", "countryCode") == [
        ("Kantoor Zuid", "Havenweg 4", "Gent", "BE")
    ]
