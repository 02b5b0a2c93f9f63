from datetime import timedelta

import pytest

from ritpas.sessions.tasks import advance_overdue_sessions
from tests.factories.charge_tokens import ActiveTokenFactory
from tests.factories.locations import ParkingZoneFactory
from tests.factories.operators import get_or_create_operator
from tests.sessions.support import (
    ACCEPTED_REPLY,
    START_TIME,
    ChargeOperatorApi,
    UserApi,
    create_connector,
    list_start_commands,
)
from tests.support.outbox import deliver_outbox


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(START_TIME, tick=False)


@pytest.fixture(autouse=True)
def accepted_commands(clients):
    clients.ocpi.set_response("POST", "/commands/START_SESSION", ACCEPTED_REPLY)
    clients.ocpi.set_response("POST", "/commands/STOP_SESSION", ACCEPTED_REPLY)


@pytest.fixture
def advance_time(time_machine):
    """Moves the clock, then runs the deadline task and the outbox, as beat and the worker do."""

    def advance_time(**duration):
        time_machine.shift(timedelta(**duration))
        advance_overdue_sessions()
        deliver_outbox()

    return advance_time


@pytest.fixture
def api(user):
    return UserApi(user)


@pytest.fixture
def operator():
    return get_or_create_operator()


@pytest.fixture
def connector():
    return create_connector()


@pytest.fixture
def zone():
    return ParkingZoneFactory(external_id="344-33012")


@pytest.fixture
def charging_id(api, connector):
    """The ID of a starting session whose START_SESSION the operator has accepted."""
    session_id = api.start_charging(connector).json["id"]
    deliver_outbox()
    return session_id


@pytest.fixture
def cpo(operator, charging_id, clients):
    """The charge point operator's side of `charging_id`."""
    return ChargeOperatorApi.from_start_command(operator, list_start_commands(clients)[-1])


@pytest.fixture
def active_charging_id(charging_id, cpo):
    cpo.push_session("ACTIVE")
    return charging_id


@pytest.fixture
def ended_id(active_charging_id, cpo, advance_time):
    advance_time(minutes=30)
    cpo.push_session("COMPLETED", kwh=19.9)
    return active_charging_id


@pytest.fixture
def rfid_cpo(operator, user):
    """The charge point operator's side of a session that `user` starts with the charge token."""
    return ChargeOperatorApi(operator, ActiveTokenFactory(user=user).uid)


@pytest.fixture
def parking_id(api, zone):
    """The ID of an active parking session."""
    session_id = api.start_parking(zone).json["id"]
    deliver_outbox()
    return session_id
