"""Finds parking zones by the code on the sign, and by position."""

from operator import attrgetter

import numpy as np
import shapely
from shapely.geometry import shape
from sqlalchemy import bindparam, func

from ritpas.locations.enums import LocationType
from ritpas.locations.filters import LocationFilter, list_allowed_types
from ritpas.locations.geometry import Position, get_meters_per_degree
from ritpas.locations.models import Location
from ritpas.locations.queries import SELECT_SUMMARY_ROWS, FilteredQuery
from ritpas.locations.schemas import LocationSummary, NearbyLocation
from ritpas.locations.summaries import SummaryRow, summarize_locations
from ritpas.policies.models import Policy

# The error of a phone's position between buildings, plus the width of a street.
ZONE_TOLERANCE_METERS = 75
MAX_ZONE_COUNT = 20

ZONES_BY_CODE_QUERY = FilteredQuery(
    SELECT_SUMMARY_ROWS.where(Location.zone_code == bindparam("zone_code"))
    .order_by(Location.city, Location.name)
    .limit(MAX_ZONE_COUNT)
)

ZONE_CIRCLE = func.circle(func.point(Location.lon, Location.lat), Location.zone_radius_degrees)
POSITION_CIRCLE = func.circle(func.point(bindparam("lon"), bindparam("lat")), bindparam("radius"))
ZONES_AT_POSITION_QUERY = FilteredQuery(
    SELECT_SUMMARY_ROWS.add_columns(Location.boundary)
    .where(Location.zone_radius_degrees.is_not(None), ZONE_CIRCLE.bool_op("&&")(POSITION_CIRCLE))
    # Of nested zones, the smallest is the most specific.
    .order_by(Location.zone_radius_degrees)
)


def build_zone_filter(policy: Policy) -> LocationFilter:
    return LocationFilter(
        list_allowed_types(policy, [LocationType.PARK_ZONE]), policy.country_codes
    )


def list_zones_by_code(zone_code: str, policy: Policy) -> list[LocationSummary]:
    """Different municipalities or countries can use the same code."""
    zone_filter = build_zone_filter(policy)
    rows = ZONES_BY_CODE_QUERY.fetch_rows(zone_filter, zone_code=zone_code)
    return summarize_locations(rows, zone_filter)


def compute_zone_distance_meters(zone: SummaryRow, position: Position) -> int:
    """Return 0 inside the boundary. A zone without a boundary is measured to its point."""
    geometry = (
        shape({"type": "MultiPolygon", "coordinates": zone.boundary})
        if zone.boundary
        else shapely.Point(zone.lon, zone.lat)
    )
    origin = np.array([position.lon, position.lat])
    scale = get_meters_per_degree(position.lat)
    local_geometry = shapely.transform(geometry, lambda coordinates: (coordinates - origin) * scale)
    return round(local_geometry.distance(shapely.Point(0, 0)))


def list_zones_at_position(position: Position, policy: Policy) -> list[NearbyLocation]:
    zone_filter = build_zone_filter(policy)
    tolerance_degrees = ZONE_TOLERANCE_METERS / min(get_meters_per_degree(position.lat))
    rows = ZONES_AT_POSITION_QUERY.fetch_rows(
        zone_filter, lat=position.lat, lon=position.lon, radius=tolerance_degrees
    )
    zones = [
        NearbyLocation(**vars(summary), distance_meters=distance)
        for row, summary in zip(rows, summarize_locations(rows, zone_filter), strict=True)
        if (distance := compute_zone_distance_meters(row, position)) <= ZONE_TOLERANCE_METERS
    ]
    return sorted(zones, key=attrgetter("distance_meters"))[:MAX_ZONE_COUNT]
