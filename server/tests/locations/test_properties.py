"""Compares the indexed queries with brute force over the source values."""

import math
from collections import Counter
from random import Random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ritpas.core.database import atomic
from ritpas.locations.cells import apply_cell_changes
from ritpas.locations.enums import ConnectorStatus, FuelType, LocationType, PowerClass
from ritpas.locations.filters import LocationFilter
from ritpas.locations.geometry import BoundingBox, Position
from ritpas.locations.nearby import list_nearest_locations
from ritpas.locations.storage import refresh_connector_summaries
from ritpas.locations.viewport import list_cells, select_cell_range
from tests.factories import locations as factories
from tests.support.geometry import (
    convert_to_cartesian,
    database_property_settings,
    offset_position,
    reset_database,
)

CONNECTOR_TYPES = ["type2", "ccs", "chademo"]
FUEL_TYPES = [FuelType.EURO95, FuelType.DIESEL, FuelType.LPG]
QUERIES_PER_EXAMPLE = 30

seeded_randoms = st.integers(0, 2**32).map(Random)


def generate_position(random):
    spread_meters = random.choice([0, 50, 1000, 20_000])
    return offset_position(
        52.09, 5.11, random.gauss(0, spread_meters), random.gauss(0, spread_meters)
    )


def create_location(random):
    values = generate_position(random) | {"country_code": random.choice(["NL", "NL", "DE"])}
    location_type = random.choice(["charge", "charge", "fuel", "garage"])
    if location_type == "garage":
        return factories.GarageFactory(**values)
    if location_type == "fuel":
        values["cents_per_litre_by_fuel"] = dict.fromkeys(random.sample(FUEL_TYPES, 2), 190)
        return factories.FuelStationFactory(
            network=random.choice(["discount", "extended"]), **values
        )
    location = factories.ChargeLocationFactory(**values)
    for _ in range(2):
        factories.ConnectorFactory(
            evse__location=location,
            evse__status=random.choice([*ConnectorStatus, None]),
            type=random.choice(CONNECTOR_TYPES),
            kw=random.choice([11, 22, 50, 149, 350]),
            tariff=None,
        )
    return location


def change_location(random, location):
    with atomic():
        location.lat, location.lon = generate_position(random).values()
        for evse in location.evses:
            evse.status = random.choice([*ConnectorStatus, None])
    if location.evses:
        with atomic():
            refresh_connector_summaries([location.id])


def generate_filter(random):
    return LocationFilter(
        types=tuple(random.sample(list(LocationType), random.randint(3, 5))),
        country_codes=random.choice([("NL",), ("NL", "DE")]),
        is_discount_only=random.random() < 0.3,
        fuel_type=random.choice([None, *FUEL_TYPES]),
        connector_type=random.choice([None, None, *CONNECTOR_TYPES]),
        min_kw=random.choice([PowerClass.ANY, *PowerClass]),
        is_available_only=random.random() < 0.3,
    )


def matches_filter(location, criteria):
    if location.type not in criteria.types or location.country_code not in criteria.country_codes:
        return False
    if location.type == "fuel":
        has_fuel = criteria.fuel_type in (None, *location.cents_per_litre_by_fuel)
        return has_fuel and (location.network == "discount" or not criteria.is_discount_only)
    statuses = ["available"] if criteria.is_available_only else list(ConnectorStatus)
    return location.type == "garage" or any(
        criteria.connector_type in (None, connector.type) and connector.kw >= criteria.min_kw
        for evse in location.evses
        if evse.status in statuses
        for connector in evse.connectors
    )


def get_tile(lat, lon, level):
    mercator_y = math.log(math.tan(math.pi / 4 + math.radians(lat) / 2))
    return int((lon + 180) / 360 * 2**level), int((1 + mercator_y / math.pi) / 2 * 2**level)


def count_by_tile(locations, bbox, level):
    min_x, min_y = get_tile(bbox.min_lat, bbox.min_lon, level)
    max_x, max_y = get_tile(bbox.max_lat, bbox.max_lon, level)
    tiles = (get_tile(location.lat, location.lon, level) for location in locations)
    return Counter((x, y) for x, y in tiles if min_x <= x <= max_x and min_y <= y <= max_y)


@database_property_settings
@given(seeded_randoms)
def test_cluster_counts_equal_brute_force_after_changes(random):
    reset_database()
    locations = [create_location(random) for _ in range(16)]
    apply_cell_changes()
    for location in random.choices(locations, k=8):
        change_location(random, location)
    apply_cell_changes()

    for _ in range(QUERIES_PER_EXAMPLE):
        (lat, lon), span = generate_position(random).values(), 2 ** random.uniform(-11, 4)
        bbox = BoundingBox(lon - span, lat - span, lon + span, lat + span)
        criteria, cell_range = generate_filter(random), select_cell_range(bbox)

        counts = {
            (cell.x, cell.y): cell.location_count for cell in list_cells(cell_range, criteria)
        }

        matches = [location for location in locations if matches_filter(location, criteria)]
        assert counts == count_by_tile(matches, bbox, cell_range.level)


@database_property_settings
@given(seeded_randoms)
def test_nearest_locations_equal_brute_force(random):
    reset_database()
    locations = [create_location(random) for _ in range(24)]

    for _ in range(QUERIES_PER_EXAMPLE):
        position, criteria = Position(**generate_position(random)), generate_filter(random)
        radius_meters, limit = random.choice([100, 2000, 25_000]), random.choice([1, 3, 20])

        nearest = list_nearest_locations(position, radius_meters, limit, criteria)

        distances = sorted(
            math.dist(convert_to_cartesian(*position), convert_to_cartesian(item.lat, item.lon))
            for item in locations
            if matches_filter(item, criteria)
        )
        expected_distances = [value for value in distances if value <= radius_meters][:limit]
        assert [item.distance_meters for item in nearest] == pytest.approx(
            expected_distances, abs=1
        )


@settings(database_property_settings, max_examples=200)
@given(
    st.lists(st.floats(-180, 180), min_size=2, max_size=2, unique=True).map(sorted),
    st.lists(st.floats(-90, 90), min_size=2, max_size=2, unique=True).map(sorted),
)
def test_any_bbox_has_at_most_98_cells(lons, lats):
    cells = select_cell_range(BoundingBox(lons[0], lats[0], lons[1], lats[1]))

    assert (cells.max_x - cells.min_x + 1) * (cells.max_y - cells.min_y + 1) <= 98
