"""Markers and clusters for a bounding box. docs/locations.md explains the design."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import BigInteger, Integer, bindparam, cast, false, func, select
from sqlalchemy.dialects.postgresql import array

from ritpas.core.database import db
from ritpas.locations.cells import MAX_PRECOMPUTED_LEVEL, MIN_CELL_LEVEL
from ritpas.locations.filters import LocationFilter
from ritpas.locations.geometry import GRID_LEVEL, BoundingBox, project_to_grid, unproject_from_grid
from ritpas.locations.models import Location, LocationCell
from ritpas.locations.queries import (
    LOCATIONS_IN_BOXES,
    SELECT_BY_SERIAL_NUMBER,
    FilteredQuery,
    build_box_parameters,
    build_filter_clause,
    build_filter_parameters,
)
from ritpas.locations.schemas import Cluster, LocationSummary, ViewportResponse
from ritpas.locations.summaries import summarize_locations

MAX_ITEM_COUNT = 150
# A phone shows cells of 65 to 130 points. With the partial cells at the edges, at most 7 x 14.
MAX_SHORT_SIDE_CELL_COUNT = 6
MAX_LONG_SIDE_CELL_COUNT = 13
# Cells of about 50 m in the Netherlands. At this level every location is a marker.
MAX_CELL_LEVEL = 19
# From this level on (cells of 6 km), a cell with few locations shows them as markers.
MIN_EXPANSION_LEVEL = 12
MAX_EXPANDED_LOCATION_COUNT = 4
# From this level on (cells of 190 m), any number of locations at one coordinate are markers.
MIN_SHARED_COORDINATE_LEVEL = 17
COORDINATE_DECIMALS = 6


class CellRange(NamedTuple):
    level: int
    min_x: int
    min_y: int
    max_x: int
    max_y: int


class Cell(NamedTuple):
    x: int
    y: int
    location_count: int
    grid_x_sum: int
    grid_y_sum: int
    # A precomputed cell has one element, which is valid only if location_count is 1.
    serial_numbers: list[int]
    has_one_coordinate: bool


SELECT_PRECOMPUTED_CELLS = (
    select(
        LocationCell.x,
        LocationCell.y,
        func.sum(LocationCell.location_count),
        cast(func.sum(LocationCell.grid_x_sum), BigInteger),
        cast(func.sum(LocationCell.grid_y_sum), BigInteger),
        array([func.min(LocationCell.serial_number_sum)]),
        false(),
    )
    .where(
        LocationCell.level == bindparam("level"),
        # One index scan per column; a range of x would read every y of those columns.
        LocationCell.x.in_(bindparam("x_values")),
        LocationCell.y.between(bindparam("min_y"), bindparam("max_y")),
        build_filter_clause(LocationCell),
    )
    .group_by(LocationCell.x, LocationCell.y)
)

LIVE_CELLS_QUERY = FilteredQuery(
    select(
        (Location.grid_x // bindparam("cell_size", type_=Integer)).label("x"),
        (Location.grid_y // bindparam("cell_size", type_=Integer)).label("y"),
        func.count(),
        func.sum(Location.grid_x),
        func.sum(Location.grid_y),
        func.array_agg(Location.serial_number),
        (func.min(Location.grid_x) == func.max(Location.grid_x))
        & (func.min(Location.grid_y) == func.max(Location.grid_y)),
    )
    .select_from(LOCATIONS_IN_BOXES)
    .group_by("x", "y")
)
MARKERS_QUERY = FilteredQuery(
    SELECT_BY_SERIAL_NUMBER.where(
        Location.lon.between(bindparam("min_lon"), bindparam("max_lon")),
        Location.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    )
)


def get_cell_size(level: int) -> int:
    return 1 << (GRID_LEVEL - level)


def select_cell_range(bbox: BoundingBox) -> CellRange:
    """Return the cells that intersect `bbox`, at the finest level that the limits allow."""
    corners = project_to_grid([bbox.min_lat, bbox.max_lat], [bbox.min_lon, bbox.max_lon])
    min_x, min_y, max_x, max_y = map(int, corners.flat)
    short_side, long_side = sorted([max_x - min_x, max_y - min_y])
    min_size = max(short_side / MAX_SHORT_SIDE_CELL_COUNT, long_side / MAX_LONG_SIDE_CELL_COUNT)
    levels = range(MIN_CELL_LEVEL, MAX_CELL_LEVEL + 1)
    level = max(level for level in levels if get_cell_size(level) >= min_size)
    size = get_cell_size(level)
    return CellRange(level, min_x // size, min_y // size, max_x // size, max_y // size)


def is_expandable(cell: Cell, level: int) -> bool:
    """Return whether the locations of `cell` are shown as markers, if the reply has room."""
    max_count = MAX_EXPANDED_LOCATION_COUNT if level >= MIN_EXPANSION_LEVEL else 1
    return cell.location_count <= max_count or cell.has_one_coordinate or level == MAX_CELL_LEVEL


def may_have_one_coordinate(cell: Cell, level: int) -> bool:
    """The sum of n equal coordinates is a multiple of n. Only the live rows can confirm it."""
    return (
        level >= MIN_SHARED_COORDINATE_LEVEL
        and cell.grid_x_sum % cell.location_count == 0
        and cell.grid_y_sum % cell.location_count == 0
    )


def list_live_cells(cell_ranges: list[CellRange], location_filter: LocationFilter) -> list[Cell]:
    """Group the rows of the locations table. All ranges have the same level."""
    if not cell_ranges:
        return []
    size = get_cell_size(cell_ranges[0].level)
    boxes = [
        (min_x * size, min_y * size, (max_x + 1) * size - 1, (max_y + 1) * size - 1)
        for _, min_x, min_y, max_x, max_y in cell_ranges
    ]
    parameters = build_box_parameters(boxes)
    rows = LIVE_CELLS_QUERY.fetch_rows(location_filter, cell_size=size, **parameters)
    return list(map(Cell._make, rows))


def list_cells(cell_range: CellRange, location_filter: LocationFilter) -> list[Cell]:
    """Count whole cells, also at the edges, so that a cluster stays the same while the map pans."""
    level, min_x, min_y, max_x, max_y = cell_range
    if level > MAX_PRECOMPUTED_LEVEL:
        return list_live_cells([cell_range], location_filter)

    parameters = build_filter_parameters(location_filter) | {
        "level": level,
        "x_values": list(range(min_x, max_x + 1)),
        "min_y": min_y,
        "max_y": max_y,
    }
    cells, live_ranges = [], []
    for cell in map(Cell._make, db.session.execute(SELECT_PRECOMPUTED_CELLS, parameters)):
        may_expand = is_expandable(cell, level) or may_have_one_coordinate(cell, level)
        if cell.location_count > 1 and may_expand:
            live_ranges.append(CellRange(level, cell.x, cell.y, cell.x, cell.y))
        else:
            cells.append(cell)
    return cells + list_live_cells(live_ranges, location_filter)


def partition_cells(cells: Sequence[Cell], level: int) -> tuple[list[int], list[Cell]]:
    """Return the serial numbers of the markers, and the cells that remain clusters."""
    serial_numbers: list[int] = []
    clustered_cells = []
    spare_count = MAX_ITEM_COUNT - len(cells)
    for cell in sorted(cells, key=lambda cell: (cell.location_count, cell.x, cell.y)):
        extra_count = cell.location_count - 1
        if is_expandable(cell, level) and extra_count <= spare_count:
            serial_numbers += cell.serial_numbers
            spare_count -= extra_count
        else:
            clustered_cells.append(cell)
    return serial_numbers, clustered_cells


def build_cluster(cell: Cell, level: int) -> Cluster:
    size = get_cell_size(level)
    count = cell.location_count
    centroid = unproject_from_grid(cell.grid_x_sum / count, cell.grid_y_sum / count)
    south, west = unproject_from_grid(cell.x * size, cell.y * size)
    north, east = unproject_from_grid((cell.x + 1) * size, (cell.y + 1) * size)
    return Cluster(
        id=f"{level}/{cell.x}/{cell.y}",
        lat=round(centroid.lat, COORDINATE_DECIMALS),
        lon=round(centroid.lon, COORDINATE_DECIMALS),
        location_count=count,
        bbox=[round(value, COORDINATE_DECIMALS) for value in (west, south, east, north)],
    )


def load_markers(
    serial_numbers: list[int], bbox: BoundingBox, location_filter: LocationFilter
) -> list[LocationSummary]:
    """Apply the filter again, because precomputed cells lag behind the locations."""
    if not serial_numbers:
        return []
    rows = MARKERS_QUERY.fetch_rows(
        location_filter, serial_numbers=serial_numbers, **bbox._asdict()
    )
    return summarize_locations(rows, location_filter)


def get_viewport(bbox: BoundingBox, location_filter: LocationFilter) -> ViewportResponse:
    cell_range = select_cell_range(bbox)
    cells = list_cells(cell_range, location_filter)
    serial_numbers, clustered_cells = partition_cells(cells, cell_range.level)
    clusters = [build_cluster(cell, cell_range.level) for cell in clustered_cells]
    return ViewportResponse(
        locations=load_markers(serial_numbers, bbox, location_filter),
        clusters=[cluster for cluster in clusters if bbox.contains(cluster.lat, cluster.lon)],
    )
