"""The locations within a distance of a route."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import shapely
from sqlalchemy import Text, bindparam, select

from ritpas.locations.filters import LocationFilter
from ritpas.locations.geometry import (
    FloatArray,
    compute_distance_meters,
    convert_to_grid_radius,
    get_meters_per_grid_unit,
    project_to_grid,
)
from ritpas.locations.models import Location
from ritpas.locations.queries import LOCATIONS_IN_BOXES, FilteredQuery, build_box_parameters
from ritpas.locations.summaries import DEFAULT_FUEL_TYPE

SIMPLIFICATION_TOLERANCE_METERS = 10
# Each section is one index scan of its bounding box.
SECTION_LENGTH_PER_RADIUS = 2

CENTS_PER_LITRE = Location.cents_per_litre_by_fuel[bindparam("fuel_type", type_=Text)].as_float()
CANDIDATES_QUERY = FilteredQuery(
    select(Location.serial_number, Location.lat, Location.lon, CENTS_PER_LITRE)
    .select_from(LOCATIONS_IN_BOXES)
    .distinct()
)


class CorridorLocation(NamedTuple):
    serial_number: int
    meters_along_route: float
    meters_from_route: float
    cents_per_litre: float | None


class RouteLine:
    """A simplified route, on the grid of the location index."""

    def __init__(self, positions: Sequence[tuple[float, float]]) -> None:
        lats, lons = np.array(positions).T
        self._max_abs_lat = float(np.abs(lats).max())
        tolerance = convert_to_grid_radius(SIMPLIFICATION_TOLERANCE_METERS, np.abs(lats).min())
        # The z coordinate carries each vertex's index through the simplification.
        line = shapely.linestrings(np.c_[project_to_grid(lats, lons), np.arange(len(lats))])
        simplified_line = shapely.simplify(line, tolerance, preserve_topology=False)
        vertices = shapely.get_coordinates(simplified_line, include_z=True)
        indexes = vertices[:, 2].astype(int)

        self.lats, self.lons = lats[indexes], lons[indexes]
        self._points = vertices[:, :2]
        self._line = shapely.LineString(self._points)
        grid_lengths = np.linalg.norm(np.diff(self._points, axis=0), axis=1)
        lengths = compute_distance_meters(
            self.lats[:-1], self.lons[:-1], self.lats[1:], self.lons[1:]
        )
        # The distance from the origin to each vertex, in grid units and in metres.
        self._grid_offsets = np.r_[0, np.cumsum(grid_lengths)]
        self._meter_offsets = np.r_[0, np.cumsum(lengths)]
        self.length_meters = float(self._meter_offsets[-1])

    def build_covering_boxes(self, radius_meters: float) -> FloatArray:
        """Return rows of [min_x, min_y, max_x, max_y] whose union contains the corridor."""
        radius = convert_to_grid_radius(radius_meters, self._max_abs_lat)
        cuts = np.arange(0, self._grid_offsets[-1] + 1, radius * SECTION_LENGTH_PER_RADIUS)
        offsets = np.sort(np.r_[cuts, self._grid_offsets])
        points = self._interpolate_points(offsets)
        # Reduce the bounds of the line segments to one box per section.
        first_segments = np.minimum(np.searchsorted(offsets, cuts), len(points) - 2)
        lower_bounds = np.minimum.reduceat(np.minimum(points[:-1], points[1:]), first_segments)
        upper_bounds = np.maximum.reduceat(np.maximum(points[:-1], points[1:]), first_segments)
        return np.hstack([lower_bounds - radius, upper_bounds + radius])

    def locate_positions(
        self, lats: Sequence[float], lons: Sequence[float]
    ) -> tuple[FloatArray, FloatArray]:
        """Return the metres along the route, and the metres from it, of each position."""
        points = project_to_grid(lats, lons)
        offsets = np.asarray(shapely.line_locate_point(self._line, shapely.points(points)))
        grid_distances = np.linalg.norm(points - self._interpolate_points(offsets), axis=1)
        meters_along = np.interp(offsets, self._grid_offsets, self._meter_offsets)
        return meters_along, grid_distances * get_meters_per_grid_unit(lats)

    def _interpolate_points(self, offsets: FloatArray) -> FloatArray:
        return np.transpose(
            [np.interp(offsets, self._grid_offsets, axis) for axis in self._points.T]
        )


def list_corridor_locations(
    route_line: RouteLine, radius_meters: float, location_filter: LocationFilter
) -> list[CorridorLocation]:
    boxes = route_line.build_covering_boxes(radius_meters).tolist()
    fuel_type = location_filter.fuel_type or DEFAULT_FUEL_TYPE
    rows = CANDIDATES_QUERY.fetch_rows(
        location_filter, fuel_type=fuel_type, **build_box_parameters(boxes)
    )
    if not rows:
        return []
    serial_numbers, lats, lons, prices = zip(*rows, strict=True)
    meters_along, meters_from = route_line.locate_positions(lats, lons)
    candidates = map(
        CorridorLocation, serial_numbers, meters_along.tolist(), meters_from.tolist(), prices
    )
    return [candidate for candidate in candidates if candidate.meters_from_route <= radius_meters]
