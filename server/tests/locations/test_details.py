import pytest

from tests.factories.accounts import UserFactory
from tests.factories.locations import ChargeLocationFactory, ConnectorFactory, FuelStationFactory
from tests.support.api_client import create_signed_in_client
from tests.support.database import record_queries


@pytest.mark.parametrize("policy", [{"policy__region": "BENELUX"}, {"policy__limits": {"wash": 1}}])
def test_location_outside_the_policy_returns_404(policy):
    station = FuelStationFactory(country_code="DE")

    response = create_signed_in_client(UserFactory(**policy)).get(f"/locations/{station.id}")

    assert response.status_code == 404


def test_fuel_prices_start_with_euro95(client):
    station = FuelStationFactory(cents_per_litre_by_fuel={"lpg": 89.9, "euro95": 194.9})

    assert client.get(f"/locations/{station.id}").json["fuelPrices"] == [
        {"fuel": "euro95", "centsPerLitre": 194.9},
        {"fuel": "lpg", "centsPerLitre": 89.9},
    ]


def test_connectors_are_in_numeric_order_of_their_printed_number(client):
    location = ChargeLocationFactory()
    for number in ("A10", "A2", "A1"):
        ConnectorFactory(evse__location=location, evse__printed_number=number)

    connectors = client.get(f"/locations/{location.id}").json["connectors"]

    assert [connector["evseNumber"] for connector in connectors] == ["A1", "A2", "A10"]


def test_details_execute_five_queries(client):
    location = ChargeLocationFactory()
    ConnectorFactory.create_batch(4, evse__location=location)

    with record_queries() as statements:
        client.get(f"/locations/{location.id}")

    assert len(statements) == 5
