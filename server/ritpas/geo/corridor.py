"""The locations within a distance of a route."""

from collections.abc import Sequence
from operator import attrgetter
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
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
from ritpas.locations.queries import BOXES, LOCATIONS_IN_BOXES, FilteredQuery, build_box_parameters
from ritpas.locations.summaries import DEFAULT_FUEL_TYPE

SIMPLIFICATION_TOLERANCE_METERS = 10
PART_LENGTH_PER_RADIUS = 2

CENTS_PER_LITRE = Location.cents_per_litre_by_fuel[bindparam("fuel_type", type_=Text)].as_float()
CANDIDATES_QUERY = FilteredQuery(
    select(
        BOXES.c.box_number, Location.serial_number, Location.lat, Location.lon, CENTS_PER_LITRE
    ).select_from(LOCATIONS_IN_BOXES)
)


class CorridorLocation(NamedTuple):
    serial_number: int
    lat: float
    lon: float
    meters_along_route: float
    meters_from_route: float
    cents_per_litre: float | None


class RouteLine:
    """A simplified route, on the grid of the location index."""

    def __init__(self, positions: Sequence[tuple[float, float]]) -> None:
        lats, lons = np.array(positions).T
        self.max_abs_lat = float(np.abs(lats).max())
        tolerance = convert_to_grid_radius(SIMPLIFICATION_TOLERANCE_METERS, np.abs(lats).min())
        # The z coordinate carries each vertex's index through the simplification.
        line = shapely.linestrings(np.c_[project_to_grid(lats, lons), np.arange(len(lats))])
        simplified_line = shapely.simplify(line, tolerance, preserve_topology=False)
        vertices = shapely.get_coordinates(simplified_line, include_z=True)
        indexes = vertices[:, 2].astype(int)

        self.lats, self.lons = lats[indexes], lons[indexes]
        self._points = vertices[:, :2]
        grid_lengths = np.linalg.norm(np.diff(self._points, axis=0), axis=1)
        lengths = compute_distance_meters(
            self.lats[:-1], self.lons[:-1], self.lats[1:], self.lons[1:]
        )
        # The distance from the origin to each vertex, in grid units and in metres.
        self._grid_offsets = np.r_[0, np.cumsum(grid_lengths)]
        self._meter_offsets = np.r_[0, np.cumsum(lengths)]
        self.length_meters = float(self._meter_offsets[-1])

    def split_line(self, max_grid_length: float) -> tuple[NDArray[np.object_], FloatArray]:
        """Return parts of equal length as LineStrings, and the grid offset at which each starts."""
        part_count = int(self._grid_offsets[-1] // max_grid_length) + 1
        cuts = np.linspace(0, self._grid_offsets[-1], part_count + 1)
        starts, ends = cuts[:-1], cuts[1:]
        # A part consists of its start, the vertices that follow it, and its end.
        offsets = np.r_[starts, self._grid_offsets, ends]
        vertex_part_indexes = np.searchsorted(starts, self._grid_offsets, side="right") - 1
        part_indexes = np.r_[:part_count, vertex_part_indexes, :part_count]
        order = np.argsort(part_indexes, kind="stable")
        x, y = (np.interp(offsets[order], self._grid_offsets, axis) for axis in self._points.T)
        return np.asarray(shapely.linestrings(np.c_[x, y], indices=part_indexes[order])), starts

    def convert_offsets_to_meters(self, grid_offsets: FloatArray) -> FloatArray:
        return np.interp(grid_offsets, self._grid_offsets, self._meter_offsets)


def list_corridor_locations(
    route_line: RouteLine, radius_meters: float, location_filter: LocationFilter
) -> list[CorridorLocation]:
    """Scan a box around each short part of the line, and measure its rows against that part."""
    radius = convert_to_grid_radius(radius_meters, route_line.max_abs_lat)
    parts, part_offsets = route_line.split_line(radius * PART_LENGTH_PER_RADIUS)
    boxes = shapely.bounds(parts) + np.array([-radius, -radius, radius, radius])
    rows = CANDIDATES_QUERY.fetch_rows(
        location_filter,
        fuel_type=location_filter.fuel_type or DEFAULT_FUEL_TYPE,
        **build_box_parameters(boxes.tolist()),
    )
    if not rows:
        return []

    box_numbers, serial_numbers, lats, lons, prices = zip(*rows, strict=True)
    indexes = np.array(box_numbers) - 1
    points = shapely.points(project_to_grid(lats, lons))
    grid_offsets = part_offsets[indexes] + shapely.line_locate_point(parts[indexes], points)
    meters_along = route_line.convert_offsets_to_meters(grid_offsets).tolist()
    meters_from = (
        shapely.distance(parts[indexes], points) * get_meters_per_grid_unit(lats)
    ).tolist()

    # Boxes overlap, so a location can occur once per part. The nearest part counts.
    nearest_by_serial_number: dict[int, CorridorLocation] = {}
    candidates = map(
        CorridorLocation, serial_numbers, lats, lons, meters_along, meters_from, prices
    )
    for candidate in sorted(candidates, key=attrgetter("meters_from_route")):
        if candidate.meters_from_route <= radius_meters:
            nearest_by_serial_number.setdefault(candidate.serial_number, candidate)
    return list(nearest_by_serial_number.values())
