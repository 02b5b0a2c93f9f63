import pytest

from tests.factories.operators import OperatorFactory, create_operator_client
from tests.sessions.support import pick_fields


def build_period(start_time, **volume_by_type):
    return {
        "start_date_time": f"2027-03-10T{start_time}:00Z",
        "dimensions": [{"type": name, "volume": volume} for name, volume in volume_by_type.items()],
    }


def test_session_shows_the_latest_meter_values_and_the_estimate(api, charging_id, cpo):
    periods = [
        build_period("10:05", POWER=92, STATE_OF_CHARGE=64.4),
        build_period("10:00", POWER=140, STATE_OF_CHARGE=30),
    ]

    cpo.push_session("ACTIVE", kwh=28.4, charging_periods=periods)

    session = api.get_session(charging_id)
    assert pick_fields(session, "kwh", "powerKw", "batteryPercent") == (28.4, 92, 64)
    assert session["costCents"] == 1761


def test_unreported_power_and_battery_level_are_null(api, active_charging_id):
    session = api.get_session(active_charging_id)

    assert pick_fields(session, "powerKw", "batteryPercent") == (None, None)


def test_each_update_reaches_the_socket_with_a_higher_revision(
    api, user, charging_id, cpo, realtime
):
    cpo.push_session("ACTIVE")
    cpo.patch_session(kwh=1.5)

    first_event, second_event = realtime.get_payloads(user.id, "session")
    assert first_event["revision"] < second_event["revision"]
    assert second_event == api.get_session(charging_id)


@pytest.mark.usefixtures("active_charging_id")
def test_meter_update_causes_no_refetch(user, cpo, realtime):
    cpo.patch_session(kwh=1.5)

    assert realtime.get_invalidated_tags(user.id) == set()


@pytest.mark.usefixtures("active_charging_id")
def test_ended_session_invalidates_sessions_transactions_and_budgets(user, cpo, realtime):
    cpo.push_session("COMPLETED")

    assert realtime.get_invalidated_tags(user.id) == {"Sessions", "Transactions", "Budgets"}


def test_patch_appends_each_charging_period_once(cpo):
    periods = [build_period("10:00", POWER=50), build_period("10:05", POWER=40)]
    cpo.push_session("ACTIVE", charging_periods=periods[:1])

    cpo.patch_session(charging_periods=periods[1:])
    cpo.patch_session(charging_periods=periods[1:])

    assert cpo.client.get(cpo.session_path).json["data"]["charging_periods"] == periods


def test_null_in_a_patch_leaves_the_field_unchanged(api, charging_id, cpo):
    cpo.push_session("ACTIVE", kwh=10)

    cpo.patch_session(status="COMPLETED", id=None, kwh=None, cdr_token=None)

    assert pick_fields(api.get_session(charging_id), "state", "kwh") == ("ended", 10)


def test_put_replaces_the_charging_periods(cpo):
    cpo.push_session("ACTIVE", charging_periods=[build_period("10:00", POWER=50)])

    cpo.push_session("ACTIVE")

    assert cpo.client.get(cpo.session_path).json["data"] == cpo.build_session("ACTIVE")


def test_identifiers_are_case_insensitive(api, active_charging_id, cpo):
    changes = {"kwh": 3, "last_updated": "2027-03-10T10:01:00Z"}

    cpo.push_document("PATCH", cpo.session_path.lower(), changes)

    assert api.get_session(active_charging_id)["kwh"] == 3


def test_outdated_update_keeps_the_newer_meter_value(api, active_charging_id, cpo):
    cpo.patch_session(kwh=8, last_updated="2027-03-10T10:10:00Z")

    cpo.patch_session(kwh=4, last_updated="2027-03-10T10:05:00Z")

    assert api.get_session(active_charging_id)["kwh"] == 8


def test_status_of_an_overtaken_patch_still_applies(api, charging_id, cpo):
    cpo.push_session("PENDING")
    cpo.patch_session(kwh=1, last_updated="2027-03-10T10:00:20Z")

    cpo.patch_session(status="ACTIVE", last_updated="2027-03-10T10:00:10Z")

    assert api.get_state(charging_id) == "active"


def test_active_after_completed_does_not_reopen_the_session(api, charging_id, cpo):
    cpo.push_session("COMPLETED", kwh=10, last_updated="2027-03-10T10:30:00Z")

    cpo.push_session("ACTIVE")

    assert pick_fields(api.get_session(charging_id), "state", "kwh") == ("ended", 10)


def test_late_patch_does_not_prolong_a_completed_session(api, cpo, advance_time):
    cpo.push_session("ACTIVE")
    advance_time(minutes=30)
    cpo.patch_session(status="COMPLETED")
    advance_time(hours=5)

    cpo.patch_session(total_cost={"excl_vat": 10})

    assert api.list_transactions("durationSeconds") == [(1800,)]


def test_invalid_session_fails_and_cannot_be_reopened(api, charging_id, cpo):
    cpo.push_session("INVALID")

    cpo.push_session("ACTIVE")

    assert api.get_failure(charging_id) == ("failed", None, "invalidated")


def test_invalid_session_releases_its_pending_transaction(api, cpo):
    cpo.push_session("COMPLETED", kwh=10)

    cpo.push_session("INVALID", kwh=10)

    assert api.list_transactions("status") == [("reversed",)]
    assert api.get_spent_cents("charge") == 0


def test_patch_of_an_unknown_session_answers_404(rfid_cpo):
    changes = {"kwh": 1, "last_updated": "2027-03-10T10:00:00Z"}

    assert rfid_cpo.client.patch(rfid_cpo.session_path, json=changes).status_code == 404


@pytest.mark.parametrize(
    "changes",
    [
        {"last_updated": None},
        {"id": "Session2"},
        {"status": "PAUSED"},
        {"kwh": 1e300},
        {"start_date_time": "0001-01-01T00:00:00Z"},
        {"end_date_time": "9999-12-31T23:59:59Z"},
        {"charging_periods": "none"},
    ],
)
def test_invalid_patch_answers_2001_and_changes_nothing(cpo, changes):
    cpo.push_session("ACTIVE")
    body = {"last_updated": "2027-03-10T10:01:00Z"} | changes

    response = cpo.client.patch(cpo.session_path, json=body)

    assert response.json["status_code"] == 2001
    assert cpo.client.get(cpo.session_path).json["data"] == cpo.build_session("ACTIVE")


@pytest.mark.usefixtures("active_charging_id")
def test_another_operator_cannot_read_the_session(cpo):
    assert create_operator_client(OperatorFactory()).get(cpo.session_path).status_code == 404
