from datetime import UTC, datetime

import httpx
import pytest

from ritpas.geo import candidates
from tests.factories.accounts import UserFactory
from tests.factories.locations import (
    ChargeLocationFactory,
    ConnectorFactory,
    FuelStationFactory,
    GarageFactory,
    TariffFactory,
)
from tests.factories.ocpi_documents import build_tariff_element
from tests.support.api_client import create_signed_in_client
from tests.support.database import record_queries
from tests.support.geometry import offset_position

# 111 km due north, which gives three sections of 37 km.
ROUTE_URL = "/geo/route?originLat=51.5&originLon=5&destinationLat=52.5&destinationLon=5"


def get_route_position(along_km, offset_meters=0):
    on_route = offset_position(51.5, 5, north_meters=along_km * 1000)
    return offset_position(**on_route, east_meters=offset_meters)


def create_station(name, along_km, offset_meters=0, cents=199.9, **overrides):
    prices = {"euro95": cents} if cents else {}
    position = get_route_position(along_km, offset_meters)
    FuelStationFactory(name=name, cents_per_litre_by_fuel=prices, **position, **overrides)


def create_charger(name, offset_meters=0, **overrides):
    location = ChargeLocationFactory(name=name, **get_route_position(20, offset_meters))
    ConnectorFactory(evse__location=location, **overrides)


def list_stop_values(client, field="name", filters=""):
    return [stop[field] for stop in client.get(f"{ROUTE_URL}&{filters}").json["stops"]]


def test_route_has_a_simplified_line_with_distance_and_duration(client, clients):
    clients.valhalla.via_positions = [(51.7, 5.00001), (52.0, 5.0), (52.2, 5.123456)]

    route = client.get(ROUTE_URL).json

    assert route["coordinates"] == [[5, 51.5], [5, 52], [5.123456, 52.2], [5, 52.5]]
    assert (route["distanceMeters"], route["durationSeconds"]) == (111_195, 5040)


def test_route_to_its_own_origin_has_the_stops_around_it(client):
    create_station("near", 1)

    response = client.get(ROUTE_URL.replace("52.5", "51.5"))

    assert [stop["metersFromRoute"] for stop in response.json["stops"]] == [1000]


def test_stops_lie_within_2_km_of_the_route(client):
    create_station("inside", 20, offset_meters=1990)
    create_station("outside", 90, offset_meters=2010)

    [stop] = client.get(ROUTE_URL).json["stops"]

    assert stop["metersFromRoute"] == pytest.approx(1990, abs=2)
    assert stop["metersAlongRoute"] == pytest.approx(20_000, rel=0.01)


def list_corridor_positions(client):
    return [(point["lat"], point["lon"]) for point in client.get(ROUTE_URL).json["corridorPoints"]]


def approximate_position(along_km, offset_meters):
    return pytest.approx(tuple(get_route_position(along_km, offset_meters).values()), abs=1e-5)


def test_corridor_points_are_all_stations_within_2_km_in_driving_order(client):
    for along_km, offset_meters in [(21, 0), (20, 1990), (22, 2010), (19, -500)]:
        create_station("station", along_km, offset_meters)

    assert list_corridor_positions(client) == [
        approximate_position(19, -500),
        approximate_position(20, 1990),
        approximate_position(21, 0),
    ]


def test_corridor_points_beyond_the_limit_are_the_nearest_per_section(client, monkeypatch):
    monkeypatch.setattr(candidates, "MAX_POINT_COUNT_PER_TYPE", 3)
    for along_km, offset_meters in [(10, 900), (20, 100), (30, 500), (100, 1500)]:
        create_station("station", along_km, offset_meters)

    assert list_corridor_positions(client) == [
        approximate_position(20, 100),
        approximate_position(100, 1500),
    ]


def test_parking_points_beyond_the_limit_are_the_nearest(client, monkeypatch):
    monkeypatch.setattr(candidates, "MAX_POINT_COUNT_PER_TYPE", 2)
    for offset_meters in (900, 100, 500):
        GarageFactory(**get_route_position(111, offset_meters))

    assert list_corridor_positions(client) == [
        approximate_position(111, 100),
        approximate_position(111, 500),
    ]


def test_corridor_points_follow_the_filters(client):
    create_station("station", 10)
    create_charger("charger")

    [point] = client.get(f"{ROUTE_URL}&types=charge").json["corridorPoints"]

    assert point["type"] == "charge"


def test_stops_are_spread_along_the_route(client):
    for along_km, cents in [(100, 210.9), (10, 180.9), (15, 181.9), (20, 182.9), (55, 205.9)]:
        create_station(f"km {along_km}", along_km, cents=cents)

    assert list_stop_values(client) == ["km 10", "km 55", "km 100"]


def test_neighbours_across_a_section_boundary_give_one_stop(client):
    create_station("expensive", 36)
    create_station("cheap", 38, cents=189.9)

    assert list_stop_values(client) == ["cheap"]


def test_only_the_lowest_price_is_marked_cheapest(client):
    create_station("expensive", 10)
    create_station("cheap", 55, cents=189.9)
    create_station("unknown", 100, cents=None)

    assert list_stop_values(client, "isCheapest") == [False, True, False]


@pytest.mark.parametrize(("cents", "expected_name"), [(198.9, "roadside"), (179.9, "detour")])
def test_detour_is_chosen_only_when_the_saving_exceeds_its_cost(client, cents, expected_name):
    create_station("roadside", 20)
    create_station("detour", 20, offset_meters=1900, cents=cents)

    assert list_stop_values(client) == [expected_name]


def test_unknown_price_does_not_count_as_cheap(client):
    create_station("unknown", 20, cents=None)
    create_station("known", 20, offset_meters=100)

    assert list_stop_values(client) == ["known"]


@pytest.mark.parametrize("overrides", [{"evse__status": "occupied"}, {"kw": 50}, {"kw": 11}])
def test_available_fast_charger_is_preferred_to_a_closer_one(client, overrides):
    create_charger("closer", **overrides)
    create_charger("preferred", offset_meters=1000)

    assert list_stop_values(client) == ["preferred"]


def test_free_slow_connector_does_not_count_as_a_free_fast_one(client):
    location = ChargeLocationFactory(name="closer", **get_route_position(20))
    ConnectorFactory(evse__location=location, evse__status="offline")
    ConnectorFactory(evse__location=location, type="type2", kw=11)
    create_charger("preferred", offset_meters=1000)

    assert list_stop_values(client) == ["preferred"]


def test_cheaper_charger_is_preferred_to_a_closer_one(client):
    tariff = TariffFactory(elements=[build_tariff_element("ENERGY", 0.45)])
    create_charger("closer")
    create_charger("cheaper", offset_meters=1000, tariff=tariff)

    assert list_stop_values(client) == ["cheaper"]


@pytest.mark.parametrize("offset_meters", [100, 1900])
def test_slow_charger_is_a_stop_when_there_is_no_fast_one(client, offset_meters):
    create_charger("slow", offset_meters, kw=11)

    assert list_stop_values(client) == ["slow"]


def test_parking_is_suggested_only_near_the_destination(client):
    GarageFactory(name="halfway", tariff_cents_per_hour=0, **get_route_position(55))
    GarageFactory(name="destination", tariff_cents_per_hour=600, **get_route_position(111, 300))

    assert list_stop_values(client) == ["destination"]


def test_station_that_is_closed_on_arrival_is_skipped(user, time_machine):
    time_machine.move_to(datetime(2026, 3, 2, 20, 30, tzinfo=UTC))
    schedule = {"weekly_periods": [{"weekday": 1, "start_time": "06:00", "end_time": "22:00"}]}
    create_station("in time", 10, schedule=schedule)
    create_station("too late", 100, schedule=schedule)

    assert list_stop_values(create_signed_in_client(user)) == ["in time"]


def test_stops_follow_the_policy():
    client = create_signed_in_client(UserFactory(policy__region="NL", policy__limits={"fuel": 100}))
    create_charger("disabled service")
    create_station("other region", 55, country_code="BE")
    create_station("allowed", 100)

    assert list_stop_values(client) == ["allowed"]


def test_stops_follow_the_filters(client):
    create_charger("other type")
    create_station("other network", 55, network="extended")
    create_station("selected", 100)

    assert list_stop_values(client, filters="types=fuel&fuelNetwork=discount") == ["selected"]


def test_route_for_one_type_executes_five_queries(client):
    for index in range(4):
        create_charger(f"charger {index}")

    with record_queries() as statements:
        client.get(f"{ROUTE_URL}&types=charge")

    assert len(statements) == 5


@pytest.mark.parametrize(
    ("router_response", "expected_error"),
    [
        (httpx.Response(400, json={"error_code": 171}), (422, "route_not_found")),
        (httpx.Response(400, json={"error_code": 442}), (422, "route_not_found")),
        (httpx.Response(400, json={"error_code": 154}), (422, "route_too_long")),
        (httpx.Response(502, text="Bad Gateway"), (503, "routing_unavailable")),
        (httpx.Response(200, json={}), (503, "routing_unavailable")),
    ],
)
def test_router_errors_have_their_own_codes(client, clients, router_response, expected_error):
    clients.valhalla.error_response = router_response

    response = client.get(ROUTE_URL)

    assert (response.status_code, response.json["code"]) == expected_error


def test_unreachable_router_is_reported(client, clients):
    clients.valhalla.is_down = True

    assert client.get(ROUTE_URL).json["code"] == "routing_unavailable"


def test_route_over_3000_km_is_refused(client, clients):
    clients.valhalla.summary["length"] = 3001

    assert client.get(ROUTE_URL).json["code"] == "route_too_long"
