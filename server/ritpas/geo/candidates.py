"""The locations of each type that a driver on a route could use."""

from dataclasses import replace
from operator import attrgetter

from ritpas.geo.corridor import CorridorLocation, RouteLine, list_corridor_locations
from ritpas.geo.schemas import CorridorPoint
from ritpas.locations.enums import LocationType
from ritpas.locations.filters import FAST_CHARGER_KW, LocationFilter

ROUTE_CORRIDOR_METERS = 2000
# Slow chargers are so numerous that the ones beside the road suffice.
SLOW_CHARGER_CORRIDOR_METERS = 250
PARKING_TYPES = frozenset({LocationType.PARK_ZONE, LocationType.GARAGE})
MAX_POINT_COUNT_PER_TYPE = 200
COORDINATE_DECIMALS = 5

CandidatesByType = dict[LocationType, list[CorridorLocation]]


def list_candidates(
    line: RouteLine, location_type: LocationType, location_filter: LocationFilter
) -> list[CorridorLocation]:
    type_filter = replace(location_filter, types=(location_type,))
    if location_type in PARKING_TYPES:
        # `meters_from_route` becomes the walking distance to the destination.
        destination = RouteLine([(line.lats[-1], line.lons[-1])] * 2)
        candidates = list_corridor_locations(destination, ROUTE_CORRIDOR_METERS, type_filter)
        return [item._replace(meters_along_route=line.length_meters) for item in candidates]
    if not type_filter.includes_slow_chargers:
        return list_corridor_locations(line, ROUTE_CORRIDOR_METERS, type_filter)
    fast_filter = replace(type_filter, min_kw=FAST_CHARGER_KW)
    return (
        list_corridor_locations(line, ROUTE_CORRIDOR_METERS, fast_filter)
        or list_corridor_locations(line, SLOW_CHARGER_CORRIDOR_METERS, type_filter)
        or list_corridor_locations(line, ROUTE_CORRIDOR_METERS, type_filter)
    )


def thin_candidates(
    location_type: LocationType, candidates: list[CorridorLocation], route_meters: float
) -> list[CorridorLocation]:
    """Beyond the limit, keep the nearest parking, or the nearest candidate of each section."""
    nearest_first = sorted(candidates, key=attrgetter("meters_from_route"))
    if len(candidates) <= MAX_POINT_COUNT_PER_TYPE or location_type in PARKING_TYPES:
        return nearest_first[:MAX_POINT_COUNT_PER_TYPE]
    section_meters = max(route_meters, 1) / (MAX_POINT_COUNT_PER_TYPE - 1)
    nearest_by_section: dict[float, CorridorLocation] = {}
    for candidate in nearest_first:
        nearest_by_section.setdefault(candidate.meters_along_route // section_meters, candidate)
    return list(nearest_by_section.values())


def build_corridor_points(
    candidates_by_type: CandidatesByType, route_meters: float
) -> list[CorridorPoint]:
    typed_candidates = [
        (location_type, candidate)
        for location_type, candidates in candidates_by_type.items()
        for candidate in thin_candidates(location_type, candidates, route_meters)
    ]
    typed_candidates.sort(key=lambda pair: pair[1].meters_along_route)
    return [
        CorridorPoint(
            type=location_type,
            lat=round(candidate.lat, COORDINATE_DECIMALS),
            lon=round(candidate.lon, COORDINATE_DECIMALS),
        )
        for location_type, candidate in typed_candidates
    ]
