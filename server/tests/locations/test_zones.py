import pytest

from tests.factories.accounts import UserFactory
from tests.factories.features import build_point, build_rectangle, build_zone_feature
from tests.factories.locations import ParkingZoneFactory
from tests.support.api_client import create_signed_in_client
from tests.support.geometry import offset_position


def list_zones_at(client, position):
    items = client.get("/locations/zones/nearby", query_string=position).json["items"]
    return [(item["zoneCode"], item["distanceMeters"]) for item in items]


@pytest.mark.parametrize("code", ["33012", " 33 012 ", "Zone 33-012"])
def test_zone_is_found_by_its_code_as_typed(client, code):
    zone = ParkingZoneFactory(zone_code="33012")
    ParkingZoneFactory(zone_code="330120")

    items = client.get("/locations/zones", query_string={"code": code}).json["items"]

    assert [item["id"] for item in items] == [str(zone.id)]


def test_code_without_digits_or_letters_returns_422(client):
    assert client.get("/locations/zones?code=--").status_code == 422


@pytest.mark.parametrize("path", ["zones?code=33012", "zones/nearby?lat=52.09&lon=5.11"])
@pytest.mark.parametrize("policy", [{"policy__region": "NL"}, {"policy__limits": {"fuel": 100}}])
def test_zone_outside_the_policy_is_not_found(path, policy):
    ParkingZoneFactory(country_code="BE")

    response = create_signed_in_client(UserFactory(**policy)).get(f"/locations/{path}")

    assert response.json["items"] == []


@pytest.mark.parametrize(
    ("east_meters", "expected_zones"),
    [(-300, [("1", 0)]), (-20, [("1", 0), ("2", 20)]), (70, [("2", 0), ("1", 70)]), (2000, [])],
)
def test_both_zones_are_offered_near_their_shared_boundary(
    client, import_features, east_meters, expected_zones
):
    west_zone = build_zone_feature("1", build_rectangle(5.10, 52.08, 5.11, 52.10))
    east_zone = build_zone_feature("2", build_rectangle(5.11, 52.08, 5.12, 52.10))
    import_features([west_zone, east_zone])

    position = offset_position(52.09, 5.11, east_meters=east_meters)

    assert list_zones_at(client, position) == expected_zones


def test_position_in_a_hole_is_outside_the_zone(client, import_features):
    geometry = build_rectangle(5.0, 52.0, 5.2, 52.2)
    geometry["coordinates"] += build_rectangle(5.09, 52.09, 5.11, 52.11)["coordinates"]
    import_features([build_zone_feature("1", geometry)])

    assert list_zones_at(client, {"lat": 52.1, "lon": 5.1}) == []


def test_zone_without_a_boundary_is_measured_to_its_point(client, import_features):
    import_features([build_zone_feature("1", build_point(5.11, 52.09))])

    assert list_zones_at(client, offset_position(52.09, 5.11, north_meters=50)) == [("1", 50)]
