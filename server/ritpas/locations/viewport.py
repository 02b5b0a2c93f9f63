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
from ritpas.locations.queries import GRID_POINT, build_filter_clause, build_filter_parameters
from ritpas.locations.schemas import Cluster, ViewportResponse
from ritpas.locations.summaries import load_summaries

MAX_ITEM_COUNT = 150
# A phone shows cells of 65 to 130 points. With the partial cells at the edges, at most 7 x 14.
MAX_SHORT_SIDE_CELL_COUNT = 6
MAX_LONG_SIDE_CELL_COUNT = 13
# Cells of about 50 m in the Netherlands. At this level every location is a marker.
MAX_CELL_LEVEL = 19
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
    # For a precomputed cell, valid only if location_count is 1.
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

SELECT_LIVE_CELLS = (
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
    .where(
        GRID_POINT.bool_op("<@")(
            func.box(
                func.point(bindparam("min_grid_x"), bindparam("min_grid_y")),
                func.point(bindparam("max_grid_x"), bindparam("max_grid_y")),
            )
        ),
        build_filter_clause(Location),
    )
    .group_by("x", "y")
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


def list_cells(cell_range: CellRange, location_filter: LocationFilter) -> list[Cell]:
    """Count whole cells, also at the edges, so that a cluster stays the same while the map pans."""
    level, min_x, min_y, max_x, max_y = cell_range
    parameters = build_filter_parameters(location_filter)
    if level <= MAX_PRECOMPUTED_LEVEL:
        x_values = list(range(min_x, max_x + 1))
        parameters |= {"level": level, "x_values": x_values, "min_y": min_y, "max_y": max_y}
        return list(map(Cell._make, db.session.execute(SELECT_PRECOMPUTED_CELLS, parameters)))

    size = get_cell_size(level)
    parameters |= {
        "cell_size": size,
        "min_grid_x": min_x * size,
        "min_grid_y": min_y * size,
        "max_grid_x": (max_x + 1) * size - 1,
        "max_grid_y": (max_y + 1) * size - 1,
    }
    return list(map(Cell._make, db.session.execute(SELECT_LIVE_CELLS, parameters)))


def partition_cells(cells: Sequence[Cell], level: int) -> tuple[list[int], list[Cell]]:
    """Return the serial numbers of the markers, and the cells that remain clusters."""
    serial_numbers: list[int] = []
    clustered_cells = []
    spare_count = MAX_ITEM_COUNT - len(cells)
    for cell in sorted(cells, key=lambda cell: cell.location_count):
        extra_count = cell.location_count - 1
        splits_on_zoom = extra_count > 0 and level < MAX_CELL_LEVEL and not cell.has_one_coordinate
        if splits_on_zoom or extra_count > spare_count:
            clustered_cells.append(cell)
        else:
            serial_numbers += cell.serial_numbers
            spare_count -= extra_count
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


def get_viewport(bbox: BoundingBox, location_filter: LocationFilter) -> ViewportResponse:
    cell_range = select_cell_range(bbox)
    cells = list_cells(cell_range, location_filter)
    serial_numbers, clustered_cells = partition_cells(cells, cell_range.level)
    markers = load_summaries(serial_numbers, location_filter)
    clusters = [build_cluster(cell, cell_range.level) for cell in clustered_cells]
    return ViewportResponse(
        locations=[marker for marker in markers if bbox.contains(marker.lat, marker.lon)],
        clusters=[cluster for cluster in clusters if bbox.contains(cluster.lat, cluster.lon)],
    )
