from uuid import UUID

import pytest

from ritpas.core.database import db
from ritpas.memberships.service import deactivate_user, delete_account
from ritpas.sessions.license_plates import list_license_plates
from ritpas.sessions.models import MobilitySession
from tests.factories.accounts import UserFactory
from tests.factories.sessions import EndedChargingSessionFactory
from tests.sessions.support import UserApi, list_stop_commands
from tests.support.database import record_queries
from tests.support.outbox import deliver_outbox


def test_cursor_pages_through_every_session_once(client, user):
    sessions = EndedChargingSessionFactory.create_batch(3, user_id=user.id)

    first_page = client.get("/sessions?limit=2").json
    second_page = client.get(f"/sessions?limit=2&cursor={first_page['nextCursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(session.id) for session in sessions)
    assert second_page["nextCursor"] is None


def test_list_takes_one_query_besides_authentication(client, user):
    EndedChargingSessionFactory.create_batch(3, user_id=user.id)

    with record_queries() as statements:
        client.get("/sessions")

    assert len(statements) == 2


def test_every_request_for_another_users_session_answers_404(api, parking_id):
    other_api = UserApi(UserFactory())

    responses = [
        other_api.send_request("GET", f"/sessions/{parking_id}"),
        other_api.send_request("GET", f"/sessions?cursor={parking_id}"),
        other_api.stop_session(parking_id),
        other_api.set_end_time(parking_id, None),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert api.get_state(parking_id) == "active"


@pytest.mark.usefixtures("parking_id")
def test_list_omits_the_sessions_of_other_users():
    assert UserApi(UserFactory()).list_sessions() == []


@pytest.mark.usefixtures("active_charging_id")
def test_deactivation_stops_charging(user, clients):
    deactivate_user(user)
    deliver_outbox()

    assert len(list_stop_commands(clients)) == 1


def test_session_that_starts_after_deactivation_is_stopped(user, rfid_cpo, clients):
    deactivate_user(user)

    rfid_cpo.push_session("ACTIVE")
    deliver_outbox()

    assert len(list_stop_commands(clients)) == 1


def test_parking_is_stopped_and_billed_after_account_deletion(user, parking_id):
    delete_account(user)
    deliver_outbox()

    assert db.session.get(MobilitySession, UUID(parking_id)).is_settled


def test_account_deletion_erases_every_copy_of_the_plate(user, parking_id):
    delete_account(user)

    session = db.session.get(MobilitySession, UUID(parking_id))
    assert (session.license_plate, session.start_request) == (None, None)
    assert list_license_plates(user) == []
