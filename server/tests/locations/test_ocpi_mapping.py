import pytest

from tests.factories.ocpi_documents import build_connector, build_evse, build_location
from tests.support.ocpi_locations import DETAIL_URL, LOCATION_URL, get_first_connector


@pytest.fixture
def push_evse(operator_client, client):
    """Push a location with one EVSE, and return its connector as the app receives it."""

    def push_and_read(**overrides):
        operator_client.put(LOCATION_URL, json=build_location(evses=[build_evse(**overrides)]))
        return get_first_connector(client)

    return push_and_read


@pytest.mark.parametrize(
    ("overrides", "expected_kw"),
    [
        ({"max_electric_power": None}, 22),
        ({"max_voltage": 400}, 22),
        ({"max_electric_power": 11_085}, 11),
        ({"max_electric_power": 13_800}, 13.8),
        ({"power_type": "AC_1_PHASE", "max_amperage": 16}, 3.7),
        ({"power_type": "DC", "max_voltage": 1000, "max_amperage": 400}, 400),
        ({"max_electric_power": 22}, 22),
        ({"max_amperage": 0}, None),
    ],
)
def test_connector_kw(push_evse, overrides, expected_kw):
    assert push_evse(connectors=[build_connector(**overrides)])["kw"] == expected_kw


@pytest.mark.parametrize(
    ("ocpi_status", "expected_status"),
    [
        ("AVAILABLE", "available"),
        ("CHARGING", "occupied"),
        ("RESERVED", "occupied"),
        ("BLOCKED", "occupied"),
        ("OUTOFORDER", "offline"),
        ("UNKNOWN", "offline"),
        ("NOT_IN_THE_STANDARD", "offline"),
    ],
)
def test_connector_status(push_evse, ocpi_status, expected_status):
    assert push_evse(status=ocpi_status)["status"] == expected_status


@pytest.mark.parametrize(
    ("standard", "expected_type"),
    [("IEC_62196_T2_COMBO", "ccs"), ("DOMESTIC_F", "domestic"), ("TESLA_S", "other")],
)
def test_connector_type(push_evse, standard, expected_type):
    assert push_evse(connectors=[build_connector(standard=standard)])["type"] == expected_type


@pytest.mark.parametrize(
    ("reference", "expected_number"), [("01-4", "01-4"), ("LEFT", "NL*CPO*E1"), (None, "NL*CPO*E1")]
)
def test_printed_evse_number(push_evse, reference, expected_number):
    assert push_evse(physical_reference=reference)["evseNumber"] == expected_number


@pytest.mark.parametrize(("capabilities", "expected"), [(["RFID_READER"], False), (None, True)])
def test_remote_start_is_offered_unless_the_capabilities_lack_it(push_evse, capabilities, expected):
    assert push_evse(capabilities=capabilities)["canStartRemotely"] is expected


def test_timestamp_without_an_offset_is_utc(push_evse):
    connector = push_evse(last_updated="2026-03-01T12:30:00")

    assert connector["statusUpdatedAt"] == "2026-03-01T12:30:00Z"


@pytest.mark.parametrize(
    "overrides",
    [
        {"publish": False},
        {"evses": [build_evse(status="REMOVED")]},
        {"evses": [build_evse(status="PLANNED")]},
    ],
)
def test_location_is_accepted_but_hidden(operator_client, client, overrides):
    response = operator_client.put(LOCATION_URL, json=build_location(**overrides))

    assert response.json["status_code"] == 1000
    assert client.get(DETAIL_URL).status_code == 404
    assert client.get("/locations/nearby?lat=52.09&lon=5.11").json["items"] == []


def test_country_comes_from_the_address_and_not_from_the_party(operator_client, client):
    operator_client.put(LOCATION_URL, json=build_location(country="DEU"))

    assert client.get(DETAIL_URL).json["countryCode"] == "DE"


def test_location_without_a_name_uses_its_address(operator_client, client):
    operator_client.put(LOCATION_URL, json=build_location(name=None))

    assert client.get(DETAIL_URL).json["name"] == "Croeselaan 6"


def test_regular_hours_become_opening_hours(operator_client, client):
    period = {"weekday": 2, "period_begin": "07:00", "period_end": "23:59"}
    hours = {"twentyfourseven": False, "regular_hours": [period]}

    operator_client.put(LOCATION_URL, json=build_location(opening_times=hours))

    expected_period = {"weekday": 2, "startTime": "07:00", "endTime": "24:00"}
    assert client.get(DETAIL_URL).json["openingHours"] == [expected_period]


def test_exceptional_closing_overrides_twentyfourseven(operator_client, client):
    closing = {"period_begin": "2020-01-01T00:00:00", "period_end": "2999-01-01T00:00:00Z"}
    hours = {"twentyfourseven": True, "exceptional_closings": [closing]}

    operator_client.put(LOCATION_URL, json=build_location(opening_times=hours))

    assert client.get(DETAIL_URL).json["openingState"]["status"] == "closed"
