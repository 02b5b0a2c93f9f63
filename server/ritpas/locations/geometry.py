"""Distances on the sphere, and the Web Mercator grid on which locations are indexed."""

import math
from typing import Annotated, NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray
from pydantic import Field

EARTH_RADIUS_METERS = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)
MAX_MERCATOR_LAT = 85.05
# The grid has 2**GRID_LEVEL units per side; x grows to the east and y to the north.
GRID_LEVEL = 30
GRID_SIZE = 1 << GRID_LEVEL

FloatArray = NDArray[np.float64]
Latitude = Annotated[float, Field(ge=-MAX_MERCATOR_LAT, le=MAX_MERCATOR_LAT)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Position(NamedTuple):
    lat: float
    lon: float


class BoundingBox(NamedTuple):
    min_lon: float
    min_lat: float
    max_lon: float
    max_lat: float

    def contains(self, lat: float, lon: float) -> bool:
        return self.min_lat <= lat <= self.max_lat and self.min_lon <= lon <= self.max_lon


def project_to_grid(lat: ArrayLike, lon: ArrayLike) -> FloatArray:
    """Return [x, y], or one such row per position when the arguments are arrays."""
    lat_radians = np.radians(np.clip(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT))
    mercator_radians = np.array([np.radians(lon), np.arcsinh(np.tan(lat_radians))], np.float64)
    return (mercator_radians.T / math.tau + 0.5) * GRID_SIZE


def unproject_from_grid(x: float, y: float) -> Position:
    lat_radians = math.atan(math.sinh((y / GRID_SIZE - 0.5) * math.tau))
    return Position(lat=math.degrees(lat_radians), lon=(x / GRID_SIZE - 0.5) * 360)


def get_meters_per_grid_unit(lat: ArrayLike) -> FloatArray:
    return np.asarray(math.tau * EARTH_RADIUS_METERS / GRID_SIZE * np.cos(np.radians(lat)))


def convert_to_grid_radius(radius_meters: float, lat: float) -> float:
    """Return a radius in grid units that covers `radius_meters` in every direction from `lat`."""
    poleward_lat = min(abs(lat) + radius_meters / METERS_PER_DEGREE, MAX_MERCATOR_LAT)
    return radius_meters / float(get_meters_per_grid_unit(poleward_lat))


def get_meters_per_degree(lat: float) -> tuple[float, float]:
    """Return the length of a degree of longitude and of latitude at `lat`."""
    return METERS_PER_DEGREE * math.cos(math.radians(lat)), METERS_PER_DEGREE


def compute_distance_meters(
    start_lat: ArrayLike, start_lon: ArrayLike, end_lat: ArrayLike, end_lon: ArrayLike
) -> FloatArray:
    """Return the great-circle distance, element by element for arrays."""
    lat_term = np.sin(np.radians(np.subtract(end_lat, start_lat)) / 2) ** 2
    lon_term = np.sin(np.radians(np.subtract(end_lon, start_lon)) / 2) ** 2
    haversine = lat_term + np.cos(np.radians(start_lat)) * np.cos(np.radians(end_lat)) * lon_term
    return np.asarray(2 * EARTH_RADIUS_METERS * np.arcsin(np.sqrt(np.minimum(haversine, 1))))
