import pytest

from tests.factories.accounts import UserFactory
from tests.factories.locations import ConnectorFactory, FuelStationFactory, GarageFactory
from tests.support.api_client import create_signed_in_client
from tests.support.database import record_queries
from tests.support.geometry import offset_position

NEARBY_URL = "/locations/nearby?lat=52.09&lon=5.11"


def create_station(distance_meters, **prices):
    position = offset_position(52.09, 5.11, east_meters=distance_meters)
    return FuelStationFactory(**position, cents_per_litre_by_fuel=prices)


def list_values(client, field, query=""):
    return [item[field] for item in client.get(f"{NEARBY_URL}&{query}").json["items"]]


def test_locations_within_the_radius_are_listed_by_distance(client):
    for distance_meters in (900, 1001, 100):
        create_station(distance_meters)

    assert list_values(client, "distanceMeters", "radiusMeters=1000") == [100, 900]


def test_price_order_uses_the_fuel_type_and_puts_unknown_prices_last(client):
    create_station(100)
    create_station(200, euro95=190.9, diesel=180.9)
    create_station(300, euro95=199.9, diesel=170.9)

    assert list_values(client, "distanceMeters", "sort=price&fuelType=diesel") == [300, 200, 100]


def test_price_order_shares_the_limit_between_the_types(client):
    ConnectorFactory.create_batch(4)
    GarageFactory.create_batch(4)
    create_station(5000)

    expected_types = ["fuel", "charge", "charge", "garage", "garage"]
    assert list_values(client, "type", "sort=price&limit=5") == expected_types


@pytest.mark.parametrize("sort", ["distance", "price"])
def test_policy_without_map_services_gives_an_empty_list(sort):
    client = create_signed_in_client(UserFactory(policy__limits={"expense": 100}))
    FuelStationFactory()

    assert list_values(client, "id", f"sort={sort}") == []


@pytest.mark.parametrize("query", ["limit=0", "radiusMeters=25001", "minKw=43", "sort=name"])
def test_invalid_query_returns_422(client, query):
    assert client.get(f"{NEARBY_URL}&{query}").status_code == 422


def test_nearby_list_executes_four_queries(client):
    ConnectorFactory.create_batch(4)

    with record_queries() as statements:
        client.get(NEARBY_URL)

    assert len(statements) == 4
