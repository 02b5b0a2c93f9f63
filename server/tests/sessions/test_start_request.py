from collections import Counter
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from ritpas.locations.enums import ConnectorStatus
from ritpas.policies.models import Service
from tests.factories.accounts import UserFactory
from tests.factories.locations import ConnectorFactory, GarageFactory, ParkingZoneFactory
from tests.factories.operators import OperatorFactory
from tests.factories.transactions import TransactionFactory
from tests.sessions.support import (
    UserApi,
    build_charging_request,
    build_parking_request,
    create_connector,
    list_start_commands,
    pick_fields,
)
from tests.support.api_client import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.outbox import deliver_outbox


def assert_refused(api, response, expected_status, expected_code):
    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert api.list_sessions() == []


def start_concurrently(users_and_bodies):
    return run_concurrently(
        [
            partial(create_signed_in_client(user).post, "/sessions", json=body)
            for user, body in users_and_bodies
        ]
    )


def count_outcomes(responses):
    return Counter(response.json.get("code", "created") for response in responses)


def test_start_returns_a_starting_session_with_its_location_and_tariff(api, connector):
    response = api.start_charging(connector)

    session = response.json
    assert response.status_code == 201
    assert pick_fields(session, "state", "origin", "endedAt") == ("starting", "app", None)
    assert pick_fields(session, "tariffCentsPerKwh", "currency") == (62, "EUR")
    assert pick_fields(session["location"], "name", "lat") == ("Laadplein Jaarbeurs", 52.09)
    assert pick_fields(session["connector"], "type", "kw", "evseNumber") == ("ccs", 150, "1041")


def test_start_is_refused_when_the_budget_is_used_up(connector):
    user = UserFactory(policy__limits={Service.CHARGE: 5000})
    TransactionFactory(user_id=user.id, service=Service.CHARGE, amount_cents=5000)
    api = UserApi(user)

    assert_refused(api, api.start_charging(connector), 403, "budget_exhausted")


def test_start_is_allowed_with_one_cent_of_budget(connector):
    user = UserFactory(policy__limits={Service.CHARGE: 5000})
    TransactionFactory(user_id=user.id, service=Service.CHARGE, amount_cents=4999)

    assert UserApi(user).start_charging(connector).status_code == 201


def test_start_is_refused_for_a_disabled_service(zone):
    api = UserApi(UserFactory(policy__limits={Service.CHARGE: 5000}))

    assert_refused(api, api.start_parking(zone), 403, "service_not_allowed")


def test_start_is_refused_outside_the_region():
    api = UserApi(UserFactory(policy__region="BENELUX"))
    connector = create_connector(evse__location__country_code="DE")

    assert_refused(api, api.start_charging(connector), 403, "region_not_allowed")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"evse__status": ConnectorStatus.OCCUPIED}, "connector_occupied"),
        ({"evse__status": ConnectorStatus.OFFLINE}, "connector_offline"),
        ({"evse__can_start_remotely": False}, "remote_start_unsupported"),
    ],
)
def test_start_is_refused_on_an_unusable_connector(api, overrides, expected_code):
    assert_refused(api, api.start_charging(create_connector(**overrides)), 422, expected_code)


def test_start_is_refused_when_the_operator_has_no_commands_module(api):
    OperatorFactory(endpoints={})

    assert_refused(api, api.start_charging(create_connector()), 422, "remote_start_unsupported")


@pytest.mark.usefixtures("charging_id")
def test_another_connector_of_an_evse_with_a_session_is_occupied(connector):
    other_api = UserApi(UserFactory())
    sibling_connector = ConnectorFactory(evse=connector.evse, external_id="2")

    response = other_api.start_charging(sibling_connector)

    assert_refused(other_api, response, 422, "connector_occupied")


def test_connector_of_another_location_is_not_found(api, connector):
    response = api.start_charging(connector, connectorId=str(create_connector("Loc2").id))

    assert_refused(api, response, 404, "not_found")


def test_unknown_location_is_not_found(api, zone):
    assert_refused(api, api.start_parking(zone, locationId=str(uuid4())), 404, "not_found")


def test_removed_zone_is_not_found(api):
    assert_refused(api, api.start_parking(ParkingZoneFactory(filter_mask=0)), 404, "not_found")


def test_parking_cannot_start_at_a_garage(api):
    assert_refused(api, api.start_parking(GarageFactory()), 404, "not_found")


@pytest.mark.parametrize("overrides", [{"connectorId": None}, {"endsAt": "2027-03-10T12:00:00Z"}])
def test_charging_request_with_the_wrong_fields_is_invalid(api, connector, overrides):
    assert_refused(api, api.start_charging(connector, **overrides), 422, "invalid_input")


def test_parking_requires_a_license_plate(api, zone):
    assert_refused(api, api.start_parking(zone, licensePlate=None), 422, "invalid_input")


def test_parking_is_refused_for_an_invalid_license_plate(api, zone):
    assert_refused(api, api.start_parking(zone, licensePlate="AB-12"), 422, "invalid_license_plate")


def test_second_parking_session_is_refused(api, parking_id):
    response = api.start_parking(ParkingZoneFactory())

    assert (response.status_code, response.json["code"]) == (422, "session_already_open")
    assert api.list_open_session_ids() == [parking_id]


def test_charging_and_parking_run_together(api, active_charging_id, parking_id):
    assert set(api.list_open_session_ids()) == {active_charging_id, parking_id}


def test_overdue_start_does_not_block_a_new_one_while_beat_is_down(
    api, connector, charging_id, time_machine
):
    time_machine.shift(timedelta(seconds=60))

    response = api.start_charging(connector)

    assert api.list_open_session_ids() == [response.json["id"]]
    assert api.get_state(charging_id) == "failed"


def test_retry_after_a_lost_reply_returns_the_same_session(api, connector, clients):
    first_response = api.start_charging(connector, idempotencyKey="key")
    deliver_outbox()

    second_response = api.start_charging(connector, idempotencyKey="key")
    deliver_outbox()

    assert second_response.json["id"] == first_response.json["id"]
    assert len(list_start_commands(clients)) == 1


def test_retry_succeeds_after_the_budget_ran_out(api, user, zone):
    session_id = api.start_parking(zone, idempotencyKey="key").json["id"]
    TransactionFactory(user_id=user.id, service=Service.PARK, amount_cents=50_000)

    assert api.start_parking(zone, idempotencyKey="key").json["id"] == session_id


def test_idempotency_key_with_another_body_is_refused(api, zone):
    api.start_parking(zone, idempotencyKey="key")

    response = api.start_parking(zone, idempotencyKey="key", licensePlate="12-ABC-3")

    assert (response.status_code, response.json["code"]) == (422, "idempotency_key_reused")


def test_idempotency_keys_are_scoped_to_the_user(api, zone):
    session_id = api.start_parking(zone, idempotencyKey="key").json["id"]

    response = UserApi(UserFactory()).start_parking(zone, idempotencyKey="key")

    assert response.json["id"] != session_id


def test_50_concurrent_starts_by_one_user_create_one_session(api, user, zone):
    responses = start_concurrently([(user, build_parking_request(zone)) for _ in range(50)])

    assert count_outcomes(responses) == {"created": 1, "session_already_open": 49}
    assert len(api.list_sessions()) == 1


def test_50_concurrent_retries_return_one_session(api, user, connector):
    responses = start_concurrently([(user, build_charging_request(connector))] * 50)

    [session] = api.list_sessions()
    assert {response.json["id"] for response in responses} == {session["id"]}


def test_concurrent_users_on_one_evse_create_one_session(connector):
    responses = start_concurrently(
        [(UserFactory(), build_charging_request(connector)) for _ in range(8)]
    )

    assert count_outcomes(responses) == {"created": 1, "connector_occupied": 7}
