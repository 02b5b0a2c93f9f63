"""Compares corridor membership with the distance to a densely sampled route."""

import math
from itertools import pairwise
from random import Random

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from ritpas.geo.corridor import RouteLine, list_corridor_locations
from ritpas.locations.enums import LocationType
from ritpas.locations.filters import LocationFilter
from tests.factories.locations import FuelStationFactory
from tests.support.geometry import (
    convert_to_cartesian,
    database_property_settings,
    offset_position,
    reset_database,
)

FUEL_FILTER = LocationFilter(types=(LocationType.FUEL,), country_codes=("NL",))
RADIUS_METERS = 2000
TOLERANCE_METERS = 25


def move_position(position, heading, meters):
    offsets = (meters * math.cos(heading), meters * math.sin(heading))
    return tuple(offset_position(*position, *offsets).values())


def generate_route(random, origin):
    positions, heading = [origin], random.uniform(0, math.tau)
    turn_deviation = random.choice([0, 0.05, 1])
    for _ in range(random.randint(1, 600)):
        heading += random.gauss(0, turn_deviation)
        positions.append(move_position(positions[-1], heading, random.uniform(0, 1000)))
    return positions


def create_station_near_corridor_edge(random, route):
    meters = random.gauss(RADIUS_METERS + 200, 500)
    lat, lon = move_position(random.choice(route), random.uniform(0, math.tau), meters)
    return FuelStationFactory(lat=lat, lon=lon)


@database_property_settings
@given(st.integers(0, 2**32).map(Random), st.floats(36, 69), st.floats(-9, 30))
def test_corridor_membership_equals_brute_force_within_25_meters(random, lat, lon):
    reset_database()
    route = generate_route(random, (lat, lon))
    stations = [create_station_near_corridor_edge(random, route) for _ in range(80)]

    members = list_corridor_locations(RouteLine(route), RADIUS_METERS, FUEL_FILTER)

    distance_by_number = {member.serial_number: member.meters_from_route for member in members}
    vertices = [convert_to_cartesian(*position) for position in route]
    samples = np.vstack([np.linspace(start, end, 100) for start, end in pairwise(vertices)])
    for station in stations:
        offsets = samples - convert_to_cartesian(station.lat, station.lon)
        expected_meters = min(np.linalg.norm(offsets, axis=1).min(), RADIUS_METERS)
        actual_meters = distance_by_number.get(station.serial_number, RADIUS_METERS)
        assert actual_meters == pytest.approx(expected_meters, abs=TOLERANCE_METERS)
