"""The locations around a position, by distance or by price."""

import math
from dataclasses import replace
from operator import attrgetter

from sqlalchemy import bindparam, func

from ritpas.locations.filters import LocationFilter
from ritpas.locations.geometry import (
    Position,
    compute_distance_meters,
    convert_to_grid_radius,
    project_to_grid,
)
from ritpas.locations.queries import GRID_POINT, SELECT_SUMMARY_ROWS, FilteredQuery
from ritpas.locations.schemas import NearbyLocation
from ritpas.locations.summaries import summarize_locations

# Grid distances deviate from true distances by up to 0.4%, which can swap the last few rows.
EXTRA_CANDIDATE_COUNT = 10
MIN_PRICE_CANDIDATE_COUNT = 50

CENTER = func.point(bindparam("center_x"), bindparam("center_y"))
NEAREST_QUERY = FilteredQuery(
    SELECT_SUMMARY_ROWS.where(GRID_POINT.bool_op("<@")(func.circle(CENTER, bindparam("radius"))))
    .order_by(GRID_POINT.op("<->")(CENTER))
    .limit(bindparam("candidate_count"))
)


def list_nearest_locations(
    position: Position, radius_meters: int, limit: int, location_filter: LocationFilter
) -> list[NearbyLocation]:
    center_x, center_y = project_to_grid(*position).tolist()
    rows = NEAREST_QUERY.fetch_rows(
        location_filter,
        center_x=center_x,
        center_y=center_y,
        radius=convert_to_grid_radius(radius_meters, position.lat),
        candidate_count=limit + EXTRA_CANDIDATE_COUNT,
    )
    lats, lons = [row.lat for row in rows], [row.lon for row in rows]
    distances = compute_distance_meters(*position, lats, lons).tolist()
    locations = [
        NearbyLocation(**vars(summary), distance_meters=round(distance))
        for summary, distance in zip(
            summarize_locations(rows, location_filter), distances, strict=True
        )
        if distance <= radius_meters
    ]
    return sorted(locations, key=attrgetter("distance_meters"))[:limit]


def get_price_sort_key(location: NearbyLocation) -> tuple[bool, str, float]:
    price = location.price
    return (False, price.currency, price.cents) if price else (True, "", 0)


def list_cheapest_locations(
    position: Position, radius_meters: int, limit: int, location_filter: LocationFilter
) -> list[NearbyLocation]:
    """Order the nearest locations of each type by price; units differ, so types stay apart."""
    candidate_count = max(limit, MIN_PRICE_CANDIDATE_COUNT)
    candidates_by_type = {
        location_type: list_nearest_locations(
            position,
            radius_meters,
            candidate_count,
            replace(location_filter, types=(location_type,)),
        )
        for location_type in location_filter.types
    }
    # The types share `limit` equally, and what a short list leaves goes to the longer ones.
    remaining_count = limit
    for index, candidates in enumerate(sorted(candidates_by_type.values(), key=len)):
        candidates.sort(key=get_price_sort_key)
        del candidates[math.ceil(remaining_count / (len(candidates_by_type) - index)) :]
        remaining_count -= len(candidates)
    return [location for candidates in candidates_by_type.values() for location in candidates]
