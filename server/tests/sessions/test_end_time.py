import pytest

from tests.sessions.support import pick_fields
from tests.support.outbox import deliver_outbox

INVALID_END_TIMES = ["2027-03-10T10:00:00Z", "2027-03-17T10:00:01Z", "0001-01-01T00:00:00+14:00"]


@pytest.fixture
def timed_parking_id(api, zone):
    session_id = api.start_parking(zone, endsAt="2027-03-10T12:00:00+01:00").json["id"]
    deliver_outbox()
    return session_id


@pytest.mark.parametrize(("seconds", "expected_state"), [(3599, "active"), (3600, "ended")])
def test_server_stops_parking_at_the_end_time(
    api, timed_parking_id, advance_time, seconds, expected_state
):
    advance_time(seconds=seconds)

    assert api.get_state(timed_parking_id) == expected_state


def test_worker_outage_does_not_prolong_parking(timed_parking_id, clients, advance_time):
    advance_time(hours=5)

    document = clients.apds.get_session_document(timed_parking_id)
    assert document["actualEnd"] == "2027-03-10T11:00:00+00:00"


@pytest.mark.parametrize("ends_at", ["2027-03-10T13:00:00Z", None])
def test_end_time_can_be_extended_or_cleared(api, timed_parking_id, advance_time, ends_at):
    api.set_end_time(timed_parking_id, ends_at)

    advance_time(hours=2)

    assert pick_fields(api.get_session(timed_parking_id), "state", "endsAt") == ("active", ends_at)


def test_end_time_cannot_be_extended_once_it_has_passed(api, timed_parking_id, time_machine):
    time_machine.shift(3600)

    response = api.set_end_time(timed_parking_id, "2027-03-10T13:00:00Z")

    assert (response.status_code, response.json["code"]) == (422, "session_not_active")


@pytest.mark.parametrize("ends_at", INVALID_END_TIMES)
def test_start_with_an_end_time_out_of_range_is_refused(api, zone, ends_at):
    response = api.start_parking(zone, endsAt=ends_at)

    assert (response.status_code, response.json["code"]) == (422, "invalid_end_time")
    assert api.list_sessions() == []


@pytest.mark.parametrize("ends_at", INVALID_END_TIMES)
def test_invalid_extension_keeps_the_end_time(api, timed_parking_id, ends_at):
    response = api.set_end_time(timed_parking_id, ends_at)

    assert response.json["code"] == "invalid_end_time"
    assert api.get_session(timed_parking_id)["endsAt"] == "2027-03-10T11:00:00Z"


def test_charging_has_no_end_time(api, active_charging_id):
    assert api.set_end_time(active_charging_id, "2027-03-10T13:00:00Z").status_code == 422
