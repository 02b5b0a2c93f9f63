from datetime import UTC, datetime

import pytest

from tests.sessions.support import ChargeOperatorApi, list_start_commands
from tests.support.outbox import deliver_outbox

# Amsterdam start and end, then the expected duration in seconds and budget month.
PERIOD_BY_NAME = {
    "midnight": ("2027-03-10T23:30+01:00", "2027-03-11T00:15+01:00", (2700, "2027-03-01")),
    "month end": ("2027-03-31T23:30+02:00", "2027-04-01T00:30+02:00", (3600, "2027-03-01")),
    "UTC month end": ("2027-04-01T00:30+02:00", "2027-04-01T02:30+02:00", (7200, "2027-04-01")),
    "year end": ("2027-12-31T23:59+01:00", "2028-01-01T00:01+01:00", (120, "2027-12-01")),
    "DST start": ("2027-03-28T01:30+01:00", "2027-03-28T03:30+02:00", (3600, "2027-03-01")),
    "DST end": ("2027-10-31T01:30+02:00", "2027-10-31T03:30+01:00", (10800, "2027-10-01")),
}

pytestmark = pytest.mark.parametrize(
    ("start", "end", "expected_fields"), list(PERIOD_BY_NAME.values()), ids=list(PERIOD_BY_NAME)
)


@pytest.fixture
def set_clock(time_machine):
    return lambda timestamp: time_machine.move_to(datetime.fromisoformat(timestamp).astimezone(UTC))


def test_parking_duration_and_month(api, zone, set_clock, start, end, expected_fields):
    set_clock(start)
    session_id = api.start_parking(zone).json["id"]
    deliver_outbox()

    set_clock(end)
    api.stop_session(session_id)
    deliver_outbox()

    assert api.list_transactions("durationSeconds", "budgetMonth") == [expected_fields]


def test_charging_duration_and_month(
    api, connector, operator, clients, set_clock, start, end, expected_fields
):
    set_clock(start)
    api.start_charging(connector)
    deliver_outbox()
    cpo = ChargeOperatorApi.from_start_command(operator, list_start_commands(clients)[0])
    cpo.push_session("ACTIVE")

    set_clock(end)
    cpo.push_session("COMPLETED")
    cpo.push_cdr()

    assert api.list_transactions("durationSeconds", "budgetMonth") == [expected_fields]
