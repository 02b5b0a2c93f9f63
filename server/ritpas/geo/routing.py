"""A route by car, with its best stops."""

from datetime import timedelta

import numpy as np
import structlog

from ritpas.clients.registry import get_clients
from ritpas.clients.valhalla import Route, ValhallaError
from ritpas.core.database import release_connection
from ritpas.geo.candidates import ROUTE_CORRIDOR_METERS, build_corridor_points, list_candidates
from ritpas.geo.corridor import RouteLine
from ritpas.geo.errors import RouteNotFoundError, RouteTooLongError, RoutingUnavailableError
from ritpas.geo.schemas import RouteResponse
from ritpas.geo.stops import list_best_stops
from ritpas.locations.filters import LocationFilter
from ritpas.locations.geometry import Position

logger = structlog.get_logger()

MAX_ROUTE_METERS = 3_000_000
# Valhalla's codes for: invalid coordinate, unconnected regions, no road nearby, unreachable
# location, no path.
NO_ROUTE_ERROR_CODES = frozenset({130, 170, 171, 441, 442})
TOO_FAR_ERROR_CODE = 154


def fetch_route(origin: Position, destination: Position) -> Route:
    release_connection()
    try:
        route = get_clients().valhalla.fetch_route(origin, destination)
    except ValhallaError as error:
        if error.error_code in NO_ROUTE_ERROR_CODES:
            raise RouteNotFoundError from error
        if error.error_code == TOO_FAR_ERROR_CODE:
            raise RouteTooLongError from error
        logger.warning("router_unavailable", reason=str(error))
        raise RoutingUnavailableError from error
    if route.distance_meters > MAX_ROUTE_METERS:
        raise RouteTooLongError
    return route


def plan_route(
    origin: Position, destination: Position, location_filter: LocationFilter
) -> RouteResponse:
    route = fetch_route(origin, destination)
    route_line = RouteLine(route.positions)
    duration = timedelta(seconds=route.duration_seconds)
    candidates_by_type = {
        location_type: list_candidates(route_line, location_type, location_filter)
        for location_type in location_filter.types
    }
    return RouteResponse(
        distance_meters=route.distance_meters,
        duration_seconds=route.duration_seconds,
        coordinates=np.c_[route_line.lons, route_line.lats].tolist(),
        corridor_meters=ROUTE_CORRIDOR_METERS,
        corridor_points=build_corridor_points(candidates_by_type, route_line.length_meters),
        stops=list_best_stops(route_line, duration, candidates_by_type, location_filter),
    )
