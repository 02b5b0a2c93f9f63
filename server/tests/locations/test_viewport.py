import pytest

from ritpas.locations.cells import apply_cell_changes
from tests.factories.accounts import UserFactory
from tests.factories.features import build_feature
from tests.factories.locations import (
    ChargeLocationFactory,
    ConnectorFactory,
    FuelStationFactory,
    GarageFactory,
    ParkingZoneFactory,
    TariffFactory,
    WashFactory,
)
from tests.factories.ocpi_documents import build_tariff_element
from tests.support.api_client import create_signed_in_client
from tests.support.database import record_queries

COUNTRY_BBOX = "3,50,8,54"
CITY_BBOX = "5.05,52.05,5.15,52.15"
NEIGHBORHOOD_BBOX = "5.105,52.085,5.115,52.095"
STREET_BBOX = "5.109,52.089,5.111,52.091"


def get_viewport(client, bbox, filters=""):
    apply_cell_changes()
    return client.get(f"/locations?bbox={bbox}&{filters}").json


def list_marker_values(client, field, filters=""):
    return sorted(item[field] for item in get_viewport(client, STREET_BBOX, filters)["locations"])


def test_close_locations_form_a_cluster_at_their_centroid(client):
    FuelStationFactory(lat=52.09, lon=5.10)
    GarageFactory(lat=52.09, lon=5.12)

    viewport = get_viewport(client, COUNTRY_BBOX)

    [cluster] = viewport["clusters"]
    assert (cluster["lat"], cluster["lon"], cluster["locationCount"]) == (52.09, 5.11, 2)
    assert viewport["locations"] == []


def test_cluster_stays_the_same_while_the_map_pans(client):
    FuelStationFactory(lon=5.0)
    FuelStationFactory(lon=5.4)

    [cluster] = get_viewport(client, "4.5,50,9.5,54")["clusters"]

    assert get_viewport(client, "5.1,50,10.1,54")["clusters"] == [cluster]


@pytest.mark.parametrize(("location_count", "expected_marker_count"), [(4, 4), (5, 0)])
def test_city_view_shows_a_small_group_as_markers(client, location_count, expected_marker_count):
    FuelStationFactory.create_batch(location_count)

    assert len(get_viewport(client, CITY_BBOX)["locations"]) == expected_marker_count


def test_locations_at_one_coordinate_are_separate_markers(client):
    WashFactory.create_batch(6)

    assert len(get_viewport(client, NEIGHBORHOOD_BBOX)["locations"]) == 6


@pytest.mark.parametrize(("count", "expected_lengths"), [(150, (150, 0)), (151, (0, 1))])
def test_reply_has_at_most_150_items(client, import_features, count, expected_lengths):
    import_features([build_feature(id=index) for index in range(count)])

    viewport = get_viewport(client, STREET_BBOX)

    assert (len(viewport["locations"]), len(viewport["clusters"])) == expected_lengths


def test_whole_world_bbox_includes_its_edges(client):
    FuelStationFactory(lat=-85, lon=-180)
    FuelStationFactory(lat=85, lon=180)

    assert len(get_viewport(client, "-180,-90,180,90")["locations"]) == 2


@pytest.mark.parametrize(
    "bbox",
    ["", "1,2,3", "a,b,c,d", "7,50,3,54", "3,54,7,50", "nan,50,7,54", "3,50,inf,54", "3,50,7,91"],
)
def test_invalid_bbox_returns_422(client, bbox):
    response = client.get(f"/locations?bbox={bbox}")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["bbox"])


@pytest.mark.parametrize(
    ("filters", "expected_types"),
    [
        ("", ["fuel", "park_zone"]),
        ("types=park_zone&types=garage&types=park_zone", ["park_zone"]),
        ("types=garage", []),
        ("types=garage,park_zone", ["park_zone"]),
        ("types=", ["fuel", "park_zone"]),
    ],
)
def test_types_are_limited_to_the_services_of_the_policy(filters, expected_types):
    client = create_signed_in_client(UserFactory(policy__limits={"fuel": 100, "park": 100}))
    for factory in (FuelStationFactory, ParkingZoneFactory, GarageFactory, ConnectorFactory):
        factory()

    assert list_marker_values(client, "type", filters) == expected_types


def test_cluster_counts_only_the_region_of_the_policy():
    client = create_signed_in_client(UserFactory(policy__region="BENELUX"))
    for country_code in ("NL", "BE", "DE"):
        FuelStationFactory(country_code=country_code)

    assert get_viewport(client, COUNTRY_BBOX)["clusters"][0]["locationCount"] == 2


@pytest.mark.parametrize(
    ("network", "expected_networks"),
    [("discount", ["discount"]), ("extended", ["discount", "extended"])],
)
def test_extended_fuel_network_includes_discount(client, network, expected_networks):
    FuelStationFactory(network="discount")
    FuelStationFactory(network="extended")

    assert list_marker_values(client, "network", f"fuelNetwork={network}") == expected_networks


@pytest.mark.parametrize(
    ("fuel_type", "expected_cents"), [("lpg", [89.9]), ("diesel", [179.9, None]), ("cng", [])]
)
def test_fuel_type_selects_the_stations_and_their_price(client, fuel_type, expected_cents):
    for prices in ({"lpg": 89.9}, {"diesel": 179.9}, {}):
        FuelStationFactory(cents_per_litre_by_fuel=prices)

    markers = get_viewport(client, STREET_BBOX, f"fuelType={fuel_type}")["locations"]

    assert [marker["price"] and marker["price"]["cents"] for marker in markers] == expected_cents


@pytest.mark.parametrize(
    ("filters", "expected_values"),
    [
        ("", (1, 2, 22, 40)),
        ("availableOnly=true", (1, 2, 22, 40)),
        ("connectorType=chademo", (0, 1, 50, 62)),
        ("minKw=150", (0, 1, 150, 62)),
    ],
)
def test_marker_and_detail_summarize_the_matching_connectors(client, filters, expected_values):
    location = ChargeLocationFactory()
    tariff = TariffFactory(elements=[build_tariff_element("ENERGY", 0.40)])
    ConnectorFactory(evse__location=location, type="type2", kw=22, tariff=tariff)
    occupied_evse = ConnectorFactory(evse__location=location, evse__status="occupied").evse
    ConnectorFactory(evse=occupied_evse, type="chademo", kw=50)

    [marker] = get_viewport(client, COUNTRY_BBOX, filters)["locations"]

    counts = (marker["availableCount"], marker["evseCount"])
    assert (*counts, marker["maxKw"], marker["price"]["cents"]) == expected_values
    assert marker.items() <= client.get(f"/locations/{location.id}?{filters}").json.items()


def test_marker_is_read_live_before_the_cells_are_updated(client):
    location = ConnectorFactory().evse.location
    apply_cell_changes()

    ConnectorFactory(evse__location=location)

    assert client.get(f"/locations?bbox={COUNTRY_BBOX}").json["locations"][0]["evseCount"] == 2


def test_viewport_executes_five_queries(client):
    ConnectorFactory.create_batch(4)

    with record_queries() as statements:
        client.get(f"/locations?bbox={STREET_BBOX}")

    assert len(statements) == 5
