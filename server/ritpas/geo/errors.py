from http import HTTPStatus

from ritpas.core.errors import ApiError


class RouteNotFoundError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "route_not_found"
    message = "There is no route by car to this destination."


class RouteTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "route_too_long"
    message = "This destination is too far away to plan a route."


class RoutingUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "routing_unavailable"
    message = "Route planning is temporarily unavailable. You can still use the map."


class SearchUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "search_unavailable"
    message = "Search is temporarily unavailable. You can still use the map."
