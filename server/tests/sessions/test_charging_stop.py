import pytest

from ritpas.policies.models import Service
from ritpas.policies.service import set_policy
from ritpas.sessions.tasks import retry_failed_stops
from tests.factories.accounts import build_policy_settings
from tests.sessions.support import (
    create_connector,
    format_time_from_now,
    list_stop_commands,
    pick_fields,
)
from tests.support.outbox import deliver_outbox

STOP_PATH = "/commands/STOP_SESSION"


@pytest.fixture
def stopping_id(api, active_charging_id, cpo, advance_time):
    advance_time(minutes=30)
    cpo.patch_session(kwh=10)
    api.stop_session(active_charging_id)
    deliver_outbox()
    return active_charging_id


@pytest.fixture
def failed_stop_id(stopping_id, advance_time):
    advance_time(seconds=60)
    return stopping_id


def test_stop_command_has_the_session_id_as_the_operator_spelled_it(api, stopping_id, clients):
    assert [command["session_id"] for command in list_stop_commands(clients)] == ["Session1"]
    assert api.get_state(stopping_id) == "stopping"


def test_repeated_stop_sends_one_command(api, stopping_id, clients):
    response = api.stop_session(stopping_id)
    deliver_outbox()

    assert response.json["state"] == "stopping"
    assert len(list_stop_commands(clients)) == 1


def test_stop_is_allowed_after_the_service_was_disabled(api, user, active_charging_id):
    set_policy(user.id, build_policy_settings(limits={Service.FUEL: 100}))

    assert api.stop_session(active_charging_id).json["state"] == "stopping"


def test_completed_session_creates_a_pending_transaction_with_the_estimate(api, stopping_id, cpo):
    cpo.push_session("COMPLETED", kwh=41.2)

    session = api.get_session(stopping_id)
    assert pick_fields(session, "state", "costCents", "isSettled") == ("ended", 2554, False)
    assert api.list_transactions("id", "status", "amountCents", "kwh", "merchantName") == [
        (session["transactionId"], "pending", 2554, 41.2, "Laadplein Jaarbeurs")
    ]
    assert api.get_spent_cents("charge") == 2554


def test_unplugging_ends_the_session_without_a_stop(api, active_charging_id, cpo, advance_time):
    advance_time(minutes=29)

    cpo.push_session("COMPLETED", kwh=10)

    assert api.get_state(active_charging_id) == "ended"
    assert api.list_transactions("amountCents", "durationSeconds") == [(620, 1740)]


def test_stop_of_an_ended_session_changes_nothing(api, active_charging_id, cpo, clients):
    cpo.push_session("COMPLETED")

    response = api.stop_session(active_charging_id)
    deliver_outbox()

    assert response.json["state"] == "ended"
    assert list_stop_commands(clients) == []


def test_silent_stop_fails_after_60_seconds_and_stays_open(api, failed_stop_id):
    assert api.get_failure(failed_stop_id) == ("failed", "stop", "timeout")
    assert api.list_open_session_ids() == [failed_stop_id]


@pytest.mark.usefixtures("failed_stop_id")
def test_failed_stop_blocks_a_second_session(api):
    assert api.start_charging(create_connector("Loc2")).json["code"] == "session_already_open"


def test_refused_stop_fails_at_once(api, stopping_id, cpo, clients):
    cpo.push_command_result(list_stop_commands(clients)[0], "REJECTED")

    assert api.get_failure(stopping_id) == ("failed", "stop", "refused")


def test_meter_update_does_not_cancel_a_failed_stop(api, failed_stop_id, cpo):
    cpo.push_session("ACTIVE", kwh=12)

    assert pick_fields(api.get_session(failed_stop_id), "state", "kwh") == ("failed", 12)


def test_try_again_sends_a_stop_with_a_new_response_url(api, failed_stop_id, clients):
    api.stop_session(failed_stop_id)
    deliver_outbox()

    assert api.get_failure(failed_stop_id) == ("stopping", None, None)
    assert len({command["response_url"] for command in list_stop_commands(clients)}) == 2


def test_result_of_a_superseded_stop_is_ignored(api, failed_stop_id, cpo, clients):
    api.stop_session(failed_stop_id)

    cpo.push_command_result(list_stop_commands(clients)[0], "TIMEOUT")

    assert api.get_state(failed_stop_id) == "stopping"


@pytest.mark.usefixtures("failed_stop_id")
def test_server_keeps_retrying_a_failed_stop(clients, advance_time):
    for _ in range(3):
        retry_failed_stops()
        advance_time(minutes=1)

    assert len(list_stop_commands(clients)) == 4


@pytest.mark.usefixtures("failed_stop_id")
def test_retries_do_not_accumulate_during_an_operator_outage(clients, advance_time):
    clients.ocpi.is_down = True
    for _ in range(3):
        retry_failed_stops()
        advance_time(minutes=1)
    clients.ocpi.is_down = False

    advance_time(minutes=5)

    assert len(list_stop_commands(clients)) == 2


def test_cdr_closes_a_failed_stop(api, failed_stop_id, cpo):
    cpo.push_cdr()

    assert api.get_failure(failed_stop_id) == ("ended", None, None)
    assert api.list_open_session_ids() == []


def test_unknown_session_reply_closes_a_failed_stop(api, failed_stop_id, clients):
    clients.ocpi.set_response("POST", STOP_PATH, {"result": "UNKNOWN_SESSION"})

    retry_failed_stops()
    deliver_outbox()

    assert api.get_state(failed_stop_id) == "ended"
    assert api.list_transactions("status", "amountCents") == [("pending", 620)]


@pytest.mark.parametrize(("minutes", "expected_state"), [(58, "failed"), (59, "ended")])
def test_failed_stop_closes_24_hours_after_the_first_request(
    api, failed_stop_id, advance_time, minutes, expected_state
):
    advance_time(hours=23, minutes=minutes)

    assert api.get_state(failed_stop_id) == expected_state


def test_session_that_still_charges_after_24_hours_is_stopped_again(
    api, failed_stop_id, cpo, clients, advance_time
):
    advance_time(hours=24)
    advance_time(minutes=1)

    cpo.patch_session(kwh=60)
    deliver_outbox()

    assert api.list_open_session_ids() == [failed_stop_id]
    assert len(list_stop_commands(clients)) == 2


@pytest.mark.parametrize(("seconds", "expected_state"), [(-1, "ended"), (1, "stopping")])
def test_only_a_later_meter_update_overrules_an_unknown_session_reply(
    api, failed_stop_id, cpo, clients, seconds, expected_state
):
    cpo.push_command_result(list_stop_commands(clients)[0], "UNKNOWN_SESSION")

    cpo.patch_session(kwh=11, last_updated=format_time_from_now(seconds=seconds))

    assert api.get_state(failed_stop_id) == expected_state


def test_session_that_is_closed_twice_has_one_transaction(api, failed_stop_id, cpo, advance_time):
    advance_time(hours=24)
    advance_time(minutes=1)
    cpo.patch_session(kwh=60)

    cpo.push_session("COMPLETED", kwh=60)

    assert api.list_transactions("sessionId", "amountCents") == [(failed_stop_id, 3720)]
