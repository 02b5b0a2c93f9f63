import httpx
import pytest

from ritpas.sessions.tasks import poll_parking_operator, retry_failed_stops
from tests.factories.locations import ParkingZoneFactory
from tests.sessions.support import pick_fields
from tests.support.outbox import deliver_outbox


@pytest.fixture
def apds(clients):
    return clients.apds


def test_parking_is_starting_until_the_operator_confirms(api, zone):
    session = api.start_parking(zone).json

    deliver_outbox()

    assert (session["state"], api.get_state(session["id"])) == ("starting", "active")


def test_session_has_the_zone_with_its_boundary(api):
    boundary = [[[[5.1, 52.0], [5.2, 52.0], [5.2, 52.1], [5.1, 52.0]]]]

    session = api.start_parking(ParkingZoneFactory(boundary=boundary)).json

    assert pick_fields(session["location"], "zoneCode", "boundary") == ("33012", boundary)


def test_session_has_the_normalized_plate(api, zone):
    session = api.start_parking(zone, licensePlate="x 999 xx").json

    assert session["licensePlate"] == "X999XX"


def test_operator_receives_the_plate_the_zone_and_the_start(parking_id, apds):
    document = apds.get_session_document(parking_id)

    assert document["identifiedCredentials"][0]["identifier"]["id"] == "X999XX"
    assert document["identifiedVehicle"] == {"country": "NL"}
    assert document["hierarchyElement"]["id"] == "344-33012"
    assert document["actualStart"] == "2027-03-10T10:00:00+00:00"


def test_refused_start_fails(api, zone, apds):
    apds.is_refusing = True
    session_id = api.start_parking(zone).json["id"]

    deliver_outbox()

    assert api.get_failure(session_id) == ("failed", "start", "refused")


def test_start_fails_when_only_the_parking_right_is_refused(api, zone, apds):
    apds.handler_by_path["/rights/assigned"] = lambda: httpx.Response(422)
    session_id = api.start_parking(zone).json["id"]

    deliver_outbox()

    assert api.get_failure(session_id) == ("failed", "start", "refused")
    assert apds.get_session_document(session_id) is None


def test_start_is_not_sent_after_a_cancellation_during_the_request_for_the_right(api, zone, apds):
    session_id = api.start_parking(zone).json["id"]

    def cancel_start():
        api.stop_session(session_id)

    apds.handler_by_path["/rights/assigned"] = cancel_start

    deliver_outbox()

    assert apds.get_session_document(session_id) is None
    assert api.get_failure(session_id) == ("failed", "start", "cancelled")


def test_start_is_never_sent_after_it_timed_out(api, zone, apds, advance_time):
    apds.is_down = True
    session_id = api.start_parking(zone).json["id"]
    advance_time(seconds=60)
    apds.is_down = False

    advance_time(minutes=5)

    assert api.get_failure(session_id) == ("failed", "start", "timeout")
    assert apds.documents_by_path == {}


@pytest.mark.parametrize("is_retry_refused", [False, True])
def test_start_with_a_lost_reply_is_confirmed_by_reading_it(
    api, zone, apds, advance_time, is_retry_refused
):
    apds.drops_session_replies = True
    session_id = api.start_parking(zone).json["id"]
    deliver_outbox()
    apds.is_refusing = is_retry_refused

    advance_time(seconds=5)

    assert api.get_state(session_id) == "active"


def test_start_that_is_confirmed_after_it_failed_is_cancelled(api, zone, apds, advance_time):
    apds.drops_session_replies = True
    session_id = api.start_parking(zone).json["id"]
    deliver_outbox()
    apds.drops_session_replies = False

    advance_time(minutes=2)

    document = apds.get_session_document(session_id)
    assert document["actualEnd"] == document["actualStart"]
    assert api.list_open_session_ids() == []


@pytest.mark.parametrize(
    ("seconds", "expected_cents"), [(1, 145), (900, 145), (901, 290), (2530, 435), (3600, 580)]
)
def test_estimate_counts_started_quarter_hours(
    api, parking_id, advance_time, seconds, expected_cents
):
    advance_time(seconds=seconds)

    assert api.get_session(parking_id)["costCents"] == expected_cents


def test_estimate_is_unknown_without_a_tariff(api):
    response = api.start_parking(ParkingZoneFactory(tariff_cents_per_hour=None))

    assert response.json["costCents"] is None


def test_stop_settles_with_the_operators_fee(api, parking_id, advance_time):
    advance_time(minutes=42)

    api.stop_session(parking_id)
    deliver_outbox()

    assert pick_fields(api.get_session(parking_id), "state", "costCents") == ("ended", 406)
    assert api.list_transactions("service", "status", "amountCents", "merchantName") == [
        ("park", "settled", 406, "Zone 33012")
    ]


def test_estimate_is_pending_until_the_operator_has_a_fee(api, parking_id, apds, advance_time):
    apds.fee = None
    advance_time(minutes=42)

    api.stop_session(parking_id)
    deliver_outbox()

    assert api.list_transactions("status", "amountCents") == [("pending", 435)]


def test_poll_settles_the_pending_transaction_once(api, parking_id, apds):
    apds.fee = None
    api.stop_session(parking_id)
    deliver_outbox()
    transaction_id = api.get_session(parking_id)["transactionId"]
    apds.fee = {"currencyType": "EUR", "currencyValue": 0.134167}

    poll_parking_operator()
    poll_parking_operator()

    assert api.list_transactions("id", "status", "amountCents") == [(transaction_id, "settled", 13)]


def test_fee_in_another_currency_waits_for_a_rate(api, parking_id, apds):
    apds.fee = {"currencyType": "CHF", "currencyValue": 4}

    api.stop_session(parking_id)
    deliver_outbox()

    assert api.list_transactions("status") == [("pending",)]


def test_refused_stop_fails_and_stays_open(api, parking_id, apds):
    apds.is_refusing = True

    api.stop_session(parking_id)
    deliver_outbox()

    assert api.get_failure(parking_id) == ("failed", "stop", "refused")
    assert api.list_open_session_ids() == [parking_id]


def test_stop_with_a_lost_reply_is_written_once(api, parking_id, apds, advance_time):
    apds.drops_session_replies = True
    api.stop_session(parking_id)
    deliver_outbox()

    advance_time(seconds=5)

    assert api.get_state(parking_id) == "ended"
    assert apds.get_session_document(parking_id)["version"] == 2


def test_parking_ends_at_the_time_of_the_first_stop_request(api, parking_id, apds, advance_time):
    apds.is_down = True
    advance_time(minutes=20)
    api.stop_session(parking_id)
    advance_time(hours=1)
    api.stop_session(parking_id)
    advance_time(hours=1)
    apds.is_down = False

    retry_failed_stops()
    deliver_outbox()

    assert apds.get_session_document(parking_id)["actualEnd"] == "2027-03-10T10:20:00+00:00"
    assert api.get_session(parking_id)["endedAt"] == "2027-03-10T10:20:00Z"


def test_session_closed_after_24_hours_is_still_stopped_at_the_operator(
    api, parking_id, apds, advance_time
):
    apds.is_refusing = True
    api.stop_session(parking_id)
    deliver_outbox()
    advance_time(hours=24)
    apds.is_refusing = False

    poll_parking_operator()

    assert apds.get_session_document(parking_id)["actualEnd"] == "2027-03-10T10:00:00+00:00"


def test_poll_leaves_a_running_session_active(api, parking_id):
    poll_parking_operator()

    assert api.get_state(parking_id) == "active"


def test_poll_ends_a_session_that_the_operator_ended(api, parking_id, apds, advance_time):
    advance_time(hours=3)
    apds.get_session_document(parking_id)["actualEnd"] = "2027-03-10T13:00:00+01:00"

    poll_parking_operator()
    deliver_outbox()

    session = api.get_session(parking_id)
    assert pick_fields(session, "state", "endedAt") == ("ended", "2027-03-10T12:00:00Z")


def test_poll_ends_a_session_that_the_operator_does_not_know(api, parking_id, apds):
    apds.documents_by_path.clear()

    poll_parking_operator()
    deliver_outbox()

    assert api.get_state(parking_id) == "ended"


@pytest.mark.parametrize("status_code", [200, 404, 503])
def test_reply_without_an_apds_body_leaves_the_session_active(api, parking_id, apds, status_code):
    apds.forced_response = httpx.Response(status_code, text="<html>Gateway</html>")

    poll_parking_operator()

    assert api.get_state(parking_id) == "active"


def test_stop_works_when_the_operator_omits_the_segments(api, parking_id, apds):
    apds.get_session_document(parking_id)["segments"] = None

    api.stop_session(parking_id)
    deliver_outbox()

    assert apds.get_session_document(parking_id)["actualEnd"] == "2027-03-10T10:00:00+00:00"


def test_access_token_is_reused_until_it_is_rejected(api, parking_id, apds):
    apds.access_token = "second-access-token"

    api.stop_session(parking_id)
    deliver_outbox()

    assert [request.url.path for request in apds.requests].count("/oauth/token") == 2
    assert api.get_state(parking_id) == "ended"
