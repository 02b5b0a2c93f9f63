import json

import pytest
from sqlalchemy import select

from ritpas.core.database import db
from ritpas.locations.models import Location
from tests.factories.features import build_feature, build_point, build_rectangle, build_zone_feature


def list_visible_ids():
    return sorted(db.session.scalars(select(Location.external_id).where(Location.filter_mask != 0)))


def get_only_location(client):
    return client.get(f"/locations/{db.session.scalars(select(Location.id)).one()}").json


def test_import_puts_the_location_on_the_map(import_features, client):
    prices = [{"fuel": "euro95", "centsPerLitre": 194.9}]

    import_features([build_feature(network="discount", fuelPrices=prices)])

    [marker] = client.get("/locations?bbox=3,50,8,54&fuelNetwork=discount").json["locations"]
    assert (marker["lat"], marker["lon"], marker["price"]["cents"]) == (52.09, 5.11, 194.9)


def test_second_import_updates_the_same_location(import_features, client):
    import_features([build_feature()])

    import_features([build_feature(name="Nieuw")])

    assert get_only_location(client)["name"] == "Nieuw"


def test_large_import_reports_progress(import_features):
    result = import_features([build_feature(id=index) for index in range(1001)])

    assert "Read 1000 features" in result.stderr
    assert len(list_visible_ids()) == 1001


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"name": " Tank\u00a0 punt\n"}, {"name": "Tank punt"}),
        ({"type": "Wash", "washType": "LANE"}, {"type": "wash", "washType": "lane"}),
        ({"postalCode": "", "city": None}, {"postalCode": None, "city": None}),
        ({"address": "Tankpunt"}, {"address": None}),
        ({"address": "Onbekend"}, {"address": None}),
        ({"address": "Utrecht", "city": "Utrecht"}, {"address": None, "city": "Utrecht"}),
        (
            {"address": "Neude 1, 3512AD Utrecht", "city": "Utrecht"},
            {"address": "Neude 1", "postalCode": "3512AD"},
        ),
        ({"address": "Weg naar Utrecht", "city": "Utrecht"}, {"address": "Weg naar Utrecht"}),
        ({"name": "", "address": "Neude 1"}, {"name": "Neude 1"}),
        ({"countryCode": "gb"}, {"countryCode": "GB", "timeZone": "Europe/London"}),
        ({"type": "park_zone", "zoneCode": 33012.0}, {"zoneCode": "33012", "boundary": None}),
        ({"geometry": {"type": "Point", "coordinates": [5.1, 52.1, 3.5]}}, {"lat": 52.1}),
        ({"openingHours": []}, {"openingHours": None}),
        (
            {"openingHours": [{"weekday": 1, "startTime": "9:00", "endTime": "18:00:00"}]},
            {"openingHours": [{"weekday": 1, "startTime": "09:00", "endTime": "18:00"}]},
        ),
        (
            {"fuelPrices": [{"fuel": "Diesel", "centsPerLitre": "179,9"}]},
            {"fuelPrices": [{"fuel": "diesel", "centsPerLitre": 179.9}]},
        ),
    ],
)
def test_values_are_normalized(import_features, client, overrides, expected_fields):
    import_features([build_feature(**overrides)])

    location = get_only_location(client)
    assert {name: location[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"name": ""}, "name: required without an address"),
        ({"name": "a\0b"}, "name: must not contain control characters"),
        ({"type": "charge"}, "type: charge locations arrive by OCPI"),
        ({"type": "park_zone"}, "zoneCode: required for type=park_zone"),
        ({"countryCode": "NLD"}, "countryCode: 'NLD' is not an ISO 3166-1 alpha-2 code"),
        ({"geometry": None}, "geometry: Field required"),
        ({"geometry": build_point(136_000, 455_000)}, "geometry.Point.coordinates.0"),
        ({"geometry": build_point(52, 5)}, "geometry: lon=52, lat=5 is outside countryCode=NL"),
        ({"geometry": build_rectangle(5, 52, 5, 53)}, "geometry: the polygon has no area"),
        ({"tariffCentsPerHour": 5.8}, "tariffCentsPerHour: Input should be a valid integer"),
        (
            {"fuelPrices": [{"fuel": "diesel", "centsPerLitre": 1.799}]},
            "fuelPrices.0.centsPerLitre: 1.799 is not a price in cents",
        ),
    ],
)
def test_invalid_feature_is_reported_and_skipped(import_features, overrides, expected_reason):
    result = import_features([build_feature(), build_feature(id="F2", **overrides)])

    assert f"Rejected feature 2 (id='F2'): {expected_reason}" in result.output
    assert list_visible_ids() == ["F1"]


@pytest.mark.parametrize(
    ("overrides", "expected_counts"),
    [
        ({"name": "Tank-punt"}, "imported: 1, duplicates: 1, rejected: 0"),
        ({"geometry": build_point(6, 53)}, "imported: 1, duplicates: 0, rejected: 1"),
    ],
)
def test_repeated_id_is_rejected_unless_only_texts_differ(
    import_features, overrides, expected_counts
):
    assert expected_counts in import_features([build_feature(), build_feature(**overrides)]).output


@pytest.mark.parametrize(("lon", "expected_address"), [(5.111, "Neude 1"), (6, None)])
def test_address_is_dropped_when_distant_locations_share_it(import_features, lon, expected_address):
    address = {"address": "Neude 1", "postalCode": "3512 AD"}

    import_features(
        [build_feature(**address), build_feature(id="F2", geometry=build_point(lon), **address)]
    )

    assert set(db.session.scalars(select(Location.address))) == {expected_address}


def test_self_intersecting_boundary_is_repaired(import_features, client):
    ring = [[5.0, 52.0], [5.2, 52.2], [5.2, 52.0], [5.0, 52.2], [5.0, 52.0]]

    import_features([build_zone_feature("1", {"type": "Polygon", "coordinates": [ring]})])

    assert len(get_only_location(client)["boundary"]) == 2


def test_byte_order_mark_is_accepted(import_bytes):
    import_bytes(json.dumps({"features": [build_feature()]}).encode("utf-8-sig"))

    assert list_visible_ids() == ["F1"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "not UTF-8 JSON"),
        (b'{"features": [{"name": "Caf\xe9"}]}', "not UTF-8 JSON"),
        (json.dumps({"features": [build_feature(id="F2")]}).encode()[:-2], "not UTF-8 JSON"),
        (b'{"features": []}', "not a GeoJSON FeatureCollection"),
        (b'{"features": [42]}', "every feature was rejected"),
    ],
)
def test_invalid_file_changes_nothing(import_features, import_bytes, content, expected_message):
    import_features([build_feature()])

    result = import_bytes(content, "--prune")

    assert (result.exit_code, list_visible_ids()) == (1, ["F1"])
    assert expected_message in result.output


@pytest.mark.parametrize(("options", "expected_ids"), [([], ["F1", "F2"]), (["--prune"], ["F1"])])
def test_absent_location_is_hidden_only_with_prune(import_features, options, expected_ids):
    import_features([build_feature(), build_feature(id="F2")])

    import_features([build_feature()], *options)

    assert list_visible_ids() == expected_ids


def test_prune_keeps_other_types_and_other_sources(import_features):
    import_features([build_feature(id="G1", type="garage")])
    import_features([build_feature(id="F2")], "--source=other")

    import_features([build_feature()], "--prune")

    assert list_visible_ids() == ["F1", "F2", "G1"]


@pytest.mark.parametrize("overrides", [{"id": "F2", "name": None}, {"id": None}])
def test_prune_keeps_the_location_of_a_rejected_feature(import_features, overrides):
    import_features([build_feature(), build_feature(id="F2")])

    import_features([build_feature(), build_feature(**overrides)], "--prune")

    assert list_visible_ids() == ["F1", "F2"]


def test_pruned_location_returns_with_the_next_import(import_features):
    import_features([build_feature()])
    import_features([build_feature(id="F2")], "--prune")

    import_features([build_feature()])

    assert list_visible_ids() == ["F1", "F2"]
